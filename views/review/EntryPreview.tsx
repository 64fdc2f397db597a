// The large preview of an entry under review: the item itself, or a grid of a bundle's members.
import type { ReactElement } from 'react';
import { ItemTile } from '../../components/entries/EntryTile';
import { ItemPreview } from '../../components/previews/ItemPreview';
import { Card } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { Entry } from '../../core/models';
import { useOpenEntry } from '../../hooks/useAppNavigation';
import { useBundleMembers } from '../../hooks/useEntries';
import { useItem } from '../../hooks/useItem';

const MAX_MEMBER_COUNT = 9;

function BundleGrid({ bundleId }: { bundleId: string }): ReactElement {
  const openEntry = useOpenEntry();
  const members = useBundleMembers(bundleId) ?? [];
  const tileSize = members.length === 3 || members.length > 4 ? 100 : 128;
  return (
    <Card flexDirection="row" flexWrap="wrap" justifyContent="center" gap={12} padding={14}>
      {members.slice(0, MAX_MEMBER_COUNT).map(
        (member) =>
          member.type === 'item' && (
            <Touchable key={member.id} style={{ width: tileSize, gap: 4 }} onPress={() => openEntry(member)}>
              <ItemTile item={member.item} size={tileSize} />
              <Text variant="meta" numberOfLines={1} textAlign="center">
                {member.item.title}
              </Text>
            </Touchable>
          ),
      )}
    </Card>
  );
}

function LoadedItemPreview({
  itemId,
  maxHeight,
}: {
  itemId: string;
  maxHeight: number;
}): ReactElement | null {
  const { data: item } = useItem(itemId);
  return item ? <ItemPreview item={item} maxHeight={maxHeight} /> : null;
}

export function EntryPreview({ entry, maxHeight }: { entry: Entry; maxHeight: number }): ReactElement {
  return entry.type === 'bundle' ? (
    <BundleGrid bundleId={entry.id} />
  ) : (
    <LoadedItemPreview itemId={entry.id} maxHeight={maxHeight} />
  );
}
