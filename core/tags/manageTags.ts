// Changes to tags themselves: name, colour, merge and deletion.
import { commitChange, type CoreContext } from '../context';
import type { SqlSession } from '../db/database';
import { findRowIds } from '../db/rowIds';
import { UserFacingError } from '../errors';
import type { Tag, TagColor } from '../models';
import { indexItemTags, scheduleIndexCompaction } from '../search/searchIndex';
import {
  isTagNameTooLong,
  normalizeTagName,
  TAG_LENGTH_MESSAGE,
  TAG_SEPARATOR_PATTERN,
} from '../text/tagNames';
import { formatTagTerms, TAG_COLUMNS_SQL } from './tagRows';

type RenameTagResult =
  | { outcome: 'renamed'; name: string }
  /** Nothing changed. After confirmation, call `mergeTags` with this tag as the target. */
  | { outcome: 'conflict'; existingTag: Tag };

export async function renameTag(
  context: CoreContext,
  tagId: string,
  typedName: string,
): Promise<RenameTagResult> {
  const name = normalizeTagName(typedName);
  if (name === '') throw new UserFacingError('Give the tag a name.');
  if (TAG_SEPARATOR_PATTERN.test(name)) throw new UserFacingError('A tag name can’t contain a comma.');
  if (isTagNameTooLong(name)) throw new UserFacingError(TAG_LENGTH_MESSAGE);
  return commitChange(context, async (sql): Promise<RenameTagResult> => {
    const existingTag = await sql.queryRow<Tag>(
      `SELECT ${TAG_COLUMNS_SQL} FROM tag WHERE name = ? AND uuid <> ?`,
      name,
      tagId,
    );
    if (existingTag) return { outcome: 'conflict', existingTag };
    await sql.runStatement(
      'UPDATE tag SET name = ?, terms = ? WHERE uuid = ?',
      name,
      formatTagTerms(name),
      tagId,
    );
    await resolveRedundantSuggestions(sql, tagId);
    return { outcome: 'renamed', name };
  });
}

/** An item that has the tag is not also offered its name as a suggestion. */
function resolveRedundantSuggestions(sql: SqlSession, tagId: string): Promise<void> {
  return sql.runStatement(
    `UPDATE tag_suggestion SET is_pending = 0 FROM tag
     WHERE tag.uuid = ? AND tag_suggestion.name = tag.name AND is_pending
       AND EXISTS (SELECT 1 FROM item_tag WHERE tag_id = tag.id AND item_id = tag_suggestion.item_id)`,
    tagId,
  );
}

export function setTagColor(context: CoreContext, tagId: string, color: TagColor): Promise<void> {
  return commitChange(context, (sql) =>
    sql.runStatement('UPDATE tag SET color = ? WHERE uuid = ?', color, tagId),
  );
}

async function deleteTagRows(sql: SqlSession, tagRowIds: readonly number[]): Promise<void> {
  const itemRowIds = await sql.queryColumn<number>(
    'DELETE FROM item_tag WHERE tag_id IN (SELECT value FROM json_each(?)) RETURNING item_id',
    tagRowIds,
  );
  await sql.runStatement('DELETE FROM tag WHERE id IN (SELECT value FROM json_each(?))', tagRowIds);
  await indexItemTags(sql, itemRowIds);
  await scheduleIndexCompaction(sql);
}

/** Every item of a source tag gets the target tag instead, so no item's tag count grows. */
export function mergeTags(
  context: CoreContext,
  sourceTagIds: readonly string[],
  targetTagId: string,
): Promise<void> {
  return commitChange(context, async (sql) => {
    const [targetRowId] = await findRowIds(sql, 'tag', [targetTagId]);
    if (targetRowId === undefined) throw new UserFacingError('That tag no longer exists.');
    const sourceRowIds = (await findRowIds(sql, 'tag', sourceTagIds)).filter(
      (rowId) => rowId !== targetRowId,
    );
    await sql.runStatement(
      `INSERT OR IGNORE INTO item_tag (tag_id, item_id, origin)
       SELECT ?, item_id, origin FROM item_tag WHERE tag_id IN (SELECT value FROM json_each(?))`,
      targetRowId,
      sourceRowIds,
    );
    await deleteTagRows(sql, sourceRowIds);
    await resolveRedundantSuggestions(sql, targetTagId);
  });
}

/** The items stay. */
export function deleteTags(context: CoreContext, tagIds: readonly string[]): Promise<void> {
  return commitChange(context, async (sql) => deleteTagRows(sql, await findRowIds(sql, 'tag', tagIds)));
}

/** Returns the ids of the deleted tags. */
export function deleteUnusedTags(context: CoreContext): Promise<string[]> {
  return commitChange(context, async (sql) => {
    const tags = await sql.queryRows<{ id: number; uuid: string }>(
      'SELECT id, uuid FROM tag WHERE NOT EXISTS (SELECT 1 FROM item_tag WHERE tag_id = tag.id)',
    );
    await deleteTagRows(
      sql,
      tags.map(({ id }) => id),
    );
    return tags.map(({ uuid }) => uuid);
  });
}
