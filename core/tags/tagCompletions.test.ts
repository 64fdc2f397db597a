import { openTestCore, type TestCore } from '../../tests/support/testCore';
import type { Share } from '../models';
import { listTagCompletions } from './tagCompletions';
import { addTags } from './tagItems';

let core: TestCore;
beforeEach(async () => {
  core = await openTestCore();
  let time = Date.UTC(2027, 0);
  jest.spyOn(Date, 'now').mockImplementation(() => time++);
});
afterEach(() => jest.restoreAllMocks());

async function captureTagged(share: Share, ...tagNames: string[]) {
  const [{ id }] = await core.captureItems(share);
  await addTags(core.context, [id], tagNames);
  return id;
}

const listNames = async (...itemIds: string[]) =>
  (await listTagCompletions(core.context, itemIds)).map(({ name }) => name);

test('without context, the most recently used tag is first', async () => {
  for (const name of ['first', 'second', 'third', 'first']) await captureTagged({ text: '-' }, name);
  expect(await listNames()).toEqual(['first', 'third', 'second']);
});

test('ranks by chosen tags, then domain, source app, text and recency', async () => {
  await captureTagged({ text: '-' }, 'chosen', 'companion');
  await captureTagged({ text: 'https://example.com/1' }, 'domain');
  await captureTagged({ text: '-', sourceApp: 'Mail' }, 'source');
  await captureTagged({ text: '-' }, 'recipes');
  await captureTagged({ text: 'https://example.com.au/1' }, 'recent');
  const itemId = await captureTagged({ text: 'A recipe https://example.com/2', sourceApp: 'Mail' }, 'chosen');
  expect((await listNames(itemId)).filter((name) => name !== 'chosen')).toEqual([
    'companion',
    'domain',
    'source',
    'recipes',
    'recent',
  ]);
});

test('a tag of several words ranks by text only when all of them occur', async () => {
  await captureTagged({ text: '-' }, 'café menu', 'café review', 'recent');
  const itemId = await captureTagged({ text: 'Lunch\nThe MENU of the cafe' });
  expect(await listNames(itemId)).toEqual(['café menu', 'recent', 'café review']);
});

test('reports whether all, some or none of the items have each tag, and omits pending suggestions', async () => {
  await captureTagged({ text: '-' }, 'none');
  const itemIds = [
    await captureTagged({ text: '-' }, 'all', 'some'),
    await captureTagged({ text: '-' }, 'all'),
  ];
  await core.addSuggestion(itemIds[0], 'pending');
  const completions = await listTagCompletions(core.context, itemIds);
  expect(Object.fromEntries(completions.map(({ name, coverage }) => [name, coverage]))).toEqual({
    all: 'all',
    some: 'some',
    none: 'none',
  });
});

test('a file without a source app is offered the tags of its kind before more recent ones', async () => {
  await captureTagged({ files: [core.createSharedFile('first.csv', 'a')] }, 'accounts');
  await captureTagged({ text: '-' }, 'recent');
  expect(await listNames((await core.captureFile('second.csv', 'b')).id)).toEqual(['accounts', 'recent']);
});
