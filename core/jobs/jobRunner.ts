// Decides when jobs run: after each change, on reconnecting and after a retry delay. When idle, it compacts the
// index.
import { Mutex } from 'async-mutex';
import type { CoreContext } from '../context';
import { createYieldPoint } from '../scheduling';
import { compactIndex } from '../search/indexMaintenance';
import type { Unsubscribe } from '../services';
import { JOB_DEFINITIONS, type JobDefinition } from './jobDefinitions';
import { RETRY_DELAY_MS, runNextJob } from './runNextJob';

export const IDLE_DELAY_MS = 10_000;

export interface DrainOptions {
  skipRetryDelays?: boolean;
  signal?: AbortSignal;
}

export interface JobRunner {
  /** Runs jobs as they become due until the returned function is called. */
  startJobs(reportError: (error: unknown) => void): Unsubscribe;
  /** No job starts, and a running one stops at its next step, until the returned function is called. */
  pauseJobs(): () => void;
  /** Resolves when no job can run any more. */
  drainJobs(options?: DrainOptions): Promise<void>;
}

/** Runs the due jobs of one type. Concurrent callers take turns, each with its own options. */
type Worker = (options: DrainOptions) => Promise<void>;

/** Any number of calls during a run of `runTask` cause one more run after it. */
function coalesceCalls(runTask: () => Promise<void>): () => void {
  const mutex = new Mutex();
  let isQueued = false;
  return () => {
    if (isQueued) return;
    isQueued = true;
    void mutex.runExclusive(() => {
      isQueued = false;
      return runTask();
    });
  };
}

/** Create one per context. */
export function createJobRunner(context: CoreContext, definitions = JOB_DEFINITIONS): JobRunner {
  const pauses = new Set<Promise<void>>();
  const attemptListeners = new Set<() => void>();
  const workers = definitions.map(createWorker);
  let totalAttemptCount = 0;

  async function waitWhilePaused(): Promise<void> {
    while (pauses.size > 0) await Promise.all(pauses);
  }

  function createWorker(definition: JobDefinition): Worker {
    const mutex = new Mutex();
    const runAttempt = async ({ skipRetryDelays, signal }: DrainOptions): Promise<boolean> => {
      await waitWhilePaused();
      if (signal?.aborted) return false;
      if (!(await runNextJob(context, definition, { skipRetryDelays, waitWhilePaused }))) return false;
      totalAttemptCount++;
      attemptListeners.forEach((listener) => listener());
      return true;
    };
    return async (options) => {
      const yieldIfDue = createYieldPoint();
      while (await mutex.runExclusive(() => runAttempt(options))) await yieldIfDue();
    };
  }

  async function drainJobs(options: DrainOptions = {}): Promise<void> {
    // A job of one type can be the prerequisite of a type that has already found nothing to run.
    for (let previousCount = -1; previousCount !== totalAttemptCount && !options.signal?.aborted;) {
      previousCount = totalAttemptCount;
      await Promise.all(workers.map((runWorker) => runWorker(options)));
    }
  }

  function pauseJobs(): () => void {
    let resolvePause: () => void;
    const pause = new Promise<void>((resolve) => (resolvePause = resolve));
    pauses.add(pause);
    return () => {
      pauses.delete(pause);
      resolvePause();
    };
  }

  function startJobs(reportError: (error: unknown) => void): Unsubscribe {
    const controller = new AbortController();
    const { signal } = controller;
    const workerTriggers = workers.map((runWorker) =>
      coalesceCalls(() => runWorker({ signal }).catch(reportError)),
    );
    const startWorkers = (): void => workerTriggers.forEach((startWorker) => startWorker());
    const startCompaction = coalesceCalls(async () => {
      await waitWhilePaused();
      if (!signal.aborted) await compactIndex(context, signal).catch(reportError);
    });
    let retryTimer: ReturnType<typeof setTimeout> | undefined;
    let idleTimer: ReturnType<typeof setTimeout> | undefined;

    function scheduleRetry(): void {
      clearTimeout(retryTimer);
      // The margin covers timers that fire slightly early.
      retryTimer = setTimeout(startWorkers, RETRY_DELAY_MS + 50);
    }

    function handleActivity(): void {
      startWorkers();
      clearTimeout(idleTimer);
      idleTimer = setTimeout(startCompaction, IDLE_DELAY_MS);
    }

    const unsubscribeFromEvents = context.events.subscribe(handleActivity);
    const unsubscribeFromNetwork = context.services.network.subscribeToOnlineState(startWorkers);
    attemptListeners.add(scheduleRetry);
    handleActivity();
    // An attempt that the previous process began may still be inside its retry delay.
    scheduleRetry();
    return () => {
      controller.abort();
      unsubscribeFromEvents();
      unsubscribeFromNetwork();
      attemptListeners.delete(scheduleRetry);
      clearTimeout(retryTimer);
      clearTimeout(idleTimer);
    };
  }

  return { startJobs, pauseJobs, drainJobs };
}
