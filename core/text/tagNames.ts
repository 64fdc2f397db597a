// The spelling of tag names, and matching them as the user types.
import { LIMITS } from '../models';
import { countCodePoints, normalizeLine, sanitizeText } from './limits';
import { foldText } from './terms';

/** Line breaks, tabs, and the comma of Latin, Arabic and CJK keyboards. */
export const TAG_SEPARATOR_PATTERN = /[,\u060c\u3001\uff0c\r\n\t]/;
const INVISIBLE_PATTERN = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069]/g;
// A "#" that starts the keycap emoji is not a hashtag marker.
const HASHTAG_MARKER_PATTERN = /^\s*(?:[#\uff03](?![\ufe0f\u20e3])\s*)+/;
// toLowerCase turns the Turkish capital İ into "i" and a combining dot, which nobody types.
const DOTTED_I_PATTERN = /i\u0307+/g;

export function normalizeTagName(typedName: string): string {
  const lowercaseName = sanitizeText(typedName).replace(INVISIBLE_PATTERN, '').toLowerCase();
  return normalizeLine(lowercaseName.replace(DOTTED_I_PATTERN, 'i')).replace(HASHTAG_MARKER_PATTERN, '');
}

/** The distinct names in typed or pasted text, such as "a, b" or "#a #b". Their length is not checked. */
export function parseTagNames(text: string): string[] {
  const typedNames = text
    .split(TAG_SEPARATOR_PATTERN)
    .flatMap((part) => (HASHTAG_MARKER_PATTERN.test(part) ? part.split(/\s(?=[#\uff03]\S)/) : part));
  return [...new Set(typedNames.map(normalizeTagName))].filter((name) => name !== '');
}

export const TAG_LENGTH_MESSAGE = `A tag can be up to ${LIMITS.tagNameLength} characters.`;

export function isTagNameTooLong(name: string): boolean {
  return countCodePoints(name) > LIMITS.tagNameLength;
}

/** The tags that contain `typedText`, ignoring accents: exact name, then word starts, then the rest. */
export function filterTagsByText<Value extends { name: string }>(
  tags: readonly Value[],
  typedText: string,
): Value[] {
  const typedName = normalizeTagName(typedText);
  const foldedText = foldText(typedName).normalize('NFD');
  const getMatchRank = ({ name }: Value): number => {
    const foldedName = foldText(name).normalize('NFD');
    return [
      name === typedName,
      foldedName === foldedText,
      ` ${foldedName}`.includes(` ${foldedText}`),
      foldedName.includes(foldedText),
    ].indexOf(true);
  };
  return tags
    .map((tag) => ({ tag, rank: getMatchRank(tag) }))
    .filter(({ rank }) => rank >= 0)
    .sort((first, second) => first.rank - second.rank)
    .map(({ tag }) => tag);
}
