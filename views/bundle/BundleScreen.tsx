// Bundle detail: its title, the tags that all members share, and the members.
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useRef } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AutosavedField } from '../../components/AutosavedField';
import { Button, IconButton } from '../../components/Button';
import { DuplicateNotice } from '../../components/entries/DuplicateNotice';
import { MoveToLibraryBar } from '../../components/entries/MoveToLibraryBar';
import { PendingScreen } from '../../components/PendingScreen';
import { Screen, StackHeader } from '../../components/Screen';
import { Card, Column, Row } from '../../components/Stack';
import { TagSection } from '../../components/tags/TagSection';
import { Text } from '../../components/Text';
import { SCREEN_PADDING } from '../../constants/layout';
import type { ScreenProps } from '../../constants/routes';
import type { Bundle, Entry } from '../../core/models';
import { useBundleMembers, useEntry } from '../../hooks/useEntries';
import { useItemActions } from '../../hooks/useItemActions';
import { useScrollToFocusedInput } from '../../hooks/useScrollToFocusedInput';
import { formatCount } from '../../utils/formatCount';
import { formatDateTime } from '../../utils/formatDate';
import { MemberRow } from './MemberRow';

function BundleFields({ bundle }: { bundle: Bundle }): ReactElement {
  const { renameBundle, confirmUngrouping } = useItemActions();
  const { memberIds } = bundle;

  return (
    <Column gap={16}>
      <Card paddingHorizontal={SCREEN_PADDING} paddingTop={2} paddingBottom={10}>
        <AutosavedField
          type="title"
          storedText={bundle.title}
          saveText={(title) => renameBundle(bundle.id, title)}
        />
        <Text variant="meta">{formatDateTime(bundle.createdAt)}</Text>
      </Card>
      <DuplicateNotice duplicateItemIds={bundle.duplicateMemberIds} itemCount={memberIds.length} />
      <TagSection title="Tags on all items" itemIds={memberIds} suggestions={bundle.suggestions} />
      <Row paddingLeft={SCREEN_PADDING} marginTop={-10}>
        <Text variant="chip" color="$secondaryText" role="heading" aria-level={2} flex={1}>
          {formatCount(memberIds.length, 'item')}
        </Text>
        <Button label="Ungroup" tone="plain" onPress={() => confirmUngrouping(memberIds)} />
      </Row>
    </Column>
  );
}

export function BundleScreen({ route }: ScreenProps<'Bundle'>): ReactElement {
  const { bundleId } = route.params;
  const query = useEntry(bundleId);
  const members = useBundleMembers(bundleId) ?? [];
  const { shareItems, confirmDeletion } = useItemActions();
  const { bottom } = useSafeAreaInsets();
  const listRef = useRef<FlashListRef<Entry>>(null);
  useScrollToFocusedInput(() => listRef.current?.getNativeScrollRef());
  if (query.data?.type !== 'bundle') return <PendingScreen title="Bundle" query={query} />;
  const { bundle } = query.data;
  return (
    <Screen key={bundleId}>
      <StackHeader title="Bundle">
        <IconButton
          label="Share all"
          icon="share-outline"
          tone="neutral"
          onPress={() => shareItems(bundle.memberIds)}
        />
        <IconButton
          label="Delete"
          icon="trash-outline"
          tone="destructive"
          onPress={() => confirmDeletion(bundle.memberIds, bundle.title)}
        />
      </StackHeader>
      <FlashList
        ref={listRef}
        data={members}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <MemberRow entry={item} isFirst={index === 0} isLast={index === members.length - 1} />
        )}
        ListHeaderComponent={<BundleFields bundle={bundle} />}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ padding: SCREEN_PADDING, paddingBottom: bottom + 32 }}
      />
      {bundle.status === 'queued' && <MoveToLibraryBar itemIds={bundle.memberIds} label="Move to library" />}
    </Screen>
  );
}
