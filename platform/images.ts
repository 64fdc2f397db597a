// Thumbnails, and recognition on a normalized copy: both engines read transparent pixels as black.
import { randomUUID } from 'expo-crypto';
import { getJobCacheDirectory, joinUri } from '../core/files/locations';
import type { FileService, ImageService } from '../core/services';
import { DeviceSupport } from '../modules/device-support';
import type { Recognizer } from './recognizers';

const RECOGNITION_EDGE_PIXELS = 2400;

export function createImageService(files: FileService, recognizer: Recognizer): ImageService {
  async function runOnOpaqueCopy<Result>(
    imageUri: string,
    recognize: (uri: string) => Promise<Result>,
  ): Promise<Result> {
    const copyUri = joinUri(getJobCacheDirectory(files), `${randomUUID()}.jpg`);
    await files.createDirectory(getJobCacheDirectory(files));
    try {
      await DeviceSupport.writeOpaqueImage(imageUri, copyUri, RECOGNITION_EDGE_PIXELS);
      return await recognize(copyUri);
    } finally {
      await files.deletePath(copyUri);
    }
  }
  return {
    createThumbnail: (sourceUri, targetUri, shortEdgePixels) =>
      DeviceSupport.writeOpaqueImage(sourceUri, targetUri, shortEdgePixels),
    recognizeText: (imageUri) => runOnOpaqueCopy(imageUri, recognizer.recognizeText),
    decodeBarcodes: (imageUri) => runOnOpaqueCopy(imageUri, recognizer.decodeBarcodes),
  };
}
