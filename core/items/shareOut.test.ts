import { readFileSync, rmSync } from 'node:fs';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';
import { openTestCore, type TestCore } from '../../tests/support/testCore';
import { openItem, shareItems } from './shareOut';
import { updateItem } from './updateItem';

let core: TestCore;
let externalApps;
beforeEach(async () => {
  core = await openTestCore();
  externalApps = { shareContent: jest.fn(), openFile: jest.fn(), openUrl: jest.fn() };
});
afterEach(() => jest.restoreAllMocks());

const describeFile = ({ uri, mimeType }) => [
  basename(fileURLToPath(uri)),
  mimeType,
  readFileSync(new URL(uri), 'utf8'),
];

test('shares files under distinct readable names, with links and texts as text', async () => {
  const items = await core.captureItems({
    files: ['%PDF-1', '%PDF-2', '%PDF-3'].map((content) => core.createSharedFile('Scan.pdf', content)),
  });
  await updateItem(core.context, items[2].id, { title: '50% März/April #1' });
  const otherIds = await core.captureTexts('https://example.com/a', 'Line one\nLine two');
  await shareItems(core.context, externalApps, [...items.map(({ id }) => id), ...otherIds]);
  const [{ files, text }] = externalApps.shareContent.mock.lastCall;
  expect(files.map(describeFile)).toEqual([
    ['Scan.pdf', 'application/pdf', '%PDF-1'],
    ['Scan (2).pdf', 'application/pdf', '%PDF-2'],
    ['50% März April #1.pdf', 'application/pdf', '%PDF-3'],
  ]);
  expect(text).toBe('https://example.com/a\n\nLine one\nLine two');
});

test('names a missing file and shares the rest, or says "File unavailable"', async () => {
  const { id } = await core.captureFile('gone.txt', 'a');
  rmSync(new URL((await core.getItem(id)).fileUri));
  await expect(shareItems(core.context, externalApps, [id])).rejects.toThrow('File unavailable');
  await expect(openItem(core.context, externalApps, id)).rejects.toThrow('File unavailable');
  const itemIds = [id, ...(await core.captureTexts('note'))];
  expect(await shareItems(core.context, externalApps, itemIds)).toEqual({ missingTitles: ['gone.txt'] });
  expect(externalApps.shareContent.mock.calls).toEqual([[{ files: [], text: 'note' }]]);
});

test('opens a link by its full URL', async () => {
  const url = `https://example.com/${'a'.repeat(300)}`;
  await openItem(core.context, externalApps, (await core.captureText(url)).id);
  expect(externalApps.openUrl).toHaveBeenCalledWith(url);
});

test('opening a file again reuses its copy', async () => {
  const { id } = await core.captureFile('clip.mp4', 'video');
  const copyFile = jest.spyOn(core.context.services.files, 'copyFile');
  for (const minute of [1, 2]) {
    jest.spyOn(Date, 'now').mockReturnValue(Date.UTC(2027, 0, 1, 0, minute));
    await openItem(core.context, externalApps, id);
    expect(describeFile(externalApps.openFile.mock.lastCall[0])).toEqual(['clip.mp4', 'video/mp4', 'video']);
  }
  expect(copyFile).toHaveBeenCalledTimes(1);
});

test('reports a full disk and leaves no partial copy', async () => {
  const { id, uri } = await core.captureFile('clip.mp4', 'video');
  core.fillDiskDuringNextCopy();
  await expect(shareItems(core.context, externalApps, [id])).rejects.toThrow('out of storage');
  expect(core.listStoredFiles()).toEqual([`documents/${uri}`]);
});
