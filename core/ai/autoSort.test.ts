import { createAnswer, openAiTestCore, UNSUGGESTED_STATE } from '../../tests/ai/aiTestCore';
import { deleteItems } from '../items/deleteItems';
import { moveToLibrary } from '../items/moveItems';
import { deleteAllData } from '../storage/deleteAllData';
import { addTags } from '../tags/tagItems';
import { listTags } from '../tags/tagRows';
import { undoChanges } from '../undo/undoChanges';
import { saveAiSettings } from './aiSettings';
import { planAutoSort, runAutoSort } from './autoSort';
import { acceptSuggestions, dismissSuggestion } from './suggestions';

let core;
let context;
beforeEach(async () => {
  core = await openAiTestCore();
  context = core.context;
});

/** Captures the items so that a run sends them in this order, and then enables AI. */
async function captureBacklog(...titles) {
  const items = [];
  for (const title of titles.reverse()) items.unshift(await core.captureText(title));
  await core.enableAi();
  return items;
}

const sortQueue = async (options = {}) =>
  runAutoSort(context, await planAutoSort(context), { skipRetryDelays: true, ...options });
const getItemStates = (items) => Promise.all(items.map(core.getItemState));

test('sends the backlog, reports progress and counts, and Undo restores the queue', async () => {
  const items = await captureBacklog('A', 'B', 'C');
  core.setAnswers({ A: { trip: 0.9, hotel: 0.5 }, B: { trip: 0.79 }, C: { trip: 0.8 } });
  const onProgress = jest.fn();
  const result = await sortQueue({ onProgress });
  expect(result).toMatchObject({ movedItemCount: 2, stayedItemCount: 1, failure: null });
  expect(onProgress.mock.calls).toEqual([[1], [2], [3]]);
  expect(await getItemStates(items)).toEqual([
    { status: 'library', tags: ['trip'], pending: ['hotel'] },
    { status: 'queued', tags: [], pending: ['trip'] },
    { status: 'library', tags: ['trip'], pending: [] },
  ]);

  await undoChanges(context, result.undoSteps);
  expect(await getItemStates(items)).toEqual(
    [['trip', 'hotel'], ['trip'], ['trip']].map((pending) => ({ ...UNSUGGESTED_STATE, pending })),
  );
  expect(await listTags(context)).toEqual([]);

  expect(await sortQueue()).toMatchObject({ movedItemCount: 2 });
  expect(core.listSentTitles()).toEqual(['A', 'B', 'C']);
});

test('sends no library item, no item that awaits extraction, and none captured after the plan', async () => {
  await moveToLibrary(context, [(await core.captureText('In the library')).id]);
  const file = await core.captureFile('unread.txt', 'Hotel');
  const item = await core.captureText('Planned');
  const plan = await planAutoSort(context);
  expect(plan).toEqual({ unsentIds: [item.id], answeredIds: [], extractingIds: [file.id] });
  await captureBacklog('Later');
  await runAutoSort(context, plan);
  expect(core.listSentTitles()).toEqual(['Planned']);
});

test.each(['before', 'after'])('a capture whose own job runs %s the run is sent once', async (order) => {
  await core.enableAi();
  await core.captureText('Garden');
  const plan = await planAutoSort(context);
  if (order === 'before') await core.runJobs();
  await runAutoSort(context, plan);
  await core.runJobs();
  expect(core.listSentTitles()).toEqual(['Garden']);
});

test('an accepted or typed tag that was confidently suggested qualifies; a dismissed one does not', async () => {
  await core.enableAi();
  const items = [
    await core.captureText('Hotel'),
    await core.captureText('Flight'),
    await core.captureText('Trip'),
  ];
  await addTags(context, [items[0].id], ['travel']);
  await core.runJobs();
  await acceptSuggestions(context, [items[1].id], ['travel']);
  await dismissSuggestion(context, [items[2].id], 'travel');
  const { undoSteps } = await sortQueue();
  expect(await core.listTitles({ scope: 'queued' })).toEqual(['Trip']);
  await undoChanges(context, undoSteps);
  expect(await getItemStates(items)).toMatchObject([
    { tags: ['travel'] },
    { tags: ['travel'] },
    { tags: [] },
  ]);
});

test('moves only the bundle whose members all qualify', async () => {
  for (const names of [
    ['a.txt', 'b.txt'],
    ['c.txt', 'd.txt'],
  ])
    await core.captureItems({ files: names.map((name) => core.createSharedFile(name, name)) });
  await core.runJobs();
  await core.enableAi();
  core.setAnswers({ 'a.txt': { x: 0.9 }, 'b.txt': { y: 0.9 }, 'c.txt': { x: 0.9 }, 'd.txt': { y: 0.5 } });
  // The second run sorts by the stored suggestions.
  for (let runIndex = 0; runIndex < 2; runIndex++) {
    const result = await sortQueue();
    expect(result).toMatchObject({ movedItemCount: 2, stayedItemCount: 2 });
    expect(await core.listTitles({ scope: 'library' })).toEqual(['a.txt +1']);
    await undoChanges(context, result.undoSteps);
  }
});

test('a cancellation keeps what was sorted, drops the answer in flight and sends no more', async () => {
  const items = await captureBacklog('A', 'B', 'C');
  const controller = new AbortController();
  core.runDuringRequest(
    () => core.network.requests.length === 2 && controller.abort(),
    () => createAnswer({ trip: 0.9 }),
  );
  expect(await sortQueue({ signal: controller.signal })).toMatchObject({
    movedItemCount: 1,
    stayedItemCount: 2,
    failure: null,
  });
  await core.runJobs();
  expect(core.listSentTitles()).toEqual(['A', 'B']);
  expect(await core.getItemState(items[1])).toEqual(UNSUGGESTED_STATE);
});

test.each([
  ['AI is switched off', () => saveAiSettings(context, { provider: 'off' })],
  ['the provider changes', () => core.enableAi({ provider: 'gemini' })],
  ['all data is deleted', () => deleteAllData(context)],
  ['the items are moved', (itemIds) => moveToLibrary(context, itemIds)],
  ['the items are deleted', (itemIds) => deleteItems(context, itemIds)],
])('when %s during a request, its answer is dropped and no more is sent', async (_, runAction) => {
  const items = await captureBacklog('A', 'B');
  core.runDuringRequest(() => runAction(items.map(({ id }) => id)));
  expect(await sortQueue()).toMatchObject({ movedItemCount: 0, undoSteps: [], failure: null });
  expect(core.listSentTitles()).toEqual(['A']);
  expect(await context.database.runRead((sql) => sql.queryRows('SELECT * FROM tag_suggestion'))).toEqual([]);
});

test.each([
  [{ B: 401 }, 'key_rejected', 'AB'],
  [{ B: 402 }, 'quota_exhausted', 'AB'],
  [{ A: 404 }, 'model_not_found', 'A'],
  [{ B: 429 }, 'rate_limited', 'ABBCDE'],
  [{ A: 500, B: 500, C: 500 }, 'provider_error', 'ABC'],
  [{ A: 500, B: 500, D: 500 }, 'provider_error', 'ABCDE'],
  [{ A: 200, B: 200, C: 200 }, 'invalid_response', 'ABCDE'],
])('statuses %j are reported as %s after requests %s', async (statuses, outcome, expectedTitles) => {
  await captureBacklog(...'ABCDE');
  core.setAnswers(statuses);
  expect(await sortQueue()).toMatchObject({ stayedItemCount: 5, failure: { outcome } });
  expect(core.listSentTitles().join('')).toBe(expectedTitles);
});

test('sends nothing while offline, with a rejected key or with AI off', async () => {
  await captureBacklog('A');
  core.network.setOnline(false);
  expect(await sortQueue()).toMatchObject({ failure: { outcome: 'offline' } });
  core.network.setOnline(true);
  core.fakeAi.setMode('refuse');
  await sortQueue();
  expect(await sortQueue()).toMatchObject({ failure: { outcome: 'key_rejected' } });
  await saveAiSettings(context, { provider: 'off' });
  expect(await sortQueue()).toMatchObject({ failure: { outcome: 'not_configured' } });
  expect(core.listSentTitles()).toEqual(['A']);
});

test('an offline run leaves a new capture scheduled', async () => {
  await core.enableAi();
  core.network.setOnline(false);
  await core.captureText('Hotel');
  await sortQueue();
  core.network.setOnline(true);
  await core.runJobs();
  expect(core.listSentTitles()).toEqual(['Hotel']);
});
