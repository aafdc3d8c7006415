import { chmod, mkdir, stat } from 'node:fs/promises';
import path from 'node:path';
import type { Settings } from '../settings';
import type { Logger } from '../utils/logger';
import { OperatorError } from '../utils/OperatorError';
import { AmbientDatabase, type Engine } from './AmbientDatabase';
import type { Database } from './Database';
import { openEmbeddedEngine } from './embeddedEngine';
import { EmbeddedFolder } from './EmbeddedFolder';
import { lockFolder } from './folderLock';
import { openPostgresEngine, type PostgresOptions } from './postgresEngine';

/** The sticky bit, as on /tmp. */
const SHARED_FOLDER = 0o1000;

export const embeddedFolder = (dataDir: string): string => path.join(dataDir, 'database');

async function openLockedFolder(dataDir: string, logger: Logger): Promise<Engine> {
  const release = lockFolder(dataDir);
  try {
    const engine = await openEmbeddedEngine(await EmbeddedFolder.open(embeddedFolder(dataDir), logger));
    return { ...engine, close: () => engine.close().finally(release) };
  } catch (error) {
    release();
    throw error;
  }
}

/** Makes the data folder its owner's alone, then opens and migrates the database that the settings name. */
export async function openDatabase({ dataDir, databaseUrl }: Settings, logger: Logger, options?: PostgresOptions): Promise<Database> {
  await mkdir(dataDir, { recursive: true });
  if ((await stat(dataDir)).mode & SHARED_FOLDER)
    throw new OperatorError(`DATA_DIR must be a folder of its own, but ${dataDir} is shared.`);
  await chmod(dataDir, 0o700);
  const engine = databaseUrl ? await openPostgresEngine(databaseUrl, logger, options) : await openLockedFolder(dataDir, logger);
  return new AmbientDatabase(engine, logger);
}
