// Redraws a decoded barcode as SVG, so that a scanner reads the same payload in the same format.
import {
  azteccode,
  code128,
  code39,
  code39ext,
  code93ext,
  datamatrix,
  drawingSVG,
  ean13,
  ean8,
  interleaved2of5,
  pdf417,
  qrcode,
  rationalizedCodabar,
  type RenderOptions,
  upca,
  upce,
} from 'bwip-js/generic';
import type { Barcode, BarcodeFormat } from '../models';

export interface BarcodeDrawing {
  /** A complete document: black on white, with its quiet zone. */
  svg: string;
  /** Width divided by height. */
  aspectRatio: number;
}

interface Symbology {
  encode(options: RenderOptions, drawing: ReturnType<typeof drawingSVG>): string;
  /** The payloads to which the encoder adds nothing, such as a check digit or a leading zero. */
  payloadPattern: RegExp;
  /** Padding is in points: one per module in linear symbols and PDF417, two in matrix symbols. */
  options: Partial<RenderOptions>;
}

const ASCII_PATTERN = /^[\0-\x7f]+$/;
const ANY_TEXT_PATTERN = /[^]/;
const LINEAR_PADDING = { paddingwidth: 12, paddingheight: 6 };
const MATRIX_PADDING = { paddingwidth: 8, paddingheight: 8 };

const SYMBOLOGIES: Record<Exclude<BarcodeFormat, 'other'>, Symbology> = {
  qr: { encode: qrcode, payloadPattern: ANY_TEXT_PATTERN, options: MATRIX_PADDING },
  aztec: { encode: azteccode, payloadPattern: ANY_TEXT_PATTERN, options: MATRIX_PADDING },
  data_matrix: { encode: datamatrix, payloadPattern: ANY_TEXT_PATTERN, options: MATRIX_PADDING },
  pdf417: { encode: pdf417, payloadPattern: ANY_TEXT_PATTERN, options: MATRIX_PADDING },
  ean13: { encode: ean13, payloadPattern: /^\d{13}$/, options: LINEAR_PADDING },
  ean8: { encode: ean8, payloadPattern: /^\d{8}$/, options: LINEAR_PADDING },
  upc_a: { encode: upca, payloadPattern: /^\d{12}$/, options: LINEAR_PADDING },
  upc_e: { encode: upce, payloadPattern: /^\d{8}$/, options: LINEAR_PADDING },
  code128: { encode: code128, payloadPattern: ASCII_PATTERN, options: LINEAR_PADDING },
  code39: {
    // The extended encoder escapes $ / + %, which the standard alphabet holds as they are.
    encode: (options, drawing) =>
      (/^[\dA-Z .$/+%-]+$/.test(options.text) ? code39 : code39ext)(options, drawing),
    payloadPattern: ASCII_PATTERN,
    options: LINEAR_PADDING,
  },
  code93: {
    encode: code93ext,
    payloadPattern: ASCII_PATTERN,
    options: { ...LINEAR_PADDING, includecheck: true },
  },
  itf: { encode: interleaved2of5, payloadPattern: /^(\d\d)+$/, options: LINEAR_PADDING },
  // A decoder that drops the start and stop letters leaves them unknown.
  codabar: {
    encode: rationalizedCodabar,
    payloadPattern: /^[A-D][\d$:/.+-]+[A-D]$/,
    options: LINEAR_PADDING,
  },
};

/** Without the ECI marker for UTF-8, a scanner assumes Latin-1 or guesses. */
function getTextOptions(payload: string): Pick<RenderOptions, 'text' | 'parsefnc'> {
  if (ASCII_PATTERN.test(payload)) return { text: payload };
  return { text: `^ECI000026${payload.replaceAll('^', '^^')}`, parsefnc: true };
}

/** Null when the barcode cannot be redrawn exactly; show the original picture then. */
export function drawBarcode({ format, payload, isLossless }: Barcode): BarcodeDrawing | null {
  if (!isLossless || format === 'other') return null;
  const { encode, payloadPattern, options } = SYMBOLOGIES[format];
  if (!payloadPattern.test(payload)) return null;
  try {
    const svg = encode(
      { ...options, ...getTextOptions(payload), bcid: format, backgroundcolor: 'FFFFFF' },
      drawingSVG(),
    );
    const [, width, height] = /viewBox="0 0 (\S+) (\S+)"/.exec(svg) ?? [];
    return { svg, aspectRatio: Number(width) / Number(height) };
  } catch {
    // The encoder refuses a wrong check digit and a payload past the format's capacity.
    return null;
  }
}
