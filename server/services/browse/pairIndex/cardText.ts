import type { PairCard } from '@outgrown/rules/api/listings';
import type { IndexedPair } from '../../../repositories/PairFeedRepository';
import { SHELVES } from './shelves';

const ID_LENGTH = 36;
const OPENING = '{"id":"';
const SHELF_FIELDS = SHELVES.map(shelf => `,${JSON.stringify({ ...shelf, status: 'active' } satisfies Partial<PairCard>).slice(1)}`);

/** The middle of a card's JSON: what the index's columns do not hold. It begins with the id's own characters. */
export const storedCard = ({ id, seller_id, cover_id, created_ms, title, brand }: IndexedPair): string =>
  JSON.stringify({ id, seller_id, cover_id, title, brand, created_at: new Date(created_ms) }).slice(OPENING.length, -1);

export const storedId = (stored: string): string => stored.slice(0, ID_LENGTH);

export const storedTitle = (stored: string): string => JSON.parse(`${OPENING}${stored}}`).title;

/** A `pairCard` as JSON. */
export const cardJson = (stored: string, shelf: number, price: number, shipping: number): string =>
  `${OPENING}${stored},"price_cents":${price},"shipping_cents":${shipping}${SHELF_FIELDS[shelf]}`;
