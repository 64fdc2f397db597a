// The table of all index terms, which the substring and typo fallbacks scan.
import type { SqlSession } from '../db/database';
import { isPositionMarker } from './documentTerms';

/** True for a row of `term` that some item still has. The vocabulary is pruned only by `compactIndex`. */
export const IS_TERM_INDEXED_SQL = `EXISTS (SELECT 1 FROM text_fts('"' || term || '"'))`;
export const IS_TAG_USED_SQL = 'EXISTS (SELECT 1 FROM item_tag WHERE tag_id = tag.id)';

/** A term has only digits or none. The numbers sort before this character, and all other terms after it. */
export const NUMBER_RANGE_END_SQL = `':'`;

const PRUNE_BATCH_SIZE = 1000;

/** True for the terms that start with `prefixSql`. U+10FFFF is the highest code point. */
export function getPrefixRangeSql(prefixSql: string): string {
  return `term >= ${prefixSql} AND term < ${prefixSql} || char(0x10ffff)`;
}

export function addVocabulary(sql: SqlSession, terms: readonly string[]): Promise<void> {
  return sql.runStatement(
    'INSERT OR IGNORE INTO term SELECT value FROM json_each(?)',
    [...new Set(terms)].filter((term) => !isPositionMarker(term)),
  );
}

/** Returns the last term that it checked, or undefined at the end of the vocabulary. */
export async function pruneVocabulary(sql: SqlSession, afterTerm: string): Promise<string | undefined> {
  const [lastTerm] = await sql.queryColumn<string | null>(
    `SELECT max(term) FROM (SELECT term FROM term WHERE term > ? ORDER BY term LIMIT ${PRUNE_BATCH_SIZE})`,
    afterTerm,
  );
  if (!lastTerm) return undefined;
  await sql.runStatement(
    `DELETE FROM term WHERE term > ? AND term <= ? AND NOT ${IS_TERM_INDEXED_SQL}`,
    afterTerm,
    lastTerm,
  );
  return lastTerm;
}
