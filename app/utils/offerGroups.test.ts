import type { Offer } from '@outgrown/rules/api/offers';
import { groupOffers } from './offerGroups';

const offer = (id: string, changes: Partial<Offer> = {}) =>
  ({
    id,
    negotiation_id: id,
    listing_id: 'boots',
    your_side: 'seller',
    status: 'pending',
    amount_cents: 2000,
    created_at: '2027-01-02',
    ...changes,
  }) as Offer;
const cards = (...offers: Offer[]) => groupOffers(offers).map(group => group.offers.map(({ id }) => id));

test('rivals share the card of the first of them: highest first, and the earlier of two equal ones', () => {
  expect(
    cards(
      offer('late'),
      offer('other', { listing_id: 'sandals' }),
      offer('early', { created_at: '2027-01-01' }),
      offer('high', { amount_cents: 2001 })
    )
  ).toEqual([['high', 'early', 'late'], ['other']]);
});

test('an ended offer is no rival', () => {
  expect(cards(offer('open'), offer('ended', { status: 'declined', amount_cents: 3000 }))).toEqual([['open'], ['ended']]);
});

test('a negotiation shows once', () => {
  expect(cards(offer('third', { negotiation_id: 'first' }), offer('first', { status: 'countered' }))).toEqual([['third']]);
});
