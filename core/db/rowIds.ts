// Translates public UUIDs to the integer ids that rows use among themselves.
import type { SqlSession } from './database';

/** Unknown UUIDs are left out. The result is ascending and distinct. */
export function findRowIds(
  sql: SqlSession,
  table: 'item' | 'tag' | 'bundle',
  uuids: readonly string[],
): Promise<number[]> {
  return sql.queryColumn(
    `SELECT id FROM ${table} WHERE uuid IN (SELECT value FROM json_each(?)) ORDER BY +id`,
    uuids,
  );
}
