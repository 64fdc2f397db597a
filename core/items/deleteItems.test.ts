import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { assertInvariants } from '../../tests/support/invariants';
import { openTestCore, PNG_SIGNATURE, type TestCore } from '../../tests/support/testCore';
import { renameBundle } from '../bundles/editBundle';
import { compactIndex } from '../search/indexMaintenance';
import { deleteTags, deleteUnusedTags } from '../tags/manageTags';
import { addTags, removeTags } from '../tags/tagItems';
import { deleteItems } from './deleteItems';
import { shareItems } from './shareOut';
import { updateItem } from './updateItem';

// FTS5 stores a term without the prefix that it shares with the term before it, so only the suffix is searched.
const SECRET_SUFFIX = 'xylophonic';
const SECRET = `qqqq${SECRET_SUFFIX}`;

let core: TestCore;
beforeEach(async () => {
  core = await openTestCore();
});

const listDatabaseFilesWithSecret = () =>
  readdirSync(core.dataDirectory).filter(
    (name) =>
      name.startsWith('tagnook.db') && readFileSync(join(core.dataDirectory, name)).includes(SECRET_SUFFIX),
  );

async function expectSecretErased(removeSecret: () => Promise<unknown>) {
  await compactIndex(core.context);
  expect(listDatabaseFilesWithSecret()).not.toEqual([]);
  await removeSecret();
  await compactIndex(core.context);
  expect(listDatabaseFilesWithSecret()).toEqual([]);
  await assertInvariants(core.context);
}

test('removes the row, the file, the thumbnail and shared copies, and nothing of another item', async () => {
  const { id } = await core.captureFile('a.png', PNG_SIGNATURE);
  const other = await core.captureFile('b.txt', 'b');
  await core.runJobs();
  await shareItems(core.context, { shareContent: jest.fn() }, [id]);
  expect(core.listStoredFiles()).toHaveLength(4);
  await deleteItems(core.context, [id, 'unknown']);
  expect(core.listStoredFiles()).toEqual([`documents/${other.uri}`]);
  expect(await core.listTitles()).toEqual(['b.txt']);
  await assertInvariants(core.context);
});

test('deletes an item whose file is missing', async () => {
  const { id } = await core.captureFile('a.txt', 'a');
  rmSync(new URL((await core.getItem(id)).fileUri));
  await deleteItems(core.context, [id]);
  expect(await core.getItem(id)).toBeNull();
  await assertInvariants(core.context);
});

describe('after compaction, the database files no longer hold', () => {
  test.each([0, 40])(
    'any text of deleted items that had %d neighbours on each side',
    async (neighbourCount) => {
      const createNumbers = (start: number) =>
        Array.from({ length: 800 }, (_, index) => start * 800 + index).join(' ');
      const neighbourTexts = Array.from({ length: neighbourCount }, (_, index) => createNumbers(index));
      await core.captureTexts(...neighbourTexts);
      const items = await core.captureItems({
        files: [
          core.createSharedFile(`${SECRET}.txt`, `${createNumbers(99)} ${SECRET}body ${createNumbers(98)}`),
        ],
        text: `${SECRET}note https://example.com/${SECRET}url`,
      });
      await core.runJobs();
      await core.addSuggestion(items[0].id, SECRET);
      await renameBundle(core.context, items[0].bundleId, `${SECRET}bundle`);
      await core.captureTexts(...neighbourTexts);
      await expectSecretErased(() =>
        deleteItems(
          core.context,
          items.map(({ id }) => id),
        ),
      );
    },
  );

  test('a replaced note', async () => {
    const { id } = await core.captureText(`${SECRET} https://example.com`);
    await expectSecretErased(() => updateItem(core.context, id, { note: '' }));
  });

  test.each([
    ['a deleted tag', (tagId: string) => deleteTags(core.context, [tagId])],
    ['a removed unused tag', () => deleteUnusedTags(core.context)],
  ])('the name of %s', async (_, deleteTag) => {
    const itemIds = await core.captureTexts('a');
    await addTags(core.context, itemIds, [SECRET]);
    const tagId = await core.getTagId(SECRET);
    await removeTags(core.context, itemIds, [tagId]);
    await expectSecretErased(() => deleteTag(tagId));
  });
});
