import { HOME_ADDRESS, newLogin, sendLogin, signUp } from '../../tests/support/accounts';
import { makeHistory } from '../../tests/support/history';
import { uploadPhoto } from '../../tests/support/photos';
import { type TestServer, useTestServer } from '../../tests/support/TestServer';

const METRICS_TOKEN = 'a-long-operator-secret';

describe('a server', () => {
  const server = useTestServer({ env: { METRICS_TOKEN } });

  test('needs a token for all but sign-in, photos, health and what phones and carriers ask for', async () => {
    const { paths } = (await server.call('GET', '/openapi.json')).body;
    const routes = Object.entries(paths).flatMap(([path, methods]) =>
      Object.keys(methods!).map(method => [method.toUpperCase(), path] as const)
    );
    const guarded = routes.filter(
      ([method, path]) => !/^(GET \/(health|media\/|l\/|auth\/|\.well-known)|POST \/(auth|carrier)\/)/.test(`${method} ${path}`)
    );
    expect(guarded.length).toBeGreaterThan(30);
    for (const [method, path] of guarded) {
      expect([method, path, (await server.call(method, path, { token: 'unknown' })).status]).toEqual([method, path, 401]);
    }
  });

  test.each([
    [JSON.stringify({ ...HOME_ADDRESS, name: 'x'.repeat(65_536) }), 'application/json', 413, '64 KB'],
    ['{"name": ', 'application/json', 400, "couldn't read"],
    ['name=Ann', 'text/plain', 415, "can't read"],
    [JSON.stringify({ ...HOME_ADDRESS, city: 4 }), 'application/json', 400, 'city'],
    ['', 'application/json', 400, 'name is missing'],
  ])('refuses bad body %# in plain words', async (body, type, status, words) => {
    const ann = await signUp(server);
    const answer = await ann.call('POST', '/me/addresses', body, { 'content-type': type });
    expect([answer.status, answer.body.error.message]).toEqual([status, expect.stringContaining(words)]);
  });

  test('logs a request by its id, and nothing that a person typed', async () => {
    const { buyer } = await makeHistory(server);
    const { headers } = await buyer.call('GET', '/listings?q=maya&limit=0');
    await server.call('GET', '/health');
    expect(server.logs.map(line => JSON.parse(line))).toContainEqual(
      expect.objectContaining({ request_id: headers.get('x-request-id'), route: '/listings', status: 400 })
    );
    for (const secret of [buyer.email, buyer.token, buyer.password, 'maya', 'Maya', 'Elm Street'])
      expect(server.logs.join('')).not.toContain(secret);
  });

  test('shows the operator, and no one else, the money owed and the oldest open claim', async () => {
    const scrape = (token?: string) => server.call('GET', '/metrics', { token });
    const owed = async () => Number(/^outgrown_owed_cents{kind="payout"} (\d+)/m.exec((await scrape(METRICS_TOKEN)).body)![1]);
    const before = await owed();
    const { seller } = await makeHistory(server);
    server.clock.advance({ hours: 1 });
    expect(await owed()).toBe(before + 3600);
    expect((await scrape(METRICS_TOKEN)).body).toMatch(/^outgrown_oldest_open_claim_seconds 360\d/m);
    expect([(await scrape()).status, (await scrape(seller.token)).status]).toEqual([401, 401]);
  });

  test('keeps its pages out of frames, and lets the sign-in popup return', async () => {
    const { headers } = await server.call('GET', '/');
    expect(headers.get('content-security-policy')).toMatch(/frame-ancestors 'none'.*form-action 'self' \S+ outgrown:$/);
    expect(headers.has('cross-origin-opener-policy')).toBe(false);
  });
});

/** Whether ten failed sign-ins from one forwarded address also shut out another. */
async function sharesOneLimit(server: TestServer) {
  const { email } = await signUp(server);
  const from = (address: string) => ({
    url: server.url,
    call: ((method, path, options) =>
      server.call(method, path, { ...options, headers: { 'x-forwarded-for': address } })) as TestServer['call'],
  });
  for (let n = 0; n < 10; n++) await sendLogin(from('192.0.2.1'), 'authorize', { email, password: newLogin().email });
  return (await sendLogin(from('192.0.2.2'), 'authorize', { email, password: newLogin().email })).status === 429;
}

describe('with default settings', () => {
  const server = useTestServer({ env: { RATE_LIMIT_FACTOR: '1' } });

  test('an account has 1,200 requests a minute, photo downloads aside', async () => {
    const [ann, bob] = [await signUp(server), await signUp(server)];
    const photo = await uploadPhoto(server, ann);
    for (let n = 1; n < 1200; n++) expect((await ann.call('GET', '/listings')).status).toBe(200);
    const refused = await ann.call('GET', '/me');
    expect([refused.status, refused.body.error.message, refused.headers.has('retry-after')]).toEqual([
      429,
      expect.stringContaining('1,200'),
      true,
    ]);
    expect([(await ann.call('GET', `/media/${photo}`)).status, (await bob.call('GET', '/me')).status]).toEqual([200, 200]);
    server.clock.advance({ minutes: 1 });
    expect((await ann.call('GET', '/me')).status).toBe(200);
  });

  test('a forwarded address is ignored', async () => expect(await sharesOneLimit(server)).toBe(true));

  test('there are no metrics', async () => expect((await server.call('GET', '/metrics', { token: 'undefined' })).status).toBe(401));
});

describe('with TRUST_PROXY', () => {
  const server = useTestServer({ env: { TRUST_PROXY: '1' } });

  test('a forwarded address is believed', async () => expect(await sharesOneLimit(server)).toBe(false));
});
