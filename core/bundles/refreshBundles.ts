// Keeps what a bundle derives from its members true: its existence, its "+N" title and their sort key.
import type { SqlSession } from '../db/database';
import { LIMITS } from '../models';
import { truncateText } from '../text/limits';
import { foldText } from '../text/terms';

interface BundleState {
  id: number;
  editedTitle: string | null;
  firstTitle: string;
  memberCount: number;
}

function formatBundleTitle({ firstTitle, memberCount }: BundleState): string {
  const suffix = memberCount > 1 ? ` +${memberCount - 1}` : '';
  return truncateText(firstTitle, LIMITS.titleLength - suffix.length) + suffix;
}

export function findBundleRowIds(sql: SqlSession, itemRowIds: readonly number[]): Promise<number[]> {
  return sql.queryColumn(
    'SELECT DISTINCT bundle_id FROM json_each(?) CROSS JOIN item ON item.id = value WHERE bundle_id IS NOT NULL',
    itemRowIds,
  );
}

/** Call after a change to a bundle's title, its membership or a member's title. */
export async function refreshBundles(sql: SqlSession, bundleRowIds: readonly number[]): Promise<void> {
  if (bundleRowIds.length === 0) return;
  await sql.runStatement(
    `DELETE FROM bundle WHERE id IN (SELECT value FROM json_each(?))
       AND NOT EXISTS (SELECT 1 FROM item WHERE bundle_id = bundle.id)`,
    bundleRowIds,
  );
  const bundles = await sql.queryRows<BundleState>(
    `SELECT id, iif(is_title_edited, title, NULL) AS editedTitle,
       (SELECT title FROM item WHERE bundle_id = bundle.id ORDER BY id LIMIT 1) AS firstTitle,
       (SELECT count(*) FROM item WHERE bundle_id = bundle.id) AS memberCount
     FROM bundle WHERE id IN (SELECT value FROM json_each(?))`,
    bundleRowIds,
  );
  const titles = bundles.map((bundle) => {
    const title = bundle.editedTitle ?? formatBundleTitle(bundle);
    return [bundle.id, title, foldText(title)];
  });
  await sql.runStatement(
    'UPDATE bundle SET title = value ->> 1 FROM json_each(?) WHERE bundle.id = value ->> 0',
    titles,
  );
  await sql.runStatement(
    `UPDATE item SET entry_sort_title = value ->> 2 FROM json_each(?)
     WHERE bundle_id = value ->> 0 AND entry_sort_title <> value ->> 2`,
    titles,
  );
}
