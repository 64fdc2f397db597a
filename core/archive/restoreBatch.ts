// Restores one batch of records: files first, then all rows in one transaction. A stored item is never
// overwritten, but it regains a file that is missing.
import type { CoreContext } from '../context';
import type { SqlSession } from '../db/database';
import { confirmItemFiles, discardItemFiles, reserveItemFiles } from '../files/journal';
import { getStoredFileUri } from '../files/locations';
import { prepareItemText } from '../items/itemText';
import { enqueueJobs, getRequiredJobTypes } from '../jobs/jobQueue';
import { hasStoredFile, type Item } from '../models';
import type { ItemRecord, TagRecord } from './archiveFormat';
import { getRecordUri, insertRecords, type PreparedRecord } from './insertRecords';
import { type FileCandidate, storeItemFile } from './restoreFiles';
import type { Transfer } from './transfer';

export interface RestoreSummary {
  importedCount: number;
  /** Items that were already stored. */
  skippedCount: number;
  /** Skipped items that regained their missing file. */
  repairedCount: number;
  /** Items that were restored without a file, because the export lacks it or its checksum differs. */
  missingTitles: string[];
}

/** The restore of one part. */
export interface RestoreState {
  transfer: Transfer;
  summary: RestoreSummary;
  tagsByName: ReadonlyMap<string, TagRecord>;
  previousRowId: number;
}

export interface RestoreTask {
  record: ItemRecord;
  /** True when only the file is restored. */
  isStored: boolean;
  uri: string;
  candidates: FileCandidate[];
}

/** Leaves out the records that need no work, and repeated ids. */
export async function findRestoreTasks(
  { database, services: { files } }: CoreContext,
  records: readonly ItemRecord[],
  findCandidates: (record: ItemRecord) => FileCandidate[],
): Promise<RestoreTask[]> {
  const recordsById = new Map(records.map((record) => [record.id, record]));
  const rows = await database.runRead((sql) =>
    sql.queryRows<Pick<Item, 'id' | 'kind' | 'uri'>>(
      'SELECT uuid AS id, kind, uri FROM item WHERE uuid IN (SELECT value FROM json_each(?))',
      [...recordsById.keys()],
    ),
  );
  const storedItemsById = new Map(rows.map((row) => [row.id, row]));
  const isFileMissing = async ({ kind, uri }: Pick<Item, 'kind' | 'uri'>): Promise<boolean> =>
    hasStoredFile(kind) && (await files.getFileSize(getStoredFileUri(files, uri))) === null;

  const tasks: RestoreTask[] = [];
  for (const record of recordsById.values()) {
    const storedItem = storedItemsById.get(record.id);
    const candidates = findCandidates(record);
    if (!storedItem) tasks.push({ record, isStored: false, uri: getRecordUri(record), candidates });
    else if (candidates.length > 0 && (await isFileMissing(storedItem)))
      tasks.push({ record, isStored: true, uri: storedItem.uri, candidates });
  }
  return tasks;
}

async function prepareRecord(record: ItemRecord): Promise<PreparedRecord> {
  const { text: body, barcodes } = record;
  const hasText = body !== null || barcodes.length > 0;
  return { ...record, text: hasText ? await prepareItemText({ body, barcodes }) : null };
}

/** Returns the number of items that are still stored. */
async function enqueueRepairJobs(sql: SqlSession, itemIds: readonly string[]): Promise<number> {
  await sql.runStatement(
    `UPDATE item SET extraction_state = 'pending', extraction_reason = NULL
     WHERE uuid IN (SELECT value FROM json_each(?)) AND extraction_reason = 'file_missing'`,
    itemIds,
  );
  const items = await sql.queryRows<Pick<Item, 'kind' | 'extractionState'> & { itemRowId: number }>(
    `SELECT id AS itemRowId, kind, extraction_state AS extractionState
     FROM item WHERE uuid IN (SELECT value FROM json_each(?))`,
    itemIds,
  );
  await enqueueJobs(
    sql,
    items.flatMap((item) => getRequiredJobTypes(item).map((type) => ({ itemRowId: item.itemRowId, type }))),
  );
  return items.length;
}

export async function runRestoreTasks(
  context: CoreContext,
  tasks: readonly RestoreTask[],
  state: RestoreState,
): Promise<void> {
  if (tasks.length === 0) return;
  const { transfer, summary } = state;
  const fileTasks = tasks.filter(({ candidates }) => candidates.length > 0);
  const unconfirmedIds = new Set(fileTasks.map(({ record }) => record.id));
  await reserveItemFiles(context, [...unconfirmedIds]);
  try {
    const newRecords: PreparedRecord[] = [];
    const newFileIds: string[] = [];
    const repairedIds: string[] = [];
    const missingTitles: string[] = [];
    for (const { record, isStored, uri, candidates } of tasks) {
      if (await storeItemFile(context, { id: record.id, uri }, candidates, transfer))
        (isStored ? repairedIds : newFileIds).push(record.id);
      else if (hasStoredFile(record.kind)) missingTitles.push(record.title);
      if (!isStored) newRecords.push(await prepareRecord(record));
      await transfer.checkCancellation();
    }
    summary.repairedCount += await context.database.runWrite(async (sql) => {
      await confirmItemFiles(sql, newFileIds);
      state.previousRowId = await insertRecords(context, sql, newRecords, state);
      const repairedCount = await enqueueRepairJobs(sql, repairedIds);
      // "Delete all data" may have run while this transaction waited for the mutex.
      await transfer.checkCancellation();
      return repairedCount;
    });
    newFileIds.forEach((id) => unconfirmedIds.delete(id));
    summary.importedCount += newRecords.length;
    summary.missingTitles.push(...missingTitles);
  } finally {
    await discardItemFiles(context, [...unconfirmedIds]);
  }
}
