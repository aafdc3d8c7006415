import fc from 'fast-check';
import { leastOffer, midpointCounter, offerActions, offerAmountProblem, whoseTurn } from './offers';

test('the least offer is half the price, rounded up', () => {
  expect([4000, 1999, 501].map(leastOffer)).toEqual([2000, 1000, 251]);
});

test.each([
  [1999, undefined, 'The least you can offer is $20, half the price'],
  [2000, undefined, undefined],
  [3999, undefined, undefined],
  [4000, undefined, 'An offer must be below the price of $40'],
  [3000, ['buyer', 3000], 'Your counter must be above their $30'],
  [4000, ['buyer', 3000], 'An offer must be below the price of $40'],
  [3500, ['seller', 3500], 'Your counter must be below their $35'],
  [1999, ['seller', 3500], 'The least you can offer is $20, half the price'],
  [3999, ['buyer', 3999], 'There is no room to counter $39.99. Accept it or decline it'],
] as const)('%d on a price of 4000, answering %j', (cents, answered, problem) => {
  expect(offerAmountProblem(cents, 4000, answered && { from_role: answered[0], amount_cents: answered[1] })).toBe(problem);
});

test('the suggested counter is always allowed', () => {
  expect(midpointCounter(4000, { from_role: 'buyer', amount_cents: 3000 })).toBe(3500);
  expect(midpointCounter(4000, { from_role: 'seller', amount_cents: 3500 }, 3000)).toBe(3250);
  const cents = fc.integer({ min: 500, max: 50_000 });
  fc.assert(
    fc.property(cents, cents, cents, fc.constantFrom('buyer', 'seller'), (price, amount_cents, previous, from_role) => {
      fc.pre(!offerAmountProblem(amount_cents, price));
      const counter = midpointCounter(price, { amount_cents, from_role }, previous);
      return counter === undefined || !offerAmountProblem(counter, price, { amount_cents, from_role });
    }),
    { seed: 1 }
  );
});

test.each([
  ['pending', 'buyer', null, ['withdraw'], ['accept', 'counter', 'decline'], 'seller'],
  ['pending', 'seller', null, ['accept', 'counter', 'decline'], ['withdraw'], 'buyer'],
  ['accepted', 'buyer', null, ['pay', 'withdraw'], [], 'buyer'],
  ['accepted', 'seller', null, ['pay', 'withdraw'], [], 'buyer'],
  ['accepted', 'buyer', 'paid', [], [], undefined],
  ['countered', 'buyer', null, [], [], undefined],
] as const)('a %s offer from the %s (order: %s)', (status, from_role, order_id, buyer, seller, turn) => {
  const offer = { status, from_role, order_id };
  expect([offerActions(offer, 'buyer'), offerActions(offer, 'seller'), whoseTurn(offer)]).toEqual([buyer, seller, turn]);
});
