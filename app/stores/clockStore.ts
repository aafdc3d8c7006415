import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** How far the server's clock is ahead of this device's. Kept, so that deadlines are also right on an offline start. */
export const useClockStore = create(
  persist(() => ({ aheadMs: 0 }), { name: 'outgrown.clock', storage: createJSONStorage(() => AsyncStorage) })
);
