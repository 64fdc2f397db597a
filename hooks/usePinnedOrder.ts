// Keeps tags where the user saw them. Each tap changes the ranking, which then reorders only the tags further on.
import { useState } from 'react';
import type { TagCompletion } from '../core/tags/tagCompletions';
import type { TagEditorState } from './useTagEditor';

interface PinnedOrder {
  tags: TagCompletion[];
  toggleTag(tag: TagCompletion): Promise<unknown>;
}

/** A tap pins the first `minPinnedCount` tags, and all up to the tapped one. Typed text suspends the pinning. */
export function usePinnedOrder(
  editor: TagEditorState,
  rankedTags: TagCompletion[],
  minPinnedCount: number,
): PinnedOrder {
  const [pinnedIds, setPinnedIds] = useState<readonly string[]>([]);
  if (editor.text !== '') return { tags: rankedTags, toggleTag: editor.toggleTag };
  const tags = [
    ...pinnedIds.flatMap((pinnedId) => editor.matchingTags.find(({ id }) => id === pinnedId) ?? []),
    ...rankedTags.filter(({ id }) => !pinnedIds.includes(id)),
  ];
  return {
    tags,
    toggleTag(tag) {
      setPinnedIds(
        tags.slice(0, Math.max(minPinnedCount, pinnedIds.length, tags.indexOf(tag) + 1)).map(({ id }) => id),
      );
      return editor.toggleTag(tag);
    },
  };
}
