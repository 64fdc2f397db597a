// Reads the CSV exports of Pocket, Raindrop and Instapaper, and any other table with a URL column.
import { z } from 'zod/v3';
import { parseJson } from '../text/parseJson';
import { parseTagNames } from '../text/tagNames';
import { type BookmarkSource, createLineError, type RawBookmark } from './bookmarkSource';
import { completeUrl, hasUrlScheme } from './completeUrl';
import { type CsvField, type CsvHeader, getColumnIndexes, normalizeColumnName } from './findCsvHeader';
import { readCsvRows } from './readCsvRows';
import { isReadingStatusFolder, isRootFolder } from './rootFolders';

const tagArraySchema = z.array(z.union([z.string(), z.number().transform(String)]));

/** Instapaper writes a JSON array, Pocket "a|b" and Raindrop "a, b". */
function parseTagCell(cell: string): string[] {
  if (!/^\[\s*(["\d].*|[^\],]*,[^\]]*)?\]$/.test(cell)) return parseTagNames(cell.replace(/[|;]/g, ','));
  return tagArraySchema.safeParse(parseJson(cell)).data ?? parseTagCell(cell.replace(/["[\]]/g, ''));
}

/** Instapaper's folders are flat. Raindrop writes a path, as "a / b" or "a/b". */
function parseFolderCell(cell: string, isInstapaper: boolean): string[] {
  if (isInstapaper) return isReadingStatusFolder(cell) ? [] : [cell];
  return cell
    .split(cell.includes(' / ') ? ' / ' : '/')
    .filter((name, index) => !isRootFolder(name, index === 0));
}

export async function parseBookmarkCsv(source: BookmarkSource, header: CsvHeader): Promise<RawBookmark[]> {
  const { columnNames } = header;
  // A password export has url and note columns too, and its notes can be secrets.
  if (columnNames.includes('password')) {
    throw createLineError(
      source,
      header.offset,
      'is the header of a password file. Export your bookmarks instead.',
    );
  }
  const isInstapaper = columnNames.includes('selection') || columnNames.includes('timestamp');
  const bookmarks: RawBookmark[] = [];
  await readCsvRows(source, header, ({ cells, offset }) => {
    const getCells = (field: CsvField): string[] =>
      getColumnIndexes(header, field).flatMap((index) => cells[index] || []);
    const getCell = (field: CsvField): string => getCells(field)[0] ?? '';
    const url = completeUrl(getCell('url'));
    const hasUrl = hasUrlScheme(url);
    const isMisaligned = hasUrl
      ? cells.slice(columnNames.length).some(Boolean)
      : cells.length !== columnNames.length && cells.some((cell) => cell.includes('://'));
    if (isMisaligned) {
      throw createLineError(
        source,
        offset,
        `doesn’t fit the header’s ${columnNames.length} columns: it has ${cells.length}. Use the header’s separator, and put quotation marks around text that contains it.`,
      );
    }
    // Empty rows, footers and the repeated header of joined files are not entries.
    if (
      !hasUrl &&
      (cells.filter(Boolean).length <= 1 || cells.map(normalizeColumnName).join() === columnNames.join())
    )
      return;
    bookmarks.push({
      url,
      title: getCell('title'),
      note: [...new Set(getCells('note'))].join('\n\n'),
      tagNames: getCells('tags').flatMap(parseTagCell),
      folderNames: getCells('folder').flatMap((cell) => parseFolderCell(cell, isInstapaper)),
      dateText: getCell('date'),
      offset,
    });
  });
  return bookmarks;
}
