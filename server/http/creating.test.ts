import { randomUUID } from 'node:crypto';
import { HOME_ADDRESS, type Member, signUp } from '../../tests/support/accounts';
import { PAIR } from '../../tests/support/deals';
import { makeHistory } from '../../tests/support/history';
import { drawPhoto, photoForm } from '../../tests/support/photos';
import { useTestServer } from '../../tests/support/TestServer';

const server = useTestServer();
const add = (member: Member, key: string, changes = {}) =>
  member.call('POST', '/me/addresses', { ...HOME_ADDRESS, ...changes }, { 'idempotency-key': key });
const addressCount = async (member: Member) => (await member.call('GET', '/me/addresses')).body.items.length;

test('every creating route answers repeats, at once or after a restart, with the one record', async () => {
  const { seller, buyer, listing, offer } = await makeHistory(server);
  const stranger = await signUp(server);
  const creations: [Member, string, unknown][] = [
    [buyer, '/me/addresses', HOME_ADDRESS],
    [buyer, '/size-alerts', { size_system: 'big_kid', size_value: 4 }],
    [seller, '/media', photoForm(await drawPhoto())],
    [seller, '/listings', { ...PAIR, photo_ids: listing.photo_ids }],
    [stranger, '/offers', { listing_id: listing.id, amount_cents: 2000 }],
    [seller, `/offers/${offer.id}/counter`, { amount_cents: 2500 }],
  ];
  for (const [member, path, body] of creations) {
    const headers = { 'idempotency-key': randomUUID() };
    const send = () => member.call('POST', path, body, headers);
    const answers = await Promise.all([send(), send(), send()]);
    await server.restart();
    for (const answer of [...answers, await send()]) expect([path, answer.status, answer.body]).toEqual([path, 201, answers[0].body]);
  }
});

test('a key belongs to one account and one request', async () => {
  const [ann, bob] = [await signUp(server), await signUp(server)];
  expect((await add(ann, 'key')).body.id).not.toBe((await add(bob, 'key')).body.id);
  expect(await add(ann, 'key', { city: 'Salem' })).toMatchObject({ status: 409, body: { error: { code: 'idempotency_key_reused' } } });
  expect((await add(ann, 'k'.repeat(256))).status).toBe(400);
  expect(await addressCount(ann)).toBe(1);
});

test('a refusal does not use up its key, and a day later a key is forgotten', async () => {
  const ann = await signUp(server);
  expect((await add(ann, 'key', { postal_code: '2134' })).status).toBe(400);
  expect((await add(ann, 'key')).status).toBe(201);
  server.clock.advance({ hours: 25 });
  await server.runBackground();
  await add(ann, 'key');
  expect(await addressCount(ann)).toBe(2);
});
