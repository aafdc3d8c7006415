import { dollars } from './money';
import type { OfferStatus, Side } from './states';
import type { Problem } from './text';

/** How long an offer waits for an answer, and how long an accepted one holds the pair. */
export const OFFER_HOURS = 24;
export const REMINDER_HOURS = 2;
export const SUGGESTED_PERCENTS_OFF = [10, 15, 20] as const;

/** Past these, a buyer's offers wait for the seller whatever the thresholds say. */
export const AUTO_ACCEPT_LIMITS = { unpaidReservations: 3, lapses: 2, lapseDays: 30 } as const;

/** Why an offer is `expired`. `given_up` alone goes with `withdrawn`: the buyer let go of an accepted offer. */
export const END_REASONS = [
  'unanswered',
  'unpaid',
  'given_up',
  'other_accepted',
  'sold',
  'removed',
  'pair_changed',
  'price_changed',
  'account_closed',
] as const;
export type EndReason = (typeof END_REASONS)[number];

export type OfferAction = 'accept' | 'counter' | 'decline' | 'withdraw' | 'pay';

export interface OfferState {
  status: OfferStatus;
  from_role: Side;
  /** A paid offer stays `accepted`, and has its order. */
  order_id: string | null;
}

interface Transition {
  from: OfferStatus;
  action: OfferAction;
  by: 'author' | 'recipient' | 'buyer';
  to: OfferStatus;
}

/** All that a person can do to an offer. Expiry is the server's, from `pending` or from `accepted` and unpaid. */
export const OFFER_TRANSITIONS: readonly Transition[] = [
  { from: 'pending', action: 'accept', by: 'recipient', to: 'accepted' },
  { from: 'pending', action: 'counter', by: 'recipient', to: 'countered' },
  { from: 'pending', action: 'decline', by: 'recipient', to: 'declined' },
  { from: 'pending', action: 'withdraw', by: 'author', to: 'withdrawn' },
  { from: 'accepted', action: 'pay', by: 'buyer', to: 'accepted' },
  { from: 'accepted', action: 'withdraw', by: 'buyer', to: 'withdrawn' },
];

export const otherSide = (side: Side): Side => (side === 'buyer' ? 'seller' : 'buyer');

/** Waiting for an answer or for payment. */
export const isOpenOffer = (offer: OfferState): boolean => offer.status === 'pending' || (offer.status === 'accepted' && !offer.order_id);

function offerTransitions(offer: OfferState, side: Side): Transition[] {
  const parts = [side, side === offer.from_role ? 'author' : 'recipient'];
  return isOpenOffer(offer) ? OFFER_TRANSITIONS.filter(({ from, by }) => from === offer.status && parts.includes(by)) : [];
}

/** What `side` may do now, the main action first. */
export const offerActions = (offer: OfferState, side: Side): OfferAction[] => offerTransitions(offer, side).map(({ action }) => action);

/** The side that must answer or pay; undefined once the offer has ended. */
export function whoseTurn(offer: OfferState): Side | undefined {
  if (!isOpenOffer(offer)) return undefined;
  return offer.status === 'pending' ? otherSide(offer.from_role) : 'buyer';
}

/** The offer that a counter answers. */
export interface Answered {
  amount_cents: number;
  from_role: Side;
}

export const leastOffer = (priceCents: number): number => Math.ceil(priceCents / 2);

/** Both ends are allowed. A counter has no room left if `least` is above `most`. */
export function offerBounds(priceCents: number, answered?: Answered): { least: number; most: number } {
  return {
    least: answered?.from_role === 'buyer' ? answered.amount_cents + 1 : leastOffer(priceCents),
    most: answered?.from_role === 'seller' ? answered.amount_cents - 1 : priceCents - 1,
  };
}

export function offerAmountProblem(cents: number, priceCents: number, answered?: Answered): Problem {
  const { least, most } = offerBounds(priceCents, answered);
  if (answered && least > most) return `There is no room to counter ${dollars(answered.amount_cents)}. Accept it or decline it`;
  if (cents < least)
    return answered?.from_role === 'buyer'
      ? `Your counter must be above their ${dollars(answered.amount_cents)}`
      : `The least you can offer is ${dollars(least)}, half the price`;
  if (cents <= most) return undefined;
  return answered?.from_role === 'seller'
    ? `Your counter must be below their ${dollars(answered.amount_cents)}`
    : `An offer must be below the price of ${dollars(priceCents)}`;
}

export const percentOff = (priceCents: number, percent: number): number => Math.round((priceCents * (100 - percent)) / 100);

/** Halfway between `answered` and the counterer's last word: their previous amount, or else the price. Undefined if there is no room. */
export function midpointCounter(priceCents: number, answered: Answered, previousCents = priceCents): number | undefined {
  const { least, most } = offerBounds(priceCents, answered);
  return least > most ? undefined : Math.min(most, Math.max(least, Math.round((answered.amount_cents + previousCents) / 2)));
}
