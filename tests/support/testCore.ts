// A core on real SQLite and real files in a temporary directory. It is closed and removed after each test.
import { randomUUID } from 'node:crypto';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { pathToFileURL } from 'node:url';
import { captureShare } from '../../core/capture/captureShare';
import { openCore } from '../../core/context';
import { getItemDetail } from '../../core/items/readItems';
import { createJobRunner } from '../../core/jobs/jobRunner';
import { type EntryFilter, LIBRARY_FILTER, type Share, type SortOrder } from '../../core/models';
import { listEntries } from '../../core/search/listEntries';
import type { CoreServices, SqliteService } from '../../core/services';
import { listTags } from '../../core/tags/tagRows';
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

export const createTagNames = (length: number) => Array.from({ length }, (_, index) => `tag${index}`);

/** Shared text that is captured as a bundle of links. */
export const createUrlList = (length: number) =>
  Array.from({ length }, (_, index) => `https://example.com/${index}`).join('\n');

/** Promise.withResolvers, which Node 20 lacks. */
export function createDeferred() {
  let resolve: () => void;
  const promise = new Promise<void>((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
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

function recordStatements(sqlite: SqliteService, statements: string[]): SqliteService {
  return {
    ...sqlite,
    async openConnection() {
      const connection = await sqlite.openConnection();
      return {
        ...connection,
        query(statement, parameters) {
          statements.push(statement);
          return connection.query(statement, parameters);
        },
      };
    },
  };
}

export async function openTestCore(
  overrides: Partial<CoreServices> = {},
  dataDirectory = createTemporaryDirectory(),
) {
  const network = createFakeNetwork();
  const services = createTestServices(dataDirectory, { network, ...overrides });
  const executedStatements: string[] = [];
  const context = await openCore({
    ...services,
    sqlite: recordStatements(services.sqlite, executedStatements),
  });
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
    executedStatements,
    createSharedFile,
    captureItems,
    captureText: async (text: string) => (await captureItems({ text }))[0],
    captureFile: async (...file: Parameters<typeof createSharedFile>) =>
      (await captureItems({ files: [createSharedFile(...file)] }))[0],
    /** The ids of one new text item per text. */
    async captureTexts(...texts: string[]) {
      const itemIds: string[] = [];
      for (const text of texts) itemIds.push((await captureItems({ text }))[0].id);
      return itemIds;
    },
    getItem: (itemId: string) => getItemDetail(context, itemId),
    getTagNames: async (itemId: string) =>
      (await getItemDetail(context, itemId)).tags.map(({ name }) => name),
    getTagId: async (name: string) => (await listTags(context)).find((tag) => tag.name === name).id,
    queryColumn: (statement: string) => context.database.runRead((sql) => sql.queryColumn(statement)),
    addSuggestion: (itemId: string, name: string) =>
      context.database.runWrite((sql) =>
        sql.runStatement(
          'INSERT INTO tag_suggestion (item_id, name, confidence) SELECT id, ?, 0.9 FROM item WHERE uuid = ?',
          name,
          itemId,
        ),
      ),
    fillDiskDuringNextCopy: () =>
      jest.spyOn(services.files, 'copyFile').mockImplementationOnce(async (_, targetUri) => {
        writeFileSync(new URL(targetUri), 'first half');
        throw new Error('ENOSPC: no space left on device');
      }),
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
