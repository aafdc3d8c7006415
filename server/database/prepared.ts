import { randomUUID } from 'node:crypto';
import { type SQL, sql } from 'drizzle-orm';
import type { Database, Sql } from './Database';

/** What a statement is built from: a placeholder for each value that is given. */
export type Slots<Values> = { [Name in keyof Values]: undefined extends Values[Name] ? SQL | undefined : SQL };

interface Statement<Result> {
  execute(values: Record<string, unknown>): Promise<Result>;
}

/**
 * For the statements of listing, opening, buying or offering on a pair, which cost Drizzle and PostgreSQL more to build than to run.
 * `build` runs once a connection for each set of values that are not undefined. The statement is sent at once, so calls keep their order.
 */
export function prepared<Values extends object, Result>(
  build: (db: Sql, slots: Slots<Values>) => { prepare(name: string): Statement<Result> }
): (database: Database, values: Values) => Promise<Result> {
  const built = new WeakMap<object, Map<string, Statement<Result>>>();

  return ({ sql: db }, given) => {
    const values = given as Record<string, unknown>;
    const names = Object.keys(values).filter(name => values[name] !== undefined);
    const shape = names.join();
    const connection = (db as { $client?: object }).$client ?? db;
    const statements = built.get(connection) ?? new Map<string, Statement<Result>>();
    let statement = statements.get(shape);
    if (!statement) {
      const slots = Object.fromEntries(names.map(name => [name, sql`${sql.placeholder(name)}`]));
      statement = build(db, slots as Slots<Values>).prepare(randomUUID());
      built.set(connection, statements.set(shape, statement));
    }
    return statement.execute(values);
  };
}
