// An item's content at a large size: its picture, a PDF's first page, a link's title and domain, or its text.
import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { FLEX_FILL } from '../../constants/layout';
import type { ItemDetail } from '../../core/models';
import { type HighlightTerm, highlightText } from '../../core/text/highlight';
import { truncateText } from '../../core/text/limits';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useItemActions } from '../../hooks/useItemActions';
import { getTypeLabel } from '../../utils/describeEntry';
import { formatBytes } from '../../core/text/byteSizes';
import { Button } from '../Button';
import { HighlightedText } from '../HighlightedText';
import { ItemTile } from '../entries/EntryTile';
import { Icon } from '../Icon';
import { Card, Column, Row } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const EXCERPT_LENGTH = 700;

interface ItemPreviewProps {
  item: ItemDetail;
  /** The height that a tall picture is scaled down to. */
  maxHeight: number;
  terms?: readonly HighlightTerm[];
}

function MissingFileCard({ item }: { item: ItemDetail }): ReactElement {
  const { confirmDeletion } = useItemActions();
  return (
    <Card alignItems="center" gap={6} padding={20}>
      <Icon name="cloud-offline-outline" size={32} color="secondaryText" />
      <Text variant="title">File unavailable</Text>
      <Text color="$secondaryText" textAlign="center" marginBottom={6}>
        It is no longer on this phone. Restoring an export that holds it brings it back.
      </Text>
      <Button
        label="Delete item"
        icon="trash-outline"
        tone="destructive"
        onPress={() => confirmDeletion([item.id], item.title)}
      />
    </Card>
  );
}

/** A link, or a file that has no picture. */
function DocumentCard({ item }: { item: ItemDetail }): ReactElement {
  const { openItem } = useItemActions();
  const isLink = item.kind === 'link';
  const excerpt = truncateText(item.extractedText ?? '', EXCERPT_LENGTH)
    .replace(/\s+/g, ' ')
    .trim();
  return (
    <Touchable role={isLink ? 'link' : 'button'} onPress={() => openItem(item.id)}>
      <Card gap={12} padding={16}>
        <Row gap={12}>
          <ItemTile item={item} size={52} />
          <Column flex={1}>
            <Text variant="title" numberOfLines={3}>
              {item.title}
            </Text>
            <Text variant="meta" numberOfLines={1}>
              {isLink
                ? item.uri.replace(/^https?:\/\/(www\.)?/i, '')
                : `${getTypeLabel(item)} · ${formatBytes(item.sizeBytes ?? 0)}`}
            </Text>
          </Column>
          <Icon name="open-outline" size={18} color="secondaryText" />
        </Row>
        {excerpt !== '' && (
          <Text color="$secondaryText" numberOfLines={5}>
            {excerpt}
          </Text>
        )}
      </Card>
    </Touchable>
  );
}

export function ItemPreview({ item, maxHeight, terms = [] }: ItemPreviewProps): ReactElement {
  const navigation = useAppNavigation();
  const [aspectRatio, setAspectRatio] = useState<number | 'unreadable' | null>(null);
  const { previewUri } = item;
  if (item.isFileMissing) return <MissingFileCard item={item} />;
  if (item.kind === 'text') {
    return (
      <Touchable
        accessibilityHint="Shows the whole text"
        onPress={() => navigation.navigate('ItemText', { itemId: item.id, terms })}
      >
        <Card padding={16} minHeight={96}>
          <Text fontSize={17} lineHeight={25} numberOfLines={12}>
            <HighlightedText
              segments={highlightText(truncateText(item.extractedText ?? '', EXCERPT_LENGTH).trim(), terms)}
            />
          </Text>
        </Card>
      </Touchable>
    );
  }
  if (previewUri === null || aspectRatio === 'unreadable') return <DocumentCard item={item} />;
  return (
    <Touchable
      aria-label="View full screen"
      onPress={() => navigation.navigate('Picture', { uri: previewUri, title: item.title })}
    >
      <Card
        width="100%"
        alignSelf="center"
        {...(aspectRatio === null
          ? { height: maxHeight, backgroundColor: 'transparent' }
          : { aspectRatio, maxWidth: maxHeight * aspectRatio, backgroundColor: '$paper' })}
      >
        <Image
          source={{ uri: previewUri }}
          accessibilityLabel=""
          cachePolicy="memory"
          contentPosition="top"
          style={FLEX_FILL}
          // A scrolling screenshot shows its top instead of shrinking to a sliver.
          onLoad={({ source }) => setAspectRatio(Math.max(0.45, source.width / source.height))}
          onError={() => setAspectRatio('unreadable')}
        />
      </Card>
    </Touchable>
  );
}
