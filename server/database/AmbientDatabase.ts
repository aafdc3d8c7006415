import { AsyncLocalStorage } from 'node:async_hooks';
import { sql } from 'drizzle-orm';
import type { Pool } from 'pg';
import type { Logger } from '../utils/logger';
import type { Database, Sql } from './Database';
import { isDeadlock } from './failures';

export interface Engine {
  readonly sql: Sql;
  readonly postgresPool?: Pool;
  transact<T>(work: (transaction: Sql) => Promise<T>): Promise<T>;
  close(): Promise<void>;
}

interface Scope {
  /** Cleared at the end, because a timer or promise begun inside keeps the scope. */
  sql: Sql | undefined;
  effects: (() => void)[];
}

const DEADLOCK_TRIES = 3;

/** Hands every repository the caller's open transaction: on the embedded engine, using the outer handle there would hang. */
export class AmbientDatabase implements Database {
  private readonly scopes = new AsyncLocalStorage<Scope>();

  constructor(
    private readonly engine: Engine,
    private readonly logger: Logger
  ) {}

  get sql(): Sql {
    return this.scopes.getStore()?.sql ?? this.engine.sql;
  }

  get postgresPool(): Pool | undefined {
    return this.engine.postgresPool;
  }

  async run<T>(work: () => Promise<T>): Promise<T> {
    if (this.scopes.getStore()?.sql) return work();
    for (let tries = 1; ; tries++) {
      try {
        return await this.transact(work);
      } catch (error) {
        if (tries === DEADLOCK_TRIES || !isDeadlock(error)) throw error;
        this.logger.warn({ err: error }, 'repeating a transaction that lost a deadlock');
      }
    }
  }

  snapshot<T>(work: () => Promise<T>): Promise<T> {
    if (this.scopes.getStore()?.sql) return work();
    return this.transact(async () => {
      await this.sql.execute(sql`set transaction isolation level repeatable read, read only`);
      return work();
    });
  }

  afterCommit(effect: () => void): void {
    const scope = this.scopes.getStore();
    if (scope?.sql) scope.effects.push(effect);
    else this.runEffect(effect);
  }

  close(): Promise<void> {
    return this.engine.close();
  }

  private async transact<T>(work: () => Promise<T>): Promise<T> {
    const scope: Scope = { sql: undefined, effects: [] };
    const result = await this.engine.transact(async transaction => {
      scope.sql = transaction;
      try {
        // Awaited inside the scope, since a Drizzle query runs only when it is awaited.
        return await this.scopes.run(scope, async () => await work());
      } finally {
        scope.sql = undefined;
      }
    });
    scope.effects.forEach(effect => this.runEffect(effect));
    return result;
  }

  /** The change is committed, so an effect that fails must not make it look refused. */
  private runEffect(effect: () => void): void {
    const report = (err: unknown): void => this.logger.error({ err }, 'an effect failed after its commit');
    try {
      Promise.resolve(effect()).catch(report);
    } catch (error) {
      report(error);
    }
  }
}
