import { and, eq, isNull } from 'drizzle-orm';
import type { Database } from '../database/Database';
import { users } from '../database/schema/accounts';

export class AgentRepository {
  constructor(private readonly database: Database) {}

  async isAgent(userId: string): Promise<boolean> {
    const [row] = await this.database.sql.select({ is_support: users.is_support }).from(users).where(eq(users.id, userId));
    return row?.is_support ?? false;
  }

  /** False if there is no such account. */
  async setSupport(userId: string, is_support: boolean): Promise<boolean> {
    const changed = await this.database.sql
      .update(users)
      .set({ is_support })
      .where(and(eq(users.id, userId), isNull(users.deleted_at)))
      .returning({ id: users.id });
    return changed.length > 0;
  }
}
