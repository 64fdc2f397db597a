// Lists names inside a sentence.

const MAX_LISTED_COUNT = 3;

export function quoteNames(names: readonly string[]): string {
  const quotedNames = names.slice(0, MAX_LISTED_COUNT).map((name) => `“${name}”`);
  const otherCount = names.length - quotedNames.length;
  return quotedNames.join(', ') + (otherCount > 0 ? ` and ${otherCount} more` : '');
}
