import type { NewSizeAlert, SizeAlert, SizeAlertChange } from '@outgrown/rules/api/alerts';
import { LIMITS } from '@outgrown/rules/limits';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { api } from '../services/api';
import { queryKeys } from '../services/queryKeys';
import { covers, type Wish } from '../utils/alertWishes';
import { useAction, type Action } from './useAction';

/** An account's limit fits in one page. */
const readSizeAlerts = async (signal?: AbortSignal): Promise<SizeAlert[]> =>
  (await api.get<{ items: SizeAlert[] }>('/size-alerts', { params: { limit: LIMITS.savedSizes }, signal })).items;

export const useSizeAlerts = (): UseQueryResult<SizeAlert[]> =>
  useQuery({ queryKey: queryKeys.sizeAlerts, queryFn: ({ signal }) => readSizeAlerts(signal) });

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

export function useDeleteSizeAlert(): Action<void, string> {
  const client = useQueryClient();
  return useAction({
    run: (id: string) => api.delete(`/size-alerts/${id}`),
    onSuccess: (_, id) => client.setQueryData<SizeAlert[]>(queryKeys.sizeAlerts, all => all?.filter(alert => alert.id !== id)),
    refreshes: [queryKeys.sizeAlerts],
    inlineError: true,
  });
}

/** Sees that an alert is on for each wish: it switches on a saved size that covers it, or else saves a new one. */
export function useAlertFor(): Action<void, Wish[]> {
  return useAction({
    run: async (wishes: Wish[]) => {
      // Read afresh, so that a retry after a failure half-way adds nothing twice.
      const saved = await readSizeAlerts();
      for (const wish of wishes) {
        const covering = saved.filter(alert => covers(alert, wish));
        if (!covering[0]) await api.post('/size-alerts', wish);
        else if (!covering.some(alert => alert.enabled)) await api.patch(`/size-alerts/${covering[0].id}`, { enabled: true });
      }
    },
    refreshes: [queryKeys.sizeAlerts],
  });
}
