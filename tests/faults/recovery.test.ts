// Fails each file and database call of an operation in turn, restarts, and checks what is stored.
import { cpSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { exportArchive } from '../../core/archive/exportArchive';
import { importFile } from '../../core/archive/importFile';
import { captureShare } from '../../core/capture/captureShare';
import { type CoreContext, openCore } from '../../core/context';
import { deleteItems } from '../../core/items/deleteItems';
import { mergeDuplicate } from '../../core/items/mergeDuplicate';
import { moveToLibrary } from '../../core/items/moveItems';
import { listItemIds } from '../../core/items/readItems';
import { runStartupMaintenance } from '../../core/startupMaintenance';
import type { Item } from '../../core/models';
import { deleteAllData } from '../../core/storage/deleteAllData';
import { addTags } from '../../core/tags/tagItems';
import { assertInvariants } from '../support/invariants';
import {
  createTemporaryDirectory,
  createTestServices,
  openTestCore,
  PNG_SIGNATURE,
  type TestCore,
} from '../support/testCore';
import { createFaultInjector, FAULT_MODES, type FaultMode } from './faultInjector';

/** Resolves with the titles of the entries that it reported as not saved. */
type Operation = (context: CoreContext) => Promise<string[] | void>;

/** Each prepares the library and returns the operation under test. */
const SCENARIOS: Record<string, (core: TestCore, items: Record<string, Item>) => Promise<Operation>> = {
  async capture(core) {
    const files = [
      core.createSharedFile('ticket.pdf', '%PDF-1.7'),
      core.createSharedFile('list.txt', 'socks'),
    ];
    return async (context) =>
      (await captureShare(context, { files, text: 'Trip notes' })).failures.map(({ name }) => name);
  },
  async delete(_, { duplicate, letter, link }) {
    return (context) => deleteItems(context, [duplicate.id, letter.id, link.id]);
  },
  async merge(_, { duplicate }) {
    return async (context) => void (await mergeDuplicate(context, duplicate.id));
  },
  async 'merge into an item without its file'(core, items) {
    rmSync(join(core.dataDirectory, 'documents', items.original.uri));
    return SCENARIOS.merge(core, items);
  },
  async restore(core, items) {
    const [{ uri }] = (await exportArchive(core.context)).files;
    const archive = core.createSharedFile('export.zip', readFileSync(new URL(uri)));
    await deleteItems(core.context, [items.duplicate.id, items.letter.id, items.link.id]);
    return async (context) => void (await importFile(context, archive));
  },
  'delete all data': async () => deleteAllData,
};

async function createLibrary(core: TestCore) {
  const original = await core.captureFile('original.png', PNG_SIGNATURE);
  const [duplicate, letter] = await core.captureItems({
    files: [
      core.createSharedFile('duplicate.png', PNG_SIGNATURE),
      core.createSharedFile('letter.txt', 'Dear tenant'),
    ],
    subject: 'From the landlord',
  });
  const link = await core.captureText('https://example.com/lease');
  await addTags(core.context, [duplicate.id, link.id], ['home']);
  await moveToLibrary(core.context, [original.id]);
  core.network.setOnline(false);
  await core.runJobs();
  return { original, duplicate, letter, link };
}

/** Everything that a user can see of each item, without ids and times. */
async function readLibrary(core: TestCore) {
  const items = await Promise.all((await listItemIds(core.context)).map(core.getItem));
  return items.map(({ kind, title, note, status, extractedText, tags, fileUri, isFileMissing }) => ({
    kind,
    title,
    note,
    status,
    extractedText,
    isFileMissing,
    tagNames: tags.map(({ name }) => name),
    fileContent: fileUri && !isFileMissing ? readFileSync(new URL(fileUri), 'hex') : null,
  }));
}

/** Runs the operation on a copy of the template, then starts again on that copy. */
async function runAndRestart(
  templateDirectory: string,
  runOperation: Operation,
  mode: FaultMode,
  callIndex: number,
) {
  const dataDirectory = createTemporaryDirectory();
  cpSync(templateDirectory, dataDirectory, { recursive: true });
  const services = createTestServices(dataDirectory);
  const injector = createFaultInjector(services, mode);
  const context = await openCore({ ...services, ...injector.services });
  const result = await injector.runWithFault(callIndex, () => runOperation(context));
  await injector.exitProcess();
  const core = await openTestCore(services, dataDirectory);
  await runStartupMaintenance(core.context);
  return { ...result, core };
}

describe.each(Object.entries(SCENARIOS))('%s', (_, prepareOperation) => {
  test.each(FAULT_MODES)('is whole or absent after a %s at any call', async (mode) => {
    const template = await openTestCore();
    const runOperation = await prepareOperation(template, await createLibrary(template));
    const initialItems = await readLibrary(template);
    await template.context.database.close();
    const faultlessRun = await runAndRestart(template.dataDirectory, runOperation, mode, Infinity);
    const finalItems = await readLibrary(faultlessRun.core);
    expect(finalItems).not.toEqual(initialItems);
    // A missing file can return before the commit, which harms nothing.
    const repairedItems = initialItems.map((item, index) =>
      item.isFileMissing
        ? { ...item, isFileMissing: false, fileContent: finalItems[index].fileContent }
        : item,
    );

    for (let callIndex = 0; ; callIndex++) {
      const { core, outcome, failedCall } = await runAndRestart(
        template.dataDirectory,
        runOperation,
        mode,
        callIndex,
      );
      if (failedCall === null) return expect(callIndex).toBeGreaterThan(5);
      try {
        const items = await readLibrary(core);
        if (outcome.status === 'rejected')
          expect([initialItems, repairedItems, finalItems]).toContainEqual(items);
        else expect(items).toEqual(finalItems.filter(({ title }) => !(outcome.value || []).includes(title)));
        // A file that was missing from the start returns when the operation is repeated.
        if (items.some(({ isFileMissing }) => isFileMissing)) await runOperation(core.context);
        await assertInvariants(core.context);
        expect(core.listStoredFiles().filter((path) => path.startsWith('cache/jobs'))).toEqual([]);
      } catch (error) {
        throw new Error(`Fault at callIndex=${callIndex}, ${failedCall}: ${error.message}`);
      }
      await core.context.database.close();
    }
  });
});
