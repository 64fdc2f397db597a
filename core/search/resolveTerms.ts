// Decides how each query word is matched: as a prefix or, when no item has it, as a substring or a typo.
import type { SqlSession } from '../db/database';
import { LIMITS } from '../models';
import type { HighlightTerm } from '../text/highlight';
import { truncateText } from '../text/limits';
import { getQueryTerms, UNSPACED_RUN_PATTERN } from '../text/terms';
import { matchWithinOneEdit } from './editDistance';
import { IS_TERM_INDEXED_SQL } from './searchIndex';

/** `term` differs from `typedTerm` when a typo was corrected. */
export interface ResolvedTerm extends HighlightTerm {
  typedTerm: string;
  /** The tags whose names match. */
  tagRowIds: number[];
  /** For a substring, the index terms that contain it. */
  containingTerms: string[];
}

const MIN_SUBSTRING_LENGTH = 3;
const MIN_TYPO_LENGTH = 4;
const IS_TAG_USED_SQL = 'EXISTS (SELECT 1 FROM item_tag WHERE tag_id = tag.id)';

function findTagRowIds(sql: SqlSession, termsSubstring: string): Promise<number[]> {
  return sql.queryColumn(`SELECT id FROM tag WHERE instr(terms, ?) AND ${IS_TAG_USED_SQL}`, termsSubstring);
}

async function resolvePrefix(sql: SqlSession, typedTerm: string, term: string): Promise<ResolvedTerm> {
  return {
    typedTerm,
    term,
    isSubstring: false,
    tagRowIds: await findTagRowIds(sql, ` ${term}`),
    containingTerms: [],
  };
}

async function isPrefixIndexed(sql: SqlSession, prefix: string): Promise<boolean> {
  const statement = `SELECT 1 FROM term WHERE term >= ?1 AND term < ?1 || char(1114111) AND ${IS_TERM_INDEXED_SQL} LIMIT 1`;
  return (await sql.queryNumber(statement, prefix)) === 1;
}

async function resolveSubstring(sql: SqlSession, term: string): Promise<ResolvedTerm | null> {
  if (term.length < MIN_SUBSTRING_LENGTH) return null;
  const tagRowIds = await findTagRowIds(sql, term);
  const containingTerms = await sql.queryColumn<string>(
    `SELECT term FROM term WHERE instr(term, ?) AND ${IS_TERM_INDEXED_SQL}`,
    term,
  );
  if (tagRowIds.length + containingTerms.length === 0) return null;
  return { typedTerm: term, term, isSubstring: true, tagRowIds, containingTerms };
}

async function resolveTypo(sql: SqlSession, typedTerm: string): Promise<ResolvedTerm | null> {
  // A number that is one digit off is another number, not a misspelling.
  if (typedTerm.length < MIN_TYPO_LENGTH || !/^[\p{L}\p{M}]+$/u.test(typedTerm)) return null;
  // One edit leaves the letters before the middle one intact, or those after it.
  const letters = [...typedTerm];
  const middleIndex = Math.floor((letters.length - 1) / 2);
  const indexTerms = await sql.queryColumn<string>(
    `SELECT term FROM term WHERE (term >= ?1 AND term < ?1 || char(1114111)) OR instr(substr(term, length(?1) + 1), ?2) BETWEEN 1 AND 3`,
    letters.slice(0, middleIndex).join(''),
    letters.slice(middleIndex + 1).join(''),
  );
  const tagTerms = (await sql.queryColumn<string>(`SELECT terms FROM tag WHERE ${IS_TAG_USED_SQL}`))
    .join('')
    .split(' ');
  const candidates = [...indexTerms, ...tagTerms]
    .map((term) => ({ term, match: matchWithinOneEdit(typedTerm, term) }))
    .filter(({ match }) => match !== null)
    .map((candidate) => ({ ...candidate, isTagTerm: tagTerms.includes(candidate.term) }));
  const [correction] = await sql.queryColumn<string>(
    `SELECT term FROM (SELECT value ->> 'term' AS term, value FROM json_each(?))
     WHERE value ->> 'isTagTerm' OR ${IS_TERM_INDEXED_SQL}
     ORDER BY value ->> 'match' = 'word' DESC,
       (SELECT count(*) FROM text_fts WHERE text_fts MATCH '"' || term || '"') DESC, term
     LIMIT 1`,
    candidates,
  );
  return correction === undefined ? null : resolvePrefix(sql, typedTerm, correction);
}

async function resolveTerm(sql: SqlSession, term: string): Promise<ResolvedTerm> {
  const prefix = await resolvePrefix(sql, term, term);
  if (prefix.tagRowIds.length > 0 || UNSPACED_RUN_PATTERN.test(term) || (await isPrefixIndexed(sql, term)))
    return prefix;
  return (await resolveSubstring(sql, term)) ?? (await resolveTypo(sql, term)) ?? prefix;
}

export async function resolveTerms(sql: SqlSession, queryText: string): Promise<ResolvedTerm[]> {
  const resolvedTerms: ResolvedTerm[] = [];
  for (const term of getQueryTerms(truncateText(queryText, LIMITS.queryLength))) {
    resolvedTerms.push(await resolveTerm(sql, term));
  }
  return resolvedTerms;
}
