import { and, eq, gt, inArray, isNull, lte, ne, or, sql } from 'drizzle-orm';
import type { Database } from '../database/Database';
import { prepared, type Slots } from '../database/prepared';
import { sizeAlerts } from '../database/schema/alerts';
import { listings } from '../database/schema/listings';

export type StoredAlert = typeof sizeAlerts.$inferSelect;
export type NewPair = typeof listings.$inferSelect;

const unannounced = prepared(db =>
  db
    .select()
    .from(listings)
    .where(sql`${listings.alerts_pending}`)
    .orderBy(listings.created_at)
    .limit(50)
);
const markAnnounced = prepared((db, { id }: Slots<{ id: string }>) =>
  db.update(listings).set({ alerts_pending: false }).where(eq(listings.id, id))
);

export class SizeAlertRepository {
  constructor(private readonly database: Database) {}

  allOf(userId: string): Promise<StoredAlert[]> {
    return this.database.sql.select().from(sizeAlerts).where(eq(sizeAlerts.user_id, userId)).orderBy(sizeAlerts.created_at, sizeAlerts.id);
  }

  async save(alert: StoredAlert): Promise<void> {
    await this.database.sql.insert(sizeAlerts).values(alert).onConflictDoUpdate({ target: sizeAlerts.id, set: alert });
  }

  async remove(id: string): Promise<void> {
    await this.database.sql.delete(sizeAlerts).where(eq(sizeAlerts.id, id));
  }

  /** The oldest few. */
  unannouncedPairs(): Promise<NewPair[]> {
    return unannounced(this.database, {});
  }

  /** Those whose alerts match, in order of id from after `afterUser`. */
  async watchersOf(pair: NewPair, afterUser: string | undefined, limit: number): Promise<string[]> {
    const rows = await this.database.sql
      .selectDistinct({ id: sizeAlerts.user_id })
      .from(sizeAlerts)
      .where(
        and(
          eq(sizeAlerts.enabled, true),
          eq(sizeAlerts.size_system, pair.size_system),
          eq(sizeAlerts.size_value, pair.size_value),
          inArray(sizeAlerts.width, ['any', pair.width]),
          or(isNull(sizeAlerts.brand_key), eq(sizeAlerts.brand_key, pair.brand_key)),
          lte(sizeAlerts.created_at, pair.updated_at),
          ne(sizeAlerts.user_id, pair.seller_id),
          afterUser ? gt(sizeAlerts.user_id, afterUser) : undefined
        )
      )
      .orderBy(sizeAlerts.user_id)
      .limit(limit);
    return rows.map(row => row.id);
  }

  async markAnnounced(listingId: string): Promise<void> {
    await markAnnounced(this.database, { id: listingId });
  }
}
