// The content of a dense row: tile, title and date; type and one line of tags; then where a search matched.
import { memo, type ReactElement } from 'react';
import { PixelRatio } from 'react-native';
import { SCREEN_PADDING, TILE_SIZE } from '../../constants/layout';
import type { Entry } from '../../core/models';
import { type HighlightTerm, highlightText } from '../../core/text/highlight';
import { describeEntry } from '../../utils/describeEntry';
import { countFittingChips, estimateTextWidth } from '../../utils/fitChips';
import { formatRelativeDate } from '../../utils/formatDate';
import { HighlightedText } from '../HighlightedText';
import { Icon } from '../Icon';
import { Column, Row } from '../Stack';
import { TagLabel } from '../tags/TagLabel';
import { Text } from '../Text';
import { EntryTile } from './EntryTile';

const TILE_GAP = 10;
const MAX_TYPE_LABEL_WIDTH = 140;
/** Where a row's text starts. */
export const ROW_TEXT_INSET = SCREEN_PADDING + TILE_SIZE + TILE_GAP;

interface EntryRowProps {
  entry: Entry;
  width: number;
  terms?: readonly HighlightTerm[];
  /** True marks a queued entry, for lists that mix the queue with the library. */
  showsStatus?: boolean;
}

export const EntryRow = memo(function EntryRow({
  entry,
  width,
  terms = [],
  showsStatus,
}: EntryRowProps): ReactElement {
  const { title, typeLabel, tags, createdAt, status } = describeEntry(entry);
  const lineWidth = (width - ROW_TEXT_INSET - SCREEN_PADDING) / PixelRatio.getFontScale();
  const chipCount = countFittingChips(
    tags.map(({ name }) => name),
    lineWidth - Math.min(MAX_TYPE_LABEL_WIDTH, estimateTextWidth(typeLabel)),
  );
  const bundleTitle = entry.type === 'item' && terms.length > 0 ? entry.item.bundleTitle : null;
  return (
    <Row
      alignItems="flex-start"
      gap={TILE_GAP}
      paddingHorizontal={SCREEN_PADDING}
      paddingVertical={8}
      userSelect="none"
    >
      <EntryTile entry={entry} />
      <Column flex={1} gap={2}>
        <Row gap={8}>
          <Text testID="entry-title" variant="strong" flex={1} numberOfLines={1}>
            {terms.length > 0 ? <HighlightedText segments={highlightText(title, terms)} /> : title}
          </Text>
          {showsStatus && status === 'queued' && (
            <Text variant="chip" color="$accentText">
              In queue
            </Text>
          )}
          <Text variant="meta">{formatRelativeDate(createdAt)}</Text>
        </Row>
        <Row gap={4} minHeight={20}>
          <Text
            variant="meta"
            numberOfLines={1}
            marginRight={2}
            flexShrink={0}
            maxWidth={tags.length > 0 ? MAX_TYPE_LABEL_WIDTH : '100%'}
          >
            {typeLabel}
          </Text>
          {tags.slice(0, chipCount).map((tag, index) => (
            <TagLabel key={index} tag={tag} />
          ))}
          {tags.length > chipCount && (
            <Text variant="meta" flexShrink={0}>{`+${tags.length - chipCount}`}</Text>
          )}
        </Row>
        {entry.type === 'item' && entry.snippet && (
          <Text variant="meta" numberOfLines={1}>
            <HighlightedText segments={entry.snippet} />
          </Text>
        )}
        {bundleTitle !== null && (
          <Row gap={4}>
            <Icon name="albums-outline" size={13} color="secondaryText" />
            <Text variant="meta" flex={1} numberOfLines={1}>
              {bundleTitle}
            </Text>
          </Row>
        )}
      </Column>
    </Row>
  );
});
