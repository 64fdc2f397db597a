// Stores, accepts and dismisses suggested tags.
import { groupByKey } from '../collections';
import { commitChange, type CoreContext } from '../context';
import type { SqlSession } from '../db/database';
import { findRowIds } from '../db/rowIds';
import { LIMITS } from '../models';
import { type AddTagsResult, writeItemTags } from '../tags/tagItems';
import type { SuggestedTag } from './aiResults';
import { createTagNameMatcher } from './matchTagNames';

const ADJACENT_SUGGESTION_COUNT = 250;

/** A name that was dismissed, or that the item has as a tag, does not become pending. */
export async function writeSuggestions(
  sql: SqlSession,
  itemRowId: number,
  suggestions: readonly SuggestedTag[],
): Promise<void> {
  const matchTagName = createTagNameMatcher(
    await sql.queryColumn('SELECT name FROM tag ORDER BY used_at DESC'),
  );
  // Suggestions of this item and its neighbours in capture order become known too, so that accepting a batch
  // creates one tag per topic.
  const adjacentNames = await sql.queryColumn<string>(
    `SELECT name FROM (SELECT name FROM tag_suggestion WHERE item_id >= ?1 ORDER BY item_id LIMIT ?2)
     UNION SELECT name FROM (SELECT name FROM tag_suggestion WHERE item_id < ?1 ORDER BY item_id DESC LIMIT ?2)`,
    itemRowId,
    ADJACENT_SUGGESTION_COUNT,
  );
  adjacentNames.forEach(matchTagName);
  await sql.runStatement(
    `INSERT OR IGNORE INTO tag_suggestion (item_id, name, confidence, is_pending)
     SELECT ?1, value ->> 0, value ->> 1,
       NOT EXISTS (SELECT 1 FROM item_tag JOIN tag ON tag.id = tag_id WHERE item_id = ?1 AND name = value ->> 0)
     FROM json_each(?2)
     LIMIT max(0, ${LIMITS.suggestionsPerItem} - (SELECT count(*) FROM tag_suggestion WHERE item_id = ?1 AND is_pending))`,
    itemRowId,
    suggestions.map(({ tag, confidence }) => [matchTagName(tag), confidence]),
  );
}

interface PendingSuggestion {
  itemRowId: number;
  name: string;
  confidence: number;
}

/** Accepts the pending suggestions that pass `isSelected`, the most confident first. */
export async function writeAcceptedSuggestions(
  context: CoreContext,
  sql: SqlSession,
  itemRowIds: readonly number[],
  isSelected: (suggestion: PendingSuggestion) => boolean,
): Promise<AddTagsResult> {
  const readSelected = async (): Promise<PendingSuggestion[]> => {
    const rows = await sql.queryRows<PendingSuggestion>(
      `SELECT item_id AS itemRowId, name, confidence FROM json_each(?) CROSS JOIN tag_suggestion ON item_id = value
       WHERE is_pending ORDER BY confidence DESC, name`,
      itemRowIds,
    );
    return rows.filter(isSelected);
  };
  const results: AddTagsResult[] = [];
  for (const [name, rows] of groupByKey(await readSelected(), (row) => row.name)) {
    const rowIds = rows.map(({ itemRowId }) => itemRowId);
    results.push(await writeItemTags(context, sql, rowIds, [name], 'ai'));
  }
  const undoSteps = results.flatMap((result) => result.undoSteps);
  const changedRowIds = undoSteps.flatMap((step) => (step.type === 'tagAdded' ? step.itemRowIds : []));
  return {
    changedItemCount: new Set(changedRowIds).size,
    undoSteps,
    tooLongNames: [],
    omittedNames: results.flatMap((result) => result.omittedNames),
    // A suggestion stays pending only where its item has no room for another tag.
    fullItemCount: new Set((await readSelected()).map(({ itemRowId }) => itemRowId)).size,
  };
}

/** Each name is added only to the items on which it is pending. */
export function acceptSuggestions(
  context: CoreContext,
  itemIds: readonly string[],
  names: readonly string[],
): Promise<AddTagsResult> {
  return commitChange(context, async (sql) =>
    writeAcceptedSuggestions(context, sql, await findRowIds(sql, 'item', itemIds), ({ name }) =>
      names.includes(name),
    ),
  );
}

export function dismissSuggestion(
  context: CoreContext,
  itemIds: readonly string[],
  name: string,
): Promise<void> {
  return commitChange(context, async (sql) =>
    sql.runStatement(
      'UPDATE tag_suggestion SET is_pending = 0 WHERE name = ? AND item_id IN (SELECT value FROM json_each(?))',
      name,
      await findRowIds(sql, 'item', itemIds),
    ),
  );
}
