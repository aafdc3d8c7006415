import { sql } from 'drizzle-orm';
import { listings } from '../database/schema/listings';

/** Selects a pair as a grid or a row shows it. */
export const cardColumns = {
  id: listings.id,
  seller_id: listings.seller_id,
  title: listings.title,
  brand: listings.brand,
  size_system: listings.size_system,
  size_value: listings.size_value,
  width: listings.width,
  condition: listings.condition,
  shoe_type: listings.shoe_type,
  price_cents: listings.price_cents,
  shipping_cents: listings.shipping_cents,
  cover_id: sql<string | null>`${listings.photo_ids}[1]`,
  status: listings.status,
  created_at: listings.created_at,
};
