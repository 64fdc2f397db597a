// Locates search terms in the original, unfolded text.
import type { TextSegment } from '../models';
import { foldWithOffsets, type TextRange } from './foldWithOffsets';
import { UNSPACED_RUN_PATTERN } from './terms';

export interface HighlightTerm {
  term: string;
  /** True matches inside a word too; false only where a word starts. */
  isSubstring: boolean;
}

export const SNIPPET_LEADING_LENGTH = 18;
export const SNIPPET_LENGTH = 120;
// Marks, skin tones and joined emoji, which are drawn together with the character before them.
const CLUSTER_SUFFIX_PATTERN = /^(?:\p{M}|\p{Emoji_Modifier}|\u200d\p{Extended_Pictographic})+/u;
const CONTEXT_LENGTH = 32;

/** Whether an index term starts at `offset`: after a separator or leading zeros, or at a camelCase boundary. */
function isWordStart(text: string, offset: number): boolean {
  if (offset === 0 || text[offset - 1] === ' ') return true;
  if (/^[a-zA-Z][a-z]/.test(text.slice(offset - 1, offset + 1))) return false;
  const before = text.slice(Math.max(0, offset - CONTEXT_LENGTH), offset);
  const after = text.slice(offset, offset + CONTEXT_LENGTH);
  if (/^\p{Nd}/u.test(after)) return /(^|\P{Nd})[0\u0660\u06f0\uff10]*$/u.test(before);
  if (!/^\p{L}/u.test(after) || !/[\p{L}\p{M}\u00ad]$/u.test(before.slice(-2))) return true;
  return /^\p{Lu}\p{M}*\p{Ll}/u.test(after) || (/^\p{Lu}/u.test(after) && /\p{Ll}\p{M}*$/u.test(before));
}

/** Folds `text` once. The returned function lists a term's first `maxCount` matches in ascending order. */
export function createMatchFinder(text: string): (term: HighlightTerm, maxCount?: number) => TextRange[] {
  const { foldedText, getSourceRange } = foldWithOffsets(text);
  return ({ term, isSubstring }, maxCount = Infinity) => {
    const ranges: TextRange[] = [];
    for (let index = foldedText.indexOf(term); index >= 0; index = foldedText.indexOf(term, index + 1)) {
      const { start } = getSourceRange(index);
      const isMatch =
        isSubstring ||
        isWordStart(text, start) ||
        UNSPACED_RUN_PATTERN.test(foldedText.slice(Math.max(0, index - 1), index + 1));
      if (!isMatch) continue;
      const { end } = getSourceRange(index + term.length - 1);
      const suffix = CLUSTER_SUFFIX_PATTERN.exec(text.slice(end, end + CONTEXT_LENGTH))?.[0] ?? '';
      if (ranges.push({ start, end: end + suffix.length }) === maxCount) break;
    }
    return ranges;
  };
}

/** Splits `bounds` into segments. `ranges` can overlap, be unordered and lie outside `bounds`. */
function splitSegments(text: string, ranges: TextRange[], bounds: TextRange): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = bounds.start;
  const appendSegment = (segmentEnd: number, isMatch: boolean): void => {
    const end = Math.min(segmentEnd, bounds.end);
    if (end <= offset) return;
    const previous = segments.at(-1);
    if (previous?.isMatch === isMatch) previous.text += text.slice(offset, end);
    else segments.push({ text: text.slice(offset, end), isMatch });
    offset = end;
  };
  for (const { start, end } of ranges.sort((first, second) => first.start - second.start)) {
    appendSegment(start, false);
    appendSegment(end, true);
  }
  appendSegment(bounds.end, false);
  return segments;
}

/** The first `maxCount` matches of each term. */
export function findMatchRanges(
  text: string,
  terms: readonly HighlightTerm[],
  maxCount?: number,
): TextRange[] {
  if (terms.length === 0) return [];
  const findMatches = createMatchFinder(text);
  return terms.flatMap((term) => findMatches(term, maxCount));
}

/** The segments join to exactly `text`. */
export function highlightText(text: string, terms: readonly HighlightTerm[]): TextSegment[] {
  return splitSegments(text, findMatchRanges(text, terms), { start: 0, end: text.length });
}

/** One line around the first match of `focusTerm` with all `terms` marked, or null when there is none. */
export function createSnippet(
  text: string,
  focusTerm: HighlightTerm,
  terms: readonly HighlightTerm[],
): TextSegment[] | null {
  const line = text.replace(/\s{2,}|[^\S ]/g, ' ').trim();
  const findMatches = createMatchFinder(line);
  const [focusRange] = findMatches(focusTerm, 1);
  if (!focusRange) return null;
  const alignToCodePoint = (offset: number): number =>
    offset + Number(/[\udc00-\udfff]/.test(line.charAt(offset)));
  const windowStart = focusRange.start - SNIPPET_LEADING_LENGTH;
  const start =
    windowStart <= 0
      ? 0
      : alignToCodePoint(windowStart + line.slice(windowStart, focusRange.start).indexOf(' ') + 1);
  const end = alignToCodePoint(Math.min(line.length, start + SNIPPET_LENGTH));
  const segments = splitSegments(
    line,
    terms.flatMap((term) => findMatches(term)),
    { start, end },
  );
  return start === 0 ? segments : [{ text: '…', isMatch: false }, ...segments];
}
