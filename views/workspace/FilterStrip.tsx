// The strip of chips: active filters first, then the tags of the current result with their counts.
import { memo, type ReactElement, useEffect, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';
import { Chip, ChipStrip } from '../../components/tags/Chip';
import { KIND_APPEARANCES } from '../../constants/itemKinds';
import { SCREEN_PADDING } from '../../constants/layout';
import type { CountedTag, Tag } from '../../core/models';
import type { ResultCounts } from '../../core/search/resultCounts';
import { useRuntime } from '../../hooks/useRuntime';
import { useTags } from '../../hooks/useTags';
import {
  clearFilters,
  countFilters,
  replaceFilterTags,
  toggleKindFilter,
  toggleTagExclusion,
  toggleTagFilter,
  toggleUntaggedFilter,
  useWorkspaceFilter,
} from '../../hooks/useWorkspaceFilter';
import { formatCount } from '../../utils/formatCount';
import { FilterSheet } from './FilterSheet';

const MAX_RESULT_CHIP_COUNT = 12;
const EXCLUDE_ACTIONS = [{ name: 'exclude', label: 'Exclude' }];

const ResultChip = memo(function ResultChip({ id, name, color, itemCount }: CountedTag): ReactElement {
  const { hardware } = useRuntime().services;

  function excludeTag(): void {
    hardware.playHaptic('impact');
    toggleTagExclusion(id);
  }

  return (
    <Chip
      label={name}
      count={itemCount}
      aria-label={`Filter by ${name}, ${formatCount(itemCount, 'item')}`}
      appearance={color}
      onPress={() => toggleTagFilter(id)}
      onLongPress={excludeTag}
      accessibilityActions={EXCLUDE_ACTIONS}
      onAccessibilityAction={excludeTag}
    />
  );
});

export const FilterStrip = memo(function FilterStrip({
  counts,
}: {
  counts: ResultCounts | undefined;
}): ReactElement {
  const filter = useWorkspaceFilter();
  const { tagIds, excludedTagIds } = filter;
  const filterCount = countFilters(filter);
  const { data: allTags, isFetching } = useTags(tagIds.length + excludedTagIds.length > 0);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const stripRef = useRef<ScrollView>(null);

  useEffect(() => {
    stripRef.current?.scrollTo({ x: 0, animated: false });
  }, [filterCount]);

  // Undoing the change that created a tag deletes the tag.
  useEffect(() => {
    if (!allTags || isFetching) return;
    const deletedIds = [...tagIds, ...excludedTagIds].filter(
      (tagId) => !allTags.some(({ id }) => id === tagId),
    );
    if (deletedIds.length > 0) replaceFilterTags(deletedIds, null);
  }, [allTags, isFetching, tagIds, excludedTagIds]);

  const resultTags = counts?.tags ?? [];
  const knownTags = [...resultTags, ...(allTags ?? [])];
  const findTags = (ids: readonly string[]): Tag[] =>
    ids.flatMap((tagId) => knownTags.find(({ id }) => id === tagId) ?? []);
  const otherTags = resultTags.filter(({ id }) => !tagIds.includes(id) && !excludedTagIds.includes(id));
  const openSheet = (): void => setIsSheetOpen(true);

  const activeChips = [
    ...findTags(tagIds).map(({ id, name }) => ({ id, label: name, onPress: () => toggleTagFilter(id) })),
    ...filter.kinds.map((kind) => ({
      id: kind,
      label: KIND_APPEARANCES[kind].pluralLabel,
      onPress: () => toggleKindFilter(kind),
    })),
    ...(filter.isUntagged ? [{ id: 'untagged', label: 'Untagged', onPress: toggleUntaggedFilter }] : []),
  ];
  return (
    <>
      <ChipStrip ref={stripRef} inset={SCREEN_PADDING}>
        <Chip label="Filter" appearance="plain" icon="options-outline" onPress={openSheet} />
        {filterCount > 0 && (
          <Chip
            label="Clear"
            aria-label="Clear filters"
            appearance="plain"
            icon="close"
            onPress={clearFilters}
          />
        )}
        {activeChips.map(({ id, label, onPress }) => (
          <Chip
            key={id}
            label={label}
            aria-label={`Remove filter ${label}`}
            appearance="selected"
            icon="checkmark"
            onPress={onPress}
          />
        ))}
        {findTags(excludedTagIds).map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            aria-label={`Stop excluding ${name}`}
            appearance="excluded"
            icon="remove-circle-outline"
            onPress={() => toggleTagExclusion(id)}
          />
        ))}
        {otherTags.slice(0, MAX_RESULT_CHIP_COUNT).map((tag) => (
          <ResultChip key={tag.id} {...tag} />
        ))}
        {otherTags.length > MAX_RESULT_CHIP_COUNT && (
          <Chip
            label={`${otherTags.length - MAX_RESULT_CHIP_COUNT} more`}
            appearance="plain"
            onPress={openSheet}
          />
        )}
      </ChipStrip>
      {isSheetOpen && <FilterSheet counts={counts} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
});
