import { sql } from 'drizzle-orm';
import { readSettings } from '../../server/settings';
import { openDatabase } from '../../server/database/openDatabase';
import { knownSchemaVersion, storedSchemaVersion } from '../../server/database/schemaVersion';
import { createLogger } from '../../server/utils/logger';
import { type Member, signUp } from '../support/accounts';
import { bodyOf, type Reachable } from '../support/callApi';
import { type ServeProcess, useScratch } from '../support/command';
import { buyPair, listPair, makeOffer, purchaseOf } from '../support/deals';
import { eventually } from '../support/eventually';
import { sale } from '../support/orders';
import { PostgresCluster } from '../support/PostgresCluster';
import { listen } from '../support/sockets';
import { createPostgresDatabase, TEST_POSTGRES_URL } from '../support/testDatabase';
import { useTestServer } from '../support/TestServer';

jest.setTimeout(180_000);

const scratch = useScratch();

test('servers that start together migrate once', async () => {
  const settings = readSettings({ DATA_DIR: scratch.folder(), DATABASE_URL: await createPostgresDatabase(TEST_POSTGRES_URL!) });
  const databases = await Promise.all([1, 2, 3, 4, 5].map(() => openDatabase(settings, createLogger('silent'))));
  expect(await storedSchemaVersion(databases[0]!.sql)).toBe(knownSchemaVersion());
  await Promise.all(databases.map(database => database.close()));
});

describe('three background passes at once', () => {
  const refunds: string[] = [];
  const server = useTestServer({
    overrides: {
      payment: local => Object.assign(Object.create(local), { refund: (ref: string) => (refunds.push(ref), local.refund(ref)) }),
    },
  });

  test('apply each deadline and send each refund once', async () => {
    const servers = [server, await server.startPeer(), await server.startPeer()];
    const [seller, buyer] = [await signUp(server), await signUp(server)];
    for (let n = 0; n < 8; n++) await buyPair(server, buyer, (await listPair(server, seller)).id);
    server.clock.advance({ days: 6 });
    await Promise.all(servers.map(each => each.runBackground()));
    await eventually(async () =>
      expect((await server.database.sql.execute(sql`select from transfers where status = 'sent'`)).rows).toHaveLength(8)
    );
    expect([refunds.length, new Set(refunds).size]).toEqual([8, 8]);
    expect(await server.services.audit.run()).toEqual([]);
  });

  test('pass over an order that a stuck transaction holds, and come back to it', async () => {
    const [held, free] = [await sale(server), await sale(server)];
    const statusOf = async ({ id }: { id: string }) =>
      (await server.database.sql.execute(sql`select status from orders where id = ${id}`)).rows[0]!.status;
    const stuck = await server.database.postgresPool!.connect();
    await stuck.query('begin');
    await stuck.query('select from listings where id = $1 for update', [held.listing_id]);
    server.clock.advance({ days: 5 });
    await server.runBackground().finally(() => stuck.query('rollback').finally(() => stuck.release()));
    expect([await statusOf(held), await statusOf(free)]).toEqual(['paid', 'refunded']);

    await server.runBackground();
    expect(await statusOf(held)).toBe('refunded');
  });
});

describe('two server processes', () => {
  const cluster = new PostgresCluster();
  let one: ServeProcess, two: ServeProcess, seller: Member, buyer: Member;

  beforeAll(async () => {
    const env = { DATA_DIR: scratch.folder(), DATABASE_URL: (await cluster.create()).url };
    [one, two] = await Promise.all([scratch.serve({ ...env }), scratch.serve({ ...env })]);
    [seller, buyer] = [await signUp(one), await signUp(two)];
  });
  afterAll(() => cluster.remove());

  async function shownOn(server: Reachable, id: string) {
    const began = performance.now();
    await eventually(async () =>
      expect((await server.call('GET', '/listings', { token: buyer.token })).body.items).toContainEqual(expect.objectContaining({ id }))
    );
    if (process.env.TEST_LOGS) process.stderr.write(`followed in ${Math.round(performance.now() - began)} ms\n`);
  }

  test('share pairs, photos and live events', async () => {
    const live = await listen(two, seller);
    const listing = await listPair(one, seller);
    await shownOn(two, listing.id);
    expect((await two.call('GET', `/media/${listing.photo_ids[0]}`)).status).toBe(200);
    const offer = await makeOffer(one, buyer, listing.id, 2000);
    expect(await live.next('offer')).toMatchObject({ id: offer.id });
    expect(await live.next('notification')).toMatchObject({ target_id: offer.id });
    live.close();
  });

  test('sell a pair once', async () => {
    const rival = await signUp(one);
    for (let round = 0; round < 5; round++) {
      const { id } = await listPair(one, seller);
      const sides = [[one, buyer, await purchaseOf(one, buyer, id)] as const, [two, rival, await purchaseOf(two, rival, id)] as const];
      const answers = await Promise.all(sides.map(([server, { token }, body]) => server.call('POST', '/orders', { token, body })));
      expect(answers.map(answer => answer.status).sort()).toEqual([201, 409]);
    }
  });

  test('both end a session that one signs out', async () => {
    const leaver = await signUp(one);
    const live = await listen(two, leaver);
    bodyOf(await leaver.call('DELETE', '/auth/session'), 204);
    await live.next('disconnect');
    await eventually(async () => expect((await two.call('GET', '/me', { token: leaver.token })).status).toBe(401));
  });

  test('answer 503 while the database is away, then recover and follow each other again', async () => {
    const live = await listen(two, seller);
    await cluster.crash();
    for (const answer of [
      await one.call('GET', '/health'),
      await seller.call('GET', '/me'),
      await buyer.call('PATCH', '/me', { display_name: 'Bo' }),
    ]) {
      expect([answer.status, answer.body.error.code]).toEqual([503, 'unavailable']);
    }
    await cluster.start();
    await eventually(async () => bodyOf(await one.call('GET', '/health'), 200));
    await shownOn(two, (await listPair(one, seller)).id);
    await eventually(async () => {
      await makeOffer(one, buyer, (await listPair(one, seller)).id, 2000);
      expect(live.heard.map(entry => entry.event)).toContain('offer');
    });
    live.close();
  });

  test('stop cleanly on SIGTERM with a socket open', async () => {
    await listen(one, seller);
    expect([await one.stop(), await two.stop()]).toEqual([0, 0]);
  });
});
