// Compiles a filter to a compound SELECT of item row ids, which SQLite merges in id order and stops at LIMIT.
// Query text reaches SQL only as bound, quoted terms.
import type { SqlParameter, SqlSession } from '../db/database';
import { findRowIds } from '../db/rowIds';
import type { EntryFilter } from '../models';
import { type ResolvedTerm, resolveTerms } from './resolveTerms';

export interface SqlFragment {
  statement: string;
  parameters: SqlParameter[];
}

export interface ResolvedFilter {
  terms: ResolvedTerm[];
  /** Expressions over tag_fts that must all match. */
  requiredTokens: string[];
  excludedTokens: string[];
}

const formatTagToken = (tagRowId: number): string => `t${tagRowId}`;
const formatPrefix = ({ term }: ResolvedTerm): string => `"${term}"*`;

async function findTagTokens(sql: SqlSession, tagIds: readonly string[]): Promise<string[]> {
  return tagIds.length === 0 ? [] : (await findRowIds(sql, 'tag', tagIds)).map(formatTagToken);
}

/** A tag id that no longer exists is ignored. */
export async function resolveFilter(sql: SqlSession, filter: EntryFilter): Promise<ResolvedFilter> {
  const requiredTokens = await findTagTokens(sql, filter.tagIds);
  const excludedTokens = await findTagTokens(sql, filter.excludedTagIds);
  if (filter.isUntagged) requiredTokens.push('untagged');
  if (filter.kinds.length > 0) requiredTokens.push(`(${filter.kinds.join(' OR ')})`);
  // The queue is the short posting list, so the library is "not queued".
  if (filter.scope !== 'all') (filter.scope === 'queued' ? requiredTokens : excludedTokens).push('queued');
  return { terms: await resolveTerms(sql, filter.text), requiredTokens, excludedTokens };
}

/** `rowIdCondition` is empty or a keyset bound such as " AND rowid < 12". The column is named `id`. */
export function buildMatchQuery(filter: ResolvedFilter, rowIdCondition = ''): SqlFragment {
  const parameters: SqlParameter[] = [];
  const selectMatches = (table: 'text_fts' | 'tag_fts', expression: string): string => {
    parameters.push(expression);
    return `SELECT rowid AS id FROM ${table} WHERE ${table} MATCH ?${rowIdCondition}`;
  };
  const selectContaining = ({ containingTerms }: ResolvedTerm): string => {
    parameters.push(containingTerms);
    return `SELECT DISTINCT rowid AS id FROM (SELECT text_fts.rowid FROM json_each(?) CROSS JOIN text_fts
      WHERE text_fts MATCH '"' || value || '"') WHERE true${rowIdCondition}`;
  };

  const isPlainPrefix = (term: ResolvedTerm): boolean => !term.isSubstring && term.tagRowIds.length === 0;
  // Only the first UNION streams, so the shortest term, which has the most matches, goes first.
  const selects = filter.terms
    .filter((term) => !isPlainPrefix(term))
    .sort((first, second) => first.term.length - second.term.length)
    .map((term, index) => {
      const arms = [
        term.isSubstring ? selectContaining(term) : selectMatches('text_fts', formatPrefix(term)),
      ];
      if (term.tagRowIds.length > 0)
        arms.push(selectMatches('tag_fts', term.tagRowIds.map(formatTagToken).join(' OR ')));
      return index === 0 ? arms.join(' UNION ') : `SELECT id FROM (${arms.join(' UNION ')})`;
    });
  const plainPrefixes = filter.terms.filter(isPlainPrefix);
  if (plainPrefixes.length > 0)
    selects.push(selectMatches('text_fts', plainPrefixes.map(formatPrefix).join(' ')));
  if (filter.requiredTokens.length > 0)
    selects.push(selectMatches('tag_fts', filter.requiredTokens.join(' AND ')));
  if (selects.length === 0) selects.push(`SELECT id FROM item WHERE true${rowIdCondition}`);

  const exclusion =
    filter.excludedTokens.length > 0
      ? ` EXCEPT ${selectMatches('tag_fts', filter.excludedTokens.join(' OR '))}`
      : '';
  return { statement: selects.join(' INTERSECT ') + exclusion, parameters };
}
