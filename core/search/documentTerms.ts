// The term list of a long text: distinct terms in order of first occurrence, with position markers between them.
// The markers let SQL cut a snippet without folding the text. The FTS5 tokenizer skips them as punctuation.
import { createYieldPoint } from '../scheduling';
import type { HighlightTerm } from '../text/highlight';
import { countCodePoints } from '../text/limits';
import { getChunkTerms, UNSPACED_RUN_PATTERN } from '../text/terms';

const POSITION_MARKER = '|';
/** The number of code points that one marker stands for. */
const MARKER_INTERVAL = 50;
const CHUNK_LENGTH = 100;
// A run without whitespace of over twice that length is cut at the end of a word or, in an unspaced script, anywhere.
const CHUNK_PATTERN = new RegExp(
  `\\S{1,${2 * CHUNK_LENGTH}}(?!\\S)|` +
    `\\S{${CHUNK_LENGTH}}(?:(?!${UNSPACED_RUN_PATTERN.source})[\\p{L}\\p{N}\\p{M}]){0,${CHUNK_LENGTH}}`,
  'gu',
);
const CHUNKS_PER_YIELD_CHECK = 100;

/** A term first occurs within this many code points after the offset that `getTermOffsetSql` computes. */
export const MAX_OFFSET_ERROR = MARKER_INTERVAL + 2 * CHUNK_LENGTH;

export function isPositionMarker(term: string): boolean {
  return term.startsWith(POSITION_MARKER);
}

/** Tokenizes text of any length without blocking the thread. */
export async function getDocumentTerms(text: string): Promise<string[]> {
  const yieldIfDue = createYieldPoint();
  const termList: string[] = [];
  const seenChunks = new Set<string>();
  const seenTerms = new Set<string>();
  let chunkCount = 0;
  let markerCount = 0;
  let countedIndex = 0;
  let codePointOffset = 0;
  for (const { 0: match, index } of text.matchAll(CHUNK_PATTERN)) {
    if (++chunkCount % CHUNKS_PER_YIELD_CHECK === 0) await yieldIfDue();
    // One more character keeps the bigram that spans two chunks of an unspaced script.
    const chunk = match.length < CHUNK_LENGTH ? match : text.slice(index, index + match.length + 1);
    if (seenChunks.has(chunk)) continue;
    seenChunks.add(chunk);

    codePointOffset += countCodePoints(text.slice(countedIndex, index));
    countedIndex = index;
    const missingMarkerCount = Math.floor(codePointOffset / MARKER_INTERVAL) + 1 - markerCount;
    if (missingMarkerCount > 0) termList.push(POSITION_MARKER.repeat(missingMarkerCount));
    markerCount += missingMarkerCount;

    for (const term of getChunkTerms(chunk)) {
      if (!seenTerms.has(term)) termList.push(term);
      seenTerms.add(term);
    }
  }
  return termList;
}

/** In a stored list an ASCII initial is a capital, which a scan skips to faster than to a space. FTS5 folds it. */
function capitalizeTerm(term: string): string {
  return term >= 'a' && term < '{' ? term.charAt(0).toUpperCase() + term.slice(1) : term;
}

/** The stored form of a term list. SQL's `lower` restores the terms. */
export function formatTermList(terms: readonly string[]): string {
  return ` ${terms.map(capitalizeTerm).join(' ')}`;
}

/** The text that a stored list contains if it has a match. A substring is never at the start of a term. */
export function formatTermPattern({ term, isSubstring }: HighlightTerm): string {
  if (isSubstring) return term;
  const capitalizedTerm = capitalizeTerm(term);
  return capitalizedTerm === term ? ` ${term}` : capitalizedTerm;
}

/** Selects `termOffset`, in code points, for the first match of a pattern in the column `terms`; or no row. */
export function getTermOffsetSql(patternSql: string): string {
  // Lengths and positions in a BLOB need no UTF-8 scan. OFFSET keeps SQLite from evaluating `head` per use.
  return `SELECT (length(head) - octet_length(replace(head, '${POSITION_MARKER}', '')) - 1) * ${MARKER_INTERVAL} AS termOffset
    FROM (
      SELECT substr(CAST(terms AS BLOB), 1, instr(CAST(terms AS BLOB), CAST(${patternSql} AS BLOB))) AS head LIMIT 1 OFFSET 0
    ) WHERE length(head)`;
}
