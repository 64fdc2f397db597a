// Draws a till receipt that lies on a coloured surface.
import type { Dayjs } from 'dayjs';
import { drawBarcode } from './barcode';
import { createSvg, drawShape, drawStroke, drawText, type TextStyle } from './svg';

export interface Receipt {
  business: string;
  address: string;
  purchases: [name: string, price: number][];
  footer: string;
  background: string;
  /** Printed as a Code 128 symbol. */
  returnCode?: string;
}

const BODY_STYLE: TextStyle = { size: 30, font: 'mono' };
const CENTERED_STYLE: TextStyle = { ...BODY_STYLE, size: 24, anchor: 'middle' };

function drawPriceRow(name: string, price: number, y: number, style = BODY_STYLE): string {
  return drawText(name, 190, y, style) + drawText(price.toFixed(2), 770, y, { ...style, anchor: 'end' });
}

export function drawReceipt(receipt: Receipt, date: Dayjs): Promise<string> {
  const { business, address, purchases, footer, background, returnCode } = receipt;
  const total = purchases.reduce((sum, [, price]) => sum + price, 0);
  const totalY = 400 + purchases.length * 46;
  const bottomY = totalY + (returnCode ? 320 : 200);
  const drawPaper = (offset: number, color: string): string =>
    drawShape(
      `M${140 + offset} ${70 + offset}h680V${bottomY + offset}${'l-10 12l-10 -12'.repeat(34)}z`,
      color,
    );
  return createSvg(960, bottomY + 80, background, [
    drawPaper(10, '#00000022'),
    drawPaper(0, '#fffefa'),
    drawText(business, 480, 170, { size: 54, isBold: true, anchor: 'middle', font: 'serif' }),
    drawText(address, 480, 220, CENTERED_STYLE),
    drawText(date.format('DD MMM YYYY'), 480, 258, CENTERED_STYLE),
    drawStroke(`M190 300H770M190 ${totalY - 56}H770`, '#8a8a8a', 2, '6 9'),
    ...purchases.map(([name, price], index) => drawPriceRow(name, price, 356 + index * 46)),
    drawPriceRow('TOTAL GBP', total, totalY, { ...BODY_STYLE, size: 36, isBold: true }),
    drawPriceRow('Paid by card', total, totalY + 48),
    drawText(footer, 480, totalY + 134, CENTERED_STYLE),
    returnCode ? drawBarcode({ format: 'code128', payload: returnCode }, [250, totalY + 176, 460, 90]) : '',
  ]);
}
