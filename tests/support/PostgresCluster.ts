import { execFile, execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { freePort } from '../../server/utils/freePort';

const DEBIAN = '/usr/lib/postgresql';

function programsFolder() {
  const debian = existsSync(DEBIAN) ? readdirSync(DEBIAN).map(version => path.join(DEBIAN, version, 'bin')) : [];
  const folder = [...(process.env.PATH ?? '').split(path.delimiter), ...debian.reverse()].find(bin => existsSync(path.join(bin, 'initdb')));
  if (!folder) throw new Error('PostgreSQL 15 or later is needed: install it (apt-get install postgresql) or put initdb on PATH.');
  return folder;
}

/** PostgreSQL refuses to run as root. */
function unprivileged() {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag: string) => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: id('-u'), gid: id('-g') };
}

/** A throw-away cluster on loopback. */
export class PostgresCluster {
  url = '';
  private port = 0;
  private readonly programs = programsFolder();
  private readonly user = unprivileged();
  private readonly folder = mkdtempSync(path.join(tmpdir(), 'outgrown-postgres-'));

  /** Unless `durable`, it runs without fsync: what is written still outlives a killed process, the only crash that a test can make. */
  constructor(private readonly options: { durable?: boolean } = {}) {}

  async create() {
    if (this.user) chownSync(this.folder, this.user.uid, this.user.gid);
    const password = randomUUID();
    writeFileSync(path.join(this.folder, 'password'), password);
    await this.run(
      'initdb',
      '-D',
      'data',
      '-U',
      'postgres',
      '-A',
      'password',
      '--pwfile=password',
      '-E',
      'UTF8',
      '--locale=C',
      '--no-sync'
    );
    this.port = await freePort();
    this.url = `postgres://postgres:${password}@127.0.0.1:${this.port}/postgres`;
    await this.start();
    return this;
  }

  async start() {
    const options = `-p ${this.port} -c listen_addresses=127.0.0.1 -c unix_socket_directories= -c max_connections=400 -c fsync=${this.options.durable ? 'on' : 'off'}`;
    await this.run('pg_ctl', 'start', '-w', '-D', 'data', '-l', 'log', '-o', options);
  }

  /** Ends it at once and with no checkpoint, so that the next start recovers as after a crash. */
  async crash() {
    await this.run('pg_ctl', 'stop', '-w', '-D', 'data', '-m', 'immediate');
  }

  async remove() {
    if (existsSync(path.join(this.folder, 'data/postmaster.pid'))) await this.crash();
    rmSync(this.folder, { recursive: true, force: true });
  }

  private run(program: string, ...args: string[]) {
    return promisify(execFile)(path.join(this.programs, program), args, { cwd: this.folder, ...this.user });
  }
}
