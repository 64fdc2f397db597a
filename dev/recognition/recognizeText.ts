// The part of the tesseract.js stand-in that the browser and Node share.
import type { ImageLike, Worker } from 'tesseract.js';

// Tesseract reads icons, barcodes and other scripts as lines of random letters.
const MIN_WORD_CONFIDENCE = 50;

/** `image` is upright and opaque. Lines without one confident word are dropped. */
export async function recognizeImageText(worker: Worker, image: ImageLike): Promise<string> {
  const { data } = await worker.recognize(image, {}, { text: false, blocks: true });
  return (data.blocks ?? [])
    .flatMap((block) => block.paragraphs.flatMap((paragraph) => paragraph.lines))
    .filter(({ words }) =>
      words.some(
        ({ text, confidence }) => confidence >= MIN_WORD_CONFIDENCE && /[\p{L}\p{N}]{2}/u.test(text),
      ),
    )
    .map(({ text }) => text.trim())
    .join('\n');
}
