import { sql } from 'drizzle-orm';
import type { Database } from '../database/Database';
import { AUDIT_CHECKS, type AuditCheck } from './auditChecks';

export interface Violation {
  check: AuditCheck;
  /** Names the record at fault. */
  message: string;
}

const SHOWN_A_CHECK = 1000;

export class AuditRepository {
  constructor(private readonly database: Database) {}

  /** Call it inside a transaction. */
  async violations(): Promise<Violation[]> {
    // Hash and merge joins keep each check in step with the data, whatever the planner's statistics say.
    await this.database.sql.execute(sql`select set_config('enable_nestloop', 'off', true), set_config('jit', 'off', true)`);
    const found: Violation[] = [];
    for (const [check, query] of Object.entries(AUDIT_CHECKS) as [AuditCheck, string][]) {
      const { rows } = await this.database.sql.execute<{ message: string; total: number }>(
        sql.raw(`select message, count(*) over () as total from (${query}) faults (message) order by message limit ${SHOWN_A_CHECK}`)
      );
      found.push(...rows.map(({ message }) => ({ check, message })));
      const unshown = (rows[0]?.total ?? 0) - rows.length;
      if (unshown > 0) found.push({ check, message: `and ${unshown} more like the last` });
    }
    return found;
  }
}
