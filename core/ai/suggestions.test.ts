import { readAiInput } from '../../dev/fakeAi';
import { openAiTestCore } from '../../tests/ai/aiTestCore';
import { findRowIds } from '../db/rowIds';
import { moveToLibrary } from '../items/moveItems';
import { getItems } from '../items/readItems';
import { addTags } from '../tags/tagItems';
import { listTags } from '../tags/tagRows';
import { undoChanges } from '../undo/undoChanges';
import { acceptSuggestions, dismissSuggestion, writeSuggestions } from './suggestions';

let core;
let context;
beforeEach(async () => {
  core = await openAiTestCore();
  context = core.context;
});

function suggestNames(item, names) {
  return context.database.runWrite(async (sql) => {
    const [rowId] = await findRowIds(sql, 'item', [item.id]);
    await writeSuggestions(
      sql,
      rowId,
      names.map((tag, index) => ({ tag, confidence: 0.9 - index / 10 })),
    );
  });
}

async function captureSuggestedItem(title, names, tagNames = []) {
  const item = await core.captureText(title);
  await addTags(context, [item.id], tagNames);
  await suggestNames(item, names);
  return item;
}

test('a pending suggestion is in no search, tag list or request, also after a move', async () => {
  const item = await captureSuggestedItem('First', ['garden']);
  await moveToLibrary(context, [item.id]);
  await core.enableAi();
  await core.captureText('Second');
  await core.runJobs();
  expect(await core.getItemState(item)).toEqual({ status: 'library', tags: [], pending: ['garden'] });
  expect(await core.listTitles({ text: 'garden' })).toEqual([]);
  expect(await listTags(context)).toEqual([]);
  expect(core.network.requests.map(readAiInput)).toMatchObject([{ existingTags: [] }]);
});

test('accepting makes a searchable tag with origin "ai", and Undo makes it pending again', async () => {
  const item = await captureSuggestedItem('First', ['garden', 'seeds']);
  const { undoSteps } = await acceptSuggestions(context, [item.id], ['garden']);
  expect(await getItems(context, [item.id])).toMatchObject([
    { status: 'queued', tags: [{ name: 'garden', origin: 'ai' }], suggestions: [{ name: 'seeds' }] },
  ]);
  expect(await core.listTitles({ text: 'garden' })).toEqual(['First']);
  await undoChanges(context, undoSteps);
  expect(await core.getItemState(item)).toMatchObject({ tags: [], pending: ['garden', 'seeds'] });
  expect(await listTags(context)).toEqual([]);
});

test('a batch adds each name only where it is pending', async () => {
  const items = [
    await captureSuggestedItem('First', ['a', 'b']),
    await captureSuggestedItem('Second', ['b']),
    await core.captureText('Third'),
  ];
  expect(
    await acceptSuggestions(
      context,
      items.map(({ id }) => id),
      ['a', 'b', 'c'],
    ),
  ).toMatchObject({ changedItemCount: 2, fullItemCount: 0 });
  expect(await Promise.all(items.map(core.getItemState))).toMatchObject([
    { tags: ['a', 'b'] },
    { tags: ['b'] },
    { tags: [] },
  ]);
});

test('the most confident suggestion becomes the 20th tag, and the rest are reported', async () => {
  const item = await captureSuggestedItem(
    'First',
    ['z', 'a', 'b'],
    Array.from({ length: 19 }, (_, index) => `tag ${index}`),
  );
  expect(await acceptSuggestions(context, [item.id], ['a', 'b', 'z'])).toMatchObject({
    changedItemCount: 1,
    omittedNames: ['a', 'b'],
    fullItemCount: 1,
  });
  expect(await core.getItemState(item)).toMatchObject({ pending: ['a', 'b'] });
});

test('a dismissed suggestion does not return in any spelling, and at most five are pending', async () => {
  const item = await captureSuggestedItem('First', ['to-do', 'a']);
  await dismissSuggestion(context, [item.id], 'to-do');
  await suggestNames(item, ['to-do', 'todo', 'b', 'c']);
  await suggestNames(item, ['d', 'e', 'f']);
  expect((await core.getItemState(item)).pending.sort()).toEqual(['a', 'b', 'c', 'd', 'e']);
});

test('a variant takes the spelling of an existing tag, or else of another pending suggestion', async () => {
  await captureSuggestedItem('First', ['road trip'], ['café']);
  const item = await captureSuggestedItem('Second', ['cafe', 'road-trip', 'roadtrip']);
  expect(await core.getItemState(item)).toMatchObject({ pending: ['café', 'road trip'] });
});

test('a tag that the item has is not suggested', async () => {
  const item = await captureSuggestedItem('First', ['cafe', 'paris'], ['café']);
  expect(await core.getItemState(item)).toMatchObject({ tags: ['café'], pending: ['paris'] });
});
