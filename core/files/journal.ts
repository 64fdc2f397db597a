// Records which item directories have no committed row, so that an interrupted capture or deletion can be
// finished. A directory is never removed merely because no row names it.
import type { CoreContext } from '../context';
import type { SqlSession } from '../db/database';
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

/** Removes reserved directories whose items were not inserted. It never rejects; see `removeAbandonedFiles`. */
export async function discardItemFiles(context: CoreContext, itemIds: readonly string[]): Promise<void> {
  if (itemIds.length === 0) return;
  const { files } = context.services;
  // Files first: on a full disk the journal cannot be written until they are gone.
  await context.database
    .runRead(async (sql) => {
      for (const itemId of await excludeStoredItems(sql, itemIds))
        await files.deletePath(getItemDirectory(files, itemId));
      await clearJournal(sql, itemIds);
    })
    .catch(() => undefined);
}

function excludeStoredItems(sql: SqlSession, itemIds: readonly string[]): Promise<string[]> {
  return sql.queryColumn(
    'SELECT value FROM json_each(?) WHERE NOT EXISTS (SELECT 1 FROM item WHERE uuid = value)',
    itemIds,
  );
}

function clearJournal(sql: SqlSession, itemIds: readonly string[]): Promise<void> {
  return sql.runStatement(
    'DELETE FROM file_journal WHERE item_uuid IN (SELECT value FROM json_each(?))',
    itemIds,
  );
}

/** The mutex is held throughout, so a restore cannot reserve an id between the read and the removal. */
function removeNextBatch({ database, services: { files }, processId }: CoreContext): Promise<number> {
  return database.runRead(async (sql) => {
    const itemIds = await sql.queryColumn<string>(
      `SELECT item_uuid FROM file_journal WHERE process_id <> ? LIMIT ${REMOVAL_BATCH_SIZE}`,
      processId,
    );
    if (itemIds.length === 0) return 0;
    for (const itemId of await excludeStoredItems(sql, itemIds)) {
      await files.deletePath(getItemDirectory(files, itemId));
      await files.deletePath(joinUri(getOutgoingDirectory(files), itemId));
    }
    await clearJournal(sql, itemIds);
    return itemIds.length;
  });
}

/** It never rejects: what it cannot remove stays in the journal for the next start. */
export async function removeAbandonedFiles(context: CoreContext): Promise<void> {
  while ((await removeNextBatch(context).catch(() => 0)) === REMOVAL_BATCH_SIZE);
}
