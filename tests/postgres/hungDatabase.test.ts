import { type Member, signUp } from '../support/accounts';
import { bodyOf } from '../support/callApi';
import { type ServeProcess, useScratch } from '../support/command';
import { listPair, makeOffer, purchaseOf } from '../support/deals';
import { eventually } from '../support/eventually';
import { listen } from '../support/sockets';
import { StallingLink } from '../support/StallingLink';
import { createPostgresDatabase, TEST_POSTGRES_URL } from '../support/testDatabase';

jest.setTimeout(180_000);
const scratch = useScratch();
const link = new StallingLink();
let near: ServeProcess, far: ServeProcess, seller: Member, buyer: Member;

beforeAll(async () => {
  const env = { DATA_DIR: scratch.folder(), DATABASE_URL: await createPostgresDatabase(TEST_POSTGRES_URL!) };
  [near, far] = await Promise.all([scratch.serve({ ...env }), scratch.serve({ ...env, DATABASE_URL: await link.open(env.DATABASE_URL) })]);
  [seller, buyer] = [await signUp(far), await signUp(far)];
});
afterAll(() => link.close());

test('a server whose database stops answering gives 503, and on new connections sells once and hears the other server', async () => {
  const [pair, other] = [await listPair(far, seller), await listPair(far, seller)];
  const purchase = await purchaseOf(far, buyer, pair.id);
  const live = await listen(far, seller);

  link.stall();
  const answers = await Promise.all([
    far.call('GET', '/health'),
    buyer.call('POST', '/orders', purchase),
    // More than the pool has connections.
    ...Array.from({ length: 30 }, () => seller.call('GET', '/me')),
  ]);
  for (const { status, body } of answers) expect([status, body.error.code]).toEqual([503, 'unavailable']);

  link.admitNew();
  await eventually(async () => expect([200, 201]).toContain((await buyer.call('POST', '/orders', purchase)).status));
  await eventually(async () => expect(bodyOf(await buyer.call('GET', '/orders'), 200).items).toHaveLength(1));
  const { id } = await listPair(near, seller);
  await eventually(async () => expect(bodyOf(await buyer.call('GET', '/listings'), 200).items[0].id).toBe(id));
  await eventually(async () => {
    await makeOffer(near, buyer, (await listPair(near, seller, { photo_ids: other.photo_ids })).id, 2000);
    expect(live.heard.map(entry => entry.event)).toContain('offer');
  });
  live.close();
  expect(await far.stop()).toBe(0);
});
