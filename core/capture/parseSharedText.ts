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
const WORD_CHARACTER_PATTERN = /[\p{L}\p{N}\p{Extended_Pictographic}]/u;
// These end a URL in running text, also where no space follows.
const URL_TERMINATOR_PATTERN =
  /[\u3001\u3002\uff01\uff0c\uff1a\uff1b\uff1f\u201c\u201d\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff\u00a0]/g;
const LIST_MARKER_PATTERN = /^\s*(?:\d+[.)]|[-*•])\s+/;

const hasWords = (text: string): boolean => WORD_CHARACTER_PATTERN.test(text);

function findUrlRanges(line: string): UrlRange[] {
  if (!/https?:\/\//i.test(line)) return [];
  const spacedLine = line.replace(URL_TERMINATOR_PATTERN, ' ');
  // A URL that stands alone is taken whole: its last character may be punctuation, as in /wiki/Yahoo!.
  if (!/\s|[,;]https?:/i.test(spacedLine) && parseWebUrl(line)) return [{ start: 0, end: line.length }];
  const ranges: UrlRange[] = [];
  // Each scheme starts its own candidate, so that a word or a colon directly before it is not part of the URL.
  for (const { 0: candidate, index } of spacedLine.matchAll(/https?:\/\/(?:(?![,;]https?:|\]\()\S)+/gi)) {
    const [link] = find(candidate, 'url');
    if (link?.start === 0 && parseWebUrl(link.value)) ranges.push({ start: index, end: index + link.end });
  }
  return ranges;
}

function createCaption(parts: readonly string[]): string {
  return parts
    .filter(hasWords)
    .map((part) => part.replace(/^[\s:|–—,.)>\]]*(?:-\s+)?|[\s:|–—(<[-]+$/g, ''))
    .join(' ');
}

/** Null unless every URL stands at the start or the end of its line, with at most a short label. */
function parseLinkList(lines: readonly string[]): SharedLink[] | null {
  const links: SharedLink[] = [];
  let labelLines: string[] = [];
  for (const line of lines.map((text) => text.replace(LIST_MARKER_PATTERN, ''))) {
    const ranges = findUrlRanges(line);
    if (ranges.length === 0) labelLines.push(line);
    for (const [index, { start, end }] of ranges.entries()) {
      const before = line.slice(ranges[index - 1]?.end ?? 0, start);
      const after = line.slice(end, ranges[index + 1]?.start);
      if (hasWords(after) && (hasWords(before) || ranges.length > 1)) return null;
      if (labelLines.length > 2) return null;
      links.push({ url: line.slice(start, end), caption: createCaption([...labelLines, before, after]) });
      labelLines = [];
    }
  }
  const isList =
    !labelLines.some(hasWords) && links.every(({ caption }) => caption.length <= LIMITS.titleLength);
  return isList ? links : null;
}

/** The links that the text consists of, or null when it is prose that must be kept whole. */
export function parseSharedLinks(text: string): SharedLink[] | null {
  const lines = text
    .split(/[\r\n\u2028\u2029]+/)
    .map((line) => line.trim())
    .filter((line) => line !== '');
  const urls = lines.flatMap((line, lineIndex) =>
    findUrlRanges(line).map((range) => ({ ...range, line, lineIndex })),
  );
  if (urls.length > 1) return parseLinkList(lines);
  if (!urls[0]) return null;
  const { start, end, line, lineIndex } = urls[0];
  const parts = [
    ...lines.slice(0, lineIndex),
    line.slice(0, start),
    line.slice(end),
    ...lines.slice(lineIndex + 1),
  ];
  if (parts.join('').length > MAX_CAPTION_LENGTH) return null;
  return [{ url: line.slice(start, end), caption: createCaption(parts) }];
}
