// Reads one item.
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getThumbnailUri } from '../core/files/locations';
import { getItemDetail } from '../core/items/readItems';
import type { Item, ItemDetail } from '../core/models';
import { useRuntime } from './useRuntime';

/** The data is null once the item is gone. */
export function useItem(itemId: string): UseQueryResult<ItemDetail | null> {
  const { context } = useRuntime();
  return useQuery({ queryKey: ['item', itemId], queryFn: () => getItemDetail(context, itemId) });
}

export function useThumbnailUri({ id, hasThumbnail }: Item): string | null {
  const { files } = useRuntime().services;
  return hasThumbnail ? getThumbnailUri(files, id) : null;
}
