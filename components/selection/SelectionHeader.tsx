// The top bar's first line while rows are being selected.
import type { ReactElement } from 'react';
import type { EntryFilter } from '../../core/models';
import { useBackButton } from '../../hooks/useBackButton';
import { useItemActions } from '../../hooks/useItemActions';
import { endSelection, useSelection } from '../../hooks/useSelection';
import { formatNumber } from '../../utils/formatCount';
import { Button, IconButton } from '../Button';
import { TopBarRow } from '../Screen';
import { Text } from '../Text';

export function SelectionHeader({ filter }: { filter: EntryFilter }): ReactElement {
  const { selectAllEntries } = useItemActions();
  const selectedCount = useSelection(({ itemIdsByEntryId }) => itemIdsByEntryId?.size ?? 0);
  useBackButton(endSelection);
  return (
    <TopBarRow>
      <IconButton label="Cancel selection" icon="close" onPress={endSelection} />
      <Text variant="title" flex={1} numberOfLines={1} aria-live="polite">
        {`${formatNumber(selectedCount)} selected`}
      </Text>
      <Button label="Select all" tone="plain" onPress={() => selectAllEntries(filter)} />
    </TopBarRow>
  );
}
