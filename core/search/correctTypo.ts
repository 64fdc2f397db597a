// Corrects one typing error: a wrong, missing or extra letter, or two adjacent letters swapped.
import type { SqlSession } from '../db/database';
import { bindValue, composeSql, joinFragments, type SqlFragment } from '../db/sqlFragment';
import { matchWithinOneEdit } from './editDistance';
import { getPrefixRangeSql, IS_TAG_USED_SQL, NUMBER_RANGE_END_SQL } from './vocabulary';

/** Letters only: a number that is one digit off is another number, not a misspelling. */
const CORRECTABLE_TERM_PATTERN = /^[\p{L}\p{M}]{4,60}$/u;
/** Candidates with at least this many items rank equally. */
const MAX_RANKED_ITEM_COUNT = 1000;

/** The corrections of an error at one position. They all start with `head` and contain `tail`. */
interface Edit {
  head: string;
  tail: string;
  /** Four GLOB patterns, in which "?" is any letter. */
  patterns: string[];
}

function listEdits(letters: readonly string[]): Edit[] {
  return letters.map((letter, index) => {
    const head = letters.slice(0, index).join('');
    const nextLetter = letters[index + 1] ?? '';
    const tail = letters.slice(index + 2).join('');
    const replacements = [`?${nextLetter}`, `?${letter}${nextLetter}`, nextLetter, nextLetter + letter];
    return { head, tail, patterns: replacements.map((replacement) => head + replacement + tail) };
  });
}

function selectCandidateTerms({ head, tail, patterns }: Edit): SqlFragment {
  const range: SqlFragment =
    head === '' ? [`term > ${NUMBER_RANGE_END_SQL}`] : [getPrefixRangeSql('?'), head, head];
  const globs = patterns.map((pattern): SqlFragment => ['+term GLOB ?', `${pattern}*`]);
  return composeSql`SELECT term FROM term
    WHERE ${range} AND instr(term, ${bindValue(tail)}) AND (${joinFragments(globs, ' OR ')})`;
}

/**
 * Returns a term of some item or used tag, or null. A term that is one edit away wins over a longer one that starts
 * that way; then a tag's term wins, then the most frequent.
 */
export async function correctTypo(sql: SqlSession, typedTerm: string): Promise<string | null> {
  if (!CORRECTABLE_TERM_PATTERN.test(typedTerm)) return null;
  const tagTerms = (await sql.queryColumn<string>(`SELECT terms FROM tag WHERE ${IS_TAG_USED_SQL}`))
    .flatMap((terms) => terms.split(' '))
    .filter((term) => matchWithinOneEdit(typedTerm, term) !== null);
  const indexTerms = await sql.queryColumn<string>(
    ...joinFragments(listEdits([...typedTerm]).map(selectCandidateTerms), ' UNION '),
  );
  const candidates = [...tagTerms, ...indexTerms];
  const [correction] = await sql.queryColumn<string>(
    `WITH candidate AS MATERIALIZED (
       SELECT value ->> 0 AS term, value ->> 1 AS isWholeWord, value ->> 2 AS isTagTerm, (
         SELECT count(*) FROM (SELECT 1 FROM text_fts('"' || (value ->> 0) || '"') LIMIT ${MAX_RANKED_ITEM_COUNT})
       ) AS itemCount FROM json_each(?)
     )
     SELECT term FROM candidate WHERE isTagTerm OR itemCount
     ORDER BY isWholeWord DESC, isTagTerm DESC, itemCount DESC, term LIMIT 1`,
    candidates.map((term) => [term, matchWithinOneEdit(typedTerm, term) === 'word', tagTerms.includes(term)]),
  );
  return correction ?? null;
}
