// A mixed workload for the headless driver. Each step states the library that it leads to.
import { mkdtempSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

/** The compared fields of an item. Titles are unique and never edited. */
export interface ItemState {
  title: string;
  note: string;
  status: string;
  tagNames: string[];
  isBundled: boolean;
  /** The file's bytes, the shared text or the URL. */
  content: Buffer;
}

export interface StoredItem extends ItemState {
  id: string;
  bundleId: string | null;
  duplicateOfId: string | null;
  filePath: string | null;
}

interface WorkloadStep {
  command: string;
  fields?: object;
  expectedItems: ItemState[];
  handleResult?(result: { paths: string[] }): void;
}

type StepFactory = (items: StoredItem[], item: StoredItem) => WorkloadStep;

const MAX_ITEM_COUNT = 30;
const MAX_FILE_BYTES = 300_000;
const ONE_PIXEL_GIF = Buffer.from(
  '47494638396101000100800000ffffff0000002c00000000010001000002024401003b',
  'hex',
);

/** `getRandomInteger` returns a value from 0 up to, but not including, its bound. */
export function createWorkload(directory: string, getRandomInteger: (bound: number) => number) {
  let nameCount = 0;
  let lastExport: { path?: string; items: StoredItem[] } | undefined;
  const createName = () => `entry${nameCount++}`;
  const chooseValue = <Value>(values: Value[]) => values[getRandomInteger(values.length)];
  const replaceFields = (items: StoredItem[], targets: StoredItem[], fields: Partial<ItemState>) =>
    items.map((item) => (targets.includes(item) ? { ...item, ...fields } : item));

  function createFile(items: StoredItem[]) {
    const name = `${createName()}.txt`;
    const duplicatedItem =
      getRandomInteger(3) === 0 ? chooseValue(items.filter(({ filePath }) => filePath)) : undefined;
    const newContent =
      getRandomInteger(12) === 0 ? ONE_PIXEL_GIF : Buffer.alloc(getRandomInteger(MAX_FILE_BYTES), `${name} `);
    const content = duplicatedItem?.content ?? newContent;
    writeFileSync(join(directory, name), content);
    return { title: name, content };
  }

  function createCaptureStep(items: StoredItem[]): WorkloadStep {
    const files = Array.from({ length: getRandomInteger(4) }, () => createFile(items));
    const text = `${chooseValue(['https://example.com/', 'Note '])}${createName()}`;
    const defaults = { note: '', status: 'queued', tagNames: [], isBundled: files.length > 0 };
    const newItems = [...files, { title: text, content: Buffer.from(text) }].map((entry) => ({
      ...defaults,
      ...entry,
    }));
    return {
      command: 'capture',
      fields: { text, files: files.map(({ title }) => ({ path: join(directory, title), name: title })) },
      expectedItems: [...items, ...newItems],
    };
  }

  const createJobsStep: StepFactory = (items) => ({ command: 'runJobs', expectedItems: items });

  const createDeleteStep: StepFactory = (items, item) => {
    const targets = items.filter((other) => other === item || getRandomInteger(8) === 0);
    return {
      command: 'deleteItems',
      fields: { itemIds: targets.map(({ id }) => id) },
      expectedItems: items.filter((other) => !targets.includes(other)),
    };
  };

  const createTagStep: StepFactory = (items, item) => {
    const tags = [`tag${getRandomInteger(10)}`, `tag${getRandomInteger(10)}`];
    return {
      command: 'addTags',
      fields: { itemIds: [item.id], tags },
      expectedItems: replaceFields(items, [item], { tagNames: [...item.tagNames, ...tags] }),
    };
  };

  const createEditStep: StepFactory = (items, item) => {
    const note = createName();
    return {
      command: 'updateItem',
      fields: { itemId: item.id, note },
      expectedItems: replaceFields(items, [item], { note }),
    };
  };

  const createMoveStep: StepFactory = (items, item) => {
    const targets = item.isBundled ? items.filter(({ bundleId }) => bundleId === item.bundleId) : [item];
    return {
      command: 'moveToLibrary',
      fields: { itemIds: [item.id] },
      expectedItems: replaceFields(items, targets, { status: 'library' }),
    };
  };

  const createUngroupStep: StepFactory = (items, item) => ({
    command: 'removeFromBundle',
    fields: { itemIds: [item.id] },
    expectedItems: replaceFields(items, [item], { isBundled: false }),
  });

  const createMergeStep: StepFactory = (items, item) => {
    const duplicate = chooseValue(items.filter(({ duplicateOfId }) => duplicateOfId));
    const original = items.find(({ id }) => id === duplicate?.duplicateOfId);
    if (!duplicate || !original) return createJobsStep(items, item);
    return {
      command: 'mergeDuplicate',
      fields: { itemId: duplicate.id },
      expectedItems: replaceFields(
        items.filter((other) => other !== duplicate),
        [original],
        {
          note: `${original.note}\n\n${duplicate.note}`.trim(),
          tagNames: [...original.tagNames, ...duplicate.tagNames],
        },
      ),
    };
  };

  const createExportStep: StepFactory = (items) => ({
    command: 'exportArchive',
    fields: { outputDirectory: mkdtempSync(join(directory, 'export-')) },
    expectedItems: items,
    handleResult: ({ paths: [path] }) => (lastExport = { path, items }),
  });

  const createRestoreStep: StepFactory = (items, item) => {
    if (!lastExport) return createExportStep(items, item);
    const restoredItems = lastExport.items
      .filter((exported) => !items.some(({ id }) => id === exported.id))
      .map((exported) => {
        const member = items.find(({ bundleId }) => bundleId !== null && bundleId === exported.bundleId);
        return { ...exported, status: (member ?? exported).status };
      });
    if (restoredItems.length === 0) return createDeleteStep(items, item);
    return {
      command: 'importFile',
      fields: { path: lastExport.path },
      expectedItems: [...items, ...restoredItems],
    };
  };

  /** A repeated factory is chosen more often. */
  const factories: StepFactory[] = [
    ...Array(4).fill(createCaptureStep),
    ...Array(2).fill(createMergeStep),
    ...Array(2).fill(createRestoreStep),
    createJobsStep,
    createDeleteStep,
    createTagStep,
    createEditStep,
    createMoveStep,
    createUngroupStep,
    createExportStep,
  ];

  return function createStep(items: StoredItem[]): WorkloadStep {
    const item = chooseValue(items);
    const factory = items.length > MAX_ITEM_COUNT ? createDeleteStep : chooseValue(factories);
    return item && factory ? factory(items, item) : createCaptureStep(items);
  };
}
