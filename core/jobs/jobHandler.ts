// What one type of job implements. Slow work runs outside any transaction; its result is committed only if the
// job still exists, so a deleted item leaves nothing behind.
import type { CoreContext } from '../context';
import type { SqlSession } from '../db/database';
import type { Item } from '../models';

export type JobType = 'duplicate' | 'thumbnail' | 'extract' | 'page' | 'suggest';

export interface JobInput {
  item: Item;
  itemRowId: number;
  isLastAttempt: boolean;
  /** True when a delay of the handler's own, before it repeats a request, is to be skipped too. */
  skipRetryDelays?: boolean;
  /** Creates and returns a directory that the runner removes after the job. */
  createTemporaryDirectory(): Promise<string>;
  /** Await it between slow steps. It waits while jobs are paused, and rejects once the job was deleted. */
  checkCancellation(): Promise<void>;
}

export interface JobResult {
  /** Runs in the transaction that deletes the job. */
  commitResult?(sql: SqlSession): Promise<void>;
  /** True emits "changed" instead of "itemProcessed". */
  affectsOtherRows?: boolean;
}

export interface JobHandler {
  /** A rejection counts as an attempt, unless the job needs the network and the device is offline. */
  runJob(context: CoreContext, input: JobInput): Promise<JobResult>;
  /** Runs in the transaction that deletes the job after its last failed attempt. */
  commitFailure?(sql: SqlSession, itemRowId: number): Promise<void>;
}
