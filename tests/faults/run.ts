// Trades against real servers while killing them, then checks that no write, pair or cent went astray.
import assert from 'node:assert/strict';
import { randomInt } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { Command, Option } from 'commander';
import { addAddress, signUp } from '../support/accounts';
import { bodyOf } from '../support/callApi';
import { outgrown, ServeProcess } from '../support/command';
import { PostgresCluster } from '../support/PostgresCluster';
import { startTestServer } from '../support/TestServer';
import { Dice } from './Dice';
import { Traffic, type Trader } from './Traffic';
import { verifySilence, verifyWrites } from './verify';

const TRADERS = 6;
const STORIES_AT_ONCE = 6;
const KILLS_A_POSTGRES_RESTART = 10;

const options = new Command('npm run test:faults --')
  .option('--kills <count>', 'kills on each database', Number, 100)
  .option('--seed <seed>', 'fixes the choices', String(randomInt(1e9)))
  .addOption(new Option('--only <database>').choices(['embedded', 'postgresql']))
  .parse()
  .opts();

const say = (line: string) => process.stdout.write(`${line}\n`);

async function operate(env: Record<string, string>, ...args: string[]) {
  const { code, stdout, stderr } = await outgrown(args, env);
  assert.equal(code, 0, `outgrown ${args[0]} failed:\n${stdout}${stderr}`);
}

async function gather(servers: ServeProcess[], env: Record<string, string>) {
  const server = servers[0]!;
  const traders: Trader[] = [];
  while (traders.length < TRADERS) {
    const member = await signUp(server);
    bodyOf(await member.call('PUT', '/me/payout-account', { holder_name: 'Ann Lee' }), 200);
    traders.push({ ...member, addressId: (await addAddress(server, member)).id });
  }
  const agent = await signUp(server);
  await operate(env, 'support', 'grant', agent.id);
  return new Traffic(servers, traders, agent);
}

async function killRepeatedly(
  servers: ServeProcess[],
  cluster: PostgresCluster | undefined,
  { acknowledged }: Traffic,
  failed: () => boolean
) {
  const dice = new Dice(`${options.seed} kills`);
  for (let kill = 0; kill < options.kills && !failed(); kill++) {
    // Counted in writes, so that a kill lands amid trading however slow the machine is.
    const writes = acknowledged.writes + 5 + dice.below(80);
    while (acknowledged.writes < writes && !failed()) await sleep(5);
    await sleep(dice.below(50));
    if (cluster && kill % KILLS_A_POSTGRES_RESTART === 1) {
      await cluster.crash();
      await cluster.start();
      await sleep(dice.below(1000));
    }
    for (const { program } of servers)
      assert.equal(program.child.exitCode, null, `A server ended by itself:\n${program.stderr.slice(-3000)}`);
    const victim = dice.pick(servers);
    await victim.stop('SIGKILL');
    await victim.start();
    if (kill % 10 === 9) say(`  ${kill + 1} kills`);
  }
}

async function trial(cluster?: PostgresCluster) {
  const env = { DATA_DIR: mkdtempSync(path.join(tmpdir(), 'outgrown-faults-')), DATABASE_URL: cluster?.url ?? '' };
  const servers = Array.from({ length: cluster ? 2 : 1 }, () => new ServeProcess({ ...env, LOG_LEVEL: 'error' }));
  try {
    await Promise.all(servers.map(server => server.start()));
    const traffic = await gather(servers, env);
    const faults: unknown[] = [];
    let trading = true;
    const stories = Array.from({ length: STORIES_AT_ONCE }, async (_, n) => {
      const dice = new Dice(`${options.seed} ${n}`);
      while (trading) await traffic.story(dice).catch(fault => faults.push(fault));
    });
    await killRepeatedly(servers, cluster, traffic, () => faults.length > 0).finally(() => (trading = false));
    await Promise.all(stories);
    if (faults.length > 0) throw new AggregateError(faults, servers.map(server => server.program.stderr.slice(-3000)).join('\n'));
    await operate(env, 'audit');
    for (const server of servers) assert.equal(await server.stop(), 0);

    // The same data under a clock that can be moved.
    const afterwards = await startTestServer({ env });
    await verifyWrites(afterwards, traffic.acknowledged)
      .then(() => verifySilence(afterwards))
      .finally(() => afterwards.stop());
    await operate(env, 'audit');
    const { writes, orderStatus } = traffic.acknowledged;
    assert.ok(orderStatus.size > 0, 'nothing was bought');
    say(
      `  ${writes} acknowledged writes, ${orderStatus.size} orders, ${traffic.repeats} requests repeated: none lost or doubled, audit clean`
    );
    if (traffic.unanswered.length > 0) say(`  Timed out, and then repeated: ${traffic.unanswered.join(', ')}`);
  } finally {
    await Promise.all(servers.map(server => server.stop('SIGKILL')));
    rmSync(env.DATA_DIR, { recursive: true, force: true });
  }
}

async function main() {
  if (options.only !== 'postgresql') {
    say(`Embedded database, one server: ${options.kills} kills, seed ${options.seed}`);
    await trial();
  }
  if (options.only !== 'embedded') {
    say(`PostgreSQL, two servers: ${options.kills} kills, a database crash every ${KILLS_A_POSTGRES_RESTART}, seed ${options.seed}`);
    const cluster = new PostgresCluster();
    await cluster
      .create()
      .then(trial)
      .finally(() => cluster.remove());
  }
}

void main();
