// Random sequences of user actions. MODEL_SEED and MODEL_RUN_COUNT select other or more sequences.
import fc from 'fast-check';
import { getItems, listItemIds } from '../../core/items/readItems';
import {
  type EntryFilter,
  LIBRARY_FILTER,
  QUEUE_FILTER,
  SORT_ORDERS,
  type SortOrder,
} from '../../core/models';
import { listEntries, listEntryReferences } from '../../core/search/listEntries';
import { countQueueEntries, getResultCounts } from '../../core/search/resultCounts';
import { listTags } from '../../core/tags/tagRows';
import { assertInvariants } from '../support/invariants';
import { closeTestCores, openTestCore, type TestCore } from '../support/testCore';
import { LIBRARY_COMMANDS, WORDS } from './libraryCommands';
import { LibraryModel } from './libraryModel';

const PAGE_SIZE = 4;
const RUN_COUNT = Number(process.env.MODEL_RUN_COUNT ?? 15);
const TIMEOUT_PER_RUN_MS = 60_000;

const listWords = (text: string) => [...new Set(text.match(/\S+/g))].sort();

/** `stepIndex` varies the words and tags, so that a sequence covers all of them. */
function createFilters(model: LibraryModel, stepIndex: number): EntryFilter[] {
  const getWord = (offset: number) => WORDS[(stepIndex + offset) % WORDS.length];
  const getTagIds = (offset: number) =>
    [model.tags[(stepIndex + offset) % model.tags.length]?.id ?? []].flat();
  const allItemsFilter: EntryFilter = { ...LIBRARY_FILTER, scope: 'all' };
  return [
    LIBRARY_FILTER,
    QUEUE_FILTER,
    { ...LIBRARY_FILTER, text: getWord(0).slice(0, 2) },
    { ...allItemsFilter, text: getWord(1) },
    { ...allItemsFilter, text: `${getWord(2)} ${getWord(4)}`, excludedTagIds: getTagIds(0) },
    { ...allItemsFilter, tagIds: [...getTagIds(0), ...getTagIds(stepIndex % 2)] },
    { ...allItemsFilter, isUntagged: true, kinds: ['file', 'link'] },
  ];
}

async function listAllPages({ context }: TestCore, filter: EntryFilter, sortOrder: SortOrder) {
  const entries = [];
  let cursor = null;
  do {
    const page = await listEntries(context, filter, sortOrder, cursor, PAGE_SIZE);
    entries.push(...page.entries);
    cursor = page.nextCursor;
  } while (cursor);
  return entries.map(({ id, itemIds, item, bundle }) => ({ id, itemIds, title: (item ?? bundle).title }));
}

async function expectEqualResults(
  core: TestCore,
  model: LibraryModel,
  filter: EntryFilter,
  sortOrder: SortOrder,
) {
  const entries = model.listEntries(filter, sortOrder);
  const matches = model.listMatches(filter);
  expect(await listAllPages(core, filter, sortOrder)).toEqual(entries);
  expect(await listEntryReferences(core.context, filter, sortOrder)).toEqual(
    entries.map(({ id, itemIds }) => ({ id, itemIds })),
  );
  expect(await getResultCounts(core.context, filter)).toMatchObject({
    itemCount: matches.length,
    tags: model
      .countTags(matches)
      .filter(({ itemCount }) => itemCount > 0)
      .sort((first, second) => second.itemCount - first.itemCount),
    hiddenQueuedCount:
      filter.scope === 'library' ? model.listMatches({ ...filter, scope: 'queued' }).length : 0,
  });
}

async function expectEqualLibraries(core: TestCore, model: LibraryModel, stepIndex: number) {
  const { context } = core;
  const items = await getItems(context, await listItemIds(context));
  expect(
    items.map((item) => ({ ...item, note: listWords(item.note), tags: item.tags.map(({ name }) => name) })),
  ).toMatchObject(
    model.items.map((item) => ({
      id: item.id,
      kind: item.kind,
      title: item.title,
      note: listWords(item.note),
      status: item.status,
      bundleId: item.bundle?.id ?? null,
      tags: [...item.tags].map(({ name }) => name).sort(),
      duplicateOfId: model.findOriginal(item)?.id ?? null,
    })),
  );
  expect(await listTags(context)).toMatchObject(model.countTags());
  expect(await countQueueEntries(context)).toBe(model.listEntries(QUEUE_FILTER, 'oldest').length);
  for (const filter of createFilters(model, stepIndex))
    await expectEqualResults(core, model, filter, SORT_ORDERS[stepIndex % SORT_ORDERS.length]);
  await assertInvariants(context);
}

test(
  'after each action, lists, counts and search equal the model',
  async () => {
    const property = fc.asyncProperty(
      fc.commands(LIBRARY_COMMANDS, { maxCommands: 80, size: 'max' }),
      async (commands) => {
        const core = await openTestCore();
        core.network.setOnline(false);
        const model = new LibraryModel();
        let stepIndex = 0;
        const real = {
          core,
          undoStack: [],
          compareWithModel: () => expectEqualLibraries(core, model, stepIndex++),
        };
        await fc.asyncModelRun(() => ({ model, real }), commands).finally(closeTestCores);
      },
    );
    await fc.assert(property, { seed: Number(process.env.MODEL_SEED ?? 1), numRuns: RUN_COUNT });
  },
  RUN_COUNT * TIMEOUT_PER_RUN_MS,
);
