import type { OffersWaiting } from '@outgrown/rules/api/offers';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '../services/api';
import { queryKeys } from '../services/queryKeys';

export const useOffersWaiting = (): UseQueryResult<OffersWaiting> =>
  useQuery({ queryKey: [...queryKeys.offers, 'waiting'], queryFn: ({ signal }) => api.get<OffersWaiting>('/offers/waiting', { signal }) });

/** How many offers wait for this user's move. */
export const useOffersBadge = (): number => useOffersWaiting().data?.total ?? 0;
