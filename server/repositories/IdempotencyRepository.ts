import { and, eq, lt, sql } from 'drizzle-orm';
import type { Database } from '../database/Database';
import { prepared, type Slots } from '../database/prepared';
import { idempotencyKeys } from '../database/schema/idempotency';

export interface KeyedRequest {
  user_id: string;
  key: string;
  fingerprint: string;
}

const takeKey = prepared((db, values: Slots<KeyedRequest & { created_at: Date }>) =>
  db
    .insert(idempotencyKeys)
    .values(values)
    .onConflictDoUpdate({ target: [idempotencyKeys.user_id, idempotencyKeys.key], set: { key: values.key } })
    .returning({ fingerprint: idempotencyKeys.fingerprint, reply: idempotencyKeys.reply })
);
const keepReply = prepared((db, { user_id, key, reply }: Slots<{ user_id: string; key: string; reply: string }>) =>
  db
    .update(idempotencyKeys)
    .set({ reply })
    .where(and(eq(idempotencyKeys.user_id, user_id), eq(idempotencyKeys.key, key)))
);

export class IdempotencyRepository {
  constructor(private readonly database: Database) {}

  /** Takes the key, or waits for the transaction that has it and gives what that one kept. A new key's reply is empty. */
  async take(request: KeyedRequest, created_at: Date): Promise<{ fingerprint: string; reply: string }> {
    const [row] = await takeKey(this.database, { ...request, created_at });
    return row!;
  }

  async keepReply({ user_id, key }: KeyedRequest, reply: string): Promise<void> {
    await keepReply(this.database, { user_id, key, reply });
  }

  /** Removes one batch, and says whether there was any. */
  async removeSomeBefore(time: Date): Promise<boolean> {
    const batch = sql`select ctid from ${idempotencyKeys} where ${lt(idempotencyKeys.created_at, time)} limit 1000 for update skip locked`;
    const removed = await this.database.sql
      .delete(idempotencyKeys)
      .where(sql`ctid = any(array(${batch}))`)
      .returning({ key: idempotencyKeys.key });
    return removed.length > 0;
  }

  /** Kept replies hold addresses and children's labels, so they go with the account. */
  async eraseFor(userId: string): Promise<void> {
    await this.database.sql.delete(idempotencyKeys).where(eq(idempotencyKeys.user_id, userId));
  }
}
