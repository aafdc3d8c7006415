import type { Pool, PoolClient } from 'pg';

const never = new Promise<never>(() => undefined);
const PING_EVERY_MS = 5000;

/**
 * The pool as Socket.IO's adapter may use it. The adapter never gives back a connection that broke, nor one that arrives
 * after it was closed: each restart of PostgreSQL would shrink the pool, and a stop would wait for ever.
 */
export class ListeningPool {
  private readonly lent = new Set<() => void>();
  private closed = false;

  constructor(private readonly pool: Pool) {}

  get forAdapter(): Pool {
    return { query: this.pool.query.bind(this.pool), connect: () => this.lend() } as Pool;
  }

  close(): void {
    this.closed = true;
    this.lent.forEach(giveBack => giveBack());
  }

  /** After `close` it never settles, because the adapter answers a failure by trying again. */
  private async lend(): Promise<PoolClient> {
    const client = await (this.closed ? never : this.pool.connect()).catch(error => (this.closed ? never : Promise.reject(error)));
    const { release } = client;
    // A listener sends nothing, so it would never learn that its network went silent. A ping that times out ends it.
    const pings = setInterval(() => client.query('select').catch(() => undefined), PING_EVERY_MS);
    const giveBack = (): void => {
      clearInterval(pings);
      // Destroyed and not reused, since it is still listening.
      if (this.lent.delete(giveBack)) release(true);
    };
    this.lent.add(giveBack);
    client.release = giveBack;
    client.once('end', giveBack);
    if (!this.closed) return client;
    giveBack();
    return never;
  }
}
