// Keeps text_fts, tag_fts and the vocabulary equal to the rows. Call these in the transaction that changes them.
import type { SqlSession } from '../db/database';
import { decodePercentEscapes, getIndexTerms } from '../text/terms';
import { formatTermList } from './documentTerms';
import { addVocabulary } from './vocabulary';

/** The short searchable fields of a row of `item`, with the name that the user gave its bundle. */
export const ITEM_HEADER_SQL = `title || ' ' || note || iif(kind = 'link', ' ' || uri, '') ||
  coalesce((SELECT ' ' || bundle.title FROM bundle WHERE bundle.id = item.bundle_id AND bundle.is_title_edited), '')`;

/** Call after a change to title, note or item_text. */
export async function indexItemText(sql: SqlSession, itemRowIds: readonly number[]): Promise<void> {
  const rows = await sql.queryRows<{ id: number; header: string }>(
    `SELECT id, ${ITEM_HEADER_SQL} AS header FROM item WHERE id IN (SELECT value FROM json_each(?))`,
    itemRowIds,
  );
  // A URL is found both as written and by its decoded words.
  const headers = rows.map(({ id, header }) => ({
    id,
    terms: getIndexTerms(`${header} ${decodePercentEscapes(header)}`),
  }));
  await sql.runStatement(
    `INSERT OR REPLACE INTO item_header SELECT value ->> 0, value ->> 1 FROM json_each(?)`,
    headers.map(({ id, terms }) => [id, formatTermList(terms)]),
  );
  await sql.runStatement(
    `INSERT OR REPLACE INTO text_fts (rowid, terms)
     SELECT item_id, concat_ws(' ', item_header.terms, item_text.terms)
     FROM item_header LEFT JOIN item_text USING (item_id) WHERE item_id IN (SELECT value FROM json_each(?))`,
    itemRowIds,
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
