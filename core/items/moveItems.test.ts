import { createUrlList, openTestCore } from '../../tests/support/testCore';
import { renameTag } from '../tags/manageTags';
import { addTags } from '../tags/tagItems';
import { moveToLibrary } from './moveItems';
import { listItemIds } from './readItems';

test('moving one member moves its bundle, once', async () => {
  const core = await openTestCore();
  const [first, second] = await core.captureItems({ text: createUrlList(2) });
  await core.captureText('other');
  expect(await moveToLibrary(core.context, [first.id])).toMatchObject({ movedItemCount: 2 });
  expect(await moveToLibrary(core.context, [second.id])).toMatchObject({ movedItemCount: 0 });
  expect(await core.getItem(second.id)).toMatchObject({ status: 'library', reviewedAt: expect.any(Number) });
  expect(await core.listTitles({ scope: 'queued' })).toEqual(['other']);
});

test('a moved item is no longer due for AI suggestions', async () => {
  const core = await openTestCore();
  await core.queryColumn(`UPDATE ai_config SET provider = 'openai', key_state = 'present'`);
  const itemIds = await core.captureTexts('https://example.com');
  expect(await core.queryColumn('SELECT type FROM job ORDER BY 1')).toEqual(['page', 'suggest']);
  await moveToLibrary(core.context, itemIds);
  expect(await core.queryColumn('SELECT type FROM job')).toEqual(['page']);
});

test('tagging, renaming and moving take as many statements for 1,000 items as for 4', async () => {
  async function countStatements(bundleSize: number) {
    const core = await openTestCore();
    await core.captureTexts(createUrlList(bundleSize), createUrlList(bundleSize));
    const itemIds = await listItemIds(core.context);
    core.executedStatements.length = 0;
    await addTags(core.context, itemIds, ['trip']);
    await renameTag(core.context, await core.getTagId('trip'), 'voyage');
    expect(await moveToLibrary(core.context, itemIds)).toMatchObject({ movedItemCount: 2 * bundleSize });
    return core.executedStatements.length;
  }
  expect(await countStatements(500)).toBe(await countStatements(2));
});
