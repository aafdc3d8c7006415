import { and, eq, gt, isNotNull, lte, not, or, type SQL, sql } from 'drizzle-orm';
import type { EndReason } from '@outgrown/rules/offers';
import type { Database } from '../database/Database';
import { prepared, type Slots } from '../database/prepared';
import { listings } from '../database/schema/listings';
import { offers } from '../database/schema/offers';

export type StoredOffer = typeof offers.$inferSelect;

export interface BuyerRecord {
  unpaid_reservations: number;
  recent_lapses: number;
  let_this_pair_go: boolean;
}

const open = isNotNull(offers.due_at);
const pendingOn = (listingId: SQL | string): SQL | undefined =>
  and(eq(offers.listing_id, listingId), open, sql`${offers.status} = 'pending'`);

const addOffer = prepared((db, values: Slots<StoredOffer>) => db.insert(offers).values(values));
const findOffer = prepared((db, { id }: Slots<{ id: string }>) => db.select().from(offers).where(eq(offers.id, id)));
const changeOffer = prepared((db, { id, ...values }: Slots<Partial<StoredOffer> & { id: string }>) =>
  db.update(offers).set(values).where(eq(offers.id, id))
);
const dueOrFrom = prepared((db, { listingId, now, buyerId }: Slots<{ listingId: string; now: Date; buyerId?: string }>) => {
  const onPair = eq(offers.listing_id, listingId);
  return db
    .select()
    .from(offers)
    .where(or(and(onPair, lte(offers.due_at, now)), buyerId && and(onPair, open, eq(offers.buyer_id, buyerId))));
});
const expirePending = prepared(
  (
    db,
    {
      listingId,
      least,
      most,
      ...ending
    }: Slots<{ listingId: string; end_reason: EndReason; ended_at: Date; least?: number; most?: number }>
  ) =>
    db
      .update(offers)
      .set({ status: 'expired', due_at: null, ...ending })
      .where(and(pendingOn(listingId), least && sql`${offers.amount_cents} not between ${least} and ${most}`))
      .returning()
);
const countOpened = prepared((db, { listingId, buyerId, since }: Slots<{ listingId: string; buyerId: string; since: Date }>) =>
  db
    .select({ count: sql<number>`count(*)` })
    .from(offers)
    .where(and(eq(offers.listing_id, listingId), eq(offers.buyer_id, buyerId), gt(offers.created_at, since), eq(offers.step, 0)))
);

/** Every write here needs the listing's row lock. */
export class OfferRepository {
  constructor(private readonly database: Database) {}

  async add(offer: StoredOffer): Promise<void> {
    await addOffer(this.database, offer);
  }

  async find(id: string): Promise<StoredOffer | undefined> {
    const [row] = await findOffer(this.database, { id });
    return row;
  }

  async change(id: string, values: Partial<StoredOffer>): Promise<void> {
    await changeOffer(this.database, { ...values, id });
  }

  /** The pair's open offers that are due, and the open offer of one buyer. */
  dueOrFrom(listingId: string, now: Date, buyerId: string | undefined): Promise<StoredOffer[]> {
    return dueOrFrom(this.database, { listingId, now, buyerId });
  }

  expireUnanswered(listingId: string, now: Date): Promise<StoredOffer[]> {
    return this.database.sql
      .update(offers)
      .set({ status: 'expired', end_reason: 'unanswered', due_at: null, ended_at: sql`${offers.expires_at}` })
      .where(and(pendingOn(listingId), lte(offers.due_at, now)))
      .returning();
  }

  /** All that are pending on the pair, or only those outside `keep`. */
  expirePending(listingId: string, end_reason: EndReason, now: Date, keep?: { least: number; most: number }): Promise<StoredOffer[]> {
    return expirePending(this.database, { listingId, end_reason, ended_at: now, ...keep });
  }

  /** The offers that ended because `reservation` was accepted. */
  lostTo({ listing_id, accepted_at }: StoredOffer): Promise<StoredOffer[]> {
    return this.database.sql
      .selectDistinctOn([offers.buyer_id])
      .from(offers)
      .where(and(eq(offers.listing_id, listing_id), eq(offers.end_reason, 'other_accepted'), eq(offers.ended_at, accepted_at!)));
  }

  /** Counters aside. */
  async countOpened(listingId: string, buyerId: string, since: Date): Promise<number> {
    const [row] = await countOpened(this.database, { listingId, buyerId, since });
    return row!.count;
  }

  /**
   * A reservation that is past its time counts as a lapse already, however late the background pass is.
   * The lock makes one buyer's offers on different pairs take turns, so that they cannot pass the limit together.
   */
  async lockRecordOf(buyerId: string, listingId: string, now: Date, lapsesSince: Date): Promise<BuyerRecord> {
    await this.database.sql.execute(sql`select from users where id = ${buyerId} for no key update`);
    const { rows } = await this.database.sql.execute<BuyerRecord & Record<string, unknown>>(sql`
      select count(*) filter (where held) as unpaid_reservations,
        count(*) filter (where not held and status <> 'withdrawn' and expires_at > ${lapsesSince.toISOString()}) as recent_lapses,
        count(*) filter (where not held and listing_id = ${listingId}) > 0 as let_this_pair_go
      from (
        select o.*, o.due_at is not null and (o.expires_at > ${now.toISOString()} or l.paying) as held
        from offers o join listings l on l.id = o.listing_id
        where o.buyer_id = ${buyerId} and o.accepted_at is not null and o.order_id is null and o.end_reason is distinct from 'account_closed'
      ) reservations`);
    return rows[0]!;
  }

  /** Pairs with a reminder or an expiry to apply: anyone's, or those of one person. A reservation that is being paid waits. */
  async pairsDue(now: Date, limit: number, userId?: string): Promise<string[]> {
    const theirs = userId ? or(eq(offers.buyer_id, userId), eq(offers.seller_id, userId)) : undefined;
    const rows = await this.database.sql
      .select({ id: offers.listing_id })
      .from(offers)
      .innerJoin(listings, eq(listings.id, offers.listing_id))
      .where(and(lte(offers.due_at, now), theirs, or(eq(offers.status, 'pending'), not(listings.paying))))
      .orderBy(offers.due_at)
      .limit(limit);
    return [...new Set(rows.map(({ id }) => id))];
  }
}
