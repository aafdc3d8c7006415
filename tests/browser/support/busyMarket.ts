import { addAddress, signUp } from '../../support/accounts';
import { bodyOf } from '../../support/callApi';
import { listPair, makeOffer } from '../../support/deals';
import { addPayoutAccount, earnCredit, sale, signUpAgent } from '../../support/orders';
import { uploadPhoto } from '../../support/photos';
import type { SpawnedServer } from '../../support/spawnServer';

const WORDY = {
  title: 'Waterproof light-up hiking boots with double straps, barely',
  brand: 'Stride Rite',
  size_system: 'little_kid',
  size_value: 10.5,
  width: 'wide',
  condition: 'new_with_box',
  description: 'Bought for a holiday that never happened. The box has a dent in one corner.',
  price_cents: 12_450,
  shipping_cents: 1275,
} as const;

/** Two parents with long names, who have a pair, an offer or an order in each state that has a screen of its own. */
export async function fillMarket(server: SpawnedServer) {
  const [buyer, seller, rival, newcomer, agent] = await Promise.all([
    signUp(server, { name: 'Alexandria Montgomery-Fairfax' }),
    signUp(server, { name: 'Bartholomew Fitzgerald Okonkwo' }),
    signUp(server, { name: 'Kim' }),
    signUp(server),
    signUpAgent(server),
  ]);
  await addAddress(server, buyer, { line1: '14800 North Lakeshore Boulevard', line2: 'Apartment 1204', city: 'Rancho Santa Margarita' });
  await addAddress(server, buyer);
  const child = { label: 'Maximilian', size_system: 'little_kid', size_value: 10.5, width: 'wide' };
  bodyOf(await buyer.call('POST', '/size-alerts', child), 201);

  const pair = { ...WORDY, photo_ids: [await uploadPhoto(server, seller), await uploadPhoto(server, seller)] };
  const list = async () => (await listPair(server, seller, pair)).id;
  const sell = (stage: Parameters<typeof sale>[1]) => sale(server, stage, { buyer, seller, pair });
  const orders = {
    paid: await sell('paid'),
    shipped: await sell('shipped'),
    delivered: await sell('delivered'),
    completed: await sell('completed'),
    claimed: await sell('shipped'),
  };
  await orders.claimed.claim({ photo_ids: [await uploadPhoto(server, buyer, 'claim')] });
  await addPayoutAccount(seller);
  await earnCredit(server, buyer, 1500);

  const pairs = { fresh: await list(), offered: await list(), countered: await list(), held: await list(), removed: await list() };
  bodyOf(await seller.call('DELETE', `/listings/${pairs.removed}`), 204);
  for (const id of [pairs.fresh, pairs.held]) await buyer.call('PUT', `/saves/${id}`);
  await makeOffer(server, rival, pairs.offered, 8000);
  const offer = async (id: string) => (await makeOffer(server, buyer, id, 10_050)).id;
  const offers = { pending: await offer(pairs.offered), countered: await offer(pairs.countered), accepted: await offer(pairs.held) };
  offers.countered = bodyOf(await seller.call('POST', `/offers/${offers.countered}/counter`, { amount_cents: 11_525 }), 201).id;
  bodyOf(await seller.call('POST', `/offers/${offers.accepted}/accept`), 200);

  return { server, buyer, seller, newcomer, agent, pairs, offers, orders };
}

export type BusyMarket = Awaited<ReturnType<typeof fillMarket>>;
