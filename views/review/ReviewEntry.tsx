// One entry under review: its content above, and the tag editor with Skip and Keep within thumb reach.
import { type ReactElement, useState } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { DoubleTapGuard } from '../../components/DoubleTapGuard';
import { DuplicateNotice } from '../../components/entries/DuplicateNotice';
import { BottomBar } from '../../components/Screen';
import { Column } from '../../components/Stack';
import { SuggestionChips } from '../../components/tags/SuggestionChips';
import { TagEditor } from '../../components/tags/TagEditor';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { FLEX_FILL, SCREEN_PADDING, SHORT_SCREEN_HEIGHT } from '../../constants/layout';
import type { Entry, EntryReference } from '../../core/models';
import { useOpenEntry } from '../../hooks/useAppNavigation';
import { useEntry } from '../../hooks/useEntries';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useItemActions } from '../../hooks/useItemActions';
import { useRelativeDate } from '../../hooks/useRelativeDate';
import type { ReviewSession } from '../../hooks/useReviewSession';
import { useTagEditor } from '../../hooks/useTagEditor';
import { describeEntry } from '../../utils/describeEntry';
import { EntryPreview } from './EntryPreview';

const CAPTION_HEIGHT = 96;

function EntryContent({ entry, height }: { entry: Entry; height: number }): ReactElement {
  const openEntry = useOpenEntry();
  const { title, typeLabel, createdAt, duplicateItemIds } = describeEntry(entry);
  const relativeDate = useRelativeDate(createdAt);
  return (
    <>
      <DuplicateNotice duplicateItemIds={duplicateItemIds} itemCount={entry.itemIds.length} />
      <EntryPreview entry={entry} maxHeight={Math.max(120, height - CAPTION_HEIGHT)} />
      <Touchable accessibilityHint="Opens the details" onPress={() => openEntry(entry)}>
        <Text testID="review-title" variant="strong" textAlign="center" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="meta" textAlign="center" numberOfLines={2}>
          {[typeLabel, relativeDate, entry.type === 'item' && entry.item.note].filter(Boolean).join(' · ')}
        </Text>
      </Touchable>
    </>
  );
}

export function ReviewEntry({
  reference,
  session,
}: {
  reference: EntryReference;
  session: ReviewSession;
}): ReactElement {
  const { id, itemIds } = reference;
  const { data: entry } = useEntry(id);
  const editor = useTagEditor(itemIds, session.recordChange);
  const { moveToLibrary } = useItemActions();
  const [contentHeight, setContentHeight] = useState(0);
  const isKeyboardVisible = useIsKeyboardVisible();
  const restingLineCount = useSafeAreaFrame().height < SHORT_SCREEN_HEIGHT ? 2 : 3;

  async function skipEntry(): Promise<void> {
    if ((await editor.submitText()) === null) session.skipEntry(id);
  }

  async function keepEntry(): Promise<void> {
    if ((await editor.submitText()) === null) session.recordChange(await moveToLibrary(itemIds));
  }

  return (
    <>
      <ScrollView
        style={FLEX_FILL}
        contentContainerStyle={{ flexGrow: 1, justifyContent: 'center', gap: 8, padding: SCREEN_PADDING }}
        onLayout={({ nativeEvent }) => setContentHeight(nativeEvent.layout.height)}
      >
        {entry && <EntryContent entry={entry} height={contentHeight} />}
      </ScrollView>
      <Column
        paddingHorizontal={SCREEN_PADDING}
        paddingTop={10}
        backgroundColor="$bar"
        borderTopWidth={1}
        borderColor="$separator"
      >
        {entry && !isKeyboardVisible && (
          <SuggestionChips
            itemIds={itemIds}
            suggestions={describeEntry(entry).suggestions}
            onChange={session.recordChange}
          />
        )}
        <TagEditor editor={editor} lineCount={isKeyboardVisible ? 1 : restingLineCount} hasFixedHeight />
      </Column>
      <Column>
        <BottomBar>
          <Button label="Skip" tone="input" style={FLEX_FILL} onPress={skipEntry} />
          <Button label="Keep" icon="checkmark" tone="confirm" style={{ flex: 2 }} onPress={keepEntry} />
        </BottomBar>
        <DoubleTapGuard />
      </Column>
    </>
  );
}
