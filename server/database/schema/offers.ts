import { sql } from 'drizzle-orm';
import { boolean, check, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { END_REASONS } from '@outgrown/rules/offers';
import { OFFER_STATUSES, SIDES } from '@outgrown/rules/states';
import { users } from './accounts';
import { instant, randomId } from './columns';
import { listings } from './listings';

export const offers = pgTable(
  'offers',
  {
    id: randomId(),
    listing_id: uuid()
      .notNull()
      .references(() => listings.id),
    buyer_id: uuid()
      .notNull()
      .references(() => users.id),
    seller_id: uuid().notNull(),
    negotiation_id: uuid().notNull(),
    /** 0 for the offer that opens a negotiation, then one more for each counter. */
    step: integer().notNull(),
    parent_offer_id: uuid(),
    amount_cents: integer().notNull(),
    from_role: text({ enum: SIDES }).notNull(),
    status: text({ enum: OFFER_STATUSES }).notNull(),
    end_reason: text({ enum: END_REASONS }),
    automatic: boolean().notNull().default(false),
    order_id: uuid(),
    expires_at: instant().notNull(),
    /** The reminder or the expiry, whichever comes next. Set exactly while the offer is open. */
    due_at: instant(),
    accepted_at: instant(),
    ended_at: instant(),
    created_at: instant().notNull(),
  },
  t => {
    const open = sql`${t.due_at} is not null`;
    return [
      uniqueIndex('one_open_offer').on(t.listing_id, t.buyer_id).where(open),
      uniqueIndex('one_accepted_offer')
        .on(t.listing_id)
        .where(sql`${t.status} = 'accepted'`),
      index('offers_due').on(t.due_at).where(open),
      index('offers_due_on_pair').on(t.listing_id, t.due_at).where(open),
      index('offers_open_to_buy').on(t.buyer_id, t.created_at, t.id).where(open),
      index('offers_open_to_sell').on(t.seller_id, t.created_at, t.id).where(open),
      index('offers_accepted_unpaid')
        .on(t.buyer_id)
        .where(sql`${t.accepted_at} is not null and ${t.order_id} is null`),
      index().on(t.listing_id, t.buyer_id, t.created_at),
      index().on(t.buyer_id, t.created_at, t.id),
      index().on(t.seller_id, t.created_at, t.id),
      check('open_offer_is_due', sql`(${open}) = (${t.status} in ('pending', 'accepted') and ${t.order_id} is null)`),
    ];
  }
);
