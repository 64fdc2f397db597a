// Thumbnails on sharp, OCR on tesseract.js and barcodes on zxing-wasm, all from local files.
import { readFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { Mutex } from 'async-mutex';
import sharp, { type Sharp } from 'sharp';
import { createWorker, OEM, type Worker } from 'tesseract.js';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import type { Barcode } from '../../core/models';
import { BARCODE_READER_OPTIONS, convertReadResult } from '../recognition/barcodes';
import { recognizeImageText } from '../recognition/recognizeText';

// A worker thread keeps the process alive, so it ends when it has been idle for this long.
const WORKER_IDLE_TIMEOUT_MS = 2000;

const workerMutex = new Mutex();
let ocrWorker: Worker | undefined;
let idleTimer: ReturnType<typeof setTimeout> | undefined;
let barcodeModule: Promise<unknown> | undefined;

function openImage(uri: string): Sharp {
  return sharp(fileURLToPath(uri), { autoOrient: true, failOn: 'error' }).flatten({ background: 'white' });
}

const convertToPng = (uri: string): Promise<Buffer> => openImage(uri).png({ compressionLevel: 1 }).toBuffer();

async function startOcrWorker(): Promise<Worker> {
  const worker = await createWorker('eng', OEM.LSTM_ONLY, {
    langPath: join(dirname(require.resolve('@tesseract.js-data/eng')), '4.0.0_best_int'),
    cacheMethod: 'none',
    // Without a handler, a rejected job is also thrown as an uncaught exception.
    errorHandler: () => undefined,
  });
  // Tesseract warns about every image without a resolution.
  await worker.setParameters({ debug_file: '/dev/null' });
  return worker;
}

function stopOcrWorker(): void {
  void ocrWorker?.terminate();
  ocrWorker = undefined;
}

export async function createThumbnail(
  sourceUri: string,
  targetUri: string,
  shortEdgePixels: number,
): Promise<void> {
  await openImage(sourceUri)
    .resize(shortEdgePixels, shortEdgePixels, { fit: 'outside', withoutEnlargement: true })
    .jpeg()
    .toFile(fileURLToPath(targetUri));
}

export async function recognizeText(imageUri: string): Promise<string> {
  const image = await convertToPng(imageUri);
  return workerMutex.runExclusive(async () => {
    clearTimeout(idleTimer);
    ocrWorker ??= await startOcrWorker();
    try {
      return await recognizeImageText(ocrWorker, image);
    } finally {
      idleTimer = setTimeout(stopOcrWorker, WORKER_IDLE_TIMEOUT_MS);
    }
  });
}

export async function decodeBarcodes(imageUri: string): Promise<Barcode[]> {
  barcodeModule ??= readFile(require.resolve('zxing-wasm/reader/zxing_reader.wasm')).then((bytes) =>
    prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(bytes).buffer }, fireImmediately: true }),
  );
  await barcodeModule;
  const image = await convertToPng(imageUri);
  return (await readBarcodes(image, BARCODE_READER_OPTIONS)).map(convertReadResult);
}
