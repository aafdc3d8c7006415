import type { Address, AddressChange } from '@outgrown/rules/api/accounts';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { api } from '../services/api';
import { queryKeys } from '../services/queryKeys';
import { useAction, type Action } from './useAction';

const PATH = '/me/addresses';
const refreshes = [queryKeys.addresses];

/** Every address of the account, the default first. */
export const useAddresses = (): UseQueryResult<Address[]> =>
  useQuery({
    queryKey: queryKeys.addresses,
    queryFn: async ({ signal }) => {
      const { items } = await api.get<{ items: Address[] }>(PATH, { params: { limit: 100 }, signal });
      return items.sort((a, b) => Number(b.is_default) - Number(a.is_default));
    },
  });

type AddressEdit = AddressChange & { id?: string };

/** Adds an address, or changes the one whose `id` is given. */
export function useSaveAddress({ inlineError = true } = {}): Action<Address, AddressEdit> {
  const client = useQueryClient();
  return useAction({
    run: ({ id, ...fields }: AddressEdit, options) =>
      id ? api.patch<Address>(`${PATH}/${id}`, fields) : api.post<Address>(PATH, fields, options),
    // In the list at once, so that Checkout can choose it.
    onSuccess: (saved, { id }) =>
      client.setQueryData<Address[]>(queryKeys.addresses, (all = []) =>
        id ? all.map(old => (old.id === id ? saved : old)) : [...all, saved]
      ),
    refreshes,
    inlineError,
  });
}

export const useDeleteAddress = (): Action<void, string> =>
  useAction({ run: (id: string) => api.delete(`${PATH}/${id}`), refreshes, inlineError: true });
