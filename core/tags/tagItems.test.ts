import { assertInvariants } from '../../tests/support/invariants';
import { createTagNames, openTestCore, type TestCore } from '../../tests/support/testCore';
import { addTags, removeTags } from './tagItems';
import { listTags } from './tagRows';

let core: TestCore;
beforeEach(async () => {
  core = await openTestCore();
});

test('every spelling of a name gives one tag', async () => {
  const itemIds = await core.captureTexts('a');
  for (const name of ['#expo26', '##Expo26', ' expo26 ']) await addTags(core.context, itemIds, [name]);
  expect(await listTags(core.context)).toMatchObject([{ name: 'expo26', itemCount: 1 }]);
});

test.each([
  'c++',
  'c#',
  'to read',
  '2026',
  '007',
  '🍕',
  '🇵🇹',
  '旅行',
  '여행',
  'سفر',
  'यात्रा',
  'счёт',
  'o"neil',
  'a/b',
])('the tag %s filters and is found by its name', async (name) => {
  const [taggedId] = await core.captureTexts('tagged', 'other');
  await addTags(core.context, [taggedId], [name]);
  expect(await core.getTagNames(taggedId)).toEqual([name]);
  expect(await core.listTitles({ tagIds: [await core.getTagId(name)] })).toEqual(['tagged']);
  expect(await core.listTitles({ text: name })).toEqual(['tagged']);
});

test('refuses a name of 41 characters and adds the others', async () => {
  const itemIds = await core.captureTexts('a');
  const result = await addTags(core.context, itemIds, [`${'x'.repeat(41)}, ${'y'.repeat(40)}`]);
  expect(result).toMatchObject({ tooLongNames: ['x'.repeat(41)], changedItemCount: 1 });
  expect(await listTags(core.context)).toMatchObject([{ name: 'y'.repeat(40) }]);
});

test('a batch applies what fits and reports the rest', async () => {
  const [crowdedId, emptyId] = await core.captureTexts('crowded', 'empty');
  await addTags(core.context, [crowdedId], createTagNames(19));
  expect(await addTags(core.context, [crowdedId, emptyId], ['first', 'second', 'tag0'])).toMatchObject({
    changedItemCount: 2,
    omittedNames: ['second'],
    fullItemCount: 1,
  });
  expect(await core.getTagNames(crowdedId)).toHaveLength(20);
  expect(await core.getTagNames(emptyId)).toEqual(['first', 'second', 'tag0']);
  await assertInvariants(core.context);
});

test('a long pasted list creates no unused tag, and reports no name that the item has', async () => {
  const itemIds = await core.captureTexts('a');
  await addTags(core.context, itemIds, ['kept']);
  const names = createTagNames(5000);
  core.executedStatements.length = 0;
  const result = await addTags(core.context, itemIds, [...names, 'kept']);
  expect(core.executedStatements.length).toBeLessThan(200);
  expect(result).toMatchObject({ omittedNames: names.slice(19), fullItemCount: 1 });
  expect(await listTags(core.context)).toHaveLength(20);
});

test('creates no tag for an item that no longer exists', async () => {
  expect(await addTags(core.context, ['unknown'], ['a'])).toMatchObject({
    changedItemCount: 0,
    omittedNames: [],
  });
  expect(await listTags(core.context)).toEqual([]);
});

test('typing a suggested name resolves the suggestion', async () => {
  const [itemId] = await core.captureTexts('a');
  await core.addSuggestion(itemId, 'bills');
  await addTags(core.context, [itemId], ['Bills']);
  expect(await core.getItem(itemId)).toMatchObject({
    tags: [{ name: 'bills', origin: 'user' }],
    suggestions: [],
  });
});

test('removing a tag counts only the items that had it, and keeps the tag', async () => {
  const itemIds = await core.captureTexts('a', 'b');
  await addTags(core.context, [itemIds[0]], ['travel']);
  const result = await removeTags(core.context, itemIds, [await core.getTagId('travel')]);
  expect(result.changedItemCount).toBe(1);
  expect(await core.listTitles({ isUntagged: true })).toEqual(['a', 'b']);
  expect(await listTags(core.context)).toMatchObject([{ name: 'travel', itemCount: 0 }]);
});

test('consecutive new tags have different colours', async () => {
  await addTags(core.context, await core.captureTexts('a'), createTagNames(8));
  expect(new Set((await listTags(core.context)).map(({ color }) => color)).size).toBe(8);
});
