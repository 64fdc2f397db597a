// A paged list of rows. A finished job updates its own row through `rowUpdates`, without re-rendering the list.
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useLayoutEffect, useMemo, useState } from 'react';
import { createStore, type StoreApi } from 'zustand';
import type { Entry, EntryFilter, SortOrder } from '../core/models';
import { type EntryCursor, getEntry, listEntries, type SearchTerm } from '../core/search/listEntries';
import { FOLLOWS_JOBS } from './queryClient';
import { useRuntime } from './useRuntime';
import { showError } from './useToast';

/** Rows that were read after the list's pages, by entry id. */
export type RowUpdates = StoreApi<Record<string, { entry: Entry; readSequence: number }>>;

export interface EntryListState {
  /** Undefined until the first page is read. After that, the previous result stays until the next is read. */
  entries: Entry[] | undefined;
  terms: readonly SearchTerm[];
  /** Changes when `entries` start to belong to another filter or order. */
  resultKey: string;
  rowUpdates: RowUpdates;
  /** True once `entries` belong to the current filter. */
  isCurrent: boolean;
  isError: boolean;
  loadNextPage(): void;
  reloadPages(): void;
}

const NO_TERMS: readonly SearchTerm[] = [];
let lastReadSequence = 0;

function useRowUpdates(pageReadSequence: number, isEnabled: boolean): RowUpdates {
  const { context } = useRuntime();
  const [rowUpdates] = useState<RowUpdates>(() => createStore(() => ({})));

  useEffect(() => {
    if (!isEnabled) return;
    return context.events.subscribe((event) => {
      if (event.type !== 'itemProcessed') return;
      getEntry(context, event.bundleId ?? event.itemId).then((entry) => {
        if (entry) rowUpdates.setState({ [entry.id]: { entry, readSequence: ++lastReadSequence } });
      }, showError);
    });
  }, [context, isEnabled, rowUpdates]);

  useLayoutEffect(() => {
    const newerUpdates = Object.entries(rowUpdates.getState()).filter(
      ([, update]) => update.readSequence > pageReadSequence,
    );
    rowUpdates.setState(Object.fromEntries(newerUpdates), true);
  }, [pageReadSequence, rowUpdates]);

  return rowUpdates;
}

export function useEntryList(filter: EntryFilter, sortOrder: SortOrder): EntryListState {
  const { context } = useRuntime();
  // With query text, a finished job can add a row, so the whole result is read again.
  const hasText = filter.text.trim() !== '';
  const { data, isPlaceholderData, isError, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: ['entries', filter, sortOrder],
    queryFn: async ({ pageParam, queryKey }) => ({
      ...(await listEntries(context, filter, sortOrder, pageParam)),
      resultKey: JSON.stringify(queryKey),
      readSequence: ++lastReadSequence,
    }),
    initialPageParam: null as EntryCursor | null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    placeholderData: keepPreviousData,
    meta: hasText ? FOLLOWS_JOBS : undefined,
  });
  const firstPage = data?.pages[0];
  return {
    entries: useMemo(() => data?.pages.flatMap((page) => page.entries), [data]),
    terms: firstPage?.terms ?? NO_TERMS,
    resultKey: firstPage?.resultKey ?? '',
    rowUpdates: useRowUpdates(firstPage?.readSequence ?? 0, !hasText),
    isCurrent: data !== undefined && !isPlaceholderData,
    isError,
    loadNextPage: useCallback(() => {
      if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
    }, [hasNextPage, fetchNextPage]),
    reloadPages: () => void refetch(),
  };
}
