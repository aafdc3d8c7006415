import fs from 'node:fs';
import path from 'node:path';
import { sql } from 'drizzle-orm';
import { useScratch } from '../../tests/support/command';
import { eventually } from '../../tests/support/eventually';
import { VacuumRepository } from '../repositories/VacuumRepository';
import { Vacuum } from '../services/background/Vacuum';
import { readSettings } from '../settings';
import { createLogger } from '../utils/logger';
import type { Database } from './Database';
import { isOutage } from './failures';
import { openDatabase } from './openDatabase';

const settings = readSettings({ DATA_DIR: path.join(useScratch().folder(), 'data') });
const open = () => openDatabase(settings, createLogger('silent'));
let database: Database;
const run = async (text: string) => (await database.sql.execute(sql.raw(text))).rows;

beforeAll(async () => {
  // What a crash during the very first start leaves behind.
  fs.mkdirSync(path.join(settings.dataDir, 'database.new'), { recursive: true, mode: 0o755 });
  fs.writeFileSync(path.join(settings.dataDir, 'database.new/PG_VERSION'), '');
  database = await open();
  await run('create table notes (n int)');
}, 180_000);
afterEach(() => jest.restoreAllMocks());
afterAll(() => database.close());

test("the data folder is its owner's alone", () => {
  expect(fs.statSync(settings.dataDir).mode & 0o777).toBe(0o700);
});

test('each commit syncs the log to the disk', async () => {
  const wal = path.join(settings.dataDir, 'database/pg_wal');
  const logFiles = fs.readdirSync(wal).map(name => fs.statSync(path.join(wal, name)).ino);
  const fsync = jest.spyOn(fs, 'fsyncSync');
  for (let n = 0; n < 3; n++) await database.run(() => run('insert into notes values (1)'));
  expect(fsync.mock.calls.filter(([descriptor]) => logFiles.includes(fs.fstatSync(descriptor).ino))).toHaveLength(3);
});

test('a second writer is refused', async () => {
  await expect(open()).rejects.toThrow('is in use by another Outgrown');
});

test('a table that has changed much is vacuumed, and then left alone', async () => {
  const tables = new VacuumRepository(database);
  await run('create table churn as select generate_series(1, 300) as n');
  await run('delete from churn where n > 100');
  expect(await tables.staleTables()).toContain('churn');
  await new Vacuum(tables).run();
  expect(await run(`select reltuples from pg_class where relname = 'churn'`)).toEqual([{ reltuples: 100 }]);
  expect(await tables.staleTables()).toEqual([]);
});

test('on a full disk no commit is acknowledged, and it recovers by itself with all that was', async () => {
  await run('insert into notes values (2)');
  const write = fs.writeSync;
  const full = jest.spyOn(fs, 'writeSync').mockImplementation(((descriptor: number, ...rest: [Buffer]) => {
    if (descriptor > 2) throw Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
    return write(descriptor, ...rest);
  }) as typeof write);
  for (let n = 0; n < 3; n++) expect(await database.run(() => run('insert into notes values (3)')).catch(isOutage)).toBe(true);
  // Waits for a try at reopening while the disk is still full.
  const writesSoFar = full.mock.calls.length;
  await eventually(() => expect(full.mock.calls.length).toBeGreaterThan(writesSoFar));
  full.mockRestore();

  await eventually(() => run('insert into notes values (4)'));
  expect(await run('select n from notes where n > 1 order by n')).toEqual([{ n: 2 }, { n: 4 }]);
});

test('data from a newer release is refused', async () => {
  await run(`insert into drizzle.__drizzle_migrations (hash, created_at) values ('newer', 9999999999999)`);
  await database.close();
  database = { close: async () => {} } as Database;
  await expect(open()).rejects.toThrow('Install a newer Outgrown');
});
