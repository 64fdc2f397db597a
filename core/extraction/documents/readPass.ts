// A Wallet pass: its visible fields and its barcode.
import JSON5 from 'json5';
import { z } from 'zod/v3';
import { type Barcode, type BarcodeFormat, LIMITS } from '../../models';
import { type ContentCollector, ExtractionStopError } from '../contentCollector';
import type { DocumentPackage } from './documentPackage';

export const PASS_PART = 'pass.json';

const FORMATS = new Map<string, BarcodeFormat>([
  ['PKBarcodeFormatQR', 'qr'],
  ['PKBarcodeFormatPDF417', 'pdf417'],
  ['PKBarcodeFormatAztec', 'aztec'],
  ['PKBarcodeFormatCode128', 'code128'],
]);
const PASS_STYLES = ['boardingPass', 'coupon', 'eventTicket', 'generic', 'storeCard'];
const FIELD_GROUPS = [
  'headerFields',
  'primaryFields',
  'secondaryFields',
  'auxiliaryFields',
  'additionalInfoFields',
  'backFields',
];
const TRANSLATION_PATTERN = /(?:^|;|\*\/)[ \t]*"((?:[^"\\]|\\.)*)"\s*=\s*"((?:[^"\\]|\\.)*)"/gm;

// Issuers' passes are loosely formed, so a malformed value is dropped and the rest is read.
const textSchema = z.union([z.string(), z.number().transform(String)]).catch('');
const fieldsSchema = z.array(z.object({ label: textSchema, value: textSchema })).catch([]);
const styleSchema = z.record(z.string(), fieldsSchema).catch({});
const barcodeSchema = z.object({
  format: textSchema,
  message: textSchema,
  messageEncoding: textSchema,
  altText: textSchema,
});
const passSchema = z
  .object({
    organizationName: textSchema,
    description: textSchema,
    logoText: textSchema,
    barcodes: z.array(barcodeSchema).catch([]),
    barcode: barcodeSchema.nullable().catch(null),
  })
  .passthrough();

async function readWholePart(documentPackage: DocumentPackage, name: string): Promise<string> {
  let text = '';
  for await (const chunk of documentPackage.readPart(name)) {
    text += chunk;
    if (text.length > LIMITS.extractedTextLength) throw new ExtractionStopError('unreadable');
  }
  return text;
}

function unescapeText(text = ''): string {
  return text.replace(/\\(?:u([\da-f]{4})|(.))/gi, (_, codeUnit: string | undefined, letter: string) => {
    if (codeUnit) return String.fromCharCode(parseInt(codeUnit, 16));
    return /[nrt]/.test(letter) ? '\n' : letter;
  });
}

/** Issuers write trailing commas and raw line breaks in strings, which JSON.parse refuses. */
function parsePassJson(json: string): unknown {
  return JSON5.parse(json.replace(/"(?:[^"\\]|\\.)*"?/g, (literal) => literal.replace(/\r\n?|\n/g, '\\n')));
}

/** Fields can hold keys into a translation table. The English table is used, or else the first. */
async function readTranslations(documentPackage: DocumentPackage): Promise<Map<string, string>> {
  const tableNames = documentPackage.partNames.filter((name) => /^[^/]+\.lproj\/pass\.strings$/.test(name));
  const table = await readWholePart(
    documentPackage,
    tableNames.find((name) => /^en/i.test(name)) ?? tableNames[0] ?? '',
  );
  return new Map(
    [...table.matchAll(TRANSLATION_PATTERN)].map(([, key, value]) => [
      unescapeText(key),
      unescapeText(value),
    ]),
  );
}

function convertBarcode({ format, message, messageEncoding }: z.infer<typeof barcodeSchema>): Barcode {
  const isAscii = /^[\0-\x7f]*$/.test(message) && !/^utf-?(16|32)/i.test(messageEncoding);
  return {
    format: FORMATS.get(format) ?? 'other',
    payload: message,
    isLossless: isAscii || /^utf-?8$/i.test(messageEncoding),
  };
}

export async function readPass(documentPackage: DocumentPackage, collector: ContentCollector): Promise<void> {
  const pass = passSchema.parse(parsePassJson(await readWholePart(documentPackage, PASS_PART)));
  // The entries are alternatives, of which Wallet shows the first that it can draw.
  const barcodes = [...pass.barcodes, ...(pass.barcode ? [pass.barcode] : [])].filter(
    ({ message }) => message !== '',
  );
  const barcode = barcodes.find(({ format }) => FORMATS.has(format)) ?? barcodes[0];
  if (barcode) collector.addBarcodes([convertBarcode(barcode)]);

  const translations = await readTranslations(documentPackage);
  const translateText = (text: string): string => (translations.get(text) ?? text).trim();
  const fields = PASS_STYLES.map((style) => styleSchema.parse(pass[style])).flatMap((groups) =>
    FIELD_GROUPS.flatMap((group) => groups[group] ?? []),
  );
  const lines = [
    ...[pass.organizationName, pass.logoText, pass.description].map(translateText),
    ...fields.map(({ label, value }) => [label, value].map(translateText).filter(Boolean).join(': ')),
    translateText(barcode?.altText ?? ''),
  ];
  collector.appendText([...new Set(lines)].filter(Boolean).join('\n'));
}
