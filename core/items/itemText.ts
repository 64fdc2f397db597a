// An item's long text and barcodes, stored apart from its row.
import type { SqlSession } from '../db/database';
import type { Barcode } from '../models';
import { formatTermList, getDocumentTerms } from '../search/documentTerms';
import { addVocabulary } from '../search/vocabulary';
import { sanitizeText } from '../text/limits';

export interface ItemText {
  body: string | null;
  barcodes: Barcode[];
}

export interface PreparedItemText extends ItemText {
  terms: string[];
}

/** Tokenizes the text. Call it before the transaction, because a long document takes seconds on a phone. */
export async function prepareItemText({ body, barcodes }: ItemText): Promise<PreparedItemText> {
  const storedBody = body === null ? null : sanitizeText(body);
  // The body comes first, so that the position markers are offsets into it.
  const terms = await getDocumentTerms(
    [storedBody ?? '', ...barcodes.map(({ payload }) => payload)].join('\n'),
  );
  return { body: storedBody, barcodes, terms };
}

/** Call `indexItemText` afterwards. */
export async function writeItemTexts(
  sql: SqlSession,
  texts: readonly { rowId: number; text: PreparedItemText }[],
): Promise<void> {
  if (texts.length === 0) return;
  for (const { rowId, text } of texts) {
    await sql.runStatement(
      'INSERT OR REPLACE INTO item_text (item_id, barcodes, body, terms) VALUES (?, ?, ?, ?)',
      rowId,
      text.barcodes,
      text.body,
      formatTermList(text.terms),
    );
  }
  await addVocabulary(
    sql,
    texts.flatMap(({ text }) => text.terms),
  );
}

export async function readItemText(sql: SqlSession, itemRowId: number): Promise<ItemText | null> {
  const row = await sql.queryRow<{ body: string | null; barcodes: string }>(
    'SELECT body, barcodes FROM item_text WHERE item_id = ?',
    itemRowId,
  );
  return row ? { body: row.body, barcodes: JSON.parse(row.barcodes) as Barcode[] } : null;
}
