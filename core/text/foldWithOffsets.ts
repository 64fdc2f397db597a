// Folds text as the index does, and maps positions in the result back to the source.
import { foldText, JOINER_PATTERN, UNSPACED_RUN_PATTERN } from './terms';

export interface TextRange {
  start: number;
  end: number;
}

interface FoldedText {
  /** Without joiners, so that "wifi" is found in "Wi-Fi". */
  foldedText: string;
  /** The source characters that produced `foldedText[foldedIndex]`. */
  getSourceRange(foldedIndex: number): TextRange;
}

/** A cluster that is not one code unit both before and after folding. */
interface Replacement {
  source: TextRange;
  folded: TextRange;
}

// Characters with their marks, except ASCII, basic Cyrillic and Han, for which toLowerCase is enough.
const CLUSTER_PATTERN = new RegExp(
  `${JOINER_PATTERN.source}|[иИ]\\u0306|[^\\u0000-\\u007fА-я\\u4e00-\\u9fff]\\p{M}*`,
  'gu',
);
const MAX_CACHED_CLUSTER_COUNT = 10_000;
const foldedClusters = new Map<string, string>();

function foldCluster(cluster: string): string {
  let folded = foldedClusters.get(cluster);
  if (folded === undefined) {
    folded = foldText(cluster.replace(JOINER_PATTERN, ''));
    if (UNSPACED_RUN_PATTERN.test(folded)) folded = folded.normalize('NFD');
    if (foldedClusters.size < MAX_CACHED_CLUSTER_COUNT) foldedClusters.set(cluster, folded);
  }
  return folded;
}

/** The last replacement that starts at or before `foldedIndex`, by binary search. */
function findReplacement(replacements: readonly Replacement[], foldedIndex: number): Replacement | undefined {
  let low = 0;
  let high = replacements.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((replacements[middle] as Replacement).folded.start <= foldedIndex) low = middle + 1;
    else high = middle;
  }
  return low === 0 ? undefined : replacements[low - 1];
}

export function foldWithOffsets(text: string): FoldedText {
  const replacements: Replacement[] = [];
  let lengthDifference = 0;
  const replaceCluster = (cluster: string, start: number): string => {
    const folded = foldCluster(cluster);
    if (cluster.length !== 1 || folded.length !== 1) {
      replacements.push({
        source: { start, end: start + cluster.length },
        folded: { start: start + lengthDifference, end: start + lengthDifference + folded.length },
      });
      lengthDifference += folded.length - cluster.length;
    }
    return folded;
  };
  return {
    foldedText: text.replace(CLUSTER_PATTERN, replaceCluster).toLowerCase(),
    getSourceRange(foldedIndex) {
      const replacement = findReplacement(replacements, foldedIndex);
      if (replacement && foldedIndex < replacement.folded.end) return replacement.source;
      const start = replacement ? replacement.source.end + foldedIndex - replacement.folded.end : foldedIndex;
      return { start, end: start + 1 };
    },
  };
}
