import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { ListingValues } from '../utils/listingForm';

interface ListingDraft {
  /** A session can expire and another person sign in; the draft is only for the one who wrote it. */
  authorId: string;
  values: ListingValues;
}

/** The pair being listed, kept on the device so that a reload or a closed app loses nothing. */
export const useListingDraftStore = create(
  persist<{ draft: ListingDraft | null }>(() => ({ draft: null }), {
    name: 'outgrown.draft',
    storage: createJSONStorage(() => AsyncStorage),
  })
);

export const forgetDraft = (): void => void useListingDraftStore.setState({ draft: null });
