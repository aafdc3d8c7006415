import { once } from 'node:events';
import { mkdir } from 'node:fs/promises';
import { openDatabase } from '../database/openDatabase';
import { Marketplace } from '../Marketplace';
import type { Settings } from '../settings';
import { createLogger } from '../utils/logger';
import type { Overrides } from '../wiring/Overrides';

export interface ServeOptions {
  overrides?: Overrides;
  /** Runs once the server answers, before the background pass begins and the address is printed. */
  prepare?: (marketplace: Marketplace) => Promise<void>;
}

/** Serves until SIGTERM or SIGINT. */
export async function serve(settings: Settings, { overrides, prepare }: ServeOptions = {}): Promise<void> {
  const logger = createLogger(settings.logLevel);
  await mkdir(settings.dataDir, { recursive: true, mode: 0o700 });
  const database = await openDatabase(settings, logger);
  const marketplace = new Marketplace(database, settings, logger, overrides);
  try {
    await marketplace.listen();
    await prepare?.(marketplace);
    marketplace.background.start();
    process.stdout.write(`Outgrown is at ${settings.publicUrl}\n`);
    await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  } finally {
    await marketplace.stop();
    await database.close();
  }
}
