import { readFileSync, rmSync } from 'node:fs';
import { assertInvariants } from '../../tests/support/invariants';
import { createTagNames, openTestCore, PNG_SIGNATURE, type TestCore } from '../../tests/support/testCore';
import { getItemDirectory } from '../files/locations';
import { addTags } from '../tags/tagItems';
import { mergeDuplicate } from './mergeDuplicate';
import { moveToLibrary } from './moveItems';
import { getItems } from './readItems';
import { updateItem } from './updateItem';

let core: TestCore;
let firstId: string;
let secondId: string;

beforeEach(async () => {
  core = await openTestCore();
  firstId = (await core.captureFile('first.png', PNG_SIGNATURE)).id;
  secondId = (await core.captureFile('second.png', PNG_SIGNATURE)).id;
  await core.runJobs();
});

async function editItem(itemId: string, { tags = [], ...changes }) {
  await updateItem(core.context, itemId, changes);
  await addTags(core.context, [itemId], tags);
}

test('leaves one item with the tags of both and no suggestion for them', async () => {
  await editItem(firstId, { tags: ['a', 'b'] });
  await editItem(secondId, { tags: ['b', 'c'] });
  await core.addSuggestion(firstId, 'c');
  expect(await mergeDuplicate(core.context, secondId)).toBe(firstId);
  expect(await core.listTitles()).toEqual(['first.png']);
  expect(await core.getTagNames(firstId)).toEqual(['a', 'b', 'c']);
  expect(await core.getItem(firstId)).toMatchObject({ suggestions: [], duplicateOfId: null });
  await assertInvariants(core.context);
});

test.each([
  [{ note: 'one' }, { note: 'two' }, { note: 'one\n\ntwo' }],
  [{ note: 'one' }, { note: 'one' }, { note: 'one' }],
  [{ note: 'one' }, { note: 'one\ntwo' }, { note: 'one\ntwo' }],
  [{ note: 'unpaid' }, { note: 'paid' }, { note: 'unpaid\n\npaid' }],
  [{}, { title: 'Lease' }, { title: 'Lease', note: '' }],
  [{ title: 'Lease' }, { title: 'Lease' }, { title: 'Lease', note: '' }],
  [{ title: 'Lease' }, { title: 'Contract' }, { title: 'Lease', note: 'Contract' }],
])('merges %j and %j into %j', async (firstChanges, secondChanges, expected) => {
  await editItem(firstId, firstChanges);
  await editItem(secondId, secondChanges);
  await mergeDuplicate(core.context, secondId);
  expect(await core.getItem(firstId)).toMatchObject(expected);
  await assertInvariants(core.context);
});

test('keeps library status when only the newer item has it', async () => {
  await moveToLibrary(core.context, [secondId]);
  expect(await mergeDuplicate(core.context, firstId)).toBe(secondId);
  expect(await getItems(core.context, [firstId, secondId])).toMatchObject([{ status: 'library' }]);
});

test('keeps a readable file and a thumbnail when the original’s files are gone', async () => {
  rmSync(new URL(getItemDirectory(core.context.services.files, firstId)), { recursive: true });
  await mergeDuplicate(core.context, secondId);
  expect(readFileSync(new URL((await core.getItem(firstId)).fileUri))).toEqual(PNG_SIGNATURE);
  await core.runJobs();
  await assertInvariants(core.context);
});

test.each([
  [{ tags: createTagNames(20) }, { tags: ['extra'] }, '21 tags'],
  [{ note: 'a'.repeat(1500) }, { note: 'b'.repeat(1500) }, '2,000 characters'],
])(
  'changes nothing when the result would pass a limit (%#)',
  async (firstChanges, secondChanges, message) => {
    await editItem(firstId, firstChanges);
    await editItem(secondId, secondChanges);
    const items = await getItems(core.context, [firstId, secondId]);
    await expect(mergeDuplicate(core.context, secondId)).rejects.toThrow(message);
    expect(await getItems(core.context, [firstId, secondId])).toEqual(items);
    await assertInvariants(core.context);
  },
);

test('does nothing for an original, or for an item that is already merged', async () => {
  expect(await mergeDuplicate(core.context, firstId)).toBeNull();
  await mergeDuplicate(core.context, secondId);
  expect(await mergeDuplicate(core.context, secondId)).toBeNull();
});

test('a link whose fetch failed takes the duplicate’s page title and text', async () => {
  const original = await core.captureText('https://example.com/soup');
  await core.runJobs();
  core.network.setHandler(
    () => new Response('<title>Bean stew</title><p>Add cumin', { headers: { 'content-type': 'text/html' } }),
  );
  const duplicate = await core.captureText('https://example.com/soup/');
  await core.runJobs();
  await mergeDuplicate(core.context, duplicate.id);
  expect(await core.getItem(original.id)).toMatchObject({ extractionState: 'done', extractionReason: null });
  expect(await core.listTitles({ text: 'cumin' })).toEqual(['Bean stew']);
});
