import type { PairCard, SavedIds } from '@outgrown/rules/api/listings';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { api } from '../services/api';
import { queryKeys } from '../services/queryKeys';
import { messageOf } from '../utils/ApiError';
import type { Paged } from '../utils/loadable';
import { showToast } from '../utils/toast';
import { usePagedQuery } from './usePagedQuery';

const IDS_KEY = [...queryKeys.saves, 'ids'];

export interface Hearts {
  savedIds: ReadonlySet<string>;
  setSaved: (id: string, saved: boolean) => void;
}

export const useSavedPairs = (): Paged<PairCard> => usePagedQuery({ queryKey: [...queryKeys.saves, 'list'], path: '/saves' });

/** A heart changes at once, and changes back if the server does not agree. */
export function useHearts(): Hearts {
  const client = useQueryClient();
  const { data } = useQuery({ queryKey: IDS_KEY, queryFn: ({ signal }) => api.get<SavedIds>('/saves/ids', { signal }) });

  const mark = (id: string, saved: boolean): void =>
    void client.setQueryData<SavedIds>(IDS_KEY, known => ({
      listing_ids: [...(known?.listing_ids ?? []).filter(other => other !== id), ...(saved ? [id] : [])],
    }));

  const { mutate } = useMutation({
    mutationKey: queryKeys.saves,
    // Quick taps reach the server in the order that they were made.
    scope: { id: 'saves' },
    mutationFn: ({ id, saved }: { id: string; saved: boolean }) => (saved ? api.put(`/saves/${id}`) : api.delete(`/saves/${id}`)),
    onMutate: async ({ id, saved }) => {
      await client.cancelQueries({ queryKey: IDS_KEY });
      mark(id, saved);
    },
    onError: (error, { id, saved }) => {
      mark(id, !saved);
      showToast({ tone: 'error', message: messageOf(error) });
    },
    onSettled: () => {
      if (client.isMutating({ mutationKey: queryKeys.saves }) === 1) void client.invalidateQueries({ queryKey: queryKeys.saves });
    },
  });

  return {
    savedIds: useMemo(() => new Set(data?.listing_ids), [data]),
    setSaved: useCallback((id, saved) => mutate({ id, saved }), [mutate]),
  };
}
