// The items that wait for review: swipe them, select them in batches, or step through them.
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { BacklogLabel } from '../../components/entries/BacklogLabel';
import { EntryList } from '../../components/entries/EntryList';
import { Screen, TabHeader, TopBar } from '../../components/Screen';
import { SelectionActions } from '../../components/selection/SelectionActions';
import { SelectionHeader } from '../../components/selection/SelectionHeader';
import { Column, Row } from '../../components/Stack';
import { SCREEN_PADDING } from '../../constants/layout';
import { QUEUE_FILTER } from '../../core/models';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useEntryList } from '../../hooks/useEntryList';
import { selectEntries, useIsSelecting } from '../../hooks/useSelection';
import { AutoSortBar } from '../ai/AutoSortBar';
import { QueueRow } from './QueueRow';

export function QueueScreen(): ReactElement {
  const navigation = useAppNavigation();
  const list = useEntryList(QUEUE_FILTER, 'newest');
  const isFocused = useIsFocused();
  const isSelecting = useIsSelecting() && isFocused;
  const hasEntries = Boolean(list.entries?.length);
  return (
    <Screen background="surface">
      {isSelecting ? (
        <TopBar>
          <SelectionHeader filter={QUEUE_FILTER} />
        </TopBar>
      ) : (
        <TabHeader title="Queue">
          {hasEntries && <Button label="Select" tone="plain" onPress={() => selectEntries([])} />}
          {hasEntries && (
            <Button
              label="Review"
              icon="play"
              tone="prominent"
              onPress={() => navigation.navigate('Review')}
            />
          )}
        </TabHeader>
      )}
      <AutoSortBar />
      {hasEntries && (
        <Row paddingHorizontal={SCREEN_PADDING} paddingTop={10} paddingBottom={2}>
          <BacklogLabel prefix="Swipe right to keep, left to delete" />
        </Row>
      )}
      <Column flex={1}>
        <EntryList
          list={list}
          RowComponent={QueueRow}
          emptyState={
            <EmptyState
              icon="checkmark"
              title="Queue clear"
              message="Share something to Tagnook and it waits here until you have time to tag it."
            />
          }
        />
      </Column>
      {isSelecting && <SelectionActions isQueue />}
    </Screen>
  );
}
