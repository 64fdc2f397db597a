import { deleteItems } from '../../core/items/deleteItems';
import { LIBRARY_FILTER, QUEUE_FILTER, SORT_ORDERS } from '../../core/models';
import { listBundleMembers, listEntries } from '../../core/search/listEntries';
import { countQueueEntries, getResultCounts } from '../../core/search/resultCounts';
import { openSearchLibrary } from './searchLibrary';

test.each(SORT_ORDERS)(
  'the next page in %s order is unaffected by deleting the previous page',
  async (sortOrder) => {
    const library = await openSearchLibrary(Array.from({ length: 6 }, () => ({ title: 'same' })));
    const { context, itemIds } = library;
    const firstPage = await listEntries(context, LIBRARY_FILTER, sortOrder, null, 3);
    await deleteItems(
      context,
      firstPage.entries.map(({ id }) => id),
    );
    const { entries, nextCursor } = await listEntries(
      context,
      LIBRARY_FILTER,
      sortOrder,
      firstPage.nextCursor,
      3,
    );
    expect(entries.map(({ id }) => itemIds.indexOf(id))).toEqual(
      sortOrder === 'newest' ? [2, 1, 0] : [3, 4, 5],
    );
    expect(nextCursor).toBeNull();
  },
);

test.each(SORT_ORDERS)('a bundle that is larger than a page is one row in %s order', async (sortOrder) => {
  const members = Array.from({ length: 120 }, (_, index) => ({ title: `z${index}`, bundleTitle: 'b' }));
  const library = await openSearchLibrary([{ title: 'a' }, ...members, { title: 'c' }]);
  const entries = await library.readAllPages(LIBRARY_FILTER, sortOrder, 2);
  expect(entries.map(({ itemIds }) => itemIds.length)).toEqual([1, 120, 1]);
});

test('a bundle row summarizes its members', async () => {
  const library = await openSearchLibrary([
    { bundleTitle: 'Trip', tags: ['travel', 'work', 'first'], url: 'https://a.example/' },
    { bundleTitle: 'Trip', tags: ['work', 'travel', 'second'] },
    { bundleTitle: 'Trip', tags: ['work', 'travel'] },
    { bundleTitle: 'Trip', tags: ['work', 'travel'], url: 'https://a.example/?utm_source=mail' },
  ]);
  const { context, itemIds, getTagId } = library;
  await library.addSuggestion(itemIds[0], 'airline');
  for (const itemId of itemIds.slice(2)) await library.addSuggestion(itemId, 'hotel');
  expect((await library.readPage('')).entries).toMatchObject([
    {
      bundle: {
        title: 'Trip',
        memberIds: itemIds,
        previewMembers: itemIds.slice(0, 3).map((id) => ({ id })),
        sharedTags: [{ name: 'travel' }, { name: 'work' }],
        suggestions: [
          { name: 'hotel', confidence: 0.9 },
          { name: 'airline', confidence: 0.9 },
        ],
        duplicateMemberIds: [itemIds[3]],
      },
    },
  ]);
  expect((await listBundleMembers(context, 'Trip')).map(({ id }) => id)).toEqual(itemIds);
  // One member must have all the tags.
  expect(await library.listTitles({ tagIds: [await getTagId('first'), await getTagId('work')] })).toEqual([
    'Trip',
  ]);
  expect(await library.listTitles({ tagIds: [await getTagId('first'), await getTagId('second')] })).toEqual(
    [],
  );
});

test('a pending suggestion is not searched, filtered or counted', async () => {
  const library = await openSearchLibrary([{ tags: ['travel'] }, {}]);
  for (const name of ['travel', 'receipt']) await library.addSuggestion(library.itemIds[1], name);
  expect(await library.findIndexes('travel')).toEqual([0]);
  for (const query of ['receipt', 'ceipt', 'reciept']) expect(await library.findIndexes(query)).toEqual([]);
  expect(await library.findIndexes('', { tagIds: [await library.getTagId('travel')] })).toEqual([0]);
  expect(await library.findIndexes('', { isUntagged: true })).toEqual([1]);
  expect((await getResultCounts(library.context, LIBRARY_FILTER)).tags).toMatchObject([
    { name: 'travel', itemCount: 1 },
  ]);
});

test('the badge counts a bundle once, and the counts report hidden queued matches', async () => {
  const queued = { title: 'receipt', status: 'queued' as const };
  const member = { ...queued, bundleTitle: 'b' };
  const { context } = await openSearchLibrary([{ title: 'receipt' }, queued, member, member]);
  expect(await countQueueEntries(context)).toBe(2);
  expect(await getResultCounts(context, { ...LIBRARY_FILTER, text: 'rec' })).toMatchObject({
    itemCount: 1,
    hiddenQueuedCount: 3,
  });
  expect(await getResultCounts(context, QUEUE_FILTER)).toMatchObject({ itemCount: 3, hiddenQueuedCount: 0 });
});

test('a page that is requested during a count does not wait for all of it, and an aborted count rejects', async () => {
  const { context } = await openSearchLibrary(
    Array.from({ length: 4500 }, () => ({ title: 'a', tags: ['t'] })),
  );
  const filter = { ...LIBRARY_FILTER, text: 'a' };
  const counts = getResultCounts(context, filter);
  expect(await Promise.race([counts, listEntries(context, filter, 'newest')])).toHaveProperty('entries');
  expect(await counts).toMatchObject({ itemCount: 4500, tags: [{ itemCount: 4500 }] });

  const controller = new AbortController();
  const abortedCounts = getResultCounts(context, filter, controller.signal);
  controller.abort();
  await expect(abortedCounts).rejects.toThrow('aborted');
});

test('the number of statements per page does not grow with its words or rows', async () => {
  const document = { body: 'one two three four', tags: ['work'] };
  const library = await openSearchLibrary(Array.from({ length: 60 }, () => document));
  const tagIds = [await library.getTagId('work')];
  library.executedStatements.length = 0;
  expect(await library.findIndexes('one two three four', { tagIds })).toHaveLength(50);
  expect(library.executedStatements.length).toBeLessThanOrEqual(6);
});
