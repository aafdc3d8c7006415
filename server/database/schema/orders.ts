import { sql } from 'drizzle-orm';
import { boolean, check, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { PostalAddress } from '@outgrown/rules/address';
import type { DescribedPair } from '@outgrown/rules/api/listings';
import { CLAIM_REASONS, CLAIM_STATUSES, ORDER_STATUSES } from '@outgrown/rules/states';
import { CARRIERS } from '@outgrown/rules/tracking';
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
    carrier: text({ enum: CARRIERS }),
    tracking: text(),
    status: text({ enum: ORDER_STATUSES }).notNull(),
    ship_by: instant().notNull(),
    shipped_at: instant(),
    delivered_at: instant(),
    claim_until: instant(),
    closed_at: instant(),
    /** The next reminder or deadline. Null while support has the order, and once it is final. */
    due_at: instant(),
    created_at: instant().notNull(),
  },
  t => [
    index().on(t.buyer_id, t.created_at, t.id),
    index().on(t.seller_id, t.created_at, t.id),
    index()
      .on(t.due_at, t.id)
      .where(sql`${t.due_at} is not null`),
    index()
      .on(t.tracking)
      .where(sql`${t.tracking} is not null`),
    check(
      'order_adds_up',
      sql`${t.charged_cents} + ${t.credit_used_cents} = ${t.item_cents} + ${t.shipping_cents} and ${t.charged_cents} >= 0 and ${t.credit_used_cents} >= 0`
    ),
  ]
);

export const claims = pgTable(
  'claims',
  {
    id: randomId(),
    order_id: uuid()
      .notNull()
      .unique()
      .references(() => orders.id),
    reason: text({ enum: CLAIM_REASONS }).notNull(),
    text: text().notNull().default(''),
    photo_ids: uuid().array().notNull(),
    status: text({ enum: CLAIM_STATUSES }).notNull(),
    automatic: boolean().notNull(),
    decided_by: uuid().references(() => users.id),
    note: text(),
    /** The agent saw delivery on the carrier's page. */
    delivery_confirmed: boolean().notNull().default(false),
    created_at: instant().notNull(),
    decided_at: instant(),
  },
  t => [
    index()
      .on(t.created_at, t.id)
      .where(sql`${t.status} = 'open'`),
    index().using('gin', t.photo_ids),
  ]
);

export const reviews = pgTable(
  'reviews',
  {
    order_id: uuid()
      .primaryKey()
      .references(() => orders.id),
    rater_id: uuid()
      .notNull()
      .references(() => users.id),
    stars: integer().notNull(),
    created_at: instant().notNull(),
  },
  t => [check('one_to_five_stars', sql`${t.stars} between 1 and 5`)]
);
