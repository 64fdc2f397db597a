// Reads a text file that has a URL on each line, with or without a title.
import { parseSharedLinks } from '../capture/parseSharedText';
import { type BookmarkSource, createLineError, createRawBookmark, type RawBookmark } from './bookmarkSource';
import { completeUrl } from './completeUrl';

// A line is parsed without yielding.
const MAX_LINE_LENGTH = 20_000;
const DATE_CELL_PATTERN = /[,;\t]"?(\d{10}|\d{4}-\d\d-\d\dT[\d:.]+Z)"?([,;\t]|$)/;

/** Read as a list line, a table row would have its other cells appended to the URL. */
function isTableRow(line: string, isTableFile: boolean): boolean {
  return DATE_CELL_PATTERN.test(line) || (isTableFile && /[,;\t]/.test(line.replace(/"[^"]*"/g, '')));
}

/** `isTableFile` is true when the file's name or type says CSV or TSV. */
export async function parseUrlList(source: BookmarkSource, isTableFile: boolean): Promise<RawBookmark[]> {
  const entries: { bookmark: RawBookmark; label: string }[] = [];
  let label = '';
  for (const { 0: rawLine, index: offset } of source.text.matchAll(/\S[^\n]*/g)) {
    await source.yieldIfDue();
    const line = completeUrl(rawLine.trimEnd());
    if (!line.includes('://')) {
      label = line;
      continue;
    }
    if (isTableRow(line, isTableFile)) {
      throw createLineError(
        source,
        offset,
        'has several columns, but no header says which is the link. Add a first row that names them, such as “title,url,tags”.',
      );
    }
    const links = line.length <= MAX_LINE_LENGTH ? parseSharedLinks(line) : null;
    for (const { url, caption } of links ?? [{ url: '', caption: '' }]) {
      entries.push({ bookmark: createRawBookmark(offset, { url, title: caption }), label });
      label = '';
    }
  }
  // A line above a URL is its title only when every URL has one. Otherwise it is a heading.
  const hasTitleLines = entries.length > 1 && entries.every((entry) => entry.label && !entry.bookmark.title);
  return entries.map((entry) => (hasTitleLines ? { ...entry.bookmark, title: entry.label } : entry.bookmark));
}
