// Removes items for good: rows and index first, then files, thumbnails and cached copies.
import { findBundleRowIds, refreshBundles } from '../bundles/refreshBundles';
import { commitChange, type CoreContext } from '../context';
import type { SqlSession } from '../db/database';
import { findRowIds } from '../db/rowIds';
import { abandonItemFiles, removeAbandonedFiles } from '../files/journal';
import { hasStoredFile, type ItemKind } from '../models';
import { removeFromIndex } from '../search/searchIndex';

/** Call `removeAbandonedFiles` after the commit. */
export async function deleteItemRows(sql: SqlSession, itemRowIds: readonly number[]): Promise<void> {
  const bundleRowIds = await findBundleRowIds(sql, itemRowIds);
  const deletedItems = await sql.queryRows<{ uuid: string; kind: ItemKind }>(
    'DELETE FROM item WHERE id IN (SELECT value FROM json_each(?)) RETURNING uuid, kind',
    itemRowIds,
  );
  await abandonItemFiles(
    sql,
    deletedItems.flatMap(({ uuid, kind }) => (hasStoredFile(kind) ? uuid : [])),
  );
  await removeFromIndex(sql, itemRowIds);
  await refreshBundles(sql, bundleRowIds);
}

export async function deleteItems(context: CoreContext, itemIds: readonly string[]): Promise<void> {
  await commitChange(context, async (sql) => deleteItemRows(sql, await findRowIds(sql, 'item', itemIds)));
  await removeAbandonedFiles(context);
}
