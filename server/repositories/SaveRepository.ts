import { and, eq, ne } from 'drizzle-orm';
import type { z } from 'zod';
import type { pairCard } from '@outgrown/rules/api/listings';
import type { Database } from '../database/Database';
import { saves } from '../database/schema/alerts';
import { listings } from '../database/schema/listings';
import { cardColumns } from './cardColumns';

type Card = z.output<typeof pairCard>;

export class SaveRepository {
  constructor(private readonly database: Database) {}

  async card(listingId: string): Promise<Card | undefined> {
    const [row] = await this.database.sql.select(cardColumns).from(listings).where(eq(listings.id, listingId));
    return row;
  }

  async idsOf(userId: string): Promise<string[]> {
    const rows = await this.database.sql
      .select({ id: saves.listing_id })
      .from(saves)
      .innerJoin(listings, eq(listings.id, saves.listing_id))
      .where(and(eq(saves.user_id, userId), ne(listings.status, 'removed')));
    return rows.map(row => row.id);
  }

  async add(save: typeof saves.$inferInsert): Promise<void> {
    await this.database.sql.insert(saves).values(save).onConflictDoNothing();
  }

  async remove(userId: string, listingId: string): Promise<void> {
    await this.database.sql.delete(saves).where(and(eq(saves.user_id, userId), eq(saves.listing_id, listingId)));
  }
}
