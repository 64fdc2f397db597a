// The recycled, paged list of the Workspace and the Queue, with its loading, empty and error states.
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  type ComponentType,
  memo,
  type ReactElement,
  type ReactNode,
  useCallback,
  useEffect,
  useRef,
} from 'react';
import { Keyboard } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { SCREEN_PADDING, TILE_SIZE } from '../../constants/layout';
import type { Entry } from '../../core/models';
import type { EntryListState, RowUpdates } from '../../hooks/useEntryList';
import { LoadFailure } from '../EmptyState';
import { Column, Row } from '../Stack';
import type { SelectableRowProps } from './SelectableRow';

/** Lets the last row scroll clear of the floating button and a toast. */
const CONTENT_STYLE = { paddingTop: 2, paddingBottom: 84 };
/** FlashList's default on a phone. In a browser its default is twice as far. */
const DRAW_DISTANCE = 250;
const NO_POSITION_MAINTENANCE = { disabled: true };
const SKELETON_WIDTHS = ['62%', '44%', '70%', '52%', '38%', '66%'] as const;

interface LiveRowProps extends SelectableRowProps {
  rowUpdates: RowUpdates;
  RowComponent: ComponentType<SelectableRowProps>;
}

const LiveRow = memo(function LiveRow({
  entry,
  rowUpdates,
  RowComponent,
  ...props
}: LiveRowProps): ReactElement {
  const updatedEntry = useStore(rowUpdates, (updates) => updates[entry.id]?.entry);
  return <RowComponent entry={updatedEntry ?? entry} {...props} />;
});

function ListSkeleton(): ReactElement {
  return (
    <Column flex={1} role="progressbar" aria-label="Loading" paddingTop={2}>
      {SKELETON_WIDTHS.map((width) => (
        <Row key={width} gap={10} paddingHorizontal={SCREEN_PADDING} paddingVertical={8}>
          <Column width={TILE_SIZE} height={TILE_SIZE} borderRadius={9} backgroundColor="$input" />
          <Column width={width} height={14} borderRadius={7} backgroundColor="$input" />
        </Row>
      ))}
    </Column>
  );
}

const getEntryId = ({ id }: Entry): string => id;

interface EntryListProps {
  list: EntryListState;
  RowComponent: ComponentType<SelectableRowProps>;
  emptyState: ReactNode;
}

export function EntryList({ list, RowComponent, emptyState }: EntryListProps): ReactNode {
  const { entries, terms, rowUpdates, resultKey } = list;
  const { width } = useSafeAreaFrame();
  const listRef = useRef<FlashListRef<Entry>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [resultKey]);
  const renderRow = useCallback(
    ({ item }: { item: Entry }) => (
      <LiveRow entry={item} width={width} terms={terms} rowUpdates={rowUpdates} RowComponent={RowComponent} />
    ),
    [width, terms, rowUpdates, RowComponent],
  );

  if (list.isError) return <LoadFailure onRetry={list.reloadPages} />;
  if (!entries) return <ListSkeleton />;
  if (entries.length === 0) return emptyState;
  return (
    <FlashList
      ref={listRef}
      data={entries}
      keyExtractor={getEntryId}
      renderItem={renderRow}
      drawDistance={DRAW_DISTANCE}
      onEndReached={list.loadNextPage}
      onEndReachedThreshold={2}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={NO_POSITION_MAINTENANCE}
      contentContainerStyle={CONTENT_STYLE}
      onScrollBeginDrag={Keyboard.dismiss}
    />
  );
}
