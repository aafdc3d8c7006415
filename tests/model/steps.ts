import fc from 'fast-check';
import type { Fate } from '../support/ShakyProvider';
import { DAY, HOUR } from './MarketModel';

export const PEOPLE = 4;

const index = fc.nat(59);
const price = fc.constantFrom(500, 1001, 3000, 4000);
const shipping = fc.constantFrom(0, 600);
/** Of the price, so that most amounts are in bounds and some are not. */
const share = fc.constantFrom(0.49, 0.5, 0.6, 0.7, 0.8, 0.9, 0.95, 1);
/** Most steps pick a record that is still in play and the person whose turn it is; a wild one picks any. */
const wild = fc.nat(4).map(roll => roll === 4);
const fate = fc.constantFrom<Fate>('fine', 'fine', 'decline', 'reply lost', 'cut off', 'never arrives', 'late', 'late');
const span = fc.constantFrom(HOUR, 22 * HOUR, DAY - 1, DAY, DAY, 3 * DAY, 5 * DAY, 14 * DAY);

const kind = <K extends string, T>(name: K, weight: number, fields: { [F in keyof T]: fc.Arbitrary<T[F]> }) => ({
  weight,
  arbitrary: fc.record(fields, { noNullPrototype: true }).map(values => ({ do: name, ...values })),
});
const aimed = { target: index, who: index, wild };

const step = fc.oneof(
  kind('list', 3, { who: index, price, shipping, thresholds: fc.boolean() }),
  kind('edit', 2, { ...aimed, change: fc.oneof(fc.record({ price }), fc.record({ shipping })) }),
  kind('remove', 1, aimed),
  kind('offer', 14, { ...aimed, share }),
  kind('answer', 10, { ...aimed, share, action: fc.constantFrom('accept', 'accept', 'counter', 'counter', 'decline', 'withdraw') }),
  kind('pay', 9, { ...aimed, fate, rival: fc.boolean(), stale: fc.nat(7).map(roll => roll === 7) }),
  kind('meddle', 3, { ...aimed, action: fc.constantFrom('accept', 'counter', 'decline', 'withdraw'), agreed: fc.boolean() }),
  kind('moveOrder', 9, aimed),
  kind('addPayoutAccount', 1, { who: index }),
  kind('wait', 2, { span }),
  kind('pass', 2, { crash: fc.nat(3).map(roll => roll === 3), provider: fc.constantFrom('up', 'up', 'down', 'loses confirmations') }),
  kind('lateChargesArrive', 1, {})
);

export type Step = typeof step extends fc.Arbitrary<infer T> ? T : never;
export const stories = fc.array(step, { maxLength: 120, size: 'max' });
