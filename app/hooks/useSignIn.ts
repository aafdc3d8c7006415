import { isSignInPopup, signIn } from '../services/signIn';
import { useSessionStore } from '../stores/sessionStore';
import { useAction, type Action } from './useAction';

interface SignIn {
  /** Takes the age and guardian confirmation. */
  attempt: Action<void, boolean>;
  /** The server ended the last session. */
  expired: boolean;
  /** This window is only the sign-in popup, about to close. */
  handingOver: boolean;
}

export function useSignIn(): SignIn {
  const attempt = useAction({ run: (adultGuardian: boolean) => signIn(adultGuardian), inlineError: true });
  return { attempt, expired: useSessionStore(state => state.expired), handingOver: isSignInPopup };
}
