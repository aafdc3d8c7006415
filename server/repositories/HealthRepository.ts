import { sql } from 'drizzle-orm';
import type { Database } from '../database/Database';

export type Backlog = {
  refund_cents: number;
  payout_cents: number;
  open_claims: number;
  oldest_claim_at: string | null;
  oldest_payment_at: string | null;
};

export class HealthRepository {
  constructor(private readonly database: Database) {}

  async ping(): Promise<void> {
    await this.database.sql.execute(sql`select 1`);
  }

  async backlog(): Promise<Backlog> {
    const { rows } = await this.database.sql.execute<Backlog>(sql`
      select * from
        (select coalesce(sum(amount_cents) filter (where kind = 'refund'), 0) as refund_cents,
          coalesce(sum(amount_cents) filter (where kind = 'payout'), 0) as payout_cents from transfers where status = 'owed') owed,
        (select count(*) as open_claims, min(created_at) as oldest_claim_at from claims where status = 'open') waiting,
        (select min(created_at) as oldest_payment_at from payment_attempts where status = 'live') paying`);
    return rows[0]!;
  }
}
