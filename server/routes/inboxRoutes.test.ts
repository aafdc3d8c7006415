import { randomUUID } from 'node:crypto';
import { type Member, signIn, signUp } from '../../tests/support/accounts';
import { buyPair, listPair, makeOffer } from '../../tests/support/deals';
import { listen } from '../../tests/support/sockets';
import { useTestServer } from '../../tests/support/TestServer';

const server = useTestServer();

const notice = ({ id }: Member, title: string) => ({ user_id: id, kind: 'offer' as const, target_id: randomUUID(), title, body: '' });
const inboxOf = async (member: Member, query = '') => (await member.call('GET', `/notifications${query}`)).body;

describe('the inbox', () => {
  it('pages newest first, and counts and marks what is unread', async () => {
    const [ann, bob] = [await signUp(server), await signUp(server)];
    for (const title of ['first', 'second', 'third']) {
      server.clock.advance({ seconds: 1 });
      await server.services.notifier.tell(notice(ann, title), notice(bob, title));
    }
    const page = await inboxOf(ann, '?limit=2');
    expect(page).toMatchObject({ items: [{ title: 'third' }, { title: 'second' }], unread_count: 3 });
    expect((await ann.call('POST', `/notifications/${page.items[0].id}/read`)).body).toEqual({ ...page.items[0], read: true });
    expect(await inboxOf(ann, `?cursor=${page.next_cursor}`)).toMatchObject({
      items: [{ title: 'first' }],
      next_cursor: null,
      unread_count: 2,
    });

    expect((await ann.call('POST', '/notifications/read-all')).status).toBe(204);
    expect([(await inboxOf(ann)).unread_count, (await inboxOf(bob)).unread_count]).toEqual([0, 3]);
  });

  it('says what each item opens, shows its pair, and marks read by target', async () => {
    const [seller, buyer] = [await signUp(server), await signUp(server)];
    const live = await listen(server, seller);
    const pair = await listPair(server, seller);
    await server.services.notifier.tell({ ...notice(seller, 'Now cheaper'), kind: 'price_change', target_id: pair.id });
    const offer = await makeOffer(server, buyer, pair.id, 2000);
    const order = await buyPair(server, buyer, pair.id);

    const targets = [
      { kind: 'price_change', target_id: pair.id },
      { kind: 'offer', target_id: offer.id },
      { kind: 'order', target_id: order.id },
    ];
    for (const target of targets) expect(await live.next('notification')).toMatchObject(target);
    expect((await seller.call('POST', '/notifications/read', { target_ids: [offer.id, order.id, randomUUID()] })).status).toBe(204);
    expect((await inboxOf(seller)).items.reverse()).toMatchObject(
      targets.map(target => ({ ...target, cover_id: pair.photo_ids[0], read: target.target_id !== pair.id }))
    );
    expect((await inboxOf(buyer)).items).toMatchObject([{ target_id: order.id, read: false }]);
  });

  it('tells no one of a change that is rolled back', async () => {
    const ann = await signUp(server);
    const live = await listen(server, ann);
    const { notifier } = server.services;
    const failed = server.database.run(async () => {
      await notifier.tell(notice(ann, 'undone'));
      notifier.orderChanged([ann.id], { id: randomUUID() });
      throw new Error('rolled back');
    });
    await expect(failed).rejects.toThrow('rolled back');
    await notifier.tell(notice(ann, 'done'));
    expect([(await live.next('notification')).title, live.heard]).toEqual(['done', []]);
    expect((await inboxOf(ann)).items).toHaveLength(1);
  });

  it.each([
    ['hangs', () => new Promise<void>(() => undefined)],
    ['fails', () => Promise.reject(new Error('no push today'))],
  ])('has the item when the push sender %s', async (_name, broken) => {
    await server.restart({ push: () => ({ register: broken, send: broken }) });
    const [seller, buyer] = [await signUp(server), await signUp(server)];
    expect((await seller.call('PUT', '/me/push-token', { token: 'device' })).status).toBe(204);
    const offer = await makeOffer(server, buyer, (await listPair(server, seller)).id, 2000);
    expect((await inboxOf(seller)).items).toMatchObject([{ kind: 'offer', target_id: offer.id }]);
    await server.restart();
  });
});

describe('sockets', () => {
  it.each([undefined, 'unknown', { $ne: null }])('refuses the token %j', async token => {
    await expect(listen(server, { token: token as string })).rejects.toThrow('signed_out');
  });

  it('carries offers and orders to both sides and to no one else', async () => {
    const [seller, buyer, other] = [await signUp(server), await signUp(server), await signUp(server)];
    const sides = [await listen(server, seller), await listen(server, buyer)];
    const bystander = await listen(server, other);
    const pair = await listPair(server, seller);
    const offer = await makeOffer(server, buyer, pair.id, 2000);
    const order = await buyPair(server, buyer, pair.id);
    for (const live of sides) {
      expect(await live.next('offer')).toEqual({ id: offer.id, listing_id: pair.id });
      expect(await live.next('order')).toEqual({ id: order.id });
    }
    await server.services.notifier.tell(notice(other, 'last'));
    expect([(await bystander.next('notification')).title, bystander.heard]).toEqual(['last', []]);
  });

  it('reaches, and at sign-out ends, a socket on any server, and leaves other devices connected', async () => {
    // The embedded database has one server; `npm run test:postgres` tries two.
    const far = server.database.postgresPool ? await server.startPeer() : server;
    const phone = await signUp(server);
    const [onPhone, onTablet] = [await listen(far, phone), await listen(far, await signIn(server, phone))];

    // Together these are too long for one NOTIFY.
    await server.database.run(() => server.services.notifier.tell(...Array.from({ length: 60 }, () => notice(phone, 'many'))));
    for (let times = 0; times < 60; times++) for (const live of [onPhone, onTablet]) await live.next('notification');

    await phone.call('DELETE', '/auth/session');
    expect(await onPhone.next('disconnect')).toBe('io server disconnect');
    await server.services.notifier.tell(notice(phone, 'after'));
    expect([(await onTablet.next('notification')).title, onPhone.heard]).toEqual(['after', []]);
  });

  it('serves a client with the library’s default settings too', async () => {
    const ann = await signUp(server);
    const live = await listen(server, ann, ['polling', 'websocket']);
    await server.services.notifier.tell(notice(ann, 'hello'));
    expect((await live.next('notification')).title).toBe('hello');
  });

  it('ends with a session that expires', async () => {
    const live = await listen(server, await signUp(server));
    server.clock.advance({ days: 30 });
    await server.runBackground();
    expect(await live.next('disconnect')).toBe('io server disconnect');
  });

  it('lets clients connect again after a restart', async () => {
    const live = await listen(server, await signUp(server));
    await server.restart();
    // The client does so for any reason but a disconnect that the server or it asked for.
    expect(await live.next('disconnect')).toBe('transport close');
  });
});
