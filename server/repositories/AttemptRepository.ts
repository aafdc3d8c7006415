import { and, desc, eq, lte, sql } from 'drizzle-orm';
import type { Database } from '../database/Database';
import { prepared, type Slots } from '../database/prepared';
import { paymentAttempts as attempts } from '../database/schema/money';

export type Attempt = typeof attempts.$inferSelect;

const addAttempt = prepared((db, values: Slots<Attempt>) => db.insert(attempts).values(values));
const findAttempt = prepared((db, { id }: Slots<{ id: string }>) => db.select().from(attempts).where(eq(attempts.id, id)));
const changeAttempt = prepared((db, { id, ...values }: Slots<Partial<Attempt> & { id: string }>) =>
  db.update(attempts).set(values).where(eq(attempts.id, id))
);

export class AttemptRepository {
  constructor(private readonly database: Database) {}

  async add(attempt: Attempt): Promise<void> {
    await addAttempt(this.database, attempt);
  }

  async find(id: string): Promise<Attempt | undefined> {
    const [row] = await findAttempt(this.database, { id });
    return row;
  }

  /** Nothing can follow a live or a paid attempt, which settles a tie in time. */
  async latest(listingId: string, buyerId: string): Promise<Attempt | undefined> {
    const [row] = await this.database.sql
      .select()
      .from(attempts)
      .where(and(eq(attempts.listing_id, listingId), eq(attempts.buyer_id, buyerId)))
      .orderBy(sql`${attempts.status} in ('live', 'paid') desc`, desc(attempts.created_at))
      .limit(1);
    return row;
  }

  /** Needs the listing's row lock. */
  async change(attempt: Attempt, values: Partial<Attempt>): Promise<Attempt> {
    await changeAttempt(this.database, { ...values, id: attempt.id });
    return { ...attempt, ...values };
  }

  /** Takes due attempts and books their next check: the older the later, but within a minute while one holds a pair. */
  takeDue(dueBy: Date, now: Date, limit: number): Promise<Attempt[]> {
    const at = sql`${now.toISOString()}::timestamptz`;
    const longest = sql`case ${attempts.status} when 'live' then interval '1 minute' else interval '7 days' end`;
    const due = this.database.sql
      .select({ id: attempts.id })
      .from(attempts)
      .where(lte(attempts.check_at, dueBy))
      .orderBy(attempts.check_at)
      .limit(limit)
      .for('update', { skipLocked: true });
    return this.database.sql
      .update(attempts)
      .set({ check_at: sql`${at} + least(greatest((${at} - ${attempts.tried_at}) / 4, interval '2 seconds'), ${longest})` })
      .where(sql`${attempts.id} = any(array(${due}))`)
      .returning();
  }
}
