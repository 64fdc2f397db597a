// The content of a dense row: tile, title and date; type and one line of tags; then where a search matched.
import { memo, type ReactElement, type ReactNode } from 'react';
import { PixelRatio, Text, View } from 'react-native';
import { TEXT_STYLES } from '../../constants/fonts';
import { SCREEN_PADDING, TILE_SIZE } from '../../constants/layout';
import type { Entry, TextSegment } from '../../core/models';
import { type HighlightTerm, highlightText } from '../../core/text/highlight';
import { createStyleHook } from '../../hooks/createStyleHook';
import { useRelativeDate } from '../../hooks/useRelativeDate';
import { describeEntry } from '../../utils/describeEntry';
import { countFittingChips, estimateTextWidth } from '../../utils/fitChips';
import { Icon } from '../Icon';
import { TagLabel } from '../tags/TagLabel';
import { EntryTile } from './EntryTile';

const TILE_GAP = 10;
const MAX_TYPE_LABEL_WIDTH = 140;
/** Where a row's text starts. */
export const ROW_TEXT_INSET = SCREEN_PADDING + TILE_SIZE + TILE_GAP;

const useStyles = createStyleHook((palette) => {
  const line = { flexDirection: 'row', alignItems: 'center', gap: 4 } as const;
  const meta = { ...TEXT_STYLES.meta, color: palette.secondaryText, flexShrink: 0 };
  return {
    row: {
      flexDirection: 'row',
      alignItems: 'flex-start',
      gap: TILE_GAP,
      paddingHorizontal: SCREEN_PADDING,
      paddingVertical: 8,
      userSelect: 'none',
    },
    lines: { flex: 1, gap: 2 },
    titleLine: { ...line, gap: 8 },
    tagLine: { ...line, minHeight: 20 },
    bundleLine: line,
    title: { ...TEXT_STYLES.strong, color: palette.text, flex: 1 },
    status: { ...TEXT_STYLES.chip, color: palette.accentText },
    meta,
    // A positioned match would be painted over the line's ellipsis.
    match: { position: 'static', backgroundColor: palette.prominent, color: palette.text },
    typeLabel: { ...meta, maxWidth: '100%' },
    typeLabelBeforeTags: { ...meta, maxWidth: MAX_TYPE_LABEL_WIDTH, marginRight: 2 },
    bundleTitle: { ...meta, flexShrink: 1 },
  };
});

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
  const styles = useStyles();
  const { title, typeLabel, tags, createdAt, status } = describeEntry(entry);
  const relativeDate = useRelativeDate(createdAt);
  const lineWidth = (width - ROW_TEXT_INSET - SCREEN_PADDING) / PixelRatio.getFontScale();
  const chipCount = countFittingChips(
    tags.map(({ name }) => name),
    lineWidth - Math.min(MAX_TYPE_LABEL_WIDTH, estimateTextWidth(typeLabel)),
  );
  const bundleTitle = entry.type === 'item' && terms.length > 0 ? entry.item.bundleTitle : null;
  // Not HighlightedText: in a browser, Tamagui's text would wrap inside React Native's single line.
  const renderSegments = (segments: readonly TextSegment[]): ReactNode =>
    segments.map(({ text, isMatch }, index) =>
      isMatch ? (
        <Text key={index} testID="search-match" style={styles.match}>
          {text}
        </Text>
      ) : (
        text
      ),
    );
  return (
    <View style={styles.row}>
      <EntryTile entry={entry} />
      <View style={styles.lines}>
        <View style={styles.titleLine}>
          <Text testID="entry-title" style={styles.title} numberOfLines={1}>
            {terms.length > 0 ? renderSegments(highlightText(title, terms)) : title}
          </Text>
          {showsStatus && status === 'queued' && <Text style={styles.status}>In queue</Text>}
          <Text style={styles.meta}>{relativeDate}</Text>
        </View>
        <View style={styles.tagLine}>
          <Text style={tags.length > 0 ? styles.typeLabelBeforeTags : styles.typeLabel} numberOfLines={1}>
            {typeLabel}
          </Text>
          {tags.slice(0, chipCount).map((tag, index) => (
            <TagLabel key={index} tag={tag} />
          ))}
          {tags.length > chipCount && <Text style={styles.meta}>{`+${tags.length - chipCount}`}</Text>}
        </View>
        {entry.type === 'item' && entry.snippet && (
          <Text style={styles.meta} numberOfLines={1}>
            {renderSegments(entry.snippet)}
          </Text>
        )}
        {bundleTitle !== null && (
          <View style={styles.bundleLine}>
            <Icon name="albums-outline" size={13} color="secondaryText" />
            <Text style={styles.bundleTitle} numberOfLines={1}>
              {bundleTitle}
            </Text>
          </View>
        )}
      </View>
    </View>
  );
});
