import type { Purchase } from '@outgrown/rules/api/checkout';
import type { Listing, NewListing } from '@outgrown/rules/api/listings';
import type { Offer } from '@outgrown/rules/api/offers';
import type { Order } from '@outgrown/rules/api/orders';
import { addAddress } from './accounts';
import { bodyOf, type Reachable } from './callApi';
import { uploadPhoto } from './photos';

interface SignedIn {
  token: string;
}

export const PAIR = {
  title: 'Blue sneakers',
  brand: 'Nike',
  size_system: 'toddler',
  size_value: 8,
  condition: 'good',
  price_cents: 3000,
  shipping_cents: 600,
} as const;

/** Uploads a photo unless `photo_ids` is given. */
export async function listPair(server: Reachable, seller: SignedIn, fields: Partial<NewListing> = {}): Promise<Listing> {
  const photo_ids = fields.photo_ids ?? [await uploadPhoto(server, seller)];
  return bodyOf(await server.call('POST', '/listings', { token: seller.token, body: { ...PAIR, ...fields, photo_ids } }), 201);
}

export async function makeOffer(server: Reachable, { token }: SignedIn, listing_id: string, amount_cents: number): Promise<Offer> {
  return bodyOf(await server.call('POST', '/offers', { token, body: { listing_id, amount_cents } }), 201);
}

/** The body of `POST /orders` as Checkout would send it now. Adds an address if the buyer has none. */
export async function purchaseOf(server: Reachable, { token }: SignedIn, listing_id: string): Promise<Purchase> {
  const { items } = bodyOf(await server.call('GET', '/me/addresses', { token }), 200);
  const address = items[0] ?? (await addAddress(server, { token }));
  const { listing_version, charged_cents } = bodyOf(await server.call('GET', `/listings/${listing_id}/quote`, { token }), 200);
  return { listing_id, address_id: address.id, listing_version, charged_cents };
}

export async function buyPair(server: Reachable, buyer: SignedIn, listingId: string): Promise<Order> {
  return bodyOf(await server.call('POST', '/orders', { token: buyer.token, body: await purchaseOf(server, buyer, listingId) }), 201);
}
