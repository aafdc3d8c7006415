import { and, eq, getTableColumns, gte, sql } from 'drizzle-orm';
import type { Database } from '../database/Database';
import { prepared, type Slots } from '../database/prepared';
import { users } from '../database/schema/accounts';
import { ledgerLines } from '../database/schema/money';

export type LedgerLine = typeof ledgerLines.$inferInsert;

const appendLines = prepared((db, { json }: Slots<{ json: string }>) => {
  const columns = sql.raw(Object.keys(getTableColumns(ledgerLines)).join());
  return db.insert(ledgerLines).select(sql`select ${columns} from json_populate_recordset(null::${ledgerLines}, ${json})`);
});
const findCredit = prepared((db, { id }: Slots<{ id: string }>) =>
  db.select({ cents: users.credit_cents }).from(users).where(eq(users.id, id))
);

export class LedgerRepository {
  constructor(private readonly database: Database) {}

  async append(lines: LedgerLine[]): Promise<void> {
    await appendLines(this.database, { json: JSON.stringify(lines) });
  }

  async creditOf(userId: string): Promise<number> {
    const [user] = await findCredit(this.database, { id: userId });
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
