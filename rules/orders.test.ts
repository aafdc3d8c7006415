import fc from 'fast-check';
import { FINAL_STATUSES, isFinal, ORDER_STEPS, settlementOf } from './orders';
import { ORDER_STATUSES } from './states';

test.each(ORDER_STATUSES)('a %s order is final, or moves on without the buyer or the seller', status => {
  const movers = Object.values(ORDER_STEPS).flatMap(step => (step.from.some(from => from === status) ? [step.by] : []));
  if (isFinal(status)) expect(movers).toEqual([]);
  else expect(movers).toContain(status === 'claimed' ? 'support' : 'clock');
});

test('a final order’s whole total goes to one side', () => {
  const cents = fc.nat(53_000);
  fc.assert(
    fc.property(cents, cents, fc.constantFrom(...FINAL_STATUSES), (charged_cents, credit_used_cents, status) => {
      const { to_seller_cents, to_card_cents, to_credit_cents } = settlementOf({ charged_cents, credit_used_cents }, status);
      const total = charged_cents + credit_used_cents;
      expect([to_seller_cents, to_card_cents + to_credit_cents]).toEqual(status === 'completed' ? [total, 0] : [0, total]);
      expect(to_card_cents).toBeLessThanOrEqual(charged_cents);
    }),
    { seed: 5 }
  );
});
