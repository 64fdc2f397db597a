// Records which item directories have no committed row, so that an interrupted capture or deletion can be
// finished. A directory is never removed merely because no row names it.
import type { CoreContext } from '../context';
import type { SqlSession } from '../db/database';
import type { FileService } from '../services';
import { getItemDirectory, getOutgoingDirectory, joinUri } from './locations';

const NO_PROCESS = '';
const REMOVAL_BATCH_SIZE = 50;

function writeJournal(sql: SqlSession, itemIds: readonly string[], processId: string): Promise<void> {
  return sql.runStatement(
    'INSERT OR REPLACE INTO file_journal SELECT value, ? FROM json_each(?)',
    processId,
    itemIds,
  );
}

/** Call before the first byte is written to these items' directories. */
export async function reserveItemFiles(context: CoreContext, itemIds: readonly string[]): Promise<void> {
  if (itemIds.length > 0)
    await context.database.runWrite((sql) => writeJournal(sql, itemIds, context.processId));
}

/** Call in the transaction that inserts the items. It fails when all data was deleted since the reservation. */
export async function confirmItemFiles(sql: SqlSession, itemIds: readonly string[]): Promise<void> {
  if (itemIds.length === 0) return;
  const reservedIds = await sql.queryColumn(
    'DELETE FROM file_journal WHERE item_uuid IN (SELECT value FROM json_each(?)) RETURNING item_uuid',
    itemIds,
  );
  if (reservedIds.length !== itemIds.length) {
    throw new Error(`file_journal has reservedCount=${reservedIds.length}, expected ${itemIds.length}`);
  }
}

/** Call in the transaction that deletes the items, then call `removeAbandonedFiles`. */
export function abandonItemFiles(sql: SqlSession, itemIds: readonly string[]): Promise<void> {
  return writeJournal(sql, itemIds, NO_PROCESS);
}

/** Files go first: on a full disk the journal cannot be written until they are gone. */
async function removeItemFiles(
  files: FileService,
  sql: SqlSession,
  itemIds: readonly string[],
): Promise<void> {
  const finishedIds = new Set(itemIds);
  const idsWithoutRow = await sql.queryColumn<string>(
    'SELECT value FROM json_each(?) WHERE NOT EXISTS (SELECT 1 FROM item WHERE uuid = value)',
    itemIds,
  );
  for (const itemId of idsWithoutRow) {
    for (const directory of [getItemDirectory(files, itemId), joinUri(getOutgoingDirectory(files), itemId)])
      await files.deletePath(directory).catch(() => finishedIds.delete(itemId));
  }
  await sql.runStatement('DELETE FROM file_journal WHERE item_uuid IN (SELECT value FROM json_each(?))', [
    ...finishedIds,
  ]);
}

/** Removes reserved directories whose items were not inserted. It never rejects; see `removeAbandonedFiles`. */
export async function discardItemFiles(context: CoreContext, itemIds: readonly string[]): Promise<void> {
  if (itemIds.length === 0) return;
  await context.database
    .runRead((sql) => removeItemFiles(context.services.files, sql, itemIds))
    .catch(() => undefined);
}

/**
 * Returns the ids that it read from the journal. The mutex is held throughout, so a restore cannot reserve an
 * id between the read and the removal.
 */
function removeNextBatch(context: CoreContext, afterItemId: string): Promise<string[]> {
  return context.database.runRead(async (sql) => {
    const itemIds = await sql.queryColumn<string>(
      `SELECT item_uuid FROM file_journal WHERE item_uuid > ? AND process_id <> ?
       ORDER BY item_uuid LIMIT ${REMOVAL_BATCH_SIZE}`,
      afterItemId,
      context.processId,
    );
    if (itemIds.length > 0) await removeItemFiles(context.services.files, sql, itemIds);
    return itemIds;
  });
}

/** It never rejects: what it cannot remove stays in the journal for the next start. */
export async function removeAbandonedFiles(context: CoreContext): Promise<void> {
  let afterItemId: string | undefined = '';
  while (afterItemId !== undefined) {
    const itemIds: string[] = await removeNextBatch(context, afterItemId).catch(() => []);
    afterItemId = itemIds[REMOVAL_BATCH_SIZE - 1];
  }
}
