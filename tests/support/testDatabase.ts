import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { Client } from 'pg';
import { dependencies } from '../../package.json';
import { AmbientDatabase } from '../../server/database/AmbientDatabase';
import { openEmbeddedEngine } from '../../server/database/embeddedEngine';
import { MIGRATIONS } from '../../server/database/schemaVersion';
import type { Logger } from '../../server/utils/logger';
import { PACKAGE_ROOT } from '../../server/utils/packagePaths';

/** Set by `npm run test:postgres` to its throw-away cluster. */
export const TEST_POSTGRES_URL = process.env.TEST_POSTGRES_URL;

/** A migrated, empty database as a tar file, made once for each state of the migrations. */
async function embeddedTemplate() {
  const key = createHash('sha256').update(JSON.stringify([dependencies['@electric-sql/pglite'], readMigrationFiles(MIGRATIONS)]));
  const file = path.join(PACKAGE_ROOT, 'node_modules/.cache/outgrown', `template-${key.digest('hex').slice(0, 16)}.tar`);
  if (!existsSync(file)) {
    const client = await PGlite.create();
    const engine = await openEmbeddedEngine(client);
    await client.exec('checkpoint');
    const dump = await client.dumpDataDir('none');
    await engine.close();
    const draft = `${file}.${randomUUID()}`;
    await mkdir(path.dirname(file), { recursive: true });
    await writeFile(draft, Buffer.from(await dump.arrayBuffer()));
    await rename(draft, file);
  }
  return file;
}

export async function openMemoryDatabase(logger: Logger) {
  const client = await PGlite.create({ loadDataDir: new Blob([await readFile(await embeddedTemplate())]) });
  await client.exec("set timezone to 'UTC'");
  return new AmbientDatabase(await openEmbeddedEngine(client), logger);
}

/** The address of a new, empty database. It goes when its cluster does. */
export async function createPostgresDatabase(clusterUrl: string) {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const client = new Client(clusterUrl);
  await client.connect();
  await client.query(`create database ${name}`).finally(() => client.end());
  return new URL(`/${name}`, clusterUrl).href;
}
