import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { OperatorError } from '../utils/OperatorError';
import { MIGRATIONS_FOLDER } from '../utils/packagePaths';
import type { Sql } from './Database';

export const MIGRATIONS = { migrationsFolder: MIGRATIONS_FOLDER };

export const migrationStatements = (): string[][] => readMigrationFiles(MIGRATIONS).map(migration => migration.sql);

/** How many migrations this program knows. Released migrations never change, so the count names a schema. */
export const knownSchemaVersion = (): number => readMigrationFiles(MIGRATIONS).length;

export function refuseNewerSchema(version: number, subject: string): void {
  const known = knownSchemaVersion();
  if (version > known) {
    throw new OperatorError(`${subject} has schema ${version}, but this Outgrown knows only up to ${known}. Install a newer Outgrown.`);
  }
}

export async function storedSchemaVersion(database: Sql): Promise<number> {
  const { rows } = await database.execute<{ found: boolean }>(sql`select to_regclass('drizzle.__drizzle_migrations') is not null as found`);
  if (!rows[0]?.found) return 0;
  const applied = await database.execute(sql`select id from drizzle.__drizzle_migrations`);
  return applied.rows.length;
}
