import { and, eq, gt, inArray, lte } from 'drizzle-orm';
import type { Database } from '../database/Database';
import { sessions } from '../database/schema/accounts';

export type StoredSession = typeof sessions.$inferSelect;

export class SessionRepository {
  constructor(private readonly database: Database) {}

  async add(session: StoredSession): Promise<void> {
    await this.database.sql.insert(sessions).values(session);
  }

  live(hashes: string[], now: Date): Promise<StoredSession[]> {
    return this.database.sql
      .select()
      .from(sessions)
      .where(and(inArray(sessions.token_hash, hashes), gt(sessions.expires_at, now)));
  }

  async extend(hash: string, expires_at: Date): Promise<void> {
    await this.database.sql.update(sessions).set({ expires_at }).where(eq(sessions.token_hash, hash));
  }

  remove(hash: string): Promise<StoredSession[]> {
    return this.database.sql.delete(sessions).where(eq(sessions.token_hash, hash)).returning();
  }

  removeAllOf(userId: string): Promise<StoredSession[]> {
    return this.database.sql.delete(sessions).where(eq(sessions.user_id, userId)).returning();
  }

  async removeExpired(now: Date): Promise<void> {
    await this.database.sql.delete(sessions).where(lte(sessions.expires_at, now));
  }
}
