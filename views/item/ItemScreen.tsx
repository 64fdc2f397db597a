// Item detail: the content first, then its title, tags, note, bundle and text.
import type { ReactElement } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { AutosavedField } from '../../components/AutosavedField';
import { Button, IconButton } from '../../components/Button';
import { DuplicateNotice } from '../../components/entries/DuplicateNotice';
import { MoveToLibraryBar } from '../../components/entries/MoveToLibraryBar';
import { PendingScreen } from '../../components/PendingScreen';
import { ItemPreview } from '../../components/previews/ItemPreview';
import { Screen, ScreenBody, StackHeader } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Card, Column } from '../../components/Stack';
import { TagSection } from '../../components/tags/TagSection';
import { Text } from '../../components/Text';
import { KIND_APPEARANCES } from '../../constants/itemKinds';
import { SCREEN_PADDING } from '../../constants/layout';
import type { ScreenProps } from '../../constants/routes';
import { useItem } from '../../hooks/useItem';
import { useItemActions } from '../../hooks/useItemActions';
import { formatBytes } from '../../core/text/byteSizes';
import { formatDateTime } from '../../utils/formatDate';
import { BundleMembership } from './BundleMembership';
import { ExtractedTextSection } from './ExtractedTextSection';

const PREVIEW_HEIGHT_FRACTION = 0.42;
const NO_TERMS = [] as const;

export function ItemScreen({ route, navigation }: ScreenProps<'Item'>): ReactElement {
  const { itemId, terms = NO_TERMS } = route.params;
  const query = useItem(itemId);
  const actions = useItemActions();
  const { height } = useSafeAreaFrame();
  const item = query.data;
  if (!item) return <PendingScreen title="Item" query={query} />;

  const facts = [
    formatDateTime(item.createdAt),
    item.fileUri !== null && formatBytes(item.sizeBytes ?? 0),
    item.sourceApp && `from ${item.sourceApp}`,
  ];
  // A file can disappear while this screen is open; reading the item again then shows that.
  const runAndRefresh = (action: Promise<void>): Promise<void> => action.finally(() => void query.refetch());
  return (
    <Screen key={itemId}>
      <StackHeader title={KIND_APPEARANCES[item.kind].label}>
        {item.kind !== 'text' && (
          <IconButton
            label="Open"
            icon="open-outline"
            tone="neutral"
            disabled={item.isFileMissing}
            onPress={() => runAndRefresh(actions.openItem(itemId))}
          />
        )}
        <IconButton
          label="Share"
          icon="share-outline"
          tone="neutral"
          disabled={item.isFileMissing}
          onPress={() => runAndRefresh(actions.shareItems([itemId]))}
        />
        <IconButton
          label="Delete"
          icon="trash-outline"
          tone="destructive"
          onPress={() => actions.confirmDeletion([itemId], item.title)}
        />
      </StackHeader>
      <ScreenBody>
        <Column gap={10}>
          <ItemPreview item={item} maxHeight={Math.round(height * PREVIEW_HEIGHT_FRACTION)} terms={terms} />
          {item.barcodes.length > 0 && (
            <Button
              label="Show code"
              icon="barcode-outline"
              tone="prominent"
              onPress={() => navigation.navigate('Barcode', { itemId })}
            />
          )}
          <DuplicateNotice duplicateItemIds={item.duplicateOfId === null ? [] : [itemId]} itemCount={1} />
          <Card paddingHorizontal={SCREEN_PADDING} paddingTop={2} paddingBottom={10}>
            <AutosavedField
              type="title"
              storedText={item.title}
              saveText={(title) => actions.updateItem(itemId, { title })}
            />
            <Text variant="meta">{facts.filter(Boolean).join(' · ')}</Text>
          </Card>
        </Column>
        <TagSection title="Tags" itemIds={[itemId]} suggestions={item.suggestions} />
        <Section title="Note">
          <Column paddingHorizontal={SCREEN_PADDING}>
            <AutosavedField
              type="note"
              storedText={item.note}
              saveText={(note) => actions.updateItem(itemId, { note })}
            />
          </Column>
        </Section>
        <ExtractedTextSection item={item} terms={terms} />
        <BundleMembership item={item} />
      </ScreenBody>
      {item.status === 'queued' && (
        <MoveToLibraryBar
          itemIds={[itemId]}
          label={item.bundleId === null ? 'Move to library' : 'Move bundle to library'}
        />
      )}
    </Screen>
  );
}
