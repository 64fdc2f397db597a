// Reads matching items in list order, after a keyset position.
import type { SqlSession } from '../db/database';
import { bindValue, composeSql, joinFragments, type SqlFragment } from '../db/sqlFragment';
import type { SortOrder } from '../models';
import type { Condition, ResolvedFilter } from './conditions';
import { buildMergeQuery } from './mergeQuery';
import { buildProbe, planQuery } from './queryPlan';

export interface MatchRow {
  rowId: number;
  bundleRowId: number | null;
  sortTitle: string;
}

interface ScanRange {
  sortOrder: SortOrder;
  titleColumn: SqlFragment;
  after: MatchRow | null;
}

/** Up to this many candidates are sorted by title; more are picked out of the title index. */
const MAX_SORTED_COUNT = 1000;

async function selectByTitle(
  sql: SqlSession,
  conditions: readonly Condition[],
  { titleColumn, after }: ScanRange,
): Promise<SqlFragment> {
  let membership: SqlFragment = ['true'];
  if (conditions.length > 0) {
    const matched = await sql.queryRow<{ count: number; rowIdsJson: string }>(
      ...composeSql`SELECT count(*) AS count, json_group_array(id) AS rowIdsJson
        FROM (${buildMergeQuery(conditions)} LIMIT -1)`,
    );
    // With "+", SQLite cannot look the ids up, so it walks the title index and stops at LIMIT.
    const idSql = (matched?.count ?? 0) > MAX_SORTED_COUNT ? '+id' : 'id';
    membership = [`${idSql} IN (SELECT value FROM json_each(?))`, matched?.rowIdsJson ?? null];
  }
  return composeSql`SELECT id FROM item
    WHERE ${membership} AND (${titleColumn}, id) > (${bindValue(after?.sortTitle ?? '')}, ${after?.rowId ?? 0})
    ORDER BY ${titleColumn}, id`;
}

/** An ordered SELECT of `id`, without LIMIT. */
async function selectCandidates(
  sql: SqlSession,
  conditions: readonly Condition[],
  range: ScanRange,
): Promise<SqlFragment> {
  if (range.sortOrder === 'title') return selectByTitle(sql, conditions, range);
  return buildMergeQuery(conditions, range.sortOrder === 'newest' ? 'DESC' : 'ASC', range.after?.rowId);
}

function selectMatchColumns({ titleColumn }: ScanRange): SqlFragment {
  return composeSql`SELECT id AS rowId, bundle_id AS bundleRowId, ${titleColumn} AS sortTitle`;
}

/** Returns null when no condition is worth probing, or when the candidate limit was reached. */
async function scanWithProbes(
  sql: SqlSession,
  conditions: readonly Condition[],
  range: ScanRange,
  maxCount: number,
): Promise<MatchRow[] | null> {
  const { mergedConditions, probedConditions, candidateLimit } = await planQuery(
    sql,
    conditions,
    range.sortOrder,
    maxCount,
  );
  if (probedConditions.length === 0) return null;
  const rows = await sql.queryRows<MatchRow & { position: number }>(
    ...composeSql`${selectMatchColumns(range)}, position FROM (
      SELECT * FROM (
        SELECT id, row_number() OVER () AS position
        FROM (${await selectCandidates(sql, mergedConditions, range)} LIMIT ${candidateLimit})
      ) AS candidate
      WHERE position = ${candidateLimit} OR (${joinFragments(probedConditions.map(buildProbe), ' AND ')})
      LIMIT ${maxCount}
    ) CROSS JOIN item USING (id) ORDER BY position`,
  );
  return rows.at(-1)?.position === candidateLimit ? null : rows;
}

export async function scanMatches(
  sql: SqlSession,
  { terms, conditions }: ResolvedFilter,
  sortOrder: SortOrder,
  after: MatchRow | null,
  maxCount: number,
): Promise<MatchRow[]> {
  const range: ScanRange = {
    sortOrder,
    after,
    titleColumn: [terms.length === 0 ? 'entry_sort_title' : 'sort_title'],
  };
  const probedRows = await scanWithProbes(sql, conditions, range, maxCount);
  return (
    probedRows ??
    // CROSS JOIN keeps the subquery as the outer loop, and so keeps its order.
    sql.queryRows(
      ...composeSql`${selectMatchColumns(range)}
        FROM (${await selectCandidates(sql, conditions, range)} LIMIT ${maxCount}) CROSS JOIN item USING (id)`,
    )
  );
}
