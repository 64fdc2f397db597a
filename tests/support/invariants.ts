// What must hold of a library at rest, whatever happened before. It uses node:assert, so scripts can call it.
import assert from 'node:assert/strict';
import { refreshBundles } from '../../core/bundles/refreshBundles';
import type { CoreContext } from '../../core/context';
import type { SqlSession } from '../../core/db/database';
import { getFirstPageUri, getStoredFileUri, getThumbnailUri, joinUri } from '../../core/files/locations';
import { getItems, listItemIds } from '../../core/items/readItems';
import { hasStoredFile, LIMITS } from '../../core/models';
import { indexItemTags, indexItemText } from '../../core/search/searchIndex';
import type { FileService } from '../../core/services';

/** Each statement selects the rows that violate one invariant. */
const VIOLATION_QUERIES = {
  'corrupt database': `SELECT * FROM pragma_integrity_check WHERE integrity_check <> 'ok'`,
  'dangling foreign key': 'SELECT * FROM pragma_foreign_key_check',
  'empty bundle': 'SELECT uuid FROM bundle WHERE NOT EXISTS (SELECT 1 FROM item WHERE bundle_id = bundle.id)',
  'member status differs from bundle status':
    'SELECT item.uuid FROM item JOIN bundle ON bundle.id = bundle_id WHERE item.status <> bundle.status',
  'too many tags': `SELECT item_id FROM item_tag GROUP BY 1 HAVING count(*) > ${LIMITS.tagsPerItem}`,
  'accepted tag is also pending': `SELECT item_id, name FROM tag_suggestion JOIN tag USING (name)
    JOIN item_tag USING (item_id) WHERE is_pending AND tag_id = tag.id`,
  'pending extraction without a job': `SELECT uuid FROM item WHERE extraction_state = 'pending'
    AND NOT EXISTS (SELECT 1 FROM job WHERE item_id = item.id AND type IN ('extract', 'page'))`,
  'text item without a body': `SELECT uuid FROM item LEFT JOIN item_text ON item_id = id
    WHERE kind = 'text' AND body IS NULL`,
  'index entry without an item':
    'SELECT rowid FROM text_fts UNION SELECT rowid FROM tag_fts EXCEPT SELECT id FROM item',
  'unfinished file journal': 'SELECT * FROM file_journal',
};

const DERIVED_STATE_QUERIES = [
  `SELECT 'text_fts ' || doc || ' ' || term FROM temp.text_fts_instance`,
  `SELECT 'tag_fts ' || doc || ' ' || term FROM temp.tag_fts_instance`,
  `SELECT 'item_header ' || item_id || terms FROM item_header`,
  `SELECT 'term ' || term FROM term`,
  `SELECT 'bundle ' || id || ' ' || title FROM bundle`,
  `SELECT 'entry_sort_title ' || id || ' ' || entry_sort_title FROM item`,
];

function assertEmpty(violations: readonly unknown[], description: string): void {
  assert.ok(violations.length === 0, `${description}: ${JSON.stringify(violations)}`);
}

async function readDerivedState(sql: SqlSession): Promise<Set<string>> {
  return new Set(await sql.queryColumn<string>(DERIVED_STATE_QUERIES.join(' UNION ALL ')));
}

/** Derives the index and the bundle titles again, in a savepoint that is rolled back, and expects no change. */
async function assertDerivedState(sql: SqlSession): Promise<void> {
  await sql.runStatement('SAVEPOINT invariants');
  try {
    for (const table of ['text_fts', 'tag_fts'])
      await sql.runStatement(
        `CREATE VIRTUAL TABLE temp.${table}_instance USING fts5vocab(main, ${table}, instance)`,
      );
    const actual = await readDerivedState(sql);
    const itemRowIds = await sql.queryColumn<number>('SELECT id FROM item');
    await refreshBundles(sql, await sql.queryColumn<number>('SELECT id FROM bundle'));
    await indexItemText(sql, itemRowIds);
    await indexItemTags(sql, itemRowIds);
    const expected = await readDerivedState(sql);
    assertEmpty(
      [...actual].filter((entry) => !expected.has(entry)),
      'stale derived state',
    );
    assertEmpty(
      [...expected].filter((entry) => !actual.has(entry)),
      'missing derived state',
    );
  } finally {
    await sql.runStatement('ROLLBACK');
  }
}

async function listFileUris(files: FileService, directory: string): Promise<string[]> {
  const uris: string[] = [];
  for (const { name, isDirectory } of await files.listDirectory(directory)) {
    const uri = joinUri(directory, name);
    uris.push(...(isDirectory ? await listFileUris(files, uri) : [uri]));
  }
  return uris;
}

async function assertFilesMatchRows(context: CoreContext): Promise<void> {
  const { files } = context.services;
  const items = (await getItems(context, await listItemIds(context))).filter(({ kind }) =>
    hasStoredFile(kind),
  );
  const itemsDirectory = joinUri(files.documentDirectory, 'items');
  const orphanUris = new Set(await listFileUris(files, itemsDirectory));
  const orphanNames = new Set((await files.listDirectory(itemsDirectory)).map(({ name }) => name));
  for (const { id, uri, sizeBytes, hasThumbnail } of items) {
    const fileUri = getStoredFileUri(files, uri);
    assert.equal(
      await files.getFileSize(fileUri),
      sizeBytes,
      `file size differs from sizeBytes for uri=${uri}`,
    );
    assert.ok(!hasThumbnail || orphanUris.has(getThumbnailUri(files, id)), `no thumbnail for id=${id}`);
    for (const ownedUri of [fileUri, getThumbnailUri(files, id), getFirstPageUri(files, id)])
      orphanUris.delete(ownedUri);
    orphanNames.delete(id);
  }
  assertEmpty([...orphanUris, ...orphanNames], 'orphan file or directory');
}

/** Call it while no operation is in flight and, after an interruption, once start-up maintenance has run. */
export async function assertInvariants(context: CoreContext): Promise<void> {
  await context.database.runRead(async (sql) => {
    for (const [description, statement] of Object.entries(VIOLATION_QUERIES))
      assertEmpty(await sql.queryRows(statement), description);
    await assertDerivedState(sql);
  });
  await assertFilesMatchRows(context);
}
