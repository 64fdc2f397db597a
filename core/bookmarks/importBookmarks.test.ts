import { assertInvariants } from '../../tests/support/invariants';
import { openTestCore, type TestCore } from '../../tests/support/testCore';
import { importFile } from '../archive/importFile';
import { isDiskFullError } from '../errors';
import { LIBRARY_FILTER } from '../models';
import { listEntries } from '../search/listEntries';
import { deleteAllData } from '../storage/deleteAllData';
import { addTags } from '../tags/tagItems';
import { listTags } from '../tags/tagRows';
import { type BookmarkImportOptions, importBookmarks } from './importBookmarks';

const HEADER = 'url,title,tags,created,note';
const ROW_COUNT = 1500;
// Several batches, with the newest row first.
const LARGE_ROWS = Array.from(
  { length: ROW_COUNT },
  (_, index) => `https://example.com/${index},Page ${index},bulk,${1_700_000_000 - index * 60}`,
);

let core: TestCore;

const importRows = (rows: string[], options?: BookmarkImportOptions) =>
  importBookmarks(core.context, core.createSharedFile('export.csv', [HEADER, ...rows].join('\n')), options);
const countRows = (table: string) =>
  core.context.database.runRead((sql) => sql.queryNumber(`SELECT count(*) FROM ${table}`));

async function listItems() {
  const { entries } = await listEntries(core.context, { ...LIBRARY_FILTER, scope: 'all' }, 'oldest');
  return entries.flatMap((entry) => (entry.type === 'item' ? entry.item : []));
}

/** Options that run `callback` once, after the first batch has committed. */
function createFirstBatchOptions(callback: () => void): BookmarkImportOptions {
  return {
    onProgress: jest
      .fn()
      .mockImplementationOnce(() => {})
      .mockImplementationOnce(callback),
  };
}

beforeEach(async () => {
  core = await openTestCore();
});

test('adds searchable library items that have no job and cause no request', async () => {
  const listener = jest.fn();
  core.context.events.subscribe(listener);
  const fetchSpy = jest.spyOn(core.network, 'fetch');

  const result = await importRows([
    'https://example.com/kitchen,Leek soup,dinner,1700000000,Needs nutmeg',
    'about:blank,Blank',
  ]);
  expect(result).toEqual({ importedCount: 1, skippedCount: 1, shortenedCount: 0 });
  expect(listener.mock.calls).toEqual([[{ type: 'changed' }]]);
  expect(await listItems()).toMatchObject([
    {
      kind: 'link',
      status: 'library',
      extractionState: 'n/a',
      extractionReason: 'imported_link',
      createdAt: 1_700_000_000_000,
      note: 'Needs nutmeg',
      tags: [{ name: 'dinner', origin: 'user' }],
    },
  ]);
  for (const text of ['leek', 'dinner', 'nutmeg', 'kitchen'])
    expect(await core.listTitles({ text })).toEqual(['Leek soup']);
  expect(await countRows('job')).toBe(0);
  await core.runJobs();
  expect(fetchSpy).not.toHaveBeenCalled();
});

test('titles an untitled bookmark with its URL, and counts only cut text as shortened', async () => {
  const url = `https://example.com/${'a'.repeat(300)}`;
  expect(await importRows([url, `https://example.com/b,${'b'.repeat(201)}`])).toMatchObject({
    shortenedCount: 1,
  });
  expect(await listItems()).toMatchObject([
    { uri: url, title: url.slice(0, 200) },
    { title: 'b'.repeat(200) },
  ]);
});

test('keeps tag names that look like numbers distinct', async () => {
  await importRows(['https://example.com/a,,007|7|7.0']);
  expect((await listItems())[0].tags.map(({ name }) => name).sort()).toEqual(['007', '7', '7.0']);
});

test('adds only tags to a link that is already saved', async () => {
  const { id, title, createdAt } = await core.captureText('https://example.com/a');
  expect(await importRows(['https://example.com/a,Other,travel,1700000000,Other'])).toEqual({
    importedCount: 0,
    skippedCount: 1,
    shortenedCount: 0,
  });
  expect(await listItems()).toMatchObject([
    { id, title, createdAt, note: '', status: 'queued', tags: [{ name: 'travel' }] },
  ]);
  expect(await core.listTitles({ text: 'travel' })).toEqual([title]);
});

test('keeps the title and note of a link that only resembles a saved one', async () => {
  await core.captureText('https://example.com/a/');
  const rows = ['https://example.com/a,Soup,,1700000000,Needs nutmeg'];
  expect(await importRows(rows)).toMatchObject({ importedCount: 1 });
  expect(await core.listTitles({ text: 'nutmeg' })).toEqual(['Soup']);
  expect(await importRows(rows)).toMatchObject({ importedCount: 0 });
});

test('counts a saved link without room for a tag as shortened', async () => {
  const { id } = await core.captureText('https://example.com/a');
  await addTags(
    core.context,
    [id],
    Array.from({ length: 19 }, (_, index) => `tag${index}`),
  );
  expect(await importRows(['https://example.com/a,,fits|overflows'])).toMatchObject({ shortenedCount: 1 });
  const names = (await listTags(core.context)).map(({ name }) => name);
  expect(names).toContain('fits');
  expect(names).not.toContain('overflows');
});

test('does not count as a use of its tags', async () => {
  await core.captureText('https://example.com/a');
  await addTags(core.context, await core.captureTexts('Milk'), ['home']);
  const [usedAt] = await core.queryColumn('SELECT used_at FROM tag');
  await importRows(['https://example.com/a,,home|travel', 'https://example.com/b,,work']);
  expect(await core.queryColumn('SELECT used_at FROM tag ORDER BY name')).toEqual([usedAt, 0, 0]);
});

test('changes nothing on a second import', async () => {
  await importRows(LARGE_ROWS);
  const items = await listItems();
  expect(await importRows(LARGE_ROWS)).toEqual({
    importedCount: 0,
    skippedCount: ROW_COUNT,
    shortenedCount: 0,
  });
  expect(await listItems()).toEqual(items);
  await assertInvariants(core.context);
});

test('changes nothing when the last line is refused', async () => {
  await expect(importRows([...LARGE_ROWS, 'https://example.com/a,,,01/02/2024'])).rejects.toThrow(
    `Line ${ROW_COUNT + 2}:`,
  );
  expect([await countRows('item'), await countRows('tag')]).toEqual([0, 0]);
});

test('lists bookmarks by date among other imports and captures', async () => {
  await core.captureText('Captured before');
  await importRows([
    'https://example.com/u,Undated',
    'https://example.com/c,2022,,2022-01-01',
    'https://example.com/a,2020,,2020-01-01',
  ]);
  await importRows(['https://example.com/b,2021,,2021-01-01']);
  await core.captureText('Captured after');
  expect(await core.listTitles()).toEqual([
    '2020',
    '2021',
    '2022',
    'Captured before',
    'Undated',
    'Captured after',
  ]);
});

test('reports progress and keeps date order across batches', async () => {
  const onProgress = jest.fn();
  await importRows(LARGE_ROWS, { onProgress });
  expect(onProgress.mock.calls.length).toBeGreaterThan(3);
  expect(onProgress).toHaveBeenNthCalledWith(1, 0, ROW_COUNT);
  expect(onProgress).toHaveBeenLastCalledWith(ROW_COUNT, ROW_COUNT);
  expect((await core.listTitles({}, 'newest')).slice(0, 2)).toEqual(['Page 0', 'Page 1']);
  expect((await core.listTitles())[0]).toBe(`Page ${ROW_COUNT - 1}`);
});

test('commits a capture between batches', async () => {
  let countAtCapture: Promise<number> | undefined;
  await importRows(
    LARGE_ROWS,
    createFirstBatchOptions(
      () => (countAtCapture = core.captureText('Urgent').then(() => countRows('item'))),
    ),
  );
  expect(await countAtCapture).toBeLessThan(ROW_COUNT);
  expect(await countRows('item')).toBe(ROW_COUNT + 1);
});

test('saves nothing when aborted before the first batch', async () => {
  expect(await importRows(LARGE_ROWS, { signal: AbortSignal.abort() })).toMatchObject({ importedCount: 0 });
  expect(await countRows('item')).toBe(0);
});

test('keeps committed batches after an abort, and a second import adds the rest', async () => {
  const controller = new AbortController();
  const { importedCount } = await importRows(LARGE_ROWS, {
    signal: controller.signal,
    ...createFirstBatchOptions(() => controller.abort()),
  });
  expect(importedCount).toBeGreaterThan(0);
  expect(importedCount).toBeLessThan(ROW_COUNT);
  expect(await importRows(LARGE_ROWS)).toMatchObject({
    importedCount: ROW_COUNT - importedCount,
    skippedCount: importedCount,
  });
});

test('stops when all data is deleted', async () => {
  let deletion: Promise<void> | undefined;
  const file = core.createSharedFile('export.csv', [HEADER, ...LARGE_ROWS].join('\n'));
  await importFile(core.context, file, { onProgress: () => (deletion ??= deleteAllData(core.context)) });
  await deletion;
  expect(await countRows('item')).toBe(0);
});

test('keeps only whole batches when the disk is full', async () => {
  // SQLite raises a limit below the current size to that size.
  const limitDatabaseSize = () =>
    core.context.database.runRead((sql) => sql.runStatement('PRAGMA max_page_count = 1'));
  const error = await importRows(LARGE_ROWS, createFirstBatchOptions(limitDatabaseSize)).catch(
    (reason) => reason,
  );
  const itemCount = await countRows('item');
  expect(isDiskFullError(error)).toBe(true);
  expect(itemCount).toBeGreaterThan(0);
  expect(await countRows('item_tag')).toBe(itemCount);
  await core.queryColumn('PRAGMA max_page_count = 1000000');
  await assertInvariants(core.context);
});
