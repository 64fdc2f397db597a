// Reads all tags, and changes tags themselves. The Workspace's filters follow each change.
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { CoreContext } from '../core/context';
import { type CountedTag, LIBRARY_FILTER, type Tag, type TagColor } from '../core/models';
import { getResultCounts } from '../core/search/resultCounts';
import { deleteTags, deleteUnusedTags, mergeTags, renameTag, setTagColor } from '../core/tags/manageTags';
import { listTags } from '../core/tags/tagRows';
import { quoteNames } from '../utils/quoteNames';
import { formatCount } from '../utils/formatCount';
import { requestConfirmation } from './useConfirmation';
import { useRuntime } from './useRuntime';
import { showToast } from './useToast';
import { replaceFilterTags } from './useWorkspaceFilter';

export function useTags(isEnabled = true): UseQueryResult<CountedTag[]> {
  const { context } = useRuntime();
  return useQuery({ queryKey: ['tags'], queryFn: () => listTags(context), enabled: isEnabled });
}

/** A boolean result is false when the user declined the confirmation. */
interface TagActions {
  renameTag(tag: Tag, typedName: string): Promise<boolean>;
  setTagColor(tag: Tag, color: TagColor): Promise<void>;
  confirmMerge(sourceTags: readonly Tag[], targetTag: Tag): Promise<boolean>;
  confirmDeletion(tags: readonly Tag[]): Promise<boolean>;
  confirmUnusedRemoval(unusedTags: readonly Tag[]): Promise<void>;
}

const quoteTags = (tags: readonly Tag[]): string => quoteNames(tags.map(({ name }) => name));

/** An item that has several of the tags counts once. */
async function countTaggedItems(context: CoreContext, tagIds: readonly string[]): Promise<number> {
  const all = await getResultCounts(context, { ...LIBRARY_FILTER, scope: 'all' });
  const others = await getResultCounts(context, { ...LIBRARY_FILTER, scope: 'all', excludedTagIds: tagIds });
  return all.itemCount - others.itemCount;
}

function createTagActions(context: CoreContext): TagActions {
  async function confirmMerge(tags: readonly Tag[], targetTag: Tag): Promise<boolean> {
    const sourceTags = tags.filter(({ id }) => id !== targetTag.id);
    const isConfirmed = await requestConfirmation({
      title: `Merge into “${targetTag.name}”?`,
      message: `Everything tagged ${quoteTags(sourceTags)} will be tagged “${targetTag.name}” instead. This can’t be undone.`,
      confirmLabel: 'Merge',
    });
    if (!isConfirmed) return false;
    const sourceIds = sourceTags.map(({ id }) => id);
    await mergeTags(context, sourceIds, targetTag.id);
    replaceFilterTags(sourceIds, targetTag.id);
    showToast(`Merged into “${targetTag.name}”`);
    return true;
  }

  return {
    confirmMerge,
    setTagColor: ({ id }, color) => setTagColor(context, id, color),
    async renameTag(tag, typedName) {
      const result = await renameTag(context, tag.id, typedName);
      if (result.outcome === 'conflict') return confirmMerge([tag], result.existingTag);
      if (result.name !== tag.name) {
        showToast(`Renamed to “${result.name}”`, {
          label: 'Undo',
          onPress: () => renameTag(context, tag.id, tag.name),
        });
      }
      return true;
    },
    async confirmDeletion(tags) {
      const tagIds = tags.map(({ id }) => id);
      const itemCount = await countTaggedItems(context, tagIds);
      const isConfirmed = await requestConfirmation({
        title:
          tags.length === 1 ? `Delete ${quoteTags(tags)}?` : `Delete ${formatCount(tags.length, 'tag')}?`,
        message: `${quoteTags(tags)} will be taken off ${formatCount(itemCount, 'item')}. No item is deleted.`,
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (!isConfirmed) return false;
      await deleteTags(context, tagIds);
      replaceFilterTags(tagIds, null);
      return true;
    },
    async confirmUnusedRemoval(unusedTags) {
      const isConfirmed = await requestConfirmation({
        title: `Remove ${formatCount(unusedTags.length, 'unused tag')}?`,
        message: `No item has ${quoteTags(unusedTags)}.`,
        confirmLabel: 'Remove',
        isDestructive: true,
      });
      if (isConfirmed) replaceFilterTags(await deleteUnusedTags(context), null);
    },
  };
}

export function useTagActions(): TagActions {
  const { context } = useRuntime();
  return useMemo(() => createTagActions(context), [context]);
}
