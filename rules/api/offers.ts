import { z } from 'zod';
import { END_REASONS } from '../offers';
import { OFFER_STATUSES, SIDES } from '../states';
import { cents, id, moment, pageQuery, person } from './common';
import { pairCard } from './listings';

export const counterOffer = z.object({ amount_cents: cents });
/** The status that the person saw. If the offer has left it, nothing is done. */
export const withdrawQuery = z.object({ if_status: z.enum(OFFER_STATUSES).optional() });
export const newOffer = counterOffer.extend({ listing_id: id });

/** One offer or counter in a negotiation. */
export const offerStep = z.object({
  id,
  listing_id: id,
  buyer_id: id,
  seller_id: id,
  /** The id of the negotiation's first offer. */
  negotiation_id: id,
  parent_offer_id: id.nullable(),
  amount_cents: cents,
  from_role: z.enum(SIDES),
  status: z.enum(OFFER_STATUSES),
  end_reason: z.enum(END_REASONS).nullable(),
  /** Set once an accepted offer is paid. */
  order_id: id.nullable(),
  /** The time to answer by, or once accepted, to pay by. */
  expires_at: moment,
  accepted_at: moment.nullable(),
  ended_at: moment.nullable(),
  created_at: moment,
});

export const offer = offerStep.extend({
  your_side: z.enum(SIDES),
  pair: pairCard,
  other_person: person,
  // For the seller alone: whether a threshold gave the answer, and how many other offers on the pair are pending.
  automatic: z.boolean().optional(),
  rival_count: z.int().optional(),
});

export const negotiation = offer.extend({
  /** Every step, oldest first, this one and later counters included. The last is the one to act on. */
  history: z.array(offerStep),
  /** For the seller alone: the best 20 pending offers of other buyers, best first. */
  rivals: z.array(offerStep.extend({ buyer: person })).optional(),
});

/** The list has those that wait for the viewer first, then the other open ones, then the rest; each part newest first. */
export const offersQuery = pageQuery.extend({
  /** By who wrote the offer. */
  box: z.enum(['sent', 'received']).optional(),
  /** By the viewer's side of the sale. */
  role: z.enum(['buying', 'selling']).optional(),
  listing_id: id.optional(),
  /** Leaves out countered offers, so that each negotiation shows once. */
  latest: z.stringbool().optional(),
});

/** How many offers wait for the viewer's answer or payment. */
export const offersWaiting = z.object({ total: z.int(), sent: z.int(), received: z.int(), buying: z.int(), selling: z.int() });

export type NewOffer = z.input<typeof newOffer>;
export type OfferStep = z.input<typeof offerStep>;
export type Offer = z.input<typeof offer>;
export type Negotiation = z.input<typeof negotiation>;
export type OffersWaiting = z.input<typeof offersWaiting>;
