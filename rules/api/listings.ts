import { z } from 'zod';
import { brandProblem, resolveBrand } from '../brands';
import { CONDITIONS, descriptionProblem, photosProblem, priceProblem, shippingProblem, SHOE_TYPES, titleProblem, WIDTHS } from '../listing';
import { sizeProblem } from '../sizes';
import { LISTING_STATUSES, OFFER_STATUSES, SIDES } from '../states';
import { tidy } from '../text';
import { cents, id, moment, pageQuery, person, rule, sizeFields } from './common';

export const brand = z.string('Enter the brand').overwrite(resolveBrand).superRefine(rule(brandProblem));
const threshold = cents.positive('This must be more than $0').nullable();

const listingFields = z.object({
  title: z.string('Enter the title').overwrite(tidy).superRefine(rule(titleProblem)),
  brand,
  ...sizeFields,
  width: z.enum(WIDTHS),
  condition: z.enum(CONDITIONS),
  shoe_type: z.enum(SHOE_TYPES),
  description: z.string().trim().superRefine(rule(descriptionProblem)),
  price_cents: cents.superRefine(rule(priceProblem)),
  shipping_cents: cents.superRefine(rule(shippingProblem)),
  photo_ids: z.array(id, 'Add at least one photo').superRefine(rule(photosProblem)),
  auto_accept_cents: threshold,
  auto_decline_below_cents: threshold,
});

export const newListing = listingFields
  .partial({ width: true, shoe_type: true, description: true, auto_accept_cents: true, auto_decline_below_cents: true })
  .superRefine(rule(sizeProblem, 'size_value'));
/** The size and the thresholds are judged after a change is merged in. */
export const listingChange = listingFields.partial();

/** A pair in a grid or a row. The first photo is its cover. */
export const pairCard = z.object({
  id,
  seller_id: id,
  title: z.string(),
  brand: z.string(),
  ...sizeFields,
  width: z.enum(WIDTHS),
  condition: z.enum(CONDITIONS),
  shoe_type: z.enum(SHOE_TYPES),
  price_cents: cents,
  shipping_cents: cents,
  cover_id: id.nullable(),
  status: z.enum(LISTING_STATUSES),
  created_at: moment,
});

/** A pair as its seller described it; an order keeps a copy. */
export const describedPair = pairCard
  .omit({ status: true, created_at: true })
  .extend({ description: z.string(), photo_ids: z.array(id), version: z.int() });

/** The viewer's own part in a pair. */
const standing = z.object({
  /** A buyer's pending or accepted, unpaid offer; for the seller, the accepted one. */
  offer: z.object({ id, status: z.enum(OFFER_STATUSES), from_role: z.enum(SIDES), amount_cents: cents, expires_at: moment }).nullable(),
  /** The pair is reserved for the viewer, by an accepted offer or a payment under way. */
  held_for_you: z.boolean(),
  /** For its buyer and its seller. */
  order_id: id.nullable(),
  /** Zero for anyone but the seller. */
  pending_offers: z.int(),
});

export const listing = pairCard.extend({
  ...describedPair.shape,
  updated_at: moment,
  seller: person,
  saved: z.boolean(),
  standing,
  // For the seller alone.
  auto_accept_cents: cents.nullable().optional(),
  auto_decline_below_cents: cents.nullable().optional(),
});

export const ownListingsQuery = pageQuery.extend({ status: z.enum(LISTING_STATUSES).optional() });

export const savedIds = z.object({ listing_ids: z.array(id) });

export type NewListing = z.input<typeof newListing>;
export type ListingChange = z.input<typeof listingChange>;
export type PairCard = z.input<typeof pairCard>;
export type DescribedPair = z.input<typeof describedPair>;
export type Listing = z.input<typeof listing>;
export type SavedIds = z.input<typeof savedIds>;
