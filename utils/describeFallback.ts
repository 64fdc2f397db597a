// Says what was searched for when a typed word matched nothing as it stood.
import type { SearchTerm } from '../core/search/listEntries';

export function describeFallback(terms: readonly SearchTerm[]): string | null {
  const phrases = terms.flatMap(({ term, typedTerm, isSubstring }) => {
    if (isSubstring) return `words containing “${term}”`;
    return term === typedTerm ? [] : `“${term}” instead of “${typedTerm}”`;
  });
  return phrases.length > 0 ? `Searched for ${phrases.join(' and ')}` : null;
}
