// The tag editor of a detail screen. A tap on a tag shows everything that has it.
import type { ReactElement } from 'react';
import { SCREEN_PADDING } from '../../constants/layout';
import { LIMITS, type Tag, type TagSuggestion } from '../../core/models';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useTagEditor } from '../../hooks/useTagEditor';
import { useUndo } from '../../hooks/useUndo';
import { filterByOnlyTag } from '../../hooks/useWorkspaceFilter';
import { Section } from '../Section';
import { Column } from '../Stack';
import { SuggestionChips } from './SuggestionChips';
import { TagEditor } from './TagEditor';

interface TagSectionProps {
  title: string;
  itemIds: readonly string[];
  suggestions: readonly TagSuggestion[];
}

export function TagSection({ title, itemIds, suggestions }: TagSectionProps): ReactElement {
  const navigation = useAppNavigation();
  const { offerUndo } = useUndo();
  const editor = useTagEditor(itemIds, offerUndo);

  function showTaggedItems(tag: Tag): void {
    filterByOnlyTag(tag.id);
    navigation.popTo('Tabs', { screen: 'Workspace' });
  }

  return (
    <Section title={title}>
      <Column padding={SCREEN_PADDING} paddingBottom={4}>
        <TagEditor editor={editor} maxLineCount={LIMITS.tagsPerItem + 1} onTagPress={showTaggedItems} />
        <SuggestionChips itemIds={itemIds} suggestions={suggestions} onChange={offerUndo} />
      </Column>
    </Section>
  );
}
