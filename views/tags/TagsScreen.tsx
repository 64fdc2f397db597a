// Tag management: find and sort tags, edit one, or merge and delete several.
import { type ReactElement, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, IconButton } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { OptionSheet } from '../../components/OptionSheet';
import { PendingScreen } from '../../components/PendingScreen';
import { Screen, StackHeader } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { Column } from '../../components/Stack';
import { TagList, TagRow } from '../../components/tags/TagList';
import { SCREEN_PADDING } from '../../constants/layout';
import type { CountedTag } from '../../core/models';
import { filterTagsByText } from '../../core/text/tagNames';
import { foldText } from '../../core/text/terms';
import { useTagActions, useTags } from '../../hooks/useTags';
import { formatCount } from '../../utils/formatCount';
import { toggleValue } from '../../utils/toggleValue';
import { EditTagSheet } from './EditTagSheet';
import { SelectedTagActions } from './SelectedTagActions';

const SORT_LABELS = { name: 'Name, A to Z', count: 'Most used', newest: 'Newest first' };
const COMPARATORS: Record<keyof typeof SORT_LABELS, (first: CountedTag, second: CountedTag) => number> = {
  name: (first, second) => (foldText(first.name) < foldText(second.name) ? -1 : 1),
  count: (first, second) => second.itemCount - first.itemCount,
  newest: (first, second) => second.createdAt - first.createdAt,
};

function TagManager({ tags }: { tags: readonly CountedTag[] }): ReactElement {
  const { confirmUnusedRemoval } = useTagActions();
  const { bottom } = useSafeAreaInsets();
  const [searchText, setSearchText] = useState('');
  const [sortKey, setSortKey] = useState<keyof typeof SORT_LABELS>('name');
  const [isSortSheetOpen, setIsSortSheetOpen] = useState(false);
  const [editedTagId, setEditedTagId] = useState<string | null>(null);
  const [selectedIds, setSelectedIds] = useState<readonly string[] | null>(null);
  const editedTag = tags.find(({ id }) => id === editedTagId);
  const unusedTags = tags.filter(({ itemCount }) => itemCount === 0);
  const toggleSelection = (tagId: string): void => setSelectedIds((ids) => toggleValue(ids ?? [], tagId));

  return (
    <Screen background="surface">
      <StackHeader title={selectedIds ? `${selectedIds.length} selected` : formatCount(tags.length, 'tag')}>
        <IconButton
          label={`Sort: ${SORT_LABELS[sortKey]}`}
          icon="swap-vertical"
          onPress={() => setIsSortSheetOpen(true)}
        />
        <Button
          label={selectedIds ? 'Cancel' : 'Select'}
          tone="plain"
          onPress={() => setSelectedIds(selectedIds ? null : [])}
        />
      </StackHeader>
      <Column gap={8} padding={SCREEN_PADDING} paddingBottom={6}>
        <SearchField label="Search tags" value={searchText} onChangeText={setSearchText} />
        {unusedTags.length > 0 && (
          <Notice
            icon="pricetag-outline"
            message={formatCount(unusedTags.length, 'unused tag')}
            action={{ label: 'Remove unused', onPress: () => confirmUnusedRemoval(unusedTags) }}
          />
        )}
      </Column>
      <TagList
        resultKey={`${sortKey}:${searchText}`}
        tags={filterTagsByText([...tags].sort(COMPARATORS[sortKey]), searchText)}
        emptyMessage="No tag has that name."
        renderTag={(tag) => (
          <TagRow
            tag={tag}
            detail={formatCount(tag.itemCount, 'item')}
            checkState={selectedIds?.includes(tag.id)}
            onPress={() => (selectedIds ? toggleSelection(tag.id) : setEditedTagId(tag.id))}
            onLongPress={() => toggleSelection(tag.id)}
          />
        )}
      />
      {selectedIds ? (
        <SelectedTagActions
          tags={tags.filter(({ id }) => selectedIds.includes(id))}
          onFinish={() => setSelectedIds(null)}
        />
      ) : (
        <Column height={bottom} />
      )}
      {editedTag && <EditTagSheet tag={editedTag} allTags={tags} onClose={() => setEditedTagId(null)} />}
      {isSortSheetOpen && (
        <OptionSheet
          title="Sort tags by"
          labels={SORT_LABELS}
          value={sortKey}
          onChange={setSortKey}
          onClose={() => setIsSortSheetOpen(false)}
        />
      )}
    </Screen>
  );
}

export function TagsScreen(): ReactElement {
  const query = useTags();
  if (!query.data) return <PendingScreen title="Tags" query={query} />;
  if (query.data.length > 0) return <TagManager tags={query.data} />;
  return (
    <Screen background="surface">
      <StackHeader title="Tags" />
      <EmptyState
        title="No tags yet"
        message="Add a tag when you share something, or later from the Queue. You can rename, colour and merge it here."
      />
    </Screen>
  );
}
