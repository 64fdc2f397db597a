// The parts of the zxing-wasm stand-in that the browser and Node share.
import type { ReaderOptions, ReadResult } from 'zxing-wasm/reader';
import type { Barcode, BarcodeFormat } from '../../core/models';

export const BARCODE_READER_OPTIONS: ReaderOptions = { textMode: 'Plain', tryDenoise: true };

const FORMATS: Partial<Record<ReadResult['format'], BarcodeFormat>> = {
  QRCode: 'qr',
  QRCodeModel2: 'qr',
  Aztec: 'aztec',
  AztecCode: 'aztec',
  PDF417: 'pdf417',
  DataMatrix: 'data_matrix',
  EAN13: 'ean13',
  ISBN: 'ean13',
  EAN8: 'ean8',
  Code128: 'code128',
  Code39: 'code39',
  Code39Std: 'code39',
  Code39Ext: 'code39',
  Code93: 'code93',
  ITF: 'itf',
  ITF14: 'itf',
  Codabar: 'codabar',
};

/** zxing reports UPC symbols as 13 digits; phones report the digits that are printed. */
function getContent({ format, text, extra }: ReadResult): Pick<Barcode, 'format' | 'payload'> {
  if (format === 'UPCE') return { format: 'upc_e', payload: /"UPCE":"(\d{8})"/.exec(extra)?.[1] ?? text };
  if (format === 'UPCA' || (format === 'EAN13' && text.startsWith('0')))
    return { format: 'upc_a', payload: text.slice(-12) };
  return { format: FORMATS[format] ?? 'other', payload: text };
}

export function convertReadResult(result: ReadResult): Barcode {
  const isUtf8 = new TextEncoder().encode(result.text).join() === result.bytes.join();
  return {
    ...getContent(result),
    isLossless: isUtf8 && result.contentType !== 'GS1' && result.sequenceSize < 0 && !result.readerInit,
  };
}
