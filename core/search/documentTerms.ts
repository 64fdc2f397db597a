// The term list of a long text: distinct terms in order of first occurrence, with position markers between them.
// The markers let SQL cut a snippet without folding the text. The FTS5 tokenizer skips them as punctuation.
import { createYieldPoint } from '../scheduling';
import { countCodePoints } from '../text/limits';
import { getChunkTerms, UNSPACED_RUN_PATTERN } from '../text/terms';

const POSITION_MARKER = '|';
/** The number of code points that one marker stands for. */
const MARKER_INTERVAL = 50;
const CHUNK_LENGTH = 100;
// A longer run without whitespace is cut at the end of a word or, in an unspaced script, anywhere.
const CHUNK_PATTERN = new RegExp(
  `\\S{${CHUNK_LENGTH}}(?:(?!${UNSPACED_RUN_PATTERN.source})[^\\s.,;:/=&"]){0,${CHUNK_LENGTH}}|\\S+`,
  'gu',
);
const CHUNKS_PER_YIELD_CHECK = 100;

/** A term first occurs within this many code points after the offset that `getTermOffsetSql` computes. */
export const MAX_OFFSET_ERROR = MARKER_INTERVAL + 2 * CHUNK_LENGTH;

export function isPositionMarker(term: string): boolean {
  return term.startsWith(POSITION_MARKER);
}

/** Tokenizes text of any length without blocking the thread. A list that is not empty starts with a marker. */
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

/** The code point offset in the text for the term at `indexSql`, a character index into `termListSql`. */
export function getTermOffsetSql(termListSql: string, indexSql: string): string {
  const otherLengthSql = `length(replace(substr(${termListSql}, 1, ${indexSql}), '${POSITION_MARKER}', ''))`;
  return `(${indexSql} - ${otherLengthSql} - 1) * ${MARKER_INTERVAL}`;
}
