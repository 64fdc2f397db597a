// The PDF service. pdf.js parses in a worker of its own, and draws on the page's thread, where its fonts load.
import { getDocument, GlobalWorkerOptions, PDFWorker, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { PdfDocument } from '../../core/services';
import { createCanvasContext } from '../browser/canvas';
import { readBlob, writeBlob } from '../browser/opfs';
import { forceImageSmoothing, openPdfDocument, type PageRenderer } from '../recognition/pdfText';

GlobalWorkerOptions.workerSrc = '/vendor/pdf.worker.min.mjs';

const verbosity = VerbosityLevel.ERRORS;
const worker = PDFWorker.create({ verbosity });

const renderPage: PageRenderer = async (page, viewport, targetUri) => {
  const context = createCanvasContext(Math.ceil(viewport.width), Math.ceil(viewport.height));
  const { canvas } = context;
  forceImageSmoothing(context);
  await page.render({ canvas: canvas as unknown as HTMLCanvasElement, viewport }).promise;
  await writeBlob(targetUri, await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.9 }));
};

export async function openDocument(uri: string): Promise<PdfDocument | 'locked'> {
  const loadingTask = getDocument({
    data: await (await readBlob(uri)).arrayBuffer(),
    cMapUrl: '/vendor/cmaps/',
    iccUrl: '/vendor/iccs/',
    standardFontDataUrl: '/vendor/standard_fonts/',
    wasmUrl: '/vendor/wasm/',
    isEvalSupported: false,
    verbosity,
    worker,
  });
  return openPdfDocument(loadingTask, renderPage);
}
