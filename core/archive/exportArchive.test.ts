import { readdirSync, rmSync } from 'node:fs';
import { pathToFileURL } from 'node:url';
import { strFromU8 } from 'fflate';
import JSZip from 'jszip';
import {
  exportLibrary,
  limitDiskSpace,
  parseRecords,
  readEntries,
  readFileBytes,
} from '../../tests/archive/archiveSupport';
import { createTemporaryDirectory, createUrlList, openTestCore } from '../../tests/support/testCore';
import { saveAiSettings } from '../ai/aiSettings';
import { CACHE_LIFETIME_MS, removeStaleFiles } from '../files/cleanup';
import { deleteItems } from '../items/deleteItems';
import { listItemIds } from '../items/readItems';
import { updateItem } from '../items/updateItem';
import { getPreference } from '../preferences';
import { addTags } from '../tags/tagItems';
import { exportArchive } from './exportArchive';
import { importFile } from './importFile';
import { TransferCancelledError } from './transfer';

afterEach(() => jest.restoreAllMocks());

const listFileNames = (archive) =>
  Object.keys(readEntries(archive)).filter((name) => name.startsWith('files/'));

test('stores files under readable, unique and portable names, with valid checksums', async () => {
  const core = await openTestCore();
  const titles = ['Receipt', 'receipt', '../../etc/passwd', 'CON', 'Café: 5*?', '...'];
  for (const [index, title] of titles.entries())
    await updateItem(core.context, (await core.captureFile('a.txt', 'x'.repeat(index))).id, { title });

  const { archive } = await exportLibrary(core);

  expect(archive.name).toMatch(/^tagnook-\d{4}-\d\d-\d\d-\d{6}\.zip$/);
  const zip = await JSZip.loadAsync(readFileBytes(archive), { checkCRC32: true });
  const entries = zip.file(/^files\//).map(async (entry) => [entry.name, await entry.async('string')]);
  expect(await Promise.all(entries)).toEqual(
    ['Receipt', 'receipt (2)', 'etc passwd', 'CON_', 'Café 5', 'Untitled'].map((stem, index) => [
      `files/${stem}.txt`,
      'x'.repeat(index),
    ]),
  );
});

test('writes links to bookmarks.html as text that an importer reads back', async () => {
  const core = await openTestCore();
  const link = await core.captureText('https://example.com/?a=1&copy=2');
  const changes = { title: '</A><script>alert("x")</script> & more', note: '<img src=x> &amp;' };
  await updateItem(core.context, link.id, changes);
  await addTags(core.context, [link.id], ['a"b', 'travel']);
  await core.captureText('Not a link');

  const html = strFromU8(readEntries((await exportLibrary(core)).archive)['bookmarks.html']);

  expect(html).toMatch(/^<!DOCTYPE NETSCAPE-Bookmark-file-1>/);
  expect(html).not.toMatch(/<script|<img/);
  const other = await openTestCore();
  await importFile(other.context, other.createSharedFile('bookmarks.html', html));
  expect(await Promise.all((await listItemIds(other.context)).map(other.getItem))).toMatchObject([
    {
      ...changes,
      uri: link.uri,
      createdAt: link.createdAt - (link.createdAt % 1000),
      tags: [{ name: 'a"b' }, { name: 'travel' }],
    },
  ]);
});

test('contains no API key or AI setting', async () => {
  const core = await openTestCore();
  const settings = {
    apiKey: 'secret-key-4471',
    baseUrl: 'https://private.example.com/v1',
    model: 'my-model',
  };
  await saveAiSettings(core.context, { provider: 'custom', ...settings });
  await core.captureText('Gate code');
  const content = Buffer.concat(Object.values(readEntries((await exportLibrary(core)).archive))).toString();
  expect(content).toContain('Gate code');
  for (const value of Object.values(settings)) expect(content).not.toContain(value);
});

test('reports a missing file and exports the rest', async () => {
  const core = await openTestCore();
  const missing = await core.captureFile('missing.txt', 'first');
  await core.captureFile('present.txt', 'second');
  rmSync(new URL((await core.getItem(missing.id)).fileUri));

  const { archive, ...result } = await exportLibrary(core);

  expect(result).toMatchObject({ itemCount: 2, missingTitles: ['missing.txt'] });
  expect(listFileNames(archive)).toEqual(['files/present.txt']);
  expect(parseRecords(readEntries(archive))[0]).toMatchObject({ title: 'missing.txt', file: null });
});

test('reports a file that cannot be read, and no record refers to its entry', async () => {
  const core = await openTestCore();
  await core.captureFile('unreadable.txt', 'first');
  await core.captureFile('present.txt', 'second');
  jest.spyOn(core.context.services.files, 'openReader').mockRejectedValueOnce(new Error('EIO'));
  const { archive, missingTitles } = await exportLibrary(core);
  expect(missingTitles).toEqual(['unreadable.txt']);
  expect(parseRecords(readEntries(archive)).map(({ file }) => file?.name)).toEqual([
    undefined,
    'present.txt',
  ]);
});

test('leaves out an item that is deleted while it runs', async () => {
  const core = await openTestCore();
  await core.captureFile('first.bin', Buffer.alloc(500_000));
  const { id } = await core.captureFile('second.txt', 'second');
  let deletion;
  const result = await exportLibrary(core, {
    onProgress: () => (deletion ??= deleteItems(core.context, [id])),
  });
  await deletion;
  expect(result).toMatchObject({ itemCount: 1, missingTitles: [] });
});

test('splits at the size limit, and puts a larger file beside the parts', async () => {
  const core = await openTestCore();
  const sizesByName = { 'a.bin': 60_000, 'b.bin': 30_000, 'video.mp4': 150_000, 'c.bin': 60_000 };
  for (const [name, size] of Object.entries(sizesByName))
    await core.captureFile(name, Buffer.alloc(size, name));

  const { pickedFiles } = await exportLibrary(core, { partLimits: { maxBytes: 100_000, maxFileCount: 10 } });

  const [video, ...parts] = pickedFiles;
  expect(video.name).toBe('video.mp4');
  expect(readFileBytes(video).equals(Buffer.alloc(150_000, 'video.mp4'))).toBe(true);
  expect(parts.map(({ name }) => name.replace(/.*-part/, ''))).toEqual(['-1-of-2.zip', '-2-of-2.zip']);
  expect(parts.map(listFileNames)).toEqual([['files/a.bin', 'files/b.bin'], ['files/c.bin']]);
  for (const part of parts) expect(readFileBytes(part).length).toBeLessThanOrEqual(100_000);
});

test('counts escaped text towards the size of a part', async () => {
  const core = await openTestCore();
  await core.captureTexts(...['a', 'b', 'c'].map((title) => `${title}\n${'\x01'.repeat(10_000)}`));
  const { files } = await exportLibrary(core, { partLimits: { maxBytes: 100_000, maxFileCount: 10 } });
  expect(files.map(({ sizeBytes }) => sizeBytes <= 100_000)).toEqual([true, true, true]);
});

test('writes each chunk before it reads the next, and reports rising progress', async () => {
  const core = await openTestCore();
  await core.captureFile('large.bin', Buffer.alloc(4_000_000, 1));
  await core.captureText(createUrlList(300));
  const { files } = core.context.services;
  const { openReader, openWriter } = files;
  let bufferedBytes = 0;
  let maxBufferedBytes = 0;
  files.openReader = async (uri) => {
    const reader = await openReader(uri);
    const readRange = (offset, length) => {
      maxBufferedBytes = Math.max(maxBufferedBytes, (bufferedBytes += length));
      return reader.readRange(offset, length);
    };
    return { ...reader, readRange };
  };
  files.openWriter = async (uri) => {
    const { writeChunk, close } = await openWriter(uri);
    return { close, writeChunk: (bytes) => writeChunk(bytes).then(() => (bufferedBytes -= bytes.length)) };
  };
  const fractions = [];

  const { itemCount } = await exportLibrary(core, { onProgress: (fraction) => fractions.push(fraction) });

  expect(itemCount).toBe(301);
  expect(maxBufferedBytes).toBeGreaterThan(0);
  expect(maxBufferedBytes).toBeLessThanOrEqual(256 * 1024);
  expect(fractions).toEqual([...new Set(fractions)].sort());
  expect(fractions.at(-1)).toBe(1);
});

test('keeps only the latest export in the cache, for one day', async () => {
  const core = await openTestCore();
  const clock = jest.spyOn(Date, 'now').mockReturnValue(1.8e12);
  await exportArchive(core.context);
  clock.mockReturnValue(1.8e12 + 5000);
  await exportArchive(core.context);
  expect(core.listStoredFiles()).toEqual([expect.stringContaining('cache/outgoing/export/1800000005000/')]);
  expect(getPreference(core.context, 'lastExportAt')).toBe(1.8e12 + 5000);

  clock.mockReturnValue(1.8e12 + 6000 + CACHE_LIFETIME_MS);
  await removeStaleFiles(core.context);
  expect(core.listStoredFiles()).toEqual([]);
});

describe('a failed export leaves no file and is not recorded', () => {
  async function expectFailure(prepareFailure, expectedError) {
    const core = await openTestCore();
    for (const name of ['a.bin', 'b.bin', 'c.bin']) await core.captureFile(name, Buffer.alloc(300_000, name));
    const directory = createTemporaryDirectory();
    const result = exportArchive(core.context, {
      outputDirectory: pathToFileURL(directory).href,
      partLimits: { maxBytes: 1e6, maxFileCount: 1 },
      ...prepareFailure(core),
    });
    await expect(result).rejects.toThrow(expectedError);
    expect(readdirSync(directory)).toEqual([]);
    expect(getPreference(core.context, 'lastExportAt')).toBeNull();
  }

  test('with too little free space', () =>
    expectFailure(({ context }) => {
      context.services.files.getFreeBytes = async () => 100_000;
    }, /isn’t enough storage.*Free up about 7\d\d KB/));

  test('when the disk fills during the second part', () =>
    expectFailure((core) => void limitDiskSpace(core, 450_000), 'ran out of storage'));

  test('when it is cancelled during the second part', () => {
    const controller = new AbortController();
    const onProgress = (fraction) => fraction > 0.4 && controller.abort();
    return expectFailure(() => ({ signal: controller.signal, onProgress }), TransferCancelledError);
  });
});
