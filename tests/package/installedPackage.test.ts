import { execFile } from 'node:child_process';
import { existsSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { PACKAGE_ROOT } from '../../server/utils/packagePaths';
import { Program, useScratch } from '../support/command';

jest.setTimeout(900_000);

const scratch = useScratch();
// npm hands its settings to a script, and they would point the npm below at this checkout.
const env = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => !/^npm_(config_local_prefix|package|lifecycle|command)/.test(name))
);
const npm = (cwd: string, ...args: string[]) =>
  promisify(execFile)('npm', args, { cwd, env: { ...env, NODE_ENV: undefined }, maxBuffer: 1 << 26 });

async function packed() {
  const folder = scratch.folder();
  const { stdout } = await npm(PACKAGE_ROOT, 'pack', '--pack-destination', folder);
  return path.join(folder, stdout.trim().split('\n').at(-1)!);
}

test.each([
  ['npm pack', packed],
  ['git URL', async () => `git+file://${PACKAGE_ROOT}`],
])('installed from %s, outgrown serves the API and the web app from any folder', async (_source, source) => {
  const home = scratch.folder();
  writeFileSync(path.join(home, 'package.json'), '{ "private": true }');
  await npm(home, 'install', '--prefer-offline', '--no-audit', '--no-fund', await source());
  expect(['expo', 'react', 'tsx'].filter(name => existsSync(path.join(home, 'node_modules', name)))).toEqual([]);
  expect((await npm(home, 'exec', '--no', '--', 'outgrown', '--help')).stdout).toContain('reset-link');

  const command = path.join(home, 'node_modules/.bin/outgrown');
  const elsewhere = scratch.folder();
  const server = await scratch.serve({}, [command, 'serve'], elsewhere);
  const [, script] = /<script src="([^"]+)"/.exec((await server.call('GET', '/')).body)!;
  const { status, headers } = await server.call('GET', script!, { headers: { 'accept-encoding': 'gzip' } });
  expect([status, headers.get('content-encoding'), headers.get('cache-control')]).toEqual([
    200,
    'gzip',
    expect.stringContaining('immutable'),
  ]);
  expect((await server.call('GET', '/health')).status).toBe(200);
  expect(await new Program([command, 'backup', 'shoes.tar.gz'], {}, elsewhere).exited).toBe(0);
  expect(await server.stop()).toBe(0);
});
