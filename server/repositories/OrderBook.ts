import { and, eq, lte, notInArray, or, type SQL, sql } from 'drizzle-orm';
import { daysAfter, FINAL_STATUSES, ORDER_DAYS } from '@outgrown/rules/orders';
import type { Carrier } from '@outgrown/rules/tracking';
import type { Database } from '../database/Database';
import { prepared, type Slots } from '../database/prepared';
import { orders } from '../database/schema/orders';

export type StoredOrder = typeof orders.$inferSelect;
export type OrderChange = Partial<
  Pick<StoredOrder, 'status' | 'carrier' | 'tracking' | 'shipped_at' | 'delivered_at' | 'claim_until' | 'closed_at' | 'due_at'>
>;
export type Purchase = { id?: string } & Pick<
  StoredOrder,
  | 'listing_id'
  | 'buyer_id'
  | 'seller_id'
  | 'listing'
  | 'item_cents'
  | 'shipping_cents'
  | 'credit_used_cents'
  | 'charged_cents'
  | 'payment_ref'
  | 'ship_to'
>;

const involves = (userId: string): SQL | undefined => or(eq(orders.buyer_id, userId), eq(orders.seller_id, userId));

const addOrder = prepared((db, values: Slots<typeof orders.$inferInsert>) => db.insert(orders).values(values));

/** Order rows as they are stored. `OrderViews` joins them for replies. */
export class OrderBook {
  constructor(private readonly database: Database) {}

  async open(purchase: Purchase, paidAt: Date): Promise<void> {
    const times = { created_at: paidAt, ship_by: daysAfter(paidAt, ORDER_DAYS.toShip), due_at: daysAfter(paidAt, ORDER_DAYS.shipReminder) };
    await addOrder(this.database, { ...purchase, ...times, status: 'paid' });
  }

  async find(id: string): Promise<StoredOrder | undefined> {
    const [row] = await this.database.sql.select().from(orders).where(eq(orders.id, id));
    return row;
  }

  async ofListing(listingId: string): Promise<StoredOrder | undefined> {
    const [row] = await this.database.sql.select().from(orders).where(eq(orders.listing_id, listingId));
    return row;
  }

  async lock(id: string): Promise<StoredOrder> {
    const [row] = await this.database.sql.select().from(orders).where(eq(orders.id, id)).for('no key update');
    return row!;
  }

  async change(id: string, change: OrderChange): Promise<StoredOrder> {
    const [row] = await this.database.sql.update(orders).set(change).where(eq(orders.id, id)).returning();
    return row!;
  }

  /** Orders whose reminder or deadline has come, the longest overdue first. */
  due(now: Date, { userId, after, limit }: { userId?: string; after?: StoredOrder; limit: number }): Promise<StoredOrder[]> {
    const later = after && sql`(${orders.due_at}, ${orders.id}) > (${after.due_at!.toISOString()}::timestamptz, ${after.id}::uuid)`;
    return this.database.sql
      .select()
      .from(orders)
      .where(and(lte(orders.due_at, now), userId ? involves(userId) : undefined, later))
      .orderBy(orders.due_at, orders.id)
      .limit(limit);
  }

  sentUnder(carrier: Carrier, tracking: string): Promise<StoredOrder[]> {
    return this.database.sql
      .select()
      .from(orders)
      .where(and(eq(orders.tracking, tracking), eq(orders.carrier, carrier)));
  }

  async anyUnfinished(userId: string): Promise<boolean> {
    const unfinished = and(involves(userId), notInArray(orders.status, [...FINAL_STATUSES]));
    const rows = await this.database.sql.select({ id: orders.id }).from(orders).where(unfinished).limit(1);
    return rows.length > 0;
  }

  /** A tracking number leads to the buyer's town, so it goes with the address. */
  async eraseAddresses(buyerId: string): Promise<void> {
    await this.database.sql.update(orders).set({ ship_to: null, tracking: null }).where(eq(orders.buyer_id, buyerId));
  }
}
