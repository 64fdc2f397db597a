// Picks the tag that a merge keeps.
import { type ReactElement, useState } from 'react';
import { SearchField } from '../../components/SearchField';
import { Sheet, SHEET_PADDING } from '../../components/Sheet';
import { Column } from '../../components/Stack';
import { TagList, TagRow } from '../../components/tags/TagList';
import type { CountedTag } from '../../core/models';
import { filterTagsByText } from '../../core/text/tagNames';
import { useTagActions } from '../../hooks/useTags';
import { formatCount } from '../../utils/formatCount';

interface MergeTargetSheetProps {
  sourceTags: readonly CountedTag[];
  candidates: readonly CountedTag[];
  onMerge: () => void;
  onClose: () => void;
}

export function MergeTargetSheet({
  sourceTags,
  candidates,
  onMerge,
  onClose,
}: MergeTargetSheetProps): ReactElement {
  const { confirmMerge } = useTagActions();
  const [searchText, setSearchText] = useState('');
  const mostUsedFirst = [...candidates].sort((first, second) => second.itemCount - first.itemCount);
  return (
    <Sheet title="Merge into which tag?" hasList onClose={onClose}>
      <Column paddingHorizontal={SHEET_PADDING} paddingBottom={8}>
        <SearchField label="Search tags" value={searchText} onChangeText={setSearchText} />
      </Column>
      <TagList
        resultKey={searchText}
        tags={filterTagsByText(mostUsedFirst, searchText)}
        emptyMessage="No tag has that name."
        renderTag={(tag) => (
          <TagRow
            tag={tag}
            detail={formatCount(tag.itemCount, 'item')}
            onPress={async () => (await confirmMerge(sourceTags, tag)) && onMerge()}
          />
        )}
      />
    </Sheet>
  );
}
