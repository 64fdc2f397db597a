// Reads matching items in list order, after a keyset position.
import type { SqlSession } from '../db/database';
import type { SortOrder } from '../models';
import { buildMatchQuery, type ResolvedFilter } from './matchQuery';

export interface MatchRow {
  rowId: number;
  bundleRowId: number | null;
  /** Empty unless the order is by title. */
  sortTitle: string;
}

export function scanMatches(
  sql: SqlSession,
  filter: ResolvedFilter,
  sortOrder: SortOrder,
  after: MatchRow | null,
  maxCount: number,
): Promise<MatchRow[]> {
  if (sortOrder === 'title') {
    const { statement, parameters } = buildMatchQuery(filter);
    const column = filter.terms.length === 0 ? 'entry_sort_title' : 'sort_title';
    return sql.queryRows(
      `SELECT item.id AS rowId, bundle_id AS bundleRowId, ${column} AS sortTitle
       FROM (${statement} ORDER BY 1 LIMIT -1) AS matched CROSS JOIN item ON item.id = matched.id
       WHERE (${column}, item.id) > (?, ?) ORDER BY 3, 1 LIMIT ${maxCount}`,
      ...parameters,
      after?.sortTitle ?? '',
      after?.rowId ?? -1,
    );
  }
  const [comparison, direction] = sortOrder === 'newest' ? ['<', 'DESC'] : ['>', 'ASC'];
  const { statement, parameters } = buildMatchQuery(
    filter,
    after ? ` AND rowid ${comparison} ${after.rowId}` : '',
  );
  return sql.queryRows(
    `SELECT item.id AS rowId, bundle_id AS bundleRowId, '' AS sortTitle
     FROM (${statement} ORDER BY 1 ${direction} LIMIT ${maxCount}) AS matched CROSS JOIN item ON item.id = matched.id
     ORDER BY 1 ${direction}`,
    ...parameters,
  );
}
