// Saves prepared shares through core/, without the overlay.
import { renameBundle } from '../../core/bundles/editBundle';
import { captureShare } from '../../core/capture/captureShare';
import { commitChange, type CoreContext } from '../../core/context';
import type { Database } from '../../core/db/database';
import { createEventBus } from '../../core/events';
import { moveToLibrary } from '../../core/items/moveItems';
import { updateItem } from '../../core/items/updateItem';
import type { ItemStatus, Share } from '../../core/models';
import { addTags } from '../../core/tags/tagItems';

export interface Seed extends Share {
  /** Replaces the title of the item or, for several items, of their bundle. */
  title?: string;
  /** Goes to the first item. */
  note?: string;
  tags?: string[];
  /** Defaults to "queued". */
  status?: ItemStatus;
  createdAt?: number;
}

async function saveSeeds(context: CoreContext, seeds: readonly Seed[]): Promise<string[]> {
  const savedIds: string[] = [];
  const libraryIds: string[] = [];
  const idsByTagList = new Map<string, string[]>();
  for (const { title, note, tags, status, createdAt, ...share } of seeds) {
    const { items, failures } = await captureShare(context, share, { createdAt });
    const [firstItem] = items;
    if (!firstItem || failures.length > 0)
      throw new Error(`Seed was not saved whole: share=${JSON.stringify(share)}`);
    const { id, bundleId } = firstItem;
    const itemIds = items.map((item) => item.id);
    if (title && bundleId) await renameBundle(context, bundleId, title);
    if (title || note) await updateItem(context, id, { title: bundleId ? undefined : title, note });
    if (tags) idsByTagList.set(tags.join(), [...(idsByTagList.get(tags.join()) ?? []), ...itemIds]);
    if (status === 'library') libraryIds.push(...itemIds);
    savedIds.push(...itemIds);
  }
  for (const [tagList, itemIds] of idsByTagList) await addTags(context, itemIds, [tagList]);
  await moveToLibrary(context, libraryIds);
  return savedIds;
}

/** Uses one transaction and emits one event. Returns the ids of the saved items, in order. */
export function seedItems(context: CoreContext, seeds: readonly Seed[]): Promise<string[]> {
  return commitChange(context, (sql) => {
    const runInTransaction: Database['runWrite'] = (callback) => callback(sql);
    const database = { ...context.database, runRead: runInTransaction, runWrite: runInTransaction };
    return saveSeeds({ ...context, database, events: createEventBus() }, seeds);
  });
}
