import type { BrowsePage, PairCounts, SearchChip, WayOut } from '@outgrown/rules/api/browse';
import type { PairCard } from '@outgrown/rules/api/listings';
import { useFocusEffect } from '@react-navigation/native';
import { hashKey, keepPreviousData, useInfiniteQuery, useQueryClient, type InfiniteData } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo, useRef } from 'react';
import { api } from '../services/api';
import { queryKeys } from '../services/queryKeys';
import { requestOf, type Choices } from '../utils/choices';
import type { Paged } from '../utils/loadable';
import { pagedOf } from './usePagedQuery';

export interface PairResults extends Paged<PairCard> {
  /** Differs for each set of choices that asks for other pairs. */
  request: string;
  /** These are still the last choices' results. */
  outdated: boolean;
  counts: PairCounts | undefined;
  understood: SearchChip[];
  waysOut: WayOut[];
}

/** The first page is small, to show soon. Each later one redraws the screen mid-scroll, so they are few. */
const LATER_PAGE = 96;

type Pages = InfiniteData<BrowsePage, string | null>;

/** Refreshing reads every loaded page again, and would move the pairs under a parent who has scrolled far. */
const isShort = ({ state }: { state: { data?: unknown } }): boolean => (state.data as Pages | undefined)?.pages.length === 1;

/** The pairs that match, with the first page's counts. Each set of choices has its own key, so a slow reply cannot replace a newer one. */
export function usePairResults(choices: Choices): PairResults {
  const client = useQueryClient();
  const params = requestOf(choices);
  const queryKey = [...queryKeys.browse, 'results', params];
  const request = hashKey(queryKey);

  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam: cursor, signal }) =>
      api.get<BrowsePage>('/listings', { params: { ...params, ...(cursor ? { cursor, limit: LATER_PAGE } : { counts: true }) }, signal }),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.next_cursor,
    placeholderData: keepPreviousData,
    refetchOnWindowFocus: isShort,
  });

  const keepFirstPage = useCallback(() => {
    const cached = client.getQueryCache().get<BrowsePage, Error, Pages>(request);
    const data = cached?.state.data;
    if (data && data.pages.length > 1) cached.setState({ data: { pages: data.pages.slice(0, 1), pageParams: [null] } });
  }, [client, request]);

  // Coming back to these choices then costs one request, however far they were scrolled. The other tab may still be showing them.
  useEffect(
    () => () => {
      if (!client.getQueryCache().get(request)?.isActive()) keepFirstPage();
    },
    [client, request, keepFirstPage]
  );

  const shown = useRef(request);
  useEffect(() => {
    shown.current = request;
  });
  useFocusEffect(
    useCallback(() => {
      const predicate = (cached: { queryHash: string; state: object }): boolean => cached.queryHash === shown.current && isShort(cached);
      void client.refetchQueries({ predicate, stale: true }, { cancelRefetch: false });
    }, [client])
  );

  // Offline, new results are not on their way, and the old ones would pass for them.
  const pages = query.isPlaceholderData && query.isPaused ? undefined : query.data?.pages;
  // A pair whose price is edited between two pages can be on both.
  const pairs = useMemo(() => pages && [...new Map(pages.flatMap(page => page.items).map(pair => [pair.id, pair])).values()], [pages]);

  return {
    ...pagedOf(query, pairs),
    refetch: () => {
      keepFirstPage();
      return query.refetch();
    },
    request,
    outdated: query.isPlaceholderData,
    counts: pages?.[0]?.counts,
    understood: pages?.[0]?.understood ?? [],
    waysOut: pages?.[0]?.ways_out ?? [],
  };
}
