import { sql } from 'drizzle-orm';
import type { Database } from '../database/Database';

/** Stands in for autovacuum, which the embedded database never runs. */
export class VacuumRepository {
  constructor(private readonly database: Database) {}

  /** A crash loses the counters, so a table that has grown past its last estimate counts too. */
  async staleTables(): Promise<string[]> {
    await this.database.sql.execute(sql`select pg_stat_force_next_flush()`);
    const { rows } = await this.database.sql.execute<{ name: string }>(sql`
      select c.oid::regclass::text as name from pg_stat_all_tables s join pg_class c on c.oid = s.relid
      where c.relkind = 'r' and s.schemaname = 'public'
        and (s.n_mod_since_analyze > 50 + 0.1 * c.reltuples or pg_relation_size(c.oid) / 8192 > 8 + 1.2 * c.relpages)`);
    return rows.map(row => row.name);
  }

  async vacuum(table: string): Promise<void> {
    await this.database.sql.execute(sql.raw(`vacuum analyze ${table}`));
  }
}
