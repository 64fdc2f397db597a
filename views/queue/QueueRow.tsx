// A queued entry with its swipes, its suggested tags and its duplicate flag.
import type { ReactElement } from 'react';
import { DuplicateNotice } from '../../components/entries/DuplicateNotice';
import { ROW_TEXT_INSET } from '../../components/entries/EntryRow';
import { SelectableRow, type SelectableRowProps } from '../../components/entries/SelectableRow';
import { InertView } from '../../components/InertView';
import { SuggestionChips } from '../../components/tags/SuggestionChips';
import { SCREEN_PADDING } from '../../constants/layout';
import { useItemActions } from '../../hooks/useItemActions';
import { useIsSelecting } from '../../hooks/useSelection';
import { showError } from '../../hooks/useToast';
import { useUndo } from '../../hooks/useUndo';
import { describeEntry } from '../../utils/describeEntry';
import { SwipeableRow } from './SwipeableRow';

export function QueueRow(props: SelectableRowProps): ReactElement {
  const { id, itemIds } = props.entry;
  const { title, suggestions, duplicateItemIds } = describeEntry(props.entry);
  const { moveToLibrary, confirmDeletion } = useItemActions();
  const { offerUndo } = useUndo();
  const isSelecting = useIsSelecting();
  const keepEntry = (): Promise<void> => moveToLibrary(itemIds).then(offerUndo, showError);
  const deleteEntry = (): Promise<unknown> => confirmDeletion(itemIds, title).catch(showError);
  return (
    <SwipeableRow rowId={id} isEnabled={!isSelecting} onSwipeRight={keepEntry} onSwipeLeft={deleteEntry}>
      <SelectableRow {...props} actions={{ 'Move to library': keepEntry, Delete: deleteEntry }} />
      {suggestions.length + duplicateItemIds.length > 0 && (
        <InertView
          isInert={isSelecting}
          style={{
            paddingLeft: ROW_TEXT_INSET,
            paddingRight: SCREEN_PADDING,
            paddingBottom: 6,
            opacity: isSelecting ? 0.4 : 1,
          }}
        >
          <SuggestionChips itemIds={itemIds} suggestions={suggestions} onChange={offerUndo} />
          <DuplicateNotice duplicateItemIds={duplicateItemIds} itemCount={itemIds.length} />
        </InertView>
      )}
    </SwipeableRow>
  );
}
