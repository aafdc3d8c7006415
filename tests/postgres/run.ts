// Runs Jest, with the arguments given, beside a throw-away PostgreSQL cluster.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { PostgresCluster } from '../support/PostgresCluster';

async function main() {
  const cluster = new PostgresCluster();
  try {
    await cluster.create();
    const jest = spawn(
      process.execPath,
      [process.env.npm_execpath!, 'run', '-s', 'jest', '--', '-c', 'tests/postgres/jest.config.js', ...process.argv.slice(2)],
      {
        stdio: 'inherit',
        env: { ...process.env, TEST_POSTGRES_URL: cluster.url },
      }
    );
    for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => jest.kill(signal));
    const [code] = await once(jest, 'exit');
    process.exitCode = code ?? 1;
  } finally {
    await cluster.remove();
  }
}

void main();
