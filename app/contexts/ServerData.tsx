import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { watchConnection } from '../services/connection';
import { queryClient } from '../services/queryClient';
import { readCacheOptions } from '../services/readCache';
import { restoreSession } from '../services/session';
import { watchSignOuts } from '../services/signOuts';

/** What was read from disk is shown at once, but it is old and lacks the private fields. */
const refreshRestored = (): void => void queryClient.invalidateQueries();

export function ServerData({ children }: PropsWithChildren): ReactElement {
  useEffect(() => {
    void restoreSession();
    return watchConnection();
  }, []);
  useEffect(watchSignOuts, []);

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={readCacheOptions} onSuccess={refreshRestored}>
      {children}
    </PersistQueryClientProvider>
  );
}
