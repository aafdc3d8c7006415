import { createHmac } from 'node:crypto';
import { bodyOf } from '../../tests/support/callApi';
import { decide, payoutsOf, sale, signUpAgent, toldAbout } from '../../tests/support/orders';
import { startTestServer, useTestServer } from '../../tests/support/TestServer';

const SECRET = 'a secret that only the carrier bridge knows';
const server = useTestServer({ env: { CARRIER_WEBHOOK_SECRET: SECRET } });

let lastNumber = 10_000_000;
const newParcel = () => ({ carrier: 'other', tracking: String(++lastNumber) });

function signed(body: string, { secret = SECRET, age = 0 } = {}) {
  const seconds = Math.floor(server.clock.now().getTime() / 1000) - age;
  const signature = createHmac('sha256', secret).update(`${seconds}.${body}`).digest('hex');
  return { body, headers: { 'content-type': 'application/json', 'outgrown-signature': `t=${seconds},v1=${signature}` } };
}
const eventText = (event: object) => JSON.stringify({ status: 'delivered', occurred_at: server.clock.now(), ...event }, null, 1);
const report = async (event: object) => bodyOf(await server.call('POST', '/carrier/events', signed(eventText(event))), 200).orders_updated;

test('delivery starts the 3 days when it is recorded, and later events move nothing', async () => {
  const parcel = newParcel();
  const { id, buyer, read } = await sale(server, 'shipped', { parcel });
  const occurred_at = server.clock.now();
  server.clock.advance({ days: 4 });

  expect(await report({ ...parcel, status: 'in_transit' })).toBe(0);
  expect(await report({ ...parcel, occurred_at, postal_code: '02134-1001' })).toBe(1);
  const recorded = server.clock.now().getTime();
  const order = await read();
  expect([order.status, Date.parse(order.claim_until!)]).toEqual(['delivered', recorded + 3 * 86_400_000]);
  expect((await toldAbout(buyer, id)).at(-1)).toBe('Your pair was delivered');

  server.clock.advance({ days: 1 });
  expect([await report(parcel), await report({ ...parcel, status: 'in_transit' })]).toEqual([0, 0]);
  expect(await read()).toEqual(order);
});

test('delivery leaves a claim frozen, and counts as evidence for support', async () => {
  const parcel = newParcel();
  const { seller, read, claim } = await sale(server, 'shipped', { parcel });
  const filed = await claim({ reason: 'not_shipped' });
  await report(parcel);
  server.clock.advance({ days: 5 });
  await server.runBackground();

  expect((await read()).timeline.map(step => step.status)).toEqual(['paid', 'shipped', 'claimed', 'delivered']);
  expect((await read()).status).toBe('claimed');
  expect(await payoutsOf(seller)).toEqual([]);
  bodyOf(await decide(await signUpAgent(server), filed, 'reject', { note: 'It was delivered' }), 200);
});

test('a number from another parcel delivers nothing', async () => {
  const parcel = newParcel();
  const beforeTheOrder = server.clock.now();
  const first = await sale(server, 'shipped', { parcel });
  expect(await report({ ...parcel, occurred_at: beforeTheOrder })).toBe(0);
  expect(await report({ ...parcel, postal_code: '94110' })).toBe(0);
  expect(await report({ ...parcel, carrier: 'ups' })).toBe(0);

  await first.act(first.buyer, 'receive');
  const second = await sale(server, 'shipped', { parcel, seller: first.seller });
  expect(await report(parcel)).toBe(0);
  expect((await second.read()).status).toBe('shipped');
});

test('two pairs in one parcel to one buyer are both delivered', async () => {
  const parcel = newParcel();
  const { buyer, seller } = await sale(server, 'shipped', { parcel });
  await sale(server, 'shipped', { parcel, buyer, seller });
  expect(await report(parcel)).toBe(2);
});

test('an event that is unsigned, altered, stale or malformed changes nothing', async () => {
  const parcel = newParcel();
  const { seller, read } = await sale(server, 'shipped', { parcel });
  const body = eventText(parcel);
  const requests = [
    { token: seller.token, body: JSON.parse(body) },
    {},
    signed(body, { secret: 'another secret' }),
    { ...signed(body), body: `${body} ` },
    signed(body, { age: 301 }),
    signed(body, { age: -400 }),
    signed('{'),
    signed(eventText({ ...parcel, status: 'lost' })),
  ];
  const statuses = [];
  for (const request of requests) statuses.push((await server.call('POST', '/carrier/events', request)).status);
  expect(statuses).toEqual([401, 401, 401, 401, 401, 401, 400, 400]);
  expect((await read()).status).toBe('shipped');
});

test('the route is off while the secret is empty', async () => {
  const closed = await startTestServer({ env: { CARRIER_WEBHOOK_SECRET: '' } });
  const answer = await closed.call('POST', '/carrier/events', signed(eventText(newParcel()), { secret: '' }));
  await closed.stop();
  expect(answer.status).toBe(404);
});
