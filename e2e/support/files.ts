// Generated files, in the shape that Playwright's file chooser also accepts.
import sharp from 'sharp';
import { type BarcodeContent, drawBarcode } from '../../dev/samples/generators/barcode';
import { createPdf } from '../../dev/samples/generators/pdf';
import { createSvg, drawText } from '../../dev/samples/generators/svg';

export interface TestFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export function createFile(name: string, content: string | Uint8Array, mimeType = 'text/plain'): TestFile {
  return { name, mimeType, buffer: Buffer.from(content) };
}

async function renderPngFile(name: string, svg: Promise<string>) {
  return createFile(
    name,
    await sharp(Buffer.from(await svg))
      .png()
      .toBuffer(),
    'image/png',
  );
}

export async function createPdfFile(name: string, text: string) {
  const content = { business: 'Example Ltd', heading: 'Document', color: '#27496d', fields: [], body: text };
  return createFile(name, await createPdf(content), 'application/pdf');
}

/** A PNG that shows up to seven lines of about 30 characters. */
export function createImageFile(name: string, text = '') {
  const lines = text.split('\n').map((line, index) => drawText(line, 60, 100 + index * 72, { size: 48 }));
  return renderPngFile(name, createSvg(900, 600, '#fdf3e1', lines));
}

export function createBarcodeFile(name: string, barcode: BarcodeContent) {
  return renderPngFile(name, createSvg(900, 600, 'white', [drawBarcode(barcode, [120, 120, 660, 360])]));
}
