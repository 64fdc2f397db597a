// Queries for the numbers around the lists.
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { type ExtractionBacklog, getExtractionBacklog } from '../core/jobs/jobQueue';
import type { EntryFilter } from '../core/models';
import { countQueueEntries, getResultCounts, type ResultCounts } from '../core/search/resultCounts';
import { FOLLOWS_JOBS } from './queryClient';
import { useRuntime } from './useRuntime';

/** The previous counts stay until the next are read, so they carry the filter that they answer. */
export interface FilterCounts extends ResultCounts {
  filter: EntryFilter;
}

/** Pass `isEnabled` once the rows are read, so that counting never delays them. */
export function useResultCounts(filter: EntryFilter, isEnabled: boolean): FilterCounts | undefined {
  const { context } = useRuntime();
  return useQuery({
    queryKey: ['resultCounts', filter],
    queryFn: async ({ signal }) => ({ ...(await getResultCounts(context, filter, signal)), filter }),
    enabled: isEnabled,
    placeholderData: keepPreviousData,
    meta: filter.text.trim() === '' ? undefined : FOLLOWS_JOBS,
  }).data;
}

export function useQueueCount(): number | undefined {
  const { context } = useRuntime();
  return useQuery({ queryKey: ['queueCount'], queryFn: () => countQueueEntries(context) }).data;
}

export function useExtractionBacklog(): ExtractionBacklog {
  const { context } = useRuntime();
  const { data } = useQuery({
    queryKey: ['backlog'],
    queryFn: () => getExtractionBacklog(context),
    meta: FOLLOWS_JOBS,
  });
  return data ?? { fileCount: 0, linkCount: 0 };
}
