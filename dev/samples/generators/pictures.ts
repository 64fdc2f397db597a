// Draws pictures that stand for photos.
import { createSvg, drawCircle, drawRectangle, drawShape, drawStroke, drawText } from './svg';

export function drawSwatches(swatches: [name: string, color: string][]): Promise<string> {
  return createSvg(
    940,
    940,
    '#faf8f3',
    swatches.map(([name, color], index) => {
      const [x, y] = [50 + (index % 2) * 440, 50 + Math.floor(index / 2) * 440];
      return (
        drawRectangle([x, y, 400, 330], color, 14) +
        drawText(name, x + 4, y + 382, { size: 38, font: 'serif' })
      );
    }),
  );
}

export function drawStickyNotes(
  heading: string,
  notes: [firstLine: string, secondLine: string][],
): Promise<string> {
  const colors = ['#ffe27a', '#ffc2d1', '#b5ecc8', '#b9dcff'];
  return createSvg(1000, 940, '#f6f7f8', [
    drawText(heading, 500, 116, { size: 60, isBold: true, color: '#24408e', anchor: 'middle' }),
    ...notes.flatMap((lines, index) => {
      const [x, y] = [90 + (index % 2) * 430, 170 + Math.floor(index / 2) * 360 + (index % 2) * 20];
      return [
        drawRectangle([x + 6, y + 8, 390, 320], '#00000018'),
        drawRectangle([x, y, 390, 320], colors[index] ?? 'white'),
        ...lines.map((line, lineIndex) =>
          drawText(line, x + 195, y + 146 + lineIndex * 58, { size: 44, anchor: 'middle' }),
        ),
      ];
    }),
  ]);
}

export function drawPoster(headline: string, detail: string): Promise<string> {
  return createSvg(900, 1160, '#ffe9c7', [
    drawRectangle([0, 420, 900, 400], '#ffcf9c'),
    drawCircle(450, 640, 220, '#f2683c'),
    drawShape('M0 560Q150 470 330 760H0zM900 600Q740 540 590 760H900z', '#5b3f77'),
    drawRectangle([0, 750, 900, 410], '#1f4e79'),
    drawStroke('M290 800H610M340 860H560M390 920H510M430 980H470', '#f9a66c', 16),
    drawText(headline, 450, 220, {
      size: 100,
      isBold: true,
      font: 'serif',
      anchor: 'middle',
      color: '#33224a',
    }),
    drawText(detail, 450, 306, { size: 38, anchor: 'middle', color: '#33224a' }),
  ]);
}
