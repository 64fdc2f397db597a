// PDF text and page pictures on pdf.js.
import { readFile, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import { createCanvas } from '@napi-rs/canvas';
import type { PdfDocument } from '../../core/services';
import { forceImageSmoothing, openPdfDocument, type PageRenderer } from '../recognition/pdfText';

const PACKAGE_DIRECTORY = dirname(require.resolve('pdfjs-dist/package.json'));

const renderPage: PageRenderer = async (page, viewport, targetUri) => {
  const canvas = createCanvas(Math.ceil(viewport.width), Math.ceil(viewport.height));
  forceImageSmoothing(canvas.getContext('2d'));
  await page.render({ canvas: canvas as unknown as HTMLCanvasElement, viewport }).promise;
  await writeFile(fileURLToPath(targetUri), await canvas.encode('jpeg', 90));
};

export async function openDocument(uri: string): Promise<PdfDocument | 'locked'> {
  const { getDocument, VerbosityLevel } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const loadingTask = getDocument({
    data: new Uint8Array(await readFile(fileURLToPath(uri))),
    cMapUrl: `${PACKAGE_DIRECTORY}/cmaps/`,
    standardFontDataUrl: `${PACKAGE_DIRECTORY}/standard_fonts/`,
    wasmUrl: `${PACKAGE_DIRECTORY}/wasm/`,
    verbosity: VerbosityLevel.ERRORS,
  });
  return openPdfDocument(loadingTask, renderPage);
}
