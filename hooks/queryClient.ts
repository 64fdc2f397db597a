// The query cache, kept current by core's events.
import { QueryClient } from '@tanstack/react-query';
import type { EventBus } from '../core/events';
import type { Unsubscribe } from '../core/services';
import { hasShareSession, useCaptures } from './useCaptures';

const JOB_REFRESH_INTERVAL_MS = 400;

/** As a query's `meta`, it has the query refetched as jobs finish. All queries are refetched on a user's change. */
export const FOLLOWS_JOBS = { followsJobs: true };

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The data is local: it is stale only after an event, and reading it again is cheaper than showing old rows.
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}

/** A query whose key has an item's or a bundle's id second is also refetched when a job of that item finishes. */
export function subscribeQueriesToEvents(queryClient: QueryClient, events: EventBus): Unsubscribe {
  let jobRefreshTimer: ReturnType<typeof setTimeout> | undefined;
  let isRefetchDeferred = false;

  function refetchQueries(filters?: Parameters<QueryClient['cancelQueries']>[0]): void {
    // Invalidation alone would reuse a first read that began before the change.
    void queryClient.cancelQueries(filters).then(() => queryClient.invalidateQueries(filters));
  }

  /** During a share only the overlay shows, so the screens' queries wait until it is dismissed. */
  function refetchVisibleQueries(): void {
    isRefetchDeferred = hasShareSession();
    refetchQueries(isRefetchDeferred ? { queryKey: ['tagCompletions'] } : undefined);
  }

  const unsubscribeFromCaptures = useCaptures.subscribe(() => {
    if (isRefetchDeferred && !hasShareSession()) refetchVisibleQueries();
  });
  const unsubscribeFromEvents = events.subscribe((event) => {
    if (event.type !== 'itemProcessed') return refetchVisibleQueries();
    const changedIds = [event.itemId, event.bundleId ?? event.itemId];
    refetchQueries({ predicate: ({ queryKey }) => changedIds.some((id) => id === queryKey[1]) });
    jobRefreshTimer ??= setTimeout(() => {
      jobRefreshTimer = undefined;
      refetchQueries({ predicate: ({ meta }) => meta?.followsJobs === true });
    }, JOB_REFRESH_INTERVAL_MS);
  });
  return () => {
    unsubscribeFromCaptures();
    unsubscribeFromEvents();
  };
}
