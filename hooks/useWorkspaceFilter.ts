// The Workspace's search text and filters.
import { create } from 'zustand';
import type { EntryFilter, ItemKind } from '../core/models';
import { toggleValue } from '../utils/toggleValue';

type WorkspaceFilter = Omit<EntryFilter, 'scope'>;

const NO_FILTERS = { tagIds: [], excludedTagIds: [], isUntagged: false, kinds: [] };

export const useWorkspaceFilter = create<WorkspaceFilter>(() => ({ text: '', ...NO_FILTERS }));
const { setState } = useWorkspaceFilter;

/** The search text is not counted. */
export function countFilters({ tagIds, excludedTagIds, kinds, isUntagged }: WorkspaceFilter): number {
  return tagIds.length + excludedTagIds.length + kinds.length + Number(isUntagged);
}

export function setSearchText(text: string): void {
  setState({ text });
}

export function toggleTagFilter(tagId: string): void {
  setState(({ tagIds, excludedTagIds }) => ({
    tagIds: toggleValue(tagIds, tagId),
    excludedTagIds: excludedTagIds.filter((id) => id !== tagId),
    isUntagged: false,
  }));
}

export function toggleTagExclusion(tagId: string): void {
  setState(({ tagIds, excludedTagIds }) => ({
    tagIds: tagIds.filter((id) => id !== tagId),
    excludedTagIds: toggleValue(excludedTagIds, tagId),
  }));
}

export function toggleUntaggedFilter(): void {
  setState(({ isUntagged }) => ({ isUntagged: !isUntagged, tagIds: [] }));
}

export function toggleKindFilter(kind: ItemKind): void {
  setState(({ kinds }) => ({ kinds: toggleValue(kinds, kind) }));
}

export function clearFilters(): void {
  setState(NO_FILTERS);
}

export function filterByOnlyTag(tagId: string): void {
  setState({ ...NO_FILTERS, text: '', tagIds: [tagId] });
}

/** Follows a merge into `replacementId`, or a deletion when it is null. */
export function replaceFilterTags(removedIds: readonly string[], replacementId: string | null): void {
  const replaceIds = (ids: readonly string[]): string[] => [
    ...new Set(ids.flatMap((id) => (removedIds.includes(id) ? (replacementId ?? []) : id))),
  ];
  setState((state) => {
    const tagIds = replaceIds(state.tagIds);
    return { tagIds, excludedTagIds: replaceIds(state.excludedTagIds).filter((id) => !tagIds.includes(id)) };
  });
}
