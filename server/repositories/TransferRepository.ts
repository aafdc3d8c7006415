import { and, eq, isNull, lte, sql } from 'drizzle-orm';
import type { Database } from '../database/Database';
import { users } from '../database/schema/accounts';
import { transfers } from '../database/schema/money';

export type Transfer = typeof transfers.$inferSelect;
export type NewTransfer = Pick<typeof transfers.$inferInsert, 'order_id' | 'kind' | 'user_id' | 'amount_cents' | 'payment_ref'>;

const owed = eq(transfers.status, 'owed');

export class TransferRepository {
  constructor(private readonly database: Database) {}

  async owe(transfer: NewTransfer, now: Date): Promise<void> {
    await this.database.sql.insert(transfers).values({ ...transfer, next_try_at: now, created_at: now });
  }

  /** Takes due transfers and books their next try, from 5 seconds to 10 minutes off, in case this one fails. */
  takeDue(dueBy: Date, now: Date, limit: number): Promise<Transfer[]> {
    const due = this.database.sql
      .select({ id: transfers.order_id })
      .from(transfers)
      .where(lte(transfers.next_try_at, dueBy))
      .orderBy(transfers.next_try_at)
      .limit(limit)
      .for('update', { skipLocked: true });
    return this.database.sql
      .update(transfers)
      .set({
        tries: sql`${transfers.tries} + 1`,
        next_try_at: sql`${now.toISOString()}::timestamptz + interval '5 seconds' * (1 << least(${transfers.tries}, 7))`,
      })
      .where(sql`${transfers.order_id} = any(array(${due}))`)
      .returning();
  }

  /** The lock makes a change of account wait for the caller's transaction. */
  async payoutAccountOf(userId: string): Promise<string | undefined> {
    const [user] = await this.database.sql.select({ id: users.payout_account_id }).from(users).where(eq(users.id, userId)).for('share');
    return user?.id ?? undefined;
  }

  async park(orderId: string): Promise<void> {
    await this.database.sql.update(transfers).set({ next_try_at: null, tries: 0 }).where(eq(transfers.order_id, orderId));
  }

  async resumeParked(userId: string, now: Date): Promise<void> {
    await this.database.sql
      .update(transfers)
      .set({ next_try_at: now })
      .where(and(eq(transfers.user_id, userId), owed, isNull(transfers.next_try_at)));
  }

  /** False if another server has marked it already. */
  async markSent(orderId: string, now: Date): Promise<boolean> {
    const marked = await this.database.sql
      .update(transfers)
      .set({ status: 'sent', sent_at: now, next_try_at: null })
      .where(and(eq(transfers.order_id, orderId), owed))
      .returning({ id: transfers.order_id });
    return marked.length > 0;
  }

  async anyOwedTo(userId: string): Promise<Transfer | undefined> {
    const [transfer] = await this.database.sql
      .select()
      .from(transfers)
      .where(and(eq(transfers.user_id, userId), owed))
      .limit(1);
    return transfer;
  }
}
