import type { PairCard } from '@outgrown/rules/api/listings';
import type { IndexedPair } from '../../../repositories/PairFeedRepository';
import { SHELVES } from './shelves';

/* What is stored of a card is only what the index's columns do not hold: fixed-width values, then two fields as JSON. */
const ID = 36;
const SELLER = ID + 36;
const COVER = SELLER + 36;
const CREATED = COVER + 24;
const NO_COVER = ' '.repeat(COVER - SELLER);

const SHELF_FIELDS = SHELVES.map(shelf => JSON.stringify({ ...shelf, status: 'active' } satisfies Partial<PairCard>).slice(1, -1));

/** It begins with the id. */
export function storedCard({ id, seller_id, cover_id, created_ms, title, brand }: IndexedPair): string {
  return `${id}${seller_id}${cover_id ?? NO_COVER}${new Date(created_ms).toISOString()}${JSON.stringify(title)},"brand":${JSON.stringify(brand)}`;
}

export const storedId = (stored: string): string => stored.slice(0, ID);

export const storedTitle = (stored: string): string => JSON.parse(`{"title":${stored.slice(CREATED)}}`).title;

/** A `pairCard` as JSON. */
export function cardJson(stored: string, shelf: number, price: number, shipping: number): string {
  const cover = stored[SELLER] === ' ' ? 'null' : `"${stored.slice(SELLER, COVER)}"`;
  return (
    `{"id":"${stored.slice(0, ID)}","seller_id":"${stored.slice(ID, SELLER)}","cover_id":${cover},"title":${stored.slice(CREATED)},` +
    `${SHELF_FIELDS[shelf]},"price_cents":${price},"shipping_cents":${shipping},"created_at":"${stored.slice(COVER, CREATED)}"}`
  );
}
