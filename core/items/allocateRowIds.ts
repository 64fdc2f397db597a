// Chooses item row ids. The index returns matches in id order, so id order must be creation order.
import type { SqlSession } from '../db/database';

const getEpochSeconds = (time: number): number => Math.max(1, Math.floor(time / 1000));

/** For a capture: an id above every id that was ever used, so the ids after it are unused too. */
export async function allocateNewestRowId(sql: SqlSession, createdAt: number): Promise<number> {
  const highestRowId = await sql.queryNumber(`SELECT seq FROM sqlite_sequence WHERE name = 'item'`);
  return Math.max(highestRowId + 1, getEpochSeconds(createdAt));
}

/** For each sort key, the first unused id at or after its integer part. Equal keys keep their order. */
export async function allocateUnusedRowIds(sql: SqlSession, sortKeys: readonly number[]): Promise<number[]> {
  const sortedEntries = [...sortKeys.entries()].sort(([, first], [, second]) => first - second);
  const rowIds: number[] = [];
  let nextRowId = 1;
  // Every id from nextRowId up to, but not including, gapEnd is unused.
  let gapEnd = 0;
  for (const [index, sortKey] of sortedEntries) {
    nextRowId = Math.max(nextRowId, Math.floor(sortKey));
    if (nextRowId >= gapEnd) {
      nextRowId = await sql.queryNumber(
        `WITH RECURSIVE candidate (id) AS (
           SELECT CAST(? AS INTEGER) UNION ALL SELECT item.id + 1 FROM candidate CROSS JOIN item USING (id)
         ) SELECT max(id) FROM candidate`,
        nextRowId,
      );
      gapEnd = (await sql.queryNumber('SELECT min(id) FROM item WHERE id > ?', nextRowId)) || Infinity;
    }
    rowIds[index] = nextRowId++;
  }
  return rowIds;
}

/**
 * For imported items: the first unused id at or after each time, and at or after `minRowId`. With batches in time
 * order, pass the previous batch's highest id plus one, so that no run of used ids is walked twice.
 */
export function allocateBackdatedRowIds(
  sql: SqlSession,
  creationTimes: readonly number[],
  minRowId = 0,
): Promise<number[]> {
  const now = Date.now();
  return allocateUnusedRowIds(
    sql,
    creationTimes.map((time) => Math.max(minRowId, Math.min(time, now) / 1000)),
  );
}
