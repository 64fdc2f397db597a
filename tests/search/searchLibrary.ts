// Opens a test core that holds the given documents, oldest first, and searches it by document index.
import { insertBundle } from '../../core/bundles/editBundle';
import { refreshBundles } from '../../core/bundles/refreshBundles';
import { insertItems, type NewItem } from '../../core/items/insertItems';
import { prepareItemText } from '../../core/items/itemText';
import {
  type Entry,
  type EntryFilter,
  type ItemKind,
  type ItemStatus,
  LIBRARY_FILTER,
  type SortOrder,
  type TextSegment,
} from '../../core/models';
import { listEntries } from '../../core/search/listEntries';
import type { CoreServices } from '../../core/services';
import { writeItemTags } from '../../core/tags/tagItems';
import { openTestCore } from '../support/testCore';

export interface TestDocument {
  title?: string;
  note?: string;
  body?: string;
  url?: string;
  barcode?: string;
  tags?: string[];
  kind?: ItemKind;
  status?: ItemStatus;
  /** The edited title of the document's bundle. Members have one status. */
  bundleTitle?: string;
}

/** Matches are in square brackets. */
export const formatSegments = (segments: TextSegment[] | null) =>
  segments?.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join('') ?? null;

/** Spread over the UUID range like random ones, so that the planner's sample is uniform and repeatable. */
const getItemId = (index: number) =>
  `${(Math.imul(index + 1, 0x9e3779b1) >>> 0).toString(16).padStart(8, '0')}-0000-4000-8000-000000000000`;

export async function openSearchLibrary(documents: TestDocument[], overrides: Partial<CoreServices> = {}) {
  const core = await openTestCore(overrides);
  const { context } = core;
  const itemIds = documents.map((_, index) => getItemId(index));
  await context.database.runWrite(async (sql) => {
    const bundleRowIds = new Map<string, number>();
    const items: NewItem[] = [];
    for (const [index, document] of documents.entries()) {
      const { title = '-', note = '', body = null, url, barcode, status = 'library', bundleTitle } = document;
      if (bundleTitle && !bundleRowIds.has(bundleTitle)) {
        const bundle = { id: bundleTitle, editedTitle: bundleTitle, status, createdAt: index };
        bundleRowIds.set(bundleTitle, await insertBundle(sql, bundle));
      }
      const barcodes = barcode ? [{ format: 'qr' as const, payload: barcode, isLossless: true }] : [];
      items.push({
        id: itemIds[index],
        rowId: index + 1,
        bundleRowId: bundleRowIds.get(bundleTitle) ?? null,
        kind: url ? 'link' : (document.kind ?? 'file'),
        title,
        isTitleEdited: false,
        note,
        uri: url ?? '',
        status,
        sourceApp: null,
        mimeType: null,
        sizeBytes: null,
        extractionState: 'done',
        extractionReason: null,
        createdAt: index,
        reviewedAt: null,
        text: body === null && !barcode ? null : await prepareItemText({ body, barcodes }),
      });
    }
    await insertItems(sql, items);
    await refreshBundles(sql, [...bundleRowIds.values()]);
    for (const name of new Set(documents.flatMap(({ tags = [] }) => tags))) {
      const rowIds = documents.flatMap(({ tags }, index) => (tags?.includes(name) ? index + 1 : []));
      await writeItemTags(context, sql, rowIds, [name], 'user');
    }
  });

  const readPage = (text: string, filter: Partial<EntryFilter> = {}) =>
    listEntries(context, { ...LIBRARY_FILTER, text, ...filter }, 'oldest');
  return {
    ...core,
    itemIds,
    readPage,
    findIndexes: async (...query: Parameters<typeof readPage>) =>
      (await readPage(...query)).entries.map(({ id }) => itemIds.indexOf(id)),
    listSnippets: async (text: string) =>
      (await readPage(text)).entries.map((entry) =>
        formatSegments(entry.type === 'item' ? entry.snippet : null),
      ),
    async readAllPages(filter: EntryFilter, sortOrder: SortOrder, pageSize: number) {
      const entries: Entry[] = [];
      let cursor = null;
      do {
        const page = await listEntries(context, filter, sortOrder, cursor, pageSize);
        if (page.nextCursor) expect(page.entries).toHaveLength(pageSize);
        if (cursor) expect(page.entries).not.toHaveLength(0);
        entries.push(...page.entries);
        cursor = page.nextCursor;
      } while (cursor);
      return entries;
    },
  };
}

export type SearchLibrary = Awaited<ReturnType<typeof openSearchLibrary>>;
