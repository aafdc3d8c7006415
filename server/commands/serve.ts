import { openDatabase } from '../database/openDatabase';
import { Marketplace } from '../Marketplace';
import type { Settings } from '../settings';
import { createLogger, type Logger } from '../utils/logger';
import { OperatorError } from '../utils/OperatorError';
import type { Overrides } from '../wiring/Overrides';
import { listenForTasks } from './controlSocket';
import { performTask } from './operatorTasks';

export interface ServeOptions {
  overrides?: Overrides;
  /** Runs once the server answers, before the background pass begins and the address is printed. */
  prepare?: (marketplace: Marketplace) => Promise<void>;
}

const LOOPBACK = /^(localhost|.+\.localhost|127(\.\d+){3}|\[?::1\]?)$/i;
const STOP_WITHIN_MS = 20_000;

/** No one must post real shoes for test money. */
function refuseTestPaymentsInPublic({ host, publicUrl, allowTestPayments }: Settings): void {
  const exposed = !LOOPBACK.test(host) ? 'HOST' : !LOOPBACK.test(new URL(publicUrl).hostname) ? 'PUBLIC_URL' : undefined;
  if (exposed && !allowTestPayments) {
    throw new OperatorError(
      `${exposed} reaches beyond this machine, but payments are test ones and move no money. Set ALLOW_TEST_PAYMENTS=1 to serve anyway.`
    );
  }
}

/** Stays subscribed, since npm and the terminal each deliver one Ctrl+C. */
function stopRequested(logger: Logger): Promise<void> {
  return new Promise<void>(resolve => ['SIGTERM', 'SIGINT'].forEach(signal => process.on(signal, () => resolve()))).then(() => {
    logger.info('stopping');
    setTimeout(() => {
      logger.error('work in flight did not finish in time; it resumes at the next start');
      process.exit(1);
    }, STOP_WITHIN_MS).unref();
  });
}

/** Serves until SIGTERM or SIGINT. */
export async function serve(settings: Settings, { overrides, prepare }: ServeOptions = {}): Promise<void> {
  const logger = createLogger(settings.logLevel);
  const stop = stopRequested(logger);
  const database = await openDatabase(settings, logger);
  const marketplace = new Marketplace(database, settings, logger, overrides);
  let closeControl: (() => Promise<void>) | undefined;
  try {
    if (!marketplace.services.payments.movesRealMoney) refuseTestPaymentsInPublic(settings);
    await marketplace.listen();
    if (!settings.databaseUrl)
      closeControl = await listenForTasks(settings.dataDir, (task, output) => performTask(marketplace.services, task, output));
    await prepare?.(marketplace);
    marketplace.background.start();
    process.stdout.write(`Outgrown is at ${settings.publicUrl}\n`);
    await stop;
  } finally {
    await Promise.all([closeControl?.(), marketplace.stop()]);
    await database.close();
  }
}
