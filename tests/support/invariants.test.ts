import { mkdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { assertInvariants } from './invariants';
import { createUrlList, openTestCore } from './testCore';

test.each([
  [`UPDATE item SET note = 'unindexed'`, 'derived state'],
  [`UPDATE item SET status = 'library' WHERE bundle_id IS NULL`, 'derived state'],
  [`UPDATE bundle SET title = 'outdated'`, 'derived state'],
  ['DELETE FROM term', 'missing derived state'],
  ['DELETE FROM text_fts WHERE rowid = (SELECT min(id) FROM item)', 'missing derived state'],
  ['DELETE FROM item WHERE bundle_id IS NULL', 'index entry without an item'],
  ['UPDATE item SET bundle_id = NULL', 'empty bundle'],
])('detects the damage of "%s"', async (statement, message) => {
  const core = await openTestCore();
  await core.captureTexts('note', createUrlList(2));
  await assertInvariants(core.context);
  await core.queryColumn(statement);
  await expect(assertInvariants(core.context)).rejects.toThrow(message);
});

test('detects an orphan directory and a missing file', async () => {
  const core = await openTestCore();
  const { uri } = await core.captureFile('a.txt', 'a');
  mkdirSync(join(core.dataDirectory, 'documents/items/unknown'));
  await expect(assertInvariants(core.context)).rejects.toThrow('orphan');
  rmSync(join(core.dataDirectory, 'documents', uri));
  await expect(assertInvariants(core.context)).rejects.toThrow('file size differs');
});
