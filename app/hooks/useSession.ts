import { useSessionStore } from '../stores/sessionStore';

export type SessionStage = 'restoring' | 'signedOut' | 'onboarding' | 'signedIn';

export const useSessionStage = (): SessionStage =>
  useSessionStore(({ restored, session }) => {
    if (!restored) return 'restoring';
    if (!session) return 'signedOut';
    return session.needsOnboarding ? 'onboarding' : 'signedIn';
  });

/** Known at once, even offline. */
export const useMyId = (): string | undefined => useSessionStore(state => state.session?.userId);
