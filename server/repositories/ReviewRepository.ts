import { eq, sql } from 'drizzle-orm';
import type { Database } from '../database/Database';
import { users } from '../database/schema/accounts';
import { reviews } from '../database/schema/orders';

export class ReviewRepository {
  constructor(private readonly database: Database) {}

  /** False if the order already has its review. */
  async add(review: typeof reviews.$inferInsert): Promise<boolean> {
    const added = await this.database.sql.insert(reviews).values(review).onConflictDoNothing().returning({ id: reviews.order_id });
    return added.length > 0;
  }

  async countToward(sellerId: string, stars: number): Promise<void> {
    // Rounding recovers the exact sum of stars, so the average never drifts.
    const earlier = sql`round(coalesce(${users.rating_avg}, 0) * ${users.rating_count})`;
    await this.database.sql
      .update(users)
      .set({ rating_avg: sql`(${earlier} + ${stars}) / (${users.rating_count} + 1)`, rating_count: sql`${users.rating_count} + 1` })
      .where(eq(users.id, sellerId));
  }
}
