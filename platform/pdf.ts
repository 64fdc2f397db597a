// PDF text from expo-pdf-text-extract, and page images from react-native-pdf-thumbnail.
import { closeDocument, extractTextFromPage, getPageCount, isPasswordProtected } from 'expo-pdf-text-extract';
import PdfThumbnail from 'react-native-pdf-thumbnail';
import type { FileService, PdfService } from '../core/services';

const JPEG_QUALITY = 85;

export function createPdfService(files: FileService): PdfService {
  return {
    async openDocument(uri) {
      if (await isPasswordProtected(uri)) return 'locked';
      return {
        pageCount: await getPageCount(uri),
        readPageText: (pageIndex) => extractTextFromPage(uri, pageIndex + 1),
        async renderPage(pageIndex, targetUri) {
          const image = await PdfThumbnail.generate(uri, pageIndex, JPEG_QUALITY);
          await files.moveFile(image.uri, targetUri).finally(() => files.deletePath(image.uri));
        },
        close: closeDocument,
      };
    },
  };
}
