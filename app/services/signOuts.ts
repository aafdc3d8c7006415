import { onlineManager } from '@tanstack/react-query';
import { ApiError } from '../utils/ApiError';
import { logFor } from '../utils/log';
import { api } from './api';
import { vault } from './vault';

/** Tokens of sessions that have ended on this device, though the server has not heard. They are kept only to tell it. */
const KEY = 'outgrown.signOuts';
const PATIENCE_MS = 4000;
const log = logFor('session');

const untold = async (): Promise<string[]> => JSON.parse((await vault.getItem(KEY)) ?? '[]') as string[];

/** Gives whether the session is now over on the server too. */
const tellServer = (token: string): Promise<boolean> =>
  api.delete('/auth/session', { token, timeout: PATIENCE_MS }).then(
    () => true,
    (error: unknown) => error instanceof ApiError && error.status === 401
  );

/** Ends a session on the server now or, failing that, as soon as it can be reached. */
export async function endSession(token: string): Promise<void> {
  if (!(await tellServer(token))) await vault.setItem(KEY, JSON.stringify([...(await untold()), token]));
}

async function finishSignOuts(): Promise<void> {
  for (const token of await untold()) {
    if (!(await tellServer(token))) continue;
    const others = (await untold()).filter(other => other !== token);
    await (others.length > 0 ? vault.setItem(KEY, JSON.stringify(others)) : vault.removeItem(KEY));
  }
}

/** Finishes them at launch and at each reconnection. Returns how to stop. */
export function watchSignOuts(): () => void {
  const finish = (): void => void finishSignOuts().catch(() => log.warn('An earlier sign-out could not be read'));
  finish();
  return onlineManager.subscribe(online => online && finish());
}
