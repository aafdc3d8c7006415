import { and, desc, eq, notInArray, sql } from 'drizzle-orm';
import type { Database } from '../database/Database';
import { listings } from '../database/schema/listings';
import { orders } from '../database/schema/orders';

type Likeness = Pick<typeof listings.$inferSelect, 'brand_key' | 'size_system' | 'condition'>;

export class SalePriceRepository {
  constructor(private readonly database: Database) {}

  /** What was paid for the latest such pairs, shipping aside. A sale that was undone says nothing of a price. */
  async latest({ brand_key, size_system, condition }: Likeness, most: number): Promise<number[]> {
    const rows = await this.database.sql
      .select({ cents: orders.item_cents })
      .from(listings)
      .innerJoin(orders, eq(orders.listing_id, listings.id))
      .where(
        and(
          sql`${listings.status} = 'sold'`,
          eq(listings.brand_key, brand_key),
          eq(listings.size_system, size_system),
          eq(listings.condition, condition),
          notInArray(orders.status, ['refunded', 'credited', 'cancelled'])
        )
      )
      .orderBy(desc(listings.updated_at))
      .limit(most);
    return rows.map(row => row.cents);
  }
}
