import { keepPreviousData, useInfiniteQuery, type QueryKey, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { api } from '../services/api';
import type { Paged } from '../utils/loadable';

interface Page<Item> {
  items: Item[];
  next_cursor: string | null;
}

interface PagedQueryOptions {
  queryKey: QueryKey;
  path: string;
  params?: object;
  enabled?: boolean;
  /** Shows the last key's items until the new ones come. */
  keepPrevious?: boolean;
  persist?: boolean;
}

/** Reads a `{ items, next_cursor }` list a page at a time. `data` is every item so far. */
export function usePagedQuery<Item>({ queryKey, path, params, enabled, keepPrevious, persist }: PagedQueryOptions): Paged<Item> {
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) => api.get<Page<Item>>(path, { params: { ...params, cursor: pageParam ?? undefined }, signal }),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.next_cursor,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    enabled,
    meta: { persist },
  });
  const data = useMemo(() => query.data?.pages.flatMap(page => page.items), [query.data]);
  return pagedOf(query, data);
}

export function pagedOf<Item>(query: UseInfiniteQueryResult<unknown>, data: Item[] | undefined): Paged<Item> {
  return {
    data,
    error: query.error,
    isPaused: query.isPaused,
    isFetching: query.isFetching,
    refetch: query.refetch,
    loadingMore: query.isFetchingNextPage,
    moreFailed: query.isFetchNextPageError,
    loadMore: () => {
      if (query.hasNextPage && !query.isFetchingNextPage && !query.isPlaceholderData) void query.fetchNextPage();
    },
  };
}
