// Writes a one-page business document as a PDF with a text layer.
import { PageSizes, PDFDocument, rgb, StandardFonts } from 'pdf-lib';
import type { Field } from './svg';

interface BusinessDocument {
  business: string;
  heading: string;
  /** As #rrggbb. */
  color: string;
  /** The last one is emphasized. */
  fields: Field[];
  body: string;
}

const MARGIN = 56;
const ROW_HEIGHT = 34;

/** Text is limited to the WinAnsi character set of the standard fonts. */
export async function createPdf({
  business,
  heading,
  color,
  fields,
  body,
}: BusinessDocument): Promise<Uint8Array> {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  const regularFont = await pdf.embedFont(StandardFonts.Helvetica);
  const boldFont = await pdf.embedFont(StandardFonts.HelveticaBold);
  const parseChannel = (offset: number): number => parseInt(color.slice(offset, offset + 2), 16) / 255;
  const brandColor = rgb(parseChannel(1), parseChannel(3), parseChannel(5));
  const page = pdf.addPage(PageSizes.A4);
  const { width, height } = page.getSize();
  const contentWidth = width - 2 * MARGIN;

  page.drawRectangle({ x: 0, y: height - 170, width, height: 170, color: brandColor });
  page.drawText(business, { x: MARGIN, y: height - 104, size: 34, font: boldFont, color: rgb(1, 1, 1) });
  page.drawText(heading, { x: MARGIN, y: height - 236, size: 26, font: boldFont });
  let y = height - 290;
  for (const [index, [label, value]] of fields.entries()) {
    const font = index === fields.length - 1 ? boldFont : regularFont;
    const opacity = index % 2 === 0 ? 0.1 : 0;
    page.drawRectangle({
      x: MARGIN,
      y: y - 12,
      width: contentWidth,
      height: ROW_HEIGHT,
      color: brandColor,
      opacity,
    });
    page.drawText(label, { x: MARGIN + 12, y, size: 13, font });
    page.drawText(value, { x: width - MARGIN - 12 - font.widthOfTextAtSize(value, 13), y, size: 13, font });
    y -= ROW_HEIGHT;
  }
  page.drawText(body, {
    x: MARGIN,
    y: y - 24,
    size: 12,
    font: regularFont,
    lineHeight: 19,
    maxWidth: contentWidth,
  });
  return pdf.save();
}
