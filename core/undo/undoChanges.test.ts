import { assertInvariants } from '../../tests/support/invariants';
import { createTagNames, createUrlList, openTestCore, type TestCore } from '../../tests/support/testCore';
import { deleteItems } from '../items/deleteItems';
import { moveToLibrary } from '../items/moveItems';
import { getItems, listItemIds } from '../items/readItems';
import { deleteTags } from '../tags/manageTags';
import { addTags, removeTags } from '../tags/tagItems';
import { listTags } from '../tags/tagRows';
import { undoChanges } from './undoChanges';

let core: TestCore;
let itemIds: string[];
let tagId: string;

beforeEach(async () => {
  core = await openTestCore();
  itemIds = await core.captureTexts('a', 'b', createUrlList(2));
  await addTags(core.context, [itemIds[0]], ['existing']);
  tagId = await core.getTagId('existing');
});

const readLibrary = async () => ({
  items: await getItems(core.context, await listItemIds(core.context)),
  tags: await listTags(core.context),
});

test('concatenated steps restore tags, their origins, suggestions and status exactly', async () => {
  await core.queryColumn(`UPDATE item_tag SET origin = 'ai'`);
  await core.addSuggestion(itemIds[1], 'new');
  await moveToLibrary(core.context, [itemIds[0]]);
  const expected = await readLibrary();
  const results = [
    await addTags(core.context, itemIds, ['existing', 'new']),
    await removeTags(core.context, itemIds, [tagId]),
    await moveToLibrary(core.context, itemIds),
  ];
  await undoChanges(
    core.context,
    results.flatMap(({ undoSteps }) => undoSteps),
  );
  expect(await readLibrary()).toEqual(expected);
  await assertInvariants(core.context);
});

test('keeps a new tag that another item has gained since', async () => {
  const { undoSteps } = await addTags(core.context, [itemIds[0]], ['new']);
  await addTags(core.context, [itemIds[1]], ['new']);
  await undoChanges(core.context, undoSteps);
  expect(await core.listTitles({ text: 'new' })).toEqual(['b']);
});

test.each([
  ['the item was deleted', () => deleteItems(core.context, itemIds)],
  ['the tag was deleted', () => deleteTags(core.context, [tagId])],
  ['the item reached the tag limit', () => addTags(core.context, itemIds, createTagNames(20))],
])('does not restore a removed tag after %s', async (_, changeLibrary) => {
  const { undoSteps } = await removeTags(core.context, itemIds, [tagId]);
  await changeLibrary();
  const expected = await readLibrary();
  await undoChanges(core.context, undoSteps);
  expect(await readLibrary()).toEqual(expected);
  await assertInvariants(core.context);
});
