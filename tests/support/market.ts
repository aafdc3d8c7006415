import { sql } from 'drizzle-orm';
import type { NewListing } from '@outgrown/rules/api/listings';
import { addAddress, type Member, signUp } from './accounts';
import { bodyOf } from './callApi';
import { listPair } from './deals';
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

/** The approved charges for a pair in the provider's own records, oldest first. */
export async function chargesFor(server: TestServer, listingId: string) {
  const { rows } = await server.database.sql.execute<{ amount_cents: number; refunded: boolean }>(sql`
    select c.amount_cents, c.refunded from provider_charges c join payment_attempts a on a.id = c.attempt_id
    where a.listing_id = ${listingId} and c.status = 'approved' order by a.created_at`);
  return rows;
}
