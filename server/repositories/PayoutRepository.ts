import { and, eq, isNull, notInArray, sql, type SQL } from 'drizzle-orm';
import type { PayoutAccount, PayoutReply } from '@outgrown/rules/api/orders';
import { FINAL_STATUSES } from '@outgrown/rules/orders';
import type { Database } from '../database/Database';
import { keyset } from '../database/keyset';
import { users } from '../database/schema/accounts';
import { transfers } from '../database/schema/money';
import { orders } from '../database/schema/orders';
import { type Page, type PageRequest, toPage } from '../utils/paging';

const payoutsTo = (userId: string): SQL | undefined => and(eq(transfers.user_id, userId), eq(transfers.kind, 'payout'));
const sumOf = (status: 'owed' | 'sent'): SQL<number> =>
  sql`coalesce(sum(${transfers.amount_cents}) filter (where ${transfers.status} = ${status}), 0)`;

/** A seller's side of the transfers. */
export class PayoutRepository {
  constructor(private readonly database: Database) {}

  async list(userId: string, page: PageRequest): Promise<Page<PayoutReply>> {
    const { after, order, limit } = keyset(transfers.created_at, transfers.order_id, page);
    const rows = await this.database.sql
      .select({
        order_id: orders.id,
        title: sql<string>`${orders.listing} ->> 'title'`,
        amount_cents: transfers.amount_cents,
        status: transfers.status,
        created_at: transfers.created_at,
      })
      .from(transfers)
      .innerJoin(orders, eq(orders.id, transfers.order_id))
      .where(and(payoutsTo(userId), after))
      .orderBy(...order)
      .limit(limit);
    return toPage(rows, page, row => ({ at: row.created_at, id: row.order_id }));
  }

  async account(userId: string): Promise<Omit<PayoutAccount, 'test_payment'>> {
    const { sql: database } = this.database;
    const accountId = database.select({ id: users.payout_account_id }).from(users).where(eq(users.id, userId));
    const held = database
      .select({ cents: sql`coalesce(sum(${orders.item_cents} + ${orders.shipping_cents}), 0)` })
      .from(orders)
      .where(and(eq(orders.seller_id, userId), notInArray(orders.status, [...FINAL_STATUSES])));
    const [sums] = await database
      .select({
        payout_account_id: sql<string | null>`${accountId}`,
        held_cents: sql<number>`${held}`,
        owed_cents: sumOf('owed'),
        sent_cents: sumOf('sent'),
      })
      .from(transfers)
      .where(payoutsTo(userId));
    return sums!;
  }

  async setAccount(userId: string, payout_account_id: string): Promise<void> {
    await this.database.sql
      .update(users)
      .set({ payout_account_id })
      .where(and(eq(users.id, userId), isNull(users.deleted_at)));
  }
}
