import { mkdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { outgrown, type ServeProcess, useScratch } from '../../tests/support/command';

jest.setTimeout(180_000);

const scratch = useScratch();
// Longer than the path of a socket may be.
const DATA_DIR = path.join(scratch.folder(), 'a folder with a long name'.repeat(5));
let server: ServeProcess;

beforeAll(async () => {
  mkdirSync(DATA_DIR, { mode: 0o755 });
  server = await scratch.serve({ DATA_DIR });
});

test.each([
  [{ PORT: 'eighty' }, 'PORT must be a number.'],
  [{ HOST: '0.0.0.0' }, 'Set ALLOW_TEST_PAYMENTS=1'],
  [{ PUBLIC_URL: 'https://shoes.example.org' }, 'Set ALLOW_TEST_PAYMENTS=1'],
  [{}, 'is in use by another Outgrown'],
])('with %j it exits with one clear line', async (env, words) => {
  const { code, stderr } = await outgrown(['serve'], { DATA_DIR, ...env });
  expect([code, stderr.trim().split('\n')]).toEqual([1, [expect.stringContaining(words)]]);
});

test("the folder and the control socket are their owner's alone", () => {
  expect([DATA_DIR, path.join(DATA_DIR, 'control.sock')].map(file => statSync(file).mode & 0o777)).toEqual([0o700, 0o600]);
});

test('after kill -9 it starts with no manual step, and on SIGTERM it stops cleanly', async () => {
  await server.stop('SIGKILL');
  await server.start();
  expect((await server.call('GET', '/health')).status).toBe(200);
  expect(await server.stop('SIGTERM')).toBe(0);
});
