// Decides whether shared text is a link, a list of links, or prose.
import { find } from 'linkifyjs';
import { LIMITS } from '../models';
import { parseWebUrl } from '../text/urls';

export interface SharedLink {
  url: string;
  /** The words that came with the URL. */
  caption: string;
}

interface UrlRange {
  start: number;
  end: number;
}

const MAX_CAPTION_LENGTH = 300;
const MAX_LABEL_LINE_COUNT = 2;
const SCHEME_PATTERN = /https?:\/\//i;
const WORD_CHARACTER_PATTERN = /[\p{L}\p{N}\p{Extended_Pictographic}]/u;
// These end a URL in running text, also where no space follows.
const URL_TERMINATOR_PATTERN =
  /[«»‹›…\u3001\u3002\uff01\uff0c\uff1a\uff1b\uff1f\u201c\u201d\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff\u00a0]/g;
// No bracket, quote or final punctuation makes its end ambiguous, so it needs no link detection.
const PLAIN_URL_PATTERN = /^[\w./:?=&%#-]+[\w/]$/;
/** A URL that directly follows one of these quotes or emphasis marks ends at its counterpart. */
const CLOSING_MARKS: Record<string, string> = {
  '「': '」',
  '『': '』',
  '【': '】',
  '《': '》',
  '〈': '〉',
  '‘': '’',
  '*': '*',
  _: '_',
  '~': '~',
  '`': '`',
};
const LIST_MARKER_PATTERN = /^\s*(?:\d+[.)]|[-*•])\s+/;
const MARKDOWN_LABEL_PATTERN = /\[([^[\]]*)\]\($/;
const OPENING_PUNCTUATION_PATTERN = /[\s:：|–—(（<[-]+["“]?$/;
const CLOSING_PUNCTUATION_PATTERN = /^["”]?(?:[\s:|–—,，。)）>\]]|[.-](?!\S))*/;

const hasWords = (text: string): boolean => WORD_CHARACTER_PATTERN.test(text);

/** Cuts at the last run of `closingMark`, because "_" and "~" also occur inside URLs. */
function cutAtClosingMark(word: string, closingMark: string | undefined): string {
  let endIndex = closingMark === undefined ? -1 : word.lastIndexOf(closingMark);
  if (endIndex < 0) return word;
  while (word[endIndex - 1] === closingMark) endIndex--;
  return word.slice(0, endIndex);
}

function findUrlRanges(line: string): UrlRange[] {
  if (!SCHEME_PATTERN.test(line)) return [];
  const spacedLine = line.replace(URL_TERMINATOR_PATTERN, ' ');
  // A URL that stands alone is taken whole: its last character may be punctuation, as in /wiki/Yahoo!.
  if (!/\s|[,;]https?:/i.test(spacedLine) && parseWebUrl(line)) return [{ start: 0, end: line.length }];
  const ranges: UrlRange[] = [];
  // Each scheme starts its own candidate, so that a word or a colon directly before it is not part of the URL.
  for (const { 0: word, index } of spacedLine.matchAll(/https?:\/\/(?:(?![,;]https?:|\]\()\S)+/gi)) {
    const candidate = cutAtClosingMark(word, CLOSING_MARKS[line.charAt(index - 1)]);
    const url = PLAIN_URL_PATTERN.test(candidate) ? candidate : find(candidate, 'url')[0]?.value;
    if (url && candidate.startsWith(url) && parseWebUrl(url))
      ranges.push({ start: index, end: index + url.length });
  }
  return ranges;
}

/** The words of a URL's line, without the punctuation that set the URL off. */
function joinAroundUrl(before: string, after: string): string {
  return [
    before.replace(MARKDOWN_LABEL_PATTERN, '$1').replace(OPENING_PUNCTUATION_PATTERN, ''),
    after.replace(CLOSING_PUNCTUATION_PATTERN, ''),
  ]
    .filter(hasWords)
    .join(' ')
    .trim();
}

const createCaption = (lines: readonly string[]): string => lines.filter(hasWords).join('\n');

/** Null unless the lines hold one URL and at most a short text. */
function parseSingleLink(lines: readonly string[]): SharedLink[] | null {
  const lineIndex = lines.findIndex((line) => findUrlRanges(line).length > 0);
  const line = lines[lineIndex] ?? '';
  const [range, ...otherRanges] = findUrlRanges(line);
  if (!range || otherRanges.length > 0) return null;
  const url = line.slice(range.start, range.end);
  const laterLines = lines.slice(lineIndex + 1);
  if (lines.join('').length - url.length > MAX_CAPTION_LENGTH) return null;
  if (laterLines.some((laterLine) => findUrlRanges(laterLine).length > 0)) return null;
  const words = joinAroundUrl(line.slice(0, range.start), line.slice(range.end));
  return [{ url, caption: createCaption([...lines.slice(0, lineIndex), words, ...laterLines]) }];
}

/** Null unless every URL stands at the start or the end of its line, with at most a short label. */
function parseLinkList(lines: readonly string[]): SharedLink[] | null {
  const links: SharedLink[] = [];
  let labelLines: string[] = [];
  for (const markedLine of lines) {
    const line = markedLine.replace(LIST_MARKER_PATTERN, '');
    const ranges = findUrlRanges(line);
    if (ranges.length === 0 && hasWords(line)) labelLines.push(line);
    if (labelLines.length > MAX_LABEL_LINE_COUNT) return null;
    for (const [index, { start, end }] of ranges.entries()) {
      const before = line.slice(ranges[index - 1]?.end ?? 0, start);
      const after = line.slice(end, ranges[index + 1]?.start);
      if (hasWords(after) && (hasWords(before) || ranges.length > 1)) return null;
      if ([...labelLines, before, after].join('').length > LIMITS.titleLength) return null;
      const caption = createCaption([...labelLines, joinAroundUrl(before, after)]);
      links.push({ url: line.slice(start, end), caption });
      labelLines = [];
    }
  }
  return links.length > 0 && labelLines.length === 0 ? links : null;
}

/** The links that the text consists of, or null when it is prose that must be kept whole. */
export function parseSharedLinks(text: string): SharedLink[] | null {
  if (!SCHEME_PATTERN.test(text)) return null;
  const lines = text
    .split(/[\r\n\u2028\u2029]+/)
    .map((line) => line.trim())
    .filter((line) => line !== '');
  return parseSingleLink(lines) ?? parseLinkList(lines);
}
