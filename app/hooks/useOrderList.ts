import type { OrderRole, OrderSummary } from '@outgrown/rules/api/orders';
import { queryKeys } from '../services/queryKeys';
import type { Paged } from '../utils/loadable';
import { usePagedQuery } from './usePagedQuery';

export const useOrderList = (role: OrderRole): Paged<OrderSummary> =>
  usePagedQuery({ queryKey: [...queryKeys.orders, role], path: '/orders', params: { role } });
