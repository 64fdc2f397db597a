// Decides when jobs run: after each change, on reconnecting and after a retry delay. When idle, it compacts the
// index.
import type { CoreContext } from '../context';
import { removeStaleFiles } from '../files/cleanup';
import { createYieldPoint } from '../scheduling';
import { compactIndex, rebuildOutdatedIndex } from '../search/indexMaintenance';
import type { Unsubscribe } from '../services';
import { JOB_DEFINITIONS, type JobDefinition } from './jobDefinitions';
import { RETRY_DELAY_MS, runNextJob } from './runNextJob';

const IDLE_DELAY_MS = 10_000;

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

/** Call once per start, after a launch share is confirmed and the inbox is ingested. */
export async function runStartupMaintenance(context: CoreContext): Promise<void> {
  await rebuildOutdatedIndex(context);
  await removeStaleFiles(context);
}

/** Create one per context. */
export function createJobRunner(context: CoreContext, definitions = JOB_DEFINITIONS): JobRunner {
  const pauses = new Set<Promise<void>>();
  const workers = new Map<JobDefinition, { jobCount: Promise<number>; shouldRescan: boolean }>();

  async function waitWhilePaused(): Promise<void> {
    while (pauses.size > 0) await Promise.all(pauses);
  }

  /** Runs the due jobs of one type, or joins the loop that is doing so. Returns how many ran. */
  function runWorker(definition: JobDefinition, { skipRetryDelays, signal }: DrainOptions): Promise<number> {
    const runningWorker = workers.get(definition);
    if (runningWorker) {
      runningWorker.shouldRescan = true;
      return runningWorker.jobCount;
    }
    const worker = { jobCount: Promise.resolve(0), shouldRescan: true };
    const runLoop = async (): Promise<number> => {
      const yieldIfDue = createYieldPoint();
      let jobCount = 0;
      try {
        while (worker.shouldRescan && !signal?.aborted) {
          worker.shouldRescan = false;
          if (!(await runNextJob(context, definition, { skipRetryDelays, waitWhilePaused }))) continue;
          worker.shouldRescan = true;
          jobCount++;
          await yieldIfDue();
        }
        return jobCount;
      } finally {
        workers.delete(definition);
      }
    };
    workers.set(definition, worker);
    worker.jobCount = runLoop();
    return worker.jobCount;
  }

  async function drainJobs(options: DrainOptions = {}): Promise<void> {
    let jobCounts: number[];
    do jobCounts = await Promise.all(definitions.map((definition) => runWorker(definition, options)));
    while (jobCounts.some((jobCount) => jobCount > 0));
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
    let retryTimer: ReturnType<typeof setTimeout> | undefined;
    let idleTimer: ReturnType<typeof setTimeout> | undefined;
    let compaction = Promise.resolve();

    function scheduleRetry(): void {
      if (signal.aborted) return;
      clearTimeout(retryTimer);
      // The margin covers timers that fire slightly early.
      retryTimer = setTimeout(startWorkers, RETRY_DELAY_MS + 50);
    }

    function startWorkers(): void {
      for (const definition of definitions) {
        const isRunning = workers.has(definition);
        const jobCount = runWorker(definition, { signal });
        if (!isRunning) jobCount.then((count) => count > 0 && scheduleRetry(), reportError);
      }
    }

    function handleActivity(): void {
      startWorkers();
      clearTimeout(idleTimer);
      idleTimer = setTimeout(() => {
        compaction = compaction.then(() => compactIndex(context, signal)).catch(reportError);
      }, IDLE_DELAY_MS);
    }

    const unsubscribeFromEvents = context.events.subscribe(handleActivity);
    const unsubscribeFromNetwork = context.services.network.subscribeToOnlineState(() => {
      startWorkers();
      scheduleRetry();
    });
    handleActivity();
    // An attempt that the previous process began may still be inside its retry delay.
    scheduleRetry();
    return () => {
      controller.abort();
      unsubscribeFromEvents();
      unsubscribeFromNetwork();
      clearTimeout(retryTimer);
      clearTimeout(idleTimer);
    };
  }

  return { startJobs, pauseJobs, drainJobs };
}
