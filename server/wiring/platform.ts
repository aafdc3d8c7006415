import { BackupRepository } from '../repositories/BackupRepository';
import { HealthRepository } from '../repositories/HealthRepository';
import { VacuumRepository } from '../repositories/VacuumRepository';
import { Vacuum } from '../services/background/Vacuum';
import { BackupReader } from '../services/backup/BackupReader';
import { BackupWriter } from '../services/backup/BackupWriter';
import { HealthCheck } from '../services/health/HealthCheck';
import type { Core } from './Core';

export interface PlatformServices extends Pick<Core, 'settings' | 'clock' | 'logger'> {
  health: HealthCheck;
  backups: BackupWriter;
  restores: BackupReader;
}

export function wirePlatform({ database, settings, clock, logger, background }: Core): PlatformServices {
  const backupStore = new BackupRepository(database);

  if (!database.postgresPool) {
    const vacuum = new Vacuum(new VacuumRepository(database));
    background.add('vacuum', () => vacuum.run(), { everySeconds: 60 });
  }

  return {
    settings,
    clock,
    logger,
    health: new HealthCheck(new HealthRepository(database)),
    backups: new BackupWriter(database, backupStore, settings.photoDir, clock),
    restores: new BackupReader(database, backupStore, settings.photoDir),
  };
}
