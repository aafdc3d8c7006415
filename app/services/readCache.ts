import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData, Query } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import { useSessionStore } from '../stores/sessionStore';
import { ApiError } from '../utils/ApiError';
import { queryKeys } from './queryKeys';

/** Android cannot read back a stored value above 2 MB, and a character can take three bytes. */
const MAX_CHARACTERS = 600_000;
const MAX_PAGES = 2;
const UNSTORED_ROOTS: unknown[] = [...queryKeys.addresses, ...queryKeys.quote];
/** An order's address and a child's name, wherever they appear. */
const PRIVATE_FIELDS = ['ship_to', 'label'];

const withoutPrivate = (field: string, value: unknown): unknown => (PRIVATE_FIELDS.includes(field) ? null : value);

const isPaged = (data: unknown): data is InfiniteData<unknown> => typeof data === 'object' && data !== null && 'pageParams' in data;

const firstPages = (data: unknown): unknown =>
  isPaged(data) ? { pages: data.pages.slice(0, MAX_PAGES), pageParams: data.pageParams.slice(0, MAX_PAGES) } : data;

function worthStoring({ queryKey, meta, state }: Query): boolean {
  if (!useSessionStore.getState().session || meta?.persist === false || UNSTORED_ROOTS.includes(queryKey[0])) return false;
  // The last good answer outlives a failed refresh, unless the server has since refused it.
  return state.data !== undefined && !(state.error instanceof ApiError && state.error.refused);
}

/** Keeps the most recent reads that fit, with searches last so that a long browse cannot push out the orders. */
export function packReads(client: PersistedClient): string {
  const isSearch = (key: readonly unknown[]): number => Number(key[0] === queryKeys.browse[0] || key[0] === queryKeys.listing[0]);
  const wanted = [...client.clientState.queries].sort(
    (a, b) => isSearch(a.queryKey) - isSearch(b.queryKey) || b.state.dataUpdatedAt - a.state.dataUpdatedAt
  );

  const queries = [];
  let room = MAX_CHARACTERS;
  for (const { state, promise: _inFlight, ...query } of wanted) {
    const settled = { ...state, data: firstPages(state.data), status: 'success', error: null, fetchFailureReason: null };
    const kept = { ...query, state: settled };
    room -= JSON.stringify(kept).length;
    if (room < 0) break;
    queries.push(kept);
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } }, withoutPrivate);
}

export const readCacheOptions = {
  persister: createAsyncStoragePersister({ storage: AsyncStorage, key: 'outgrown.reads', serialize: packReads, throttleTime: 500 }),
  maxAge: 30 * 24 * 60 * 60 * 1000,
  dehydrateOptions: { shouldDehydrateQuery: worthStoring, shouldDehydrateMutation: (): boolean => false },
};
