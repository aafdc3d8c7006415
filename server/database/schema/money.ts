import { sql } from 'drizzle-orm';
import { check, index, integer, jsonb, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import type { PostalAddress } from '@outgrown/rules/address';
import { instant, randomId } from './columns';

/** One try at paying for a pair. If it succeeds, the order takes its id. */
export const paymentAttempts = pgTable(
  'payment_attempts',
  {
    id: randomId(),
    listing_id: uuid().notNull(),
    buyer_id: uuid().notNull(),
    offer_id: uuid(),
    item_cents: integer().notNull(),
    shipping_cents: integer().notNull(),
    credit_used_cents: integer().notNull(),
    charged_cents: integer().notNull(),
    /** Kept only while the attempt is live. */
    ship_to: jsonb().$type<PostalAddress>(),
    /** `abandoned`: the provider knew of no charge. `refunded`: one turned up afterwards. */
    status: text({ enum: ['live', 'paid', 'declined', 'abandoned', 'refunded'] }).notNull(),
    message: text(),
    /** When the charge was last sent to the provider. */
    tried_at: instant().notNull(),
    /** When to ask the provider next. An abandoned attempt is watched too. */
    check_at: instant(),
    created_at: instant().notNull(),
  },
  t => [
    uniqueIndex('one_live_attempt')
      .on(t.listing_id)
      .where(sql`${t.status} = 'live'`),
    index().on(t.listing_id, t.buyer_id, t.created_at),
    index()
      .on(t.check_at)
      .where(sql`${t.check_at} is not null`),
  ]
);

/** Append-only, by a trigger. The lines of one entry sum to zero. */
export const ledgerLines = pgTable(
  'ledger_lines',
  {
    /** The order or attempt; for forfeited credit, the user. */
    subject_id: uuid().notNull(),
    entry: text({ enum: ['credit_held', 'credit_released', 'charge', 'settlement', 'transfer', 'forfeit'] }).notNull(),
    account: text({ enum: ['provider', 'held', 'credit', 'owed', 'forfeited'] }).notNull(),
    /** Whose `credit` or `owed` account it is. */
    user_id: uuid(),
    amount_cents: integer().notNull(),
    created_at: instant().notNull(),
  },
  // So nothing is charged, settled or sent twice.
  t => [primaryKey({ columns: [t.subject_id, t.entry, t.account] })]
);

/** A refund or a payout. It stays owed until the provider confirms it. */
export const transfers = pgTable(
  'transfers',
  {
    /** For the refund of a late charge, the attempt. */
    order_id: uuid().primaryKey(),
    kind: text({ enum: ['refund', 'payout'] }).notNull(),
    user_id: uuid().notNull(),
    amount_cents: integer().notNull(),
    /** The charge that a refund reverses. */
    payment_ref: text(),
    status: text({ enum: ['owed', 'sent'] })
      .notNull()
      .default('owed'),
    tries: integer().notNull().default(0),
    /** Null once sent, and while the seller has no payout account. */
    next_try_at: instant(),
    sent_at: instant(),
    created_at: instant().notNull(),
  },
  t => [
    index().on(t.user_id, t.kind, t.created_at, t.order_id),
    index()
      .on(t.next_try_at)
      .where(sql`${t.next_try_at} is not null`),
    check('transfer_has_amount', sql`${t.amount_cents} > 0`),
    check('refund_has_charge', sql`(${t.kind} = 'refund') = (${t.payment_ref} is not null)`),
  ]
);
