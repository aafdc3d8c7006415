import { Platform } from 'react-native';
import { useSessionStore, type Session } from '../stores/sessionStore';
import { logFor } from '../utils/log';
import { queryClient } from './queryClient';
import { readCacheOptions } from './readCache';
import { vault } from './vault';

const KEY = 'outgrown.session';
const log = logFor('session');

// A browser's tabs share one storage, so one left on the old account would write its data into the new one's cache.
if (Platform.OS === 'web') window.addEventListener('storage', ({ key }) => key === KEY && location.reload());

export const currentSession = (): Session | null => useSessionStore.getState().session;

export async function restoreSession(): Promise<void> {
  let session: Session | null = null;
  try {
    session = JSON.parse((await vault.getItem(KEY)) ?? 'null') as Session | null;
  } catch {
    log.warn('The saved session could not be read');
  }
  useSessionStore.setState({ restored: true, session });
}

export async function keepSession(session: Session): Promise<void> {
  await vault.setItem(KEY, JSON.stringify(session));
  useSessionStore.setState({ session, expired: false });
}

/** Returns to Welcome, and forgets all that was read on this account's behalf. */
export async function dropSession({ expired }: { expired: boolean }): Promise<void> {
  useSessionStore.setState({ session: null, expired });
  queryClient.clear();
  await Promise.all([vault.removeItem(KEY), readCacheOptions.persister.removeClient()]);
}
