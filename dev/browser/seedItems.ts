// Saves prepared shares through core/, without the overlay.
import { renameBundle } from '../../core/bundles/editBundle';
import { captureShare } from '../../core/capture/captureShare';
import type { CoreContext } from '../../core/context';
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

/** Returns the ids of all saved items, in order. */
export async function seedItems(context: CoreContext, seeds: readonly Seed[]): Promise<string[]> {
  const savedIds: string[] = [];
  const libraryIds: string[] = [];
  for (const { title, note, tags, status, createdAt, ...share } of seeds) {
    const { items, failures } = await captureShare(context, share, { createdAt });
    const [firstItem] = items;
    if (!firstItem || failures.length > 0)
      throw new Error(`Seed was not saved whole: share=${JSON.stringify(share)}`);
    const { id, bundleId } = firstItem;
    const itemIds = items.map((item) => item.id);
    if (title && bundleId) await renameBundle(context, bundleId, title);
    if (title || note) await updateItem(context, id, { title: bundleId ? undefined : title, note });
    if (tags) await addTags(context, itemIds, tags);
    if (status === 'library') libraryIds.push(...itemIds);
    savedIds.push(...itemIds);
  }
  await moveToLibrary(context, libraryIds);
  return savedIds;
}
