import { openTestCore, PNG_SIGNATURE } from '../tests/support/testCore';
import { removeFromBundle } from './bundles/editBundle';
import { deleteItems } from './items/deleteItems';
import { mergeDuplicate } from './items/mergeDuplicate';
import { moveToLibrary } from './items/moveItems';
import { getItems } from './items/readItems';
import { LIBRARY_FILTER, QUEUE_FILTER } from './models';
import { compactIndex } from './search/indexMaintenance';
import { listEntries, listEntryReferences } from './search/listEntries';
import { countQueueEntries, getResultCounts } from './search/resultCounts';
import { deleteAllData } from './storage/deleteAllData';
import { listTagCompletions } from './tags/tagCompletions';
import { addTags } from './tags/tagItems';
import { undoChanges } from './undo/undoChanges';

test('a share is captured, tagged, moved, found and deleted', async () => {
  const core = await openTestCore();
  const { context } = core;
  const files = ['a.png', 'b.png'].map((name) => core.createSharedFile(name, PNG_SIGNATURE));
  const itemIds = (await core.captureItems({ files, text: 'Trip\nBoarding pass and Stromrechnung' })).map(
    ({ id }) => id,
  );
  await core.runJobs();
  expect(await core.listTitles()).toEqual(['a.png +2']);
  expect(await countQueueEntries(context)).toBe(1);
  expect(await listEntryReferences(context, QUEUE_FILTER, 'title')).toMatchObject([{ itemIds }]);

  await addTags(context, itemIds, ['Travel, #2027']);
  expect(await listTagCompletions(context, itemIds)).toMatchObject([
    { coverage: 'all' },
    { coverage: 'all' },
  ]);
  const { undoSteps } = await moveToLibrary(context, [itemIds[0]]);
  expect(await getResultCounts(context, LIBRARY_FILTER)).toMatchObject({
    itemCount: 3,
    hiddenQueuedCount: 0,
  });
  for (const text of ['trav board', 'rechnung', 'baording']) {
    const { entries } = await listEntries(context, { ...LIBRARY_FILTER, text }, 'newest');
    expect(entries).toMatchObject([
      { id: itemIds[2], snippet: expect.arrayContaining([expect.objectContaining({ isMatch: true })]) },
    ]);
  }
  await undoChanges(context, undoSteps);
  expect(await countQueueEntries(context)).toBe(1);

  expect(await getItems(context, [itemIds[1]])).toMatchObject([
    { duplicateOfId: itemIds[0], hasThumbnail: true },
  ]);
  await mergeDuplicate(context, itemIds[1]);
  await removeFromBundle(context, [itemIds[2]]);
  expect(await core.listTitles()).toEqual(['a.png', 'Trip']);
  await deleteItems(context, [itemIds[0]]);
  await compactIndex(context);
  expect(core.listStoredFiles()).toEqual([]);
  await deleteAllData(context);
  expect(await core.listTitles()).toEqual([]);
});
