import type { Page } from '@playwright/test';
import { signUp } from '../support/accounts';
import { bodyOf } from '../support/callApi';
import { listPair } from '../support/deals';
import { earnCredit } from '../support/orders';
import { expectOrderOpen, ordersOf, pairOnSale, pay, readyToPay, returningBuyer, sheet } from './support/dealing';
import { expect, test } from './support/fixtures';
import { button, expectAccessible, fillAddress, shown } from './support/steps';

const sums = (page: Page) => page.getByRole('group', { name: 'Order total' });
const isPurchase = ({ pathname }: URL) => pathname === '/orders';

/** With no socket, only the page's own requests can tell it anything. */
async function withoutSocket(opening: Promise<Page>, path: string) {
  const page = await opening;
  await page.routeWebSocket(/socket\.io/, () => undefined);
  await page.goto(path);
  return page;
}

test('a returning buyer pays in three taps from a listing', async ({ server, open }) => {
  const { buyer, pair } = await pairOnSale(server);
  const page = await open(buyer, `/l/${pair.id}`);
  let taps = 0;
  await page.exposeFunction('countTap', () => taps++);
  await page.evaluate("addEventListener('pointerdown', () => countTap(), true)");

  await button(page, 'Buy now').click();
  await expect(sums(page)).toHaveText('Item$40.00Shipping$6.00Total$46.00');
  await expect(shown(page, 'Your order is protected')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Continue to pay $46.00').click();
  await expect(sheet(page, 'Confirm payment')).toContainText('No real money moves');
  await expectAccessible(page);
  await button(page, 'Pay $46.00').click();
  await expectOrderOpen(page);

  await expect(shown(page, 'It’s yours!')).toBeVisible();
  expect(taps).toBe(3);
  expect(await ordersOf(buyer)).toMatchObject([{ status: 'paid', charged_cents: 4600 }]);
  await button(page, 'Back').click();
  await expect(shown(page, 'You bought this pair')).toBeVisible();
});

test('a double tap on Pay makes one order', async ({ server, open }) => {
  const { buyer, pair } = await pairOnSale(server);
  const page = await open(buyer, `/app/checkout/${pair.id}`);
  await (await readyToPay(page)).dblclick();
  await expectOrderOpen(page);
  expect(await ordersOf(buyer)).toHaveLength(1);
});

test('a first-time buyer adds addresses and chooses one without leaving Checkout', async ({ server, open }) => {
  const { seller, pair } = await pairOnSale(server);
  const page = await open(await signUp(server), `/app/checkout/${pair.id}`);

  await button(page, 'Add an address').click();
  await fillAddress(page, { street: '1 First Street' });
  await button(page, 'Save address').click();
  await button(page, 'Change address').click();
  await button(page, 'Add a new address').click();
  await fillAddress(page, { street: '2 Second Street', zip: '02134-1001' });
  await button(page, 'Save address').click();
  await button(page, 'Change address').click();
  await expect(page.getByRole('radio', { name: /2 Second Street/ })).toBeChecked();
  await page.getByRole('radio', { name: /1 First Street/ }).click();
  await pay(page);
  await expectOrderOpen(page);

  const [{ id }] = await ordersOf(seller);
  expect(bodyOf(await seller.call('GET', `/orders/${id}`), 200).ship_to).toMatchObject({ line1: '1 First Street', postal_code: '02134' });
});

test('store credit comes off the total, and pays alone when it covers the order', async ({ server, open }) => {
  const { seller, buyer } = await pairOnSale(server);
  await earnCredit(server, buyer, 4600);

  const page = await open(buyer, `/app/checkout/${(await listPair(server, seller)).id}`);
  await expect(sums(page)).toHaveText('Item$30.00Shipping$6.00Store credit−$36.00Total$0.00');
  await expect(await readyToPay(page)).toContainText('Pay with store credit');
  await button(page, 'Pay with store credit').click();
  await expectOrderOpen(page);

  await page.goto(`/app/checkout/${(await listPair(server, seller)).id}`);
  await expect(sums(page)).toHaveText('Item$30.00Shipping$6.00Store credit−$10.00Total$26.00');
});

test('a decline stays on Checkout with the provider’s message, and does not block the next try', async ({ server, open }) => {
  const { seller, buyer, pair } = await pairOnSale(server, { price_cents: 6066 });
  const page = await open(buyer, `/app/checkout/${pair.id}`);
  await pay(page);
  await expect(shown(page, 'Payment declined')).toBeVisible();
  await expect(shown(page, bodyOf(await buyer.call('GET', `/listings/${pair.id}/payment`), 200).message)).toBeVisible();
  expect(await ordersOf(buyer)).toEqual([]);

  bodyOf(await seller.call('PATCH', `/listings/${pair.id}`, { price_cents: 5000 }), 200);
  await page.reload();
  await pay(page);
  await expectOrderOpen(page);
  expect(await ordersOf(buyer)).toMatchObject([{ charged_cents: 5600 }]);
});

test('a listing that changes before or during Checkout charges nothing, shows what changed and asks again', async ({ server, open }) => {
  const { seller, buyer, pair } = await pairOnSale(server);
  const edit = async (change: object) => bodyOf(await seller.call('PATCH', `/listings/${pair.id}`, change), 200);
  const page = await withoutSocket(open(buyer, '/health'), `/l/${pair.id}`);
  await expect(button(page, 'Buy now')).toBeVisible();

  await edit({ size_value: 9 });
  await button(page, 'Buy now').click();
  await expect(shown(page, 'Size: was Toddler 8, now Toddler 9')).toBeVisible();

  const confirm = await readyToPay(page);
  await edit({ price_cents: 4500, shipping_cents: 800 });
  await confirm.click();
  await expect(shown(page, /^Price: was \$40, now \$45\sShipping: was \$6, now \$8$/)).toBeVisible();
  expect(await ordersOf(buyer)).toEqual([]);

  await pay(page);
  await expectOrderOpen(page);
  expect(await ordersOf(buyer)).toMatchObject([{ charged_cents: 5300 }]);
});

test('acceptance 7: of two buyers who pay at once, one has the order and the other sees "just sold"', async ({ server, open }) => {
  const size = { size_system: 'big_kid', size_value: 6.5 } as const;
  const { seller, buyer, pair } = await pairOnSale(server, size);
  await listPair(server, seller, { ...size, title: 'Green sandals' });
  const buyers = [buyer, await returningBuyer(server, 'Cal')];
  const pages = await Promise.all(buyers.map(each => open(each, `/l/${pair.id}`)));

  await Promise.all(pages.map(page => button(page, 'Buy now').click()));
  const confirms = await Promise.all(pages.map(readyToPay));
  await Promise.all(confirms.map(confirm => confirm.click()));

  await expect.poll(() => ordersOf(seller)).toHaveLength(1);
  const [winner, loser] = (await ordersOf(buyer)).length ? pages : pages.reverse();
  await expectOrderOpen(winner!);
  await expect(loser!.getByRole('heading', { name: 'This pair was just sold' })).toBeVisible();
  await expect(shown(loser!, 'Green sandals')).toBeVisible();
  await expectAccessible(loser!);
  expect(await ordersOf(seller)).toHaveLength(1);
});

test('a payment whose reply is lost is checked until the server answers, and ends on its order', async ({ server, open }) => {
  const { buyer, pair } = await pairOnSale(server);
  const page = await withoutSocket(open(buyer, '/health'), `/app/checkout/${pair.id}`);
  const confirm = await readyToPay(page);
  await page.route(isPurchase, route => route.fetch().then(() => route.abort()));
  await page.route(/\/(quote|payment)$/, route => route.abort());

  await confirm.click();
  await expect(shown(page, 'Checking your payment')).toBeVisible();
  await expect(button(page, /^Continue to pay/)).toBeDisabled();
  await page.route(/\/payment$/, route => route.continue());
  await expectOrderOpen(page);
  expect(await ordersOf(buyer)).toHaveLength(1);
});

test('a payment that the provider has not decided is checked from any screen, and is never sent again', async ({ server, open }) => {
  const { buyer, pair } = await pairOnSale(server);
  const page = await withoutSocket(open(buyer, '/health'), `/app/checkout/${pair.id}`);
  const confirm = await readyToPay(page);
  const message = 'We haven’t heard back about your payment yet.';
  const sent: unknown[] = [];
  await page.route(isPurchase, route => {
    sent.push(route.request().postDataJSON());
    return route.fulfill({ status: 503, json: { error: { code: 'payment_pending', message } } });
  });
  await page.route(/\/payment$/, route => route.fulfill({ json: { status: 'pending', order_id: null, message, started_at: null } }));

  await confirm.click();
  await expect(button(page, /^Continue to pay/)).toBeDisabled();
  await button(page, 'Back').click();
  await expect(shown(page, 'Checking your payment')).toBeVisible();

  bodyOf(await buyer.call('POST', '/orders', sent[0]), 201);
  await page.unroute(/\/payment$/);
  await button(page, 'View order').click();
  await expectOrderOpen(page);
  expect(sent).toHaveLength(1);
});

for (const arrived of [true, false]) {
  test(`an app closed while paying tells on its next start that the payment ${arrived ? 'went' : 'did not go'} through`, async ({
    server,
    open,
  }) => {
    const { buyer, pair } = await pairOnSale(server);
    const closed = await open(buyer, `/app/checkout/${pair.id}`);
    const confirm = await readyToPay(closed);
    // Kept back inside the page, since Chromium lets an intercepted request go when its page closes.
    await closed.evaluate('void (XMLHttpRequest.prototype.send = body => { window.unsent ??= body; })');
    await confirm.click();
    const purchase = await (await closed.waitForFunction<string>('window.unsent')).jsonValue();
    const page = await closed.context().newPage();
    await closed.close();
    if (arrived) bodyOf(await buyer.call('POST', '/orders', JSON.parse(purchase)), 201);

    await page.goto('/');
    if (arrived) {
      await expect(shown(page, 'Your payment went through')).toBeVisible();
      await button(page, 'View order').click();
    } else {
      await expect(shown(page, 'Your payment for “Blue sneakers” didn’t go through')).toBeVisible();
      expect(await ordersOf(buyer)).toEqual([]);
      await button(page, 'Back to checkout').click();
      await pay(page);
    }
    await expectOrderOpen(page);
    expect(await ordersOf(buyer)).toHaveLength(1);
    expect(await page.evaluate(() => Object.keys(localStorage).filter(key => key.includes('payment')))).toEqual([]);
  });
}

test('offline, buying is disabled and no payment is queued', async ({ server, open }) => {
  const { buyer, pair } = await pairOnSale(server);
  const page = await open(buyer, `/l/${pair.id}`);
  await button(page, 'Buy now').click();
  const confirm = await readyToPay(page);

  await page.context().setOffline(true);
  await expect(confirm).toBeDisabled();
  await button(page, 'Close').click();
  await button(page, 'Back').click();
  await expect(button(page, 'Buy now')).toBeDisabled();
  await expect(button(page, 'Make offer')).toBeDisabled();

  await page.context().setOffline(false);
  await expect(button(page, 'Buy now')).toBeEnabled();
  expect(bodyOf(await buyer.call('GET', `/listings/${pair.id}/payment`), 200).status).toBe('none');
});
