// Creates an offscreen canvas whose pixels are read back.

export function createCanvasContext(width: number, height: number): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error(`No 2D context for width=${width}, height=${height}`);
  return context;
}
