import { z } from 'zod';
import { holderNameProblem } from '../payouts';
import { CLAIM_REASONS, CLAIM_STATUSES, ORDER_STATUSES } from '../states';
import { tidy } from '../text';
import { CARRIERS, tidyTracking, trackingProblem } from '../tracking';
import { postalAddress } from './accounts';
import { cents, id, moment, pageOf, pageQuery, person, rule } from './common';
import { describedPair } from './listings';

const carrier = z.enum(CARRIERS, 'Choose the carrier');
const tracking = z.string('Enter the tracking number').overwrite(tidyTracking).superRefine(rule(trackingProblem));
const transferStatus = z.enum(['owed', 'sent']);

export const claim = z.object({
  id,
  order_id: id,
  reason: z.enum(CLAIM_REASONS),
  text: z.string(),
  photo_ids: z.array(id),
  status: z.enum(CLAIM_STATUSES),
  /** Opened by a deadline, not by the buyer. */
  automatic: z.boolean(),
  decided_by: id.nullable(),
  note: z.string().nullable(),
  created_at: moment,
  decided_at: moment.nullable(),
});

export const orderSummary = z.object({
  id,
  listing_id: id,
  buyer_id: id,
  seller_id: id,
  buyer: person,
  seller: person,
  /** The listing as it was bought. */
  listing: describedPair,
  item_cents: cents,
  shipping_cents: cents,
  credit_used_cents: cents,
  charged_cents: cents,
  payment_ref: z.string().nullable(),
  /** Null for the seller once the order is final. */
  ship_to: postalAddress.nullable(),
  carrier: carrier.nullable(),
  tracking: z.string().nullable(),
  status: z.enum(ORDER_STATUSES),
  ship_by: moment,
  delivered_at: moment.nullable(),
  claim_until: moment.nullable(),
  /** When the order moves on by itself if no one acts. */
  deadline: moment.nullable(),
  created_at: moment,
});

export const order = orderSummary.extend({
  timeline: z.array(z.object({ status: z.enum(ORDER_STATUSES), at: moment })),
  claim: claim.nullable(),
  /** The buyer's rating of the seller. */
  stars: z.int().nullable(),
  /** Of the payout for the seller, and of the refund to the card for the buyer. */
  transfer_status: transferStatus.nullable(),
  /** True only for a seller who has yet to add a payout account. */
  needs_payout_account: z.boolean(),
  /** Paid with test money: no real shoes should be posted. */
  test_payment: z.boolean(),
});

export const orderQuery = pageQuery.extend({ role: z.enum(['buying', 'selling']).optional() });
export const shipment = z.object({ carrier, tracking, confirm_unrecognised: z.boolean().optional() });

const STAR_RANGE = 'Choose from 1 to 5 stars';
export const review = z.object({ stars: z.int(STAR_RANGE).min(1, STAR_RANGE).max(5, STAR_RANGE) });

export const carrierEvent = z.object({
  carrier,
  tracking,
  status: z.enum(['in_transit', 'delivered']),
  occurred_at: z.iso.datetime({ offset: true }),
  /** Where the carrier left the parcel, if it says. */
  postal_code: z.string().min(1).max(20).optional(),
});
export const carrierReceipt = z.object({ orders_updated: z.int() });

export const payoutAccountRequest = z.object({
  holder_name: z.string('Enter the name').overwrite(tidy).superRefine(rule(holderNameProblem)),
});
export const payout = z.object({ order_id: id, title: z.string(), amount_cents: cents, status: transferStatus, created_at: moment });
export const payoutPage = pageOf(payout);
export const payoutAccount = z.object({
  payout_account_id: z.string().nullable(),
  /** For sales that are not final yet. */
  held_cents: z.int(),
  owed_cents: z.int(),
  sent_cents: z.int(),
  test_payment: z.boolean(),
});

export type Claim = z.input<typeof claim>;
export type OrderSummary = z.input<typeof orderSummary>;
export type Order = z.input<typeof order>;
export type OrderRole = NonNullable<z.input<typeof orderQuery>['role']>;
export type Shipment = z.input<typeof shipment>;
export type CarrierEvent = z.input<typeof carrierEvent>;
export type Payout = z.input<typeof payout>;
export type PayoutAccount = z.input<typeof payoutAccount>;

export type ClaimReply = z.output<typeof claim>;
export type OrderSummaryReply = z.output<typeof orderSummary>;
export type OrderReply = z.output<typeof order>;
export type PayoutReply = z.output<typeof payout>;
