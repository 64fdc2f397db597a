// Creates, renames and dissolves bundles. Tagging, moving, sharing and deleting act on Bundle.memberIds.
import { commitChange, type CoreContext } from '../context';
import type { SqlSession } from '../db/database';
import { findRowIds } from '../db/rowIds';
import type { Bundle } from '../models';
import { indexItemText, scheduleIndexCompaction } from '../search/searchIndex';
import { normalizeTitle } from '../text/limits';
import { findBundleRowIds, refreshBundles } from './refreshBundles';

interface NewBundle extends Pick<Bundle, 'id' | 'status' | 'createdAt'> {
  /** Null derives the title from the members. */
  editedTitle: string | null;
}

/** Returns the row id. Insert the members, then call `refreshBundles`. */
export function insertBundle(sql: SqlSession, bundle: NewBundle): Promise<number> {
  return sql.queryNumber(
    `INSERT INTO bundle (uuid, title, is_title_edited, status, created_at)
     VALUES (?1, coalesce(?2, ''), ?2 IS NOT NULL, ?3, ?4) RETURNING id`,
    bundle.id,
    bundle.editedTitle,
    bundle.status,
    bundle.createdAt,
  );
}

/** A title that the user gave a bundle is indexed with each member. */
async function reindexMembers(sql: SqlSession, itemRowIds: readonly number[]): Promise<void> {
  if (itemRowIds.length === 0) return;
  await indexItemText(sql, itemRowIds);
  await scheduleIndexCompaction(sql);
}

/** A blank title restores the derived one. */
export function renameBundle(context: CoreContext, bundleId: string, title: string): Promise<void> {
  return commitChange(context, async (sql) => {
    const bundleRowIds = await sql.queryColumn<number>(
      `UPDATE bundle SET title = ?1, is_title_edited = ?1 <> '' WHERE uuid = ?2 AND title <> ?1 RETURNING id`,
      normalizeTitle(title),
      bundleId,
    );
    await refreshBundles(sql, bundleRowIds);
    const memberRowIds = await sql.queryColumn<number>(
      'SELECT item.id FROM json_each(?) CROSS JOIN item ON bundle_id = value',
      bundleRowIds,
    );
    await reindexMembers(sql, memberRowIds);
  });
}

/** The items keep their status and tags. Passing every member ungroups the bundle. */
export function removeFromBundle(context: CoreContext, itemIds: readonly string[]): Promise<void> {
  return commitChange(context, async (sql) => {
    const itemRowIds = await findRowIds(sql, 'item', itemIds);
    const bundleRowIds = await findBundleRowIds(sql, itemRowIds);
    const namedBundleMemberRowIds = await sql.queryColumn<number>(
      `SELECT item.id FROM json_each(?) CROSS JOIN item ON item.id = value
       CROSS JOIN bundle ON bundle.id = bundle_id WHERE bundle.is_title_edited`,
      itemRowIds,
    );
    await sql.runStatement(
      'UPDATE item SET bundle_id = NULL, entry_sort_title = sort_title WHERE id IN (SELECT value FROM json_each(?))',
      itemRowIds,
    );
    await refreshBundles(sql, bundleRowIds);
    await reindexMembers(sql, namedBundleMemberRowIds);
  });
}
