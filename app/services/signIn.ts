import type { SessionReply } from '@outgrown/rules/api/accounts';
import { AuthRequest, dismiss, makeRedirectUri } from 'expo-auth-session';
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

async function askForCode(request: AuthRequest): Promise<string | undefined> {
  // Without this check an unreachable server would show as the browser's own error page.
  const reached = api.get('/health', { timeout: 8000 });
  // A browser allows a popup only straight after the tap, so there the check runs beside it.
  if (onWeb) reached.catch(dismiss);
  else await reached;

  const [result] = await Promise.all([request.promptAsync({ authorizationEndpoint: `${serverUrl}/auth/authorize` }), reached]);
  if (result.type === 'error') throw result.error;
  return result.type === 'success' ? result.params.code : undefined;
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
