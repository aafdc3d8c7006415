import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Client, Pool, types } from 'pg';
import type { Logger } from '../utils/logger';
import { OperatorError } from '../utils/OperatorError';
import type { Engine } from './AmbientDatabase';
import { batchWrites } from './batchWrites';
import type { Sql } from './Database';
import { isOutage } from './failures';
import { MIGRATIONS, refuseNewerSchema, storedSchemaVersion } from './schemaVersion';

export interface PostgresOptions {
  /** Lifts the time limits, for an operator's command that reads or writes everything. */
  patient?: boolean;
}

const MIGRATION_LOCK = 0x6f757467;

// The embedded engine reads count(*) and sum() as numbers. Drizzle consults only pg's global parsers.
types.setTypeParser(types.builtins.INT8, Number);

/** The lock makes servers that start together take turns; it goes with the connection. */
async function migrateAlone(connectionString: string): Promise<void> {
  const client = new Client({ connectionString, connectionTimeoutMillis: 10_000 });
  client.on('error', () => undefined);
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(`DATABASE_URL does not lead to a database: ${error.message || error.code}.`);
  });
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    const connection = drizzle(client);
    refuseNewerSchema(await storedSchemaVersion(connection as unknown as Sql), 'The database');
    await migrate(connection, MIGRATIONS);
  } finally {
    await client.end();
  }
}

export async function openPostgresEngine(connectionString: string, logger: Logger, { patient }: PostgresOptions = {}): Promise<Engine> {
  await migrateAlone(connectionString);
  const pool = new Pool({
    connectionString,
    max: 20,
    keepAlive: true,
    // Statements that do not wait for each other share a round trip.
    pipeline: true,
    application_name: 'outgrown',
    options: '-c TimeZone=UTC',
    connectionTimeoutMillis: 5_000,
    // The second frees the locks of a server that has frozen or lost its network.
    ...(!patient && { query_timeout: 15_000, idle_in_transaction_session_timeout: 60_000 }),
  });
  pool.on('error', err => logger.warn({ err }, 'lost an idle database connection'));
  // A connection that is in use reports its loss through its next query; unheard, the event would end the process.
  pool.on('connect', client => client.on('error', () => undefined));
  pool.on('connect', batchWrites);

  return {
    sql: drizzle(pool) as unknown as Sql,
    postgresPool: pool,
    // Drizzle's own transaction leaks the connection when BEGIN fails, and hides the first error when ROLLBACK does.
    async transact(work) {
      const client = await pool.connect();
      let discard = false;
      try {
        await client.query('begin');
        const result = await work(drizzle(client) as unknown as Sql);
        const { command } = await client.query('commit');
        if (command !== 'COMMIT') throw new Error('A transaction carried on after a failed statement and was rolled back');
        return result;
      } catch (error) {
        discard = isOutage(error);
        if (!discard) await client.query('rollback').catch(() => (discard = true));
        throw error;
      } finally {
        client.release(discard);
      }
    },
    close: () => pool.end(),
  };
}
