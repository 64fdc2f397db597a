// A list of tags for a sheet or a screen, and the row that it usually holds.
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import type { Tag } from '../../core/models';
import { useTagColors } from '../../hooks/usePalette';
import { CheckMark } from '../CheckMark';
import { Icon } from '../Icon';
import { SHEET_PADDING } from '../Sheet';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { Touchable, type TouchableProps } from '../Touchable';

interface TagRowProps extends Pick<TouchableProps, 'onPress' | 'onLongPress'> {
  tag: Tag;
  detail?: string;
  /** Makes the row a checkbox. */
  checkState?: boolean | 'mixed';
  /** A separate control after the row. */
  trailing?: ReactNode;
}

export function TagRow({ tag, detail, checkState, trailing, ...props }: TagRowProps): ReactElement {
  const { fill, text } = useTagColors()[tag.color];
  return (
    <Row paddingRight={trailing ? 6 : 0} backgroundColor={checkState === true ? '$confirm' : undefined}>
      <Touchable
        role={checkState === undefined ? 'button' : 'checkbox'}
        aria-checked={checkState}
        aria-label={detail ? `${tag.name}, ${detail}` : tag.name}
        style={{ flex: 1 }}
        {...props}
      >
        <Row minHeight={48} gap={12} paddingLeft={SHEET_PADDING} paddingRight={trailing ? 4 : SHEET_PADDING}>
          <Row width={28} height={28} justifyContent="center" borderRadius={8} backgroundColor={fill}>
            <Icon name="pricetag" size={13} tint={text} />
          </Row>
          <Text variant="label" flex={1} numberOfLines={2} userSelect="none">
            {tag.name}
          </Text>
          {detail !== undefined && <Text variant="meta">{detail}</Text>}
          {checkState !== undefined && <CheckMark state={checkState} />}
        </Row>
      </Touchable>
      {trailing}
    </Row>
  );
}

interface TagListProps<Value extends Tag> {
  tags: readonly Value[];
  renderTag: (tag: Value) => ReactElement;
  emptyMessage: string;
  /** Identifies the search and the order. When it changes, the list returns to its top. */
  resultKey: string;
}

export function TagList<Value extends Tag>({
  tags,
  renderTag,
  emptyMessage,
  resultKey,
}: TagListProps<Value>): ReactElement {
  const listRef = useRef<FlashListRef<Value>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [resultKey]);
  return (
    <Column flex={1}>
      <FlashList
        ref={listRef}
        data={tags}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => renderTag(item)}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <Column padding={24}>
            <Text color="$secondaryText" textAlign="center">
              {emptyMessage}
            </Text>
          </Column>
        }
      />
    </Column>
  );
}
