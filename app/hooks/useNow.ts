import { useCallback, useSyncExternalStore } from 'react';
import { serverNow } from '../services/serverClock';
import { useClockStore } from '../stores/clockStore';

/** The server's time in milliseconds, in steps of `everyMs`. */
export function useNow(everyMs: number): number {
  const subscribe = useCallback(
    (tick: () => void) => {
      const timer = setInterval(tick, everyMs);
      const unsubscribe = useClockStore.subscribe(tick);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
    [everyMs]
  );
  return useSyncExternalStore(subscribe, () => Math.floor(serverNow() / everyMs) * everyMs);
}
