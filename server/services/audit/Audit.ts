import type { Database } from '../../database/Database';
import type { AuditRepository, Violation } from '../../repositories/AuditRepository';

/** Checks the records against all that always holds. It reads one moment, so it can run beside live traffic. */
export class Audit {
  constructor(
    private readonly database: Pick<Database, 'snapshot'>,
    private readonly records: AuditRepository
  ) {}

  run(): Promise<Violation[]> {
    return this.database.snapshot(() => this.records.violations());
  }
}
