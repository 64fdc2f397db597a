import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { deleteItems } from '../../core/items/deleteItems';
import { updateItem } from '../../core/items/updateItem';
import { compactIndex, rebuildOutdatedIndex } from '../../core/search/indexMaintenance';
import { openSearchLibrary, type SearchLibrary } from './searchLibrary';

const FILLER_DOCUMENTS = Array.from({ length: 1500 }, (_, index) => ({ body: `filler ${index}` }));

function readDatabaseFiles({ dataDirectory }: SearchLibrary) {
  return readdirSync(dataDirectory)
    .filter((name) => name.startsWith('tagnook.db'))
    .map((name) => readFileSync(join(dataDirectory, name), 'latin1'))
    .join('');
}

test('each compaction removes deleted and edited words from the database files', async () => {
  const library = await openSearchLibrary([
    { body: 'xylophonist' },
    { body: 'quizzically' },
    { note: 'jukeboxes' },
    ...FILLER_DOCUMENTS,
  ]);
  const { context, itemIds } = library;
  const changes: [string, () => Promise<void>][] = [
    ['phonist', () => deleteItems(context, [itemIds[0]])],
    // The index is now one segment, and this deletion adds none.
    ['zically', () => deleteItems(context, [itemIds[1]])],
    ['eboxes', () => updateItem(context, itemIds[2], { note: 'kept' })],
  ];
  for (const [removedText, applyChange] of changes) {
    expect(readDatabaseFiles(library).includes(removedText)).toBe(true);
    await applyChange();
    await compactIndex(context);
    expect([removedText, readDatabaseFiles(library).includes(removedText)]).toEqual([removedText, false]);
  }
  expect(await library.findIndexes('kept')).toEqual([2]);
  expect(await library.findIndexes('filler 1499')).toEqual([1502]);
});

test('an aborted compaction is finished by the next one', async () => {
  const library = await openSearchLibrary([{ body: 'xylophonist' }, { body: 'kept' }]);
  await deleteItems(library.context, [library.itemIds[0]]);
  await compactIndex(library.context, AbortSignal.abort());
  expect(await library.queryColumn('SELECT term FROM term')).toEqual(['kept', 'xylophonist']);
  await compactIndex(library.context);
  expect(await library.queryColumn('SELECT term FROM term')).toEqual(['kept']);
});

test('an index from another normalizer version is rebuilt', async () => {
  const library = await openSearchLibrary([{ title: 'Lease', body: 'Deposit', tags: ['home'] }]);
  await library.context.database.runWrite(async (sql) => {
    for (const table of ['item_text', 'item_header', 'tag'])
      await sql.runStatement(`UPDATE ${table} SET terms = ' old'`);
    await sql.runStatement(`INSERT OR REPLACE INTO text_fts (rowid, terms) VALUES (1, 'old')`);
    await sql.runStatement('DELETE FROM term');
    await sql.runStatement('UPDATE index_state SET normalizer_version = 0');
  });
  await rebuildOutdatedIndex(library.context);
  expect(await library.listSnippets('lease deposit home')).toEqual(['[Deposit]']);
  expect(await library.findIndexes('old')).toEqual([]);
});
