// Draws tickets, boarding passes and loyalty cards.
import { type BarcodeContent, drawBarcode } from './barcode';
import { createSvg, drawCircle, drawRectangle, drawStroke, drawText, type Field } from './svg';

interface Card {
  business: string;
  caption: string;
  color: string;
  barcode: BarcodeContent;
}

interface Ticket extends Card {
  headline: string;
  detail: string;
  /** Up to six, in rows of three. */
  fields: Field[];
}

export function drawTicket({
  business,
  caption,
  color,
  barcode,
  headline,
  detail,
  fields,
}: Ticket): Promise<string> {
  return createSvg(900, 1240, color, [
    drawRectangle([60, 60, 780, 1120], 'white', 36),
    drawText(business, 110, 148, { size: 40, isBold: true, color }),
    drawText(caption, 790, 146, { size: 28, anchor: 'end' }),
    drawRectangle([60, 196, 780, 220], `${color}18`),
    drawText(headline, 110, 308, { size: headline.length > 12 ? 64 : 96, isBold: true }),
    drawText(detail, 110, 370, { size: 32 }),
    ...fields.map(([label, value], index) => {
      const [x, y] = [110 + (index % 3) * 246, 486 + Math.floor(index / 3) * 122];
      return (
        drawText(label, x, y, { size: 26, color: '#50545c' }) +
        drawText(value, x, y + 46, { size: 38, isBold: true })
      );
    }),
    drawStroke('M110 722H790', '#c9ccd2', 3, '4 14'),
    drawCircle(60, 722, 26, color),
    drawCircle(840, 722, 26, color),
    drawBarcode(barcode, [130, 786, 640, 330]),
  ]);
}

export function drawLoyaltyCard({ business, caption, color, barcode }: Card): Promise<string> {
  return createSvg(1000, 700, color, [
    drawCircle(930, 40, 250, '#ffffff1c'),
    drawCircle(40, 330, 170, '#ffffff14'),
    drawText(business, 500, 160, { size: 76, isBold: true, color: 'white', font: 'serif', anchor: 'middle' }),
    drawText(caption, 500, 228, { size: 36, color: 'white', anchor: 'middle' }),
    drawRectangle([130, 320, 740, 310], 'white', 28),
    drawBarcode(barcode, [215, 366, 570, 170]),
    drawText(barcode.payload, 500, 592, { size: 36, font: 'mono', anchor: 'middle' }),
  ]);
}
