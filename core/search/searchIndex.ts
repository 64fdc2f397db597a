// Keeps text_fts, tag_fts and the vocabulary equal to the rows. Call these in the transaction that changes them.
import type { SqlSession } from '../db/database';
import { createYieldPoint } from '../scheduling';
import { addIndexTerms, getIndexTerms } from '../text/terms';

// About 2,000 characters, extended to the next whitespace where there is any.
const TOKENIZER_BLOCK_PATTERN = /[^]{1,2000}\S{0,2000}/g;

/** The short searchable fields of a row of `item`, as one SQL expression. */
export const ITEM_HEADER_SQL = `title || ' ' || note || iif(kind = 'link', ' ' || uri, '')`;

/** Tokenizes text of any length without blocking the thread. */
export async function getDocumentTerms(text: string): Promise<string[]> {
  const yieldIfDue = createYieldPoint();
  const terms = new Set<string>();
  for (const { 0: block, index } of text.matchAll(TOKENIZER_BLOCK_PATTERN)) {
    // One more character keeps the bigram that spans two blocks of an unspaced script.
    addIndexTerms(terms, block + text.charAt(index + block.length));
    await yieldIfDue();
  }
  return [...terms];
}

/** Percent-encoded words in a URL are indexed both as written and decoded. */
function getHeaderTerms(header: string): string[] {
  const decodedHeader = header.replace(
    /(?:%[0-9a-f]{2})+/gi,
    (escapes) => new URLSearchParams(`text=${escapes}`).get('text') ?? '',
  );
  return getIndexTerms(decodedHeader === header ? header : `${header} ${decodedHeader}`);
}

export function addVocabulary(sql: SqlSession, terms: readonly string[]): Promise<void> {
  return sql.runStatement('INSERT OR IGNORE INTO term SELECT value FROM json_each(?)', [...new Set(terms)]);
}

/** Call after a change to title, note or item_text. */
export async function indexItemText(sql: SqlSession, itemRowIds: readonly number[]): Promise<void> {
  const rows = await sql.queryRows<{ id: number; header: string }>(
    `SELECT id, ${ITEM_HEADER_SQL} AS header FROM item WHERE id IN (SELECT value FROM json_each(?))`,
    itemRowIds,
  );
  const headers = rows.map(({ id, header }) => ({ id, terms: getHeaderTerms(header) }));
  await sql.runStatement(
    `INSERT OR REPLACE INTO text_fts (rowid, terms)
     SELECT value ->> 0, concat_ws(' ', value ->> 1, item_text.terms)
     FROM json_each(?) LEFT JOIN item_text ON item_id = value ->> 0`,
    headers.map(({ id, terms }) => [id, terms.join(' ')]),
  );
  await addVocabulary(
    sql,
    headers.flatMap(({ terms }) => terms),
  );
}

/** Call after a change to status or tags. An item's tokens read like "library pdf t12 t40". */
export function indexItemTags(sql: SqlSession, itemRowIds: readonly number[]): Promise<void> {
  return sql.runStatement(
    `INSERT OR REPLACE INTO tag_fts (rowid, terms)
     SELECT id, status || ' ' || kind || ' ' ||
       coalesce((SELECT group_concat('t' || tag_id, ' ') FROM item_tag WHERE item_id = item.id), 'untagged')
     FROM item WHERE id IN (SELECT value FROM json_each(?))`,
    itemRowIds,
  );
}

/** Removed terms stay in the index's pages until `compactIndex` runs. */
export function scheduleIndexCompaction(sql: SqlSession): Promise<void> {
  return sql.runStatement('UPDATE index_state SET unmerged_change_count = unmerged_change_count + 1');
}

export async function removeFromIndex(sql: SqlSession, itemRowIds: readonly number[]): Promise<void> {
  for (const table of ['text_fts', 'tag_fts']) {
    await sql.runStatement(
      `DELETE FROM ${table} WHERE rowid IN (SELECT value FROM json_each(?))`,
      itemRowIds,
    );
  }
  await scheduleIndexCompaction(sql);
}

/** True for a row of `term` that some item still has. The vocabulary is pruned only by `compactIndex`. */
export const IS_TERM_INDEXED_SQL = `EXISTS (SELECT 1 FROM text_fts WHERE text_fts MATCH '"' || term || '"')`;
