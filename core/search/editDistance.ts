// Recognizes one typing error: a wrong, missing or extra letter, or two letters swapped.

/** Whether at most one edit turns `typedTerm` into all of `candidate`, into a prefix of it, or neither. */
export function matchWithinOneEdit(typedTerm: string, candidate: string): 'word' | 'prefix' | null {
  let index = 0;
  while (index < typedTerm.length && typedTerm[index] === candidate[index]) index++;
  const typedSuffix = typedTerm.slice(index);
  const candidateSuffix = candidate.slice(index);
  const editedSuffixes = [
    candidateSuffix.charAt(0) + typedSuffix.slice(1),
    candidateSuffix.charAt(0) + typedSuffix,
    typedSuffix.slice(1),
    typedSuffix.charAt(1) + typedSuffix.charAt(0) + typedSuffix.slice(2),
  ];
  if (editedSuffixes.includes(candidateSuffix)) return 'word';
  return editedSuffixes.some((suffix) => candidateSuffix.startsWith(suffix)) ? 'prefix' : null;
}
