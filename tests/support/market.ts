import { sql } from 'drizzle-orm';
import type { NewListing } from '@outgrown/rules/api/listings';
import { addAddress, type Member, signUp } from './accounts';
import { bodyOf } from './callApi';
import { buyPair, listPair } from './deals';
import { uploadPhoto } from './photos';
import type { TestServer } from './TestServer';

export interface Trader extends Member {
  address_id: string;
  list(fields?: Partial<NewListing>): Promise<string>;
  /** The body of a GET that must succeed. */
  // eslint-disable-next-line @typescript-eslint/no-explicit-any
  get(path: string): Promise<any>;
}

/** A member with an address, who lists every pair with the same photo. */
export async function newTrader(server: TestServer): Promise<Trader> {
  const member = await signUp(server);
  let photo: Promise<string> | undefined;
  return {
    ...member,
    address_id: (await addAddress(server, member)).id,
    list: async fields => (await listPair(server, member, { photo_ids: [await (photo ??= uploadPhoto(server, member))], ...fields })).id,
    get: async path => bodyOf(await member.call('GET', path), 200),
  };
}

export const SHIPMENT = { carrier: 'usps', tracking: '9400111201080805483016' };

/** Credit as people come by it: an order of that total, a claim, and an agent's decision. */
export async function earnCredit(server: TestServer, buyer: Member, cents: number, { seller, agent }: { seller: Trader; agent: Member }) {
  const order = await buyPair(server, buyer, await seller.list({ price_cents: cents, shipping_cents: 0 }));
  bodyOf(await seller.call('POST', `/orders/${order.id}/ship`, SHIPMENT), 200);
  const claim = bodyOf(await buyer.call('POST', '/claims', { order_id: order.id, reason: 'not_shipped' }), 201);
  await server.grantSupport(agent.id);
  bodyOf(await agent.call('POST', `/support/claims/${claim.id}/decision`, { decision: 'credit' }), 200);
}

/** The approved charges for a pair in the provider's own records, oldest first. */
export async function chargesFor(server: TestServer, listingId: string) {
  const { rows } = await server.database.sql.execute<{ amount_cents: number; refunded: boolean }>(sql`
    select c.amount_cents, c.refunded from provider_charges c join payment_attempts a on a.id = c.attempt_id
    where a.listing_id = ${listingId} and c.status = 'approved' order by a.created_at`);
  return rows;
}
