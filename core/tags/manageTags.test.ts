import { assertInvariants } from '../../tests/support/invariants';
import { createTagNames, openTestCore, type TestCore } from '../../tests/support/testCore';
import { deleteTags, deleteUnusedTags, mergeTags, renameTag, setTagColor } from './manageTags';
import { addTags, removeTags } from './tagItems';
import { listTags } from './tagRows';

let core: TestCore;
let itemIds: string[];
let tripTagId: string;
let holidayTagId: string;

beforeEach(async () => {
  core = await openTestCore();
  itemIds = await core.captureTexts('a', 'b', 'c');
  await addTags(core.context, itemIds.slice(0, 2), ['trip']);
  await addTags(core.context, itemIds.slice(1), ['holiday']);
  [tripTagId, holidayTagId] = await Promise.all(['trip', 'holiday'].map(core.getTagId));
});

test('search follows a rename', async () => {
  expect(await renameTag(core.context, tripTagId, ' #Voyage ')).toEqual({
    outcome: 'renamed',
    name: 'voyage',
  });
  expect(await core.listTitles({ text: 'voy' })).toEqual(['a', 'b']);
  expect(await core.listTitles({ text: 'trip' })).toEqual([]);
});

test('a rename onto another tag reports the conflict and changes nothing', async () => {
  const tags = await listTags(core.context);
  expect(await renameTag(core.context, tripTagId, 'TRIP')).toMatchObject({ outcome: 'renamed' });
  expect(await renameTag(core.context, tripTagId, 'Holiday')).toMatchObject({
    outcome: 'conflict',
    existingTag: { id: holidayTagId },
  });
  expect(await listTags(core.context)).toEqual(tags);
});

test.each([
  [' # ', 'Give the tag a name.'],
  ['a, b', 'A tag name can’t contain a comma.'],
  ['x'.repeat(41), 'A tag can be up to 40 characters.'],
])('refuses the name %j', async (name, message) => {
  await expect(renameTag(core.context, tripTagId, name)).rejects.toThrow(message);
});

test('a merge gives each item the target once, also at the tag limit', async () => {
  await addTags(core.context, [itemIds[0]], createTagNames(19));
  await mergeTags(core.context, [tripTagId, holidayTagId], holidayTagId);
  expect(await core.listTitles({ tagIds: [holidayTagId] })).toEqual(['a', 'b', 'c']);
  expect(await core.getTagNames(itemIds[1])).toEqual(['holiday']);
  expect(await listTags(core.context)).toHaveLength(20);
  await assertInvariants(core.context);
});

test('a merge into a deleted tag keeps the sources', async () => {
  await deleteTags(core.context, [holidayTagId]);
  await expect(mergeTags(core.context, [tripTagId], holidayTagId)).rejects.toThrow('no longer exists');
  expect(await listTags(core.context)).toMatchObject([{ name: 'trip', itemCount: 2 }]);
});

test('a rename or a merge resolves a suggestion of the resulting name', async () => {
  for (const name of ['voyage', 'holiday', 'other']) await core.addSuggestion(itemIds[0], name);
  await renameTag(core.context, tripTagId, 'voyage');
  await mergeTags(core.context, [tripTagId], holidayTagId);
  expect((await core.getItem(itemIds[0])).suggestions).toMatchObject([{ name: 'other' }]);
});

test('deleting a tag keeps its items', async () => {
  await deleteTags(core.context, [tripTagId]);
  expect(await core.listTitles()).toEqual(['a', 'b', 'c']);
  expect(await core.listTitles({ isUntagged: true })).toEqual(['a']);
});

test('removes only unused tags', async () => {
  await removeTags(core.context, itemIds, [tripTagId]);
  expect(await deleteUnusedTags(core.context)).toEqual([tripTagId]);
  expect(await listTags(core.context)).toMatchObject([{ name: 'holiday' }]);
});

test('items show a changed colour', async () => {
  await setTagColor(core.context, tripTagId, 'teal');
  expect((await core.getItem(itemIds[0])).tags).toMatchObject([{ color: 'teal' }]);
});
