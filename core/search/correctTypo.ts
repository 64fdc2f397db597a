// Corrects one typing error: a wrong, missing or extra letter, or two adjacent letters swapped.
import type { SqlSession } from '../db/database';
import { matchWithinOneEdit } from './editDistance';
import { getPrefixRangeSql, IS_TAG_USED_SQL } from './vocabulary';

const MIN_LETTER_COUNT = 4;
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

function findCandidateTerms(sql: SqlSession, edits: readonly Edit[]): Promise<string[]> {
  return sql.queryColumn(
    `WITH edit AS MATERIALIZED (
       SELECT value ->> 'head' AS head, value ->> 'tail' AS tail, value -> 'patterns' AS patterns FROM json_each(?)
     )
     SELECT DISTINCT term FROM edit CROSS JOIN term
     WHERE ${getPrefixRangeSql('head')} AND instr(term, tail)
       AND EXISTS (SELECT 1 FROM json_each(patterns) WHERE term GLOB value || '*')`,
    edits,
  );
}

/**
 * Returns a term of some item or used tag, or null. A term that is one edit away wins over a longer one that starts
 * that way; then a tag's term wins, then the most frequent.
 */
export async function correctTypo(sql: SqlSession, typedTerm: string): Promise<string | null> {
  const letters = [...typedTerm];
  // A number that is one digit off is another number, not a misspelling.
  if (letters.length < MIN_LETTER_COUNT || !/^[\p{L}\p{M}]+$/u.test(typedTerm)) return null;
  const tagTerms = (await sql.queryColumn<string>(`SELECT terms FROM tag WHERE ${IS_TAG_USED_SQL}`))
    .flatMap((terms) => terms.split(' '))
    .filter((term) => matchWithinOneEdit(typedTerm, term) !== null);
  const candidates = [...tagTerms, ...(await findCandidateTerms(sql, listEdits(letters)))];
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
