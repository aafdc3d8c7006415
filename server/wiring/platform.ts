import { BackupRepository } from '../repositories/BackupRepository';
import { HealthRepository } from '../repositories/HealthRepository';
import { IdempotencyRepository } from '../repositories/IdempotencyRepository';
import { VacuumRepository } from '../repositories/VacuumRepository';
import { Vacuum } from '../services/background/Vacuum';
import { BackupReader } from '../services/backup/BackupReader';
import { BackupWriter } from '../services/backup/BackupWriter';
import { HealthCheck } from '../services/health/HealthCheck';
import { Metrics } from '../services/health/Metrics';
import { KeptReplies } from '../services/idempotency/KeptReplies';
import type { Core } from './Core';

export interface PlatformServices extends Pick<Core, 'settings' | 'clock' | 'logger'> {
  health: HealthCheck;
  metrics: Metrics;
  keptReplies: KeptReplies;
  backups: BackupWriter;
  restores: BackupReader;
}

export function wirePlatform({ database, settings, clock, logger, background, onStart }: Core): PlatformServices {
  const backupStore = new BackupRepository(database);
  const healthStore = new HealthRepository(database);
  const metrics = new Metrics(healthStore, clock, settings.metricsToken);
  const keptReplies = new KeptReplies(database, new IdempotencyRepository(database), clock);

  onStart(() => metrics.start());
  background.add('old idempotency keys', () => keptReplies.removeOld(), { everySeconds: 600 });
  if (!database.postgresPool) {
    const vacuum = new Vacuum(new VacuumRepository(database));
    background.add('vacuum', () => vacuum.run(), { everySeconds: 60 });
  }

  return {
    settings,
    clock,
    logger,
    metrics,
    keptReplies,
    health: new HealthCheck(healthStore),
    backups: new BackupWriter(database, backupStore, settings.photoDir, clock),
    restores: new BackupReader(database, backupStore, settings.photoDir),
  };
}
