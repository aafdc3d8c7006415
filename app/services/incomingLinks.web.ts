// In a browser the address bar holds the link until the navigator reads it.
export const takeWaitingLink = undefined;
export const followLinks = undefined;

/** So that the next person to sign in starts at Home. */
export function forgetPlace(): void {
  if (location.pathname !== '/support') history.replaceState(null, '', '/');
}
