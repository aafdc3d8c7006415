import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import type { FastifyInstance } from 'fastify';
import { addAddress, beginSignIn, earnCode, HOME_ADDRESS, type Member, newLogin, signIn, signUp } from '../../tests/support/accounts';
import { listPair, makeOffer, PAIR, purchaseOf } from '../../tests/support/deals';
import { addPayoutAccount, PARCEL, sale, signUpAgent } from '../../tests/support/orders';
import { drawPhoto, photoForm, uploadPhoto } from '../../tests/support/photos';
import { useTestServer } from '../../tests/support/TestServer';

// Fastify announces each new instance here, which shows the routes that /openapi.json hides too.
const registered = new Set<string>();
const watchRoutes = (message: unknown) =>
  (message as { fastify: FastifyInstance }).fastify.addHook('onRoute', ({ method, url }) => {
    for (const verb of [method].flat()) if (verb !== 'HEAD') registered.add(`${verb} ${url}`);
  });
beforeAll(() => subscribe('fastify.initialization', watchRoutes));
const server = useTestServer({
  env: { CARRIER_WEBHOOK_SECRET: 'known to the carrier bridge alone', METRICS_TOKEN: 'known-to-the-operator-alone' },
});

const CALLERS = ['visitor', 'stranger', 'buyer', 'seller', 'agent'] as const;
const SIZE = { size_system: 'toddler', size_value: 8 };
const STREET = '9 Private Lane';
const CHILD = 'Wilhelmina';

let stranger: Member, buyer: Member, seller: Member, agent: Member;
let fields: { photo_ids: string[]; auto_accept_cents: number };

// Each call gets records of its own, between the same buyer and seller. The address, alert and inbox item are the buyer's.
const pair = () => listPair(server, seller, fields);
const offer = async () => makeOffer(server, buyer, (await pair()).id, 2000);
const order = (stage: Parameters<typeof sale>[1]) => sale(server, stage, { buyer, seller, pair: fields });
const claim = async (photo_ids: string[] = []) => (await order('shipped')).claim({ photo_ids });
const address = () => addAddress(server, buyer, { line1: STREET });
const alert = async () => (await buyer.call('POST', '/size-alerts', { ...SIZE, label: CHILD })).body;
const inboxItem = async () => (await buyer.call('GET', '/notifications')).body.items[0];
const resetToken = async () =>
  new URL(await server.services.passwordReset.linkFor((await signUp(server)).email)).searchParams.get('token')!;

beforeAll(async () => {
  unsubscribe('fastify.initialization', watchRoutes);
  [stranger, buyer, seller, agent] = [await signUp(server), await signUp(server), await signUp(server), await signUpAgent(server)];
  fields = { photo_ids: [await uploadPhoto(server, seller)], auto_accept_cents: 2900 };
  await Promise.all([address(), alert(), addPayoutAccount(seller)]);
  await Promise.all([offer(), order('completed'), claim()]);
});

interface Call {
  /** Fills the route's parameter. */
  id?: string;
  query?: string;
  body?: unknown;
  /** For a call that ends the caller's session. */
  as?: Member;
}
type Prepare = (caller?: Member) => Call | Promise<Call>;
type Row = [route: string, statuses: number[], prepare?: Prepare];

const on =
  (record: () => Promise<{ id: string }>, body?: unknown): Prepare =>
  async () => ({ id: (await record()).id, body });
const sending =
  (body: unknown): Prepare =>
  () => ({ body });
const signInQuery: Prepare = () => ({ query: beginSignIn().query });
const anyone = (status: number) => [status, status, status, status, status];
const members = (status: number) => [401, status, status, status, status];

/** The statuses are those of a signed-out visitor, an unrelated user, the buyer, the seller and an agent. */
// prettier-ignore
const TABLE: Row[] = [
  ['GET /', anyone(200)],
  ['GET /app', anyone(200)],
  ['GET /app/*', anyone(200), () => ({ id: 'orders' })],
  ['GET /support', anyone(200)],
  ['GET /support/*', anyone(200), () => ({ id: 'queue' })],
  ['GET /*', anyone(404), () => ({ id: 'package.json' })],
  ['GET /l/:id', anyone(200), on(pair)],
  ['GET /.well-known/apple-app-site-association', anyone(200)],
  ['GET /.well-known/assetlinks.json', anyone(200)],
  ['GET /health', anyone(200)],
  ['GET /openapi.json', anyone(200)],
  ['GET /metrics', anyone(401)],
  ['POST /carrier/events', anyone(401), sending({ ...PARCEL, status: 'delivered', occurred_at: new Date() })],

  ['GET /auth/authorize', anyone(200), signInQuery],
  ['GET /auth/register', anyone(200), signInQuery],
  ['POST /auth/authorize', anyone(401), () => ({ query: beginSignIn().query, body: new URLSearchParams({ email: buyer.email, password: 'wrong' }) })],
  ['POST /auth/register', anyone(303), () => ({ query: beginSignIn().query, body: new URLSearchParams({ ...newLogin() }) })],
  ['GET /auth/forgot', anyone(200)],
  ['POST /auth/forgot', anyone(200), sending(new URLSearchParams({ email: 'someone@example.com' }))],
  ['GET /auth/reset', anyone(200), async () => ({ query: `token=${await resetToken()}` })],
  ['POST /auth/reset', anyone(400), caller => ({ body: new URLSearchParams({ token: caller?.token ?? '', password: 'taken over now' }) })],
  ['POST /auth/session', anyone(201), async () => ({ body: await earnCode(server, 'register', newLogin()) })],
  ['DELETE /auth/session', members(204), async caller => ({ as: caller && (await signIn(server, caller)) })],

  ['GET /me', members(200)],
  ['PATCH /me', members(200), sending({ display_name: 'New name' })],
  ['DELETE /me', [401, 204, 409, 409, 204], async caller => ({ as: caller === stranger || caller === agent ? await signUp(server) : caller })],
  ['PUT /me/push-token', members(204), sending({ token: 'device' })],
  ['GET /me/addresses', members(200)],
  ['POST /me/addresses', members(201), sending(HOME_ADDRESS)],
  ['PATCH /me/addresses/:id', [401, 404, 200, 404, 404], on(address, { city: 'Salem' })],
  ['DELETE /me/addresses/:id', [401, 404, 204, 404, 404], on(address)],
  ['GET /me/payouts', members(200)],
  ['GET /me/payout-account', members(200)],
  ['PUT /me/payout-account', members(200), sending({ holder_name: 'Sam Ortiz' })],
  ['GET /me/listings', members(200)],
  ['GET /me/listings/:id', [401, 404, 404, 200, 404], on(pair)],

  ['POST /media', members(201), async () => ({ body: photoForm(await drawPhoto()) })],
  ['GET /media/:id', anyone(200), () => ({ id: fields.photo_ids[0] })],
  ['GET /media/:id (on a claim)', [401, 404, 200, 200, 200], async () => ({ id: (await claim([await uploadPhoto(server, buyer, 'claim')])).photo_ids[0] })],
  ['GET /media/:id (for a claim not yet made)', [401, 404, 200, 404, 404], async () => ({ id: await uploadPhoto(server, buyer, 'claim') })],

  ['GET /listings', members(200)],
  ['GET /price-counts', members(200)],
  ['GET /price-guide', members(200), () => ({ query: 'brand=Nike&size_system=toddler&condition=good' })],
  ['POST /listings (with the seller’s photo)', [401, 400, 400, 201, 400], () => ({ body: { ...PAIR, ...fields } })],
  ['GET /listings/:id', members(200), on(pair)],
  ['GET /listings/:id (sold)', members(200), async () => ({ id: (await order('paid')).listing_id })],
  ['PATCH /listings/:id', [401, 403, 403, 200, 403], on(pair, { title: 'Navy sneakers' })],
  ['DELETE /listings/:id', [401, 403, 403, 204, 403], on(pair)],
  ['GET /listings/:id/quote', [401, 200, 200, 403, 200], on(pair)],
  ['GET /listings/:id/payment', members(200), async () => ({ id: (await order('paid')).listing_id })],

  ['GET /size-alerts', members(200)],
  ['POST /size-alerts', members(201), sending(SIZE)],
  ['PATCH /size-alerts/:id', [401, 404, 200, 404, 404], on(alert, { enabled: false })],
  ['DELETE /size-alerts/:id', [401, 404, 204, 404, 404], on(alert)],
  ['GET /saves', members(200)],
  ['GET /saves/ids', members(200)],
  ['PUT /saves/:listing_id', [401, 204, 204, 403, 204], on(pair)],
  ['DELETE /saves/:listing_id', members(204), on(pair)],
  ['GET /notifications', members(200)],
  ['POST /notifications/:id/read', [401, 404, 200, 404, 404], on(inboxItem)],
  ['POST /notifications/read', members(204), async () => ({ body: { target_ids: [(await inboxItem()).target_id] } })],
  ['POST /notifications/read-all', members(204)],

  ['GET /offers', members(200)],
  ['GET /offers/waiting', members(200)],
  ['POST /offers', [401, 201, 201, 403, 201], async () => ({ body: { listing_id: (await pair()).id, amount_cents: 2000 } })],
  ['GET /offers/:id', [401, 404, 200, 200, 404], on(offer)],
  ['POST /offers/:id/accept', [401, 404, 403, 200, 404], on(offer)],
  ['POST /offers/:id/decline', [401, 404, 403, 200, 404], on(offer)],
  ['POST /offers/:id/counter', [401, 404, 403, 201, 404], on(offer, { amount_cents: 2500 })],
  ['POST /offers/:id/withdraw', [401, 404, 200, 403, 404], on(offer)],

  ['GET /orders', members(200)],
  ['POST /orders (to the buyer’s address)', [401, 404, 201, 403, 404], async () => ({ body: await purchaseOf(server, buyer, (await pair()).id) })],
  ['GET /orders/:id', [401, 404, 200, 200, 404], on(() => order('paid'))],
  ['POST /orders/:id/ship', [401, 404, 403, 200, 404], on(() => order('paid'), PARCEL)],
  ['POST /orders/:id/cancel', [401, 404, 403, 200, 404], on(() => order('paid'))],
  ['POST /orders/:id/receive', [401, 404, 200, 403, 404], on(() => order('shipped'))],
  ['POST /orders/:id/complete', [401, 404, 200, 403, 404], on(() => order('delivered'))],
  ['POST /orders/:id/review', [401, 404, 200, 403, 404], on(() => order('completed'), { stars: 5 })],
  ['POST /claims', [401, 404, 201, 403, 404], async () => ({ body: { order_id: (await order('shipped')).id, reason: 'not_as_described', text: 'The sole is split' } })],

  ['GET /support/claims', [401, 403, 403, 403, 200]],
  ['GET /support/claims/:id', [401, 403, 403, 403, 200], on(claim)],
  ['POST /support/claims/:id/decision', [401, 403, 403, 403, 200], on(claim, { decision: 'refund' })],
];

/** What no reply to that caller may hold, whatever its status. */
function secretsFrom(who: (typeof CALLERS)[number], path: string) {
  const party = who === 'buyer' || who === 'seller';
  return [
    ...(who === 'buyer' ? [] : [CHILD]),
    ...(who === 'seller' || path === '/openapi.json' ? [] : ['auto_accept_cents']),
    ...(party ? [] : [STREET]),
    ...(party || (who === 'agent' && path.startsWith('/support/')) ? [] : [buyer.id]),
    // The sign-in form shows an email back to whoever typed it.
    ...(path === '/auth/authorize' ? [] : [buyer.email, seller.email]),
  ];
}

it('has every route in its table', () => {
  expect(new Set(TABLE.map(([route]) => route.replace(/ \(.*/, '')))).toEqual(registered);
});

for (const [route, statuses, prepare] of TABLE) {
  it(route, async () => {
    const [method, path] = route.split(' ') as [string, string];
    const answered: Record<string, number> = {};
    for (const who of CALLERS) {
      const caller = { visitor: undefined, stranger, buyer, seller, agent }[who];
      const { id = '', query = '', body, as = caller } = (await prepare?.(caller)) ?? {};
      const answer = await server.call(method, `${path.replace(/:\w+|\*/, id)}?${query}`, { token: as?.token, body });
      answered[who] = answer.status;
      const text = JSON.stringify(answer.body ?? '');
      expect({ who, leaked: secretsFrom(who, path).filter(secret => text.includes(secret)) }).toEqual({ who, leaked: [] });
    }
    expect(answered).toEqual(Object.fromEntries(CALLERS.map((who, at) => [who, statuses[at]])));
  });
}
