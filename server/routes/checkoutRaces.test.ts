import { makeOffer } from '../../tests/support/deals';
import { chargesFor, newTrader, type Trader } from '../../tests/support/market';
import { TEST_POSTGRES_URL } from '../../tests/support/testDatabase';
import { type TestServer, useTestServer } from '../../tests/support/TestServer';

// The embedded database has one connection, which hides races, so it gets a short run.
const [BUYERS, ROUNDS, MIXED_ROUNDS] = TEST_POSTGRES_URL ? [50, 100, 25] : [8, 3, 4];
const PATIENCE_MS = 300_000;

const server = useTestServer();
let peer: TestServer, seller: Trader, ann: Trader, bob: Trader;
const buyers: Trader[] = [];

beforeAll(async () => {
  peer = await server.startPeer();
  seller = await newTrader(server);
  while (buyers.length < BUYERS) buyers.push(await newTrader(server));
  [ann, bob] = buyers;
}, PATIENCE_MS);
afterEach(async () => expect(await server.services.audit.run()).toEqual([]));

const pay = (at: TestServer, { token, address_id }: Trader, listing_id: string, charged_cents = 3600) =>
  at.call('POST', '/orders', { token, body: { listing_id, address_id, listing_version: 1, charged_cents } });
const sellerDoes = (method: string, path: string, body?: object) => peer.call(method, path, { token: seller.token, body });
const amountsCharged = async (pair: string) => (await chargesFor(server, pair)).map(charge => charge.amount_cents);

/** Starts the moves at once, a different one first in each round, and gives their statuses in the order written. */
async function together(round: number, ...moves: (() => Promise<{ status: number } | void>)[]) {
  const started = [];
  for (let turn = 0; turn < moves.length; turn++) {
    const at = (round + turn) % moves.length;
    started[at] = moves[at]();
  }
  return (await Promise.all(started)).map(answer => answer?.status);
}

function eachRound(name: string, rounds: number, play: (pair: string, round: number) => Promise<void>) {
  test(
    `${name}, ${rounds} times`,
    async () => {
      for (let round = 0; round < rounds; round++) await play(await seller.list(), round);
    },
    PATIENCE_MS
  );
}

eachRound(`${BUYERS} buyers on two servers give one order and one charge`, ROUNDS, async (pair, round) => {
  const statuses = await together(round, ...buyers.map((buyer, at) => () => pay(at % 2 ? peer : server, buyer, pair)));
  expect(statuses.sort()).toEqual([201, ...Array(BUYERS - 1).fill(409)]);
  expect(await amountsCharged(pair)).toEqual([3600]);
});

eachRound('one buyer’s repeats on two servers give one order', MIXED_ROUNDS, async pair => {
  const answers = await Promise.all([server, peer, server, peer].map(at => pay(at, ann, pair)));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 200, 200, 201]);
  expect(await amountsCharged(pair)).toEqual([3600]);
});

eachRound('of buying, accepting another’s offer, editing and removing, only one takes the pair', MIXED_ROUNDS, async (pair, round) => {
  const { id } = await makeOffer(server, bob, pair, 2000);
  const [bought, accepted, edited, removed] = await together(
    round,
    () => pay(server, ann, pair),
    () => sellerDoes('POST', `/offers/${id}/accept`),
    () => sellerDoes('PATCH', `/listings/${pair}`, { size_value: 9 }),
    () => sellerDoes('DELETE', `/listings/${pair}`)
  );
  expect([bought === 201, accepted === 200, edited === 200 || removed === 204].filter(Boolean)).toHaveLength(1);
  expect(Math.max(bought, accepted, edited, removed)).toBeLessThan(500);
  expect(await amountsCharged(pair)).toEqual(bought === 201 ? [3600] : []);
});

eachRound('two offers accepted at once give one holder', MIXED_ROUNDS, async (pair, round) => {
  const offers = [await makeOffer(server, ann, pair, 2000), await makeOffer(server, bob, pair, 2100)];
  const statuses = await together(round, ...offers.map(offer => () => sellerDoes('POST', `/offers/${offer.id}/accept`)));
  expect(statuses.sort()).toEqual([200, 409]);
});

eachRound('a payment against its own expiry is paid and sold, or expired and not charged', MIXED_ROUNDS, async (pair, round) => {
  const { id } = await makeOffer(server, ann, pair, 2000);
  const { expires_at } = (await sellerDoes('POST', `/offers/${id}/accept`)).body;
  server.clock.set(Date.parse(expires_at) - 1000);
  const paying = pay(server, ann, pair, 2600);
  // Each request lets the payment get a little further before the hold ends.
  for (let requests = 0; requests < round % 5; requests++) await peer.call('GET', '/health');
  server.clock.advance({ seconds: 1 });
  const [{ status }] = await Promise.all([paying, peer.runBackground(), server.runBackground()]);
  const offer = await ann.get(`/offers/${id}`);
  const outcome = [status, offer.status, offer.pair.status, await amountsCharged(pair)];
  expect(outcome).toEqual(status === 201 ? [201, 'accepted', 'sold', [2600]] : [409, 'expired', 'active', []]);
});
