// The image and PDF services. Their libraries load on first use.
import { transfer } from 'comlink';
import type { ImageService, PdfService } from '../../core/services';
import type { ImageWorker } from '../workers/imageWorker';
import { importVendorModule, startWorker } from './vendorModules';

// Two instances, so that a thumbnail does not wait for a barcode scan.
const workers: Partial<Record<'drawing' | 'recognition', ImageWorker>> = {};

function getWorker(role: keyof typeof workers): ImageWorker {
  return (workers[role] ??= startWorker<ImageWorker>('imageWorker'));
}

export function createBrowserImages(): ImageService {
  return {
    createThumbnail: (sourceUri, targetUri, shortEdgePixels) =>
      getWorker('drawing').createThumbnail(sourceUri, targetUri, shortEdgePixels),
    recognizeText: (imageUri) => getWorker('recognition').recognizeText(imageUri),
    decodeBarcodes: (imageUri) => getWorker('recognition').decodeBarcodes(imageUri),
  };
}

export function createBrowserPdf(): PdfService {
  const writeJpeg: ImageWorker['writeJpeg'] = (pixels, targetUri) =>
    getWorker('drawing').writeJpeg(transfer(pixels, [pixels.data.buffer]), targetUri);
  return {
    openDocument: async (uri) => (await importVendorModule('pdfRenderer')).openDocument(uri, writeJpeg),
  };
}
