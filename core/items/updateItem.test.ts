import { openTestCore, type TestCore } from '../../tests/support/testCore';
import { findRowIds } from '../db/rowIds';
import { updateItem, writeItemTitle } from './updateItem';

let core: TestCore;
let itemId: string;
beforeEach(async () => {
  core = await openTestCore();
  [itemId] = await core.captureTexts('draft https://example.com/lentils');
});

test('search follows an edit, and a link stays findable by its URL', async () => {
  await updateItem(core.context, itemId, { title: 'Soup' });
  await updateItem(core.context, itemId, { note: 'Needs cumin' });
  expect(await core.listTitles({ text: 'soup cumin lentils' })).toEqual(['Soup']);
  expect(await core.listTitles({ text: 'draft' })).toEqual([]);
});

test('a blank title is ignored and a blank note is saved', async () => {
  await updateItem(core.context, itemId, { title: ' ', note: '' });
  expect(await core.getItem(itemId)).toMatchObject({ title: 'https://example.com/lentils', note: '' });
});

test('the limits never split an emoji', async () => {
  await updateItem(core.context, itemId, { title: `${'a'.repeat(199)}👍🏽`, note: `${'b'.repeat(1998)}👩‍👩‍👧` });
  expect(await core.getItem(itemId)).toMatchObject({ title: 'a'.repeat(199), note: 'b'.repeat(1998) });
});

test.each([
  [{ title: 'My title' }, 'My title'],
  [{ title: 'https://example.com/lentils', note: 'Only the note changed' }, 'Page title'],
])('after the edit %j, a fetched page title gives %j', async (changes, expected) => {
  await updateItem(core.context, itemId, changes);
  await core.context.database.runWrite(async (sql) => {
    const [rowId] = await findRowIds(sql, 'item', [itemId]);
    await writeItemTitle(sql, rowId, 'Page title', 'page');
  });
  expect(await core.listTitles()).toEqual([expected]);
});

test('an edit of a deleted item does nothing', async () => {
  await updateItem(core.context, 'unknown', { title: 'Late' });
  expect(await core.listTitles({ text: 'late' })).toEqual([]);
});
