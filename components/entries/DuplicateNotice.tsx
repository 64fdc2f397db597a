// Flags an entry that was saved before, and offers to merge it.
import type { ReactElement } from 'react';
import { useItemActions } from '../../hooks/useItemActions';
import { Notice } from '../Notice';

interface DuplicateNoticeProps {
  duplicateItemIds: readonly string[];
  /** The number of items in the entry. */
  itemCount: number;
}

export function DuplicateNotice({ duplicateItemIds, itemCount }: DuplicateNoticeProps): ReactElement | null {
  const { confirmMerge } = useItemActions();
  if (duplicateItemIds.length === 0) return null;
  const message =
    itemCount === 1
      ? 'Duplicate: already saved'
      : `Duplicates: ${duplicateItemIds.length} of ${itemCount} already saved`;
  return (
    <Notice
      icon="copy-outline"
      tone="chip"
      message={message}
      action={{ label: 'Merge', onPress: () => confirmMerge(duplicateItemIds) }}
    />
  );
}
