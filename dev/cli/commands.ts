// The driver's commands. Each validates its fields and calls core/.
import { basename, resolve } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { z } from 'zod/v3';
import { saveAiSettings } from '../../core/ai/aiSettings';
import { testAiKey } from '../../core/ai/testAiKey';
import { exportArchive } from '../../core/archive/exportArchive';
import { importFile } from '../../core/archive/importFile';
import { removeFromBundle } from '../../core/bundles/editBundle';
import { captureShare } from '../../core/capture/captureShare';
import type { CoreContext } from '../../core/context';
import { deleteItems } from '../../core/items/deleteItems';
import { mergeDuplicate } from '../../core/items/mergeDuplicate';
import { moveToLibrary } from '../../core/items/moveItems';
import { listItemIds } from '../../core/items/readItems';
import { updateItem } from '../../core/items/updateItem';
import { createJobRunner } from '../../core/jobs/jobRunner';
import { AI_PROVIDERS, LIBRARY_FILTER, SORT_ORDERS } from '../../core/models';
import { listEntries } from '../../core/search/listEntries';
import { deleteAllData } from '../../core/storage/deleteAllData';
import { addTags } from '../../core/tags/tagItems';
import { listTags } from '../../core/tags/tagRows';
import { normalizeTagName } from '../../core/text/tagNames';
import type { FakeNetwork } from '../fakeNetwork';
import { serializeItems } from './serializeItems';

type Command = (fields: unknown) => Promise<object | void>;

const BODYLESS_STATUSES = [204, 205, 304];

const getFileUri = (path: string): string => pathToFileURL(resolve(path)).href;

const stringsSchema = z.array(z.string());
const optionalStringSchema = z.string().optional();
const nullableStringSchema = z.string().nullable().default(null);
const sharedFileSchema = z
  .object({ path: z.string(), name: nullableStringSchema, mimeType: nullableStringSchema })
  .transform(({ path, ...file }) => ({ ...file, uri: getFileUri(path), isTemporary: false }));

function defineCommand<Shape extends z.ZodRawShape>(
  shape: Shape,
  runCommand: (fields: z.infer<z.ZodObject<Shape>>) => Promise<object | void>,
): Command {
  const schema = z.object(shape);
  return (fields) => {
    const result = schema.safeParse(fields);
    if (!result.success)
      throw new Error(
        result.error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`).join('; '),
      );
    return runCommand(result.data);
  };
}

/** Unknown names are left out. */
async function findTagIds(context: CoreContext, names: readonly string[]): Promise<string[]> {
  const tags = names.length > 0 ? await listTags(context) : [];
  return names.flatMap((name) => tags.find((tag) => tag.name === normalizeTagName(name))?.id ?? []);
}

function createCommands(context: CoreContext, network: FakeNetwork): Record<string, Command> {
  const jobRunner = createJobRunner(context);
  return {
    capture: defineCommand(
      {
        text: nullableStringSchema,
        subject: nullableStringSchema,
        files: z.array(sharedFileSchema).optional(),
        tags: stringsSchema.default([]),
      },
      async ({ tags, ...share }) => {
        const { items, failures } = await captureShare(context, share);
        const itemIds = items.map(({ id }) => id);
        if (tags.length > 0) await addTags(context, itemIds, tags);
        return { ...(await serializeItems(context, itemIds)), failures };
      },
    ),
    runJobs: () => jobRunner.drainJobs({ skipRetryDelays: true }),
    listItems: async () => serializeItems(context, await listItemIds(context)),
    updateItem: defineCommand(
      { itemId: z.string(), title: optionalStringSchema, note: optionalStringSchema },
      ({ itemId, ...changes }) => updateItem(context, itemId, changes),
    ),
    addTags: defineCommand({ itemIds: stringsSchema, tags: stringsSchema }, async ({ itemIds, tags }) => {
      await addTags(context, itemIds, tags);
    }),
    moveToLibrary: defineCommand({ itemIds: stringsSchema }, async ({ itemIds }) => {
      await moveToLibrary(context, itemIds);
    }),
    deleteItems: defineCommand({ itemIds: stringsSchema }, async ({ itemIds }) => {
      await deleteItems(context, itemIds);
    }),
    removeFromBundle: defineCommand({ itemIds: stringsSchema }, async ({ itemIds }) => {
      await removeFromBundle(context, itemIds);
    }),
    mergeDuplicate: defineCommand({ itemId: z.string() }, async ({ itemId }) => {
      await mergeDuplicate(context, itemId);
    }),
    search: defineCommand(
      {
        query: z.string(),
        tags: stringsSchema.default([]),
        sort: z.enum(SORT_ORDERS).default('newest'),
        includeQueue: z.boolean().default(false),
      },
      async ({ query, tags, sort, includeQueue }) => {
        const tagIds = await findTagIds(context, tags);
        if (tagIds.length < tags.length) return { rows: [], elapsedMs: 0 };
        const scope = includeQueue ? 'all' : 'library';
        const startTime = performance.now();
        const { entries } = await listEntries(
          context,
          { ...LIBRARY_FILTER, text: query, scope, tagIds },
          sort,
        );
        const elapsedMs = performance.now() - startTime;
        const rows = entries.map((entry) => ({
          id: entry.id,
          title: (entry.type === 'item' ? entry.item : entry.bundle).title,
        }));
        return { rows, elapsedMs };
      },
    ),
    configureAi: defineCommand(
      {
        provider: z.enum(AI_PROVIDERS),
        apiKey: optionalStringSchema,
        model: optionalStringSchema,
        baseUrl: optionalStringSchema,
        autoSort: z.boolean().optional(),
      },
      async (settings) => {
        await saveAiSettings(context, settings);
      },
    ),
    testAiKey: () => testAiKey(context, { skipRetryDelays: true }),
    stubHttp: defineCommand(
      {
        status: z.number().int().safe().min(200).max(599),
        headers: z.record(z.string(), z.string()).default({}),
        bodyBase64: z.string().default(''),
      },
      async ({ status, headers, bodyBase64 }) => {
        const body = BODYLESS_STATUSES.includes(status)
          ? null
          : new Uint8Array(Buffer.from(bodyBase64, 'base64'));
        network.requests.length = 0;
        network.setHandler(() => new Response(body, { status, headers }));
        network.setOnline(true);
      },
    ),
    listHttpRequests: async () => ({ requests: network.requests }),
    exportArchive: defineCommand({ outputDirectory: z.string() }, async ({ outputDirectory }) => {
      const { files, ...summary } = await exportArchive(context, {
        outputDirectory: getFileUri(outputDirectory),
      });
      return { paths: files.map(({ uri }) => fileURLToPath(uri)), ...summary };
    }),
    importFile: defineCommand({ path: z.string() }, ({ path }) =>
      importFile(context, sharedFileSchema.parse({ path, name: basename(path) })),
    ),
    deleteAllData: () => deleteAllData(context),
  };
}

/** The returned function takes one line of input. */
export function createCommandRunner(
  context: CoreContext,
  network: FakeNetwork,
): (line: string) => Promise<object> {
  const commands = new Map(Object.entries(createCommands(context, network)));
  return async (line) => {
    const { command, ...fields } = z.object({ command: z.string() }).passthrough().parse(JSON.parse(line));
    const runCommand = commands.get(command);
    if (!runCommand)
      throw new Error(`Unknown command=${command}; expected one of ${[...commands.keys()].join(', ')}`);
    return (await runCommand(fields)) ?? {};
  };
}
