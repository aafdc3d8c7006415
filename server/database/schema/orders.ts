import { sql } from 'drizzle-orm';
import { check, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { PostalAddress } from '@outgrown/rules/address';
import type { DescribedPair } from '@outgrown/rules/api/listings';
import { ORDER_STATUSES } from '@outgrown/rules/states';
import { users } from './accounts';
import { instant, randomId } from './columns';
import { listings } from './listings';

export const orders = pgTable(
  'orders',
  {
    id: randomId(),
    listing_id: uuid()
      .notNull()
      .unique()
      .references(() => listings.id),
    buyer_id: uuid()
      .notNull()
      .references(() => users.id),
    seller_id: uuid()
      .notNull()
      .references(() => users.id),
    /** The listing as it was bought. */
    listing: jsonb().$type<DescribedPair>().notNull(),
    item_cents: integer().notNull(),
    shipping_cents: integer().notNull(),
    credit_used_cents: integer().notNull(),
    charged_cents: integer().notNull(),
    payment_ref: text(),
    ship_to: jsonb().$type<PostalAddress>(),
    carrier: text(),
    tracking: text(),
    status: text({ enum: ORDER_STATUSES }).notNull(),
    ship_by: instant().notNull(),
    delivered_at: instant(),
    claim_until: instant(),
    created_at: instant().notNull(),
  },
  t => [
    index().on(t.buyer_id, t.created_at, t.id),
    index().on(t.seller_id, t.created_at, t.id),
    check(
      'order_adds_up',
      sql`${t.charged_cents} + ${t.credit_used_cents} = ${t.item_cents} + ${t.shipping_cents} and ${t.charged_cents} >= 0 and ${t.credit_used_cents} >= 0`
    ),
  ]
);
