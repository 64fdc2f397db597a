// The batch actions, in place of the tab bar while rows are being selected.
import { type ReactElement, useMemo, useState } from 'react';
import { FLEX_FILL } from '../../constants/layout';
import type { UndoStep } from '../../core/undo/undoSteps';
import { useItemActions } from '../../hooks/useItemActions';
import { endSelection, useSelection } from '../../hooks/useSelection';
import { useUndo } from '../../hooks/useUndo';
import { countFilters, useWorkspaceFilter } from '../../hooks/useWorkspaceFilter';
import { formatCount } from '../../utils/formatCount';
import { Button, IconButton } from '../Button';
import { BottomBar } from '../Screen';
import { BatchTagSheet } from './BatchTagSheet';

export function SelectionActions({ isQueue }: { isQueue?: boolean }): ReactElement {
  const { itemIdsByEntryId } = useSelection();
  const itemIds = useMemo(() => [...(itemIdsByEntryId?.values() ?? [])].flat(), [itemIdsByEntryId]);
  const [isTagSheetOpen, setIsTagSheetOpen] = useState(false);
  const { moveToLibrary, confirmDeletion } = useItemActions();
  const { offerUndo } = useUndo();
  const disabled = itemIds.length === 0;

  async function moveSelection(): Promise<void> {
    offerUndo(await moveToLibrary(itemIds));
    endSelection();
  }

  async function deleteSelection(): Promise<void> {
    const bundleCount = [...(itemIdsByEntryId?.values() ?? [])].filter((ids) => ids.length > 1).length;
    const isFiltered = !isQueue && countFilters(useWorkspaceFilter.getState()) > 0;
    const warning = `That includes everything in ${formatCount(bundleCount, 'bundle')}${isFiltered ? ', also the items that don’t match your filters' : ''}.`;
    if (await confirmDeletion(itemIds, undefined, bundleCount > 0 ? warning : undefined)) endSelection();
  }

  function closeTagSheet(undoSteps: readonly UndoStep[]): void {
    setIsTagSheetOpen(false);
    if (undoSteps.length === 0) return;
    offerUndo({ message: `Changed tags on ${formatCount(itemIds.length, 'item')}`, undoSteps });
    // In the Queue the move usually follows. In the Workspace the rows may have left the filtered list.
    if (!isQueue) endSelection();
  }

  const DeleteButton = isQueue ? IconButton : Button;
  return (
    <BottomBar>
      <DeleteButton
        label="Delete"
        icon="trash-outline"
        tone="destructive"
        disabled={disabled}
        style={isQueue ? undefined : FLEX_FILL}
        onPress={deleteSelection}
      />
      <Button
        label="Tags"
        icon="pricetags-outline"
        disabled={disabled}
        style={isQueue ? { flexGrow: 1 } : FLEX_FILL}
        onPress={() => setIsTagSheetOpen(true)}
      />
      {isQueue && (
        <Button
          label="Move to library"
          tone="confirm"
          disabled={disabled}
          style={{ flexGrow: 1, flexShrink: 1 }}
          onPress={moveSelection}
        />
      )}
      {isTagSheetOpen && (
        <BatchTagSheet
          itemIds={itemIds}
          onClose={closeTagSheet}
          onMove={isQueue ? moveSelection : undefined}
        />
      )}
    </BottomBar>
  );
}
