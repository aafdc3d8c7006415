import type { Client, PoolClient } from 'pg';

/** Statements that are sent in one turn leave in one write, which costs more than a prepared statement does. */
export function batchWrites(client: PoolClient): void {
  const { stream } = (client as unknown as Client).connection;
  const query = client.query.bind(client) as (...args: unknown[]) => never;
  client.query = (...args: unknown[]) => {
    if (!stream.writableCorked) {
      stream.cork();
      process.nextTick(() => stream.uncork());
    }
    return query(...args);
  };
}
