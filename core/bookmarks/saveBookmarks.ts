// Writes one batch of bookmarks: new URLs become library items, and saved ones gain the tags.
import { tagNewItems } from '../archive/restoreTags';
import { groupByKey } from '../collections';
import type { CoreContext } from '../context';
import type { SqlSession } from '../db/database';
import { allocateBackdatedRowIds } from '../items/allocateRowIds';
import { insertItems, type NewItem } from '../items/insertItems';
import { scheduleIndexCompaction } from '../search/searchIndex';
import { writeItemTags } from '../tags/tagItems';
import { normalizeTitle } from '../text/limits';
import { getCanonicalUrl } from '../text/urls';
import type { Bookmark } from './normalizeBookmarks';

interface BatchResult {
  importedCount: number;
  shortenedCount: number;
  /** The `minRowId` of the next batch. */
  nextRowId: number;
}

interface TagAssignment {
  rowId: number;
  tagNames: string[];
}

// A batch's cost is its characters, which are tokenized in the transaction, plus a fixed cost per item and tag.
const MAX_BATCH_COST = 100_000;
const ROW_COST = 100;

/** Splits the bookmarks so that a capture waits only briefly for one batch's transaction. */
export function splitIntoBatches(bookmarks: readonly Bookmark[]): Bookmark[][] {
  const batches: Bookmark[][] = [];
  let batchCost = Infinity;
  for (const bookmark of bookmarks) {
    if (batchCost >= MAX_BATCH_COST) {
      batches.push([]);
      batchCost = 0;
    }
    batches.at(-1)?.push(bookmark);
    const { url, title, note, tagNames } = bookmark;
    batchCost += url.length + title.length + note.length + ROW_COST * (1 + tagNames.length);
  }
  return batches;
}

function createItem(id: string, rowId: number, { url, title, note, createdAt }: Bookmark): NewItem {
  return {
    id,
    rowId,
    kind: 'link',
    title: title || normalizeTitle(url),
    isTitleEdited: title !== '',
    uri: url,
    note,
    createdAt,
    status: 'library',
    reviewedAt: Date.now(),
    extractionState: 'n/a',
    extractionReason: 'imported_link',
    sourceApp: null,
    mimeType: null,
    sizeBytes: null,
    bundleRowId: null,
    text: null,
  };
}

/** By URL, through the index on the canonical URL. Where several items have one URL, the oldest. */
async function findSavedLinks(
  sql: SqlSession,
  bookmarks: readonly Bookmark[],
): Promise<Map<string, TagAssignment>> {
  const rows = await sql.queryRows<{ uri: string; rowId: number; names: string | null }>(
    `SELECT uri, id AS rowId,
       (SELECT group_concat(name) FROM item_tag CROSS JOIN tag ON tag.id = tag_id WHERE item_id = item.id) AS names
     FROM item WHERE content_key IN (SELECT value FROM json_each(?)) ORDER BY +id DESC`,
    bookmarks.map(({ url }) => getCanonicalUrl(url)),
  );
  return new Map(rows.map(({ uri, rowId, names }) => [uri, { rowId, tagNames: names?.split(',') ?? [] }]));
}

/** Returns the number of items that had no room for a tag. */
async function tagSavedItems(
  context: CoreContext,
  sql: SqlSession,
  items: readonly TagAssignment[],
): Promise<number> {
  let fullItemCount = 0;
  for (const [names, group] of groupByKey(items, ({ tagNames }) => tagNames.join())) {
    const rowIds = group.map(({ rowId }) => rowId);
    fullItemCount += (await writeItemTags(context, sql, rowIds, [names], 'user')).fullItemCount;
  }
  return fullItemCount;
}

/**
 * An import is not a use of its tags, or they would displace the user's recent ones. The returned function resets
 * `used_at` to its present value, which is 0 for a tag that does not exist yet.
 */
async function snapshotUseTimes(
  sql: SqlSession,
  bookmarks: readonly Bookmark[],
): Promise<() => Promise<void>> {
  const rows = await sql.queryRows<{ name: string; usedAt: number }>(
    'SELECT value AS name, ifnull(used_at, 0) AS usedAt FROM json_each(?) LEFT JOIN tag ON tag.name = value',
    [...new Set(bookmarks.flatMap(({ tagNames }) => tagNames))],
  );
  return () =>
    sql.runStatement(
      `UPDATE tag SET used_at = value ->> 'usedAt' FROM json_each(?) WHERE name = value ->> 'name'`,
      rows,
    );
}

/** `bookmarks` are oldest first and have distinct URLs. New items get row ids from `minRowId` up. */
export async function saveBookmarks(
  context: CoreContext,
  sql: SqlSession,
  bookmarks: readonly Bookmark[],
  minRowId: number,
): Promise<BatchResult> {
  const restoreUseTimes = await snapshotUseTimes(sql, bookmarks);
  const savedLinks = await findSavedLinks(sql, bookmarks);
  const missingTags = bookmarks.flatMap(({ url, tagNames }) => {
    const link = savedLinks.get(url);
    return link
      ? { rowId: link.rowId, tagNames: tagNames.filter((name) => !link.tagNames.includes(name)) }
      : [];
  });
  const fullItemCount = await tagSavedItems(context, sql, missingTags);

  const newBookmarks = bookmarks.filter(({ url }) => !savedLinks.has(url));
  const rowIds = await allocateBackdatedRowIds(
    sql,
    newBookmarks.map(({ createdAt }) => createdAt),
    minRowId,
  );
  const items = newBookmarks.map((bookmark, index) => ({
    ...createItem(context.services.createUuid(), rowIds[index] as number, bookmark),
    tags: bookmark.tagNames.map((name) => ({ name, origin: 'user' as const })),
  }));
  if (items.length > 0) {
    await tagNewItems(context, sql, items);
    await insertItems(sql, items);
    await scheduleIndexCompaction(sql);
  }
  await restoreUseTimes();
  return {
    importedCount: items.length,
    shortenedCount: fullItemCount + newBookmarks.filter(({ isShortened }) => isShortened).length,
    nextRowId: Math.max(minRowId - 1, ...rowIds) + 1,
  };
}
