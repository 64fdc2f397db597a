import { openTestCore } from '../../tests/support/testCore';
import { captureShare } from '../capture/captureShare';
import { allocateBackdatedRowIds, allocateNewestRowId } from './allocateRowIds';
import { deleteItems } from './deleteItems';

test('backdated ids follow creation order and skip used ids', async () => {
  const { context } = await openTestCore();
  for (const createdAt of [100_000, 101_000, 103_000])
    await captureShare(context, { text: '-' }, { createdAt });
  const creationTimes = [200_000, 100_000, 100_000, -5000, 100_500];
  expect(await context.database.runRead((sql) => allocateBackdatedRowIds(sql, creationTimes))).toEqual([
    200, 102, 104, 1, 105,
  ]);
});

test('a capture never reuses the id of a deleted item, which an undo step may still hold', async () => {
  const { context } = await openTestCore();
  const { items } = await captureShare(context, { text: '-' }, { createdAt: 100_000 });
  await deleteItems(context, [items[0].id]);
  expect(await context.database.runRead((sql) => allocateNewestRowId(sql, 100_000))).toBe(101);
});
