// Every filter in one searchable sheet: kinds, "Untagged", and all tags to require or exclude.
import { type ReactElement, useState } from 'react';
import { Button, IconButton } from '../../components/Button';
import type { IconName } from '../../components/Icon';
import { SearchField } from '../../components/SearchField';
import { Sheet, SHEET_PADDING, SheetFooter } from '../../components/Sheet';
import { Column, Row } from '../../components/Stack';
import { Chip, CHIP_GAP } from '../../components/tags/Chip';
import { TagList, TagRow } from '../../components/tags/TagList';
import { KIND_APPEARANCES } from '../../constants/itemKinds';
import { FLEX_FILL } from '../../constants/layout';
import { ITEM_KINDS } from '../../core/models';
import type { ResultCounts } from '../../core/search/resultCounts';
import { filterTagsByText } from '../../core/text/tagNames';
import { useTags } from '../../hooks/useTags';
import {
  clearFilters,
  countFilters,
  toggleKindFilter,
  toggleTagExclusion,
  toggleTagFilter,
  toggleUntaggedFilter,
  useWorkspaceFilter,
} from '../../hooks/useWorkspaceFilter';
import { formatCount } from '../../utils/formatCount';

function CheckboxChip({
  isChecked,
  ...props
}: {
  label: string;
  icon: IconName;
  isChecked: boolean;
  onPress: () => void;
}): ReactElement {
  return (
    <Chip role="checkbox" aria-checked={isChecked} appearance={isChecked ? 'selected' : 'plain'} {...props} />
  );
}

export function FilterSheet({
  counts,
  onClose,
}: {
  counts: ResultCounts | undefined;
  onClose: () => void;
}): ReactElement {
  const filter = useWorkspaceFilter();
  const { data: allTags = [] } = useTags();
  const [searchText, setSearchText] = useState('');
  const resultCounts = new Map(counts?.tags.map(({ id, itemCount }) => [id, itemCount]));
  // The order is that of the result when the sheet opened, so rows do not move as filters change.
  const [initialCounts] = useState(resultCounts);
  const sortedTags = [...allTags].sort(
    (first, second) => (initialCounts.get(second.id) ?? 0) - (initialCounts.get(first.id) ?? 0),
  );

  return (
    <Sheet title="Filter" hasList onClose={onClose}>
      <Column gap={4} paddingHorizontal={SHEET_PADDING} paddingBottom={4}>
        <SearchField label="Search tags" value={searchText} onChangeText={setSearchText} />
        {searchText === '' && (
          <Row flexWrap="wrap" columnGap={CHIP_GAP}>
            {ITEM_KINDS.map((kind) => (
              <CheckboxChip
                key={kind}
                label={KIND_APPEARANCES[kind].pluralLabel}
                icon={KIND_APPEARANCES[kind].icon}
                isChecked={filter.kinds.includes(kind)}
                onPress={() => toggleKindFilter(kind)}
              />
            ))}
            <CheckboxChip
              label="Untagged"
              icon="pricetag-outline"
              isChecked={filter.isUntagged}
              onPress={toggleUntaggedFilter}
            />
          </Row>
        )}
      </Column>
      <TagList
        resultKey={searchText}
        tags={filterTagsByText(sortedTags, searchText)}
        emptyMessage={
          allTags.length === 0 ? 'Tags that you add to items appear here.' : 'No tag has that name.'
        }
        renderTag={(tag) => {
          const isExcluded = filter.excludedTagIds.includes(tag.id);
          return (
            <TagRow
              tag={tag}
              detail={isExcluded ? 'Excluded' : formatCount(resultCounts.get(tag.id) ?? 0, 'item')}
              checkState={filter.tagIds.includes(tag.id)}
              onPress={() => toggleTagFilter(tag.id)}
              trailing={
                <IconButton
                  role="checkbox"
                  aria-checked={isExcluded}
                  label={`Exclude ${tag.name}`}
                  icon="eye-off-outline"
                  tone={isExcluded ? 'destructive' : 'plain'}
                  onPress={() => toggleTagExclusion(tag.id)}
                />
              }
            />
          );
        }}
      />
      <SheetFooter>
        <Button
          label="Clear"
          tone="input"
          disabled={countFilters(filter) === 0}
          style={FLEX_FILL}
          onPress={clearFilters}
        />
        <Button
          label={`Show ${formatCount(counts?.itemCount ?? 0, 'item')}`}
          tone="prominent"
          style={{ flex: 2 }}
          onPress={onClose}
        />
      </SheetFooter>
    </Sheet>
  );
}
