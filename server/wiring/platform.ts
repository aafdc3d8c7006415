import { HealthRepository } from '../repositories/HealthRepository';
import { HealthCheck } from '../services/health/HealthCheck';
import type { Core } from './Core';

export interface PlatformServices extends Pick<Core, 'settings' | 'clock' | 'logger'> {
  health: HealthCheck;
}

export function wirePlatform({ database, settings, clock, logger }: Core): PlatformServices {
  return { settings, clock, logger, health: new HealthCheck(new HealthRepository(database)) };
}
