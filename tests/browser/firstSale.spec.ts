import type { Page } from '@playwright/test';
import { signUp } from '../support/accounts';
import { listPair } from '../support/deals';
import { expect, test } from './support/fixtures';
import { addPhoto, describePair, publish } from './support/selling';
import { button, fillAddress, shown, signUpOnScreen, tab } from './support/steps';

const TITLE = 'Red runners';

async function openOrder(page: Page, side: 'Buying' | 'Selling') {
  await page.goto('/');
  await tab(page, 'Profile').click();
  await button(page, 'Orders').click();
  await tab(page, side).click();
  await shown(page, TITLE).click();
  await expect(shown(page, /Boston, MA 02134/)).toBeVisible();
  await expect
    .poll(() =>
      page
        .locator('img[src*="/media/"]:visible')
        .first()
        .evaluate((img: HTMLImageElement) => img.naturalWidth)
    )
    .toBeGreaterThan(0);
  return new URL(page.url()).pathname;
}

test('one parent lists a pair, another finds it by size and pays, and it is all there after a restart', async ({ ownServer, open }) => {
  test.slow();
  const server = await ownServer({ onDisk: true });
  const join = async () => {
    const page = await open(null, '/', { on: server });
    await signUpOnScreen(page);
    await button(page, 'Skip').click();
    return page;
  };

  const seller = await join();
  await tab(seller, 'Sell').click();
  await addPhoto(seller);
  await describePair(seller, { title: TITLE });
  await publish(seller);
  await listPair(server, await signUp(server), { title: 'Another size', size_value: 9 });

  const buyer = await join();
  await expect(shown(buyer, 'Another size')).toBeVisible();
  await button(buyer, 'Shop by size').click();
  await button(buyer.getByRole('dialog'), /^Toddler,/).click();
  await buyer.getByRole('checkbox', { name: /^Toddler 8,/ }).click();
  await button(buyer, 'Show 1 pair').click();
  await expect(buyer.getByText('Another size')).toBeHidden();
  await shown(buyer, TITLE).click();
  await button(buyer, 'Buy now').click();
  await button(buyer, 'Add an address').click();
  await fillAddress(buyer);
  await button(buyer, 'Save address').click();
  await button(buyer, 'Continue to pay $36.00').click();
  await button(buyer, 'Pay $36.00').click();
  await expect(buyer).toHaveURL(/\/app\/orders\//);
  const order = new URL(buyer.url()).pathname;
  expect(await openOrder(seller, 'Selling')).toBe(order);

  // The address is never cached, so seeing it again shows that the new process has the order.
  await server.restart();
  expect(await openOrder(buyer, 'Buying')).toBe(order);
  expect(await openOrder(seller, 'Selling')).toBe(order);
});
