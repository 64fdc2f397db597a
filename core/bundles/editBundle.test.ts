import { assertInvariants } from '../../tests/support/invariants';
import { openTestCore, type TestCore } from '../../tests/support/testCore';
import { deleteItems } from '../items/deleteItems';
import { moveToLibrary } from '../items/moveItems';
import { updateItem } from '../items/updateItem';
import { getEntry } from '../search/listEntries';
import { addTags } from '../tags/tagItems';
import { removeFromBundle, renameBundle } from './editBundle';

let core: TestCore;
let memberIds: string[];
let bundleId: string;

beforeEach(async () => {
  core = await openTestCore();
  const items = await core.captureItems({
    files: ['a', 'b', 'c'].map((name) => core.createSharedFile(name, name)),
  });
  memberIds = items.map(({ id }) => id);
  bundleId = items[0].bundleId;
});

test('the "+N" title follows the first member and the member count', async () => {
  expect(await core.listTitles()).toEqual(['a +2']);
  await updateItem(core.context, memberIds[0], { title: 'Lease' });
  expect(await core.listTitles()).toEqual(['Lease +2']);
  await deleteItems(core.context, [memberIds[0]]);
  expect(await core.listTitles()).toEqual(['b +1']);
  await removeFromBundle(core.context, [memberIds[1]]);
  expect(await core.listTitles()).toEqual(['b', 'c']);
});

test('the "+N" suffix fits the title limit', async () => {
  await updateItem(core.context, memberIds[0], { title: '😀'.repeat(200) });
  expect(await core.listTitles()).toEqual([`${'😀'.repeat(197)} +2`]);
});

test('an edited title survives changes to the members, until it is cleared', async () => {
  await core.captureText('m');
  await renameBundle(core.context, bundleId, ' Porto ');
  await deleteItems(core.context, [memberIds[0]]);
  expect(await core.listTitles({}, 'title')).toEqual(['m', 'Porto']);
  await renameBundle(core.context, bundleId, ' ');
  expect(await core.listTitles({}, 'title')).toEqual(['b +1', 'm']);
});

test('saving the derived title unchanged keeps it derived', async () => {
  await renameBundle(core.context, bundleId, 'a +2');
  await deleteItems(core.context, [memberIds[2]]);
  expect(await core.listTitles()).toEqual(['a +1']);
});

test('an edited title finds the current members', async () => {
  await renameBundle(core.context, bundleId, 'Porto');
  await removeFromBundle(core.context, [memberIds[1]]);
  expect(await core.listTitles({ text: 'porto' })).toEqual(['a', 'c']);
  await renameBundle(core.context, bundleId, '');
  expect(await core.listTitles({ text: 'porto' })).toEqual([]);
});

test('shared tags are those that every member has', async () => {
  await addTags(core.context, memberIds, ['shared']);
  await addTags(core.context, memberIds.slice(0, 2), ['partial']);
  expect(await getEntry(core.context, bundleId)).toMatchObject({
    bundle: { sharedTags: [{ name: 'shared' }] },
  });
});

test('ungrouping keeps the items with their status and tags', async () => {
  await addTags(core.context, memberIds, ['trip']);
  await moveToLibrary(core.context, memberIds);
  await removeFromBundle(core.context, memberIds);
  expect(await core.listTitles({ scope: 'library', tagIds: [await core.getTagId('trip')] })).toEqual([
    'a',
    'b',
    'c',
  ]);
  expect(await getEntry(core.context, bundleId)).toBeNull();
  await assertInvariants(core.context);
});

test('deleting the last member deletes the bundle', async () => {
  await deleteItems(core.context, memberIds.slice(1));
  expect(await getEntry(core.context, bundleId)).toMatchObject({ itemIds: [memberIds[0]] });
  await deleteItems(core.context, [memberIds[0]]);
  expect(await getEntry(core.context, bundleId)).toBeNull();
});
