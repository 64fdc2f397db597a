// The small picture of a row: a thumbnail, a domain's initial, a kind's icon, or a bundle's stack.
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { TEXT_STYLES } from '../../constants/fonts';
import { KIND_APPEARANCES } from '../../constants/itemKinds';
import { TILE_SIZE } from '../../constants/layout';
import { type Entry, type Item, TAG_COLORS, type TagColor } from '../../core/models';
import { getDomain } from '../../core/text/urls';
import { createStyleHook } from '../../hooks/createStyleHook';
import { useThumbnailUri } from '../../hooks/useItem';
import { useTagColors } from '../../hooks/usePalette';
import { Icon } from '../Icon';

const STACK_OFFSET = 5;

const useStyles = createStyleHook((palette) => ({
  thumbnail: { backgroundColor: palette.input, borderWidth: 1, borderColor: palette.separator },
  symbol: { alignItems: 'center', justifyContent: 'center' },
  initial: TEXT_STYLES.strong,
  stack: { width: TILE_SIZE, height: TILE_SIZE },
  layer: {
    position: 'absolute',
    borderRadius: 8,
    borderWidth: 1,
    borderColor: palette.outline,
    overflow: 'hidden',
  },
}));

function getDomainColor(domain: string): TagColor {
  const codeSum = [...domain].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return TAG_COLORS[codeSum % TAG_COLORS.length] ?? 'gray';
}

export function ItemTile({ item, size = TILE_SIZE }: { item: Item; size?: number }): ReactElement {
  const thumbnailUri = useThumbnailUri(item);
  const styles = useStyles();
  const domain = item.kind === 'link' ? getDomain(item.uri) : null;
  const { icon, color } = KIND_APPEARANCES[item.kind];
  const { fill, text } = useTagColors()[domain === null ? color : getDomainColor(domain)];
  const frame = { width: size, height: size, borderRadius: Math.min(12, Math.round(size * 0.2)) };
  if (thumbnailUri !== null) {
    return (
      <Image
        source={{ uri: thumbnailUri }}
        recyclingKey={item.id}
        accessibilityLabel=""
        // The memory cache alone, so that deleting an item leaves no copy of its picture on disk.
        cachePolicy="memory"
        contentPosition={item.kind === 'pdf' ? 'top' : 'center'}
        style={[styles.thumbnail, frame]}
      />
    );
  }
  return (
    <View style={[styles.symbol, frame, { backgroundColor: fill }]} aria-hidden>
      {domain === null ? (
        <Icon name={icon} size={Math.round(size * 0.46)} tint={text} />
      ) : (
        <Text
          style={[styles.initial, { color: text, fontSize: Math.round(size * 0.43), lineHeight: size }]}
          maxFontSizeMultiplier={1}
        >
          {[...domain][0]?.toUpperCase()}
        </Text>
      )}
    </View>
  );
}

export function EntryTile({ entry }: { entry: Entry }): ReactElement {
  const styles = useStyles();
  if (entry.type === 'item') return <ItemTile item={entry.item} />;
  const backToFront = [...entry.bundle.previewMembers].reverse();
  const layerSize = TILE_SIZE - STACK_OFFSET * (backToFront.length - 1);
  return (
    <View style={styles.stack}>
      {backToFront.map((member, index) => (
        <View key={index} style={[styles.layer, { top: index * STACK_OFFSET, right: index * STACK_OFFSET }]}>
          <ItemTile item={member} size={layerSize - 2} />
        </View>
      ))}
    </View>
  );
}
