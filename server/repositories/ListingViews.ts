import { and, eq, isNotNull, ne, or, type SQL, sql } from 'drizzle-orm';
import type { Person } from '@outgrown/rules/api/common';
import type { ListingStatus } from '@outgrown/rules/states';
import type { Database, Sql } from '../database/Database';
import { prepared, type Slots } from '../database/prepared';
import { keyset } from '../database/keyset';
import { users } from '../database/schema/accounts';
import { saves } from '../database/schema/alerts';
import { listings } from '../database/schema/listings';
import { offers } from '../database/schema/offers';
import { orders } from '../database/schema/orders';
import { type Page, type PageRequest, toPage } from '../utils/paging';
import type { StoredListing } from './ListingRepository';
import type { StoredOffer } from './OfferRepository';
import { personColumns } from './personColumns';

export interface ListingView {
  listing: StoredListing;
  seller: Person;
  saved_at: Date | null;
  offer: Pick<StoredOffer, 'id' | 'status' | 'from_role' | 'amount_cents' | 'expires_at'> | null;
  order_id: string | null;
  pending_offers: number;
  /** An offer's deadline has come and is not applied yet. */
  overdue: boolean;
}

/** All that a quote is made from, at one moment. */
export interface BuyerView {
  listing: StoredListing;
  offer: StoredOffer | null;
  credit_cents: number;
  overdue: boolean;
}

const openOffers = sql`from offers o where o.listing_id = ${listings.id} and o.due_at is not null`;
const overdueAt = (now: SQL | string): SQL<boolean> => sql`exists (select ${openOffers} and o.due_at <= ${now})`;
const openOfferOf = (buyer: SQL): SQL | undefined =>
  and(eq(offers.listing_id, listings.id), eq(offers.buyer_id, buyer), isNotNull(offers.due_at));

const findForBuyer = prepared((db, { id, buyerId, now }: Slots<{ id: string; buyerId: string; now: Date }>) =>
  db
    .select({ listing: listings, offer: offers, credit_cents: users.credit_cents, overdue: overdueAt(now) })
    .from(listings)
    .innerJoin(users, eq(users.id, buyerId))
    .leftJoin(offers, openOfferOf(buyerId))
    .where(eq(listings.id, id))
);

function selectViews(db: Sql, viewerId: SQL | string, now: SQL | string) {
  const { id, status, from_role, amount_cents, expires_at } = offers;
  const selling = eq(listings.seller_id, viewerId);
  // The seller's standing is the offer of the buyer who holds the pair.
  const buyer = sql`case when ${selling} then ${listings.reserved_by} else ${viewerId}::uuid end`;
  return db
    .select({
      listing: listings,
      seller: personColumns(users),
      saved_at: saves.created_at,
      offer: { id, status, from_role, amount_cents, expires_at },
      order_id: orders.id,
      pending_offers: sql<number>`case when ${selling} then (select count(*) ${openOffers} and o.status = 'pending') else 0 end`,
      overdue: overdueAt(now),
    })
    .from(listings)
    .innerJoin(users, eq(users.id, listings.seller_id))
    .leftJoin(saves, and(eq(saves.listing_id, listings.id), eq(saves.user_id, viewerId)))
    .leftJoin(offers, openOfferOf(buyer))
    .leftJoin(orders, and(eq(orders.listing_id, listings.id), or(selling, eq(orders.buyer_id, viewerId))));
}

const findView = prepared((db, { id, viewerId, now }: Slots<{ id: string; viewerId: string; now: Date }>) =>
  selectViews(db, viewerId, now).where(eq(listings.id, id))
);

/** Listings joined with the viewer's own part in them. */
export class ListingViews {
  constructor(private readonly database: Database) {}

  async one(id: string, viewerId: string, now: Date): Promise<ListingView | undefined> {
    const [view] = await findView(this.database, { id, viewerId, now });
    return view;
  }

  async forBuyer(id: string, buyerId: string, now: Date): Promise<BuyerView | undefined> {
    const [view] = await findForBuyer(this.database, { id, buyerId, now });
    return view;
  }

  async ofSeller(sellerId: string, status: ListingStatus | undefined, page: PageRequest, now: Date): Promise<Page<ListingView>> {
    const { after, order, limit } = keyset(listings.created_at, listings.id, page);
    const views = await selectViews(this.database.sql, sellerId, now.toISOString())
      .where(and(eq(listings.seller_id, sellerId), status && eq(listings.status, status), after))
      .orderBy(...order)
      .limit(limit);
    return toPage(views, page, ({ listing }) => ({ at: listing.created_at, id: listing.id }));
  }

  /** The latest save first. A removed pair has nothing left to show. */
  async savedBy(userId: string, page: PageRequest, now: Date): Promise<Page<ListingView>> {
    const { after, order, limit } = keyset(saves.created_at, saves.listing_id, page);
    const views = await selectViews(this.database.sql, userId, now.toISOString())
      .where(and(eq(saves.user_id, userId), ne(listings.status, 'removed'), after))
      .orderBy(...order)
      .limit(limit);
    return toPage(views, page, ({ listing, saved_at }) => ({ at: saved_at!, id: listing.id }));
  }
}
