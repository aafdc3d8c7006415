import { sql } from 'drizzle-orm';
import { addAddress, HOME_ADDRESS, type Member, sendLogin, signUp } from '../../tests/support/accounts';
import { listPair, makeOffer, PAIR, purchaseOf } from '../../tests/support/deals';
import { addPayoutAccount, decide, earnCredit, sale, signUpAgent } from '../../tests/support/orders';
import { uploadPhoto } from '../../tests/support/photos';
import { listen } from '../../tests/support/sockets';
import { useTestServer } from '../../tests/support/TestServer';

const server = useTestServer();
afterEach(async () => expect(await server.services.audit.run()).toEqual([]));

const leave = async (member: Member, query = '') => {
  const { status, body } = await member.call('DELETE', `/me${query}`);
  return body?.error.code ?? status;
};
const rows = async (query: ReturnType<typeof sql>) => (await server.database.sql.execute(query)).rows;

async function wholeDatabase() {
  const tables = await rows(sql`select tablename from pg_tables where schemaname = 'public'`);
  return JSON.stringify(await Promise.all(tables.map(({ tablename }) => rows(sql`select * from ${sql.identifier(String(tablename))}`))));
}

it('erases all that is personal from every table and from the disk, and keeps the amounts', async () => {
  const ann = await signUp(server, { name: 'Annika', email: 'annika@example.com' });
  await ann.call('POST', '/me/addresses', { ...HOME_ADDRESS, line1: '9 Secret Lane' }, { 'idempotency-key': 'address' });
  await ann.call('POST', '/size-alerts', { size_system: 'toddler', size_value: 8, label: 'Wilhelmina' }, { 'idempotency-key': 'size' });
  await ann.call('PUT', '/me/push-token', { token: 'her-device' });
  await ann.call('PUT', '/me/payout-account', { holder_name: 'Annika Berg' });
  const photos = [await uploadPhoto(server, ann, 'avatar'), await uploadPhoto(server, ann, 'claim'), await uploadPhoto(server, ann)];
  await ann.call('PATCH', '/me', { avatar_id: photos[0] });
  await listPair(server, ann, { photo_ids: [photos[2]!], title: 'Worn by Wilhelmina', description: 'Collect from Secret Lane' });
  const order = await sale(server, 'shipped', { buyer: ann });
  await ann.call('PUT', `/saves/${order.listing_id}`);
  await decide(await signUpAgent(server), await order.claim({ text: 'Too tight for Wilhelmina', photo_ids: [photos[1]!] }), 'refund');
  await server.runBackground();
  const live = await listen(server, ann);

  expect(await leave(ann)).toBe(204);

  expect((await ann.call('GET', '/me')).status).toBe(401);
  expect(await live.next('disconnect')).toBe('io server disconnect');
  expect((await sendLogin(server, 'authorize', ann)).status).toBe(401);
  for (const id of photos) expect((await order.seller.call('GET', `/media/${id}`)).status).toBe(404);
  expect((await wholeDatabase()).match(/.{0,80}(annika|secret lane|wilhelmina|her-device)/gi)).toBeNull();
  expect(
    await rows(sql`select 1 from saves where user_id = ${ann.id} union all select 1 from notifications where user_id = ${ann.id}`)
  ).toEqual([]);
  expect(await order.read(order.seller)).toMatchObject({ charged_cents: 3600, buyer: { display_name: 'Former member', avatar_url: null } });
  expect((await signUp(server, ann)).id).not.toBe(ann.id);
});

it('removes listings, ends offers and reservations on both sides, and tells the others', async () => {
  const [ann, buyer, seller] = [await signUp(server), await signUp(server), await signUp(server)];
  const [hers, theirs] = [await listPair(server, ann), await listPair(server, seller)];
  const [received, sent] = [await makeOffer(server, buyer, hers.id, 2000), await makeOffer(server, ann, theirs.id, 2000)];
  await ann.call('POST', `/offers/${received.id}/accept`);
  await seller.call('POST', `/offers/${sent.id}/accept`);
  await Promise.all([buyer, seller].map(member => member.call('POST', '/notifications/read-all')));

  expect(await leave(ann)).toBe(204);

  expect((await buyer.call('GET', `/listings/${hers.id}`)).status).toBe(410);
  expect((await buyer.call('GET', `/listings/${theirs.id}`)).body.status).toBe('active');
  for (const [member, { id }] of [
    [buyer, received],
    [seller, sent],
  ] as const) {
    expect((await member.call('GET', `/offers/${id}`)).body.status).toBe('expired');
    expect((await member.call('GET', '/notifications')).body.items[0]).toMatchObject({ target_id: id, read: false });
  }
});

it('waits for an open order and then for money owed, and changes nothing meanwhile', async () => {
  const { buyer, seller, act } = await sale(server, 'delivered');
  const other = await listPair(server, seller);
  expect([await leave(buyer), await leave(seller)]).toEqual(['orders_open', 'orders_open']);
  await act(buyer, 'complete');
  expect(await leave(seller)).toBe('money_in_flight');
  expect((await buyer.call('GET', `/listings/${other.id}`)).body.status).toBe('active');

  await addPayoutAccount(seller);
  await server.runBackground();
  expect([await leave(seller), await leave(buyer)]).toEqual([204, 204]);
});

it('counts an order whose deadline has passed as final', async () => {
  const { buyer } = await sale(server, 'delivered');
  server.clock.advance({ days: 3, seconds: 1 });
  expect(await leave(buyer)).toBe(204);
});

it('needs a confirmation to give up credit', async () => {
  const ann = await signUp(server);
  await earnCredit(server, ann, 1250);
  expect((await ann.call('DELETE', '/me')).body.error).toMatchObject({
    code: 'credit_remaining',
    message: expect.stringContaining('$12.50'),
  });
  expect([await leave(ann, '?forfeit_credit=false'), await leave(ann, '?forfeit_credit=true')]).toEqual(['credit_remaining', 204]);
});

it('leaves nothing open behind when it races a purchase, an offer, a new listing and an address', async () => {
  for (let round = 0; round < 6; round++) {
    const [seller, buyer] = [await signUp(server), await signUp(server)];
    const [pair, second] = [await listPair(server, seller), await listPair(server, seller)];
    const purchase = await purchaseOf(server, buyer, pair.id);
    const leaver = round % 2 ? seller : buyer;
    await addAddress(server, leaver);
    const steps = [
      () => leaver.call('DELETE', '/me'),
      () => buyer.call('POST', '/orders', purchase),
      () => buyer.call('POST', '/offers', { listing_id: second.id, amount_cents: 2000 }),
      () => seller.call('POST', '/listings', { ...PAIR, photo_ids: pair.photo_ids }),
      () => leaver.call('POST', '/me/addresses', HOME_ADDRESS),
    ];
    const answers = await Promise.all(
      (round < 2 ? steps : round < 4 ? steps.reverse() : [...steps.slice(2), ...steps.slice(0, 2)]).map(step => step())
    );
    expect(answers.filter(answer => answer.status >= 500)).toEqual([]);
  }
  const gone = sql`(select id from users where deleted_at is not null)`;
  const left = await rows(sql`
    select 'order' from orders where status = 'paid' and (buyer_id in ${gone} or seller_id in ${gone})
    union all select 'listing' from listings where status in ('active', 'reserved') and (seller_id in ${gone} or reserved_by in ${gone})
    union all select 'offer' from offers join listings on listings.id = listing_id
      where offers.status = 'pending' and (buyer_id in ${gone} or listings.seller_id in ${gone})
    union all select 'address' from addresses where user_id in ${gone}`);
  expect(left).toEqual([]);
});
