// Shows where an item matched when its title does not tell.
import type { SqlSession } from '../db/database';
import type { Barcode, Item, TextSegment } from '../models';
import {
  createMatchFinder,
  createSnippet,
  type HighlightTerm,
  SNIPPET_LEADING_LENGTH,
  SNIPPET_LENGTH,
} from '../text/highlight';
import { decodePercentEscapes } from '../text/terms';
import { formatTermPattern, getTermOffsetSql, MAX_OFFSET_ERROR } from './documentTerms';

// An excerpt can start inside a word. Once that part is removed, a snippet's leading context is still left.
const EXCERPT_LEADING_LENGTH = 3 * SNIPPET_LEADING_LENGTH;
const PARTIAL_WORD_PATTERN = new RegExp(`^\\S{0,${SNIPPET_LEADING_LENGTH}}`, 'u');
const EXCERPT_LENGTH = EXCERPT_LEADING_LENGTH + MAX_OFFSET_ERROR + SNIPPET_LENGTH;

const SELECT_EXCERPTS_SQL = `
  SELECT json_group_array(json((
    SELECT json_object(
      'requestIndex', key,
      'isAtStart', termOffset <= ${EXCERPT_LEADING_LENGTH},
      'text', coalesce(substr(body, max(1, termOffset + 1 - ${EXCERPT_LEADING_LENGTH}), ${EXCERPT_LENGTH}), ''),
      'barcodes', json(barcodes)
    ) FROM (${getTermOffsetSql('value ->> 1')} LIMIT 1 OFFSET 0)
  ))) FROM json_each(?) CROSS JOIN item_text ON item_id = value ->> 0`;

interface Excerpt {
  requestIndex: number;
  isAtStart: number;
  text: string;
  barcodes: Barcode[];
}

interface ExcerptRequest {
  rowId: number;
  focusTerm: HighlightTerm;
}

function getHeaderText({ kind, note, uri }: Item): string {
  return kind === 'link' ? `${note} ${decodePercentEscapes(uri)}` : note;
}

function getExcerptTexts({ isAtStart, text, barcodes }: Excerpt): string[] {
  return [
    isAtStart ? text : text.replace(PARTIAL_WORD_PATTERN, '…'),
    ...barcodes.map(({ payload }) => payload),
  ];
}

/**
 * A snippet is centred on the longest term that the title lacks and that the note, URL, text or a barcode has.
 * `itemsByRowId` and the result have the same keys; an item without a snippet is left out.
 */
export async function readSnippets(
  sql: SqlSession,
  itemsByRowId: ReadonlyMap<number, Item>,
  queryTerms: readonly HighlightTerm[],
): Promise<Map<number, TextSegment[]>> {
  const snippets = new Map<number, TextSegment[]>();
  if (queryTerms.length === 0) return snippets;
  const terms = [...queryTerms].sort((first, second) => second.term.length - first.term.length);
  const addSnippet = ({ rowId, focusTerm }: ExcerptRequest, text: string): void => {
    const snippet = text === '' || snippets.has(rowId) ? null : createSnippet(text, focusTerm, terms);
    if (snippet) snippets.set(rowId, snippet);
  };
  const candidates = [...itemsByRowId].map(([rowId, item]) => {
    const findTitleMatches = createMatchFinder(item.title);
    return { rowId, item, focusTerms: terms.filter((term) => findTitleMatches(term, 1).length === 0) };
  });

  // A later round is needed only for items that matched the previous round's term by a tag.
  for (const termIndex of terms.keys()) {
    const requests = candidates.flatMap(({ rowId, item, focusTerms }): ExcerptRequest[] => {
      const focusTerm = focusTerms[termIndex];
      if (!focusTerm || snippets.has(rowId)) return [];
      addSnippet({ rowId, focusTerm }, getHeaderText(item));
      return snippets.has(rowId) ? [] : [{ rowId, focusTerm }];
    });
    if (requests.length === 0) break;
    const excerpts = await sql.queryJson<(Excerpt | null)[]>(
      SELECT_EXCERPTS_SQL,
      requests.map(({ rowId, focusTerm }) => [rowId, formatTermPattern(focusTerm)]),
    );
    for (const excerpt of excerpts.filter((value) => value !== null)) {
      for (const text of getExcerptTexts(excerpt))
        addSnippet(requests[excerpt.requestIndex] as ExcerptRequest, text);
    }
  }
  return snippets;
}
