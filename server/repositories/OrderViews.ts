import { and, eq, inArray, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Person } from '@outgrown/rules/api/common';
import type { OrderRole } from '@outgrown/rules/api/orders';
import type { Database, Sql } from '../database/Database';
import { prepared, type Slots } from '../database/prepared';
import { keyset } from '../database/keyset';
import { users } from '../database/schema/accounts';
import { transfers } from '../database/schema/money';
import { claims, orders, reviews } from '../database/schema/orders';
import { type Page, type PageRequest, toPage } from '../utils/paging';
import type { StoredOrder } from './OrderBook';
import { personColumns } from './personColumns';

export interface OrderView {
  order: StoredOrder;
  buyer: Person;
  seller: Person;
  claim: typeof claims.$inferSelect | null;
  stars: number | null;
  payout_account_id: string | null;
  transfer_status: 'owed' | 'sent' | null;
}

const buyers = alias(users, 'buyers');
const sellers = alias(users, 'sellers');

function joined(db: Sql) {
  return db
    .select({
      order: orders,
      buyer: personColumns(buyers),
      seller: personColumns(sellers),
      claim: claims,
      stars: reviews.stars,
      payout_account_id: sellers.payout_account_id,
      transfer_status: transfers.status,
    })
    .from(orders)
    .innerJoin(buyers, eq(buyers.id, orders.buyer_id))
    .innerJoin(sellers, eq(sellers.id, orders.seller_id))
    .leftJoin(claims, eq(claims.order_id, orders.id))
    .leftJoin(reviews, eq(reviews.order_id, orders.id))
    .leftJoin(transfers, eq(transfers.order_id, orders.id));
}

const findView = prepared((db, { id }: Slots<{ id: string }>) => joined(db).where(eq(orders.id, id)));

/** Orders joined with all that a screen shows of them. */
export class OrderViews {
  constructor(private readonly database: Database) {}

  async one(orderId: string): Promise<OrderView | undefined> {
    const [view] = await findView(this.database, { id: orderId });
    return view;
  }

  /** Each role is read from its own index, so a page costs the same however many orders the user has had. */
  async ofUser(userId: string, role: OrderRole | undefined, page: PageRequest): Promise<Page<OrderView>> {
    const { after, order, limit } = keyset(orders.created_at, orders.id, page);
    const idsAs = (one: OrderRole) =>
      this.database.sql
        .select({ id: orders.id })
        .from(orders)
        .where(and(eq(one === 'buying' ? orders.buyer_id : orders.seller_id, userId), after))
        .orderBy(...order)
        .limit(limit);
    const rows = await joined(this.database.sql)
      .where(inArray(orders.id, role ? idsAs(role) : idsAs('buying').unionAll(idsAs('selling'))))
      .orderBy(...order)
      .limit(limit);
    return toPage(rows, page, view => ({ at: view.order.created_at, id: view.order.id }));
  }

  async ofClaim(claimId: string): Promise<OrderView | undefined> {
    const [view] = await joined(this.database.sql).where(eq(claims.id, claimId));
    return view;
  }

  async withOpenClaims(page: PageRequest): Promise<Page<OrderView>> {
    const { after, order, limit } = keyset(claims.created_at, claims.id, page, 'oldest');
    const rows = await joined(this.database.sql)
      .where(and(sql`${claims.status} = 'open'`, after))
      .orderBy(...order)
      .limit(limit);
    return toPage(rows, page, ({ claim }) => ({ at: claim!.created_at, id: claim!.id }));
  }
}
