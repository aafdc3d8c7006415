import { sql } from 'drizzle-orm';
import { type Member, signIn, signUp } from '../../tests/support/accounts';
import { eventually } from '../../tests/support/eventually';
import { uploadPhoto } from '../../tests/support/photos';
import { useTestServer } from '../../tests/support/TestServer';

const registered: string[] = [];
const server = useTestServer({
  overrides: { push: local => ({ send: local.send.bind(local), register: async token => void registered.push(token) }) },
});
const statusOf = async (member: Member) => (await member.call('GET', '/me')).status;
const rows = async (query: ReturnType<typeof sql>) => (await server.database.sql.execute(query)).rows;
const pushTokenOf = async ({ id }: Member) => (await rows(sql`select push_token from users where id = ${id}`))[0]?.push_token;

describe('sessions', () => {
  it('lasts 30 days from the last use', async () => {
    const ann = await signUp(server);
    for (let times = 0; times < 2; times++) {
      server.clock.advance({ days: 29, hours: 23 });
      expect(await statusOf(ann)).toBe(200);
    }
    server.clock.advance({ days: 30 });
    expect(await statusOf(ann)).toBe(401);
  });

  it('answers from memory after the first check, which requests that come at once share', async () => {
    const { token, id } = await signUp(server);
    const { sessions } = server.services;
    const first = sessions.authenticate(token);
    expect(sessions.authenticate(token)).toBe(first);
    expect(await first).toBe(id);
    await eventually(() => expect(sessions.authenticate(token)).toBe(id));
  });

  it('ends at sign-out, here and on another server, and leaves other devices signed in', async () => {
    const phone = await signUp(server);
    const tablet = await signIn(server, phone);
    const peer = await server.startPeer();
    const onPeer = async () => (await peer.call('GET', '/me', { token: phone.token })).status;
    expect([await statusOf(phone), await onPeer()]).toEqual([200, 200]);

    expect((await phone.call('DELETE', '/auth/session')).status).toBe(204);
    expect([await statusOf(phone), await statusOf(tablet)]).toEqual([401, 200]);
    await eventually(async () => expect(await onPeer()).toBe(401));
  });

  it('is cleaned up when expired, with old codes and counts', async () => {
    await signUp(server);
    server.clock.advance({ days: 31 });
    const fresh = await signUp(server);
    server.clock.advance({ hours: 2 });
    await server.runBackground();
    expect(await rows(sql`select user_id from sessions`)).toEqual([{ user_id: fresh.id }]);
    expect(await rows(sql`select 1 from sign_in_codes union all select 1 from throttles`)).toEqual([]);
  });
});

describe('PATCH /me', () => {
  it('tidies the name, and changes nothing that is not the user’s to change', async () => {
    const ann = await signUp(server);
    const { body } = await ann.call('PATCH', '/me', { display_name: '  Ann   Lee ', is_support: true, credit_cents: 500 });
    expect(body).toMatchObject({ display_name: 'Ann Lee', is_support: false, credit_cents: 0 });
    expect((await ann.call('PATCH', '/me', {})).body).toEqual(body);
    for (const display_name of [' A ', 'x'.repeat(31)]) {
      expect((await ann.call('PATCH', '/me', { display_name })).body.error.fields).toHaveProperty('display_name');
    }
  });

  it('takes only the user’s own avatar photo, and cleans up the one that it replaces', async () => {
    const [ann, bob] = [await signUp(server), await signUp(server)];
    for (const avatar_id of [await uploadPhoto(server, bob, 'avatar'), await uploadPhoto(server, ann, 'claim')]) {
      expect((await ann.call('PATCH', '/me', { avatar_id })).body.error.fields).toHaveProperty('avatar_id');
    }
    const urls: string[] = [];
    for (let times = 0; times < 2; times++) {
      urls.push((await ann.call('PATCH', '/me', { avatar_id: await uploadPhoto(server, ann, 'avatar') })).body.avatar_url);
    }
    server.clock.advance({ days: 3 });
    await server.runBackground();
    expect(await Promise.all(urls.map(async url => (await server.call('GET', url)).status))).toEqual([404, 200]);
    expect((await ann.call('PATCH', '/me', { avatar_id: null })).body.avatar_url).toBeNull();
  });
});

it('keeps a push token for the last account on the device, until sign-out', async () => {
  const [ann, bob] = [await signUp(server), await signUp(server)];
  for (const member of [ann, bob]) expect((await member.call('PUT', '/me/push-token', { token: 'device-1' })).status).toBe(204);
  expect([await pushTokenOf(ann), await pushTokenOf(bob), registered]).toEqual([null, 'device-1', ['device-1', 'device-1']]);
  await bob.call('DELETE', '/auth/session');
  expect(await pushTokenOf(bob)).toBeNull();
});
