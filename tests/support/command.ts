import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { SETTING_NAMES } from '../../server/settings';
import { freePort } from '../../server/utils/freePort';
import { PACKAGE_ROOT } from '../../server/utils/packagePaths';
import { type Call, callApi } from './callApi';

export type Env = Record<string, string | undefined>;

const OUTGROWN = ['--import', 'tsx', 'server/commands/outgrown.ts'];

/** A Node program in a process of its own, with none of the developer's settings. */
export class Program {
  stdout = '';
  stderr = '';
  readonly exited: Promise<number | null>;
  readonly child: ChildProcess;

  constructor(args: string[], env: Env, cwd = PACKAGE_ROOT) {
    const unset = Object.fromEntries(SETTING_NAMES.map(name => [name, undefined]));
    this.child = spawn(process.execPath, args, { cwd, env: { ...process.env, ...unset, ...env }, stdio: ['ignore', 'pipe', 'pipe'] });
    this.child.stdout!.on('data', text => (this.stdout += text));
    this.child.stderr!.on('data', text => (this.stderr += text));
    this.exited = once(this.child, 'close').then(([code]) => code);
  }

  async prints(pattern: RegExp) {
    const ended = this.exited.then(() => 'ended');
    while (!pattern.test(this.stdout)) {
      const event = await Promise.race([once(this.child.stdout!, 'data'), ended]);
      if (event === 'ended' && !pattern.test(this.stdout)) throw new Error(`The program ended before ${pattern}:\n${this.stderr}`);
    }
    return pattern.exec(this.stdout)!;
  }

  end(signal: NodeJS.Signals = 'SIGTERM') {
    this.child.kill(signal);
    return this.exited;
  }
}

export async function outgrown(args: string[], env: Env, command = OUTGROWN) {
  const program = new Program([...command, ...args], env);
  return { code: await program.exited, stdout: program.stdout, stderr: program.stderr };
}

/** `outgrown serve` as an operator runs it. It keeps its port from one start to the next. */
export class ServeProcess {
  url = '';
  program!: Program;

  constructor(
    readonly env: Env,
    private readonly args = [...OUTGROWN, 'serve'],
    private readonly cwd?: string
  ) {}

  call: Call = (method, route, options) => callApi(this.url, method, route, options);

  async start() {
    this.env.PORT ??= String(await freePort());
    this.program = new Program(this.args, { RATE_LIMIT_FACTOR: '1000', ...this.env }, this.cwd);
    this.url = (await this.program.prints(/Outgrown is at (\S+)\n/))[1]!;
    return this;
  }

  stop(signal?: NodeJS.Signals) {
    return this.program?.end(signal);
  }
}

/** Folders and servers that go when the test file ends. */
export function useScratch() {
  const root = mkdtempSync(path.join(tmpdir(), 'outgrown-test-'));
  const servers: ServeProcess[] = [];
  afterAll(async () => {
    await Promise.all(servers.map(server => server.stop('SIGKILL')));
    rmSync(root, { recursive: true, force: true });
  });
  return {
    folder: () => mkdtempSync(path.join(root, 'f')),
    serve(...args: ConstructorParameters<typeof ServeProcess>) {
      servers.push(new ServeProcess(...args));
      return servers.at(-1)!.start();
    },
  };
}
