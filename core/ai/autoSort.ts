// The Queue's "Auto-sort": asks for tags for the items that have no suggestions yet, and sorts the queue.
import { commitChange, type CoreContext } from '../context';
import type { SqlSession } from '../db/database';
import type { MoveResult } from '../items/moveItems';
import type { AiRequestOptions } from './aiClient';
import { readAiConfig } from './aiConfig';
import { isKeyCurrent, readAiConnection } from './aiConnection';
import { AI_FAILURES, type AiFailure } from './aiResults';
import type { AiConnection } from './providers';
import { readTagRequest, requestTags } from './requestTags';
import { sortItems } from './sortItems';
import { writeSuggestions } from './suggestions';

/** The next item would fail in the same way. */
const FATAL_OUTCOMES: readonly AiFailure['outcome'][] = [
  'key_rejected',
  'quota_exhausted',
  'model_not_found',
  'offline',
];
const MAX_CONSECUTIVE_FAILURES = 3;
const HAS_ANSWER_SQL = 'EXISTS (SELECT 1 FROM tag_suggestion WHERE item_id = item.id)';

/** The queue's items, newest first. A run sends no item beyond `unsentIds`, whose count the user confirms. */
export interface AutoSortPlan {
  unsentIds: string[];
  /** Sorted by the suggestions that they have, without a request. */
  answeredIds: string[];
  /** Left in the queue, because their text is not extracted yet. */
  extractingIds: string[];
}

export interface AutoSortResult extends MoveResult {
  stayedItemCount: number;
  /** The last failure, if any item got no answer. */
  failure: AiFailure | null;
}

interface AutoSortOptions extends Omit<AiRequestOptions, 'canSendRequest'> {
  /** `completedCount` counts the items of `unsentIds`. */
  onProgress?(completedCount: number): void;
}

export async function planAutoSort({ database }: CoreContext): Promise<AutoSortPlan> {
  const rows = await database.runRead((sql) =>
    sql.queryRows<{ id: string; listName: keyof AutoSortPlan }>(
      `SELECT uuid AS id, CASE
         WHEN ${HAS_ANSWER_SQL} THEN 'answeredIds'
         WHEN extraction_state = 'pending' THEN 'extractingIds'
         ELSE 'unsentIds' END AS listName
       FROM item WHERE status = 'queued' ORDER BY +item.id DESC`,
    ),
  );
  const plan: AutoSortPlan = { unsentIds: [], answeredIds: [], extractingIds: [] };
  for (const { id, listName } of rows) plan[listName].push(id);
  return plan;
}

function findQueuedRowIds(
  sql: SqlSession,
  itemIds: readonly string[],
  conditionSql = 'TRUE',
): Promise<number[]> {
  return sql.queryColumn(
    `SELECT item.id FROM json_each(?) CROSS JOIN item ON uuid = value WHERE status = 'queued' AND ${conditionSql}`,
    itemIds,
  );
}

/** Null when the item left the queue, or the run was cancelled, before the commit. */
async function suggestAndSortItem(
  context: CoreContext,
  connection: AiConnection,
  itemId: string,
  options: AutoSortOptions,
): Promise<MoveResult | AiFailure | null> {
  const { database, services } = context;
  // Checked first, so that a capture keeps its job for the next connection.
  if (!(await services.network.isOnline())) return AI_FAILURES.offline;
  const request = await database.runWrite(async (sql) => {
    // A new capture has a job of its own. Either it has answered since the plan, or this run replaces it.
    const [rowId] = await findQueuedRowIds(sql, [itemId], `NOT ${HAS_ANSWER_SQL}`);
    if (rowId === undefined) return null;
    await sql.runStatement(`DELETE FROM job WHERE item_id = ? AND type = 'suggest'`, rowId);
    return readTagRequest(sql, itemId);
  });
  const canSendRequest = async (): Promise<boolean> =>
    (await database.runRead((sql) => findQueuedRowIds(sql, [itemId]))).length > 0;
  const result = request && (await requestTags(context, connection, request, { ...options, canSendRequest }));
  if (result && result.outcome !== 'suggestions') return result.outcome === 'cancelled' ? null : result;
  return commitChange(context, async (sql) => {
    const [rowId] = await findQueuedRowIds(sql, [itemId]);
    if (rowId === undefined || options.signal?.aborted || !(await isKeyCurrent(context, sql, connection)))
      return null;
    if (result) await writeSuggestions(sql, rowId, result.suggestions);
    return sortItems(context, sql, [rowId]);
  });
}

/** Sends one item at a time. After a cancellation or a failure, the result covers what was done until then. */
export async function runAutoSort(
  context: CoreContext,
  plan: AutoSortPlan,
  options: AutoSortOptions = {},
): Promise<AutoSortResult> {
  const { database } = context;
  const moves: MoveResult[] = [];
  const createResult = async (failure: AiFailure | null): Promise<AutoSortResult> => {
    const itemIds = [...plan.unsentIds, ...plan.answeredIds, ...plan.extractingIds];
    return {
      movedItemCount: moves.reduce((count, move) => count + move.movedItemCount, 0),
      stayedItemCount: (await database.runRead((sql) => findQueuedRowIds(sql, itemIds))).length,
      undoSteps: moves.flatMap((move) => move.undoSteps),
      failure,
    };
  };

  const connection = await database.runRead((sql) => readAiConnection(context, sql));
  if (!connection) return createResult(AI_FAILURES.notConfigured);
  if ((await database.runRead(readAiConfig)).keyState === 'rejected')
    return createResult(AI_FAILURES.invalidKey);
  moves.push(
    await commitChange(context, async (sql) =>
      sortItems(context, sql, await findQueuedRowIds(sql, plan.answeredIds)),
    ),
  );

  let failure: AiFailure | null = null;
  let consecutiveFailureCount = 0;
  for (const [index, itemId] of plan.unsentIds.entries()) {
    if (options.signal?.aborted || !(await database.runRead((sql) => isKeyCurrent(context, sql, connection))))
      break;
    const result = await suggestAndSortItem(context, connection, itemId, options);
    if (result && 'outcome' in result) {
      failure = result;
      // An unusable answer concerns one item, and says nothing about the provider.
      if (result.outcome !== 'invalid_response') consecutiveFailureCount++;
      if (FATAL_OUTCOMES.includes(result.outcome) || consecutiveFailureCount === MAX_CONSECUTIVE_FAILURES)
        break;
    } else if (result) {
      moves.push(result);
      consecutiveFailureCount = 0;
    }
    options.onProgress?.(index + 1);
  }
  return createResult(failure);
}
