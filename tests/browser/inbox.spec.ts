import type { InboxItem } from '@outgrown/rules/api/inbox';
import type { WebSocketRoute } from '@playwright/test';
import { bodyOf } from '../support/callApi';
import { buyPair, listPair, makeOffer } from '../support/deals';
import { expectOrderOpen, pairOnSale } from './support/dealing';
import { expect, test } from './support/fixtures';
import { button, expectAccessible, shown, tab } from './support/steps';

test('the inbox counts what is unread, and each item opens what it is about', async ({ server, open }) => {
  const { seller, buyer, pair } = await pairOnSale(server);
  const page = await open(seller);
  await button(page, 'Notifications').click();
  await expect(shown(page, 'No notifications yet')).toBeVisible();

  const boots = await listPair(server, buyer, { title: 'Red boots' });
  bodyOf(await seller.call('PUT', `/saves/${boots.id}`), 204);
  bodyOf(await buyer.call('PATCH', `/listings/${boots.id}`, { price_cents: 2500 }), 200);
  const offer = await makeOffer(server, buyer, pair.id, 3000);
  await buyPair(server, buyer, (await listPair(server, seller, { title: 'Green sandals' })).id);
  const unread = button(page, /^Unread\./);
  await expect(unread).toHaveCount(3);
  // The page's order is the one that the keyboard and a screen reader follow.
  await expect(unread).toContainText(['Green sandals', 'Blue sneakers', 'Red boots']);
  await expectAccessible(page);

  await button(page, /^Unread\..*Blue sneakers/).click();
  await expect(page).toHaveURL(`/app/offers/${offer.id}`);
  await button(page, 'Back').click();
  await button(page, /^Unread\..*Green sandals/).click();
  await expectOrderOpen(page);
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await button(page, 'Notifications, 1').click();

  await button(page, 'Mark all as read').click();
  await expect(unread).toHaveCount(0);
  await button(page, /Red boots/).click();
  await expect(page).toHaveURL(`/l/${boots.id}`);
});

test('looking at a negotiation or an order reads its items and no others, also those that come meanwhile', async ({ server, open }) => {
  const { seller, buyer, pair } = await pairOnSale(server);
  const unread = async () =>
    bodyOf(await seller.call('GET', '/notifications'), 200).items.flatMap((item: InboxItem) => (item.read ? [] : [item.target_id]));
  const order = await buyPair(server, buyer, (await listPair(server, seller)).id);
  const offer = await makeOffer(server, buyer, pair.id, 2000);
  const page = await open(seller, `/app/offers/${offer.id}`);
  await expect.poll(unread).toEqual([order.id]);

  const counter = bodyOf(await seller.call('POST', `/offers/${offer.id}/counter`, { amount_cents: 3800 }), 201);
  bodyOf(await buyer.call('POST', `/offers/${counter.id}/counter`, { amount_cents: 2500 }), 201);
  await expect(shown(page, 'You get $31 with shipping.')).toBeVisible();
  await expect.poll(unread).toEqual([order.id]);

  await page.goto(`/app/orders/${order.id}`);
  await expect.poll(unread).toEqual([]);
});

test('the app catches up after a lost connection, and on a return to the foreground', async ({ server, open }) => {
  const { seller, buyer, pair } = await pairOnSale(server);
  await makeOffer(server, buyer, pair.id, 3000);
  const offerOnAnother = async () => makeOffer(server, buyer, (await listPair(server, seller)).id, 2000);
  const page = await open(seller, '/health');
  const expectWaiting = async (count: number) => {
    await expect(button(page, `Notifications, ${count}`)).toBeVisible();
    await expect(tab(page, `Offers, ${count}`)).toBeVisible();
  };

  // The socket connects, but no event gets through it.
  const sockets: WebSocketRoute[] = [];
  await page.routeWebSocket(/socket\.io/, socket => {
    sockets.push(socket);
    socket.connectToServer().onMessage(frame => String(frame).startsWith('42') || socket.send(frame));
  });
  await page.goto('/');
  await expectWaiting(1);
  await expect.poll(() => sockets.length).toBe(1);

  await offerOnAnother();
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expectWaiting(2);

  await offerOnAnother();
  await sockets[0]!.close();
  await expectWaiting(3);
});
