import type { NewClaim } from '@outgrown/rules/api/claims';
import type { NewListing } from '@outgrown/rules/api/listings';
import type { Claim, Order } from '@outgrown/rules/api/orders';
import { type Member, signUp } from './accounts';
import { bodyOf, type Reachable } from './callApi';
import { buyPair, listPair } from './deals';

export const PARCEL = { carrier: 'usps', tracking: '9400111201080805483016' } as const;

type Stage = 'paid' | 'shipped' | 'delivered' | 'completed';
type Operated = Reachable & { grantSupport(userId: string): Promise<unknown> };

interface SaleOptions {
  buyer?: Member;
  seller?: Member;
  pair?: Partial<NewListing>;
  parcel?: { carrier: string; tracking: string };
}

/** An order of 3,000 + 600, unless `pair` says otherwise, taken as far as `stage`. */
export async function sale(server: Reachable, stage: Stage = 'paid', options: SaleOptions = {}) {
  const buyer = options.buyer ?? (await signUp(server, { name: 'Ann' }));
  const seller = options.seller ?? (await signUp(server, { name: 'Sam' }));
  const { id, listing_id } = await buyPair(server, buyer, (await listPair(server, seller, options.pair)).id);

  const act = (member: Member, action: string, body?: unknown) => member.call('POST', `/orders/${id}/${action}`, body);
  const read = async (member = buyer): Promise<Order> => bodyOf(await member.call('GET', `/orders/${id}`), 200);
  const report = (changes: Partial<NewClaim> = {}) =>
    buyer.call('POST', '/claims', { order_id: id, reason: 'not_as_described', text: 'The sole is split', photo_ids: [], ...changes });
  const claim = async (changes?: Partial<NewClaim>): Promise<Claim> => bodyOf(await report(changes), 201);

  if (stage !== 'paid') bodyOf(await act(seller, 'ship', options.parcel ?? PARCEL), 200);
  if (stage === 'delivered' || stage === 'completed') bodyOf(await act(buyer, 'receive'), 200);
  if (stage === 'completed') bodyOf(await act(buyer, 'complete'), 200);
  return { id, listing_id, buyer, seller, act, read, report, claim };
}

export async function signUpAgent(server: Operated) {
  const agent = await signUp(server, { name: 'Support' });
  await server.grantSupport(agent.id);
  return agent;
}

export const decide = (agent: Member, claim: { id: string }, decision: string, more = {}) =>
  agent.call('POST', `/support/claims/${claim.id}/decision`, { decision, ...more });

/** The only way that credit arises: a claim decided as credit. At least 500 cents. */
export async function earnCredit(server: Operated, buyer: Member, cents: number) {
  const { claim } = await sale(server, 'shipped', { buyer, pair: { price_cents: cents, shipping_cents: 0 } });
  bodyOf(await decide(await signUpAgent(server), await claim(), 'credit'), 200);
}

export const creditOf = async (member: Member): Promise<number> => bodyOf(await member.call('GET', '/me'), 200).credit_cents;
export const payoutsOf = async (member: Member) => bodyOf(await member.call('GET', '/me/payouts'), 200).items;
export const addPayoutAccount = async (member: Member) =>
  bodyOf(await member.call('PUT', '/me/payout-account', { holder_name: 'Sam Ortiz' }), 200);

/** The titles of a member's inbox items about one order, oldest first. */
export async function toldAbout(member: Member, orderId: string): Promise<string[]> {
  const { items } = bodyOf(await member.call('GET', '/notifications?limit=100'), 200);
  return items.flatMap((item: { target_id: string; title: string }) => (item.target_id === orderId ? [item.title] : [])).reverse();
}
