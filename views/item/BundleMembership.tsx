// The bundle that an item belongs to, and the way out of it.
import type { ReactElement } from 'react';
import { ActionRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Separator } from '../../components/Stack';
import type { Item } from '../../core/models';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useItemActions } from '../../hooks/useItemActions';

export function BundleMembership({
  item: { id, bundleId, bundleTitle },
}: {
  item: Item;
}): ReactElement | null {
  const navigation = useAppNavigation();
  const { confirmUngrouping } = useItemActions();
  if (bundleId === null || bundleTitle === null) return null;
  return (
    <Section title="Bundle">
      <ActionRow
        icon="albums-outline"
        label={bundleTitle}
        onPress={() => navigation.navigate('Bundle', { bundleId }, { pop: true })}
      />
      <Separator />
      <ActionRow
        icon="remove"
        iconFill="input"
        label="Remove from bundle"
        trailing={null}
        onPress={() => confirmUngrouping([id])}
      />
    </Section>
  );
}
