// Draws a scannable barcode inside a generated picture.
import type { Bounds } from './svg';

export interface BarcodeContent {
  /** The symbology's name in bwip-js. */
  format: 'azteccode' | 'code128' | 'datamatrix' | 'ean13' | 'pdf417' | 'qrcode';
  payload: string;
}

/** A linear symbol fills `bounds`; any other is centred in them. The caller leaves the quiet zone. */
export async function drawBarcode(
  { format, payload }: BarcodeContent,
  [x, y, width, height]: Bounds,
): Promise<string> {
  // The package has no CommonJS build for Node to require.
  const { toSVG } = await import('bwip-js/generic');
  const aspectRatio = format === 'code128' || format === 'ean13' ? 'none' : 'xMidYMid';
  return toSVG({ bcid: format, text: payload }).replace(
    '<svg ',
    `<svg x="${x}" y="${y}" width="${width}" height="${height}" preserveAspectRatio="${aspectRatio}" `,
  );
}
