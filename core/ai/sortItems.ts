// The auto-sort rule: accept the confident suggestions, and move the items that have one.
import type { CoreContext } from '../context';
import type { SqlSession } from '../db/database';
import { type MoveResult, writeItemStatus } from '../items/moveItems';
import { writeAcceptedSuggestions } from './suggestions';

const CONFIDENCE_THRESHOLD = 0.8;

/** SQL that is true when the item with this table alias has a tag that was suggested with confidence. */
function formatQualificationSql(alias: string): string {
  return `EXISTS (
    SELECT 1 FROM tag_suggestion CROSS JOIN tag USING (name)
      CROSS JOIN item_tag ON tag_id = tag.id AND item_tag.item_id = ${alias}.id
    WHERE tag_suggestion.item_id = ${alias}.id AND confidence >= ${CONFIDENCE_THRESHOLD})`;
}

/** `itemRowIds` are queued items. A bundle moves only once all its members qualify. */
export async function sortItems(
  context: CoreContext,
  sql: SqlSession,
  itemRowIds: readonly number[],
): Promise<MoveResult> {
  const { undoSteps } = await writeAcceptedSuggestions(
    context,
    sql,
    itemRowIds,
    ({ confidence }) => confidence >= CONFIDENCE_THRESHOLD,
  );
  // One member represents each bundle, so that a bundle is checked once.
  const qualifiedRowIds = await sql.queryColumn<number>(
    `SELECT item.id FROM json_each(?) CROSS JOIN item ON item.id = value
     GROUP BY item.bundle_id, iif(item.bundle_id IS NULL, item.id, NULL)
     HAVING ${formatQualificationSql('item')} AND NOT EXISTS (
       SELECT 1 FROM item AS member WHERE member.bundle_id = item.bundle_id AND NOT ${formatQualificationSql('member')})`,
    itemRowIds,
  );
  const movedRowIds = await writeItemStatus(sql, qualifiedRowIds, 'library');
  if (movedRowIds.length > 0) undoSteps.push({ type: 'itemsMoved', itemRowIds: movedRowIds });
  return { movedItemCount: movedRowIds.length, undoSteps };
}
