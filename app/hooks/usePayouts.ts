import type { Payout, PayoutAccount } from '@outgrown/rules/api/orders';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '../services/api';
import { queryKeys } from '../services/queryKeys';
import type { Paged } from '../utils/loadable';
import { useAction, type Action } from './useAction';
import { usePagedQuery } from './usePagedQuery';

export const usePayouts = (): Paged<Payout> => usePagedQuery({ queryKey: [...queryKeys.payouts, 'list'], path: '/me/payouts' });

export const usePayoutAccount = (): UseQueryResult<PayoutAccount> =>
  useQuery({
    queryKey: [...queryKeys.payouts, 'account'],
    queryFn: ({ signal }) => api.get<PayoutAccount>('/me/payout-account', { signal }),
  });

export const useSavePayoutAccount = (): Action<PayoutAccount, { holder_name: string }> =>
  useAction({
    run: (account: { holder_name: string }) => api.put<PayoutAccount>('/me/payout-account', account),
    refreshes: [queryKeys.payouts, queryKeys.orders, queryKeys.me],
    inlineError: true,
  });
