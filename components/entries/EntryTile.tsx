// The small picture of a row: a thumbnail, a domain's initial, a kind's icon, or a bundle's stack.
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { KIND_APPEARANCES } from '../../constants/itemKinds';
import { TILE_SIZE } from '../../constants/layout';
import { type Entry, type Item, TAG_COLORS, type TagColor } from '../../core/models';
import { getDomain } from '../../core/text/urls';
import { useThumbnailUri } from '../../hooks/useItem';
import { usePalette, useTagColors } from '../../hooks/usePalette';
import { Icon } from '../Icon';
import { Column, Row } from '../Stack';
import { Text } from '../Text';

const STACK_OFFSET = 5;

function getDomainColor(domain: string): TagColor {
  const codeSum = [...domain].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return TAG_COLORS[codeSum % TAG_COLORS.length] ?? 'gray';
}

export function ItemTile({ item, size = TILE_SIZE }: { item: Item; size?: number }): ReactElement {
  const thumbnailUri = useThumbnailUri(item);
  const palette = usePalette();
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
        style={{ ...frame, backgroundColor: palette.input, borderWidth: 1, borderColor: palette.separator }}
      />
    );
  }
  return (
    <Row {...frame} justifyContent="center" backgroundColor={fill} aria-hidden>
      {domain === null ? (
        <Icon name={icon} size={Math.round(size * 0.46)} tint={text} />
      ) : (
        <Text
          variant="strong"
          color={text}
          fontSize={Math.round(size * 0.43)}
          lineHeight={size}
          maxFontSizeMultiplier={1}
        >
          {[...domain][0]?.toUpperCase()}
        </Text>
      )}
    </Row>
  );
}

export function EntryTile({ entry }: { entry: Entry }): ReactElement {
  if (entry.type === 'item') return <ItemTile item={entry.item} />;
  const backToFront = [...entry.bundle.previewMembers].reverse();
  const layerSize = TILE_SIZE - STACK_OFFSET * (backToFront.length - 1);
  return (
    <Column width={TILE_SIZE} height={TILE_SIZE}>
      {backToFront.map((member, index) => (
        <Column
          key={index}
          position="absolute"
          top={index * STACK_OFFSET}
          right={index * STACK_OFFSET}
          borderRadius={8}
          borderWidth={1}
          borderColor="$outline"
          overflow="hidden"
        >
          <ItemTile item={member} size={layerSize - 2} />
        </Column>
      ))}
    </Column>
  );
}
