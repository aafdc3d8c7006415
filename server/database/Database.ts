import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';
import type { Pool } from 'pg';

/** Only `rows` is common to both engines. To learn what a statement changed, use RETURNING. */
interface Rows<T> {
  rows: T[];
}

interface RowsOnly extends PgQueryResultHKT {
  type: Rows<this['row']>;
}

export type Sql = PgDatabase<RowsOnly>;

/** What a service may know of the database: where one change of state begins and ends. */
export interface Transactions {
  /** Runs `work` in one transaction. A call made inside another joins it. */
  run<T>(work: () => Promise<T>): Promise<T>;
  /** Runs `effect` outside the open transaction, after its commit and before `run` resolves; at once if none is open. */
  afterCommit(effect: () => void): void;
}

export interface Database extends Transactions {
  /** The open transaction if the caller is inside `run`, otherwise the pool. Read it at each use and never keep it. */
  readonly sql: Sql;
  /** Set on a PostgreSQL server only, for what needs LISTEN. */
  readonly postgresPool: Pool | undefined;
  /** Runs `work` in one read-only transaction that sees a single moment. */
  snapshot<T>(work: () => Promise<T>): Promise<T>;
  close(): Promise<void>;
}
