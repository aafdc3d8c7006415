import { sql } from 'drizzle-orm';
import { beginSignIn, earnCode, newLogin, sendLogin, signIn, signUp } from '../../tests/support/accounts';
import { useTestServer } from '../../tests/support/TestServer';

const server = useTestServer({ env: { RATE_LIMIT_FACTOR: '1', TRUST_PROXY: '1' } });
const trade = (body: object) => server.call('POST', '/auth/session', { body });
/** The same server, as someone at another network address reaches it through the proxy. */
const from = (address: string) => ({
  url: server.url,
  call: ((method, path, options) =>
    server.call(method, path, { ...options, headers: { 'x-forwarded-for': address } })) as typeof server.call,
});

describe('the sign-in pages', () => {
  it.each(['authorize', 'register'])('/auth/%s is one form that shows only an email and a password', async door => {
    const { status, body, headers } = await server.call('GET', `/auth/${door}?${beginSignIn({ state: '"><b>' }).query}`);
    expect([status, headers.get('cache-control')]).toEqual([200, 'no-store']);
    expect(body.match(/<form/g)).toHaveLength(1);
    expect([...body.matchAll(/<input id="(\w+)"/g)].map(match => match[1])).toEqual(['email', 'password']);
    expect(body).toContain('name="state" value="&quot;&gt;&lt;b&gt;"');
  });

  it('redirects with a code and the state, from the hidden fields that a browser sends', async () => {
    const { query, verifier: _verifier, ...request } = beginSignIn({ redirect_uri: `${server.url}/app/signed-in`, state: 'a b&c' });
    const answer = await server.call('POST', '/auth/register', { body: new URLSearchParams({ ...request, ...newLogin() }) });
    const target = new URL(answer.headers.get('location')!);
    expect([answer.status, target.pathname, target.searchParams.get('state')]).toEqual([303, '/app/signed-in', 'a b&c']);
  });

  it.each<Record<string, string>>([
    { redirect_uri: 'https://elsewhere.example/app/signed-in' },
    { redirect_uri: 'outgrown://signed-in/more' },
    { redirect_uri: 'exp://192.168.1.5:8081/--/signed-in' },
    { code_challenge: '' },
    { code_challenge_method: 'plain' },
    { client_id: 'another' },
    { response_type: 'token' },
  ])('refuses %j with a page and no redirect', async change => {
    const { query } = beginSignIn(change);
    for (const answer of [await server.call('GET', `/auth/authorize?${query}`), await sendLogin(server, 'register', newLogin(), query)]) {
      expect([answer.status, answer.headers.get('location')]).toEqual([400, null]);
      expect(answer.body).toContain('Go back to the app');
    }
  });

  it('names the field at fault and keeps the email', async () => {
    const short = await sendLogin(server, 'register', { email: 'ann@example.com', password: 'nine char' });
    expect(short.status).toBe(400);
    expect(short.body).toContain('The password needs at least 10 characters');
    expect(short.body).toContain('value="ann@example.com"');
    expect(short.body).not.toContain('nine char');
    for (const email of ['ann', '', 'a\0@example.com', 'a@example.com,b@example.com']) {
      expect((await sendLogin(server, 'authorize', { email, password: 'long enough words' })).body).toContain('Enter an email address');
    }
  });

  it('ignores the case and outer spaces of an email, and how an accent in a password was typed', async () => {
    const zoe = await signUp(server, { email: ' Zoe@Example.com ', password: 'caf\u00e9 au lait' });
    expect((await signIn(server, { email: 'zoe@example.COM', password: 'cafe\u0301 au lait' })).id).toBe(zoe.id);
    const again = await sendLogin(server, 'register', { email: 'ZOE@example.com', password: 'some other words' });
    expect([again.status, again.body]).toEqual([409, expect.stringContaining('already has an account')]);
  });

  it('answers a wrong password and an unknown email alike', async () => {
    const { email } = await signUp(server);
    for (const login of [{ email, password: 'not the right one' }, newLogin()]) {
      expect(await sendLogin(server, 'authorize', login)).toMatchObject({ status: 401, body: expect.stringContaining("don't match") });
    }
  });
});

describe('trading a code', () => {
  it('needs the confirmation for a first session only, and keeps the code meanwhile', async () => {
    const login = { ...newLogin(), email: 'margaret@example.com' };
    const body = await earnCode(server, 'register', login);
    for (const adult_guardian of [false, undefined]) {
      const refused = await trade({ ...body, adult_guardian });
      expect([refused.status, Object.keys(refused.body.error.fields)]).toEqual([400, ['adult_guardian']]);
    }
    const first = await trade(body);
    expect(first).toMatchObject({
      status: 201,
      body: { first_sign_in: true, user: { is_support: false, credit_cents: 0, avatar_url: null } },
    });
    expect(first.body.user.display_name).toMatch(/^Parent \d{4}$/);
    const second = await trade({ ...(await earnCode(server, 'authorize', login)), adult_guardian: false });
    expect(second.body).toMatchObject({ first_sign_in: false, user: { id: first.body.user.id } });
  });

  it('works once, even when sent twice at once', async () => {
    const body = await earnCode(server, 'register', newLogin());
    const answers = await Promise.all([trade(body), trade(body)]);
    expect(answers.map(answer => answer.status).sort()).toEqual([201, 400]);
  });

  it.each([{ code_verifier: beginSignIn().verifier }, { code_verifier: '' }, { redirect_uri: 'outgrown://other' }])(
    'spends the code on a wrong %#',
    async change => {
      const body = await earnCode(server, 'register', newLogin());
      expect((await trade({ ...body, ...change })).body.error.code).toBe('invalid_grant');
      expect((await trade(body)).status).toBe(400);
    }
  );

  it('lasts five minutes', async () => {
    const body = await earnCode(server, 'register', newLogin());
    server.clock.advance({ minutes: 5 });
    expect((await trade(body)).status).toBe(400);
  });

  it('stores and logs no password or token', async () => {
    const { token, password, email } = await signUp(server);
    const { rows } = await server.database.sql.execute(sql`select * from identities, sessions where email = ${email}`);
    expect(rows[0]?.password_hash).toMatch(/^\$argon2id\$/);
    for (const secret of [token, password]) expect(JSON.stringify([rows, server.logs])).not.toContain(secret);
  });
});

describe('limits', () => {
  it('allows 10 failed sign-ins in 15 minutes for one account from one address, however fast they come', async () => {
    const [ann, bob] = [await signUp(server), await signUp(server)];
    for (let times = 0; times < 11; times++) await signIn(server, ann);
    const guesses = await Promise.all(
      Array.from({ length: 13 }, () => sendLogin(server, 'authorize', { ...ann, password: 'a wrong guess' }))
    );
    expect(guesses.filter(answer => answer.status === 401)).toHaveLength(10);
    expect(await sendLogin(server, 'authorize', ann)).toMatchObject({ status: 429, body: expect.stringContaining('wait 15 minutes') });

    expect((await sendLogin(server, 'authorize', bob)).status).toBe(303);
    expect((await sendLogin(from('192.0.2.1'), 'authorize', ann)).status).toBe(303);
    server.clock.advance({ minutes: 15 });
    expect((await sendLogin(server, 'authorize', ann)).status).toBe(303);
  });

  it('allows 60 new accounts an hour from one address', async () => {
    const logins = Array.from({ length: 61 }, newLogin);
    const answers = await Promise.all(logins.map(login => sendLogin(from('192.0.2.2'), 'register', login)));
    const refused = answers.filter(answer => answer.status !== 303);
    expect(refused).toMatchObject([{ status: 429, body: expect.stringContaining('60 accounts an hour') }]);
    server.clock.advance({ hours: 1 });
    expect((await sendLogin(from('192.0.2.2'), 'register', logins[answers.indexOf(refused[0]!)]!)).status).toBe(303);
  });
});
