// Tells the user which tags a limit kept out.
import { LIMITS } from '../core/models';
import type { AddTagsResult } from '../core/tags/tagItems';
import { truncateText } from '../core/text/limits';
import { TAG_LENGTH_MESSAGE } from '../core/text/tagNames';
import { formatCount } from './formatCount';
import { quoteNames } from './quoteNames';

/** Null when every tag was applied. */
export function describeTagLimits(
  {
    tooLongNames,
    omittedNames,
    fullItemCount,
  }: Pick<AddTagsResult, 'tooLongNames' | 'omittedNames' | 'fullItemCount'>,
  itemCount: number,
): string | null {
  const sentences: string[] = [];
  if (tooLongNames.length > 0) {
    sentences.push(
      TAG_LENGTH_MESSAGE,
      `Left out: ${quoteNames(tooLongNames.map((name) => `${truncateText(name, 16)}…`))}.`,
    );
  }
  if (omittedNames.length > 0) {
    const scope = itemCount > 1 ? ` of ${formatCount(fullItemCount, 'item')}` : '';
    sentences.push(
      `An item holds up to ${LIMITS.tagsPerItem} tags.`,
      `Left out${scope}: ${quoteNames(omittedNames)}.`,
    );
  }
  return sentences.length > 0 ? sentences.join(' ') : null;
}
