import { writeFileSync } from 'node:fs';
import { createDeferred, openTestCore, type TestCore } from '../../tests/support/testCore';
import { deleteItems } from '../items/deleteItems';
import { deleteAllData } from '../storage/deleteAllData';
import { JOB_DEFINITIONS } from './jobDefinitions';
import { createJobRunner, IDLE_DELAY_MS, type JobRunner } from './jobRunner';
import { RETRY_DELAY_MS } from './runNextJob';

const PAGE_URL = 'https://example.com/';

let core: TestCore;
let handlers: Record<string, { runJob: jest.Mock; commitFailure: jest.Mock }>;
let runner: JobRunner;
let reportError: jest.Mock;

const createRunner = () =>
  createJobRunner(
    core.context,
    JOB_DEFINITIONS.map((definition) => ({
      ...definition,
      loadHandler: async () => handlers[definition.type],
    })),
  );

beforeEach(async () => {
  core = await openTestCore();
  handlers = Object.fromEntries(
    JOB_DEFINITIONS.map(({ type }) => [
      type,
      { runJob: jest.fn(async () => ({})), commitFailure: jest.fn() },
    ]),
  );
  runner = createRunner();
  reportError = jest.fn();
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);
const drainJobs = () => runner.drainJobs({ skipRetryDelays: true });
const listAttemptCounts = () => core.queryColumn('SELECT attempt_count FROM job');
const listFetchedUrls = () => handlers.page.runJob.mock.calls.map(([, { item }]) => item.uri);

/** The next job of this type waits until the returned function is called, then runs `runRemainder`. */
function blockNextJob(type: string, runRemainder = async (_input) => ({})) {
  const { promise, resolve } = createDeferred();
  handlers[type].runJob.mockImplementationOnce((_, input) => promise.then(() => runRemainder(input)));
  return resolve;
}

describe('attempts', () => {
  test('a job fails for good after three attempts, and first attempts come before retries', async () => {
    await core.captureTexts(`${PAGE_URL}good`, `${PAGE_URL}bad`);
    handlers.page.runJob.mockImplementation(async (_, { item }) => {
      if (item.uri.endsWith('bad')) throw new Error('Injected failure');
      return {};
    });
    await drainJobs();
    expect(listFetchedUrls()).toEqual(['bad', 'good', 'bad', 'bad'].map((path) => PAGE_URL + path));
    expect(handlers.page.commitFailure).toHaveBeenCalledTimes(1);
    expect(await listAttemptCounts()).toEqual([]);
  });

  test('the count is stored first, so a job that kills the process runs three times', async () => {
    await core.captureText(PAGE_URL);
    for (const attemptCount of [1, 2, 3]) {
      blockNextJob('page');
      void createRunner().drainJobs();
      await advanceTime(RETRY_DELAY_MS);
      expect(await listAttemptCounts()).toEqual([attemptCount]);
    }
    await drainJobs();
    expect(handlers.page.runJob).toHaveBeenCalledTimes(3);
    expect(handlers.page.commitFailure).toHaveBeenCalledTimes(1);
  });

  test('a result that fails to commit is rolled back and counts as an attempt', async () => {
    await core.captureText(PAGE_URL);
    handlers.page.runJob.mockResolvedValue({
      async commitResult(sql) {
        await sql.runStatement(`UPDATE item SET title = 'uncommitted'`);
        throw new Error('Injected failure');
      },
    });
    await runner.drainJobs();
    expect(await core.listTitles()).toEqual([PAGE_URL]);
    expect(await listAttemptCounts()).toEqual([1]);
  });

  test('being offline is not an attempt, before a job or during it', async () => {
    await core.captureTexts(PAGE_URL, 'plain text');
    core.network.setOnline(false);
    await drainJobs();
    expect(listFetchedUrls()).toEqual([]);
    expect(await listAttemptCounts()).toEqual([0]);

    core.network.setOnline(true);
    handlers.page.runJob.mockImplementation(async () => {
      core.network.setOnline(false);
      throw new Error('Network request failed');
    });
    await drainJobs();
    expect(listFetchedUrls()).toEqual([PAGE_URL]);
    expect(await listAttemptCounts()).toEqual([0]);
  });

  test('a retry is not postponed by a clock that was set back', async () => {
    await core.captureText(PAGE_URL);
    handlers.page.runJob.mockRejectedValueOnce(new Error('Injected failure'));
    await runner.drainJobs();
    jest.setSystemTime(Date.now() - 3_600_000);
    await runner.drainJobs();
    expect(await listAttemptCounts()).toEqual([]);
  });
});

describe.each([
  ['its item', (itemId: string) => deleteItems(core.context, [itemId])],
  ['all data', () => deleteAllData(core.context)],
])('deleting %s during a job', (_, deleteData) => {
  async function runJobAcrossDeletion(runRemainder) {
    const { id } = await core.captureText(PAGE_URL);
    const unblockJob = blockNextJob('page', runRemainder);
    const drain = drainJobs();
    await advanceTime();
    await deleteData(id);
    // With the clock stopped, this item reuses the row ids of an item that "Delete all data" removed.
    await core.captureText(`${PAGE_URL}next`);
    unblockJob();
    await drain;
    expect(listFetchedUrls()).toEqual([PAGE_URL, `${PAGE_URL}next`]);
    expect(handlers.page.commitFailure).not.toHaveBeenCalled();
  }

  test('drops the result and the temporary files', async () => {
    const commitResult = jest.fn();
    await runJobAcrossDeletion(async ({ createTemporaryDirectory }) => {
      writeFileSync(new URL(`${await createTemporaryDirectory()}/page.jpg`), '');
      return { commitResult };
    });
    expect(commitResult).not.toHaveBeenCalled();
    expect(core.listStoredFiles()).toEqual([]);
  });

  test('ends the job at its next step', async () => {
    const runNextStep = jest.fn();
    await runJobAcrossDeletion(({ checkCancellation }) => checkCancellation().then(runNextStep));
    expect(runNextStep).not.toHaveBeenCalled();
  });
});

describe('a started runner', () => {
  test('runs a job after its prerequisite, and other types beside it', async () => {
    await core.captureFile('a.pdf', '%PDF-1.7');
    const unblockThumbnail = blockNextJob('thumbnail');
    runner.startJobs(reportError);
    await core.captureText(PAGE_URL);
    await advanceTime();
    expect(await core.queryColumn('SELECT type FROM job ORDER BY 1')).toEqual(['extract', 'thumbnail']);
    unblockThumbnail();
    await advanceTime();
    expect(await listAttemptCounts()).toEqual([]);
  });

  test('retries after the delay', async () => {
    handlers.page.runJob.mockRejectedValue(new Error('Injected failure'));
    runner.startJobs(reportError);
    await core.captureText(PAGE_URL);
    await advanceTime(RETRY_DELAY_MS - 1);
    expect(await listAttemptCounts()).toEqual([1]);
    await advanceTime(2 * RETRY_DELAY_MS);
    expect(handlers.page.commitFailure).toHaveBeenCalledTimes(1);
    expect(reportError).not.toHaveBeenCalled();
  });

  test('keeps no timer while a job waits for the network, and runs it on reconnecting', async () => {
    core.network.setOnline(false);
    runner.startJobs(reportError);
    await core.captureText(PAGE_URL);
    await advanceTime(IDLE_DELAY_MS);
    expect(jest.getTimerCount()).toBe(0);
    core.network.setOnline(true);
    await advanceTime();
    expect(listFetchedUrls()).toEqual([PAGE_URL]);
  });

  test('reports a database error without looping, and recovers at the next change', async () => {
    await core.captureText(PAGE_URL);
    const runWrite = jest
      .spyOn(core.context.database, 'runWrite')
      .mockRejectedValue(new Error('disk is full'));
    runner.startJobs(reportError);
    await advanceTime(10 * IDLE_DELAY_MS);
    expect(reportError).toHaveBeenCalled();
    expect(jest.getTimerCount()).toBe(0);
    runWrite.mockRestore();
    await core.captureText('plain text');
    await advanceTime();
    expect(await listAttemptCounts()).toEqual([]);
  });

  test('loses no wake-up, at whichever microtask of a scan the network returns', async () => {
    runner.startJobs(reportError);
    for (let microtaskCount = 0; microtaskCount < 150; microtaskCount++) {
      core.network.setOnline(false);
      await core.captureText(PAGE_URL);
      for (let index = 0; index < microtaskCount; index++) await undefined;
      core.network.setOnline(true);
      await advanceTime();
      expect(handlers.page.runJob).toHaveBeenCalledTimes(microtaskCount + 1);
    }
  });

  test('starts no job and no step until every pause has ended', async () => {
    const runNextStep = jest.fn(() => ({}));
    const unblockJob = blockNextJob('page', ({ checkCancellation }) => checkCancellation().then(runNextStep));
    runner.startJobs(reportError);
    await core.captureText(PAGE_URL);
    await advanceTime();
    const [endFirstPause, endSecondPause] = [runner.pauseJobs(), runner.pauseJobs()];
    await core.captureText('plain text');
    unblockJob();
    endFirstPause();
    await advanceTime(IDLE_DELAY_MS);
    expect(runNextStep).not.toHaveBeenCalled();
    expect(handlers.duplicate.runJob).not.toHaveBeenCalled();
    endSecondPause();
    await advanceTime();
    expect(await listAttemptCounts()).toEqual([]);
  });

  test('runs nothing once it is stopped, also when it was paused', async () => {
    await core.captureText(PAGE_URL);
    const endPause = runner.pauseJobs();
    const stopJobs = runner.startJobs(reportError);
    await advanceTime();
    stopJobs();
    endPause();
    await advanceTime();
    expect(listFetchedUrls()).toEqual([]);
    expect(jest.getTimerCount()).toBe(0);
  });

  test.each([
    ['an earlier start that was stopped', () => runner.startJobs(reportError)],
    [
      'a background task whose time ran out',
      () => {
        const controller = new AbortController();
        void runner.drainJobs({ signal: controller.signal });
        return () => controller.abort();
      },
    ],
  ])('takes over the backlog and the retries from %s', async (_, startEarlierRun) => {
    await core.captureTexts(`${PAGE_URL}1`, `${PAGE_URL}2`);
    const unblockJob = blockNextJob('page', () => Promise.reject(new Error('Injected failure')));
    const stopEarlierRun = startEarlierRun();
    await advanceTime();
    stopEarlierRun();
    runner.startJobs(reportError);
    await advanceTime(IDLE_DELAY_MS);
    expect(listFetchedUrls()).toHaveLength(1);
    unblockJob();
    await advanceTime(2 * RETRY_DELAY_MS);
    expect(await listAttemptCounts()).toEqual([]);
  });

  test('compacts the index once it is idle', async () => {
    const itemIds = await core.captureTexts('confidential');
    runner.startJobs(reportError);
    await deleteItems(core.context, itemIds);
    await advanceTime(IDLE_DELAY_MS - 1);
    expect(await core.queryColumn('SELECT term FROM term')).toEqual(['confidential']);
    await advanceTime(1);
    expect(await core.queryColumn('SELECT term FROM term')).toEqual([]);
  });
});
