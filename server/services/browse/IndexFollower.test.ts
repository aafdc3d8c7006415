import { sql } from 'drizzle-orm';
import { signUp } from '../../../tests/support/accounts';
import { bodyOf } from '../../../tests/support/callApi';
import { listPair } from '../../../tests/support/deals';
import { eventually } from '../../../tests/support/eventually';
import { useTestServer } from '../../../tests/support/TestServer';
import { PairFeedRepository } from '../../repositories/PairFeedRepository';
import { IndexFollower } from './IndexFollower';

const server = useTestServer();

function follow() {
  const feed = new PairFeedRepository(server.database);
  const follower = new IndexFollower(feed);
  const count = async () => {
    follower.noteWrite();
    return (await follower.current()).byTime.length;
  };
  return { feed, follower, count };
}

test("another server's pages follow, even with no background pass", async () => {
  const [seller, peer] = [await signUp(server), await server.startPeer()];
  const { id } = await listPair(server, seller);
  const shown = async () => bodyOf(await peer.call('GET', '/listings', { token: seller.token }), 200).items.map(pair => pair.id);
  await eventually(async () => expect(await shown()).toEqual([id]));
  bodyOf(await seller.call('DELETE', `/listings/${id}`), 204);
  await eventually(async () => expect(await shown()).toEqual([]));
});

test('a failed read is reported and loses nothing', async () => {
  const { feed, count } = follow();
  const before = await count();
  await listPair(server, await signUp(server));
  jest.spyOn(feed, 'changesSince').mockRejectedValueOnce(new Error('connection lost'));
  await expect(count()).rejects.toThrow('connection lost');
  expect(await count()).toBe(before + 1);
});

test('a write made while a read is under way waits for the next read', async () => {
  const { feed, follower, count } = follow();
  const [before, seller] = [await count(), await signUp(server)];
  const read = feed.changesSince.bind(feed);
  let waiting;
  jest.spyOn(feed, 'changesSince').mockImplementationOnce(async (...given) => {
    const mark = await read(...given);
    await listPair(server, seller);
    waiting = count();
    return mark;
  });
  await follower.catchUp();
  expect(await waiting).toBe(before + 1);
});

test('a database that has been rewound is read afresh', async () => {
  const { feed, count } = follow();
  const load = feed.everyActive.bind(feed);
  jest.spyOn(feed, 'everyActive').mockImplementationOnce(async take => ({ next: (await load(take)).next + 1000, running: [] }));
  const before = await count();
  await listPair(server, await signUp(server));
  expect(await count()).toBe(before + 1);
});

test('a transaction that commits after a later one is not missed', async () => {
  const seller = await signUp(server);
  const [slow, quick] = [await listPair(server, seller), await listPair(server, seller)];
  const { count } = follow();
  const before = await count();
  const remove = (id: string) => server.database.sql.execute(sql`update listings set status = 'removed' where id = ${id}`);
  const client = await server.database.postgresPool?.connect();
  // The embedded database has one connection, so there commits can only come in order.
  if (client) await client.query(`begin; update listings set status = 'removed' where id = '${slow.id}'`);
  await remove(quick.id);
  expect(await count()).toBe(before - 1);
  await (client ? client.query('commit').finally(() => client.release()) : remove(slow.id));
  expect(await count()).toBe(before - 2);
});
