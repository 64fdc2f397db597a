// Every later release must open the database and restore the export that version 1 wrote. Never regenerate
// tests/fixtures/v1 to make this pass: add a migration, or keep reading the old format.
import { cpSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { importFile } from '../../core/archive/importFile';
import { listItemIds } from '../../core/items/readItems';
import { runStartupMaintenance } from '../../core/startupMaintenance';
import { listTags } from '../../core/tags/tagRows';
import { assertInvariants } from '../support/invariants';
import { createTemporaryDirectory, openTestCore, type TestCore } from '../support/testCore';

const FIXTURE_DIRECTORY = join(__dirname, '../fixtures/v1');

const BUNDLE_MEMBER = {
  status: 'library',
  bundleTitle: 'Lisbon',
  createdAt: Date.parse('2026-03-01'),
  tags: [{ name: 'travel', color: 'teal', origin: 'user' }],
};

const EXPECTED_ITEMS = [
  {
    ...BUNDLE_MEMBER,
    kind: 'image',
    title: 'Ticket.png',
    barcodes: [{ format: 'qr', payload: 'TRAM-2810' }],
  },
  { ...BUNDLE_MEMBER, kind: 'file', title: 'Hôtel.txt', extractedText: 'Booking 4471' },
  {
    kind: 'link',
    title: 'Lentil soup',
    uri: 'https://example.com/soup',
    sourceApp: 'com.example.browser',
    status: 'queued',
    tags: [{ name: 'recipes', origin: 'ai' }],
    suggestions: [{ name: 'dinner', confidence: 0.75 }],
  },
  { kind: 'text', title: 'Front gate', note: 'Changes in spring', extractedText: 'Gate code 9034' },
  { kind: 'file', title: 'Pending.txt', status: 'queued', extractionState: 'pending' },
];

const EXPECTED_TITLES_BY_QUERY = {
  hotel: 'Hôtel.txt',
  tram: 'Ticket.png',
  cumin: 'Lentil soup',
  warranty: 'Pending.txt',
};

async function expectFixtureLibrary(core: TestCore) {
  const items = await Promise.all((await listItemIds(core.context)).map(core.getItem));
  expect(items).toMatchObject(EXPECTED_ITEMS);
  expect(readFileSync(new URL(items[1].fileUri), 'utf8')).toBe('Booking 4471');
  expect((await listTags(core.context)).map(({ name }) => name)).toEqual(['recipes', 'travel', 'unused']);
  await core.runJobs();
  for (const [text, title] of Object.entries(EXPECTED_TITLES_BY_QUERY))
    expect(await core.listTitles({ text })).toEqual([title]);
  await assertInvariants(core.context);
}

function openFixtureDatabase() {
  const dataDirectory = createTemporaryDirectory();
  cpSync(FIXTURE_DIRECTORY, dataDirectory, { recursive: true });
  return openTestCore({}, dataDirectory);
}

test('opens a version 1 database', async () => {
  const core = await openFixtureDatabase();
  await runStartupMaintenance(core.context);
  await expectFixtureLibrary(core);
});

test('a migrated version 1 database has the schema of a new one', async () => {
  const statement = 'SELECT sql FROM sqlite_schema ORDER BY name';
  const expected = await (await openTestCore()).queryColumn(statement);
  expect(await (await openFixtureDatabase()).queryColumn(statement)).toEqual(expected);
});

test('restores a version 1 export', async () => {
  const core = await openTestCore();
  await importFile(
    core.context,
    core.createSharedFile('export.zip', readFileSync(join(FIXTURE_DIRECTORY, 'export.zip'))),
  );
  await expectFixtureLibrary(core);
});
