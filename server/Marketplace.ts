import { mkdir } from 'node:fs/promises';
import type { Database } from './database/Database';
import type { Api } from './http/Api';
import { buildApi } from './http/buildApi';
import { BackgroundPass } from './services/background/BackgroundPass';
import type { Settings } from './settings';
import { systemClock } from './utils/Clock';
import type { Logger } from './utils/logger';
import type { Hook } from './wiring/Core';
import type { Overrides } from './wiring/Overrides';
import { type Services, wireServices } from './wiring/wireServices';

/** One server's services on an open database, which stays its caller's to close. */
export class Marketplace {
  readonly services: Services;
  readonly background: BackgroundPass;
  private readonly startHooks: Hook[] = [];
  private readonly stopHooks: Hook[] = [];
  private api: Api | undefined;

  constructor(
    readonly database: Database,
    readonly settings: Settings,
    logger: Logger,
    overrides: Overrides = {}
  ) {
    this.background = new BackgroundPass(logger);
    this.services = wireServices({
      database,
      settings,
      logger,
      overrides,
      clock: overrides.clock ?? systemClock,
      background: this.background,
      onStart: hook => this.startHooks.push(hook),
      onStop: hook => this.stopHooks.unshift(hook),
    });
  }

  async listen(): Promise<void> {
    await mkdir(this.settings.photoDir, { recursive: true, mode: 0o700 });
    this.api = await buildApi(this.services);
    for (const hook of this.startHooks) await hook();
    await this.api.listen({ host: this.settings.host, port: this.settings.port });
  }

  /** Lets requests and jobs in flight finish. */
  async stop(): Promise<void> {
    await Promise.all([this.api?.close(), this.background.stop()]);
    for (const hook of this.stopHooks) await hook();
  }
}
