// Gathers what a reader finds, and stops the reader at the character limit.
import { type Barcode, type ExtractionReason, LIMITS } from '../models';
import { countCodePoints, sanitizeText, truncateText } from '../text/limits';
import type { ExtractionResult } from './extractionResult';

// Grapheme segmentation is slow, so only the block that crosses the limit goes through it.
const BLOCK_PATTERN = /[^]{1,4096}/gu;

/** Ends an extraction with a result that another attempt would not change. */
export class ExtractionStopError extends Error {
  override readonly name = 'ExtractionStopError';
  readonly reason: ExtractionReason;

  constructor(reason: ExtractionReason) {
    super(`Extraction stopped with reason=${reason}`);
    this.reason = reason;
  }
}

export interface ContentCollector {
  /** Throws an ExtractionStopError after keeping the part that fits. */
  appendText(text: string): void;
  addBarcodes(barcodes: readonly Barcode[]): void;
}

/** Never rejects: after an unexpected error the result has reason "unreadable" and the content read so far. */
export async function collectContent(
  readContent: (collector: ContentCollector) => Promise<void>,
): Promise<ExtractionResult & { error?: unknown }> {
  const blocks: string[] = [];
  const barcodesByKey = new Map<string, Barcode>();
  let remainingLength: number = LIMITS.extractedTextLength;

  const createResult = (reason: ExtractionReason | null): ExtractionResult => ({
    reason,
    text: blocks
      .join('')
      .replace(/\r\n?/g, '\n')
      .replace(/\n{3,}/g, '\n\n')
      .trim(),
    barcodes: [...barcodesByKey.values()],
  });

  try {
    await readContent({
      appendText(text) {
        for (const [match] of text.matchAll(BLOCK_PATTERN)) {
          const block = sanitizeText(match);
          blocks.push(truncateText(block, remainingLength));
          remainingLength -= countCodePoints(block);
          if (remainingLength < 0) throw new ExtractionStopError('character_limit');
        }
      },
      addBarcodes: (barcodes) =>
        barcodes.forEach((barcode) => barcodesByKey.set(`${barcode.format} ${barcode.payload}`, barcode)),
    });
    return createResult(null);
  } catch (error) {
    return error instanceof ExtractionStopError
      ? createResult(error.reason)
      : { ...createResult('unreadable'), error };
  }
}
