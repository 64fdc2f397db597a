// A row that opens on a tap and is selected by a long press. Only it re-renders when its selection changes.
import type { ReactElement } from 'react';
import { ABSOLUTE_FILL, SCREEN_PADDING } from '../../constants/layout';
import type { Entry } from '../../core/models';
import type { HighlightTerm } from '../../core/text/highlight';
import { useOpenEntry } from '../../hooks/useAppNavigation';
import { useRuntime } from '../../hooks/useRuntime';
import { toggleSelectedEntry, useSelection } from '../../hooks/useSelection';
import { CheckMark } from '../CheckMark';
import { Column, Row } from '../Stack';
import { Touchable } from '../Touchable';
import { EntryRow } from './EntryRow';

const CHECK_COLUMN_WIDTH = 34;

export interface SelectableRowProps {
  entry: Entry;
  width: number;
  terms: readonly HighlightTerm[];
  showsStatus?: boolean;
  /** What a screen reader offers in place of the row's swipes, by label. */
  actions?: Record<string, () => unknown>;
}

export function SelectableRow({
  entry,
  width,
  terms,
  showsStatus,
  actions,
}: SelectableRowProps): ReactElement {
  const openEntry = useOpenEntry();
  const { hardware } = useRuntime().services;
  const isSelected = useSelection(({ itemIdsByEntryId }) => itemIdsByEntryId?.has(entry.id));
  const isSelecting = isSelected !== undefined;

  function toggleSelection(): void {
    hardware.playHaptic(isSelecting ? 'selection' : 'impact');
    toggleSelectedEntry(entry);
  }

  return (
    <Touchable
      testID="entry-row"
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      accessibilityActions={['Select', ...Object.keys(actions ?? {})].map((label) => ({
        name: label,
        label,
      }))}
      onAccessibilityAction={({ nativeEvent }) => (actions?.[nativeEvent.actionName] ?? toggleSelection)()}
      onPress={isSelecting ? toggleSelection : () => openEntry(entry, terms)}
      onLongPress={toggleSelection}
      style={{ paddingLeft: isSelecting ? CHECK_COLUMN_WIDTH : 0 }}
    >
      {isSelected && (
        <Column
          {...ABSOLUTE_FILL}
          marginHorizontal={4}
          marginVertical={1}
          borderRadius={12}
          borderWidth={2}
          borderColor="$accent"
          backgroundColor="$selectedRow"
        />
      )}
      {isSelecting && (
        <Row {...ABSOLUTE_FILL} paddingLeft={SCREEN_PADDING + 2}>
          <CheckMark state={isSelected} />
        </Row>
      )}
      <EntryRow
        entry={entry}
        width={width - (isSelecting ? CHECK_COLUMN_WIDTH : 0)}
        terms={terms}
        showsStatus={showsStatus}
      />
    </Touchable>
  );
}
