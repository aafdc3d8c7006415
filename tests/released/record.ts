// Records data as this version writes it: `npx tsx tests/released/record.ts`, once for each release. Never change a released file.
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { sql } from 'drizzle-orm';
import { version } from '../../package.json';
import { makeHistory } from '../support/history';
import { startTestServer } from '../support/TestServer';

async function main() {
  const server = await startTestServer();
  const { seller, buyer, listing, claimed, claim } = await makeHistory(server);
  await server.runBackground();
  await server.services.backups.write(path.join(__dirname, `${version}.tar.gz`), () => {});
  const { rows } = await server.database.sql.execute<{ major: number }>(
    sql`select current_setting('server_version_num')::int / 10000 as major`
  );
  const facts = {
    at: server.clock.now(),
    embeddedMajor: rows[0]!.major,
    seller,
    buyer,
    listingId: listing.id,
    orderId: claimed.id,
    photoId: claim.photo_ids[0],
  };
  writeFileSync(path.join(__dirname, `${version}.json`), `${JSON.stringify(facts, null, 2)}\n`);
  await server.stop();
}

void main();
