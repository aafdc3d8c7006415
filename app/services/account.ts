import { forgetDraft } from '../stores/listingDraftStore';
import { api } from './api';
import { forgetPlace } from './incomingLinks';
import { currentSession, dropSession, keepSession } from './session';
import { endSession } from './signOuts';

async function leave(): Promise<void> {
  forgetDraft();
  await dropSession({ expired: false });
  forgetPlace();
}

/** Works offline too, since a parent may be handing the device to someone else. */
export async function signOut(): Promise<void> {
  const session = currentSession();
  if (session) await endSession(session.token);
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
