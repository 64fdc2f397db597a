// One attempt of one job. The attempt count is stored first, so a job that kills the process cannot loop.
import type { CoreContext } from '../context';
import type { SqlSession } from '../db/database';
import { runWithTemporaryDirectory } from '../files/temporaryDirectory';
import { readItems } from '../items/readItems';
import { type Item, LIMITS } from '../models';
import type { JobDefinition } from './jobDefinitions';
import type { JobResult } from './jobHandler';

export const RETRY_DELAY_MS = 2000;

interface JobOptions {
  skipRetryDelays?: boolean;
  waitWhilePaused?: () => Promise<void>;
}

interface Job {
  id: number;
  itemRowId: number;
  /** Attempts before this one. */
  attemptCount: number;
  item: Item;
}

/** First attempts come before retries, and the newest item first. */
async function findNextJob(
  sql: SqlSession,
  definition: JobDefinition,
  options: JobOptions,
): Promise<Job | null> {
  // A run_after beyond the retry delay means that the clock was set back.
  const row = await sql.queryRow<Omit<Job, 'item'>>(
    `SELECT id, item_id AS itemRowId, attempt_count AS attemptCount FROM job
     WHERE type = ?1 AND (?2 OR run_after NOT BETWEEN ?3 + 1 AND ?3 + ${RETRY_DELAY_MS}) AND NOT EXISTS (
       SELECT 1 FROM job AS other WHERE other.item_id = job.item_id AND +other.type IN (SELECT value FROM json_each(?4))
     ) ORDER BY run_after, item_id DESC LIMIT 1`,
    definition.type,
    Number(options.skipRetryDelays ?? false),
    Date.now(),
    definition.prerequisiteTypes,
  );
  const item = row && (await readItems(sql, [row.itemRowId])).get(row.itemRowId);
  return row && item ? { ...row, item } : null;
}

/** The item's UUID is compared too, because row ids start again after "Delete all data". */
async function isJobStored(sql: SqlSession, job: Job): Promise<boolean> {
  const statement =
    'SELECT 1 FROM job JOIN item ON item.id = item_id WHERE job.id = ? AND item.id = ? AND uuid = ?';
  return (await sql.queryNumber(statement, job.id, job.itemRowId, job.item.id)) === 1;
}

/** Returns false when the job was deleted. */
function writeAttemptCount({ database }: CoreContext, job: Job, attemptCount: number): Promise<boolean> {
  return database.runWrite(async (sql) => {
    if (!(await isJobStored(sql, job))) return false;
    const runAfter = Date.now() + RETRY_DELAY_MS;
    await sql.runStatement(
      'UPDATE job SET attempt_count = ?, run_after = ? WHERE id = ?',
      attemptCount,
      runAfter,
      job.id,
    );
    return true;
  });
}

async function finishJob({ database, events }: CoreContext, job: Job, result: JobResult): Promise<void> {
  await database.runWrite(async (sql) => {
    if (!(await isJobStored(sql, job))) return;
    await sql.runStatement('DELETE FROM job WHERE id = ?', job.id);
    await result.commitResult?.(sql);
  });
  const { id: itemId, bundleId } = job.item;
  events.emitEvent(
    result.affectsOtherRows ? { type: 'changed' } : { type: 'itemProcessed', itemId, bundleId },
  );
}

/** Returns false when no job of this type can run now. */
export async function runNextJob(
  context: CoreContext,
  definition: JobDefinition,
  options: JobOptions,
): Promise<boolean> {
  const { database, services } = context;
  const isOffline = async (): Promise<boolean> =>
    definition.requiresNetwork && !(await services.network.isOnline());
  const job = await database.runRead((sql) => findNextJob(sql, definition, options));
  if (!job || (await isOffline())) return false;

  const handler = await definition.loadHandler();
  const failure: JobResult = { commitResult: async (sql) => handler.commitFailure?.(sql, job.itemRowId) };
  if (job.attemptCount >= LIMITS.jobAttempts) {
    await finishJob(context, job, failure);
    return true;
  }
  if (!(await writeAttemptCount(context, job, job.attemptCount + 1))) return true;

  const checkCancellation = async (): Promise<void> => {
    await options.waitWhilePaused?.();
    if (!(await database.runRead((sql) => isJobStored(sql, job))))
      throw new Error(`Job id=${job.id} was deleted`);
  };
  try {
    await runWithTemporaryDirectory(context, async (createTemporaryDirectory) => {
      const input = {
        item: job.item,
        itemRowId: job.itemRowId,
        isLastAttempt: job.attemptCount + 1 === LIMITS.jobAttempts,
        skipRetryDelays: options.skipRetryDelays,
        createTemporaryDirectory,
        checkCancellation,
      };
      await finishJob(context, job, await handler.runJob(context, input));
    });
  } catch {
    const attemptCount = job.attemptCount + ((await isOffline()) ? 0 : 1);
    if (attemptCount >= LIMITS.jobAttempts) await finishJob(context, job, failure);
    else await writeAttemptCount(context, job, attemptCount);
  }
  return true;
}
