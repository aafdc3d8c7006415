import { setImmediate as letOthersRun } from 'node:timers/promises';
import type { VacuumRepository } from '../../repositories/VacuumRepository';

export class Vacuum {
  constructor(private readonly tables: VacuumRepository) {}

  /** A table at a time, because an embedded query holds up every request while it runs. */
  async run(): Promise<void> {
    for (const table of await this.tables.staleTables()) {
      await this.tables.vacuum(table);
      await letOthersRun();
    }
  }
}
