// SVG building blocks for generated pictures. A browser rasterizes them on a canvas, and Node with sharp.

const FONT_FAMILIES = {
  sans: 'Helvetica Neue, Arial, Liberation Sans, sans-serif',
  serif: 'Georgia, Liberation Serif, serif',
  mono: 'Menlo, Consolas, Liberation Mono, monospace',
};

export interface TextStyle {
  size: number;
  color?: string;
  isBold?: boolean;
  anchor?: 'start' | 'middle' | 'end';
  font?: keyof typeof FONT_FAMILIES;
}

export type Bounds = [x: number, y: number, width: number, height: number];

/** A label and its value. */
export type Field = [label: string, value: string];

export function escapeMarkup(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
}

export function drawText(text: string, x: number, y: number, style: TextStyle): string {
  const { size, color = '#1b1d22', isBold = false, anchor = 'start', font = 'sans' } = style;
  return `<text x="${x}" y="${y}" font-family="${FONT_FAMILIES[font]}" font-size="${size}" font-weight="${isBold ? 700 : 400}" text-anchor="${anchor}" fill="${color}">${escapeMarkup(text)}</text>`;
}

export function drawRectangle([x, y, width, height]: Bounds, color: string, radius = 0): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${color}"/>`;
}

export function drawCircle(x: number, y: number, radius: number, color: string): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${color}"/>`;
}

export function drawStroke(path: string, color: string, width: number, dashPattern = 'none'): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-dasharray="${dashPattern}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function drawShape(path: string, color: string): string {
  return `<path d="${path}" fill="${color}"/>`;
}

export async function createSvg(
  width: number,
  height: number,
  background: string,
  elements: (string | Promise<string>)[],
): Promise<string> {
  const content = await Promise.all([drawRectangle([0, 0, width, height], background), ...elements]);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${content.join('')}</svg>`;
}
