import { randomUUID } from 'node:crypto';
import { and, eq, getTableColumns, inArray, not, type SQL, sql } from 'drizzle-orm';
import type { NotificationKind } from '@outgrown/rules/states';
import type { Database } from '../database/Database';
import { prepared, type Slots } from '../database/prepared';
import { keyset } from '../database/keyset';
import { users } from '../database/schema/accounts';
import { notifications, saves } from '../database/schema/alerts';
import { listings } from '../database/schema/listings';
import { offers } from '../database/schema/offers';
import { orders } from '../database/schema/orders';
import type { PageRequest } from '../utils/paging';
import { cardColumns } from './cardColumns';

export type StoredItem = typeof notifications.$inferSelect;

export type ShownItem = StoredItem & { cover_id: string | null };

export interface News {
  kind: NotificationKind;
  target_id: string;
  title: string;
  body: string;
}

const uuids = (ids: string[]): SQL => sql`${`{${ids.join()}}`}::uuid[]`;

const addItems = prepared((db, { json }: Slots<{ json: string }>) => {
  const columns = sql.raw(Object.keys(getTableColumns(notifications)).join());
  const recipient = sql`select from ${users} where ${users.id} = item.user_id and ${users.deleted_at} is null for key share`;
  return db
    .insert(notifications)
    .select(sql`select ${columns} from json_populate_recordset(null::${notifications}, ${json}) item, lateral (${recipient}) live`)
    .onConflictDoNothing()
    .returning({ id: notifications.id });
});

export class InboxRepository {
  constructor(private readonly database: Database) {}

  /** One statement for items that each have their own words. An account that is deleted is left out. */
  async addEach(notices: (News & { user_id: string })[], at: Date): Promise<StoredItem[]> {
    const items = notices.map(notice => ({ ...notice, id: randomUUID(), read: false, created_at: at }));
    const added = new Set((await addItems(this.database, { json: JSON.stringify(items) })).map(({ id }) => id));
    return items.filter(({ id }) => added.has(id));
  }

  addFor(userIds: string[], news: News, at: Date): Promise<StoredItem[]> {
    return this.add(sql`${users.id} = any(${uuids(userIds)})`, news, at);
  }

  addForSavers(except: string[], news: News, at: Date): Promise<StoredItem[]> {
    const savers = sql`select ${saves.user_id} from ${saves} where ${saves.listing_id} = ${news.target_id}`;
    return this.add(sql`${users.id} in (${savers}) and ${users.id} <> all(${uuids(except)})`, news, at);
  }

  page(userId: string, page: PageRequest): Promise<ShownItem[]> {
    const { after, order, limit } = keyset(notifications.created_at, notifications.id, page);
    return this.shown()
      .where(and(eq(notifications.user_id, userId), after))
      .orderBy(...order)
      .limit(limit);
  }

  countUnread(userId: string): Promise<number> {
    return this.database.sql.$count(notifications, and(eq(notifications.user_id, userId), not(notifications.read)));
  }

  async markRead(userId: string, id: string): Promise<ShownItem | undefined> {
    const own = and(eq(notifications.id, id), eq(notifications.user_id, userId));
    await this.database.sql.update(notifications).set({ read: true }).where(own);
    const [row] = await this.shown().where(own);
    return row;
  }

  /** All of the user's items, or those about `targetIds`. */
  async markAllRead(userId: string, targetIds?: string[]): Promise<void> {
    await this.database.sql
      .update(notifications)
      .set({ read: true })
      .where(and(eq(notifications.user_id, userId), not(notifications.read), targetIds && inArray(notifications.target_id, targetIds)));
  }

  private shown() {
    return this.database.sql
      .select({ ...getTableColumns(notifications), cover_id: cardColumns.cover_id })
      .from(notifications)
      .leftJoin(offers, eq(offers.id, notifications.target_id))
      .leftJoin(orders, eq(orders.id, notifications.target_id))
      .leftJoin(listings, eq(listings.id, sql`coalesce(${offers.listing_id}, ${orders.listing_id}, ${notifications.target_id})`));
  }

  /** One statement however many are told. A repeated size match is left out, and so is an account that is deleted. */
  private async add(recipients: SQL, news: News, at: Date): Promise<StoredItem[]> {
    const { rows } = await this.database.sql.execute<{ id: string; user_id: string }>(sql`
      insert into ${notifications} (user_id, kind, target_id, title, body, created_at)
      select ${users.id}, ${news.kind}, ${news.target_id}::uuid, ${news.title}, ${news.body}, ${at.toISOString()}::timestamptz
      from ${users} where ${users.deleted_at} is null and ${recipients}
      for key share
      on conflict do nothing
      returning id, user_id`);
    return rows.map(row => ({ ...news, ...row, read: false, created_at: at }));
  }
}
