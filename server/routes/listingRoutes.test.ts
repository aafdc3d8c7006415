import { randomUUID } from 'node:crypto';
import { type Member, signUp } from '../../tests/support/accounts';
import { buyPair, listPair, makeOffer, PAIR } from '../../tests/support/deals';
import { uploadPhoto } from '../../tests/support/photos';
import { useTestServer } from '../../tests/support/TestServer';

const server = useTestServer();
let seller: Member, buyer: Member, photo_ids: string[];

beforeAll(async () => {
  seller = await signUp(server, { name: 'Sam' });
  buyer = await signUp(server);
  photo_ids = [await uploadPhoto(server, seller)];
});

const list = (fields = {}) => listPair(server, seller, { photo_ids, ...fields });
const inbox = async (member: Member) => (await member.call('GET', '/notifications')).body.items;

describe('publishing', () => {
  test('a pair is stored tidy, with its defaults, and its brand resolved', async () => {
    const { id } = await list({ title: '  <b>"x"</b>  100% & _ ', brand: 'sketchers' });
    expect((await buyer.call('GET', `/listings/${id}`)).body).toMatchObject({
      title: '<b>"x"</b> 100% & _',
      brand: 'Skechers',
      width: 'regular',
      shoe_type: 'other',
      status: 'active',
      version: 1,
      cover_id: photo_ids[0],
      seller: { id: seller.id, display_name: 'Sam' },
      saved: false,
      standing: { offer: null, held_for_you: false, order_id: null, pending_offers: 0 },
    });
  });

  test('acceptance 3: a pair with no photo is refused', async () => {
    const { status, body } = await seller.call('POST', '/listings', { ...PAIR, photo_ids: [] });
    expect([status, body.error.message]).toEqual([400, 'Add at least one photo']);
  });

  test.each([
    ['price_cents', 499],
    ['price_cents', 50_001],
    ['price_cents', 19.99],
    ['shipping_cents', -1],
    ['shipping_cents', 3001],
    ['size_value', 11],
    ['title', ' a '],
    ['auto_accept_cents', 3001],
    ['photo_ids', [randomUUID()]],
  ])('%s of %j is refused by name, when publishing and when editing', async (field, value) => {
    const { id } = await list();
    const answers = [
      await seller.call('POST', '/listings', { ...PAIR, photo_ids, [field]: value }),
      await seller.call('PATCH', `/listings/${id}`, { [field]: value }),
    ];
    for (const { status, body } of answers) expect([status, Object.keys(body.error.fields)]).toEqual([400, [field]]);
    expect((await seller.call('GET', `/listings/${id}`)).body.version).toBe(1);
  });

  test("another person's photo cannot be used", async () => {
    expect((await buyer.call('POST', '/listings', { ...PAIR, photo_ids })).status).toBe(400);
  });

  test('a repeat under one key lists the pair once', async () => {
    const send = () => seller.call('POST', '/listings', { ...PAIR, photo_ids }, { 'idempotency-key': 'once' });
    const [first, second] = await Promise.all([send(), send()]);
    expect(second.body.id).toBe(first.body.id);
  });

  test('thresholds show to the seller alone, in a listing, a quote or an order', async () => {
    const pair = await list({ auto_accept_cents: 2777, auto_decline_below_cents: 1999 });
    expect(pair).toMatchObject({ auto_accept_cents: 2777, auto_decline_below_cents: 1999 });
    const seen = [
      (await buyer.call('GET', `/listings/${pair.id}`)).body,
      (await buyer.call('GET', `/listings/${pair.id}/quote`)).body,
      await makeOffer(server, buyer, pair.id, 2900),
      await buyPair(server, buyer, pair.id),
    ];
    expect(JSON.stringify(seen)).not.toMatch(/auto/);
  });
});

describe('editing and removing', () => {
  test('the version rises with an edit and with nothing else', async () => {
    const { id } = await list({ description: 'Worn twice', width: 'wide' });
    const offer = await makeOffer(server, buyer, id, 2000);
    await seller.call('POST', `/offers/${offer.id}/accept`);
    await buyer.call('POST', `/offers/${offer.id}/withdraw`);
    expect((await seller.call('PATCH', `/listings/${id}`, { ...PAIR, photo_ids })).body.version).toBe(1);
    const edited = await seller.call('PATCH', `/listings/${id}`, { title: 'Red sneakers' });
    expect(edited.body).toMatchObject({ version: 2, title: 'Red sneakers', description: 'Worn twice', width: 'wide' });
  });

  test('only the seller changes a pair, and only while it is active', async () => {
    const { id } = await list();
    const tries = async (member: Member) => [
      (await member.call('PATCH', `/listings/${id}`, { price_cents: 900 })).status,
      (await member.call('DELETE', `/listings/${id}`)).status,
    ];
    expect(await tries(buyer)).toEqual([403, 403]);
    await seller.call('POST', `/offers/${(await makeOffer(server, buyer, id, 2000)).id}/accept`);
    expect(await tries(seller)).toEqual([409, 409]);
    await buyPair(server, buyer, id);
    expect(await tries(seller)).toEqual([409, 409]);
  });

  test('savers hear of a new price and of no other edit', async () => {
    const saver = await signUp(server);
    const { id } = await list();
    await saver.call('PUT', `/saves/${id}`);
    await seller.call('PATCH', `/listings/${id}`, { title: 'Navy sneakers' });
    await seller.call('PATCH', `/listings/${id}`, { price_cents: 2450 });
    expect(await inbox(saver)).toMatchObject([{ kind: 'price_change', target_id: id, body: expect.stringContaining('$24.50') }]);
    expect((await saver.call('GET', `/listings/${id}`)).body.saved).toBe(true);
  });

  test('a corrected size alerts the parents who wait for it, once', async () => {
    const parent = await signUp(server);
    await parent.call('POST', '/size-alerts', { size_system: 'big_kid', size_value: 4 });
    const { id } = await list({ size_value: 4 });
    for (const change of [{ size_system: 'big_kid' }, { width: 'wide' }]) {
      await seller.call('PATCH', `/listings/${id}`, change);
      await server.runBackground();
    }
    expect(await inbox(parent)).toMatchObject([{ kind: 'size_match', target_id: id }]);
  });

  test('a removed pair is gone for everyone, and its seller can list a copy', async () => {
    const { id } = await list();
    expect((await seller.call('DELETE', `/listings/${id}`)).status).toBe(204);
    expect(await buyer.call('GET', `/listings/${id}`)).toMatchObject({ status: 410, body: { error: { message: 'No longer available' } } });
    expect((await seller.call('PATCH', `/listings/${id}`, { title: 'Back again' })).status).toBe(410);
    expect((await buyer.call('GET', `/me/listings/${id}`)).status).toBe(404);
    const old = (await seller.call('GET', `/me/listings/${id}`)).body;
    const copy = await seller.call('POST', '/listings', old);
    expect(copy.body).toMatchObject({ status: 'active', photo_ids });
    expect(copy.body.id).not.toBe(id);
  });
});

test('my listings page newest first, and filter by state', async () => {
  const owner = await signUp(server);
  const ids = [];
  for (let made = 0; made < 3; made++) ids.unshift((await listPair(server, owner)).id);
  await owner.call('DELETE', `/listings/${ids[1]}`);
  const first = (await owner.call('GET', '/me/listings?limit=2')).body;
  const second = (await owner.call('GET', `/me/listings?limit=2&cursor=${first.next_cursor}`)).body;
  expect([...first.items, ...second.items].map(pair => pair.id)).toEqual(ids);
  expect(second.next_cursor).toBeNull();
  expect((await owner.call('GET', '/me/listings?status=removed')).body.items).toMatchObject([{ id: ids[1] }]);
});
