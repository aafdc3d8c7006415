/** A browser's storage with this account signed in. */
export function signedInAt(origin: string, { id, token }: { id: string; token: string }) {
  const session = { name: 'outgrown.session', value: JSON.stringify({ token, userId: id, needsOnboarding: false }) };
  return { cookies: [], origins: [{ origin, localStorage: [session] }] };
}
