import { and, arrayContains, eq, inArray, lte, not, or, sql } from 'drizzle-orm';
import type { PhotoPurpose } from '@outgrown/rules/states';
import type { Database } from '../database/Database';
import { prepared, type Slots } from '../database/prepared';
import { photos, users } from '../database/schema/accounts';
import { listings } from '../database/schema/listings';
import { claims, orders } from '../database/schema/orders';

export type StoredPhoto = typeof photos.$inferSelect;

const attachOwn = prepared((db, { ownerId, purpose, ids }: Slots<{ ownerId: string; purpose: PhotoPurpose; ids: string[] }>) =>
  db
    .update(photos)
    .set({ attached: true })
    .where(and(sql`${photos.id} = any(${ids})`, eq(photos.owner_id, ownerId), eq(photos.purpose, purpose)))
    .returning({ id: photos.id })
);

export class PhotoRepository {
  constructor(private readonly database: Database) {}

  async add(photo: typeof photos.$inferInsert): Promise<void> {
    await this.database.sql.insert(photos).values(photo);
  }

  async find(id: string): Promise<StoredPhoto | undefined> {
    const [row] = await this.database.sql.select().from(photos).where(eq(photos.id, id));
    return row;
  }

  /** How many of them were that owner's, for that purpose. */
  async attach(ownerId: string, purpose: PhotoPurpose, ids: string[]): Promise<number> {
    return (await attachOwn(this.database, { ownerId, purpose, ids })).length;
  }

  async detach(ids: string[]): Promise<void> {
    await this.database.sql.update(photos).set({ attached: false }).where(inArray(photos.id, ids));
  }

  /** Detaches and backdates all of an owner's photos, which makes them due for the clean-up. */
  async abandonAllOf(ownerId: string, created_at: Date): Promise<void> {
    await this.database.sql.update(photos).set({ attached: false, created_at }).where(eq(photos.owner_id, ownerId));
  }

  /** A detached photo can still be in use: a pair that is listed again shares its photos with the first listing. */
  lockUnattached(before: Date, limit: number): Promise<(Pick<StoredPhoto, 'id' | 'owner_id' | 'purpose'> & { in_use: boolean })[]> {
    const onListing = sql`exists (select from ${listings} where ${listings.seller_id} = ${photos.owner_id} and ${photos.id} = any(${listings.photo_ids}))`;
    return this.database.sql
      .select({
        id: photos.id,
        owner_id: photos.owner_id,
        purpose: photos.purpose,
        in_use: sql<boolean>`${users.deleted_at} is null and ${onListing}`,
      })
      .from(photos)
      .innerJoin(users, eq(users.id, photos.owner_id))
      .where(and(not(photos.attached), lte(photos.created_at, before)))
      .limit(limit)
      .for('update', { of: photos, skipLocked: true });
  }

  async remove(ids: string[]): Promise<void> {
    await this.database.sql.delete(photos).where(inArray(photos.id, ids));
  }

  /** True for the two parties of the claim that it is on, and for agents. */
  async isClaimPhotoShownTo(photoId: string, userId: string): Promise<boolean> {
    const entitled = or(eq(orders.buyer_id, userId), eq(orders.seller_id, userId), eq(users.is_support, true));
    const found = await this.database.sql
      .select({ id: claims.id })
      .from(claims)
      .innerJoin(orders, eq(orders.id, claims.order_id))
      .innerJoin(users, eq(users.id, userId))
      .where(and(arrayContains(claims.photo_ids, [photoId]), entitled));
    return found.length > 0;
  }
}
