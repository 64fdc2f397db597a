import { rmSync } from 'node:fs';
import { openTestCore, type TestCore } from '../../tests/support/testCore';
import { deleteItems } from './deleteItems';
import { moveToLibrary } from './moveItems';
import { getItems, listItemIds } from './readItems';

let core: TestCore;
beforeEach(async () => {
  core = await openTestCore();
});

/** For each item in capture order, the index of its original, or -1. */
async function listOriginalIndexes() {
  await core.runJobs();
  const itemIds = await listItemIds(core.context);
  return (await getItems(core.context, itemIds)).map(({ duplicateOfId }) => itemIds.indexOf(duplicateOfId));
}

test('flags files with the same bytes, and not a file that differs in its last byte', async () => {
  for (const [index, lastByte] of [...'aba'].entries())
    await core.captureFile(`${index}.bin`, 'x'.repeat(100_000) + lastByte);
  expect(await listOriginalIndexes()).toEqual([-1, -1, 0]);
});

test('reads no file until another has its size', async () => {
  await core.captureFile('a.bin', 'same');
  await core.captureFile('b.bin', 'longer');
  await core.runJobs();
  expect(await core.queryColumn('SELECT content_key FROM item')).toEqual([null, null]);
  await core.captureFile('c.bin', 'same');
  expect(await listOriginalIndexes()).toEqual([-1, -1, 0]);
});

test('flags equal texts and equal links', async () => {
  await core.captureTexts(
    'one',
    'two',
    'one',
    'https://example.com/a',
    'https://example.com/a/?utm_medium=x',
  );
  expect(await listOriginalIndexes()).toEqual([-1, -1, 0, -1, 3]);
});

test('flags neither empty files nor missing ones', async () => {
  for (const name of ['a', 'b']) {
    await core.captureFile(name, '');
    rmSync(new URL((await core.getItem((await core.captureFile(name, name)).id)).fileUri));
  }
  expect(await listOriginalIndexes()).toEqual([-1, -1, -1, -1]);
});

test('a library item is the original, and the flag goes with it', async () => {
  const [, secondId] = await core.captureTexts('same', 'same');
  await moveToLibrary(core.context, [secondId]);
  expect(await listOriginalIndexes()).toEqual([1, -1]);
  await deleteItems(core.context, [secondId]);
  expect(await listOriginalIndexes()).toEqual([-1]);
});
