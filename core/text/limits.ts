// Measures, cleans and shortens text without splitting an emoji or an accented letter.
import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { LIMITS } from '../models';

const SURROGATE_PAIR_PATTERN = /[\ud800-\udbff][\udc00-\udfff]/g;
const UNSTORABLE_PATTERN = /([\ud800-\udbff][\udc00-\udfff])|[\0\ud800-\udfff]/g;

export function countCodePoints(text: string): number {
  return text.length - (text.match(SURROGATE_PAIR_PATTERN)?.length ?? 0);
}

/** The longest prefix of whole graphemes that has at most `maxLength` code points. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  let prefix = '';
  let codePointCount = 0;
  for (const grapheme of splitGraphemes(text)) {
    codePointCount += countCodePoints(grapheme);
    if (codePointCount > maxLength) break;
    prefix += grapheme;
  }
  return prefix;
}

/** Removes NUL and unpaired surrogates, which SQLite and the native bridges cannot carry. */
export function sanitizeText(text: string): string {
  return text.replace(UNSTORABLE_PATTERN, '$1');
}

/** One trimmed line in NFC. */
export function normalizeLine(text: string): string {
  return sanitizeText(text).normalize('NFC').replace(/\s+/g, ' ').trim();
}

export function normalizeTitle(text: string): string {
  return truncateText(normalizeLine(text), LIMITS.titleLength).trimEnd();
}
