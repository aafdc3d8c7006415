import { type SQL, sql } from 'drizzle-orm';
import type { Database } from '../database/Database';
import { knownSchemaVersion, migrationStatements, refuseNewerSchema } from '../database/schemaVersion';

export interface StoredTable {
  name: string;
  columns: string[];
}

export type Sequences = Record<string, string>;

const BATCH_ROWS = 1000;
/** Holds live events for the seconds that they take to reach other servers. */
const IN_TRANSIT = 'socket_io_attachments';

const columnList = (columns: string[]): SQL =>
  sql.join(
    columns.map(column => sql.identifier(column)),
    sql`, `
  );

/** Reads the tables from the catalogue, so that a new one cannot be left out of a backup. Call it inside one transaction. */
export class BackupRepository {
  constructor(private readonly database: Database) {}

  schemaVersion(): number {
    return knownSchemaVersion();
  }

  async tables(): Promise<StoredTable[]> {
    const { rows } = await this.database.sql.execute<{ name: string; columns: string[] }>(sql`
      select c.relname::text as name, array_agg(a.attname::text order by a.attnum) as columns
      from pg_class c join pg_attribute a on a.attrelid = c.oid and a.attnum > 0 and not a.attisdropped and a.attgenerated = ''
      where c.relnamespace = 'public'::regnamespace and c.relkind = 'r' and c.relname <> ${IN_TRANSIT}
      group by c.relname order by c.relname`);
    return rows;
  }

  /** Each row is JSON text that the database wrote, so no number or time passes through JavaScript. */
  async *rowsOf({ name, columns }: StoredTable): AsyncGenerator<string[]> {
    const list = columnList(columns);
    await this.database.sql.execute(
      sql`declare backup no scroll cursor for select row_to_json(stored_row)::text as json from (select ${list} from ${sql.identifier(name)}) stored_row`
    );
    for (;;) {
      const { rows } = await this.database.sql.execute<{ json: string }>(sql.raw(`fetch ${BATCH_ROWS} from backup`));
      if (rows.length === 0) break;
      yield rows.map(row => row.json);
    }
    await this.database.sql.execute(sql`close backup`);
  }

  async sequences(): Promise<Sequences> {
    const { rows } = await this.database.sql.execute<{ name: string; value: string }>(
      sql`select sequencename::text as name, last_value::text as value from pg_sequences where schemaname = 'public' and last_value is not null`
    );
    return Object.fromEntries(rows.map(({ name, value }) => [name, value]));
  }

  /** The locks keep the answer true until the transaction ends. Data in use is turned down before any is taken. */
  async lockIfEmpty(): Promise<boolean> {
    const tables = (await this.tables()).map(table => sql.identifier(table.name));
    const anyRow = sql`select 1 where ${sql.join(
      tables.map(table => sql`exists (select from ${table})`),
      sql` or `
    )}`;
    const isEmpty = async (): Promise<boolean> => (await this.database.sql.execute(anyRow)).rows.length === 0;
    if (!(await isEmpty())) return false;
    await this.database.sql.execute(sql`lock table ${sql.join(tables, sql`, `)}`);
    return isEmpty();
  }

  /** Runs `load` on empty tables of schema `version`, then checks every reference and migrates the rest of the way. */
  async loadAt(version: number, load: (tables: StoredTable[]) => Promise<void>): Promise<void> {
    refuseNewerSchema(version, 'The backup');
    const migrations = migrationStatements();
    if (version < migrations.length)
      await this.runAll(['drop schema public cascade', 'create schema public', ...migrations.slice(0, version).flat()]);

    // Tables refer to each other in circles, so no order of loading suits them. Triggers stay on: one restamps listings for the browse index.
    const { rows: steps } = await this.database.sql.execute<{ before: string; after: string }>(sql`
      select format('alter table %s drop constraint %I', conrelid::regclass, conname) as before,
        format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as after
      from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace`);
    await this.runAll(steps.map(step => step.before));
    await load(await this.tables());
    await this.runAll(['set constraints all immediate', ...steps.map(step => step.after), ...migrations.slice(version).flat(), 'analyze']);
  }

  /** Gives the number of rows in `json`, an array. */
  async insert({ name, columns }: StoredTable, json: string): Promise<number> {
    const table = sql.identifier(name);
    const list = columnList(columns);
    const { rows } = await this.database.sql.execute(sql`
      insert into ${table} (${list}) overriding system value
      select ${list} from json_populate_recordset(null::public.${table}, ${json}::text::json) returning 1`);
    return rows.length;
  }

  async setSequences(sequences: Sequences): Promise<void> {
    for (const [name, value] of Object.entries(sequences)) {
      await this.database.sql.execute(sql`select setval(quote_ident(${name}), ${value}::text::bigint)`);
    }
  }

  private async runAll(statements: string[]): Promise<void> {
    for (const statement of statements) await this.database.sql.execute(sql.raw(statement));
  }
}
