// The numbers around a list: its items, its tags, and the queue's share of it.
import type { CoreContext } from '../context';
import type { SqlSession } from '../db/database';
import type { CountedTag, EntryFilter } from '../models';
import { TAG_COLUMNS_SQL } from '../tags/tagRows';
import { buildMatchQuery, resolveFilter } from './matchQuery';

export interface ResultCounts {
  itemCount: number;
  /** The tags of the matching items, most frequent first. */
  tags: CountedTag[];
  /** Queued items that match but are outside the "library" scope. */
  hiddenQueuedCount: number;
}

/** The matching row ids as JSON text, which goes back into SQL without being parsed here. */
async function readMatches(
  sql: SqlSession,
  filter: EntryFilter,
): Promise<{ itemCount: number; rowIdsJson: string }> {
  const { statement, parameters } = buildMatchQuery(await resolveFilter(sql, filter));
  const row = await sql.queryRow<{ itemCount: number; rowIdsJson: string }>(
    `SELECT count(*) AS itemCount, json_group_array(id) AS rowIdsJson FROM (${statement} ORDER BY 1 LIMIT -1)`,
    ...parameters,
  );
  return row ?? { itemCount: 0, rowIdsJson: '[]' };
}

export function getResultCounts(context: CoreContext, filter: EntryFilter): Promise<ResultCounts> {
  return context.database.runRead(async (sql) => {
    const { itemCount, rowIdsJson } = await readMatches(sql, filter);
    const tags = await sql.queryRows<CountedTag>(
      `SELECT ${TAG_COLUMNS_SQL}, itemCount
       FROM (SELECT tag_id, count(*) AS itemCount FROM json_each(?) CROSS JOIN item_tag ON item_id = value GROUP BY 1)
       CROSS JOIN tag ON tag.id = tag_id ORDER BY itemCount DESC, name`,
      rowIdsJson,
    );
    const hiddenQueuedCount =
      filter.scope === 'library' ? (await readMatches(sql, { ...filter, scope: 'queued' })).itemCount : 0;
    return { itemCount, tags, hiddenQueuedCount };
  });
}

/** The Queue's badge. A bundle counts once. */
export function countQueueEntries(context: CoreContext): Promise<number> {
  return context.database.runRead((sql) =>
    sql.queryNumber(
      `SELECT count(*) - count(bundle_id) + count(DISTINCT bundle_id) FROM item WHERE status = 'queued'`,
    ),
  );
}
