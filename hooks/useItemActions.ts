// What the user can do to items and bundles, with the questions and messages that go with it. Each action
// rejects on failure; a Touchable shows that as a toast.
import { useMemo } from 'react';
import { removeFromBundle, renameBundle } from '../core/bundles/editBundle';
import { deleteItems } from '../core/items/deleteItems';
import { mergeDuplicate } from '../core/items/mergeDuplicate';
import { moveToLibrary } from '../core/items/moveItems';
import { openItem, shareItems } from '../core/items/shareOut';
import { updateItem } from '../core/items/updateItem';
import { retryExtraction } from '../core/jobs/jobQueue';
import type { EntryFilter } from '../core/models';
import { listEntryReferences } from '../core/search/listEntries';
import { quoteNames } from '../utils/quoteNames';
import { formatCount } from '../utils/formatCount';
import { requestConfirmation } from './useConfirmation';
import { type Runtime, useRuntime } from './useRuntime';
import { selectEntries } from './useSelection';
import { showToast } from './useToast';
import type { UndoableChange } from './useUndo';

interface ItemActions {
  moveToLibrary(itemIds: readonly string[]): Promise<UndoableChange>;
  /** Asks first, and returns whether the user agreed. `warning` is a further sentence for the question. */
  confirmDeletion(itemIds: readonly string[], title?: string, warning?: string): Promise<boolean>;
  confirmMerge(duplicateItemIds: readonly string[]): Promise<void>;
  updateItem(itemId: string, changes: { title?: string; note?: string }): Promise<void>;
  renameBundle(bundleId: string, title: string): Promise<void>;
  /** Takes one member, or all of them, out of their bundle. */
  confirmUngrouping(itemIds: readonly string[]): Promise<void>;
  retryExtraction(itemId: string): Promise<void>;
  openItem(itemId: string): Promise<void>;
  shareItems(itemIds: readonly string[]): Promise<void>;
  copyText(text: string): Promise<void>;
  selectAllEntries(filter: EntryFilter): Promise<void>;
}

function createItemActions({ context, services }: Runtime): ItemActions {
  return {
    async moveToLibrary(itemIds) {
      const { movedItemCount, undoSteps } = await moveToLibrary(context, itemIds);
      services.hardware.playHaptic('success');
      return { message: `Moved ${formatCount(movedItemCount, 'item')} to library`, undoSteps };
    },
    async confirmDeletion(itemIds, title, warning) {
      const countText = formatCount(itemIds.length, 'item');
      const isConfirmed = await requestConfirmation({
        title: itemIds.length === 1 ? 'Delete this item?' : `Delete ${countText}?`,
        message: `${title === undefined ? countText : `“${title}”`} will be removed from Tagnook. ${warning ? `${warning} ` : ''}This can’t be undone.`,
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (!isConfirmed) return false;
      await deleteItems(context, itemIds);
      return true;
    },
    async confirmMerge(duplicateItemIds) {
      const isConfirmed = await requestConfirmation({
        title:
          duplicateItemIds.length === 1
            ? 'Merge with the saved copy?'
            : `Merge ${duplicateItemIds.length} duplicates?`,
        message: 'One copy stays, with the tags and notes of both. This can’t be undone.',
        confirmLabel: 'Merge',
      });
      if (!isConfirmed) return;
      for (const itemId of duplicateItemIds) await mergeDuplicate(context, itemId);
      showToast('Merged');
    },
    updateItem: (itemId, changes) => updateItem(context, itemId, changes),
    renameBundle: (bundleId, title) => renameBundle(context, bundleId, title),
    async confirmUngrouping(itemIds) {
      const isConfirmed = await requestConfirmation(
        itemIds.length === 1
          ? {
              title: 'Remove from the bundle?',
              message: 'The item gets its own row and keeps its tags. It can’t be put back.',
              confirmLabel: 'Remove',
            }
          : {
              title: 'Ungroup this bundle?',
              message: 'Each item gets its own row and keeps its tags. They can’t be grouped again.',
              confirmLabel: 'Ungroup',
            },
      );
      if (isConfirmed) await removeFromBundle(context, itemIds);
    },
    retryExtraction: (itemId) => retryExtraction(context, itemId),
    openItem: (itemId) => openItem(context, services.externalApps, itemId),
    async shareItems(itemIds) {
      const { missingTitles } = await shareItems(context, services.externalApps, itemIds);
      if (missingTitles.length > 0)
        showToast(`File unavailable, so not shared: ${quoteNames(missingTitles)}`);
    },
    async copyText(text) {
      await services.clipboard.writeText(text);
      showToast('Copied');
    },
    selectAllEntries: async (filter) => selectEntries(await listEntryReferences(context, filter, 'newest')),
  };
}

export function useItemActions(): ItemActions {
  const runtime = useRuntime();
  return useMemo(() => createItemActions(runtime), [runtime]);
}
