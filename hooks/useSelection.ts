// The selected rows. The tab bar is hidden while selecting, so only one list has a selection at a time.
import { create } from 'zustand';
import type { EntryReference } from '../core/models';

interface SelectionState {
  /** Null outside selection mode. */
  itemIdsByEntryId: ReadonlyMap<string, readonly string[]> | null;
}

export const useSelection = create<SelectionState>(() => ({ itemIdsByEntryId: null }));

export function useIsSelecting(): boolean {
  return useSelection(({ itemIdsByEntryId }) => itemIdsByEntryId !== null);
}

export function selectEntries(entries: readonly EntryReference[]): void {
  useSelection.setState({ itemIdsByEntryId: new Map(entries.map(({ id, itemIds }) => [id, itemIds])) });
}

export function toggleSelectedEntry({ id, itemIds }: EntryReference): void {
  const itemIdsByEntryId = new Map(useSelection.getState().itemIdsByEntryId);
  if (!itemIdsByEntryId.delete(id)) itemIdsByEntryId.set(id, itemIds);
  useSelection.setState({ itemIdsByEntryId });
}

export function endSelection(): void {
  useSelection.setState({ itemIdsByEntryId: null });
}
