import { sql } from 'drizzle-orm';
import { boolean, check, doublePrecision, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { PHOTO_PURPOSES } from '@outgrown/rules/states';
import { instant, randomId } from './columns';

/** An email and its password. It becomes a user at its first session. */
export const identities = pgTable('identities', {
  id: randomId(),
  email: text().notNull().unique(),
  password_hash: text().notNull(),
  /** Rises with each new password, which voids the codes that the old one earned. */
  password_version: integer().notNull().default(1),
  created_at: instant().notNull(),
});

const identityId = () =>
  uuid()
    .notNull()
    .references(() => identities.id, { onDelete: 'cascade' });

export const signInCodes = pgTable(
  'sign_in_codes',
  {
    code_hash: text().primaryKey(),
    identity_id: identityId(),
    password_version: integer().notNull(),
    code_challenge: text().notNull(),
    redirect_uri: text().notNull(),
    expires_at: instant().notNull(),
  },
  t => [index().on(t.identity_id), index().on(t.expires_at)]
);

export const resetLinks = pgTable(
  'reset_links',
  { token_hash: text().primaryKey(), identity_id: identityId(), expires_at: instant().notNull() },
  t => [index().on(t.identity_id), index().on(t.expires_at)]
);

/** Tries counted toward a limit, shared by all servers. The key is a hash, since it is made of emails and network addresses. */
export const throttles = pgTable(
  'throttles',
  { key: text().primaryKey(), tries: integer().notNull(), expires_at: instant().notNull() },
  t => [index().on(t.expires_at)]
);

export const users = pgTable(
  'users',
  {
    id: randomId(),
    auth_subject: uuid()
      .unique()
      .references(() => identities.id, { onDelete: 'set null' }),
    display_name: text().notNull(),
    avatar_id: uuid(),
    is_support: boolean().notNull().default(false),
    credit_cents: integer().notNull().default(0),
    payout_account_id: text(),
    rating_avg: doublePrecision(),
    rating_count: integer().notNull().default(0),
    push_token: text(),
    guardian_confirmed_at: instant().notNull(),
    created_at: instant().notNull(),
    deleted_at: instant(),
  },
  t => [
    check('no_negative_credit', sql`${t.credit_cents} >= 0`),
    index()
      .using('hash', t.push_token)
      .where(sql`${t.push_token} is not null`),
  ]
);

export const sessions = pgTable(
  'sessions',
  {
    token_hash: text().primaryKey(),
    user_id: uuid()
      .notNull()
      .references(() => users.id),
    expires_at: instant().notNull(),
  },
  t => [index().on(t.user_id), index().on(t.expires_at)]
);

export const addresses = pgTable(
  'addresses',
  {
    id: randomId(),
    user_id: uuid()
      .notNull()
      .references(() => users.id),
    name: text().notNull(),
    line1: text().notNull(),
    line2: text(),
    city: text().notNull(),
    region: text().notNull(),
    postal_code: text().notNull(),
    country: text().notNull(),
    is_default: boolean().notNull(),
    created_at: instant().notNull(),
  },
  t => [
    index().on(t.user_id),
    uniqueIndex('one_default_address')
      .on(t.user_id)
      .where(sql`${t.is_default}`),
  ]
);

export const photos = pgTable(
  'photos',
  {
    id: randomId(),
    owner_id: uuid()
      .notNull()
      .references(() => users.id),
    purpose: text({ enum: PHOTO_PURPOSES }).notNull(),
    attached: boolean().notNull().default(false),
    created_at: instant().notNull(),
  },
  t => [
    index().on(t.owner_id),
    index()
      .on(t.created_at)
      .where(sql`not ${t.attached}`),
  ]
);
