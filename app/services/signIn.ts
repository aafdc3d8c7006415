import type { SessionReply } from '@outgrown/rules/api/accounts';
import { onlineManager } from '@tanstack/react-query';
import { AuthRequest, makeRedirectUri } from 'expo-auth-session';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { Platform } from 'react-native';
import { api } from './api';
import { queryClient } from './queryClient';
import { queryKeys } from './queryKeys';
import { serverUrl } from './serverUrl';
import { keepSession } from './session';

const onWeb = Platform.OS === 'web';

/** In a browser the sign-in page is a popup. When it lands back on the app, this hands its code to the window that opened it. */
export const isSignInPopup = onWeb && maybeCompleteAuthSession().type === 'success';

const reachServer = (): Promise<unknown> => api.get('/health', { timeout: 8000 });

async function askForCode(request: AuthRequest): Promise<string | undefined> {
  // An unreachable server would otherwise show as the browser's own error page. But a popup must follow the tap at once,
  // so the web app checks first only when it already suspects as much, and otherwise once the popup is closed.
  if (!onWeb || !onlineManager.isOnline()) await reachServer();
  const result = await request.promptAsync({ authorizationEndpoint: `${serverUrl}/auth/authorize` });
  if (result.type === 'error') throw result.error;
  if (result.type === 'success') return result.params.code;
  await reachServer();
  return undefined;
}

/** Opens the server's sign-in page and starts a session. Closing the page changes nothing. */
export async function signIn(adultGuardian: boolean): Promise<void> {
  const redirectUri = onWeb ? `${serverUrl}/app/signed-in` : makeRedirectUri({ native: 'outgrown://signed-in', path: 'signed-in' });
  const request = new AuthRequest({ clientId: 'outgrown-app', redirectUri });
  const code = await askForCode(request);
  if (!code) return;

  const { token, user, first_sign_in } = await api.post<SessionReply>('/auth/session', {
    code,
    code_verifier: request.codeVerifier,
    redirect_uri: redirectUri,
    adult_guardian: adultGuardian,
  });
  queryClient.clear();
  queryClient.setQueryData(queryKeys.me, user);
  await keepSession({ token, userId: user.id, needsOnboarding: first_sign_in });
}
