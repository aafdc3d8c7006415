import type { NewClaim } from '@outgrown/rules/api/claims';
import type { Claim, Order, Shipment } from '@outgrown/rules/api/orders';
import { useQuery, useQueryClient, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { api } from '../services/api';
import { queryKeys } from '../services/queryKeys';
import { useAction, type Action } from './useAction';

interface Bodies {
  ship: Shipment;
  review: { stars: number };
  receive: void;
  complete: void;
  cancel: void;
}

export const orderKey = (id: string): QueryKey => [...queryKeys.orders, 'one', id];
const pathOf = (id: string): string => `/orders/${encodeURIComponent(id)}`;

export const useOrder = (id: string): UseQueryResult<Order> =>
  useQuery({ queryKey: orderKey(id), queryFn: ({ signal }) => api.get<Order>(pathOf(id), { signal }) });

export function useOrderAction<Name extends keyof Bodies>(id: string, name: Name): Action<Order, Bodies[Name]> {
  const client = useQueryClient();
  return useAction({
    run: (body: Bodies[Name]) => api.post<Order>(`${pathOf(id)}/${name}`, body ?? {}),
    onSuccess: order => client.setQueryData(orderKey(id), order),
    refreshes: [queryKeys.orders, queryKeys.payouts, queryKeys.myListings, queryKeys.listing],
    inlineError: true,
  });
}

export const useFileClaim = (): Action<Claim, NewClaim> =>
  useAction({
    run: (claim: NewClaim, options) => api.post<Claim>('/claims', claim, options),
    refreshes: [queryKeys.orders],
    inlineError: true,
  });
