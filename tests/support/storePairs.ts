import { sql } from 'drizzle-orm';
import type { PairCard } from '@outgrown/rules/api/listings';
import { brandKey } from '@outgrown/rules/brands';
import type { Database } from '../../server/database/Database';

/** Writes listings straight into the database, as another server would. It is far quicker than publishing each. */
export async function storePairs(database: Database, pairs: PairCard[]) {
  const rows = pairs.map(pair => ({ ...pair, brand_key: brandKey(pair.brand), photo_ids: pair.cover_id ? [pair.cover_id] : [] }));
  const columns = `id, seller_id, title, brand, brand_key, size_system, size_value, width, condition, shoe_type,
    price_cents, shipping_cents, photo_ids, status, created_at`;
  await database.sql.execute(sql`
    insert into listings (${sql.raw(columns)}, updated_at)
    select ${sql.raw(columns)}, created_at from json_populate_recordset(null::listings, ${JSON.stringify(rows)}::text::json)`);
}
