// Reverts moves and tag changes. Items and tags that were deleted since are skipped, and limits still hold.
import { groupByKey } from '../collections';
import { commitChange, type CoreContext } from '../context';
import type { SqlSession } from '../db/database';
import { writeItemStatus } from '../items/moveItems';
import { indexItemTags } from '../search/searchIndex';
import { insertItemTags } from '../tags/tagItems';
import { deleteTagIfUnused } from '../tags/tagRows';
import type { UndoStep } from './undoSteps';

async function undoStep(sql: SqlSession, step: UndoStep): Promise<void> {
  switch (step.type) {
    case 'itemsMoved':
      await writeItemStatus(sql, step.itemRowIds, 'queued');
      return;
    case 'tagsRemoved':
      for (const [tagRowId, tagRows] of groupByKey(step.rows, (row) => row.tagRowId)) {
        for (const [origin, rows] of groupByKey(tagRows, (row) => row.origin)) {
          const itemRowIds = rows.map((row) => row.itemRowId);
          await indexItemTags(sql, await insertItemTags(sql, tagRowId, itemRowIds, origin));
        }
      }
      return;
    case 'tagAdded':
      await sql.runStatement(
        'DELETE FROM item_tag WHERE tag_id = ? AND item_id IN (SELECT value FROM json_each(?))',
        step.tagRowId,
        step.itemRowIds,
      );
      await sql.runStatement(
        'UPDATE tag_suggestion SET is_pending = 1 WHERE name = ? AND item_id IN (SELECT value FROM json_each(?))',
        step.name,
        step.suggestedRowIds,
      );
      if (step.isCreated) await deleteTagIfUnused(sql, step.tagRowId);
      await indexItemTags(sql, step.itemRowIds);
  }
}

/** `steps` are in the order in which the changes were made. */
export function undoChanges(context: CoreContext, steps: readonly UndoStep[]): Promise<void> {
  return commitChange(context, async (sql) => {
    for (const step of [...steps].reverse()) await undoStep(sql, step);
  });
}
