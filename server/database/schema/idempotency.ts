import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';

export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    // No foreign key: it would lock the user's row ahead of the listing's, against the order that everything else keeps.
    user_id: uuid().notNull(),
    key: text().notNull(),
    fingerprint: text().notNull(),
    reply: text().notNull().default(''),
    created_at: instant().notNull(),
  },
  t => [primaryKey({ columns: [t.user_id, t.key] }), index().on(t.created_at)]
);
