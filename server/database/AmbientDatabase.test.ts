import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import { useTestServer } from '../../tests/support/TestServer';
import { together } from '../utils/together';

const server = useTestServer();
const run = async (text: string) => (await server.database.sql.execute(sql.raw(text))).rows;
const add = (n: number) => run(`insert into notes values (${n})`);
const notes = async () => (await run('select n from notes order by n')).map(row => row.n);

beforeAll(() => run('create table notes (n int constraint one_of_each unique)'));
beforeEach(() => run('delete from notes'));

test('an inner transaction joins the outer one, and falls with it', async () => {
  const effect = jest.fn();
  const work = server.database.run(async () => {
    await server.database.run(() => add(1));
    server.database.afterCommit(effect);
    await add(1);
  });
  await expect(work).rejects.toMatchObject({ cause: { constraint: 'one_of_each' } });
  expect(await notes()).toEqual([]);
  expect(effect).not.toHaveBeenCalled();
});

test('an effect runs outside the transaction, and its failure does not undo the answer', async () => {
  let seen: Promise<unknown> | undefined;
  const answer = await server.database.run(async () => {
    server.database.afterCommit(() => Promise.reject(new Error('no socket')));
    server.database.afterCommit(() => (seen = notes()));
    await add(1);
    return 'saved';
  });
  expect([answer, await seen]).toEqual(['saved', [1]]);
});

test('a transaction that swallows a failed statement is not reported as committed', async () => {
  await expect(server.database.run(() => add(1).then(() => add(1).catch(() => 'ignored')))).rejects.toThrow();
  expect(await notes()).toEqual([]);
});

test('a lost deadlock is tried again, even when a step that it spoilt is the first to end', async () => {
  let tries = 0;
  await server.database.run(async () => {
    const locking = run(++tries === 1 ? `do 'begin raise deadlock_detected; end'` : 'select');
    const adding = add(1);
    await together(
      adding,
      Promise.allSettled([locking, adding])
        .then(() => nextTurn())
        .then(() => locking)
    );
  });
  expect([tries, await notes()]).toEqual([2, [1]]);
});

test('work that outlives its transaction uses the pool', async () => {
  let finish = () => {};
  let late: Promise<unknown> | undefined;
  await server.database.run(async () => void (late = new Promise<void>(resolve => (finish = resolve)).then(() => add(2))));
  finish();
  await late;
  expect(await notes()).toEqual([2]);
});

test('a snapshot cannot write', async () => {
  await expect(server.database.snapshot(() => add(1))).rejects.toMatchObject({ cause: { code: '25006' } });
});

test('raw rows read the same on both engines', async () => {
  const { rows } = await server.database.sql.execute(sql`select count(*) as count, ${new Date(1500)}::timestamptz as at, 1.5 as size`);
  expect(rows).toEqual([{ count: 1, at: '1970-01-01 00:00:01.5+00', size: '1.5' }]);
});

test("a failed query's values stay out of the log", async () => {
  for (const query of [sql`select ${'Maya Lane'}::int`, sql`select 1 / 0, ${'maya@example.org'}::text`]) {
    await server.database.sql.execute(query).catch(err => server.services.logger.error({ err }, 'failed'));
  }
  expect(server.logs.join('')).toMatch(/invalid input syntax.*division by zero/s);
  expect(server.logs.join('')).not.toMatch(/maya/i);
});
