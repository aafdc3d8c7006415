import type { Negotiation, NewOffer, Offer } from '@outgrown/rules/api/offers';
import type { OfferAction } from '@outgrown/rules/offers';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { api } from '../services/api';
import { queryKeys } from '../services/queryKeys';
import type { Paged } from '../utils/loadable';
import { groupOffers, type OfferGroup } from '../utils/offerGroups';
import { newestStep } from '../utils/offerWords';
import { useAction, type Action } from './useAction';
import { usePagedQuery } from './usePagedQuery';

export type OfferBox = 'sent' | 'received';
export type OfferAnswer = Exclude<OfferAction, 'counter' | 'pay'>;

const refreshes = [queryKeys.offers, queryKeys.listing, queryKeys.quote, queryKeys.myListings];

export function useOfferGroups(box: OfferBox): Paged<OfferGroup> {
  // Large pages, so that the rival offers on a pair arrive together.
  const offers = usePagedQuery<Offer>({ queryKey: [...queryKeys.offers, box], path: '/offers', params: { box, limit: 100 } });
  const data = useMemo(() => offers.data && groupOffers(offers.data), [offers.data]);
  return { ...offers, data };
}

export const useNegotiation = (offerId: string): UseQueryResult<Negotiation> =>
  useQuery({
    queryKey: [...queryKeys.offers, 'negotiation', offerId],
    queryFn: ({ signal }) => api.get<Negotiation>(`/offers/${encodeURIComponent(offerId)}`, { signal }),
  });

/** The negotiation's newest step, if `offer` is no longer as it was when this was first called. */
export function useOvertaken(offer: Offer): Offer | undefined {
  const { data, isFetchedAfterMount, isError } = useNegotiation(offer.id);
  // What an earlier visit left in the cache may be older than `offer`.
  if (!data || !isFetchedAfterMount || isError) return undefined;
  return data.status === offer.status && data.order_id === offer.order_id ? undefined : newestStep(data);
}

/** Moves on to each new counter, since only a step's own reply says whether a threshold answered it. */
export function useFollowedNegotiation(offerId: string): UseQueryResult<Negotiation> {
  const named = useNegotiation(offerId);
  const newest = useNegotiation(named.data?.history.at(-1)?.id ?? offerId);
  return newest.data ? newest : named;
}

export const useMakeOffer = (onSuccess: (offer: Offer) => void): Action<Offer, NewOffer> =>
  useAction({ run: (offer: NewOffer, options) => api.post<Offer>('/offers', offer, options), onSuccess, refreshes, inlineError: true });

/** Takes the amount in cents. */
export const useCounterOffer = (offerId: string, onSuccess: (counter: Offer) => void): Action<Offer, number> =>
  useAction({
    run: (amount_cents: number, options) => api.post<Offer>(`/offers/${offerId}/counter`, { amount_cents }, options),
    onSuccess,
    refreshes,
    inlineError: true,
  });

export function useAnswerOffer({ id, status }: Offer, answer: OfferAnswer, onSuccess: (offer: Offer) => void): Action<Offer> {
  const params = answer === 'withdraw' ? { if_status: status } : undefined;
  return useAction({
    run: () => api.post<Offer>(`/offers/${id}/${answer}`, undefined, { params }),
    onSuccess,
    refreshes,
    inlineError: true,
  });
}

/** For a seller: the highest offer on their pair that waits for their answer, or else the highest of their counters. */
export function useBestOfferOn(listingId: string, enabled: boolean): Offer | undefined {
  const params = { listing_id: listingId, latest: true, limit: 100 };
  const { data = [] } = usePagedQuery<Offer>({ queryKey: [...queryKeys.offers, 'onPair', listingId], path: '/offers', params, enabled });
  const pending = (enabled && groupOffers(data).find(({ id }) => id === listingId)?.offers) || [];
  return pending.find(({ from_role }) => from_role === 'buyer') ?? pending[0];
}
