// The rules of search as a scan over plain documents, and a comparison of a library's answers with it.
import type { EntryFilter, SortOrder } from '../../core/models';
import { listEntryReferences, type SearchTerm } from '../../core/search/listEntries';
import { getResultCounts } from '../../core/search/resultCounts';
import { listTags } from '../../core/tags/tagRows';
import { foldText, getIndexTerms, getQueryTerms } from '../../core/text/terms';
import type { SearchLibrary, TestDocument } from './searchLibrary';

interface TestQuery extends Omit<EntryFilter, 'tagIds' | 'excludedTagIds'> {
  tagNames: string[];
  excludedTagNames: string[];
  sortOrder: SortOrder;
  pageSize: number;
}

function isWithinOneEdit(first: string[], second: string[]): boolean {
  if (first.length > 0 && first[0] === second[0]) return isWithinOneEdit(first.slice(1), second.slice(1));
  const hasEqualSuffixes = (firstIndex: number, secondIndex: number) =>
    first.slice(firstIndex).join('') === second.slice(secondIndex).join('');
  const isSwap = first[0] === second[1] && first[1] === second[0] && hasEqualSuffixes(2, 2);
  return isSwap || hasEqualSuffixes(1, 1) || hasEqualSuffixes(1, 0) || hasEqualSuffixes(0, 1);
}

/** The acceptable resolutions of a typed term. There are several only among typo corrections. */
function listResolutions(typedTerm: string, vocabulary: string[]): SearchTerm[] {
  const unchanged = { typedTerm, term: typedTerm, isSubstring: false };
  const isUnspaced =
    /[\p{scx=Han}\p{scx=Hangul}\p{scx=Kana}\p{scx=Hira}\u0e00-\u0eff\p{sc=Khmer}\p{sc=Myanmar}]/u.test(
      typedTerm,
    );
  if (isUnspaced || vocabulary.some((term) => term.startsWith(typedTerm))) return [unchanged];
  if (typedTerm.length >= 3 && vocabulary.some((term) => term.includes(typedTerm))) {
    return [{ ...unchanged, isSubstring: true }];
  }
  if (!/^[\p{L}\p{M}]{4,60}$/u.test(typedTerm)) return [unchanged];
  const corrections = vocabulary.filter((term) =>
    [...term].some((_, index, letters) => isWithinOneEdit([...typedTerm], letters.slice(0, index + 1))),
  );
  return corrections.length > 0 ? corrections.map((term) => ({ ...unchanged, term })) : [unchanged];
}

const compareText = (first: string, second: string) =>
  Buffer.compare(Buffer.from(first), Buffer.from(second));

/** Returns a function that checks pages, references and counts for one query. */
export async function createScanChecker(
  library: SearchLibrary,
  documents: TestDocument[],
  deletedIds: string[] = [],
) {
  const items = documents
    .map(
      (
        { title = '-', tags = [], kind = 'file', status = 'library', note, body, barcode, bundleTitle },
        index,
      ) => ({
        id: library.itemIds[index],
        title,
        tags,
        kind,
        status,
        bundleTitle,
        terms: getIndexTerms([title, note, body, barcode, bundleTitle, ...tags].join(' ')),
      }),
    )
    .filter(({ id }) => !deletedIds.includes(id));
  const vocabulary = [...new Set(items.flatMap(({ terms }) => terms))];
  const storedTags = await listTags(library.context);

  return async ({ tagNames, excludedTagNames, sortOrder, pageSize, ...query }: TestQuery) => {
    const requiredTags = storedTags.filter(({ name }) => tagNames.includes(name));
    const excludedTags = storedTags.filter(({ name }) => excludedTagNames.includes(name));
    const filter = {
      ...query,
      tagIds: requiredTags.map(({ id }) => id),
      excludedTagIds: excludedTags.map(({ id }) => id),
    };

    const { terms } = await library.readPage(filter.text, filter);
    expect(terms.map(({ typedTerm }) => typedTerm)).toEqual(getQueryTerms(filter.text));
    for (const term of terms) expect(listResolutions(term.typedTerm, vocabulary)).toContainEqual(term);

    const matchesInAnyScope = items.filter(
      (item) =>
        terms.every(({ term, isSubstring }) =>
          item.terms.some((itemTerm) => (isSubstring ? itemTerm.includes(term) : itemTerm.startsWith(term))),
        ) &&
        requiredTags.every(({ name }) => item.tags.includes(name)) &&
        !excludedTags.some(({ name }) => item.tags.includes(name)) &&
        (!filter.isUntagged || item.tags.length === 0) &&
        (filter.kinds.length === 0 || filter.kinds.includes(item.kind)),
    );
    const matches = matchesInAnyScope.filter(({ status }) => [status, 'all'].includes(filter.scope));
    const rows = matches.map(({ id, title, bundleTitle }) => {
      if (!bundleTitle || terms.length > 0) return { id, itemIds: [id], sortKey: foldText(title) };
      const members = items.filter((item) => item.bundleTitle === bundleTitle);
      return { id: bundleTitle, itemIds: members.map((item) => item.id), sortKey: foldText(bundleTitle) };
    });
    if (sortOrder === 'newest') rows.reverse();
    if (sortOrder === 'title') rows.sort((first, second) => compareText(first.sortKey, second.sortKey));
    const expected = [...new Map(rows.map(({ id, itemIds }) => [id, { id, itemIds }])).values()];

    const entries = await library.readAllPages(filter, sortOrder, pageSize);
    expect(entries.map(({ id, itemIds }) => ({ id, itemIds }))).toEqual(expected);
    expect(await listEntryReferences(library.context, filter, sortOrder)).toEqual(expected);

    const matchedTagNames = matches.flatMap(({ tags }) => tags);
    expect(await getResultCounts(library.context, filter)).toMatchObject({
      itemCount: matches.length,
      hiddenQueuedCount: filter.scope === 'library' ? matchesInAnyScope.length - matches.length : 0,
      tags: [...new Set(matchedTagNames)]
        .map((name) => ({ name, itemCount: matchedTagNames.filter((other) => other === name).length }))
        .sort((first, second) => second.itemCount - first.itemCount || compareText(first.name, second.name)),
    });
    return expected.length;
  };
}
