import { sql } from 'drizzle-orm';
import type { Database } from '../database/Database';

export class HealthRepository {
  constructor(private readonly database: Database) {}

  async ping(): Promise<void> {
    await this.database.sql.execute(sql`select 1`);
  }
}
