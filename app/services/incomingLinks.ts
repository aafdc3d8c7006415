import { addEventListener, getInitialURL } from 'expo-linking';

// The navigator exists only while someone is signed in, so a link that comes before then waits here.
let waiting: Promise<string | null> | null = getInitialURL();
let follow: ((url: string) => void) | undefined;

const isSignInReturn = (url: string): boolean => /\/signed-in\b/.test(url);

addEventListener('url', ({ url }) => {
  if (isSignInReturn(url)) return;
  if (follow) follow(url);
  else waiting = Promise.resolve(url);
});

export async function takeWaitingLink(): Promise<string | null> {
  const url = await waiting;
  waiting = null;
  return url && !isSignInReturn(url) ? url : null;
}

export function followLinks(listener: (url: string) => void): () => void {
  follow = listener;
  return () => (follow = undefined);
}

export function forgetPlace(): void {
  waiting = null;
}
