import { deleteItems } from '../../core/items/deleteItems';
import { openSearchLibrary } from './searchLibrary';

test.each([
  ['rechnung', 'Strom[rechnung]'],
  ['4471', '998877[4471]'],
  ['كتاب', 'ال[كتاب]'],
])('%s falls back to a substring of %s', async (query, expectedSnippet) => {
  const library = await openSearchLibrary([
    { body: expectedSnippet.replace(/[[\]]/g, '') },
    { body: 'other' },
  ]);
  expect(await library.listSnippets(query)).toEqual([expectedSnippet]);
  expect((await library.readPage(query)).terms).toEqual([
    { typedTerm: query, term: query, isSubstring: true },
  ]);
});

test('a substring matches every word and tag that contains it', async () => {
  const documents = Array.from({ length: 45 }, (_, index) => ({ title: `${'x'.repeat(index + 1)}rechnung` }));
  const library = await openSearchLibrary([...documents, { tags: ['gasrechnung'] }, { title: 'other' }]);
  expect(await library.findIndexes('rechnung')).toEqual([...Array(46).keys()]);
});

test.each([
  ['swapped letters', 'baording'],
  ['swapped first letters', 'obarding'],
  ['swapped last letters', 'boardign'],
  ['a wrong first letter', 'voarding'],
  ['a missing letter', 'bording'],
  ['an extra letter', 'boarrding'],
  ['an extra first letter', 'nboarding'],
  ['an unfinished word', 'baordi'],
])('a typo with %s is corrected', async (_, query) => {
  const library = await openSearchLibrary([{ body: 'Boarding pass' }, { body: 'Parking pass' }]);
  expect(await library.listSnippets(`${query} pass`)).toEqual(['[Boarding] [pass]']);
  expect((await library.readPage(query)).terms).toEqual([
    { typedTerm: query, term: 'boarding', isSubstring: false },
  ]);
});

test('a correction prefers a whole word, then a tag, then the most frequent word', async () => {
  const library = await openSearchLibrary([
    { body: 'tickets hotel motel' },
    { body: 'tickets motel trail' },
    { body: 'ticket trail', tags: ['train'] },
  ]);
  const { terms } = await library.readPage('tikcet traix xotel');
  expect(terms.map(({ term }) => term)).toEqual(['ticket', 'train', 'motel']);
});

test('"ue" typed for an umlaut counts as a typo', async () => {
  const library = await openSearchLibrary([{ title: 'Müller' }]);
  expect(await library.findIndexes('mueller')).toEqual([0]);
});

test.each([
  ['two edits', 'baordign'],
  ['a number', '4472'],
  ['a three-letter word', 'cta'],
  ['a two-letter substring', 'ng'],
])('there is no fallback for %s', async (_, query) => {
  const library = await openSearchLibrary([{ body: 'boarding 4471 cat' }]);
  expect(await library.readPage(query)).toMatchObject({
    entries: [],
    terms: [{ term: query, isSubstring: false }],
  });
});

test('the words of a deleted item neither block nor win a fallback', async () => {
  const library = await openSearchLibrary([{ body: 'Rechnung hotel' }, { body: 'Stromrechnung motel' }]);
  expect(await library.findIndexes('rechnung')).toEqual([0]);
  await deleteItems(library.context, [library.itemIds[0]]);
  expect(await library.findIndexes('rechnung')).toEqual([1]);
  expect(await library.findIndexes('xotel')).toEqual([1]);
});
