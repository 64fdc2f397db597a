import { existsSync } from 'node:fs';
import { strToU8, zipSync } from 'fflate';
import {
  corruptArchive,
  exportLibrary,
  readEntries,
  readFileBytes,
  rewriteArchive,
} from '../../tests/archive/archiveSupport';
import { readLibrarySnapshot } from '../../tests/archive/librarySnapshot';
import { assertInvariants } from '../../tests/support/invariants';
import { createTagNames, openTestCore, type TestCore } from '../../tests/support/testCore';
import { UserFacingError } from '../errors';
import { addTags } from '../tags/tagItems';
import { importFile, importFiles } from './importFile';

const POCKET_CSV = 'title,url,time_added,tags,status\nSoup,https://example.com/soup,1700000000,food,unread\n';

let source: TestCore;
let target: TestCore;
let archive;
let fileId: string;

beforeEach(async () => {
  source = await openTestCore();
  target = await openTestCore();
  fileId = (await source.captureFile('Café.txt', 'file content')).id;
  await source.captureText('https://example.com/page');
  await addTags(source.context, [fileId], ['travel']);
  ({ archive } = await exportLibrary(source));
});

const createZip = (textsByName: Record<string, string>) =>
  target.createSharedFile(
    'backup.zip',
    zipSync(Object.fromEntries(Object.entries(textsByName).map(([name, text]) => [name, strToU8(text)]))),
  );
const truncateArchive = (endIndex: number) =>
  target.createSharedFile('backup.zip', readFileBytes(archive).subarray(0, endIndex));
const changeRecord = (index: number, fields: object, editEntries?) =>
  rewriteArchive(target, archive, {
    editRecords: (records) => Object.assign(records[index], fields),
    editEntries,
  });

function setEncryptionFlag() {
  const bytes = readFileBytes(archive);
  bytes[bytes.lastIndexOf('PK\x01\x02') + 8] |= 1;
  return target.createSharedFile('backup.zip', bytes);
}

const DAMAGED = 'is incomplete or damaged';
const FOREIGN = 'isn’t a Tagnook export';

test.each([
  ['an empty file', () => truncateArchive(0), DAMAGED],
  ['a truncated archive', () => truncateArchive(700), DAMAGED],
  ['an archive without its last byte', () => truncateArchive(-1), DAMAGED],
  [
    'a changed byte in the last record',
    () => corruptArchive(target, archive, 'page","isTitleEdited"'),
    DAMAGED,
  ],
  ['a changed byte in the manifest', () => corruptArchive(target, archive, 'tagnook-export'), DAMAGED],
  [
    'an archive without items.jsonl',
    () => rewriteArchive(target, archive, { editEntries: (entries) => delete entries['items.jsonl'] }),
    DAMAGED,
  ],
  ['an id that is a path', () => changeRecord(0, { id: '../../outside' }), DAMAGED],
  ['a link that is not a web URL', () => changeRecord(1, { url: 'javascript:alert(1)' }), DAMAGED],
  [
    'two tags with one id',
    () =>
      rewriteArchive(target, archive, {
        editManifest: ({ tags }) => tags.push({ ...tags[0], name: 'other' }),
      }),
    DAMAGED,
  ],
  ['an unknown kind', () => changeRecord(1, { kind: 'video' }), DAMAGED],
  ['an encrypted zip', setEncryptionFlag, 'is protected by a password'],
  ['a zip without entries', () => createZip({}), FOREIGN],
  ['a zip with another CSV file', () => createZip({ 'Passwords.csv': POCKET_CSV }), FOREIGN],
  ['a zip with another manifest', () => createZip({ 'manifest.json': '{"version":1}' }), FOREIGN],
  [
    'a newer version',
    () => createZip({ 'manifest.json': '{"format":"tagnook-export","version":2}' }),
    'was made by a newer version',
  ],
])('refuses %s with its cause, before anything changes', async (_, createFile, cause) => {
  const expected = await readLibrarySnapshot(target.context);
  const result = importFile(target.context, createFile());
  await expect(result).rejects.toThrow(`“backup.zip” ${cause}`);
  await expect(result).rejects.toBeInstanceOf(UserFacingError);
  expect(await readLibrarySnapshot(target.context)).toEqual(expected);
  expect(target.listStoredFiles()).toEqual([]);
});

test.each([
  ['a document', () => readFileBytes(createZip({ 'word/document.xml': '<document/>' }))],
  ['an earlier export', () => readFileBytes(archive)],
])('refuses an archive that is truncated after %s, which is a zip itself', async (_, createContent) => {
  await source.captureFile('inner.zip', createContent());
  ({ archive } = await exportLibrary(source));
  await expect(importFile(target.context, truncateArchive(-100))).rejects.toThrow(DAMAGED);
});

test('restores an item without its file when the checksum differs, and reports it', async () => {
  const result = await importFile(target.context, corruptArchive(target, archive, 'file content'));
  expect(result).toMatchObject({ importedCount: 2, missingTitles: ['Café.txt'] });
  expect(await target.getItem(fileId)).toMatchObject({ isFileMissing: true, tags: [{ name: 'travel' }] });
  expect(target.listStoredFiles()).toEqual([]);
});

test('builds no path from an entry name or an extension', async () => {
  const name = '../../../outside.txt';
  const file = changeRecord(
    0,
    { file: { location: 'archive', name }, fileExtension: name, url: name },
    (entries) => {
      entries[`files/${name}`] = entries['files/Café.txt'];
    },
  );
  await importFile(target.context, file);
  expect(target.listStoredFiles()).toEqual([`documents/items/${fileId}/original`]);
  await assertInvariants(target.context);
});

test('applies the limits to an edited record, and takes a repeated id once', async () => {
  const tags = createTagNames(25).map((name) => ({ name: name.toUpperCase(), origin: 'user' }));
  const editRecords = (records) => records.push(Object.assign(records[0], { title: 'x'.repeat(300), tags }));
  const result = await importFile(target.context, rewriteArchive(target, archive, { editRecords }));
  expect(result).toMatchObject({ importedCount: 2, skippedCount: 1 });
  expect((await target.getItem(fileId)).title).toHaveLength(200);
  expect(await target.getTagNames(fileId)).toEqual(createTagNames(20).sort());
  await assertInvariants(target.context);
});

test('restores an export that was unzipped, zipped again on a Mac and renamed', async () => {
  const entries = Object.entries(readEntries(archive)).flatMap(([name, bytes]) => [
    [`__MACOSX/Mój eksport/._${name}`, strToU8('resource fork')],
    [`Mój eksport/${name}`.normalize('NFD'), bytes],
  ]);
  await importFile(target.context, target.createSharedFile('download', zipSync(Object.fromEntries(entries))));
  expect(await readLibrarySnapshot(target.context)).toEqual(await readLibrarySnapshot(source.context));
});

test('restores an item that is named like the manifest', async () => {
  await source.captureFile('manifest.json', '{"format":"tagnook-export","version":2}');
  const result = await importFile(target.context, (await exportLibrary(source)).archive);
  expect(result).toMatchObject({ importedCount: 3, missingTitles: [] });
});

test('imports the CSV files in a zip from Pocket', async () => {
  const zip = createZip({
    'part_000000.csv': POCKET_CSV,
    'part_000001.csv': POCKET_CSV.replace(/soup/gi, 'stew'),
    'annotations/part_000000.json': '[]',
  });
  expect(await importFile(target.context, zip)).toMatchObject({ importedCount: 2 });
  expect(await target.listTitles()).toEqual(['Soup', 'stew']);
  expect(target.listStoredFiles()).toEqual([]);
});

test('adds up an archive and bookmark files, and names the file that it refused', async () => {
  const emptyFile = target.createSharedFile('empty.csv', '');
  const result = await importFiles(target.context, [
    emptyFile,
    target.createSharedFile('a.csv', POCKET_CSV),
    archive,
  ]);
  expect(result).toMatchObject({ importedCount: 3, refusedFiles: [{ name: 'empty.csv' }] });
  await expect(importFile(target.context, emptyFile)).rejects.toThrow(result.refusedFiles[0].message);
});

test('removes the copies that a picker made, also after a refusal, and no other file', async () => {
  const pickerCopy = { ...truncateArchive(700), isTemporary: true };
  await expect(importFiles(target.context, [archive, pickerCopy])).rejects.toThrow(DAMAGED);
  expect([archive, pickerCopy].map(({ uri }) => existsSync(new URL(uri)))).toEqual([true, false]);
  await expect(importFile(target.context, pickerCopy)).rejects.toThrow('“backup.zip” couldn’t be opened');
});
