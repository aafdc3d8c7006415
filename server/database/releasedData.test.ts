import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { sql } from 'drizzle-orm';
import { signIn } from '../../tests/support/accounts';
import { bodyOf } from '../../tests/support/callApi';
import { buyPair } from '../../tests/support/deals';
import { useTestServer } from '../../tests/support/TestServer';
import { PACKAGE_ROOT } from '../utils/packagePaths';

const FOLDER = path.join(PACKAGE_ROOT, 'tests/released');
const versions = readdirSync(FOLDER).flatMap(name => /^(.+)\.tar\.gz$/.exec(name)?.[1] ?? []);

// A restore loads the rows into that release's schema and then runs every later migration over them.
describe.each(versions)('data written by release %s', version => {
  const server = useTestServer();
  const facts = JSON.parse(readFileSync(path.join(FOLDER, `${version}.json`), 'utf8'));

  test('migrates, balances and can be traded on', async () => {
    server.clock.set(facts.at);
    await server.services.restores.read(path.join(FOLDER, `${version}.tar.gz`), () => {});
    const { token } = facts.buyer;
    expect(bodyOf(await server.call('GET', `/orders/${facts.orderId}`, { token }), 200)).toMatchObject({
      status: 'claimed',
      charged_cents: 3600,
    });
    expect((await server.call('GET', `/media/${facts.photoId}`, { token })).status).toBe(200);
    const seller = await signIn(server, facts.seller);
    expect((await seller.call('GET', '/me/payouts')).body.items).toMatchObject([{ amount_cents: 3600, status: 'owed' }]);
    await buyPair(server, facts.buyer, facts.listingId);
    expect(await server.services.audit.run()).toEqual([]);

    // A PGlite built on another major version of PostgreSQL cannot open that release's data folder.
    const { rows } = await server.database.sql.execute(sql`select current_setting('server_version_num')::int / 10000 as major`);
    if (!server.database.postgresPool) expect(rows).toEqual([{ major: facts.embeddedMajor }]);
  });
});
