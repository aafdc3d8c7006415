import { forgetDraft } from '../stores/listingDraftStore';
import { api } from './api';
import { forgetPlace } from './incomingLinks';
import { currentSession, dropSession, keepSession } from './session';

async function leave(): Promise<void> {
  forgetDraft();
  await dropSession({ expired: false });
  forgetPlace();
}

/** The server must hear of it, or the session would live on there; so offline it is refused like any other write. */
export async function signOut(): Promise<void> {
  await api.delete('/auth/session');
  await leave();
}

export async function deleteAccount(forfeitCredit: boolean): Promise<void> {
  await api.delete('/me', { params: { forfeit_credit: forfeitCredit || undefined } });
  await leave();
}

export async function finishOnboarding(): Promise<void> {
  const session = currentSession();
  if (session) await keepSession({ ...session, needsOnboarding: false });
}
