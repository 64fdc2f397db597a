// Cuts long text into blocks that a list can lay out one at a time.
import { findMatchRanges, type HighlightTerm } from '../core/text/highlight';

// Each block ends at a line break where there is one, else at a space, and never inside a surrogate pair.
const BLOCK_PATTERN = /[^]{1,700}$|[^]{200,700}\n|[^]{200,700}\s|[^]{1,700}[\udc00-\udfff]?/g;

/** `firstMatchIndex` is 0 when no block has a match. */
export function splitTextBlocks(
  text: string,
  terms: readonly HighlightTerm[],
): { blocks: string[]; firstMatchIndex: number } {
  const blocks = text.trim().match(BLOCK_PATTERN) ?? [];
  return {
    blocks,
    firstMatchIndex: Math.max(
      0,
      blocks.findIndex((block) => findMatchRanges(block, terms, 1).length > 0),
    ),
  };
}
