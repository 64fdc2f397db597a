// The barcodes and the recognized text of a picture.
import type { ImageService } from '../services';
import type { ContentCollector } from './contentCollector';
import { runSteps } from './runSteps';

export function readImage(
  images: ImageService,
  imageUri: string,
  collector: ContentCollector,
): Promise<void> {
  return runSteps([
    async () => collector.addBarcodes(await images.decodeBarcodes(imageUri)),
    async () => collector.appendText(await images.recognizeText(imageUri)),
  ]);
}
