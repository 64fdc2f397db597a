// The rows of one capture: its items, their bundle and their jobs.
import { insertBundle } from '../bundles/editBundle';
import { refreshBundles } from '../bundles/refreshBundles';
import type { CoreContext } from '../context';
import type { SqlSession } from '../db/database';
import { confirmItemFiles } from '../files/journal';
import { allocateNewestRowId } from '../items/allocateRowIds';
import { insertItems, type NewItem } from '../items/insertItems';
import { readItems } from '../items/readItems';
import { enqueueJobs, enqueueSuggestionJobs, getRequiredJobTypes } from '../jobs/jobQueue';
import { hasStoredFile, type Item } from '../models';
import { getPreference } from '../preferences';
import type { ItemDraft } from './itemDrafts';

interface Capture {
  drafts: readonly ItemDraft[];
  sourceApp: string | null;
  createdAt: number;
}

function getInitialExtraction(
  context: CoreContext,
  { kind }: ItemDraft,
): Pick<Item, 'extractionState' | 'extractionReason'> {
  if (kind === 'link' && !getPreference(context, 'fetchPageTitles')) {
    return { extractionState: 'n/a', extractionReason: 'page_fetch_off' };
  }
  return { extractionState: kind === 'text' ? 'done' : 'pending', extractionReason: null };
}

export async function insertCapture(
  context: CoreContext,
  sql: SqlSession,
  { drafts, sourceApp, createdAt }: Capture,
): Promise<Item[]> {
  await confirmItemFiles(
    sql,
    drafts.flatMap(({ id, kind }) => (hasStoredFile(kind) ? id : [])),
  );
  const bundleRowId =
    drafts.length > 1
      ? await insertBundle(sql, {
          id: context.services.createUuid(),
          editedTitle: null,
          status: 'queued',
          createdAt,
        })
      : null;
  const firstRowId = await allocateNewestRowId(sql, createdAt);
  const items = drafts.map((draft, index): NewItem => ({
    ...draft,
    ...getInitialExtraction(context, draft),
    rowId: firstRowId + index,
    bundleRowId,
    isTitleEdited: false,
    sourceApp,
    status: 'queued',
    createdAt,
    reviewedAt: null,
  }));
  const rowIds = items.map(({ rowId }) => rowId);
  await insertItems(sql, items);
  if (bundleRowId !== null) await refreshBundles(sql, [bundleRowId]);
  await enqueueJobs(
    sql,
    items.flatMap((item) => getRequiredJobTypes(item).map((type) => ({ itemRowId: item.rowId, type }))),
  );
  await enqueueSuggestionJobs(sql, rowIds);
  return [...(await readItems(sql, rowIds)).values()];
}
