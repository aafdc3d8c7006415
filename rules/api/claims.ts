import { z } from 'zod';
import { claimPhotosProblem, claimTextProblem, DECISIONS, noteProblem } from '../claims';
import { CLAIM_REASONS } from '../states';
import { id, rule } from './common';
import { claim, order, orderSummary } from './orders';

export const newClaim = z
  .object({
    order_id: id,
    reason: z.enum(CLAIM_REASONS, 'Choose what went wrong'),
    text: z.string().trim().optional(),
    photo_ids: z.array(id).superRefine(rule(claimPhotosProblem)).optional(),
  })
  .superRefine(rule(claimTextProblem, 'text'));

export const ruling = z
  .object({ decision: z.enum(DECISIONS), note: z.string().trim().nullish(), delivery_confirmed: z.boolean().optional() })
  .superRefine(rule(noteProblem, 'note'));

export const supportClaim = claim.extend({
  order: orderSummary.omit({ ship_to: true }).extend({ timeline: order.shape.timeline }),
  /** City, state and postal code while the claim is open, to hold against the carrier's page. */
  destination: z.string().nullable(),
  /** The agent is this order's buyer or seller, and so cannot decide it. */
  own_order: z.boolean(),
});

export type NewClaim = z.input<typeof newClaim>;
export type Ruling = z.input<typeof ruling>;
export type SupportClaim = z.input<typeof supportClaim>;
export type SupportClaimReply = z.output<typeof supportClaim>;
