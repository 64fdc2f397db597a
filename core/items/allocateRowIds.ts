// Chooses item row ids. The index returns matches in id order, so id order must be creation order.
import type { SqlSession } from '../db/database';

const getEpochSeconds = (time: number): number => Math.max(1, Math.floor(time / 1000));

/** For a capture: an id above every id that was ever used, so the ids after it are unused too. */
export async function allocateNewestRowId(sql: SqlSession, createdAt: number): Promise<number> {
  const highestRowId = await sql.queryNumber(`SELECT seq FROM sqlite_sequence WHERE name = 'item'`);
  return Math.max(highestRowId + 1, getEpochSeconds(createdAt));
}

/** For imported and restored items: the first unused id at or after each time. Equal times keep their order. */
export async function allocateBackdatedRowIds(
  sql: SqlSession,
  creationTimes: readonly number[],
): Promise<number[]> {
  const now = Date.now();
  const sortedTimes = [...creationTimes.entries()].sort(([, first], [, second]) => first - second);
  const rowIds: number[] = [];
  let nextRowId = 0;
  // Every id from nextRowId up to, but not including, gapEnd is unused.
  let gapEnd = 0;
  for (const [index, time] of sortedTimes) {
    nextRowId = Math.max(nextRowId, getEpochSeconds(Math.min(time, now)));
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
