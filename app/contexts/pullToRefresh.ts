import { useState } from 'react';
import { useOnline } from './online';

/** The spinner shows for a pull alone, not for every background read, and not while a read waits for a connection. */
export function usePullToRefresh(read?: () => Promise<unknown>): { refreshing: boolean; onRefresh: () => void } {
  const online = useOnline();
  const [pulled, setPulled] = useState(false);
  const onRefresh = (): void => {
    setPulled(true);
    void read?.().finally(() => setPulled(false));
  };
  return { refreshing: pulled && online, onRefresh };
}
