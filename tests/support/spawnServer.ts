import { type ChildProcess, fork } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { type Call, callApi } from './callApi';
import type { Span } from './TestClock';

export interface SpawnOptions {
  env?: Record<string, string>;
  /** Keeps the data in a temporary folder, so that `restart` ends the process and starts another. Slower to start. */
  onDisk?: boolean;
}

/** The real server in a process of its own, for browser and phone tests. Its clock and its background pass run. */
export class SpawnedServer {
  url = '';
  private child!: ChildProcess;
  private lastId = 0;
  private readonly env: Record<string, string>;

  constructor(private readonly options: SpawnOptions) {
    this.env = { ...(options.onDisk && { DATA_DIR: mkdtempSync(path.join(tmpdir(), 'outgrown-test-')) }), ...options.env };
  }

  call: Call = (method, route, options) => callApi(this.url, method, route, options);

  async start() {
    this.child = fork(path.join(__dirname, 'serverProcess.ts'), [JSON.stringify(this.env)], { execArgv: ['--import', 'tsx'] });
    const { url, port } = await this.ask<{ url: string; port: number }>('start');
    this.url = url;
    this.env.PORT = String(port);
    return this;
  }

  /** Moves the server's clock, runs the background pass, and gives the server's new time. */
  async advanceClock(span: Span) {
    return new Date(await this.ask<number>('advanceClock', span));
  }

  runBackground() {
    return this.ask('runBackground');
  }

  grantSupport(userId: string) {
    return this.ask('grantSupport', userId);
  }

  async restart() {
    if (!this.options.onDisk) return void (await this.ask('restart'));
    await this.endProcess();
    await this.start();
  }

  async stop() {
    await this.endProcess();
    if (this.options.onDisk && !this.options.env?.DATA_DIR) rmSync(this.env.DATA_DIR!, { recursive: true, force: true });
  }

  private async endProcess() {
    if (!this.child.connected) return;
    this.child.disconnect();
    await once(this.child, 'exit');
  }

  private ask<T = void>(command: string, argument?: unknown) {
    const { child } = this;
    const id = ++this.lastId;
    return new Promise<T>((resolve, reject) => {
      const onExit = (code: number) => reject(new Error(`The server exited with ${code} during ${command}`));
      const onMessage = (message: { id: number; result: T; error?: string }) => {
        if (message.id !== id) return;
        child.off('message', onMessage).off('exit', onExit);
        if (message.error) reject(new Error(message.error));
        else resolve(message.result);
      };
      child.on('message', onMessage).once('exit', onExit).send({ id, command, argument });
    });
  }
}

export const spawnServer = (options: SpawnOptions = {}) => new SpawnedServer(options).start();
