// Decides how each query word is matched: as a prefix or, when no item has it, as a substring or a typo.
import type { SqlSession } from '../db/database';
import { LIMITS } from '../models';
import type { HighlightTerm } from '../text/highlight';
import { truncateText } from '../text/limits';
import { getQueryTerms, UNSPACED_RUN_PATTERN } from '../text/terms';
import { correctTypo } from './correctTypo';
import { getPrefixRangeSql, IS_TAG_USED_SQL, IS_TERM_INDEXED_SQL, NUMBER_RANGE_END_SQL } from './vocabulary';

/** `term` differs from `typedTerm` when a typo was corrected. */
export interface ResolvedTerm extends HighlightTerm {
  typedTerm: string;
  /** The tags whose names match. */
  tagRowIds: number[];
  /** Every term of the vocabulary that matches, or null for a prefix that has many. */
  expansion: string[] | null;
}

const MIN_SUBSTRING_LENGTH = 3;
export const MAX_EXPANSION_SIZE = 40;

const getTagRowIdsSql = (patternSql: string): string =>
  `json((SELECT json_group_array(tag.id) FROM tag WHERE instr(terms, ${patternSql}) AND ${IS_TAG_USED_SQL}))`;

async function resolvePrefixes(
  sql: SqlSession,
  terms: readonly string[],
): Promise<{ prefix: ResolvedTerm; hasMatches: boolean }[]> {
  if (terms.length === 0) return [];
  const rows = await sql.queryJson<
    [term: string, tagRowIds: number[], expansion: string[], isIndexed: number][]
  >(
    `WITH typed AS MATERIALIZED (SELECT value AS prefix, ' ' || value AS pattern FROM json_each(?))
     SELECT json_group_array(json_array(prefix, ${getTagRowIdsSql('pattern')},
       json((SELECT json_group_array(term) FROM (
         SELECT term FROM term WHERE ${getPrefixRangeSql('prefix')} LIMIT ${MAX_EXPANSION_SIZE + 1}
       ))),
       EXISTS (SELECT 1 FROM term WHERE ${getPrefixRangeSql('prefix')} AND ${IS_TERM_INDEXED_SQL})
     )) FROM typed`,
    terms,
  );
  return rows.map(([term, tagRowIds, expansion, isIndexed]) => ({
    prefix: {
      typedTerm: term,
      term,
      isSubstring: false,
      tagRowIds,
      expansion: expansion.length <= MAX_EXPANSION_SIZE ? expansion : null,
    },
    hasMatches: isIndexed === 1 || tagRowIds.length > 0,
  }));
}

async function resolveSubstring(sql: SqlSession, term: string): Promise<ResolvedTerm | null> {
  if (term.length < MIN_SUBSTRING_LENGTH) return null;
  const [tagRowIds, expansion] = await sql.queryJson<[number[], string[]]>(
    `SELECT json_array(${getTagRowIdsSql('?1')}, json_group_array(term))
     FROM term WHERE term ${/^\d/.test(term) ? '<' : '>'} ${NUMBER_RANGE_END_SQL}
       AND instr(term, ?1) AND ${IS_TERM_INDEXED_SQL}`,
    term,
  );
  if (tagRowIds.length + expansion.length === 0) return null;
  return { typedTerm: term, term, isSubstring: true, tagRowIds, expansion };
}

async function resolveTypo(sql: SqlSession, typedTerm: string): Promise<ResolvedTerm | null> {
  const correction = await correctTypo(sql, typedTerm);
  const [resolved] = await resolvePrefixes(sql, correction === null ? [] : [correction]);
  return resolved ? { ...resolved.prefix, typedTerm } : null;
}

export async function resolveTerms(sql: SqlSession, queryText: string): Promise<ResolvedTerm[]> {
  const typedTerms = getQueryTerms(truncateText(queryText, LIMITS.queryLength));
  const resolvedTerms: ResolvedTerm[] = [];
  for (const { prefix, hasMatches } of await resolvePrefixes(sql, typedTerms)) {
    // Bigrams already match inside words.
    const fallback =
      hasMatches || UNSPACED_RUN_PATTERN.test(prefix.term)
        ? null
        : ((await resolveSubstring(sql, prefix.term)) ?? (await resolveTypo(sql, prefix.term)));
    resolvedTerms.push(fallback ?? prefix);
  }
  return resolvedTerms;
}
