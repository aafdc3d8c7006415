import type { Listing, NewListing } from '@outgrown/rules/api/listings';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { api } from '../services/api';
import { queryKeys } from '../services/queryKeys';
import type { Loadable, Paged } from '../utils/loadable';
import { useAction, type Action } from './useAction';
import { usePagedQuery } from './usePagedQuery';

const refreshes = [queryKeys.myListings, queryKeys.browse, queryKeys.offers];

export const useMyListings = (status: Listing['status'] | undefined): Paged<Listing> =>
  usePagedQuery({ queryKey: status ? [...queryKeys.myListings, status] : queryKeys.myListings, path: '/me/listings', params: { status } });

/** A pair read just now, never from the cache: a form filled from an old copy would undo a later edit. */
export const useFreshListing = (id: string): Loadable<Listing> =>
  useQuery({
    queryKey: ['listingToEdit', id],
    queryFn: ({ signal }) => api.get<Listing>(`/me/listings/${id}`, { signal }),
    gcTime: 0,
    staleTime: Infinity,
    meta: { persist: false },
  });

/** Publishes a pair, or with `id` changes that one. */
export function useSaveListing(id?: string): Action<Listing, NewListing> {
  const client = useQueryClient();
  return useAction({
    run: (listing: NewListing, options) =>
      id ? api.patch<Listing>(`/listings/${id}`, listing) : api.post<Listing>('/listings', listing, options),
    onSuccess: saved => client.setQueryData([...queryKeys.listing, saved.id], saved),
    refreshes,
    inlineError: true,
  });
}

export const useRemoveListing = (): Action<void, string> =>
  useAction({ run: (id: string) => api.delete(`/listings/${id}`), refreshes: [...refreshes, queryKeys.listing], inlineError: true });
