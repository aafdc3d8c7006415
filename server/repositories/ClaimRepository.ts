import { eq, inArray } from 'drizzle-orm';
import type { Database } from '../database/Database';
import { claims, orders } from '../database/schema/orders';

export type StoredClaim = typeof claims.$inferSelect;
type Verdict = Pick<StoredClaim, 'status' | 'decided_by' | 'decided_at' | 'note' | 'delivery_confirmed'>;

export class ClaimRepository {
  constructor(private readonly database: Database) {}

  async add(claim: typeof claims.$inferInsert): Promise<StoredClaim> {
    const [row] = await this.database.sql.insert(claims).values(claim).returning();
    return row!;
  }

  async decide(id: string, verdict: Verdict): Promise<void> {
    await this.database.sql.update(claims).set(verdict).where(eq(claims.id, id));
  }

  async eraseEvidence(buyerId: string): Promise<void> {
    const { sql } = this.database;
    const bought = sql.select({ id: orders.id }).from(orders).where(eq(orders.buyer_id, buyerId));
    await sql.update(claims).set({ text: '', photo_ids: [] }).where(inArray(claims.order_id, bought));
  }
}
