import { useCallback, useSyncExternalStore } from 'react';
import { forgetDraft, useListingDraftStore as store } from '../stores/listingDraftStore';
import { BLANK_LISTING, type ListingValues } from '../utils/listingForm';
import { useMyId } from './useSession';

interface ListingDraft {
  /** Undefined until the device has been read. */
  values: ListingValues | undefined;
  started: boolean;
  keep: (values: ListingValues) => void;
  forget: () => void;
}

export function useListingDraft(): ListingDraft {
  const authorId = useMyId();
  const ready = useSyncExternalStore(store.persist.onFinishHydration, store.persist.hasHydrated);
  const started = store(({ draft }) => !!draft && draft.authorId === authorId);
  const keep = useCallback(
    (values: ListingValues) => {
      const blank = JSON.stringify({ ...BLANK_LISTING, ...values }) === JSON.stringify(BLANK_LISTING);
      store.setState({ draft: authorId && !blank ? { authorId, values } : null });
    },
    [authorId]
  );

  // Read without subscribing: the form needs it once, and is itself the source of every later change.
  const values = ready ? { ...BLANK_LISTING, ...(started && store.getState().draft?.values) } : undefined;
  return { values, started, keep, forget: forgetDraft };
}
