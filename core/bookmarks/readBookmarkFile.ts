// Reads and checks a whole bookmark file. The content decides the format, whatever the file's name.
import { detectFileType, SIGNATURE_BYTE_COUNT } from '../capture/detectFileType';
import { UserFacingError } from '../errors';
import { findHtmlCharset } from '../extraction/markup/decodeHtml';
import { LIMITS, type SharedFile } from '../models';
import type { FileService } from '../services';
import { formatBytes } from '../text/byteSizes';
import { decodeText, decodeUnicodeText } from '../text/decodeText';
import { type BookmarkSource, createLineError, type RawBookmark, type YieldPoint } from './bookmarkSource';
import { findCsvHeader } from './findCsvHeader';
import { type Bookmark, normalizeBookmarks } from './normalizeBookmarks';
import { parseBookmarkCsv } from './parseBookmarkCsv';
import { parseBookmarkHtml } from './parseBookmarkHtml';
import { parseUrlList } from './parseUrlList';

const FORMAT_SEARCH_LENGTH = 4096;
const MARKUP_START_PATTERN = /^\s*<(?!https?:)[a-z!?]/i;
const BOOKMARK_MARKUP_PATTERN = /<!doctype |<(dt|li)>\s*<(a|h3)\b/i;
// JSON, RTF and binary data. They can contain URLs, but not one to a line.
const UNSUPPORTED_CONTENT_PATTERN = /^\s*(\{|\[\s*[{["])|[\x01-\x08]/;
const FORMAT_ADVICE =
  'Choose a Tagnook export, a browser’s bookmarks saved as HTML, a CSV file from Pocket, Raindrop or Instapaper, or a list of links.';

interface FileText {
  text: string;
  /** True when the file's name or type says CSV or TSV. */
  isTableFile: boolean;
  /** True when the file declares no charset and is not valid UTF-8. */
  isLossy: boolean;
}

async function readFileBytes(files: FileService, uri: string): Promise<Uint8Array> {
  const sizeBytes = await files.getFileSize(uri);
  if (sizeBytes === null) throw new UserFacingError('This file is no longer available. Choose it again.');
  if (sizeBytes === 0) throw new UserFacingError('This file is empty. Export your bookmarks again.');
  if (sizeBytes > LIMITS.bookmarkFileBytes) {
    throw new UserFacingError(
      `A bookmark file must be under ${formatBytes(LIMITS.bookmarkFileBytes)}, and this one is ${formatBytes(sizeBytes)}. Export your bookmarks in smaller parts.`,
    );
  }
  return files.readBytes(uri);
}

function isUnicodeText(bytes: Uint8Array): boolean {
  try {
    decodeUnicodeText(bytes);
    return true;
  } catch {
    return false;
  }
}

async function readFileText(files: FileService, file: SharedFile): Promise<FileText> {
  const bytes = await readFileBytes(files, file.uri);
  const { kind, mimeType } = detectFileType(bytes.subarray(0, SIGNATURE_BYTE_COUNT), file);
  const isTableFile = /csv|separated-values/.test(mimeType ?? '');
  const charset = isTableFile ? '' : findHtmlCharset(bytes);
  const text = kind === 'file' ? decodeText(bytes, charset).replace(/\r\n?/g, '\n') : '';
  return { text, isTableFile, isLossy: charset === '' && text.includes('\ufffd') && !isUnicodeText(bytes) };
}

async function parseEntries(source: BookmarkSource, isTableFile: boolean): Promise<RawBookmark[]> {
  const prefix = source.text.slice(0, FORMAT_SEARCH_LENGTH);
  if (MARKUP_START_PATTERN.test(prefix)) return parseBookmarkHtml(source);
  const header = findCsvHeader(source.text);
  if (header) return parseBookmarkCsv(source, header);
  if (BOOKMARK_MARKUP_PATTERN.test(prefix)) return parseBookmarkHtml(source);
  return UNSUPPORTED_CONTENT_PATTERN.test(prefix) ? [] : parseUrlList(source, isTableFile);
}

/** `entryCount` includes repeated URLs and entries that are no web link. */
export async function readBookmarkFile(
  files: FileService,
  file: SharedFile,
  yieldIfDue: YieldPoint,
): Promise<{ bookmarks: Bookmark[]; entryCount: number }> {
  const { text, isTableFile, isLossy } = await readFileText(files, file);
  const source = { text, yieldIfDue };
  const entries = await parseEntries(source, isTableFile);
  const bookmarks = await normalizeBookmarks(source, entries, Date.now());
  if (bookmarks.length === 0)
    throw new UserFacingError(`This file has no bookmarks that Tagnook can read. ${FORMAT_ADVICE}`);
  if (isLossy) {
    throw createLineError(
      source,
      text.lastIndexOf('\n', text.indexOf('\ufffd')) + 1,
      'would lose letters, because this file isn’t saved as UTF-8. Save it as UTF-8 (in Excel, “CSV UTF-8”) and try again.',
    );
  }
  return { bookmarks, entryCount: entries.length };
}
