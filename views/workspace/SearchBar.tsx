// The search field with the sort and select buttons. Typing re-renders only this bar until the debounce ends.
import { type ReactElement, useEffect, useState } from 'react';
import { IconButton } from '../../components/Button';
import { OptionSheet } from '../../components/OptionSheet';
import { TopBarRow } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { Column } from '../../components/Stack';
import { SEARCH_DEBOUNCE_MS } from '../../constants/layout';
import type { SortOrder } from '../../core/models';
import { usePreference } from '../../hooks/usePreference';
import { selectEntries } from '../../hooks/useSelection';
import { setSearchText, useWorkspaceFilter } from '../../hooks/useWorkspaceFilter';

const SORT_LABELS: Record<SortOrder, string> = {
  newest: 'Newest first',
  oldest: 'Oldest first',
  title: 'Title, A to Z',
};

export function SearchBar({ canSelect }: { canSelect: boolean }): ReactElement {
  const searchText = useWorkspaceFilter(({ text }) => text);
  const [typedText, setTypedText] = useState<string | null>(null);
  const [sortOrder, setSortOrder] = usePreference('sortOrder');
  const [isSortSheetOpen, setIsSortSheetOpen] = useState(false);

  useEffect(() => {
    if (typedText === null) return;
    const timer = setTimeout(
      () => {
        setSearchText(typedText);
        setTypedText((text) => (text === typedText ? null : text));
      },
      typedText === '' ? 0 : SEARCH_DEBOUNCE_MS,
    );
    return () => clearTimeout(timer);
  }, [typedText]);

  return (
    <TopBarRow>
      <Column flex={1} marginLeft={6} marginRight={2}>
        <SearchField
          label="Search"
          placeholder="Search any word inside"
          value={typedText ?? searchText}
          onChangeText={setTypedText}
        />
      </Column>
      <IconButton
        label={`Sort: ${SORT_LABELS[sortOrder]}`}
        icon="swap-vertical"
        tone={sortOrder === 'newest' ? 'plain' : 'prominent'}
        onPress={() => setIsSortSheetOpen(true)}
      />
      <IconButton
        label="Select"
        icon="checkmark-circle-outline"
        disabled={!canSelect}
        onPress={() => selectEntries([])}
      />
      {isSortSheetOpen && (
        <OptionSheet
          title="Sort by"
          labels={SORT_LABELS}
          value={sortOrder}
          onChange={setSortOrder}
          onClose={() => setIsSortSheetOpen(false)}
        />
      )}
    </TopBarRow>
  );
}
