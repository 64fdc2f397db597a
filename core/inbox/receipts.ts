// Records which inbox captures are stored. A capture that was split has one receipt per part; the last part's
// receipt has the bare capture id, and so marks the whole capture as stored.
import type { CoreContext } from '../context';
import type { SqlSession } from '../db/database';

const RECEIPT_LIFETIME_MS = 30 * 24 * 60 * 60 * 1000;

export function getReceiptId(captureId: string, partIndex: number, partCount: number): string {
  return partIndex === partCount - 1 ? captureId : `${captureId}/${partIndex}`;
}

export function insertReceipt(sql: SqlSession, receiptId: string, itemIds: readonly string[]): Promise<void> {
  return sql.runStatement('INSERT INTO capture_receipt VALUES (?, ?, ?)', receiptId, itemIds, Date.now());
}

export function hasReceipt({ database }: CoreContext, receiptId: string): Promise<boolean> {
  return database.runRead(
    async (sql) =>
      (await sql.queryNumber('SELECT 1 FROM capture_receipt WHERE capture_id = ?', receiptId)) === 1,
  );
}

export function listCapturedItemIds({ database }: CoreContext, captureId: string): Promise<string[]> {
  return database.runRead((sql) =>
    sql.queryColumn(
      `SELECT value FROM capture_receipt, json_each(item_uuids) WHERE instr(capture_id || '/', ? || '/') = 1`,
      captureId,
    ),
  );
}

/** Call only while the inbox is empty: a capture without its receipt would be stored again. */
export function deleteExpiredReceipts({ database }: CoreContext): Promise<void> {
  return database.runWrite((sql) =>
    sql.runStatement('DELETE FROM capture_receipt WHERE created_at < ?', Date.now() - RECEIPT_LIFETIME_MS),
  );
}
