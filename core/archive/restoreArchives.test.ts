import { readFileSync, rmSync } from 'node:fs';
import { exportLibrary, limitDiskSpace, readFileBytes } from '../../tests/archive/archiveSupport';
import { readLibrarySnapshot } from '../../tests/archive/librarySnapshot';
import { assertInvariants } from '../../tests/support/invariants';
import { createUrlList, openTestCore, PNG_SIGNATURE, type TestCore } from '../../tests/support/testCore';
import { saveAiSettings } from '../ai/aiSettings';
import { renameBundle } from '../bundles/editBundle';
import { deleteItems } from '../items/deleteItems';
import { moveToLibrary } from '../items/moveItems';
import { listItemIds } from '../items/readItems';
import { updateItem } from '../items/updateItem';
import { deleteAllData } from '../storage/deleteAllData';
import { deleteTags, renameTag, setTagColor } from '../tags/manageTags';
import { addTags } from '../tags/tagItems';
import { listTags } from '../tags/tagRows';
import { importFile, importFiles } from './importFile';

let source: TestCore;
let target: TestCore;

beforeEach(async () => {
  source = await openTestCore();
  target = await openTestCore();
});

const getFileUrl = async (core: TestCore, itemId: string) => new URL((await core.getItem(itemId)).fileUri);

describe('merging', () => {
  test('never overwrites a stored item, and does not bring back its deleted tag', async () => {
    const { id } = await source.captureFile('ticket.txt', 'seat 12');
    await addTags(source.context, [id], ['travel']);
    const { archive } = await exportLibrary(source);
    await updateItem(source.context, id, { title: 'Edited', note: 'later' });
    await deleteTags(source.context, [await source.getTagId('travel')]);
    await moveToLibrary(source.context, [id]);
    const expected = await readLibrarySnapshot(source.context);

    expect(await importFile(source.context, archive)).toMatchObject({ importedCount: 0, skippedCount: 1 });
    expect(await readLibrarySnapshot(source.context)).toEqual(expected);
  });

  test('uses a stored tag of the same name and keeps its colour', async () => {
    await addTags(source.context, await source.captureTexts('first'), ['travel']);
    await addTags(target.context, await target.captureTexts('second'), ['travel']);
    await setTagColor(target.context, await target.getTagId('travel'), 'purple');
    await importFile(target.context, (await exportLibrary(source)).archive);
    expect(await listTags(target.context)).toMatchObject([{ name: 'travel', color: 'purple', itemCount: 2 }]);
  });

  test('follows a tag that was renamed after the export, also onto a pending suggestion', async () => {
    const itemIds = await source.captureTexts('first', 'second');
    await addTags(source.context, itemIds, ['trip']);
    await source.addSuggestion(itemIds[0], 'travel');
    const { archive } = await exportLibrary(source);
    await deleteItems(source.context, [itemIds[0]]);
    await renameTag(source.context, await source.getTagId('trip'), 'travel');
    await importFile(source.context, archive);
    expect(await listTags(source.context)).toMatchObject([{ name: 'travel', itemCount: 2 }]);
    await assertInvariants(source.context);
  });

  test('returns a deleted member to its bundle, which was renamed and moved since', async () => {
    const [first, second] = await source.captureItems({ text: createUrlList(2) });
    const { archive } = await exportLibrary(source);
    await deleteItems(source.context, [first.id]);
    await renameBundle(source.context, second.bundleId, 'Lisbon');
    await moveToLibrary(source.context, [second.id]);

    await importFile(source.context, archive);

    expect(await source.getItem(first.id)).toMatchObject({ bundleTitle: 'Lisbon', status: 'library' });
    expect(await listItemIds(source.context)).toEqual([first.id, second.id]);
    await assertInvariants(source.context);
  });

  test('keeps the order of more than one batch when their row ids are in use', async () => {
    await source.captureText(createUrlList(400));
    await target.captureText(createUrlList(300));
    const expected = await listItemIds(source.context);
    await importFile(target.context, (await exportLibrary(source)).archive);
    expect((await listItemIds(target.context)).filter((id) => expected.includes(id))).toEqual(expected);
  });

  test('takes an item from the later of two exports', async () => {
    const [id] = await source.captureTexts('Earlier title');
    const earlierExport = await exportLibrary(source);
    await updateItem(source.context, id, { title: 'Later title' });
    const clock = jest.spyOn(Date, 'now').mockReturnValue(new Date().getTime() + 60_000);
    const laterExport = await exportLibrary(source).finally(() => clock.mockRestore());
    await importFiles(target.context, [earlierExport.archive, laterExport.archive]);
    expect(await target.listTitles()).toEqual(['Later title']);
  });

  test('brings back the missing file of a stored item, and then reads it', async () => {
    const { id } = await source.captureFile('ticket.txt', 'platform 9');
    const { archive } = await exportLibrary(source);
    rmSync(await getFileUrl(source, id));
    await source.runJobs();
    await updateItem(source.context, id, { title: 'Edited' });

    const result = await importFile(source.context, archive);

    expect(result).toMatchObject({ importedCount: 0, skippedCount: 1, repairedCount: 1 });
    expect(readFileSync(await getFileUrl(source, id), 'utf8')).toBe('platform 9');
    await source.runJobs();
    expect(await source.listTitles({ text: 'platform' })).toEqual(['Edited']);
    await assertInvariants(source.context);
  });
});

test('restored items regain thumbnails and pending extraction, and are not sent to AI', async () => {
  const image = await source.captureFile('photo.png', PNG_SIGNATURE);
  await source.runJobs();
  await source.captureFile('pending.txt', 'invoice 4471');
  await saveAiSettings(target.context, { provider: 'openai', apiKey: 'key', autoSort: true });

  await importFile(target.context, (await exportLibrary(source)).archive);
  await target.runJobs();

  expect(await target.getItem(image.id)).toMatchObject({ hasThumbnail: true, status: 'queued' });
  expect(await target.listTitles({ text: '4471' })).toEqual(['pending.txt']);
  expect(target.network.requests).toEqual([]);
});

describe('an export in parts', () => {
  const content = Buffer.alloc(150_000, 'video');
  let itemId: string;
  let video, parts;

  beforeEach(async () => {
    itemId = (await source.captureFile('video.mp4', content)).id;
    for (const name of ['a.txt', 'b.txt']) await source.captureFile(name, name);
    const partLimits = { maxBytes: 100_000, maxFileCount: 1 };
    [video, ...parts] = (await exportLibrary(source, { partLimits })).pickedFiles;
  });

  test('names the parts that were not picked', async () => {
    const result = await importFiles(target.context, [parts[1], video]);
    expect(result).toMatchObject({ importedCount: 1, omittedPartNumbers: [1, 3], refusedFiles: [] });
  });

  test('finds a renamed large file by its checksum', async () => {
    const otherFile = target.createSharedFile('video.mp4', Buffer.alloc(content.length));
    await importFiles(target.context, [otherFile, { ...video, name: 'video (1).mp4' }, ...parts]);
    expect(readFileSync(await getFileUrl(target, itemId)).equals(content)).toBe(true);
  });

  test('reports a large file that was not picked, and takes it in a later restore', async () => {
    expect(await importFiles(target.context, parts)).toMatchObject({ missingTitles: ['video.mp4'] });
    expect(await importFiles(target.context, [parts[0], video])).toMatchObject({ repairedCount: 1 });
    await assertInvariants(target.context);
  });

  test('is refused as a whole when one part is truncated', async () => {
    const truncatedPart = target.createSharedFile('part-3.zip', readFileBytes(parts[2]).subarray(0, 500));
    const result = importFiles(target.context, [parts[0], parts[1], truncatedPart]);
    await expect(result).rejects.toThrow('“part-3.zip” is incomplete or damaged');
    expect(await target.listTitles()).toEqual([]);
  });
});

describe('an interrupted restore', () => {
  let archive;

  beforeEach(async () => {
    await source.captureText(createUrlList(260));
    for (const name of ['a.bin', 'b.bin']) await source.captureFile(name, Buffer.alloc(300_000, name));
    ({ archive } = await exportLibrary(source));
  });

  async function expectResumable(storedCount: number) {
    expect(target.listStoredFiles()).toEqual([]);
    await assertInvariants(target.context);
    const result = await importFile(target.context, archive);
    expect(result).toMatchObject({ importedCount: 262 - storedCount, skippedCount: storedCount });
    expect(await readLibrarySnapshot(target.context)).toEqual(await readLibrarySnapshot(source.context));
  }

  test('keeps whole batches after a cancellation', async () => {
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };
    const result = await importFile(target.context, archive, options);
    expect(result).toMatchObject({ importedCount: 250, isCancelled: true });
    await expectResumable(250);
  });

  test('leaves no partial file on a full disk', async () => {
    const removeLimit = limitDiskSpace(target, 400_000);
    await expect(importFile(target.context, archive)).rejects.toThrow('ran out of storage');
    removeLimit();
    await expectResumable(250);
  });

  test('commits no row without its file after a read error', async () => {
    const { files } = target.context.services;
    const reader = await files.openReader(archive.uri);
    const fileOffset = readFileBytes(archive).indexOf('b.binb.bin') + 'b.bin'.length;
    const readRange = (offset, length) =>
      offset === fileOffset ? Promise.reject(new Error('EIO')) : reader.readRange(offset, length);
    jest.spyOn(files, 'openReader').mockResolvedValueOnce({ ...reader, readRange });
    await expect(importFile(target.context, archive)).rejects.toThrow('couldn’t be read');
    await expectResumable(250);
  });

  test('does not start with too little free space', async () => {
    jest.spyOn(target.context.services.files, 'getFreeBytes').mockResolvedValueOnce(500_000);
    await expect(importFile(target.context, archive)).rejects.toThrow('isn’t enough storage');
    await expectResumable(0);
  });

  test('stops when all data is deleted', async () => {
    let deletion;
    const onProgress = () => (deletion ??= deleteAllData(target.context));
    expect(await importFile(target.context, archive, { onProgress })).toMatchObject({ isCancelled: true });
    await deletion;
    await expectResumable(0);
  });
});
