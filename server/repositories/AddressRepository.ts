import { and, desc, eq } from 'drizzle-orm';
import type { Database } from '../database/Database';
import { prepared, type Slots } from '../database/prepared';
import { addresses } from '../database/schema/accounts';

export type StoredAddress = typeof addresses.$inferSelect;

const addressesOf = prepared((db, { userId }: Slots<{ userId: string }>) =>
  db
    .select()
    .from(addresses)
    .where(eq(addresses.user_id, userId))
    .orderBy(desc(addresses.is_default), desc(addresses.created_at), addresses.id)
);

export class AddressRepository {
  constructor(private readonly database: Database) {}

  /** The default first, then the newest. */
  allOf(userId: string): Promise<StoredAddress[]> {
    return addressesOf(this.database, { userId });
  }

  async save(address: StoredAddress): Promise<void> {
    if (address.is_default) {
      await this.database.sql
        .update(addresses)
        .set({ is_default: false })
        .where(and(eq(addresses.user_id, address.user_id), eq(addresses.is_default, true)));
    }
    await this.database.sql.insert(addresses).values(address).onConflictDoUpdate({ target: addresses.id, set: address });
  }

  async remove(id: string): Promise<void> {
    await this.database.sql.delete(addresses).where(eq(addresses.id, id));
  }
}
