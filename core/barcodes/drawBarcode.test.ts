import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import fc from 'fast-check';
import sharp from 'sharp';
import { decodeBarcodes } from '../../dev/node/images';
import { createTemporaryDirectory } from '../../tests/support/testCore';
import { BARCODE_FORMATS } from '../models';
import { drawBarcode } from './drawBarcode';

const MATRIX_PAYLOADS = [
  'https://example.com/ticket?id=4471&seat=12D',
  'M1TRAVELLER/A         EABC123 LISOSLXY 0954 251Y012D0073 100 ',
  '0004471',
  'Ticket\x1eSeat twelve\0Deck seven',
  'Grüße ^FNC1 東京 😀',
  'line ^065 one\r\nline\ttwo',
];
const PAYLOADS_BY_FORMAT = {
  qr: MATRIX_PAYLOADS,
  aztec: MATRIX_PAYLOADS,
  pdf417: MATRIX_PAYLOADS,
  data_matrix: MATRIX_PAYLOADS,
  ean13: ['4006381333931'],
  ean8: ['96385074'],
  upc_a: ['036000291452'],
  upc_e: ['04252614'],
  code128: ['0004471', 'Member ^FNC1 #44/71'],
  code39: ['CARD-4471', '12$ 5/7', 'Card_4471'],
  code93: ['CARD-4471', 'Card_44/71'],
  itf: ['00447112', '10012345678902'],
  codabar: ['A40156B', 'C12-34$56D'],
};

async function decodeDrawing(barcode) {
  const { svg, aspectRatio } = drawBarcode(barcode);
  const path = join(createTemporaryDirectory(), 'barcode.png');
  // On black, the symbol is readable only if the drawing has its own background and quiet zone.
  const { width, height } = await sharp(Buffer.from(svg), { density: 144 })
    .flatten({ background: 'black' })
    .extend({ top: 20, bottom: 20, left: 20, right: 20, background: 'black' })
    .toFile(path);
  expect(aspectRatio).toBeCloseTo((width - 40) / (height - 40));
  return decodeBarcodes(pathToFileURL(path).href);
}

describe.each(BARCODE_FORMATS.filter((format) => format !== 'other'))('%s', (format) => {
  test.each(PAYLOADS_BY_FORMAT[format])('decodes to the same format and payload %j', async (payload) => {
    const barcode = { format, payload, isLossless: true };
    expect(await decodeDrawing(barcode)).toEqual([barcode]);
  });
});

test.each(['qr', 'aztec', 'pdf417', 'data_matrix'])('%s round-trips arbitrary text', async (format) => {
  const payloads = ['binary-ascii', 'grapheme'].flatMap((unit) =>
    fc.sample(fc.string({ unit, minLength: 4, maxLength: 120, size: 'max' }), { seed: 4471, numRuns: 8 }),
  );
  for (const payload of payloads) {
    const barcode = { format, payload, isLossless: true };
    expect(await decodeDrawing(barcode)).toEqual([barcode]);
  }
});

test.each([
  ['binary or GS1 content', { format: 'qr', payload: 'abc', isLossless: false }],
  ['an unknown format', { format: 'other', payload: '4471' }],
  ['an empty payload', { format: 'qr', payload: '' }],
  ['a payload past the capacity', { format: 'qr', payload: 'x'.repeat(3000) }],
  ['a wrong check digit', { format: 'ean13', payload: '4006381333932' }],
  ['a missing check digit', { format: 'ean13', payload: '400638133393' }],
  ['an odd number of ITF digits', { format: 'itf', payload: '44712' }],
  ['Codabar without start and stop letters', { format: 'codabar', payload: '40156' }],
  ['non-ASCII text in a linear format', { format: 'code128', payload: 'Grüße' }],
])('returns null for %s', (_, barcode) => {
  expect(drawBarcode({ isLossless: true, ...barcode })).toBeNull();
});
