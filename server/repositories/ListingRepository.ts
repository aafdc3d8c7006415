import { and, eq, inArray, or, sql } from 'drizzle-orm';
import type { Database } from '../database/Database';
import { prepared, type Slots } from '../database/prepared';
import { listings } from '../database/schema/listings';
import { offers } from '../database/schema/offers';

export type StoredListing = typeof listings.$inferSelect;
export type ListingValues = typeof listings.$inferInsert;

const addListing = prepared((db, values: Slots<ListingValues>) => db.insert(listings).values(values).returning({ id: listings.id }));
const lockListing = prepared((db, { id }: Slots<{ id: string }>) =>
  db.select().from(listings).where(eq(listings.id, id)).for('no key update')
);
const changeListing = prepared((db, { id, ...values }: Slots<Partial<ListingValues> & { id: string }>) =>
  db.update(listings).set(values).where(eq(listings.id, id))
);

/** Listing rows as they are stored. A listing's row lock guards its offers, attempts and order too. */
export class ListingRepository {
  constructor(
    private readonly database: Database,
    private readonly onChange: () => void
  ) {}

  async add(values: ListingValues): Promise<string> {
    const [row] = await addListing(this.database, values);
    this.onChange();
    return row!.id;
  }

  async lock(id: string): Promise<StoredListing | undefined> {
    const [row] = await lockListing(this.database, { id });
    return row;
  }

  /** False, without waiting, if another transaction holds the row. */
  async lockIfFree(id: string): Promise<boolean> {
    const row = this.database.sql.select({ id: listings.id }).from(listings).where(eq(listings.id, id));
    return (await row.for('no key update', { skipLocked: true })).length > 0;
  }

  async change(id: string, values: Partial<ListingValues>): Promise<void> {
    await changeListing(this.database, { ...values, id });
    this.onChange();
  }

  setStatus(id: string, status: 'active' | 'sold' | 'removed'): Promise<void> {
    return this.change(id, { status, reserved_by: null, paying: false });
  }

  reserve(id: string, buyerId: string, { paying }: { paying: boolean }): Promise<void> {
    return this.change(id, { status: 'reserved', reserved_by: buyerId, paying });
  }

  /** The pairs that the user is selling, holds, or has an open offer on. */
  async inPlayFor(userId: string): Promise<string[]> {
    const selling = and(eq(listings.seller_id, userId), inArray(listings.status, ['active', 'reserved']));
    const rows = await this.database.sql
      .select({ id: listings.id })
      .from(listings)
      .where(or(selling, eq(listings.reserved_by, userId)))
      .union(
        this.database.sql
          .select({ id: offers.listing_id })
          .from(offers)
          .where(and(eq(offers.buyer_id, userId), sql`${offers.due_at} is not null`))
      );
    return rows.map(({ id }) => id).sort();
  }
}
