import { mkdirSync, readdirSync, readFileSync, rmSync, utimesSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { writeInboxCapture, writeTypedTags } from '../../tests/native/support/inboxWriter';
import {
  createTemporaryDirectory,
  createTestServices,
  openTestCore,
  PNG_SIGNATURE,
} from '../../tests/support/testCore';
import { openCore } from '../context';
import { removeStaleFiles } from '../files/cleanup';
import { QUEUE_FILTER } from '../models';
import { listEntries } from '../search/listEntries';
import { deleteAllData } from '../storage/deleteAllData';
import { addTags } from '../tags/tagItems';
import { listTags } from '../tags/tagRows';
import { ingestInbox } from './ingestInbox';
import { writeTagSnapshot } from './tagSnapshot';

const MIXED_ENTRIES = [
  { content: '%PDF-1.7', displayName: 'Ticket.pdf', mimeType: 'application/pdf' },
  { content: PNG_SIGNATURE, mimeType: 'image/png' },
  { text: 'https://example.com/trip' },
];

async function openInboxCore(dataDirectory = createTemporaryDirectory()) {
  const root = join(dataDirectory, 'app group', 'capture');
  const core = await openTestCore(
    { shareTarget: { inboxDirectory: pathToFileURL(root).href } },
    dataDirectory,
  );
  return {
    ...core,
    root,
    listInbox: () => readdirSync(join(root, 'inbox')),
    listQueue: async () => (await listEntries(core.context, QUEUE_FILTER, 'oldest')).entries,
    countTaggedItems: async () =>
      Object.fromEntries((await listTags(core.context)).map(({ name, itemCount }) => [name, itemCount])),
  };
}

test('does nothing without an inbox, or before the first share', async () => {
  expect(await ingestInbox((await openTestCore()).context)).toEqual([]);
  expect(await ingestInbox((await openInboxCore()).context)).toEqual([]);
});

test('stores a mixed capture once, with its time and tags, when runs overlap', async () => {
  const core = await openInboxCore();
  writeTypedTags(
    core.root,
    writeInboxCapture(core.root, MIXED_ENTRIES, { createdAt: 1_780_000_000_000 }),
    '#Travel, Été, ',
  );
  expect(await Promise.all([ingestInbox(core.context), ingestInbox(core.context)])).toEqual([[], []]);
  expect(await core.listQueue()).toMatchObject([
    { bundle: { title: 'Ticket.pdf +2', createdAt: 1_780_000_000_000 } },
  ]);
  expect(await core.countTaggedItems()).toEqual({ travel: 3, été: 3 });
  expect(core.listInbox()).toEqual([]);
});

test('keeps captures in the order in which they were shared', async () => {
  const core = await openInboxCore();
  for (const offset of [2, 0, 1])
    writeInboxCapture(core.root, [{ text: `Note ${offset}` }], { createdAt: 1_780_000_000_000 + offset });
  await ingestInbox(core.context);
  expect(await core.listTitles()).toEqual(['Note 0', 'Note 1', 'Note 2']);
});

test('a URL that is attached alone and inside a message is one link', async () => {
  const core = await openInboxCore();
  const url = 'https://example.com/soup';
  writeInboxCapture(core.root, [{ text: `Try this ${url}` }, { text: url }], { subject: 'Leek soup' });
  await ingestInbox(core.context);
  expect(await core.listQueue()).toMatchObject([
    { item: { kind: 'link', uri: url, note: 'Leek soup\nTry this' } },
  ]);
});

test('applies tags that arrive after the capture was stored', async () => {
  const core = await openInboxCore();
  const captureId = writeInboxCapture(core.root, MIXED_ENTRIES);
  writeInboxCapture(core.root, [{ text: 'Other' }], { createdAt: 1_791_000_000_000 });
  await ingestInbox(core.context);
  writeTypedTags(core.root, captureId, 'late');
  writeTypedTags(core.root, 'deleted-capture', 'orphan');
  await ingestInbox(core.context);
  expect(await core.countTaggedItems()).toEqual({ late: 3 });
  expect(core.listInbox()).toEqual([]);
});

test('names unreadable and missing entries, and stores the rest', async () => {
  const core = await openInboxCore();
  writeInboxCapture(core.root, [
    { error: 'The file couldn’t be opened.', displayName: 'Locked.mov' },
    { file: '1', displayName: 'Gone.jpg' },
    { content: 'hello', displayName: '../../notes.txt' },
  ]);
  expect((await ingestInbox(core.context)).map(({ name }) => name)).toEqual(['Locked.mov', 'Gone.jpg']);
  expect(core.listStoredFiles()).toEqual([
    expect.stringMatching(/^documents\/items\/[\w-]+\/original\.txt$/),
  ]);
  expect(core.listInbox()).toEqual([]);
});

test.each([[/\/1$/], [/\/\d$/]])(
  'keeps the capture and its tags while files matching %s do not fit',
  async (pattern) => {
    const core = await openInboxCore();
    const { files } = core.context.services;
    const { copyFile } = files;
    writeTypedTags(core.root, writeInboxCapture(core.root, MIXED_ENTRIES.slice(0, 2)), 'travel');
    files.copyFile = (source, target) =>
      pattern.test(source) ? Promise.reject(new Error('ENOSPC')) : copyFile(source, target);
    files.getFreeBytes = async () => 0;
    expect(await ingestInbox(core.context)).toContainEqual({ name: 'Ticket.pdf', reason: 'disk_full' });
    expect([await core.listTitles(), core.listStoredFiles()]).toEqual([[], []]);

    files.copyFile = copyFile;
    expect(await ingestInbox(core.context)).toEqual([]);
    expect(await core.countTaggedItems()).toEqual({ travel: 2 });
  },
);

test.each([
  ['truncated', '{"version":1,'],
  ['from a later release', '{"version":2,"id":"a","createdAt":1,"entries":[]}'],
  ['naming a path', '{"version":1,"id":"a","createdAt":1,"entries":[{"file":"../../tags.json"}]}'],
])('keeps a manifest that is %s and goes on to the next capture', async (_, json) => {
  const core = await openInboxCore();
  const captureId = writeInboxCapture(core.root, MIXED_ENTRIES, { createdAt: 1 });
  writeFileSync(join(core.root, 'inbox', captureId, 'manifest.json'), json);
  writeInboxCapture(core.root, [{ text: 'Next' }]);
  expect(await ingestInbox(core.context)).toEqual([{ name: null, reason: 'unreadable' }]);
  expect([await core.listTitles(), core.listInbox()]).toEqual([['Next'], [captureId]]);
});

test('splits a confirmed capture that is past the entry limit', async () => {
  const core = await openInboxCore();
  const text = Array.from({ length: 620 }, (_, index) => `Page ${index}: https://example.com/${index}`).join(
    '\n',
  );
  writeTypedTags(core.root, writeInboxCapture(core.root, [MIXED_ENTRIES[0], { text }]), 'tabs');
  expect(await ingestInbox(core.context)).toEqual([]);
  expect((await core.listQueue()).map(({ itemIds }) => itemIds.length)).toEqual([1, 500, 120]);
  expect(await core.countTaggedItems()).toEqual({ tabs: 621 });
});

test('finishes the removal of a stored capture whose manifest is already gone', async () => {
  const core = await openInboxCore();
  writeInboxCapture(core.root, MIXED_ENTRIES);
  await ingestInbox(core.context);
  rmSync(join(core.root, 'inbox', writeInboxCapture(core.root, MIXED_ENTRIES), 'manifest.json'));
  expect(await ingestInbox(core.context)).toEqual([]);
  expect([await core.listTitles(), core.listInbox()]).toEqual([['Ticket.pdf +2'], []]);
});

test('removes staging directories only after a day', async () => {
  const core = await openInboxCore();
  for (const [name, ageHours] of [
    ['abandoned', 25],
    ['recent', 23],
  ]) {
    const time = new Date(Date.now() - ageHours * 3_600_000);
    mkdirSync(join(core.root, 'staging', name), { recursive: true });
    utimesSync(join(core.root, 'staging', name), time, time);
  }
  await ingestInbox(core.context);
  expect(readdirSync(join(core.root, 'staging'))).toEqual(['recent']);
});

/** Every file and SQL call after the first `stepCount` never settles, as in a killed process. */
async function ingestUntilKilled(dataDirectory, shareTarget, stepCount) {
  const services = createTestServices(dataDirectory, { shareTarget });
  const connection = await services.sqlite.openConnection();
  const { close } = connection;
  services.sqlite.openConnection = async () => connection;
  const context = await openCore(services);
  const startedCalls = [];
  const isKilled = await new Promise((resolve) => {
    for (const service of [services.files, connection]) {
      for (const [name, callService] of Object.entries(service).filter(
        ([, value]) => typeof value === 'function',
      )) {
        service[name] = (...parameters) => {
          if (startedCalls.length === stepCount) return new Promise(() => resolve(true));
          startedCalls.push(callService(...parameters));
          return startedCalls.at(-1);
        };
      }
    }
    ingestInbox(context).then(() => resolve(false));
  });
  await Promise.allSettled(startedCalls);
  await close();
  return isKilled;
}

test('a capture is stored exactly once when the process dies at any step', async () => {
  let stepCount = 0;
  for (let isKilled = true; isKilled; stepCount++) {
    const dataDirectory = createTemporaryDirectory();
    const root = join(dataDirectory, 'app group', 'capture');
    writeTypedTags(root, writeInboxCapture(root, MIXED_ENTRIES), 'travel');
    isKilled = await ingestUntilKilled(
      dataDirectory,
      { inboxDirectory: pathToFileURL(root).href },
      stepCount,
    );

    const core = await openInboxCore(dataDirectory);
    const failures = await ingestInbox(core.context);
    await removeStaleFiles(core.context);
    expect({
      stepCount,
      failures,
      titles: await core.listTitles(),
      tags: await core.countTaggedItems(),
      fileSizes: core.listStoredFiles().map((path) => readFileSync(join(dataDirectory, path)).length),
      inbox: core.listInbox(),
    }).toEqual({
      stepCount,
      failures: [],
      titles: ['Ticket.pdf +2'],
      tags: { travel: 3 },
      fileSizes: [8, 8],
      inbox: [],
    });
  }
  expect(stepCount).toBeGreaterThan(30);
});

test('the tag snapshot lists recent tags first, and none after all data is deleted', async () => {
  const core = await openInboxCore();
  const readSnapshot = () => JSON.parse(readFileSync(join(core.root, 'tags.json'), 'utf8'));
  await addTags(core.context, [(await core.captureText('Note')).id], ['travel', '東京']);
  await Promise.all([writeTagSnapshot(core.context), writeTagSnapshot(core.context)]);
  expect(readSnapshot()).toEqual({ maxNameLength: 40, maxTagCount: 20, tags: ['東京', 'travel'] });
  await deleteAllData(core.context);
  await writeTagSnapshot(core.context);
  expect([readSnapshot().tags, readdirSync(core.root)]).toEqual([[], ['tags.json']]);
});
