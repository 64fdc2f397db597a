// Queries for single rows, a bundle's members and the queue's order.
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { type Entry, type EntryReference, QUEUE_FILTER } from '../core/models';
import { getEntry, listBundleMembers, listEntryReferences } from '../core/search/listEntries';
import { FOLLOWS_JOBS } from './queryClient';
import { useRuntime } from './useRuntime';

/** The data is null once the item or bundle is gone. */
export function useEntry(entryId: string): UseQueryResult<Entry | null> {
  const { context } = useRuntime();
  return useQuery({ queryKey: ['entry', entryId], queryFn: () => getEntry(context, entryId) });
}

export function useBundleMembers(bundleId: string): Entry[] | undefined {
  const { context } = useRuntime();
  return useQuery({
    queryKey: ['bundleMembers', { bundleId }],
    queryFn: () => listBundleMembers(context, bundleId),
    meta: FOLLOWS_JOBS,
  }).data;
}

export function useQueueReferences(): UseQueryResult<EntryReference[]> {
  const { context } = useRuntime();
  return useQuery({
    queryKey: ['queueReferences'],
    queryFn: () => listEntryReferences(context, QUEUE_FILTER, 'newest'),
  });
}
