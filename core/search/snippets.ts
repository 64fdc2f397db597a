// Shows where an item matched when its title does not tell.
import type { SqlSession } from '../db/database';
import { readItemText } from '../items/itemText';
import type { Item, TextSegment } from '../models';
import { createYieldPoint } from '../scheduling';
import { createSnippet, findMatchRanges, type HighlightTerm } from '../text/highlight';
import { foldText } from '../text/terms';

const WINDOW_LEADING_LENGTH = 60;
const WINDOW_LENGTH = 220;
const SCAN_BLOCK_LENGTH = 4000;

/** For hits that SQL cannot locate, because they differ from the term in more than ASCII letter case. */
async function scanStoredText(
  sql: SqlSession,
  rowId: number,
  focusTerm: HighlightTerm,
  terms: readonly HighlightTerm[],
): Promise<TextSegment[] | null> {
  const stored = await readItemText(sql, rowId);
  if (!stored) return null;
  const text = [...stored.barcodes.map(({ payload }) => payload), stored.body ?? ''].join('\n');
  const yieldIfDue = createYieldPoint();
  for (let offset = 0; offset < text.length; offset += SCAN_BLOCK_LENGTH) {
    const block = text.slice(
      Math.max(0, offset - WINDOW_LEADING_LENGTH),
      offset + SCAN_BLOCK_LENGTH + WINDOW_LENGTH,
    );
    const snippet = createSnippet(block, focusTerm, terms);
    if (snippet) return snippet;
    await yieldIfDue();
  }
  return null;
}

/** The longest term that the title does not show. */
function findFocusTerm(item: Item, terms: readonly HighlightTerm[]): HighlightTerm | undefined {
  return terms.find((term) => findMatchRanges(item.title, [term], 1).length === 0);
}

/** `itemsByRowId` and the result have the same keys; an item without a snippet is left out. */
export async function readSnippets(
  sql: SqlSession,
  itemsByRowId: ReadonlyMap<number, Item>,
  queryTerms: readonly HighlightTerm[],
): Promise<Map<number, TextSegment[]>> {
  const terms = [...queryTerms].sort((first, second) => second.term.length - first.term.length);
  const snippets = new Map<number, TextSegment[]>();
  const requests: { rowId: number; item: Item; focusTerm: HighlightTerm }[] = [];
  for (const [rowId, item] of itemsByRowId) {
    const focusTerm = findFocusTerm(item, terms);
    if (!focusTerm) continue;
    const snippet = createSnippet(
      item.kind === 'link' ? `${item.note} ${item.uri}` : item.note,
      focusTerm,
      terms,
    );
    if (snippet) snippets.set(rowId, snippet);
    else requests.push({ rowId, item, focusTerm });
  }
  if (requests.length === 0) return snippets;

  const excerpts = await sql.queryRows<{ requestIndex: number; text: string | null }>(
    `SELECT key AS requestIndex, substr(body, max(1, coalesce(
         nullif(instr(lower(body), ' ' || (value ->> 1)), 0), nullif(instr(lower(body), value ->> 1), 0)
       ) - ${WINDOW_LEADING_LENGTH}), ${WINDOW_LENGTH}) AS text
     FROM json_each(?) CROSS JOIN item_text ON item_id = value ->> 0`,
    requests.map(({ rowId, focusTerm }) => [rowId, focusTerm.term.normalize('NFC')]),
  );
  for (const { requestIndex, text } of excerpts) {
    const request = requests[requestIndex];
    if (!request) continue;
    const { rowId, item, focusTerm } = request;
    const isShownByTag = item.tags.some(({ name }) => ` ${foldText(name)}`.includes(` ${focusTerm.term}`));
    const snippet =
      createSnippet(text ?? '', focusTerm, terms) ??
      (isShownByTag ? null : await scanStoredText(sql, rowId, focusTerm, terms));
    if (snippet) snippets.set(rowId, snippet);
  }
  return snippets;
}
