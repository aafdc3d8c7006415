import type { Database } from '../database/Database';
import type { BackgroundPass } from '../services/background/BackgroundPass';
import type { Settings } from '../settings';
import type { Clock } from '../utils/Clock';
import type { Logger } from '../utils/logger';
import type { Overrides } from './Overrides';

export type Hook = () => unknown;

/** What every domain is built from. */
export interface Core {
  database: Database;
  clock: Clock;
  settings: Settings;
  logger: Logger;
  background: BackgroundPass;
  overrides: Overrides;
  /** Awaited in order before the first request. */
  onStart(hook: Hook): void;
  /** Awaited in reverse order after the last request, while the database is still open. */
  onStop(hook: Hook): void;
}
