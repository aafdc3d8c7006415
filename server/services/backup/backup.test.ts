import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { sql } from 'drizzle-orm';
import { useScratch } from '../../../tests/support/command';
import { buyPair, listPair } from '../../../tests/support/deals';
import { eventually } from '../../../tests/support/eventually';
import { makeHistory } from '../../../tests/support/history';
import { TestServer, useTestServer } from '../../../tests/support/TestServer';
import { knownSchemaVersion } from '../../database/schemaVersion';
import { BackupRepository } from '../../repositories/BackupRepository';
import { BackupWriter } from './BackupWriter';

const source = useTestServer();
const folder = useScratch().folder();
const file = path.join(folder, 'backup.tar.gz');
const quietly = () => {};
let history: Awaited<ReturnType<typeof makeHistory>>;

async function onEmptyServer(check: (server: TestServer) => Promise<void>, server = new TestServer()) {
  await server.start();
  await check(server).finally(() => server.stop());
}

async function everyRow({ database }: TestServer) {
  const rows: Record<string, unknown> = {};
  for (const { name } of await new BackupRepository(database).tables()) {
    // A restored listing is stamped with the restoring transaction.
    rows[name] = (await database.sql.execute(sql.raw(`select (to_jsonb(t) - 'changed_xid')::text as row from ${name} t`))).rows
      .map(({ row }) => row)
      .sort();
  }
  return rows;
}

function altered(change: (tar: string) => string) {
  const copy = path.join(folder, 'altered.tar.gz');
  writeFileSync(copy, gzipSync(Buffer.from(change(gunzipSync(readFileSync(file)).toString('latin1')), 'latin1')));
  return copy;
}
const withVersion = (version: number) => altered(tar => tar.replace(/"schema_version":\d+/, `"schema_version":${version}`));

beforeAll(async () => {
  history = await makeHistory(source);
  await source.runBackground();
  await source.services.backups.write(file, quietly);
});

test("a backup is its owner's alone", () => {
  expect(statSync(file).mode & 0o777).toBe(0o600);
});

// Under test:postgres the source is PostgreSQL, so the second case crosses engines; so does the test of released data.
test.each([
  ['the same kind of database', () => new TestServer()],
  ['the embedded database on disk', () => new TestServer({ env: { DATA_DIR: path.join(folder, 'data') } })],
])('it restores whole onto %s, under a running server', (_name, target) =>
  onEmptyServer(async server => {
    const { buyer, listing, claim } = history;
    await server.services.restores.read(file, quietly);
    expect(await everyRow(server)).toEqual(await everyRow(source));
    expect((await server.call('GET', `/media/${claim.photo_ids[0]}`, { token: buyer.token })).status).toBe(200);
    await eventually(async () =>
      expect((await server.call('GET', '/listings', { token: buyer.token })).body.items).toMatchObject([{ id: listing.id }])
    );
    await buyPair(server, buyer, listing.id);
    expect(await server.services.audit.run()).toEqual([]);
  }, target())
);

test('a backup from an earlier schema is migrated as it is restored', () =>
  onEmptyServer(async server => {
    // The second migration adds only triggers, so these rows fit the first.
    await server.services.restores.read(withVersion(1), quietly);
    expect(await everyRow(server)).toEqual(await everyRow(source));
    await expect(server.database.sql.execute(sql`delete from ledger_lines`)).rejects.toThrow();
  }));

test('a newer, damaged or foreign file is refused and leaves nothing behind', () =>
  onEmptyServer(async server => {
    const restore = (from: string) => server.services.restores.read(from, quietly);
    const before = await everyRow(server);
    await expect(restore(withVersion(knownSchemaVersion() + 1))).rejects.toThrow('Install a newer Outgrown');
    await expect(restore(altered(tar => tar.slice(0, tar.indexOf('summary.json'))))).rejects.toThrow('damaged');
    await expect(restore(__filename)).rejects.toThrow('not an Outgrown backup');
    writeFileSync(path.join(folder, 'short'), readFileSync(file).subarray(0, -100));
    await expect(restore(path.join(folder, 'short'))).rejects.toThrow('cut short');
    await expect(restore(path.join(folder, 'missing'))).rejects.toThrow('no such file');
    expect(await everyRow(server)).toEqual(before);
    expect(readdirSync(server.settings.photoDir, { recursive: true, withFileTypes: true }).filter(entry => entry.isFile())).toEqual([]);
  }));

test('data that is not empty is refused', async () => {
  await expect(source.services.restores.read(file, quietly)).rejects.toThrow('not empty');
});

test('a backup that cannot be written says why', async () => {
  await expect(source.services.backups.write(path.join(__filename, 'backup.tar.gz'), jest.fn())).rejects.toThrow('not a directory');
});

test('a photo that is half written when the backup first meets it is whole in the backup', async () => {
  const photo = path.join(source.settings.photoDir, 'growing.jpg');
  const store = new BackupRepository(source.database);
  const finishThenSnapshot = <T>(work: () => Promise<T>) => (writeFileSync(photo, 'half and half'), source.database.snapshot(work));
  writeFileSync(photo, 'half');
  const growing = path.join(folder, 'growing.tar.gz');
  await new BackupWriter({ snapshot: finishThenSnapshot }, store, source.settings.photoDir, source.clock).write(growing, quietly);
  await onEmptyServer(async server => {
    await server.services.restores.read(growing, quietly);
    expect(readFileSync(path.join(server.settings.photoDir, 'growing.jpg'), 'utf8')).toBe('half and half');
  });
});

test('a backup taken while people trade balances, and has the photo of every pair', async () => {
  const busy = path.join(folder, 'busy.tar.gz');
  const progress = jest.fn();
  const trade = async () => buyPair(source, history.buyer, (await listPair(source, history.seller)).id);
  let done = false;
  await Promise.all([
    trade()
      .then(() => source.services.backups.write(busy, progress))
      .finally(() => (done = true)),
    ...[1, 2, 3].map(async () => {
      while (!done) await trade();
    }),
  ]);
  expect(progress).toHaveBeenCalled();
  await onEmptyServer(async server => {
    await server.services.restores.read(busy, quietly);
    expect(await server.services.audit.run()).toEqual([]);
    const { rows } = await server.database.sql.execute(sql`select photo_ids[1] as id from listings`);
    for (const { id } of rows) expect((await server.call('GET', `/media/${id}`)).status).toBe(200);
  });
});

test('a backup into a folder that is not there names the folder', async () => {
  const folder = path.join(source.settings.dataDir, 'nowhere');
  await expect(source.services.backups.write(path.join(folder, 'backup.tar.gz'), jest.fn())).rejects.toThrow(
    `There is no folder ${folder}.`
  );
});
