// Moves items between the queue and the library. A bundle always moves whole.
import { findBundleRowIds } from '../bundles/refreshBundles';
import { commitChange, type CoreContext } from '../context';
import type { SqlSession } from '../db/database';
import { findRowIds } from '../db/rowIds';
import type { ItemStatus } from '../models';
import { indexItemTags } from '../search/searchIndex';
import type { UndoStep } from '../undo/undoSteps';

export interface MoveResult {
  movedItemCount: number;
  undoSteps: UndoStep[];
}

/** Returns the row ids of the items whose status changed. */
export async function writeItemStatus(
  sql: SqlSession,
  itemRowIds: readonly number[],
  status: ItemStatus,
): Promise<number[]> {
  const bundleRowIds = await findBundleRowIds(sql, itemRowIds);
  await sql.runStatement(
    'UPDATE bundle SET status = ? WHERE id IN (SELECT value FROM json_each(?))',
    status,
    bundleRowIds,
  );
  const movedRowIds = await sql.queryColumn<number>(
    `UPDATE item SET status = ?1, reviewed_at = ?2
     WHERE status <> ?1 AND id IN (
       SELECT value FROM json_each(?3)
       UNION ALL SELECT member.id FROM json_each(?4) CROSS JOIN item AS member ON member.bundle_id = value
     ) RETURNING id`,
    status,
    status === 'library' ? Date.now() : null,
    itemRowIds,
    bundleRowIds,
  );
  // Only queued items are sent to an AI provider. Deleting the job also drops an answer that is in flight.
  await sql.runStatement(
    `DELETE FROM job WHERE item_id IN (SELECT value FROM json_each(?)) AND +type = 'suggest'`,
    movedRowIds,
  );
  await indexItemTags(sql, movedRowIds);
  return movedRowIds;
}

export function moveToLibrary(context: CoreContext, itemIds: readonly string[]): Promise<MoveResult> {
  return commitChange(context, async (sql) => {
    const itemRowIds = await writeItemStatus(sql, await findRowIds(sql, 'item', itemIds), 'library');
    return { movedItemCount: itemRowIds.length, undoSteps: [{ type: 'itemsMoved', itemRowIds }] };
  });
}
