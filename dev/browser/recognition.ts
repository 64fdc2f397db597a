// The image and PDF services. Their libraries load on first use.
import type { ImageService, PdfService } from '../../core/services';
import { importVendorModule, startWorker } from './vendorModules';

export function createBrowserImages(): ImageService {
  let worker: ImageService | undefined;
  const getWorker = (): ImageService => (worker ??= startWorker<ImageService>('imageWorker'));
  return {
    createThumbnail: (sourceUri, targetUri, shortEdgePixels) =>
      getWorker().createThumbnail(sourceUri, targetUri, shortEdgePixels),
    recognizeText: (imageUri) => getWorker().recognizeText(imageUri),
    decodeBarcodes: (imageUri) => getWorker().decodeBarcodes(imageUri),
  };
}

export function createBrowserPdf(): PdfService {
  return { openDocument: async (uri) => (await importVendorModule('pdfRenderer')).openDocument(uri) };
}
