import { z } from 'zod';
import { cents, id, moment } from './common';
import { describedPair } from './listings';

export const quote = z.object({
  listing_version: z.int(),
  offer_id: id.nullable(),
  item_cents: cents,
  shipping_cents: cents,
  credit_used_cents: cents,
  charged_cents: cents,
  /** The pair at this version. After `quote_changed`, the new quote beside the old shows what changed. */
  pair: describedPair,
  /** When the accepted offer stops holding the pair. */
  held_until: moment.nullable(),
  /** This buyer's payment is under way; paying again resumes it. */
  paying: z.boolean(),
  /** The provider moves no real money. */
  test_payments: z.boolean(),
});

export const purchase = z.object({ listing_id: id, address_id: id, listing_version: z.int32(), charged_cents: cents });

/**
 * What became of the viewer's last try at paying for a pair. `none`: no try reached the server.
 * `pending`: ask again shortly. `failed`: it was cut off, and any charge that turns up is refunded.
 */
export const paymentResult = z.object({
  status: z.enum(['none', 'pending', 'paid', 'declined', 'failed']),
  order_id: id.nullable(),
  message: z.string().nullable(),
  started_at: moment.nullable(),
});

export type Quote = z.input<typeof quote>;
export type Purchase = z.input<typeof purchase>;
export type PaymentResult = z.input<typeof paymentResult>;
