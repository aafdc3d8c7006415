import { and, eq, gt, lte, sql } from 'drizzle-orm';
import type { Database } from '../database/Database';
import { throttles } from '../database/schema/accounts';

export class ThrottleRepository {
  constructor(private readonly database: Database) {}

  /** Counts one try unless `most` are counted already. It is one statement, so tries made at once cannot pass the limit. */
  async count(key: string, most: number, now: Date, windowEnd: Date): Promise<boolean> {
    const fresh = sql`(${lte(throttles.expires_at, now)} or ${throttles.tries} = 0)`;
    const counted = await this.database.sql
      .insert(throttles)
      .values({ key, tries: 1, expires_at: windowEnd })
      .onConflictDoUpdate({
        target: throttles.key,
        set: {
          tries: sql`case when ${fresh} then 1 else ${throttles.tries} + 1 end`,
          expires_at: sql`case when ${fresh} then excluded.expires_at else ${throttles.expires_at} end`,
        },
        setWhere: sql`${fresh} or ${throttles.tries} < ${most}::float8`,
      })
      .returning({ key: throttles.key });
    return counted.length > 0;
  }

  async uncount(key: string): Promise<void> {
    await this.database.sql
      .update(throttles)
      .set({ tries: sql`${throttles.tries} - 1` })
      .where(and(eq(throttles.key, key), gt(throttles.tries, 0)));
  }

  async removeExpired(now: Date): Promise<void> {
    await this.database.sql.delete(throttles).where(lte(throttles.expires_at, now));
  }
}
