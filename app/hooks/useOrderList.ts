import type { OrderRole, OrderSummary } from '@outgrown/rules/api/orders';
import { queryKeys } from '../services/queryKeys';
import type { Paged } from '../utils/loadable';
import { usePagedQuery } from './usePagedQuery';

export const useOrderList = (role: OrderRole): Paged<OrderSummary> =>
  usePagedQuery({ queryKey: [...queryKeys.orders, role], path: '/orders', params: { role } });

/** A sale waits only days to be shipped, so these are among the newest, which the first page holds. */
export const useSalesToShip = (): number => useOrderList('selling').data?.filter(({ status }) => status === 'paid').length ?? 0;
