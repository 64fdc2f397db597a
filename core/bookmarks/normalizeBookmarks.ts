// Turns a file's entries into one bookmark per URL, within the limits of an item.
import { LIMITS } from '../models';
import { normalizeLine, normalizeTitle, sanitizeText, truncateText } from '../text/limits';
import { normalizeTagName, TAG_SEPARATOR_PATTERN } from '../text/tagNames';
import { parseWebUrl } from '../text/urls';
import type { BookmarkSource, RawBookmark } from './bookmarkSource';
import { resolveDates } from './resolveDates';

export interface Bookmark {
  url: string;
  /** Empty when the file gives none. */
  title: string;
  note: string;
  tagNames: string[];
  createdAt: number;
  /** True when the title, the note, a tag name or the tag list was cut. */
  isShortened: boolean;
}

/** All entries with one URL, before the limits apply. */
interface MergedEntry {
  title: string;
  notes: Set<string>;
  tagNames: Set<string>;
  time: number | null;
}

function applyLimits(entry: MergedEntry): Pick<Bookmark, 'title' | 'note' | 'tagNames' | 'isShortened'> {
  const title = normalizeTitle(entry.title);
  const isTitleShortened = title !== entry.title;
  // The whole title stays searchable in the note.
  const fullNote = [...entry.notes, isTitleShortened ? entry.title : ''].filter(Boolean).join('\n\n');
  const note = truncateText(fullNote, LIMITS.noteLength);
  const fullNames = [...entry.tagNames]
    .map((name) => normalizeTagName(name.split(TAG_SEPARATOR_PATTERN).join(' ')))
    .filter(Boolean);
  const truncatedNames = fullNames.map((name) => truncateText(name, LIMITS.tagNameLength).trimEnd());
  const tagNames = [...new Set(truncatedNames)].filter(Boolean).slice(0, LIMITS.tagsPerItem);
  const isShortened =
    isTitleShortened || note !== fullNote || fullNames.some((name) => !tagNames.includes(name));
  return { title, note, tagNames, isShortened };
}

/** Oldest first, without entries that are no web link. A missing or future date becomes `importedAt`. */
export async function normalizeBookmarks(
  source: BookmarkSource,
  rawBookmarks: readonly RawBookmark[],
  importedAt: number,
): Promise<Bookmark[]> {
  const links: RawBookmark[] = [];
  for (const rawBookmark of rawBookmarks) {
    const url = sanitizeText(rawBookmark.url)
      .replace(/[\t\n]/g, '')
      .trim();
    if (parseWebUrl(url)) links.push({ ...rawBookmark, url });
    await source.yieldIfDue();
  }

  const times = await resolveDates(source, links);
  const entries = new Map<string, MergedEntry>();
  for (const [index, { url, title, note, tagNames, folderNames }] of links.entries()) {
    const entry = entries.get(url) ?? { title: '', notes: new Set(), tagNames: new Set(), time: null };
    entries.set(url, entry);
    // Pocket repeats the URL where it has no title.
    if (title !== url) entry.title ||= normalizeLine(title);
    entry.time ??= times[index] ?? null;
    entry.notes.add(sanitizeText(note).normalize('NFC').trim());
    for (const name of [...tagNames, ...folderNames]) entry.tagNames.add(name);
    await source.yieldIfDue();
  }

  const bookmarks: Bookmark[] = [];
  for (const [url, entry] of entries) {
    const createdAt = Math.min(entry.time ?? importedAt, importedAt);
    bookmarks.push({ url, createdAt, ...applyLimits(entry) });
    await source.yieldIfDue();
  }
  return bookmarks.sort((first, second) => first.createdAt - second.createdAt);
}
