import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { sql } from 'drizzle-orm';
import type { Database } from '../../server/database/Database';
import { openDatabase } from '../../server/database/openDatabase';
import { Marketplace } from '../../server/Marketplace';
import { readSettings, type Settings } from '../../server/settings';
import { freePort } from '../../server/utils/freePort';
import { createLogger } from '../../server/utils/logger';
import type { Overrides } from '../../server/wiring/Overrides';
import { type Call, callApi } from './callApi';
import { TestClock } from './TestClock';
import { createPostgresDatabase, openMemoryDatabase, TEST_POSTGRES_URL } from './testDatabase';

export interface TestServerOptions {
  /** Variables as `serve` reads them. RATE_LIMIT_FACTOR is 1000 unless given. With DATA_DIR, the data is on disk and is kept. */
  env?: Record<string, string>;
  settings?: Partial<Settings>;
  overrides?: Overrides;
}

/** The real server on a loopback port, on an in-memory database or, under `npm run test:postgres`, a new PostgreSQL one. */
export class TestServer {
  /** Every line logged so far. With TEST_LOGS set they are printed too; the cause of a 500 always is. */
  readonly logs: string[] = [];
  clock = new TestClock();
  settings!: Settings;
  database!: Database;
  marketplace!: Marketplace;
  private readonly cleanUps: (() => Promise<unknown>)[] = [];
  private readonly logger = createLogger('info', { write: line => this.record(line) });

  constructor(private readonly options: TestServerOptions = {}) {}

  get url() {
    return this.settings.publicUrl.startsWith('http://localhost:') ? this.settings.publicUrl : `http://127.0.0.1:${this.settings.port}`;
  }

  get services() {
    return this.marketplace.services;
  }

  call: Call = (method, route, options) => {
    this.clock.step();
    return callApi(this.url, method, route, options);
  };

  async start(sharedDatabase?: Database) {
    const { env = {}, settings } = this.options;
    const dataDir = env.DATA_DIR ?? (await mkdtemp(path.join(tmpdir(), 'outgrown-test-')));
    if (!env.DATA_DIR) this.cleanUps.push(() => rm(dataDir, { recursive: true, force: true }));
    const databaseUrl = env.DATA_DIR ? undefined : TEST_POSTGRES_URL && (await createPostgresDatabase(TEST_POSTGRES_URL));
    const defaults = { PORT: String(await freePort()), DATA_DIR: dataDir, DATABASE_URL: databaseUrl, RATE_LIMIT_FACTOR: '1000' };
    this.settings = { ...readSettings({ ...defaults, ...env }), ...settings };
    const inMemory = !this.settings.databaseUrl && !env.DATA_DIR;
    this.database = sharedDatabase ?? (inMemory ? await openMemoryDatabase(this.logger) : await openDatabase(this.settings, this.logger));
    if (!sharedDatabase) this.cleanUps.push(() => this.database.close());
    await this.listen(this.options.overrides);
    this.cleanUps.push(() => this.marketplace.stop());
    return this;
  }

  /** Runs every background job once. It runs by itself only at start-up. A job that fails, fails the test. */
  async runBackground() {
    const [failure] = await this.marketplace.background.runOnce();
    if (failure) throw failure.error;
  }

  /** Forgets all that is in memory and starts again on the same data and port. */
  async restart(overrides = this.options.overrides) {
    await this.marketplace.stop();
    await this.listen(overrides);
  }

  /** A second server on the same database, photos and clock. It stops with this one. Sockets cross over only on PostgreSQL. */
  async startPeer() {
    const { dataDir, databaseUrl = '' } = this.settings;
    const peer = new TestServer({ ...this.options, env: { ...this.options.env, DATA_DIR: dataDir, DATABASE_URL: databaseUrl } });
    peer.clock = this.clock;
    this.cleanUps.push(() => peer.stop());
    return peer.start(databaseUrl ? undefined : this.database);
  }

  async grantSupport(userId: string) {
    await this.database.sql.execute(sql`update users set is_support = true where id = ${userId}`);
  }

  async stop() {
    for (const cleanUp of this.cleanUps.splice(0).reverse()) await cleanUp();
  }

  private async listen(overrides?: Overrides) {
    this.marketplace = new Marketplace(this.database, this.settings, this.logger, { clock: this.clock, ...overrides });
    await this.marketplace.listen();
    await this.marketplace.background.runOnce();
  }

  private record(line: string) {
    this.logs.push(line);
    if (process.env.TEST_LOGS || line.includes('"a request failed"')) process.stderr.write(line);
  }
}

export const startTestServer = (options?: TestServerOptions) => new TestServer(options).start();

/** One server for the enclosing file or `describe`. */
export function useTestServer(options?: TestServerOptions) {
  const server = new TestServer(options);
  beforeAll(() => server.start(), 120_000);
  afterAll(() => server.stop());
  return server;
}
