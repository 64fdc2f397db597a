// Adds tags to items and removes them, one set-based statement per tag.
import { commitChange, type CoreContext } from '../context';
import type { SqlSession } from '../db/database';
import { findRowIds } from '../db/rowIds';
import { LIMITS, type TagOrigin } from '../models';
import { indexItemTags } from '../search/searchIndex';
import { isTagNameTooLong, parseTagNames } from '../text/tagNames';
import type { ItemTagRow, UndoStep } from '../undo/undoSteps';
import { deleteTagIfUnused, findOrCreateTag } from './tagRows';

interface TagChangeResult {
  changedItemCount: number;
  undoSteps: UndoStep[];
}

export interface AddTagsResult extends TagChangeResult {
  /** Refused for their length. */
  tooLongNames: string[];
  /** Not added to at least one item, because it has the maximum number of tags. */
  omittedNames: string[];
  /** The number of items that a name was omitted from. */
  fullItemCount: number;
}

/** Returns the row ids of the items that gained the tag. Call `indexItemTags` afterwards. */
export function insertItemTags(
  sql: SqlSession,
  tagRowId: number,
  itemRowIds: readonly number[],
  origin: TagOrigin,
): Promise<number[]> {
  return sql.queryColumn(
    `INSERT OR IGNORE INTO item_tag (tag_id, item_id, origin)
     SELECT tag.id, item.id, ?2 FROM tag CROSS JOIN json_each(?3) CROSS JOIN item ON item.id = value
     WHERE tag.id = ?1 AND (SELECT count(*) FROM item_tag WHERE item_id = item.id) < ${LIMITS.tagsPerItem}
     RETURNING item_id`,
    tagRowId,
    origin,
    itemRowIds,
  );
}

/** The names that at least one of the items lacks. */
function excludeSharedNames(
  sql: SqlSession,
  itemRowIds: readonly number[],
  names: readonly string[],
): Promise<string[]> {
  return sql.queryColumn(
    `SELECT typed.value FROM json_each(?) AS typed WHERE EXISTS (
       SELECT 1 FROM json_each(?) AS selected WHERE NOT EXISTS (
         SELECT 1 FROM tag CROSS JOIN item_tag ON tag_id = tag.id WHERE name = typed.value AND item_id = selected.value
       )
     )`,
    names,
    itemRowIds,
  );
}

/** `typedNames` are as the user typed them. A pending suggestion of the same name becomes accepted. */
export async function writeItemTags(
  context: CoreContext,
  sql: SqlSession,
  itemRowIds: readonly number[],
  typedNames: readonly string[],
  origin: TagOrigin,
): Promise<AddTagsResult> {
  const names = parseTagNames(typedNames.join());
  const undoSteps: UndoStep[] = [];
  let omittedNames: string[] = [];
  const changedRowIds = new Set<number>();
  const fullRowIds = new Set<number>();
  const validNames = names.filter((name) => !isTagNameTooLong(name));
  for (const [index, name] of validNames.entries()) {
    // Once every item is full, the rest of a long pasted list takes one statement.
    if (fullRowIds.size === itemRowIds.length) {
      omittedNames = omittedNames.concat(await excludeSharedNames(sql, itemRowIds, validNames.slice(index)));
      break;
    }
    const { tagRowId, isCreated } = await findOrCreateTag(context, sql, name);
    const taggedRowIds = await insertItemTags(sql, tagRowId, itemRowIds, origin);
    if (taggedRowIds.length < itemRowIds.length) {
      const omittedRowIds = await sql.queryColumn<number>(
        'SELECT value FROM json_each(?) WHERE NOT EXISTS (SELECT 1 FROM item_tag WHERE tag_id = ? AND item_id = value)',
        itemRowIds,
        tagRowId,
      );
      omittedRowIds.forEach((rowId) => fullRowIds.add(rowId));
      if (omittedRowIds.length > 0) omittedNames.push(name);
    }
    if (taggedRowIds.length === 0) {
      if (isCreated) await deleteTagIfUnused(sql, tagRowId);
      continue;
    }
    await sql.runStatement('UPDATE tag SET used_at = ? WHERE id = ?', Date.now(), tagRowId);
    const suggestedRowIds = await sql.queryColumn<number>(
      `UPDATE tag_suggestion SET is_pending = 0
       WHERE name = ? AND is_pending AND item_id IN (SELECT value FROM json_each(?)) RETURNING item_id`,
      name,
      taggedRowIds,
    );
    taggedRowIds.forEach((rowId) => changedRowIds.add(rowId));
    undoSteps.push({
      type: 'tagAdded',
      tagRowId,
      name,
      isCreated,
      itemRowIds: taggedRowIds,
      suggestedRowIds,
    });
  }
  if (changedRowIds.size > 0) await indexItemTags(sql, [...changedRowIds]);
  return {
    changedItemCount: changedRowIds.size,
    undoSteps,
    tooLongNames: names.filter(isTagNameTooLong),
    omittedNames,
    fullItemCount: fullRowIds.size,
  };
}

/** Applies what fits the limits and reports the rest. */
export function addTags(
  context: CoreContext,
  itemIds: readonly string[],
  typedNames: readonly string[],
): Promise<AddTagsResult> {
  return commitChange(context, async (sql) =>
    writeItemTags(context, sql, await findRowIds(sql, 'item', itemIds), typedNames, 'user'),
  );
}

export function removeTags(
  context: CoreContext,
  itemIds: readonly string[],
  tagIds: readonly string[],
): Promise<TagChangeResult> {
  return commitChange(context, async (sql) => {
    const rows = await sql.queryRows<ItemTagRow>(
      `DELETE FROM item_tag
       WHERE tag_id IN (SELECT value FROM json_each(?)) AND item_id IN (SELECT value FROM json_each(?))
       RETURNING tag_id AS tagRowId, item_id AS itemRowId, origin`,
      await findRowIds(sql, 'tag', tagIds),
      await findRowIds(sql, 'item', itemIds),
    );
    const changedRowIds = [...new Set(rows.map(({ itemRowId }) => itemRowId))];
    await indexItemTags(sql, changedRowIds);
    return { changedItemCount: changedRowIds.length, undoSteps: [{ type: 'tagsRemoved', rows }] };
  });
}
