import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { signUp } from '../support/accounts';
import { bodyOf } from '../support/callApi';
import { buyPair, listPair, makeOffer } from '../support/deals';
import { expectOrderOpen, listening, ordersOf, pairOnSale, pay, returningBuyer, sheet } from './support/dealing';
import { expect, test } from './support/fixtures';
import { button, expectAccessible, field, shown, tab } from './support/steps';

/** Has the page itself tap a toast when it comes, since a busy machine could miss the few seconds that it stays. */
const tapComingToast = (page: Page, text: string) =>
  page.evaluate(wanted => {
    new MutationObserver((_changes, observer) => {
      const found = [...document.querySelectorAll<HTMLElement>('[role=alert] [role=button]')].find(it => it.innerText.includes(wanted));
      if (!found) return;
      observer.disconnect();
      // A toast that replaces another has its new action only once React's effects have run.
      requestIdleCallback(() => found.click(), { timeout: 2000 });
    }).observe(document.body, { childList: true, characterData: true, subtree: true });
  }, text);

test('acceptance 4: an offer of $15 on a $40 pair is refused, and one of $20 reaches the seller', async ({ server, open }) => {
  const { seller, buyer, pair } = await pairOnSale(server);
  const [buying, selling] = await Promise.all([open(buyer, `/l/${pair.id}`), open(seller, '/app/offers?box=received')]);
  await expect(shown(selling, 'No offers received')).toBeVisible();

  await button(buying, 'Make offer').click();
  const amount = field(buying, 'Your offer');
  const refusals = { '15': 'The least you can offer is $20, half the price', '40': 'below the price of $40', '2O': 'Use digits only' };
  for (const [typed, refusal] of Object.entries(refusals)) {
    await amount.fill(typed);
    await button(buying, 'Send offer').click();
    await expect(shown(buying, refusal)).toBeVisible();
  }
  expect(bodyOf(await seller.call('GET', '/offers'), 200).items).toEqual([]);

  await amount.fill('20');
  await button(buying, 'Send offer').click();
  await expect(tab(buying, 'Sent')).toHaveAttribute('aria-selected', 'true');
  await expect(shown(buying, 'Waiting for an answer')).toBeVisible();
  await expect(selling.getByRole('group', { name: 'Bea' })).toContainText(/BeaTheir offer\$20.*Your turn/);
});

test('after an offer is sent, the browser’s Back returns to the results, and the badge then leads to the counter', async ({
  server,
  open,
}) => {
  const brand = `Brand${randomUUID().slice(0, 8)}`;
  const { buyer, seller } = await pairOnSale(server, { brand });
  const page = await open(buyer, `/?brand=${brand}`);
  await page.getByRole('link').click();
  await button(page, 'Make offer').click();
  await field(page, 'Your offer').fill('30');
  await button(page, 'Send offer').click();
  await expect(page).toHaveURL(/\/app\/offers/);
  await page.goBack();
  await expect(button(page, `Remove ${brand}`)).toBeVisible();

  const [offer] = bodyOf(await seller.call('GET', '/offers'), 200).items;
  bodyOf(await seller.call('POST', `/offers/${offer.id}/counter`, { amount_cents: 3500 }), 201);
  await tab(page, 'Offers, 1').click();
  await expect(shown(page, 'Their counter')).toBeVisible();
});

test('the offer sheet suggests amounts, adds up as one types, and shows the usual range from the fifth sale', async ({ server, open }) => {
  const brand = `Brand ${randomUUID().slice(0, 8)}`;
  const { seller, buyer, pair } = await pairOnSale(server, { brand });
  const sellAt = async (price_cents: number) => buyPair(server, buyer, (await listPair(server, seller, { brand, price_cents })).id);
  for (const price of [2000, 2200, 2400, 2600]) await sellAt(price);

  const page = await open(buyer, `/l/${pair.id}`);
  await Promise.all([page.waitForResponse(/price-guide/), button(page, 'Make offer').click()]);
  await expect(shown(page, 'The least you can offer is $20.')).toBeVisible();
  await expect(page.getByRole('radio')).toHaveText(['$3610% off', '$3415% off', '$3220% off']);
  await page.getByRole('radio', { name: '15% off' }).click();
  await expect(field(page, 'Your offer')).toHaveValue('34');
  await expect(shown(page, 'You pay $40 with shipping.')).toBeVisible();
  await field(page, 'Your offer').fill(' $27,5 ');
  await expect(shown(page, 'You pay $33.50 with shipping.')).toBeVisible();
  await expect(page.getByText('usually sell')).toHaveCount(0);
  await expectAccessible(page);

  await sellAt(2800);
  await page.reload();
  await button(page, 'Make offer').click();
  await expect(shown(page, 'Pairs like this usually sell for $22 to $26, going by 5 sales.')).toBeVisible();
});

test('acceptance 5: the seller counters $35, the buyer accepts and pays $41, with no refresh on either side', async ({ server, open }) => {
  const { seller, buyer, pair } = await pairOnSale(server);
  const [buying, selling] = await Promise.all([listening(open(buyer, `/l/${pair.id}`)), listening(open(seller))]);

  await button(buying, 'Make offer').click();
  await field(buying, 'Your offer').fill('30');
  await tapComingToast(selling, 'New offer: $30');
  await button(buying, 'Send offer').click();
  await expect(shown(selling, 'You get $36 with shipping.')).toBeVisible();

  await button(selling, 'Counter').click();
  await field(selling, 'Your counter').fill('30');
  await button(selling, 'Send counter').click();
  await expect(shown(selling, 'Your counter must be above their $30')).toBeVisible();
  await selling.getByRole('radio', { name: 'Meet in the middle, $35' }).click();
  await tapComingToast(buying, 'The seller countered with $35');
  await button(selling, 'Send counter').click();
  await expect(buying.getByRole('listitem')).toHaveText([/You offered\$30/, /Sam countered\$35/]);
  await expect(button(selling, 'Withdraw')).toBeVisible();
  await expect(button(selling, 'Accept')).toHaveCount(0);
  await expectAccessible(buying);

  await button(buying, 'Accept').click();
  await button(sheet(buying, 'Accept $35?'), 'Accept $35').click();
  await expect(shown(selling, 'Waiting for payment')).toBeVisible();
  await button(buying, 'Pay now').click();
  await expect(shown(buying, 'Agreed price (was $40)')).toBeVisible();
  await pay(buying);
  await expectOrderOpen(buying);
  await expect(button(selling, 'View order')).toBeVisible();

  expect(await ordersOf(buyer)).toMatchObject([{ status: 'paid', item_cents: 3500, charged_cents: 4100 }]);
  expect(bodyOf(await buyer.call('GET', `/listings/${pair.id}`), 200).status).toBe('sold');
});

test('acceptance 6: a hold that is not paid brings a reminder, lapses after a day and frees the pair', async ({ ownServer, open }) => {
  const server = await ownServer();
  const { seller, buyer, pair } = await pairOnSale(server);
  const offer = await makeOffer(server, buyer, pair.id, 3000);
  const [buying, watching] = await Promise.all([
    listening(open(buyer, `/l/${pair.id}`, { on: server })),
    open(await signUp(server), `/l/${pair.id}`, { on: server }),
  ]);
  await expect(shown(buying, 'Your offer is waiting')).toBeVisible();

  bodyOf(await seller.call('POST', `/offers/${offer.id}/accept`), 200);
  await expect(shown(buying, /Held for you until \d+:\d\d\s[ap]m/)).toBeVisible();
  await watching.reload();
  await expect(shown(watching, 'Held for another buyer')).toBeVisible();
  await expect(button(watching, 'Buy now')).toHaveCount(0);

  await tapComingToast(buying, 'Your hold ends soon');
  await server.advanceClock({ hours: 22 });
  await expect(buying).toHaveURL(`/app/offers/${offer.id}`);
  await expect(button(buying, 'Pay now')).toBeVisible();
  await server.advanceClock({ hours: 2 });
  await expect(shown(buying, 'The time to pay ran out')).toBeVisible();
  await expect(button(buying, 'Make offer')).toBeVisible();
  expect(bodyOf(await buyer.call('GET', `/offers/${offer.id}`), 200)).toMatchObject({ status: 'expired', pair: { status: 'active' } });
});

test('a seller sees rival offers together, best first, and is told that accepting one ends the others', async ({ server, open }) => {
  const { seller, buyer, pair } = await pairOnSale(server);
  const [cal, dee] = await Promise.all([returningBuyer(server, 'Cal'), returningBuyer(server, 'Dee')]);
  const boots = await listPair(server, seller, { title: 'Red boots' });
  const lost = await makeOffer(server, cal, pair.id, 3400);
  await makeOffer(server, buyer, pair.id, 3000);
  await makeOffer(server, dee, pair.id, 2500);
  bodyOf(await seller.call('POST', `/offers/${(await makeOffer(server, dee, boots.id, 1500)).id}/decline`), 200);

  const [selling, losing] = await Promise.all([open(seller), open(cal, `/app/offers/${lost.id}`)]);
  await tab(selling, 'Offers, 3').click();
  await expect(selling.getByRole('group', { name: /Blue sneakers|Red boots/ })).toHaveText([/3 offers, best first/, /You declined/]);
  const rivals = selling.getByRole('group', { name: 'Blue sneakers' }).getByRole('group');
  await expect(rivals).toHaveText([/CalTheir offer\$34/, /BeaTheir offer\$30/, /DeeTheir offer\$25/]);
  await expectAccessible(selling);

  await button(rivals.nth(1), 'Accept').click();
  const asking = sheet(selling, 'Accept $30?');
  await expect(asking).toContainText('Cal offered more: $34');
  await expect(asking).toContainText('The 2 other offers on this pair will end');
  await button(asking, 'Accept $30').click();
  await expect(shown(losing, 'Sam agreed a price with another buyer')).toBeVisible();
  await expect(tab(selling, /^Offers$/)).toBeVisible();
});

test('the countdown runs, and turns to seconds in the last hour', async ({ server, open }) => {
  const { buyer, pair } = await pairOnSale(server);
  const offer = await makeOffer(server, buyer, pair.id, 3000);
  const page = await open(buyer, '/app/offers');
  await expect(page.getByRole('timer')).toContainText(/23h \d+m left/);

  // Offline, no reply can tell the app that its clock has been moved.
  await page.context().setOffline(true);
  await expect(shown(page, 'You’re offline')).toBeVisible();
  await page.clock.setFixedTime(Date.parse(offer.expires_at) - 30 * 60_000);
  await expect(page.getByRole('timer')).toContainText(/^\W*(29|30)m \d+s left/);
});

for (const hours of [-72, 30]) {
  test(`a device whose clock is ${hours} hours out states the true deadline, also after an offline start`, async ({ server, open }) => {
    const { buyer, pair } = await pairOnSale(server);
    const offer = await makeOffer(server, buyer, pair.id, 3000);
    const page = await open(buyer, '/health', { timezoneId: 'UTC' });
    await page.clock.setSystemTime(Date.now() + hours * 3_600_000);
    const expectTrueDeadline = async () => {
      await expect(page.getByRole('timer')).toContainText(/23h 5\dm left/);
      await expect(shown(page, /Sam has until \d+:\d\d\s[ap]m (tomorrow|today) to answer/)).toBeVisible();
    };

    await page.goto(`/app/offers/${offer.id}`);
    await expectTrueDeadline();

    await page.waitForFunction(id => localStorage.getItem('outgrown.reads')?.includes(`"negotiation","${id}"`), offer.id);
    await page.route('**/*', route => (route.request().resourceType() === 'xhr' ? route.abort() : route.continue()));
    await page.reload();
    await expectTrueDeadline();
  });
}

test('closing the offer sheet asks before it drops a typed amount, but not a suggested one', async ({ server, open }) => {
  const { buyer, pair } = await pairOnSale(server);
  const page = await open(buyer, `/l/${pair.id}`);
  await button(page, 'Make offer').click();
  await field(page, 'Your offer').fill('27');
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Your offer')).toHaveValue('27');

  await page.getByRole('radio', { name: '15% off' }).click();
  await button(page, 'Close').click();
  await expect(sheet(page, 'Make an offer')).toHaveCount(0);
});

test('a buyer who is about to withdraw when the seller accepts keeps the pair', async ({ server, open }) => {
  const { seller, buyer, pair } = await pairOnSale(server);
  const offer = await makeOffer(server, buyer, pair.id, 3000);
  const page = await open(buyer, '/app/offers');
  await button(page, 'Withdraw').click();
  await expect(button(page, 'Withdraw offer')).toBeVisible();

  bodyOf(await seller.call('POST', `/offers/${offer.id}/accept`), 200);
  await expect(sheet(page, 'This offer has changed')).toContainText('Accepted, ready to pay');
  await button(page, 'OK').click();
  await expect(button(page, 'Pay now')).toBeVisible();
});

test('an offer on a pair that has just sold leads to more in that size', async ({ server, open }) => {
  const { buyer, pair } = await pairOnSale(server);
  const page = await open(buyer, `/l/${pair.id}`);
  await button(page, 'Make offer').click();
  await field(page, 'Your offer').fill('30');
  await buyPair(server, await returningBuyer(server, 'Cal'), pair.id);
  await button(page, 'Send offer').click();
  await button(sheet(page, 'This pair was just sold'), 'See more in toddler 8').click();
  await expect(page).toHaveURL(/size=toddler/);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a buyer whose seller closes their account is told, and led to more in that size', async ({ server, open }) => {
  const { seller, buyer, pair } = await pairOnSale(server);
  const page = await open(buyer, `/app/offers/${(await makeOffer(server, buyer, pair.id, 3000)).id}`);
  await expect(button(page, 'Withdraw')).toBeVisible();

  bodyOf(await seller.call('DELETE', '/me'), 204);
  await expect(shown(page, 'The seller closed their account')).toBeVisible();
  await button(page, 'See more in toddler 8').click();
  await expect(page).toHaveURL(/size=toddler/);
});

test('an offer can be declined, withdrawn or given up, and a question that comes too late gives way to what happened', async ({
  server,
  open,
}) => {
  const { seller, buyer, pair } = await pairOnSale(server);
  const first = await makeOffer(server, buyer, pair.id, 2000);
  const [buying, selling] = await Promise.all([open(buyer, `/app/offers/${first.id}`), open(seller, '/app/offers')]);
  const offerAgain = async (amount: string) => {
    await button(buying, 'Make offer').click();
    await field(buying, 'Your offer').fill(amount);
    await button(buying, 'Send offer').click();
  };

  await button(selling, 'Decline').click();
  await button(selling, 'Decline offer').click();
  await expect(shown(buying, 'Sam said no to this amount.')).toBeVisible();
  await offerAgain('25');

  await button(selling, 'Accept').click();
  await button(buying, 'Withdraw').click();
  await button(buying, 'Withdraw offer').click();
  await expect(shown(buying, 'You took this offer back.')).toBeVisible();
  await expect(sheet(selling, 'This offer has changed')).toContainText('Bea took this offer back.');
  await button(selling, 'OK').click();

  bodyOf(await seller.call('POST', `/offers/${(await makeOffer(server, buyer, pair.id, 3000)).id}/accept`), 200);
  await button(buying, 'Give up').click();
  await button(buying, 'Give up the pair').click();
  await expect(shown(selling, 'Bea let the pair go')).toBeVisible();
  expect(bodyOf(await buyer.call('GET', `/listings/${pair.id}`), 200).status).toBe('active');
});

test('a seller’s thresholds answer at once, and only the seller learns that they did', async ({ server, open }) => {
  const { seller, buyer, pair } = await pairOnSale(server, { auto_accept_cents: 3400, auto_decline_below_cents: 2600 });
  const [buying, selling] = await Promise.all([open(buyer, `/l/${pair.id}`), open(seller, '/app/offers?box=received')]);

  await button(buying, 'Make offer').click();
  await field(buying, 'Your offer').fill('25');
  await button(buying, 'Send offer').click();
  await expect(shown(buying, 'The seller declined $25. Try a higher amount.')).toBeVisible();
  await expect(shown(selling, 'Declined automatically')).toBeVisible();

  await buying.getByRole('radio', { name: '15% off' }).click();
  await button(buying, 'Send offer').click();
  await expect(button(buying, 'Pay now')).toBeVisible();
  await expect(buying.getByText('automatically')).toHaveCount(0);
  await expect(shown(selling, 'Waiting for payment')).toBeVisible();
});
