// The tag editor's field: the chosen tags, then the text that finds or creates the next one.
import { type ReactElement, useRef, useState } from 'react';
import { PixelRatio, ScrollView, type ViewStyle } from 'react-native';
import { CONTROL_HEIGHT, CONTROL_RADIUS } from '../../constants/layout';
import type { Tag } from '../../core/models';
import type { TagEditorState } from '../../hooks/useTagEditor';
import { Icon } from '../Icon';
import { Column, Row } from '../Stack';
import { FieldError, Input } from '../TextField';
import { Chip, CHIP_GAP } from './Chip';

const CONTENT_STYLE: ViewStyle = {
  flexDirection: 'row',
  flexWrap: 'wrap',
  columnGap: CHIP_GAP,
  paddingHorizontal: 6,
};

export interface TagInputProps {
  editor: TagEditorState;
  /** What a tap on a chosen tag does. Without it, the tap removes the tag. */
  onTagPress?: (tag: Tag) => void;
  onFocus?: () => void;
  /** Further lines of chosen tags scroll inside the field instead of moving what is around it. */
  maxLineCount?: number;
}

export function TagInput({ editor, onTagPress, onFocus, maxLineCount = 2.5 }: TagInputProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const scrollRef = useRef<ScrollView>(null);
  return (
    <Column gap={4}>
      <Column
        borderRadius={CONTROL_RADIUS + 3}
        borderWidth={1}
        borderColor={isFocused ? '$accent' : '$separator'}
        backgroundColor="$field"
      >
        <ScrollView
          ref={scrollRef}
          nestedScrollEnabled
          keyboardShouldPersistTaps="handled"
          style={{ maxHeight: maxLineCount * CONTROL_HEIGHT * Math.max(1, PixelRatio.getFontScale()) }}
          contentContainerStyle={CONTENT_STYLE}
          onContentSizeChange={() => scrollRef.current?.scrollToEnd({ animated: false })}
        >
          {editor.chosenTags.map((tag) => {
            const removal = { label: `Remove tag ${tag.name}`, onPress: () => editor.toggleTag(tag) };
            return onTagPress ? (
              <Chip
                key={tag.id}
                label={tag.name}
                appearance={tag.color}
                aria-label={`Show items tagged ${tag.name}`}
                onPress={() => onTagPress(tag)}
                removal={removal}
              />
            ) : (
              <Chip
                key={tag.id}
                label={tag.name}
                appearance={tag.color}
                icon="close"
                aria-label={removal.label}
                onPress={removal.onPress}
              />
            );
          })}
          <Row flexGrow={1} flexBasis={96} gap={7} paddingLeft={4}>
            {editor.chosenTags.length === 0 && (
              <Icon name="pricetag-outline" size={16} color="secondaryText" />
            )}
            <Input
              aria-label="Add tags"
              placeholder={editor.chosenTags.length === 0 ? 'Find or create a tag' : 'Add tag'}
              autoCapitalize="none"
              autoCorrect={false}
              enterKeyHint="done"
              // A single-line input would turn the line breaks of a pasted list into spaces.
              multiline
              numberOfLines={1}
              style={{ flex: 1, minWidth: 0, lineHeight: 20, paddingVertical: 12, overflow: 'hidden' }}
              value={editor.text}
              onChangeText={editor.changeText}
              onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Backspace' && editor.removeLastTag()}
              onFocus={() => {
                setIsFocused(true);
                onFocus?.();
              }}
              onBlur={() => setIsFocused(false)}
            />
          </Row>
        </ScrollView>
      </Column>
      <FieldError message={editor.errorMessage} />
    </Column>
  );
}
