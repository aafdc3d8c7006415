import { and, eq, isNull, type SQL } from 'drizzle-orm';
import type { z } from 'zod';
import type { me } from '@outgrown/rules/api/accounts';
import type { Database } from '../database/Database';
import { prepared, type Slots } from '../database/prepared';
import { addresses, identities, users } from '../database/schema/accounts';
import { notifications, saves, sizeAlerts } from '../database/schema/alerts';
import { listings } from '../database/schema/listings';
import { personColumns } from './personColumns';

export type Profile = z.output<typeof me>;
export type Account = typeof users.$inferSelect;

const live = (id: SQL | string) => and(eq(users.id, id), isNull(users.deleted_at));

const holdAccount = prepared((db, { id }: Slots<{ id: string }>) =>
  db.select({ id: users.id }).from(users).where(live(id)).for('key share')
);

export class AccountRepository {
  constructor(private readonly database: Database) {}

  async add(account: typeof users.$inferInsert): Promise<void> {
    await this.database.sql.insert(users).values(account);
  }

  async idOfIdentity(identityId: string): Promise<string | undefined> {
    const [row] = await this.database.sql.select({ id: users.id }).from(users).where(eq(users.auth_subject, identityId));
    return row?.id;
  }

  async profile(id: string): Promise<Profile | undefined> {
    const { is_support, credit_cents, payout_account_id, created_at } = users;
    const columns = { ...personColumns(users), is_support, credit_cents, payout_account_id, created_at };
    const [row] = await this.database.sql.select(columns).from(users).where(live(id));
    return row;
  }

  async hold(id: string): Promise<{ id: string } | undefined> {
    const [row] = await holdAccount(this.database, { id });
    return row;
  }

  async lock(id: string, strength: 'no key update' | 'update'): Promise<Account | undefined> {
    const [row] = await this.database.sql.select().from(users).where(live(id)).for(strength);
    return row;
  }

  async change(id: string, change: Partial<Account>): Promise<void> {
    await this.database.sql.update(users).set(change).where(live(id));
  }

  /** Leaves an anonymous row, which orders and the ledger still point to. */
  async erase({ id, auth_subject }: Account, display_name: string, deleted_at: Date): Promise<void> {
    const { sql } = this.database;
    for (const table of [addresses, sizeAlerts, saves, notifications]) await sql.delete(table).where(eq(table.user_id, id));
    // A sold pair keeps its words, which its buyer's order has too.
    await sql
      .update(listings)
      .set({ title: 'Removed pair', description: '' })
      .where(and(eq(listings.seller_id, id), eq(listings.status, 'removed')));
    const nothing = { auth_subject: null, avatar_id: null, payout_account_id: null, push_token: null, rating_avg: null };
    await this.change(id, { ...nothing, rating_count: 0, is_support: false, display_name, deleted_at });
    if (auth_subject) await sql.delete(identities).where(eq(identities.id, auth_subject));
  }

  async dropPushToken(token: string): Promise<void> {
    await this.database.sql.update(users).set({ push_token: null }).where(eq(users.push_token, token));
  }
}
