// The PDF service. pdf.js parses in a worker of its own, and draws on the page's thread, where its fonts load.
import { getDocument, GlobalWorkerOptions, PDFWorker, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { PdfDocument } from '../../core/services';
import { createCanvasContext } from '../browser/canvas';
import { readBlob } from '../browser/opfs';
import { forceImageSmoothing, openPdfDocument } from '../recognition/pdfText';
import type { ImageWorker } from './imageWorker';

GlobalWorkerOptions.workerSrc = '/vendor/pdf.worker.min.mjs';

const verbosity = VerbosityLevel.ERRORS;
const worker = PDFWorker.create({ verbosity });

export async function openDocument(
  uri: string,
  writeJpeg: ImageWorker['writeJpeg'],
): Promise<PdfDocument | 'locked'> {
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
  return openPdfDocument(loadingTask, async (page, viewport, targetUri) => {
    const [width, height] = [Math.ceil(viewport.width), Math.ceil(viewport.height)];
    const context = createCanvasContext(width, height);
    forceImageSmoothing(context);
    await page.render({ canvas: context.canvas as unknown as HTMLCanvasElement, viewport }).promise;
    await writeJpeg(context.getImageData(0, 0, width, height), targetUri);
  });
}
