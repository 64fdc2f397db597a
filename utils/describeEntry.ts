// The words and tags that a row shows for an item or a bundle.
import { KIND_APPEARANCES } from '../constants/itemKinds';
import type { Bundle, Entry, Item, Tag } from '../core/models';
import { getDomain } from '../core/text/urls';
import { formatCount } from './formatCount';

/** A link's domain, another file's extension, or the kind. */
export function getTypeLabel({ kind, uri }: Pick<Item, 'kind' | 'uri'>): string {
  if (kind === 'link') return getDomain(uri);
  return (kind === 'file' ? uri.split('.')[1]?.toUpperCase() : undefined) ?? KIND_APPEARANCES[kind].label;
}

interface EntryDescription extends Pick<Item | Bundle, 'title' | 'status' | 'createdAt' | 'suggestions'> {
  typeLabel: string;
  tags: readonly Tag[];
  duplicateItemIds: readonly string[];
}

export function describeEntry(entry: Entry): EntryDescription {
  if (entry.type === 'item') {
    const { item } = entry;
    return {
      ...item,
      typeLabel: getTypeLabel(item),
      duplicateItemIds: item.duplicateOfId === null ? [] : [item.id],
    };
  }
  const { bundle } = entry;
  return {
    ...bundle,
    typeLabel: formatCount(bundle.memberIds.length, 'item'),
    tags: bundle.sharedTags,
    duplicateItemIds: bundle.duplicateMemberIds,
  };
}
