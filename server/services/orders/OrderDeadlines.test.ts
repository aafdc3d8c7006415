import { sql } from 'drizzle-orm';
import { bodyOf } from '../../../tests/support/callApi';
import { addPayoutAccount, PARCEL, payoutsOf, sale, signUpAgent, toldAbout } from '../../../tests/support/orders';
import { sentFor } from '../../../tests/support/providerBooks';
import { useTestServer } from '../../../tests/support/TestServer';

const server = useTestServer();
afterEach(async () => {
  server.clock.freeze(false);
  expect(await server.services.audit.run()).toEqual([]);
});

async function pass(days: number) {
  server.clock.advance({ days });
  await server.runBackground();
}

function stopAt(moment: string, milliseconds = 0) {
  server.clock.freeze();
  server.clock.set(Date.parse(moment) + milliseconds);
}

test('acceptance 8: a paid order with no tracking after 5 days is refunded, and the seller gets no payout', async () => {
  const { id, listing_id, buyer, seller, read } = await sale(server);
  await addPayoutAccount(seller);
  await pass(5);

  expect(await sentFor(server, id)).toEqual({ refund: 3600, payout: 0 });
  const order = await read();
  expect(order).toMatchObject({ status: 'refunded', claim: { reason: 'not_shipped', status: 'refund', automatic: true } });
  expect(order.timeline.map(step => step.status)).toEqual(['paid', 'refunded']);
  expect(await payoutsOf(seller)).toEqual([]);
  expect((await seller.call('GET', `/me/listings/${listing_id}`)).body.status).toBe('removed');
  expect((await toldAbout(buyer, id)).at(-1)).toBe('Your order was refunded');
  expect(await toldAbout(seller, id)).not.toContain('Last day to ship');
});

test('the seller is reminded once, a day before, and can ship until the last moment', async () => {
  const { id, seller, act, read } = await sale(server);
  const reminders = async () => (await toldAbout(seller, id)).filter(title => title === 'Last day to ship').length;
  await pass(3.9);
  expect(await reminders()).toBe(0);
  await pass(0.1);
  await pass(0.5);
  expect(await reminders()).toBe(1);

  stopAt((await read()).ship_by, -1);
  bodyOf(await act(seller, 'ship', PARCEL), 200);
  await pass(1);
  expect((await read()).status).toBe('shipped');
});

test('shipping at the deadline is too late, although no pass has run', async () => {
  const { buyer, id, seller, act, read } = await sale(server);
  stopAt((await read()).ship_by);
  expect(bodyOf(await act(seller, 'ship', PARCEL), 409).error.message).toMatch(/refunded/);
  expect((await toldAbout(buyer, id)).at(-1)).toBe('Your order was refunded');
});

test('a claim is taken until claim_until, and from then the order is complete', async () => {
  const early = await sale(server, 'delivered');
  const late = await sale(server, 'delivered');
  stopAt((await early.read()).claim_until!, -1);
  bodyOf(await early.report(), 201);
  stopAt((await late.read()).claim_until!);
  bodyOf(await late.report(), 409);

  await pass(20);
  expect(await payoutsOf(early.seller)).toEqual([]);
  expect(await payoutsOf(late.seller)).toMatchObject([{ amount_cents: 3600 }]);
});

test('a deadline is dated at its own moment, however late it is applied', async () => {
  const { buyer, read } = await sale(server, 'delivered');
  const { claim_until } = await read();
  server.clock.advance({ days: 10 });
  expect((await buyer.call('GET', '/orders?role=buying')).body.items).toMatchObject([{ status: 'completed' }]);
  expect((await read()).timeline.at(-1)).toEqual({ status: 'completed', at: claim_until });
});

test('a silent shipment reminds the buyer after 7 days and goes to support after 14, unpaid', async () => {
  const { id, buyer, seller, read } = await sale(server, 'shipped');
  await addPayoutAccount(seller);
  await pass(7);
  expect((await toldAbout(buyer, id)).at(-1)).toBe('Has your pair arrived?');
  await pass(6.9);
  expect((await read()).status).toBe('shipped');
  await pass(0.1);
  await pass(10);

  const queue = bodyOf(await (await signUpAgent(server)).call('GET', '/support/claims'), 200).items;
  expect(queue).toContainEqual(expect.objectContaining({ order_id: id, reason: 'not_shipped', status: 'open', automatic: true }));
  expect(await sentFor(server, id)).toEqual({ refund: 0, payout: 0 });
});

test('two servers that pass at once apply each of many deadlines once', async () => {
  const peer = await server.startPeer();
  const { buyer, seller, id } = await sale(server);
  const ids = [id];
  while (ids.length < 12) ids.push((await sale(server, 'paid', { buyer, seller })).id);
  server.clock.advance({ days: 5 });
  await Promise.all([server.runBackground(), peer.runBackground()]);

  for (const orderId of ids) expect((await toldAbout(buyer, orderId)).filter(title => /refunded/.test(title))).toHaveLength(1);
});

test('an order that cannot be settled holds up no other', async () => {
  const stuck = await sale(server);
  const next = await sale(server);
  const run = (statement: string) => server.database.sql.execute(sql.raw(statement));
  await run(`alter table orders add constraint stuck check (id <> '${stuck.id}' or status = 'paid')`);
  await expect(pass(5)).rejects.toThrow(stuck.id);
  expect((await toldAbout(next.buyer, next.id)).at(-1)).toBe('Your order was refunded');

  await run('alter table orders drop constraint stuck');
  expect(await sentFor(server, stuck.id)).toEqual({ refund: 3600, payout: 0 });
});
