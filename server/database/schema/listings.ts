import { sql } from 'drizzle-orm';
import { bigint, boolean, check, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { CONDITIONS, SHOE_TYPES, WIDTHS } from '@outgrown/rules/listing';
import { LISTING_STATUSES } from '@outgrown/rules/states';
import { users } from './accounts';
import { instant, randomId, sizeColumns } from './columns';

export const listings = pgTable(
  'listings',
  {
    id: randomId(),
    seller_id: uuid()
      .notNull()
      .references(() => users.id),
    title: text().notNull(),
    brand: text().notNull(),
    brand_key: text().notNull(),
    ...sizeColumns(),
    width: text({ enum: WIDTHS }).notNull().default('regular'),
    condition: text({ enum: CONDITIONS }).notNull(),
    shoe_type: text({ enum: SHOE_TYPES }).notNull().default('other'),
    description: text().notNull().default(''),
    price_cents: integer().notNull(),
    shipping_cents: integer().notNull(),
    photo_ids: uuid().array().notNull(),
    auto_accept_cents: integer(),
    auto_decline_below_cents: integer(),
    status: text({ enum: LISTING_STATUSES }).notNull().default('active'),
    /** The buyer who holds the pair, by an accepted offer or a payment under way. */
    reserved_by: uuid().references(() => users.id),
    /** The holder's payment is under way, so nothing may end the reservation. */
    paying: boolean().notNull().default(false),
    version: integer().notNull().default(1),
    /** Committed with the listing and cleared with the inbox items, so that a crash loses no alert. */
    alerts_pending: boolean().notNull().default(false),
    /** The transaction that last wrote the row, set by a trigger. The browse index follows it. */
    changed_xid: bigint({ mode: 'number' }).notNull().default(0),
    created_at: instant().notNull(),
    updated_at: instant().notNull(),
  },
  t => [
    index().on(t.seller_id, t.created_at, t.id),
    index().on(t.changed_xid),
    index('comparable_sales')
      .on(t.brand_key, t.size_system, t.condition, t.updated_at)
      .where(sql`${t.status} = 'sold'`),
    index()
      .on(t.created_at)
      .where(sql`${t.alerts_pending}`),
    index()
      .on(t.reserved_by)
      .where(sql`${t.reserved_by} is not null`),
    check('reserved_has_holder', sql`(${t.status} = 'reserved') = (${t.reserved_by} is not null)`),
    check('paying_is_reserved', sql`not ${t.paying} or ${t.status} = 'reserved'`),
  ]
);
