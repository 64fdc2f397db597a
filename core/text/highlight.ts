// Locates search terms in the original, unfolded text.
import type { TextSegment } from '../models';
import { foldText, JOINER_PATTERN, UNSPACED_RUN_PATTERN } from './terms';

export interface HighlightTerm {
  term: string;
  /** True matches inside a word too; false only where a word starts. */
  isSubstring: boolean;
}

export interface TextRange {
  start: number;
  end: number;
}

const SNIPPET_LEADING_LENGTH = 18;
const SNIPPET_LENGTH = 120;

const foldForComparison = (text: string): string =>
  foldText(text).replace(JOINER_PATTERN, '').normalize('NFD');

function isWordStart(chunk: string, offset: number): boolean {
  const before = chunk.slice(Math.max(0, offset - 32), offset);
  const after = chunk.slice(offset, offset + 2);
  if (UNSPACED_RUN_PATTERN.test(foldText(before.slice(-1) + after.charAt(0)))) return true;
  if (/^\p{N}/u.test(after)) return /(^|\P{N})0*$/u.test(before);
  if (!/^\p{L}/u.test(after) || !/[\p{L}\p{M}]$/u.test(before)) return true;
  return /^\p{Lu}\p{Ll}/u.test(after) || (/\p{Ll}$/u.test(before) && /^\p{Lu}/u.test(after));
}

function findRangesInChunk(chunk: string, terms: readonly HighlightTerm[]): TextRange[] {
  // sourceOffsets[i] is the offset in chunk of the character that produced foldedChunk[i].
  const sourceOffsets: number[] = [];
  let foldedChunk = '';
  let sourceOffset = 0;
  for (const character of chunk) {
    foldedChunk += foldForComparison(character);
    while (sourceOffsets.length < foldedChunk.length) sourceOffsets.push(sourceOffset);
    sourceOffset += character.length;
  }
  const ranges: TextRange[] = [];
  for (const { term, isSubstring } of terms) {
    for (let index = foldedChunk.indexOf(term); index >= 0; index = foldedChunk.indexOf(term, index + 1)) {
      const start = sourceOffsets[index] ?? 0;
      let endIndex = index + term.length;
      while (endIndex < sourceOffsets.length && sourceOffsets[endIndex] === sourceOffsets[endIndex - 1])
        endIndex++;
      if (isSubstring || isWordStart(chunk, start))
        ranges.push({ start, end: sourceOffsets[endIndex] ?? chunk.length });
    }
  }
  return ranges.sort((first, second) => first.start - second.start);
}

/** Ascending ranges that do not overlap. The scan stops after the word that reaches `maxCount`. */
export function findMatchRanges(
  text: string,
  terms: readonly HighlightTerm[],
  maxCount = Infinity,
): TextRange[] {
  const ranges: TextRange[] = [];
  if (terms.length === 0) return ranges;
  const decomposedTerms = terms.map((entry) => ({ ...entry, term: entry.term.normalize('NFD') }));
  const containsTerm = (part: string): boolean => {
    const foldedPart = foldForComparison(part);
    return decomposedTerms.some(({ term }) => foldedPart.includes(term));
  };
  if (!containsTerm(text)) return ranges;
  for (const { 0: chunk, index: chunkOffset } of text.matchAll(/\S+/g)) {
    if (!containsTerm(chunk)) continue;
    for (const { start, end } of findRangesInChunk(chunk, decomposedTerms)) {
      const previous = ranges.at(-1);
      if (previous && chunkOffset + start <= previous.end)
        previous.end = Math.max(previous.end, chunkOffset + end);
      else ranges.push({ start: chunkOffset + start, end: chunkOffset + end });
    }
    if (ranges.length >= maxCount) break;
  }
  return ranges;
}

/** The segments join to exactly `text`. */
export function highlightText(text: string, terms: readonly HighlightTerm[]): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const { start, end } of findMatchRanges(text, terms)) {
    segments.push(
      { text: text.slice(offset, start), isMatch: false },
      { text: text.slice(start, end), isMatch: true },
    );
    offset = end;
  }
  segments.push({ text: text.slice(offset), isMatch: false });
  return segments.filter((segment) => segment.text !== '');
}

/** One line around the first match of `focusTerm` with all `terms` marked, or null when there is none. */
export function createSnippet(
  text: string,
  focusTerm: HighlightTerm,
  terms: readonly HighlightTerm[],
): TextSegment[] | null {
  const [range] = findMatchRanges(text, [focusTerm], 1);
  if (!range) return null;
  const windowStart = Math.max(0, range.start - SNIPPET_LEADING_LENGTH);
  const start = windowStart === 0 ? 0 : windowStart + text.slice(windowStart, range.start).search(/\s/) + 1;
  const line = text
    .slice(start, start + SNIPPET_LENGTH)
    .replace(/^[\udc00-\udfff]|[\ud800-\udbff]$/g, '')
    .replace(/\s+/g, ' ')
    .trim();
  return highlightText(start > 0 ? `…${line}` : line, terms);
}
