// Visits every item in row id order, releasing the mutex between pages.
import type { Database } from '../db/database';

/** `pageStatement` selects one page of the rows whose id is above its only parameter. */
export async function scanItemRows<Row extends { rowId: number }>(
  database: Database,
  pageStatement: string,
  visitRow: (row: Row) => Promise<void>,
): Promise<void> {
  let lastRowId = 0;
  for (;;) {
    const rows = await database.runRead((sql) => sql.queryRows<Row>(pageStatement, lastRowId));
    if (rows.length === 0) return;
    for (const row of rows) {
      await visitRow(row);
      lastRowId = row.rowId;
    }
  }
}
