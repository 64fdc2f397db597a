// The main screen: search, tag filters and the dense list of the library.
import { useIsFocused } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { EntryList } from '../../components/entries/EntryList';
import { SelectableRow, type SelectableRowProps } from '../../components/entries/SelectableRow';
import { InertView } from '../../components/InertView';
import { Screen, TopBar } from '../../components/Screen';
import { SelectionActions } from '../../components/selection/SelectionActions';
import { SelectionHeader } from '../../components/selection/SelectionHeader';
import { Column } from '../../components/Stack';
import type { EntryFilter } from '../../core/models';
import { useResultCounts } from '../../hooks/useCounts';
import { useEntryList } from '../../hooks/useEntryList';
import { usePreference } from '../../hooks/usePreference';
import { useIsSelecting } from '../../hooks/useSelection';
import { useWorkspaceFilter } from '../../hooks/useWorkspaceFilter';
import { AddButton } from './AddButton';
import { EmptyWorkspace } from './EmptyWorkspace';
import { FilterStrip } from './FilterStrip';
import { ResultBar } from './ResultBar';
import { SearchBar } from './SearchBar';

const MemoizedSearchBar = memo(SearchBar);
const MemoizedAddButton = memo(AddButton);

function WorkspaceRow(props: SelectableRowProps): ReactElement {
  return <SelectableRow {...props} showsStatus />;
}

export function WorkspaceScreen(): ReactElement {
  const [includeQueue] = usePreference('includeQueue');
  const [sortOrder] = usePreference('sortOrder');
  const filter: EntryFilter = { ...useWorkspaceFilter(), scope: includeQueue ? 'all' : 'library' };
  const list = useEntryList(filter, sortOrder);
  const counts = useResultCounts(filter, list.isCurrent);
  const isFocused = useIsFocused();
  const isSelecting = useIsSelecting() && isFocused;
  // The filter cannot change under a selection, so every selected row stays in the list.
  const filterControlProps = { isInert: isSelecting, style: { opacity: isSelecting ? 0.4 : 1 } };
  return (
    <Screen background="surface">
      <TopBar>
        {isSelecting ? (
          <SelectionHeader filter={filter} />
        ) : (
          <MemoizedSearchBar canSelect={Boolean(list.entries?.length)} />
        )}
        <InertView {...filterControlProps}>
          <FilterStrip counts={counts} />
        </InertView>
      </TopBar>
      <InertView {...filterControlProps}>
        <ResultBar counts={counts} terms={list.terms} />
      </InertView>
      <Column flex={1}>
        <EntryList list={list} RowComponent={WorkspaceRow} emptyState={<EmptyWorkspace counts={counts} />} />
        {!isSelecting && <MemoizedAddButton />}
      </Column>
      {isSelecting && <SelectionActions />}
    </Screen>
  );
}
