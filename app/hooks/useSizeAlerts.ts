import type { NewSizeAlert, SizeAlert, SizeAlertChange } from '@outgrown/rules/api/alerts';
import { LIMITS } from '@outgrown/rules/limits';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { api } from '../services/api';
import { queryKeys } from '../services/queryKeys';
import { useAction, type Action } from './useAction';

/** Every saved size. An account's limit fits in one page. */
export function useSizeAlerts(): UseQueryResult<SizeAlert[]> {
  return useQuery({
    queryKey: queryKeys.sizeAlerts,
    queryFn: async ({ signal }) =>
      (await api.get<{ items: SizeAlert[] }>('/size-alerts', { params: { limit: LIMITS.savedSizes }, signal })).items,
  });
}

/** With an `id` it changes that saved size; without one it adds a new one. */
export type SizeAlertDraft = (NewSizeAlert & { id?: undefined }) | (SizeAlertChange & { id: string });

export function useSaveSizeAlert({ inlineError = false } = {}): Action<SizeAlert, SizeAlertDraft> {
  const client = useQueryClient();
  return useAction({
    run: ({ id, ...fields }: SizeAlertDraft, options) =>
      id ? api.patch<SizeAlert>(`/size-alerts/${id}`, fields) : api.post<SizeAlert>('/size-alerts', fields, options),
    onSuccess: saved =>
      client.setQueryData<SizeAlert[]>(queryKeys.sizeAlerts, (all = []) =>
        all.some(({ id }) => id === saved.id) ? all.map(alert => (alert.id === saved.id ? saved : alert)) : [...all, saved]
      ),
    refreshes: [queryKeys.sizeAlerts],
    inlineError,
  });
}

export function useDeleteSizeAlert({ inlineError = false } = {}): Action<void, string> {
  const client = useQueryClient();
  return useAction({
    run: (id: string) => api.delete(`/size-alerts/${id}`),
    onSuccess: (_, id) => client.setQueryData<SizeAlert[]>(queryKeys.sizeAlerts, all => all?.filter(alert => alert.id !== id)),
    refreshes: [queryKeys.sizeAlerts],
    inlineError,
  });
}
