import type { BrowsePage } from '@outgrown/rules/api/browse';
import type { Listing, PairCard } from '@outgrown/rules/api/listings';
import { sizeKey, type Size } from '@outgrown/rules/sizes';
import { useQuery, useQueryClient, type InfiniteData, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { api } from '../services/api';
import { queryKeys } from '../services/queryKeys';

const MORE_PAIRS = 10;

/** A cached copy shows at once, and is read again since the pair may have sold. */
export const useListing = (id: string): UseQueryResult<Listing> =>
  useQuery({
    queryKey: [...queryKeys.listing, id],
    queryFn: ({ signal }) => api.get<Listing>(`/listings/${encodeURIComponent(id)}`, { signal }),
    refetchOnMount: 'always',
  });

/** A pair's card, if a grid has shown it: enough to draw the top of its screen while the rest is read. */
export function useSeenCard(id: string): PairCard | undefined {
  const client = useQueryClient();
  return useMemo(
    () =>
      client
        .getQueriesData<BrowsePage | InfiniteData<BrowsePage>>({ queryKey: queryKeys.browse, type: 'active' })
        .flatMap(([, read]) => (read && 'pages' in read ? read.pages : (read ?? [])))
        .flatMap(page => page.items)
        .find(card => card.id === id),
    [client, id]
  );
}

/** The newest other pairs in a pair's size. */
export function useMoreInSize(pair: Size & { id: string }): PairCard[] {
  const size = sizeKey(pair);
  const { data } = useQuery({
    queryKey: [...queryKeys.browse, 'more', size],
    queryFn: ({ signal }) => api.get<BrowsePage>('/listings', { params: { size, limit: MORE_PAIRS + 1 }, signal }),
  });
  return data?.items.filter(other => other.id !== pair.id).slice(0, MORE_PAIRS) ?? [];
}
