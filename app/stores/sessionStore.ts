import { create } from 'zustand';

export interface Session {
  token: string;
  userId: string;
  needsOnboarding: boolean;
}

interface SessionState {
  /** False until the saved session has been looked for. */
  restored: boolean;
  session: Session | null;
  /** The last session was ended by the server, not by its owner. */
  expired: boolean;
}

export const useSessionStore = create<SessionState>(() => ({ restored: false, session: null, expired: false }));
