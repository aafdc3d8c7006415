import { sql } from 'drizzle-orm';
import { bigserial, boolean, customType, index, pgTable, primaryKey, text, timestamp, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { ALERT_WIDTHS } from '@outgrown/rules/listing';
import { NOTIFICATION_KINDS } from '@outgrown/rules/states';
import { users } from './accounts';
import { instant, randomId, sizeColumns } from './columns';
import { listings } from './listings';

export const sizeAlerts = pgTable(
  'size_alerts',
  {
    id: randomId(),
    user_id: uuid()
      .notNull()
      .references(() => users.id),
    label: text(),
    ...sizeColumns(),
    width: text({ enum: ALERT_WIDTHS }).notNull().default('any'),
    brand: text(),
    brand_key: text(),
    enabled: boolean().notNull().default(true),
    created_at: instant().notNull(),
  },
  t => [
    index().on(t.user_id),
    index()
      .on(t.size_system, t.size_value, t.user_id)
      .where(sql`${t.enabled}`),
  ]
);

export const saves = pgTable(
  'saves',
  {
    user_id: uuid()
      .notNull()
      .references(() => users.id),
    listing_id: uuid()
      .notNull()
      .references(() => listings.id),
    created_at: instant().notNull(),
  },
  t => [primaryKey({ columns: [t.user_id, t.listing_id] }), index().on(t.listing_id), index().on(t.user_id, t.created_at, t.listing_id)]
);

export const notifications = pgTable(
  'notifications',
  {
    id: randomId(),
    user_id: uuid()
      .notNull()
      .references(() => users.id),
    kind: text({ enum: NOTIFICATION_KINDS }).notNull(),
    target_id: uuid().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    read: boolean().notNull().default(false),
    created_at: instant().notNull(),
  },
  t => [
    index().on(t.user_id, t.created_at, t.id),
    index()
      .on(t.user_id)
      .where(sql`not ${t.read}`),
    uniqueIndex('one_match_a_pair')
      .on(t.target_id, t.user_id)
      .where(sql`${t.kind} = 'size_match'`),
  ]
);

/** Socket.IO's PostgreSQL adapter passes messages that are too long for NOTIFY through here, and clears them itself. */
export const socketAttachments = pgTable('socket_io_attachments', {
  id: bigserial({ mode: 'number' }).primaryKey(),
  created_at: timestamp({ withTimezone: true }).defaultNow(),
  payload: customType<{ data: Buffer }>({ dataType: () => 'bytea' })(),
});
