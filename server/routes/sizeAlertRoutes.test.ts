import { sql } from 'drizzle-orm';
import type { NewSizeAlert } from '@outgrown/rules/api/alerts';
import type { InboxItem } from '@outgrown/rules/api/inbox';
import { type Member, signUp } from '../../tests/support/accounts';
import { bodyOf } from '../../tests/support/callApi';
import { listPair } from '../../tests/support/deals';
import { listen } from '../../tests/support/sockets';
import { useTestServer } from '../../tests/support/TestServer';

const server = useTestServer();
const BIG_4 = { size_system: 'big_kid', size_value: 4 } as const;

const setAlert = async (member: Member, alert: NewSizeAlert) => bodyOf(await member.call('POST', '/size-alerts', alert), 201);
const matchesOf = async (member: Member, listingId: string) =>
  (await member.call('GET', '/notifications')).body.items.filter((item: InboxItem) => item.target_id === listingId);

describe('saved sizes', () => {
  it('adds, changes, switches off and deletes one', async () => {
    const ann = await signUp(server);
    const alert = await setAlert(ann, { ...BIG_4, label: ' Mia ', brand: 'sketchers' });
    expect(alert).toMatchObject({ label: 'Mia', brand: 'Skechers', width: 'any', enabled: true });

    const url = `/size-alerts/${alert.id}`;
    const changed = (await ann.call('PATCH', url, { size_value: 4.5, enabled: false, brand: ' ' })).body;
    expect(changed).toEqual({ ...alert, size_value: 4.5, enabled: false, brand: null });
    expect((await ann.call('GET', '/size-alerts')).body.items).toEqual([changed]);
    expect([(await ann.call('DELETE', url)).status, (await ann.call('DELETE', url)).status]).toEqual([204, 404]);
  });

  it('refuses a size that does not exist, also when half of one is changed', async () => {
    const ann = await signUp(server);
    const { id } = await setAlert(ann, BIG_4);
    for (const answer of [
      await ann.call('POST', '/size-alerts', { ...BIG_4, size_value: 8 }),
      await ann.call('PATCH', `/size-alerts/${id}`, { size_system: 'little_kid' }),
    ]) {
      expect([answer.status, Object.keys(answer.body.error.fields)]).toEqual([400, ['size_value']]);
    }
  });

  it('holds 30, however fast they come', async () => {
    const ann = await signUp(server);
    const answers = await Promise.all(Array.from({ length: 31 }, () => ann.call('POST', '/size-alerts', BIG_4)));
    expect(answers.filter(answer => answer.status !== 201)).toMatchObject([{ status: 409, body: { error: { code: 'limit_reached' } } }]);
  });
});

describe('matching', () => {
  it('acceptance 2: a new big kid 4 gives its watcher a push and an inbox item, and its seller none', async () => {
    const [ann, bob] = [await signUp(server), await signUp(server)];
    for (const member of [ann, bob]) await setAlert(member, { ...BIG_4, width: 'any', label: 'Matilda' });
    const live = await listen(server, ann);

    const pair = await listPair(server, bob, BIG_4);
    const pushed = await live.next('notification');
    expect(pushed).toMatchObject({ kind: 'size_match', target_id: pair.id, read: false, title: 'New in big kid 4' });
    expect(await matchesOf(ann, pair.id)).toEqual([{ ...pushed, cover_id: pair.cover_id }]);
    expect(await matchesOf(bob, pair.id)).toEqual([]);
    expect(JSON.stringify([pushed, server.logs])).not.toContain('Matilda');
  });

  it.each<[string, Partial<NewSizeAlert>[], number]>([
    ['the same width', [{ width: 'wide' }], 1],
    ['another width', [{ width: 'regular' }], 0],
    ['the same number in another system', [{ size_system: 'toddler' }], 0],
    ['the next size', [{ size_value: 5.5 }], 0],
    ['an unlisted brand in another case', [{ brand: 'TINY treads' }], 1],
    ['another brand', [{ brand: 'Nike' }], 0],
    ['an alert that is off', [{ enabled: false }], 0],
    ['two children in that size', [{}, { width: 'wide' }], 1],
  ])('for %s', async (_name, alerts, count) => {
    const [ann, bob] = [await signUp(server), await signUp(server)];
    const size = { size_system: 'big_kid', size_value: 5 } as const;
    for (const alert of alerts) await setAlert(ann, { ...size, ...alert });
    const pair = await listPair(server, bob, { ...size, width: 'wide', brand: 'Tiny Treads' });
    await server.runBackground();
    expect(await matchesOf(ann, pair.id)).toHaveLength(count);
  });

  it('tells 10,000 watchers once each, after a run that was cut short, on two servers at once', async () => {
    const run = async (query: ReturnType<typeof sql>) => (await server.database.sql.execute(query)).rows;
    const then = server.clock.now().toISOString();
    await run(sql`
      with crowd as (
        insert into users (display_name, guardian_confirmed_at, created_at)
        select 'Watcher', ${then}, ${then} from generate_series(1, 10000) returning id, created_at)
      insert into size_alerts (user_id, size_system, size_value, created_at) select id, 'toddler', 2, created_at from crowd`);
    const peer = await server.startPeer();
    const { notifier, sizeMatching } = server.services;
    const tellEach = notifier.tellEach.bind(notifier);
    const cut = jest.spyOn(notifier, 'tellEach').mockImplementationOnce(tellEach).mockRejectedValue(new Error('cut short'));

    const pair = await listPair(server, await signUp(server), { size_system: 'toddler', size_value: 2 });
    const told = () =>
      run(sql`select count(*) as items, count(distinct user_id) as people from notifications where target_id = ${pair.id}`);
    await sizeMatching.finish();
    expect(await told()).toEqual([{ items: 200, people: 200 }]);

    cut.mockRestore();
    await Promise.all([server.restart(), peer.runBackground()]);
    expect(await told()).toEqual([{ items: 10_000, people: 10_000 }]);
    expect(await run(sql`select id from listings where alerts_pending`)).toEqual([]);
  });
});

it('tells of a corrected size, also those who set their alert while the size was wrong', async () => {
  const [seller, ann] = [await signUp(server), await signUp(server)];
  const { id } = await listPair(server, seller, { size_system: 'toddler', size_value: 4 });
  await setAlert(ann, BIG_4);
  bodyOf(await seller.call('PATCH', `/listings/${id}`, BIG_4), 200);
  await server.runBackground();
  expect(await matchesOf(ann, id)).toMatchObject([{ kind: 'size_match', title: 'New in big kid 4' }]);
});
