import { createHash, randomBytes, randomUUID } from 'node:crypto';
import type { Address, NewAddress } from '@outgrown/rules/api/accounts';
import { type Answer, bodyOf, type Reachable } from './callApi';

export interface Login {
  email: string;
  password: string;
}

export interface Member extends Login {
  id: string;
  token: string;
  /** A request with this member's token. */
  call(method: string, path: string, body?: unknown, headers?: Record<string, string>): Promise<Answer>;
}

export const newLogin = (): Login => ({ email: `${randomUUID()}@example.com`, password: 'little blue boots' });

/** The query that the app opens a sign-in page with, and the secret that it keeps back. */
export function beginSignIn(changes: Record<string, string> = {}) {
  const verifier = randomBytes(32).toString('base64url');
  const request = {
    response_type: 'code',
    client_id: 'outgrown-app',
    redirect_uri: 'outgrown://signed-in',
    state: randomUUID(),
    code_challenge: createHash('sha256').update(verifier).digest('base64url'),
    code_challenge_method: 'S256',
    ...changes,
  };
  return { ...request, verifier, query: String(new URLSearchParams(request)) };
}

type Door = 'register' | 'authorize';

export const sendLogin = (server: Reachable, door: Door, { email, password }: Login, query = beginSignIn().query) =>
  server.call('POST', `/auth/${door}?${query}`, { body: new URLSearchParams({ email, password }) });

/** Fills in a page's form, and gives the body that `POST /auth/session` then takes. */
export async function earnCode(server: Reachable, door: Door, login: Login) {
  const { query, verifier, redirect_uri } = beginSignIn();
  const answer = await sendLogin(server, door, login, query);
  bodyOf(answer, 303);
  const code = new URL(answer.headers.get('location')!).searchParams.get('code')!;
  return { code, code_verifier: verifier, redirect_uri, adult_guardian: true };
}

async function enter(server: Reachable, door: Door, { email, password }: Login): Promise<Member> {
  const body = await earnCode(server, door, { email, password });
  const { token, user } = bodyOf(await server.call('POST', '/auth/session', { body }), 201);
  return {
    id: user.id,
    token,
    email,
    password,
    call: (method, path, body, headers) => server.call(method, path, { token, body, headers }),
  };
}

export async function signUp(server: Reachable, { name, ...login }: Partial<Login> & { name?: string } = {}) {
  const member = await enter(server, 'register', { ...newLogin(), ...login });
  if (name) bodyOf(await member.call('PATCH', '/me', { display_name: name }), 200);
  return member;
}

export const signIn = (server: Reachable, login: Login) => enter(server, 'authorize', login);

export const HOME_ADDRESS = { name: 'Ann Lee', line1: '12 Elm Street', city: 'Boston', region: 'MA', postal_code: '02134', country: 'US' };

export async function addAddress(server: Reachable, { token }: { token: string }, changes: Partial<NewAddress> = {}): Promise<Address> {
  return bodyOf(await server.call('POST', '/me/addresses', { token, body: { ...HOME_ADDRESS, ...changes } }), 201);
}
