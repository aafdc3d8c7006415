import { EventEmitter } from 'node:events';
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Pool } from 'pg';
import { ListeningPool } from './ListeningPool';

function lendOne() {
  const release = jest.fn();
  const client = Object.assign(new EventEmitter(), { release });
  const pool = new ListeningPool({ query: jest.fn(), connect: async () => client } as unknown as Pool);
  return { pool, client, release, lent: pool.forAdapter.connect() };
}

it('gives back a connection that breaks, once', async () => {
  const { pool, client, release, lent } = lendOne();
  await lent;
  client.emit('end');
  expect(release.mock.calls).toEqual([[true]]);
  client.release();
  pool.close();
  expect(release).toHaveBeenCalledTimes(1);
});

it('gives back a connection that arrives after it closed, and hands it to no one', async () => {
  const { pool, release, lent } = lendOne();
  pool.close();
  expect(await Promise.race([lent, nextTurn('still waiting')])).toBe('still waiting');
  expect(release.mock.calls).toEqual([[true]]);
});
