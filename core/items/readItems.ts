// Reads items with their tags and pending suggestions.
import type { CoreContext } from '../context';
import type { SqlSession } from '../db/database';
import { findRowIds } from '../db/rowIds';
import { getFirstPageUri, getStoredFileUri } from '../files/locations';
import { hasStoredFile, type Item, type ItemDetail } from '../models';
import { readItemText } from './itemText';

/** The arguments of `json_object` for a Tag. */
export const TAG_FIELDS_SQL = `'id', tag.uuid, 'name', tag.name, 'color', tag.color, 'createdAt', tag.created_at`;

/**
 * Of the items with one content key, the oldest in the library is the original; failing that, the oldest.
 * "library" sorts before "queued", so the original is the first entry of item_by_content.
 */
export const DUPLICATE_OF_SQL = `nullif((
  SELECT uuid FROM item AS original WHERE original.content_key = item.content_key
  ORDER BY original.status, original.id LIMIT 1
), item.uuid)`;

// One JSON text crosses the native bridge faster than rows of many columns.
const SELECT_ITEMS_SQL = `
  SELECT json_group_array(json_array(item.id, json_object(
    'id', item.uuid, 'kind', kind, 'title', item.title, 'sourceApp', source_app, 'uri', uri, 'mimeType', mime_type,
    'sizeBytes', size_bytes, 'note', note, 'extractionState', extraction_state, 'extractionReason', extraction_reason,
    'status', item.status, 'bundleId', bundle.uuid, 'bundleTitle', bundle.title, 'createdAt', item.created_at,
    'reviewedAt', reviewed_at, 'hasThumbnail', json(iif(has_thumbnail, 'true', 'false')),
    'duplicateOfId', ${DUPLICATE_OF_SQL},
    'tags', json((
      SELECT json_group_array(json_object(${TAG_FIELDS_SQL}, 'origin', origin) ORDER BY tag.name)
      FROM item_tag CROSS JOIN tag ON tag.id = tag_id WHERE item_id = item.id
    )),
    'suggestions', json((
      SELECT json_group_array(json_object('name', name, 'confidence', confidence) ORDER BY confidence DESC, name)
      FROM tag_suggestion WHERE item_id = item.id AND is_pending
    ))
  ))) FROM json_each(?) CROSS JOIN item ON item.id = value LEFT JOIN bundle ON bundle.id = item.bundle_id`;

/** Keyed by row id, in the order of `itemRowIds`. */
export async function readItems(sql: SqlSession, itemRowIds: readonly number[]): Promise<Map<number, Item>> {
  if (itemRowIds.length === 0) return new Map();
  return new Map(await sql.queryJson<[number, Item][]>(SELECT_ITEMS_SQL, itemRowIds));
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
