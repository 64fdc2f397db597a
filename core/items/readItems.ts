// Reads items with their tags and pending suggestions.
import { groupByKey } from '../collections';
import type { CoreContext } from '../context';
import type { SqlSession } from '../db/database';
import { findRowIds } from '../db/rowIds';
import { getFirstPageUri, getStoredFileUri } from '../files/locations';
import { hasStoredFile, type Item, type ItemDetail, type ItemTag, type TagSuggestion } from '../models';
import { TAG_COLUMNS_SQL } from '../tags/tagRows';
import { readItemText } from './itemText';

type ItemRow = Omit<Item, 'tags' | 'suggestions' | 'hasThumbnail'> & { rowId: number; hasThumbnail: number };

// Of the items with one content key, the oldest in the library is the original; failing that, the oldest.
const SELECT_ITEMS_SQL = `
  SELECT item.id AS rowId, item.uuid AS id, kind, item.title, source_app AS sourceApp, uri, mime_type AS mimeType,
    size_bytes AS sizeBytes, note, extraction_state AS extractionState, extraction_reason AS extractionReason,
    item.status, bundle.uuid AS bundleId, bundle.title AS bundleTitle, item.created_at AS createdAt,
    reviewed_at AS reviewedAt, has_thumbnail AS hasThumbnail,
    nullif((SELECT uuid FROM item AS original WHERE original.content_key = item.content_key
      ORDER BY original.status = 'queued', original.id LIMIT 1), item.uuid) AS duplicateOfId
  FROM json_each(?) CROSS JOIN item ON item.id = value LEFT JOIN bundle ON bundle.id = item.bundle_id`;

/** Keyed by row id, in the order of `itemRowIds`. */
export async function readItems(sql: SqlSession, itemRowIds: readonly number[]): Promise<Map<number, Item>> {
  if (itemRowIds.length === 0) return new Map();
  const rows = await sql.queryRows<ItemRow>(SELECT_ITEMS_SQL, itemRowIds);
  const tagRows = await sql.queryRows<ItemTag & { rowId: number }>(
    `SELECT item_id AS rowId, ${TAG_COLUMNS_SQL}, origin
     FROM json_each(?) CROSS JOIN item_tag ON item_id = value CROSS JOIN tag ON tag.id = tag_id ORDER BY name`,
    itemRowIds,
  );
  const suggestionRows = await sql.queryRows<TagSuggestion & { rowId: number }>(
    `SELECT item_id AS rowId, name, confidence
     FROM json_each(?) CROSS JOIN tag_suggestion ON item_id = value WHERE is_pending ORDER BY confidence DESC, name`,
    itemRowIds,
  );
  const tagsByRowId = groupByKey(tagRows, ({ rowId }) => rowId);
  const suggestionsByRowId = groupByKey(suggestionRows, ({ rowId }) => rowId);
  return new Map(
    rows.map(({ rowId, ...row }) => [
      rowId,
      {
        ...row,
        hasThumbnail: row.hasThumbnail === 1,
        tags: (tagsByRowId.get(rowId) ?? []).map(({ id, name, color, createdAt, origin }) => ({
          id,
          name,
          color,
          createdAt,
          origin,
        })),
        suggestions: (suggestionsByRowId.get(rowId) ?? []).map(({ name, confidence }) => ({
          name,
          confidence,
        })),
      },
    ]),
  );
}

export async function findItem(
  sql: SqlSession,
  itemId: string,
): Promise<{ rowId: number; item: Item } | null> {
  const [entry] = await readItems(sql, await findRowIds(sql, 'item', [itemId]));
  return entry ? { rowId: entry[0], item: entry[1] } : null;
}

/** In capture order. Unknown ids are left out. */
export function getItems(context: CoreContext, itemIds: readonly string[]): Promise<Item[]> {
  return context.database.runRead(async (sql) => [
    ...(await readItems(sql, await findRowIds(sql, 'item', itemIds))).values(),
  ]);
}

/** Every item, queued or not, in capture order. */
export function listItemIds(context: CoreContext): Promise<string[]> {
  return context.database.runRead((sql) => sql.queryColumn('SELECT uuid FROM item ORDER BY id'));
}

export async function getItemDetail(context: CoreContext, itemId: string): Promise<ItemDetail | null> {
  const { files } = context.services;
  const stored = await context.database.runRead(async (sql) => {
    const found = await findItem(sql, itemId);
    return found && { item: found.item, text: await readItemText(sql, found.rowId) };
  });
  if (!stored) return null;
  const { item, text } = stored;
  const fileUri = hasStoredFile(item.kind) ? getStoredFileUri(files, item.uri) : null;
  const firstPageUri = item.kind === 'pdf' && item.hasThumbnail ? getFirstPageUri(files, item.id) : null;
  return {
    ...item,
    extractedText: text?.body ?? null,
    barcodes: text?.barcodes ?? [],
    fileUri,
    previewUri: item.kind === 'image' ? fileUri : firstPageUri,
    isFileMissing: fileUri !== null && (await files.getFileSize(fileUri)) === null,
  };
}
