// The rows of restored items: the items, their bundles, tags, suggestions and jobs. No job sends them to AI.
import { insertBundle } from '../bundles/editBundle';
import { refreshBundles } from '../bundles/refreshBundles';
import type { CoreContext } from '../context';
import type { SqlSession } from '../db/database';
import { getStoredFilePath } from '../files/locations';
import { allocateUnusedRowIds } from '../items/allocateRowIds';
import { insertItems, type NewItem } from '../items/insertItems';
import type { PreparedItemText } from '../items/itemText';
import { enqueueJobs, getRequiredJobTypes } from '../jobs/jobQueue';
import { hasStoredFile, type ItemStatus } from '../models';
import { scheduleIndexCompaction } from '../search/searchIndex';
import type { ItemRecord, TagRecord } from './archiveFormat';
import { tagNewItems } from './restoreTags';

export interface PreparedRecord extends Omit<ItemRecord, 'text'> {
  text: PreparedItemText | null;
}

interface StoredBundle {
  rowId: number;
  status: ItemStatus;
}

/** The value of Item.uri. A path is built from the validated id, never from a name in the archive. */
export function getRecordUri({ id, kind, url, fileExtension }: Omit<ItemRecord, 'text'>): string {
  if (hasStoredFile(kind)) return getStoredFilePath(id, fileExtension);
  return kind === 'link' ? (url ?? '') : '';
}

async function restoreBundles(
  sql: SqlSession,
  records: readonly PreparedRecord[],
): Promise<Map<string | undefined, StoredBundle>> {
  const rows = await sql.queryRows<StoredBundle & { uuid: string }>(
    'SELECT id AS rowId, uuid, status FROM bundle WHERE uuid IN (SELECT value FROM json_each(?))',
    records.flatMap(({ bundle }) => bundle?.id ?? []),
  );
  const bundlesById = new Map<string | undefined, StoredBundle>(rows.map((row) => [row.uuid, row]));
  for (const { bundle } of records) {
    if (!bundle || bundlesById.has(bundle.id)) continue;
    const editedTitle = bundle.isTitleEdited ? bundle.title : null;
    const rowId = await insertBundle(sql, { ...bundle, editedTitle });
    bundlesById.set(bundle.id, { rowId, status: bundle.status });
  }
  return bundlesById;
}

/** No record may be stored yet. Their row ids follow `previousRowId`; returns the highest. */
export async function insertRecords(
  context: CoreContext,
  sql: SqlSession,
  records: readonly PreparedRecord[],
  { tagsByName, previousRowId }: { tagsByName: ReadonlyMap<string, TagRecord>; previousRowId: number },
): Promise<number> {
  if (records.length === 0) return previousRowId;
  const bundlesById = await restoreBundles(sql, records);
  const rowIds = await allocateUnusedRowIds(
    sql,
    records.map(({ sortKey }) => Math.max(sortKey, previousRowId + 1)),
  );
  const items = records.map((record, index): NewItem & PreparedRecord => {
    const bundle = bundlesById.get(record.bundle?.id);
    // A bundle moves whole, so an item follows a bundle that was moved after the export.
    const status = bundle?.status ?? record.status;
    const movedAt = status === 'library' ? Date.now() : null;
    return {
      ...record,
      rowId: rowIds[index] as number,
      bundleRowId: bundle?.rowId ?? null,
      uri: getRecordUri(record),
      status,
      reviewedAt: status === record.status ? record.reviewedAt : movedAt,
    };
  });
  await tagNewItems(context, sql, items, tagsByName);
  await insertItems(sql, items);
  await refreshBundles(
    sql,
    [...bundlesById.values()].map(({ rowId }) => rowId),
  );
  // A tag that was renamed after the export can have taken a suggested name.
  await sql.runStatement(
    `INSERT OR IGNORE INTO tag_suggestion (item_id, name, confidence, is_pending)
     SELECT value ->> 'rowId', value ->> 'name', value ->> 'confidence', value ->> 'isPending' AND NOT EXISTS (
       SELECT 1 FROM item_tag JOIN tag ON tag.id = tag_id WHERE item_id = value ->> 'rowId' AND name = value ->> 'name'
     ) FROM json_each(?)`,
    items.flatMap(({ rowId, suggestions }) => suggestions.map((suggestion) => ({ ...suggestion, rowId }))),
  );
  await enqueueJobs(
    sql,
    items.flatMap((item) => getRequiredJobTypes(item).map((type) => ({ itemRowId: item.rowId, type }))),
  );
  await scheduleIndexCompaction(sql);
  return Math.max(...rowIds);
}
