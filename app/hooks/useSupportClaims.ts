import type { Ruling, SupportClaim } from '@outgrown/rules/api/claims';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { api } from '../services/api';
import { queryClient } from '../services/queryClient';
import type { Paged } from '../utils/loadable';
import { useAction, type Action } from './useAction';
import { usePagedQuery } from './usePagedQuery';

const ROOT = ['support'];
const PATH = '/support/claims';

// No live event reaches an agent, so the console asks: for new claims, and for another agent's decisions.
queryClient.setQueryDefaults(ROOT, { refetchInterval: 10_000 });

// Other people's claims are never stored on the agent's computer.
export const useClaimQueue = (): Paged<SupportClaim> => usePagedQuery({ queryKey: [...ROOT, 'queue'], path: PATH, persist: false });

export const useSupportClaim = (id: string): UseQueryResult<SupportClaim> =>
  useQuery({
    queryKey: [...ROOT, 'claim', id],
    queryFn: ({ signal }) => api.get<SupportClaim>(`${PATH}/${encodeURIComponent(id)}`, { signal }),
    meta: { persist: false },
  });

/** `onDecided` runs even if the form has gone by then, as it does once the claim reads as decided. */
export const useDecideClaim = (id: string, onDecided: () => void): Action<SupportClaim, Ruling> =>
  useAction({
    run: (ruling: Ruling) => api.post<SupportClaim>(`${PATH}/${id}/decision`, ruling),
    onSuccess: onDecided,
    refreshes: [ROOT],
    inlineError: true,
  });

function followAddress(changed: () => void): () => void {
  addEventListener('hashchange', changed);
  return () => removeEventListener('hashchange', changed);
}

/** The claim on screen, or '' for the queue. It is kept in the address, so that reloading and Back work. */
export function useOpenedClaim(): [id: string, open: (id: string) => void] {
  return [useSyncExternalStore(followAddress, () => location.hash.slice(1)), id => void (location.hash = id)];
}
