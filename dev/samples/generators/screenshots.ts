// Draws screenshots of other apps.
import { type BarcodeContent, drawBarcode } from './barcode';
import { createSvg, drawCircle, drawRectangle, drawShape, drawStroke, drawText, type Field } from './svg';

interface DetailScreen {
  appName: string;
  headline: string;
  detail: string;
  color: string;
  fields: Field[];
  barcode?: BarcodeContent;
}

export function drawDetailScreen({
  appName,
  headline,
  detail,
  color,
  fields,
  barcode,
}: DetailScreen): Promise<string> {
  const listBottomY = 440 + fields.length * 96;
  return createSvg(780, listBottomY + (barcode ? 470 : 60), '#f3f4f7', [
    drawRectangle([0, 0, 780, 220], color),
    drawText('9:41', 56, 66, { size: 30, isBold: true, color: 'white' }),
    drawStroke('M630 64v-6M642 64v-12M654 64v-18', 'white', 7),
    drawRectangle([678, 44, 46, 24], 'white', 7),
    drawText(appName, 390, 166, { size: 42, isBold: true, color: 'white', anchor: 'middle' }),
    drawText(headline, 48, 326, { size: 56, isBold: true }),
    drawText(detail, 48, 384, { size: 30 }),
    drawRectangle([32, 440, 716, fields.length * 96], 'white', 24),
    ...fields.map(([label, value], index) => {
      const y = 440 + index * 96;
      return [
        index > 0 ? drawStroke(`M64 ${y}H716`, '#e6e8ec', 2) : '',
        drawText(label, 64, y + 59, { size: 30 }),
        drawText(value, 716, y + 59, { size: 30, isBold: true, anchor: 'end' }),
      ].join('');
    }),
    ...(barcode
      ? [
          drawRectangle([32, listBottomY + 32, 716, 390], 'white', 24),
          drawBarcode(barcode, [90, listBottomY + 77, 600, 300]),
        ]
      : []),
  ]);
}

export function drawMapScreen(destination: string, directions: string): Promise<string> {
  return createSvg(780, 1100, '#efe9dd', [
    drawShape('M0 720Q300 640 780 740V1100H0z', '#a5d3ee'),
    drawShape('M40 70L250 40L280 270L70 300zM560 470L780 450V640L580 620z', '#c3e2b3'),
    drawStroke(
      'M0 330L780 220M0 520L780 420M0 670Q300 600 780 680M270 0L360 630M500 0L560 650M60 320L110 640',
      'white',
      24,
    ),
    drawStroke('M280 130L780 70M0 430L780 320M390 0L460 630M640 0L690 430M190 300L236 630', 'white', 10),
    drawStroke('M110 640L89 509L338 477L312 286L523 256', '#2f6fed', 16),
    drawCircle(110, 640, 24, 'white'),
    drawCircle(110, 640, 16, '#2f6fed'),
    drawShape('M523 262l-36 -62a42 42 0 1 1 72 0z', '#e5484d'),
    drawCircle(523, 178, 15, 'white'),
    drawRectangle([0, 860, 780, 300], 'white', 36),
    drawText(destination, 48, 964, { size: 50, isBold: true }),
    drawText(directions, 48, 1026, { size: 30 }),
  ]);
}
