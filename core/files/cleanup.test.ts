import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { openTestCore, type TestCore } from '../../tests/support/testCore';
import { CACHE_LIFETIME_MS, removeStaleFiles } from './cleanup';
import { reserveItemFiles } from './journal';

let core: TestCore;
beforeEach(async () => {
  core = await openTestCore();
});

function createFile(relativePath: string) {
  const path = join(core.dataDirectory, relativePath);
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, '');
  return relativePath;
}

const reserveInEarlierProcess = (itemIds: string[]) =>
  reserveItemFiles({ ...core.context, processId: 'earlier' }, itemIds);

test('removes an interrupted capture, and neither one in flight nor a file that no row names', async () => {
  await reserveInEarlierProcess(['interrupted']);
  await reserveItemFiles(core.context, ['in-flight']);
  createFile('documents/items/interrupted/partial');
  const expected = ['documents/items/in-flight/partial', 'documents/items/unknown/original.pdf'].map(
    createFile,
  );
  await removeStaleFiles(core.context);
  expect(core.listStoredFiles()).toEqual(expected);
});

test('keeps the file of a stored item whose id is in the journal', async () => {
  const { id, uri } = await core.captureFile('a.txt', 'a');
  await reserveInEarlierProcess([id]);
  await removeStaleFiles(core.context);
  expect(core.listStoredFiles()).toEqual([`documents/${uri}`]);
});

test('a directory that cannot be removed holds up no other, and is tried again', async () => {
  const itemIds = Array.from({ length: 120 }, (_, index) => `item-${1000 + index}`);
  const [lockedPath] = itemIds.map((itemId) => createFile(`documents/items/${itemId}/original`));
  await reserveInEarlierProcess(itemIds);
  jest.spyOn(core.context.services.files, 'deletePath').mockRejectedValueOnce(new Error('EBUSY'));
  await removeStaleFiles(core.context);
  expect(core.listStoredFiles()).toEqual([lockedPath]);
  await removeStaleFiles(core.context);
  expect(core.listStoredFiles()).toEqual([]);
});

test('removes shared copies after a day, and the job files of earlier processes', async () => {
  const expiredTime = Date.now() - CACHE_LIFETIME_MS - 1;
  [
    `cache/outgoing/a/${expiredTime}/a.pdf`,
    `cache/outgoing/b/${expiredTime}/b.pdf`,
    'cache/jobs/earlier/1/page.jpg',
  ].forEach(createFile);
  const expected = [
    `cache/jobs/${core.context.processId}/1/page.jpg`,
    `cache/outgoing/a/${Date.now()}/a.pdf`,
  ].map(createFile);
  await removeStaleFiles(core.context);
  expect(core.listStoredFiles()).toEqual(expected);
});
