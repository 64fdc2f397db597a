// Reads a text file that has a URL on each line, with or without a title.
import { find } from 'linkifyjs';
import { parseSharedLinks, type SharedLink } from '../capture/parseSharedText';
import { type BookmarkSource, createLineError, createRawBookmark, type RawBookmark } from './bookmarkSource';
import { completeUrl } from './completeUrl';

// parseSharedLinks does not yield.
const MAX_LINE_LENGTH = 20_000;
// A leading number or bullet, and a trailing separator.
const LIST_PUNCTUATION_PATTERN = /^(\d+[.)]|[-*•])\s+|[,;]$/g;
const URL_SEPARATOR_PATTERN = /[\s,;|]{1,20}(?=https?:\/\/)/i;
const DATE_CELL_PATTERN = /[,;\t]"?(\d{10}|\d{4}-\d\d-\d\dT[\d:.]+Z)"?([,;\t]|$)/;

/** Null unless the line is several URLs with only separators between them. */
function splitUrlSequence(line: string): SharedLink[] | null {
  const parts = line.split(URL_SEPARATOR_PATTERN);
  const isSequence = parts.length > 1 && parts.every((part) => /^https?:\/\/\S+$/i.test(part));
  return isSequence ? parts.map((url) => ({ url, caption: '' })) : null;
}

/** The rest of the line is the caption only where it has one URL. */
function findProseLinks(line: string): SharedLink[] {
  const urls = find(line, 'url').flatMap(({ value }) => (value.includes('://') ? value : []));
  return urls.map((url) => ({ url, caption: urls.length === 1 ? line.replace(url, '') : '' }));
}

function parseLineLinks(line: string): SharedLink[] {
  const sequence = splitUrlSequence(line);
  if (sequence || line.length > MAX_LINE_LENGTH) return sequence ?? [];
  return parseSharedLinks(line) ?? findProseLinks(line);
}

function isTableRow(line: string, isTableFile: boolean): boolean {
  return DATE_CELL_PATTERN.test(line) || (isTableFile && /[,;\t]/.test(line.replace(/"[^"]*"/g, '')));
}

/** `isTableFile` is true when the file's name or type says CSV or TSV. */
export async function parseUrlList(source: BookmarkSource, isTableFile: boolean): Promise<RawBookmark[]> {
  const entries: (SharedLink & { offset: number; label: string })[] = [];
  let label = '';
  let isTable = true;
  for (const { 0: rawLine, index: offset } of source.text.matchAll(/\S[^\n]*/g)) {
    await source.yieldIfDue();
    const line = completeUrl(rawLine.trimEnd().replace(LIST_PUNCTUATION_PATTERN, ''));
    if (!line.includes('://')) {
      label = line;
      continue;
    }
    if (line.startsWith('#')) continue;
    isTable &&= isTableRow(line, isTableFile);
    const links = parseLineLinks(line);
    // A line with no web link counts as one skipped entry.
    for (const link of links.length > 0 ? links : [{ url: '', caption: '' }]) {
      entries.push({ ...link, offset, label });
      label = '';
    }
  }
  // Read as a list, a table would have its other cells appended to each URL.
  if (isTable && entries[0]) {
    throw createLineError(
      source,
      entries[0].offset,
      'has several columns, but no header says which is the link. Add a first row that names them, such as “title,url,tags”.',
    );
  }
  // A line above a URL is its title only when every URL has one. Otherwise it is a heading.
  const hasTitleLines = entries.length > 1 && entries.every((entry) => entry.label && !entry.caption);
  return entries.map((entry) =>
    createRawBookmark(entry.offset, {
      url: entry.url,
      title: hasTitleLines ? entry.label : entry.caption,
    }),
  );
}
