import { and, eq, gte, sql } from 'drizzle-orm';
import type { Database } from '../database/Database';
import { users } from '../database/schema/accounts';
import { ledgerLines } from '../database/schema/money';

export type LedgerLine = typeof ledgerLines.$inferInsert;

export class LedgerRepository {
  constructor(private readonly database: Database) {}

  async append(lines: LedgerLine[]): Promise<void> {
    await this.database.sql.insert(ledgerLines).values(lines);
  }

  async creditOf(userId: string): Promise<number> {
    const [user] = await this.database.sql.select({ cents: users.credit_cents }).from(users).where(eq(users.id, userId));
    return user?.cents ?? 0;
  }

  /** False, with nothing changed, if the balance would go below zero. */
  async changeCredit(userId: string, cents: number): Promise<boolean> {
    const changed = await this.database.sql
      .update(users)
      .set({ credit_cents: sql`${users.credit_cents} + ${cents}` })
      .where(and(eq(users.id, userId), gte(users.credit_cents, -cents)))
      .returning({ id: users.id });
    return changed.length > 0;
  }
}
