import { readAiInput } from '../../dev/fakeAi';
import { openAiTestCore, UNSUGGESTED_STATE } from '../../tests/ai/aiTestCore';
import { PNG_SIGNATURE } from '../../tests/support/testCore';
import { deleteItems } from '../items/deleteItems';
import { moveToLibrary } from '../items/moveItems';
import { updateItem } from '../items/updateItem';
import { deleteAllData } from '../storage/deleteAllData';
import { addTags } from '../tags/tagItems';
import { listTags } from '../tags/tagRows';
import { getAiSettings, saveAiSettings } from './aiSettings';

let core;
let context;
beforeEach(async () => {
  core = await openAiTestCore();
  context = core.context;
});

test('nothing is sent with AI off, without a key, or for an item captured before AI was on', async () => {
  await core.captureText('While off');
  await saveAiSettings(context, { provider: 'openai' });
  await core.captureText('Without a key');
  await core.enableAi({ autoSort: true });
  await core.captureText('With a key');
  await core.runJobs();
  expect(core.listSentTitles()).toEqual(['With a key']);
});

test('an item captured under one provider is not sent to the next', async () => {
  await core.enableAi();
  await core.captureText('Hotel booking');
  await core.enableAi({ provider: 'gemini' });
  await core.runJobs();
  expect(core.listSentTitles()).toEqual([]);
});

test('sends the title, 2,000 extracted characters and the tag names; no image, note or barcode', async () => {
  const { images } = context.services;
  jest.spyOn(images, 'recognizeText').mockResolvedValue('boarding '.repeat(300));
  jest
    .spyOn(images, 'decodeBarcodes')
    .mockResolvedValue([{ format: 'qr', payload: 'private-code', isLossless: true }]);
  await core.enableAi();
  const item = await core.captureFile('pass.png', PNG_SIGNATURE);
  await updateItem(context, item.id, { note: 'private-note' });
  await addTags(context, [item.id], ['lisbon']);
  await core.runJobs();
  expect(core.network.requests.map(readAiInput)).toEqual([
    { title: 'pass.png', text: 'boarding '.repeat(300).slice(0, 2000), existingTags: ['lisbon'] },
  ]);
  expect(core.network.requests[0].body).not.toContain('private-');
  expect(await core.getItemState(item)).toEqual({
    status: 'queued',
    tags: ['lisbon'],
    pending: ['travel', 'ticket'],
  });
});

test.each([401, 403])('status %i turns auto-sort off and stops all automatic requests', async (status) => {
  await core.enableAi({ autoSort: true });
  core.setAnswers({ Second: status });
  await core.captureText('First');
  await core.captureText('Second');
  await core.runJobs();
  await core.captureText('Third');
  await core.runJobs();
  expect(core.listSentTitles()).toEqual(['Second']);
  expect(await getAiSettings(context)).toMatchObject({ keyState: 'rejected', autoSort: false });
});

test.each([
  [429, 2],
  [500, 1],
  [200, 1],
])(
  'an empty response with status %i leaves the item unsuggested after %i requests',
  async (status, requestCount) => {
    await core.enableAi({ autoSort: true });
    core.setAnswers({ Hotel: status });
    const item = await core.captureText('Hotel');
    await core.runJobs();
    expect(core.listSentTitles()).toHaveLength(requestCount);
    expect(await core.getItemState(item)).toEqual(UNSUGGESTED_STATE);
    expect(await getAiSettings(context)).toMatchObject({ keyState: 'present', autoSort: true });
  },
);

test.each(['before', 'during'])(
  'a device that goes offline %s the request asks again when online',
  async (moment) => {
    await core.enableAi();
    const item = await core.captureText('Hotel');
    if (moment === 'before') core.network.setOnline(false);
    core.runDuringRequest(
      () => core.network.setOnline(false),
      () => Promise.reject(new TypeError('Network request failed')),
    );
    await core.runJobs();
    expect(await core.getItemState(item)).toEqual(UNSUGGESTED_STATE);
    core.setAnswers({ Hotel: { travel: 0.9 } });
    core.network.setOnline(true);
    await core.runJobs();
    expect(await core.getItemState(item)).toMatchObject({ pending: ['travel'] });
  },
);

describe.each([
  ['AI is switched off', () => saveAiSettings(context, { provider: 'off' })],
  ['the provider changes', () => core.enableAi({ provider: 'anthropic' })],
  ['the item is moved', (item) => moveToLibrary(context, [item.id])],
  ['the item is deleted', (item) => deleteItems(context, [item.id])],
  ['all data is deleted', () => deleteAllData(context).then(() => core.captureText('Same row id'))],
])('when %s during a request', (_, runAction) => {
  let item;
  beforeEach(async () => {
    await core.enableAi({ autoSort: true });
    item = await core.captureText('Hotel');
  });

  test('the answer is dropped', async () => {
    core.runDuringRequest(() => runAction(item));
    await core.runJobs();
    expect(core.listSentTitles()).toEqual(['Hotel']);
    expect(await context.database.runRead((sql) => sql.queryRows('SELECT * FROM tag_suggestion'))).toEqual(
      [],
    );
    expect(await listTags(context)).toEqual([]);
  });

  test('a 429 is not retried', async () => {
    core.runDuringRequest(
      () => runAction(item),
      () => new Response('', { status: 429 }),
    );
    await core.runJobs();
    expect(core.listSentTitles()).toEqual(['Hotel']);
  });
});

describe('with auto-sort on', () => {
  beforeEach(() => core.enableAi({ autoSort: true }));

  test('a capture moves at confidence 0.8, and weaker suggestions stay pending', async () => {
    core.setAnswers({ Confident: { bill: 0.8, home: 0.79 }, Uncertain: { home: 0.79 } });
    const items = [await core.captureText('Confident'), await core.captureText('Uncertain')];
    await core.runJobs();
    expect(await Promise.all(items.map(core.getItemState))).toEqual([
      { status: 'library', tags: ['bill'], pending: ['home'] },
      { status: 'queued', tags: [], pending: ['home'] },
    ]);
  });

  test.each([
    [0.9, 'library'],
    [0.5, 'queued'],
  ])('a bundle with a member at confidence %d is %s', async (confidence, status) => {
    core.setAnswers({ 'a.txt': { trip: 0.9 }, 'b.txt': { hotel: confidence }, 'c.txt': { trip: 0.9 } });
    const items = await core.captureItems({
      files: ['a.txt', 'b.txt', 'c.txt'].map((name) => core.createSharedFile(name, name)),
    });
    await core.runJobs();
    expect(await Promise.all(items.map(core.getItemState))).toMatchObject([
      { status, tags: ['trip'] },
      { status },
      { status },
    ]);
  });

  test('switching it off during a request leaves the suggestions pending', async () => {
    core.runDuringRequest(() => saveAiSettings(context, { provider: 'openai', autoSort: false }));
    const item = await core.captureText('Hotel');
    await core.runJobs();
    expect(await core.getItemState(item)).toEqual({ status: 'queued', tags: [], pending: ['late'] });
  });
});
