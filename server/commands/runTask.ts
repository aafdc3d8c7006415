import { existsSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { FolderInUse } from '../database/folderLock';
import { embeddedFolder, openDatabase } from '../database/openDatabase';
import { Marketplace } from '../Marketplace';
import type { Settings } from '../settings';
import { createLogger } from '../utils/logger';
import { OperatorError } from '../utils/OperatorError';
import { sendTask } from './controlSocket';
import { type Output, performTask, type Task } from './operatorTasks';

const WAIT_FOR_FOLDER_MS = 60_000;

async function performHere(settings: Settings, task: Task, output: Output): Promise<number> {
  const logger = createLogger(settings.logLevel);
  const database = await openDatabase(settings, logger, { patient: true });
  try {
    return await performTask(new Marketplace(database, settings, logger).services, task, output);
  } finally {
    await database.close();
  }
}

/** Does an operator's task whether or not a server is running on the same data, and gives the exit code. */
export async function runTask(settings: Settings, task: Task, output: Output): Promise<number> {
  // In the wrong folder, an audit would pass and a backup would replace a good one with an empty one.
  if (task.name !== 'restore' && !settings.databaseUrl && !existsSync(embeddedFolder(settings.dataDir))) {
    throw new OperatorError(`There is no Outgrown data in ${settings.dataDir}. Set DATA_DIR or DATABASE_URL as for the server.`);
  }
  const deadline = Date.now() + WAIT_FOR_FOLDER_MS;
  for (;;) {
    try {
      return await performHere(settings, task, output);
    } catch (error) {
      if (!(error instanceof FolderInUse) || Date.now() > deadline) throw error;
    }
    const exitCode = await sendTask(settings.dataDir, task, output);
    if (exitCode !== undefined) return exitCode;
    // The folder's holder is a server that is still starting, or another command.
    await sleep(200);
  }
}
