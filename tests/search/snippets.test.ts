import { getEntry } from '../../core/search/listEntries';
import { highlightText } from '../../core/text/highlight';
import { formatSegments, openSearchLibrary } from './searchLibrary';

const createPrefixes = (...terms: string[]) => terms.map((term) => ({ term, isSubstring: false }));

test.each([
  ['ASCII', 'lorem ipsum dolor ', 'Deposit', 'deposit'],
  ['accents', 'déjà vu là-bas ', 'Straße', 'strasse'],
  ['Cyrillic', 'один два три ', 'Счёт', 'счет'],
  ['astral characters', '😀😀😀 𝒳 ', 'Deposit', 'deposit'],
  ['Chinese', '一二三四五六七', '发票', '发票'],
  ['words that contain the term', 'keyboard cardboard ', 'Board', 'board'],
])('a hit is located at any depth in a text with %s', async (_, filler, word, query) => {
  const repeatCounts = [0, 1, 2, 3, 5, 8, 13, 14, 15, 29, 5000];
  const library = await openSearchLibrary(
    repeatCounts.map((count) => ({ body: `${filler.repeat(count)}${word} ${filler.repeat(50)}` })),
  );
  const snippets = await library.listSnippets(query);
  expect(snippets).toHaveLength(repeatCounts.length);
  for (const snippet of snippets) {
    expect(snippet).toMatch(new RegExp(`^…?[^[]{0,18}\\[${word}\\][^[]{60,120}$`));
    expect(snippet.isWellFormed()).toBe(true);
  }
  expect(snippets[0]).not.toContain('…');
  expect(snippets.at(-1)).toMatch(/^…/);
});

test('a snippet is one line that starts at a word and marks every term', async () => {
  const body = 'Thank you for shopping with us today.\n\nTotal   due:\t42.00\nby Friday';
  const library = await openSearchLibrary([{ body }]);
  expect(await library.listSnippets('42 total')).toEqual(['…with us today. [Total] due: [42].00 by Friday']);
});

test('a snippet shows a word that the title and the tags do not', async () => {
  const library = await openSearchLibrary([
    { title: 'Electricity', tags: ['apartment'], body: 'Due in May' },
  ]);
  expect(await library.listSnippets('electricity apartment may')).toEqual(['Due in [May]']);
  expect(await library.listSnippets('electricity apartment')).toEqual([null]);
});

test('a hit in a barcode shows its payload', async () => {
  const barcode = 'MEMBER-0042917';
  const library = await openSearchLibrary([{ barcode }, { barcode, body: 'Loyalty card '.repeat(100) }]);
  expect(await library.listSnippets('42917')).toEqual(['MEMBER-00[42917]', 'MEMBER-00[42917]']);
});

test('getEntry gives the row that the list shows', async () => {
  const library = await openSearchLibrary([{ body: 'Gate 12', bundleTitle: 'Trip' }]);
  for (const query of ['gate', '']) {
    const { entries, terms } = await library.readPage(query);
    expect(await getEntry(library.context, entries[0].id, terms)).toEqual(entries[0]);
  }
  expect(await getEntry(library.context, 'unknown')).toBeNull();
});

test.each([
  ['[Board] the keyboard, [board]ing', ['board']],
  ['[Boardi]ng', ['boa', 'boardi', 'b']],
  ['[Straß]e', ['stras']],
  ['[мои] мой', ['мои']],
  ['[👨‍👩‍👧] photo', ['👨']],
  ['plain', []],
])('highlightText gives %s', (expected, terms) => {
  expect(formatSegments(highlightText(expected.replace(/[[\]]/g, ''), createPrefixes(...terms)))).toBe(
    expected,
  );
});
