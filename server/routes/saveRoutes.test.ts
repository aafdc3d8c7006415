import { randomUUID } from 'node:crypto';
import { type Member, signUp } from '../../tests/support/accounts';
import { buyPair, listPair } from '../../tests/support/deals';
import { useTestServer } from '../../tests/support/TestServer';

const server = useTestServer();
let [seller, ann] = [] as unknown as [Member, Member];
beforeEach(async () => {
  [seller, ann] = [await signUp(server), await signUp(server)];
});

const save = async (member: Member, id: string) => (await member.call('PUT', `/saves/${id}`)).status;

it('acceptance 12: Saved pairs shows a saved listing, and Orders an order', async () => {
  const [pair, bought] = [await listPair(server, seller), await listPair(server, seller)];
  expect([await save(ann, pair.id), await save(ann, pair.id)]).toEqual([204, 204]);
  const order = await buyPair(server, ann, bought.id);
  expect((await ann.call('GET', '/saves')).body.items).toEqual([(await ann.call('GET', `/listings/${pair.id}`)).body]);
  expect((await ann.call('GET', '/orders?role=buying')).body.items).toMatchObject([{ id: order.id }]);
});

it('lists the latest save first, keeps sold pairs, and drops removed and unsaved ones', async () => {
  const ids: string[] = [];
  for (let times = 0; times < 4; times++) ids.push((await listPair(server, seller)).id);
  const [active, sold, removed, unsaved] = ids;
  for (const id of [...ids].reverse()) await save(ann, id);
  await buyPair(server, await signUp(server), sold!);
  await seller.call('DELETE', `/listings/${removed}`);
  expect((await ann.call('DELETE', `/saves/${unsaved}`)).status).toBe(204);

  const first = (await ann.call('GET', '/saves?limit=1')).body;
  expect(first.items).toMatchObject([{ id: active, status: 'active' }]);
  expect((await ann.call('GET', `/saves?cursor=${first.next_cursor}`)).body).toMatchObject({
    items: [{ id: sold, status: 'sold' }],
    next_cursor: null,
  });
  expect((await ann.call('GET', '/saves/ids')).body.listing_ids.sort()).toEqual([active, sold].sort());
});

it('refuses one’s own pair, a removed one and an unknown one', async () => {
  const { id } = await listPair(server, seller);
  expect(await save(seller, id)).toBe(403);
  await seller.call('DELETE', `/listings/${id}`);
  expect([await save(ann, id), await save(ann, randomUUID())]).toEqual([410, 404]);
});

it('tells savers of a new price, and of no other edit', async () => {
  const { id } = await listPair(server, seller);
  await save(ann, id);
  await seller.call('PATCH', `/listings/${id}`, { title: 'Navy sneakers' });
  await seller.call('PATCH', `/listings/${id}`, { price_cents: 2500 });
  expect((await ann.call('GET', '/notifications')).body.items).toMatchObject([{ kind: 'price_change', target_id: id }]);
});
