import { and, eq, gt, lte, sql } from 'drizzle-orm';
import type { Database } from '../database/Database';
import { identities, resetLinks, signInCodes } from '../database/schema/accounts';

export type Identity = typeof identities.$inferSelect;
export type SignInCode = typeof signInCodes.$inferSelect;

/** Emails and passwords, with the single-use codes and reset links that belong to them. */
export class IdentityRepository {
  constructor(private readonly database: Database) {}

  /** Undefined if the email is taken. */
  async add(identity: typeof identities.$inferInsert): Promise<Identity | undefined> {
    const [row] = await this.database.sql.insert(identities).values(identity).onConflictDoNothing().returning();
    return row;
  }

  async byEmail(email: string): Promise<Identity | undefined> {
    const [row] = await this.database.sql.select().from(identities).where(eq(identities.email, email));
    return row;
  }

  async lock(id: string): Promise<Identity | undefined> {
    const [row] = await this.database.sql.select().from(identities).where(eq(identities.id, id)).for('no key update');
    return row;
  }

  async setPassword(id: string, password_hash: string): Promise<void> {
    const password_version = sql`${identities.password_version} + 1`;
    await this.database.sql.update(identities).set({ password_hash, password_version }).where(eq(identities.id, id));
    await this.database.sql.delete(resetLinks).where(eq(resetLinks.identity_id, id));
  }

  async addCode(code: SignInCode): Promise<void> {
    await this.database.sql.insert(signInCodes).values(code);
  }

  async liveCode(hash: string, now: Date): Promise<SignInCode | undefined> {
    const [row] = await this.database.sql
      .select()
      .from(signInCodes)
      .where(and(eq(signInCodes.code_hash, hash), gt(signInCodes.expires_at, now)));
    return row;
  }

  /** True for only one of those who spend it. */
  async spendCode(hash: string): Promise<boolean> {
    return (await this.database.sql.delete(signInCodes).where(eq(signInCodes.code_hash, hash)).returning()).length > 0;
  }

  async addResetLink(link: typeof resetLinks.$inferInsert): Promise<void> {
    await this.database.sql.insert(resetLinks).values(link);
  }

  async ofResetLink(hash: string, now: Date): Promise<Identity | undefined> {
    const [row] = await this.database.sql
      .select()
      .from(resetLinks)
      .innerJoin(identities, eq(identities.id, resetLinks.identity_id))
      .where(and(eq(resetLinks.token_hash, hash), gt(resetLinks.expires_at, now)));
    return row?.identities;
  }

  async removeExpired(now: Date): Promise<void> {
    await this.database.sql.delete(signInCodes).where(lte(signInCodes.expires_at, now));
    await this.database.sql.delete(resetLinks).where(lte(resetLinks.expires_at, now));
  }
}
