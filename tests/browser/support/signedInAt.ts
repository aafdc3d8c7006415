/** A browser's storage with this account signed in. */
export function signedInAt(
  origin: string,
  { id, token, needsOnboarding = false }: { id: string; token: string; needsOnboarding?: boolean }
) {
  const session = { name: 'outgrown.session', value: JSON.stringify({ token, userId: id, needsOnboarding }) };
  return { cookies: [], origins: [{ origin, localStorage: [session] }] };
}
