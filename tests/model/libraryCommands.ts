// fast-check commands. Each applies one user action to both the model and the real library.
import fc from 'fast-check';
import { removeFromBundle, renameBundle } from '../../core/bundles/editBundle';
import { deleteItems } from '../../core/items/deleteItems';
import { mergeDuplicate } from '../../core/items/mergeDuplicate';
import { moveToLibrary } from '../../core/items/moveItems';
import { updateItem } from '../../core/items/updateItem';
import { compactIndex } from '../../core/search/indexMaintenance';
import { deleteTags, deleteUnusedTags, mergeTags, renameTag } from '../../core/tags/manageTags';
import { addTags, removeTags } from '../../core/tags/tagItems';
import { undoChanges } from '../../core/undo/undoChanges';
import type { UndoStep } from '../../core/undo/undoSteps';
import { createTagNames, type TestCore } from '../support/testCore';
import { type LibraryModel, MAX_TAG_COUNT } from './libraryModel';

interface CommandState {
  core: TestCore;
  undoStack: { undoSteps: UndoStep[]; revertModel(): void }[];
  /** Runs after each command. */
  compareWithModel(): Promise<void>;
}

/** No word is inside another or one edit from it, so no search fallback applies. */
export const WORDS = ['apple', 'apricot', 'bridge', 'candle', 'dolphin'];

const word = fc.constantFrom(...WORDS);
const index = fc.nat(60);
const indexes = fc.array(index, { minLength: 1, maxLength: 4 });

const getIds = (values: { id: string }[]) => values.map(({ id }) => id);
const selectValues = <Value>(values: Value[], selection: number[]) =>
  values.filter((_, valueIndex) => selection.some((selected) => selected % values.length === valueIndex));

function defineCommand<Input>(
  name: string,
  arbitrary: fc.Arbitrary<Input>,
  applyCommand: (model: LibraryModel, state: CommandState, input: Input) => Promise<void>,
) {
  return arbitrary.map((input): fc.AsyncCommand<LibraryModel, CommandState> => ({
    check: () => true,
    run: (model, state) => applyCommand(model, state, input).then(state.compareWithModel),
    toString: () => `${name}(${JSON.stringify(input)})`,
  }));
}

const captureCommand = defineCommand(
  'capture',
  fc.record({
    files: fc.array(fc.tuple(word, word), { maxLength: 2 }),
    words: fc.array(word, { maxLength: 2 }),
    areLinks: fc.boolean(),
  }),
  async (model, { core }, { files, words, areLinks }) => {
    const texts = areLinks ? words.map((path) => `https://example.com/${path}`) : words.slice(0, 1);
    const entries = [
      ...files.map(([name, content]) => ({ kind: 'file' as const, title: `${name}.txt`, content })),
      ...texts.map((content) => ({
        kind: areLinks ? ('link' as const) : ('text' as const),
        title: content,
        content,
      })),
    ];
    const items = await core.captureItems({
      files: files.map(([name, content]) => core.createSharedFile(`${name}.txt`, content)),
      text: texts.join('\n'),
    });
    const bundle = entries.length > 1 ? { id: items[0].bundleId, editedTitle: '' } : null;
    const defaults = {
      isTitleEdited: false,
      note: '',
      isProcessed: false,
      status: 'queued' as const,
      bundle,
    };
    entries.forEach((entry, entryIndex) =>
      model.items.push({ ...defaults, ...entry, id: items[entryIndex].id, tags: new Set() }),
    );
  },
);

const addTagsCommand = defineCommand(
  'addTags',
  fc.tuple(indexes, fc.uniqueArray(word, { minLength: 1, maxLength: 3 }), fc.constantFrom(0, 0, 0, 0, 19)),
  async (model, { core, undoStack }, [selection, words, fillerCount]) => {
    const items = selectValues(model.items, selection);
    const names = [...words, ...createTagNames(fillerCount)];
    const { undoSteps, omittedNames } = await addTags(core.context, getIds(items), names);
    const changes = [];
    for (const name of names) {
      const tag = model.tags.find((candidate) => candidate.name === name) ?? { id: '', name };
      const changedItems = model.addTag(items, tag);
      expect(omittedNames.includes(name)).toBe(items.some(({ tags }) => !tags.has(tag)));
      const isCreated = tag.id === '' && changedItems.length > 0;
      if (isCreated) model.tags.push(Object.assign(tag, { id: await core.getTagId(name) }));
      changes.push({ tag, changedItems, isCreated });
    }
    function revertModel() {
      for (const { tag, changedItems, isCreated } of changes) {
        for (const item of changedItems) item.tags.delete(tag);
        if (isCreated && !model.items.some(({ tags }) => tags.has(tag))) model.deleteTag(tag);
      }
    }
    undoStack.push({ undoSteps, revertModel });
  },
);

const TAG_COMMANDS = [
  defineCommand(
    'removeTags',
    fc.tuple(indexes, index),
    async (model, { core, undoStack }, [selection, tagIndex]) => {
      const items = selectValues(model.items, selection);
      const [tag] = selectValues(
        items.flatMap(({ tags }) => [...tags]),
        [tagIndex],
      );
      if (!tag) return;
      const { undoSteps } = await removeTags(core.context, getIds(items), [tag.id]);
      const changedItems = items.filter(({ tags }) => tags.delete(tag));
      undoStack.push({
        undoSteps,
        revertModel: () => model.tags.includes(tag) && model.addTag(changedItems, tag),
      });
    },
  ),
  defineCommand('renameTag', fc.tuple(index, word), async (model, { core }, [tagIndex, name]) => {
    const [tag] = selectValues(model.tags, [tagIndex]);
    if (!tag) return;
    const hasConflict = model.tags.some((other) => other !== tag && other.name === name);
    expect((await renameTag(core.context, tag.id, name)).outcome).toBe(hasConflict ? 'conflict' : 'renamed');
    if (!hasConflict) tag.name = name;
  }),
  defineCommand('mergeTags', indexes, async (model, { core }, selection) => {
    const [target, ...sources] = selectValues(model.tags, selection);
    if (!target) return;
    await mergeTags(core.context, getIds(sources), target.id);
    for (const source of sources) model.deleteTag(source, target);
  }),
  defineCommand('deleteTags', index, async (model, { core }, tagIndex) => {
    const selectedTags = selectValues(model.tags, [tagIndex]);
    const unusedTags = model.tags.filter((tag) => !model.items.some(({ tags }) => tags.has(tag)));
    await deleteTags(core.context, getIds(selectedTags));
    await deleteUnusedTags(core.context);
    for (const tag of [...selectedTags, ...unusedTags]) model.deleteTag(tag);
  }),
];

const BUNDLE_COMMANDS = [
  defineCommand(
    'ungroup',
    fc.tuple(index, fc.option(indexes, { freq: 2 })),
    async (model, { core }, [bundleIndex, selection]) => {
      const members = selectValues(model.listBundles(), [bundleIndex]).flatMap((bundle) =>
        model.listMembers(bundle),
      );
      const items = selection ? selectValues(members, selection) : members;
      await removeFromBundle(core.context, getIds(items));
      for (const item of items) item.bundle = null;
    },
  ),
  defineCommand(
    'renameBundle',
    fc.tuple(index, fc.constantFrom('', ...WORDS)),
    async (model, { core }, [bundleIndex, title]) => {
      const [bundle] = selectValues(model.listBundles(), [bundleIndex]);
      if (!bundle) return;
      await renameBundle(core.context, bundle.id, title);
      if (title !== model.getBundleTitle(bundle)) bundle.editedTitle = title;
    },
  ),
];

const ITEM_COMMANDS = [
  defineCommand('move', indexes, async (model, { core, undoStack }, selection) => {
    const items = selectValues(model.items, selection);
    const { undoSteps, movedItemCount } = await moveToLibrary(core.context, getIds(items));
    const movedItems = model.setStatus(items, 'library');
    expect(movedItemCount).toBe(movedItems.length);
    undoStack.push({ undoSteps, revertModel: () => model.setStatus(movedItems, 'queued') });
  }),
  defineCommand('delete', fc.tuple(index, index), async (model, { core }, selection) => {
    const items = selectValues(model.items, selection);
    await deleteItems(core.context, getIds(items));
    model.deleteItems(items);
  }),
  defineCommand('edit', fc.tuple(index, word, word), async (model, { core }, [itemIndex, title, note]) => {
    const [item] = selectValues(model.items, [itemIndex]);
    if (!item) return;
    await updateItem(core.context, item.id, { title, note });
    Object.assign(item, { title, note, isTitleEdited: item.isTitleEdited || title !== item.title });
  }),
  defineCommand('mergeDuplicate', index, async (model, { core }, itemIndex) => {
    const [duplicate] = selectValues(
      model.items.filter((item) => model.findOriginal(item)),
      [itemIndex],
    );
    if (!duplicate) return;
    const original = model.findOriginal(duplicate);
    const tags = new Set([...original.tags, ...duplicate.tags]);
    const mergePromise = mergeDuplicate(core.context, duplicate.id);
    if (tags.size > MAX_TAG_COUNT) return expect(mergePromise).rejects.toThrow('Not merged');
    expect(await mergePromise).toBe(original.id);
    const editedItems = [original, duplicate].filter(({ isTitleEdited }) => isTitleEdited);
    const [title = original.title, secondTitle] = new Set(editedItems.map((item) => item.title));
    const note = [original.note, secondTitle, duplicate.note].join(' ');
    Object.assign(original, { tags, title, note, isTitleEdited: editedItems.length > 0 });
    model.deleteItems([duplicate]);
  }),
];

const undoCommand = defineCommand('undo', fc.constant(null), async (_, { core, undoStack }) => {
  const change = undoStack.pop();
  await undoChanges(core.context, change?.undoSteps ?? []);
  change?.revertModel();
});

const runJobsCommand = defineCommand('runJobs', fc.constant(null), async (model, { core }) => {
  await core.runJobs();
  await compactIndex(core.context);
  for (const item of model.items) item.isProcessed = true;
});

/** A repeated command is generated more often, so that the library grows. */
export const LIBRARY_COMMANDS = [
  ...Array(4).fill(captureCommand),
  ...Array(3).fill(addTagsCommand),
  ...Array(2).fill(undoCommand),
  ...TAG_COMMANDS,
  ...BUNDLE_COMMANDS,
  ...ITEM_COMMANDS,
  runJobsCommand,
];
