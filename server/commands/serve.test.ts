import { chmodSync, mkdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { sql } from 'drizzle-orm';
import { outgrown, type ServeProcess, useScratch } from '../../tests/support/command';
import { makeHistory } from '../../tests/support/history';
import { openDatabase } from '../database/openDatabase';
import { readSettings } from '../settings';
import { createLogger } from '../utils/logger';

jest.setTimeout(180_000);

const scratch = useScratch();
// Longer than the path of a socket may be.
const DATA_DIR = path.join(scratch.folder(), 'a folder with a long name'.repeat(5));
const OTHER_DIR = scratch.folder();
let server: ServeProcess;

beforeAll(async () => {
  mkdirSync(DATA_DIR, { mode: 0o755 });
  server = await scratch.serve({ DATA_DIR });
});

test.each([
  [{ PORT: 'eighty' }, 'PORT must be a number.'],
  [{ HOST: '0.0.0.0', DATA_DIR: OTHER_DIR }, 'Set ALLOW_TEST_PAYMENTS=1'],
  [{ PUBLIC_URL: 'https://shoes.example.org', DATA_DIR: OTHER_DIR }, 'Set ALLOW_TEST_PAYMENTS=1'],
  [{}, 'is in use by another Outgrown'],
])('with bad setting %# it exits with one clear line', async (env, words) => {
  const { code, stderr } = await outgrown(['serve'], { DATA_DIR, ...env });
  expect([code, stderr.trim().split('\n')]).toEqual([1, [expect.stringContaining(words)]]);
});

test("the folder and the control socket are their owner's alone", () => {
  expect([DATA_DIR, path.join(DATA_DIR, 'control.sock')].map(file => statSync(file).mode & 0o777)).toEqual([0o700, 0o600]);
});

test('operator commands work through the running server, and with none', async () => {
  const { seller } = await makeHistory(server);
  const isAgent = async () => (await seller.call('GET', '/me')).body.is_support;
  const run = (...args: string[]) => outgrown(args, { DATA_DIR, PORT: server.env.PORT });
  const file = path.join(scratch.folder(), 'backup.tar.gz');

  expect(await run('support', 'grant', seller.id)).toMatchObject({ code: 0 });
  expect(await isAgent()).toBe(true);
  expect(await run('support', 'grant', 'someone')).toMatchObject({ code: 1, stderr: expect.stringMatching(/^outgrown: .*account.*\n$/) });
  expect((await run('reset-link', seller.email)).stdout).toMatch(new RegExp(`^${server.url}/\\S+\\n$`));
  expect(await run('backup', file)).toMatchObject({ code: 0, stderr: expect.stringContaining('so far') });
  expect(await run('restore', file)).toMatchObject({ code: 1, stderr: expect.stringContaining('not empty') });

  await server.stop('SIGKILL');
  const together = await Promise.all([
    run('support', 'revoke', seller.id),
    run('audit'),
    outgrown(['restore', file], { DATA_DIR: OTHER_DIR }),
  ]);
  expect(together).toMatchObject([{ code: 0 }, { code: 0, stdout: 'The audit is clean.\n' }, { code: 0 }]);
  await server.start();
  expect(await isAgent()).toBe(false);
});

test('a command in the wrong folder says so, and a shared folder is not made private', async () => {
  const shared = scratch.folder();
  chmodSync(shared, 0o1777);
  const answers = await Promise.all([outgrown(['audit'], { DATA_DIR: shared }), outgrown(['serve'], { DATA_DIR: shared })]);
  expect(answers).toMatchObject(['no Outgrown data', 'is shared'].map(words => ({ code: 1, stderr: expect.stringContaining(words) })));
  expect(statSync(shared).mode & 0o777).toBe(0o777);
});

test('audit exits 1 and names the order whose money is wrong', async () => {
  const env = { DATA_DIR: OTHER_DIR };
  const database = await openDatabase(readSettings(env), createLogger('silent'));
  const { rows } = await database.sql.execute(sql`update transfers set amount_cents = amount_cents + 1 returning order_id`);
  await database.close();
  expect(await outgrown(['audit'], env)).toMatchObject({ code: 1, stdout: expect.stringContaining(String(rows[0]!.order_id)) });
});

test('after kill -9 it starts with no manual step, and on SIGTERM it stops cleanly', async () => {
  await server.stop('SIGKILL');
  await server.start();
  expect((await server.call('GET', '/health')).status).toBe(200);
  expect(await server.stop('SIGTERM')).toBe(0);
});
