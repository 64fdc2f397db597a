// The image service: thumbnails on a canvas, OCR on tesseract.js and barcodes on zxing-wasm.
import { expose } from 'comlink';
import type { Worker as OcrWorker } from 'tesseract.js';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import type { ImageService } from '../../core/services';
import { createCanvasContext } from '../browser/canvas';
import { readBlob, writeBlob } from '../browser/opfs';
import { BARCODE_READER_OPTIONS, convertReadResult } from '../recognition/barcodes';
import { recognizeImageText } from '../recognition/recognizeText';

export interface ImageWorker extends ImageService {
  /** On the main thread, a canvas encodes only while the page is idle. */
  writeJpeg(pixels: ImageData, targetUri: string): Promise<void>;
}

const VENDOR_URL = `${location.origin}/vendor`;

/** Draws the image upright on white, scaled down to `shortEdgePixels`. */
async function drawImage(
  uri: string,
  shortEdgePixels = Infinity,
): Promise<OffscreenCanvasRenderingContext2D> {
  const bitmap = await createImageBitmap(await readBlob(uri));
  const scale = Math.min(1, shortEdgePixels / Math.min(bitmap.width, bitmap.height));
  const [width, height] = [Math.round(bitmap.width * scale), Math.round(bitmap.height * scale)];
  const context = createCanvasContext(width, height);
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  return context;
}

async function writeCanvas({ canvas }: OffscreenCanvasRenderingContext2D, targetUri: string): Promise<void> {
  await writeBlob(targetUri, await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.9 }));
}

async function startOcrWorker(): Promise<OcrWorker> {
  const { createWorker, OEM } = (await import('tesseract.js')).default;
  const worker = await createWorker('eng', OEM.LSTM_ONLY, {
    workerPath: `${VENDOR_URL}/worker.min.js`,
    workerBlobURL: false,
    corePath: VENDOR_URL,
    langPath: VENDOR_URL,
    cacheMethod: 'none',
    // Without a handler, a rejected job is also thrown as an uncaught exception.
    errorHandler: () => undefined,
  });
  // Tesseract's progress notes would otherwise appear as console errors.
  await worker.setParameters({ debug_file: '/dev/null' });
  return worker;
}

let ocrWorker: Promise<OcrWorker> | undefined;

prepareZXingModule({ overrides: { locateFile: (name: string) => `${VENDOR_URL}/${name}` } });

expose({
  async createThumbnail(sourceUri, targetUri, shortEdgePixels) {
    await writeCanvas(await drawImage(sourceUri, shortEdgePixels), targetUri);
  },
  async writeJpeg(pixels, targetUri) {
    const context = createCanvasContext(pixels.width, pixels.height);
    context.putImageData(pixels, 0, 0);
    await writeCanvas(context, targetUri);
  },
  async recognizeText(imageUri) {
    const { canvas } = await drawImage(imageUri);
    ocrWorker ??= startOcrWorker();
    return recognizeImageText(await ocrWorker, await canvas.convertToBlob());
  },
  async decodeBarcodes(imageUri) {
    const context = await drawImage(imageUri);
    const pixels = context.getImageData(0, 0, context.canvas.width, context.canvas.height);
    return (await readBarcodes(pixels, BARCODE_READER_OPTIONS)).map(convertReadResult);
  },
} satisfies ImageWorker);
