// The numbers around a list: its items, its tags, and the queue's share of it.
import type { CoreContext } from '../context';
import type { SqlSession } from '../db/database';
import { composeSql, type SqlFragment } from '../db/sqlFragment';
import type { CountedTag, EntryFilter } from '../models';
import { createYieldPoint } from '../scheduling';
import { TAG_COLUMNS_SQL } from '../tags/tagRows';
import { QUEUED_CONDITION, resolveFilter } from './conditions';
import { buildMergeQuery } from './mergeQuery';

export interface ResultCounts {
  itemCount: number;
  /** The tags of the matching items, most frequent first. */
  tags: CountedTag[];
  /** Queued items that match but are outside the "library" scope. */
  hiddenQueuedCount: number;
}

type TagCount = [tagRowId: number, itemCount: number];

/** The result's tag counts are `initialTagCounts` plus `sign` times the tag counts of `rowIds`. */
interface MatchSet extends Omit<ResultCounts, 'tags'> {
  initialTagCounts: TagCount[];
  rowIds: number[];
  sign: 1 | -1;
}

const COUNT_BATCH_SIZE = 4000;

async function readMatchSet(sql: SqlSession, filter: EntryFilter): Promise<MatchSet> {
  const isQueueHidden = filter.scope === 'library';
  const { conditions } = await resolveFilter(sql, isQueueHidden ? { ...filter, scope: 'all' } : filter);
  const hiddenItems: SqlFragment = isQueueHidden
    ? buildMergeQuery([QUEUED_CONDITION])
    : ['SELECT 0 AS id LIMIT 0'];
  if (conditions.length === 0) {
    // Subtracting the queue from the totals reads far fewer rows than adding up the library.
    const [totalCount, rowIds, initialTagCounts] = await sql.queryJson<[number, number[], TagCount[]]>(
      ...composeSql`SELECT json_array((SELECT count(*) FROM item), json_group_array(id), json((
        SELECT json_group_array(json_array(id, (SELECT count(*) FROM item_tag WHERE tag_id = tag.id))) FROM tag
      ))) FROM (${hiddenItems})`,
    );
    const hiddenQueuedCount = rowIds.length;
    return {
      itemCount: totalCount - hiddenQueuedCount,
      hiddenQueuedCount,
      initialTagCounts,
      rowIds,
      sign: -1,
    };
  }
  const [totalCount, rowIds] = await sql.queryJson<[number, number[]]>(
    ...composeSql`SELECT json_array(count(*), json_group_array(id) FILTER (WHERE id NOT IN (${hiddenItems})))
      FROM (${buildMergeQuery(conditions)} LIMIT -1)`,
  );
  const itemCount = rowIds.length;
  return { itemCount, hiddenQueuedCount: totalCount - itemCount, initialTagCounts: [], rowIds, sign: 1 };
}

function countTags(sql: SqlSession, itemRowIds: readonly number[]): Promise<TagCount[]> {
  return sql.queryJson(
    `SELECT json_group_array(json_array(tag_id, itemCount))
     FROM (SELECT tag_id, count(*) AS itemCount FROM json_each(?) CROSS JOIN item_tag ON item_id = value GROUP BY 1)`,
    itemRowIds,
  );
}

/**
 * The counts are exact. Tags are counted in batches that release the mutex, so the next page or capture does not
 * wait for a large result; a write between two batches emits "changed", after which the caller counts again.
 * Rejects once `signal` is aborted.
 */
export async function getResultCounts(
  { database }: CoreContext,
  filter: EntryFilter,
  signal?: AbortSignal,
): Promise<ResultCounts> {
  const runStep = <Result>(callback: (sql: SqlSession) => Promise<Result>): Promise<Result> =>
    database.runRead((sql) =>
      signal?.aborted
        ? Promise.reject(new Error('getResultCounts was aborted by its signal'))
        : callback(sql),
    );
  const { initialTagCounts, rowIds, sign, ...counts } = await runStep((sql) => readMatchSet(sql, filter));
  const tagCounts = new Map(initialTagCounts);
  const yieldIfDue = createYieldPoint();
  for (let offset = 0; offset < rowIds.length; offset += COUNT_BATCH_SIZE) {
    const batch = rowIds.slice(offset, offset + COUNT_BATCH_SIZE);
    for (const [tagRowId, itemCount] of await runStep((sql) => countTags(sql, batch))) {
      tagCounts.set(tagRowId, (tagCounts.get(tagRowId) ?? 0) + sign * itemCount);
    }
    await yieldIfDue();
  }
  const tags = await runStep((sql) =>
    sql.queryRows<CountedTag>(
      `SELECT ${TAG_COLUMNS_SQL}, value ->> 1 AS itemCount FROM json_each(?) CROSS JOIN tag ON tag.id = value ->> 0
       ORDER BY itemCount DESC, name`,
      [...tagCounts].filter(([, itemCount]) => itemCount > 0),
    ),
  );
  return { ...counts, tags };
}

/** The Queue's badge. A bundle counts once. */
export function countQueueEntries(context: CoreContext): Promise<number> {
  return context.database.runRead((sql) =>
    sql.queryNumber(
      `SELECT count(*) - count(bundle_id) + count(DISTINCT bundle_id) FROM item WHERE status = 'queued'`,
    ),
  );
}
