// A core on real SQLite and real files in a temporary directory. It is closed and removed after each test.
import { randomUUID } from 'node:crypto';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { pathToFileURL } from 'node:url';
import { captureShare } from '../../core/capture/captureShare';
import { openCore } from '../../core/context';
import { createJobRunner } from '../../core/jobs/jobRunner';
import { type EntryFilter, LIBRARY_FILTER, type Share, type SortOrder } from '../../core/models';
import { listEntries } from '../../core/search/listEntries';
import type { CoreServices } from '../../core/services';
import { createFakeNetwork } from '../../dev/fakeNetwork';
import { createMemoryPreferences, createMemorySecrets } from '../../dev/memoryStores';
import { createNodeFiles } from '../../dev/node/files';
import { createNodeSqlite } from '../../dev/node/sqlite';

export const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');

const cleanupCallbacks: (() => unknown)[] = [];

export async function closeTestCores() {
  for (const runCleanup of cleanupCallbacks.splice(0).reverse()) await runCleanup();
}

afterEach(closeTestCores);

export function createTemporaryDirectory() {
  const directory = mkdtempSync(join(tmpdir(), 'tagnook-test-'));
  cleanupCallbacks.push(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

/** Images have no text and every PDF is damaged, unless `overrides` says otherwise. */
export function createTestServices(
  dataDirectory: string,
  overrides: Partial<CoreServices> = {},
): CoreServices {
  const files = createNodeFiles(dataDirectory);
  return {
    createUuid: () => randomUUID(),
    sqlite: createNodeSqlite(join(dataDirectory, 'tagnook.db')),
    files,
    images: {
      createThumbnail: (sourceUri, targetUri) => files.copyFile(sourceUri, targetUri),
      recognizeText: async () => '',
      decodeBarcodes: async () => [],
    },
    pdf: { openDocument: (uri) => Promise.reject(new Error(`Invalid PDF at uri=${uri}`)) },
    network: createFakeNetwork(),
    secrets: createMemorySecrets(),
    preferences: createMemoryPreferences(),
    shareTarget: { inboxDirectory: null },
    ...overrides,
  };
}

export async function openTestCore(
  overrides: Partial<CoreServices> = {},
  dataDirectory = createTemporaryDirectory(),
) {
  const network = createFakeNetwork();
  const context = await openCore(createTestServices(dataDirectory, { network, ...overrides }));
  cleanupCallbacks.push(() => context.database.close());
  const inputDirectory = createTemporaryDirectory();
  const jobRunner = createJobRunner(context);

  function createSharedFile(
    name: string | null,
    content: string | Uint8Array,
    mimeType: string | null = null,
  ) {
    const path = join(inputDirectory, randomUUID());
    writeFileSync(path, content);
    return { uri: pathToFileURL(path).href, name, mimeType, isTemporary: false };
  }
  const captureItems = async (share: Share) => (await captureShare(context, share)).items;

  return {
    context,
    dataDirectory,
    network,
    jobRunner,
    createSharedFile,
    captureItems,
    captureText: async (text: string) => (await captureItems({ text }))[0],
    captureFile: async (...file: Parameters<typeof createSharedFile>) =>
      (await captureItems({ files: [createSharedFile(...file)] }))[0],
    runJobs: () => jobRunner.drainJobs({ skipRetryDelays: true }),
    /** The titles on the first page, queue included unless `filter.scope` is set. */
    async listTitles(filter: Partial<EntryFilter> = {}, sortOrder: SortOrder = 'oldest') {
      const { entries } = await listEntries(
        context,
        { ...LIBRARY_FILTER, scope: 'all', ...filter },
        sortOrder,
      );
      return entries.map((entry) => (entry.type === 'item' ? entry.item : entry.bundle).title);
    },
    /** Every file under documents/ and cache/, relative to the data directory. */
    listStoredFiles: () =>
      ['documents', 'cache']
        .flatMap((name) => readdirSync(join(dataDirectory, name), { recursive: true, withFileTypes: true }))
        .filter((entry) => entry.isFile())
        .map((entry) => relative(dataDirectory, join(entry.parentPath, entry.name)))
        .sort(),
  };
}

export type TestCore = Awaited<ReturnType<typeof openTestCore>>;
