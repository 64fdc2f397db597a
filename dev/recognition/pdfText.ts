// The parts of the pdf.js stand-in that the browser and Node share.
import type { PageViewport, PDFDocumentLoadingTask, PDFPageProxy } from 'pdfjs-dist';
import type { PdfDocument } from '../../core/services';

const LONG_EDGE_PIXELS = 2000;

/** Draws `page` on a canvas of the viewport's size and writes it to `targetUri` as a JPEG. */
export type PageRenderer = (page: PDFPageProxy, viewport: PageViewport, targetUri: string) => Promise<void>;

/** pdf.js turns smoothing off when it enlarges a scan, and Tesseract misreads the blocky letters. */
export function forceImageSmoothing(canvasContext: { imageSmoothingEnabled: boolean }): void {
  Object.defineProperty(canvasContext, 'imageSmoothingEnabled', { get: () => true, set: () => undefined });
}

async function readPageText(page: PDFPageProxy): Promise<string> {
  let text = '';
  let previousEnd = { x: 0, y: 0 };
  for (const item of (await page.getTextContent()).items) {
    if (!('str' in item)) continue;
    const [scaleX = 1, skewY = 0, , , x = 0, y = 0] = item.transform as number[];
    const fontSize = Math.hypot(scaleX, skewY) || 1;
    // pdf.js emits no separator before a run that is drawn elsewhere on the page, such as a table cell.
    const isDetached = Math.hypot(x - previousEnd.x, y - previousEnd.y) > fontSize;
    if (isDetached && item.dir === 'ltr' && /\S\S/.test(text.slice(-1) + item.str.charAt(0))) text += ' ';
    text += item.hasEOL ? `${item.str}\n` : item.str;
    previousEnd = { x: x + (item.width * scaleX) / fontSize, y: y + (item.width * skewY) / fontSize };
  }
  return text;
}

/** Adapts the result of pdf.js's `getDocument` to `PdfService.openDocument`. */
export async function openPdfDocument(
  loadingTask: PDFDocumentLoadingTask,
  renderPage: PageRenderer,
): Promise<PdfDocument | 'locked'> {
  try {
    const pdfDocument = await loadingTask.promise;
    return {
      pageCount: pdfDocument.numPages,
      readPageText: async (pageIndex) => readPageText(await pdfDocument.getPage(pageIndex + 1)),
      async renderPage(pageIndex, targetUri) {
        const page = await pdfDocument.getPage(pageIndex + 1);
        const { width, height } = page.getViewport({ scale: 1 });
        await renderPage(
          page,
          page.getViewport({ scale: LONG_EDGE_PIXELS / Math.max(width, height) }),
          targetUri,
        );
        page.cleanup();
      },
      close: () => loadingTask.destroy(),
    };
  } catch (error) {
    await loadingTask.destroy();
    if (error instanceof Error && error.name === 'PasswordException') return 'locked';
    throw error;
  }
}
