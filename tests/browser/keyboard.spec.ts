import type { Locator, Page } from '@playwright/test';
import { signUp } from '../support/accounts';
import { expectOrderOpen, ordersOf, pairOnSale, sheet } from './support/dealing';
import { expect, test } from './support/fixtures';
import { layoutFaults, watchActivity } from './support/inspection';
import { button, field, tab } from './support/steps';

const MOST_TABS = 80;

const hasFocus = (control: Locator) => control.evaluate(element => element.contains(document.activeElement));

/** Presses Tab until `control` has the focus. */
async function tabTo(page: Page, control: Locator) {
  await control.waitFor();
  for (let presses = 0; presses < MOST_TABS && !(await hasFocus(control)); presses++) await page.keyboard.press('Tab');
  await expect(control).toBeFocused();
}

async function use(page: Page, control: Locator, key = 'Enter') {
  await tabTo(page, control);
  await expect(control).not.toHaveCSS('outline-style', 'none');
  await page.keyboard.press(key);
}

async function typeIn(page: Page, control: Locator, text: string) {
  await tabTo(page, control);
  await page.keyboard.type(text);
}

async function expectFocusHeld(page: Page, dialog: Locator) {
  for (const key of ['Tab', 'Shift+Tab']) {
    for (let presses = 0; presses < 14; presses++) {
      await page.keyboard.press(key);
      expect(await hasFocus(dialog), `the focus after ${key}`).toBe(true);
    }
  }
}

test('a pair is found and bought by keyboard alone', async ({ server, open }) => {
  const { buyer, pair } = await pairOnSale(server, { title: 'Keyboard kicks' });
  const page = await open(buyer);
  await use(page, tab(page, 'Search'), 'Space');
  await typeIn(page, page.getByRole('searchbox'), 'keyboard kicks\n');
  await expect(page.getByRole('link', { name: /^Keyboard kicks,/ })).toHaveCount(1);
  await use(page, page.getByRole('link', { name: /^Keyboard kicks,/ }));
  await use(page, button(page, 'Back'));
  await expect(page.getByRole('link', { name: /^Keyboard kicks,/ })).toBeFocused();
  await page.keyboard.press('Enter');
  await use(page, button(page, /^Buy now/));
  await use(page, button(page, /^Continue to pay/));
  await use(page, button(sheet(page, 'Confirm payment'), /^Pay /), 'Space');
  await expectOrderOpen(page);
  expect(await ordersOf(buyer)).toMatchObject([{ listing_id: pair.id }]);
});

test('an offer is made by keyboard alone, and one too low is announced', async ({ server, open }) => {
  const { buyer, seller, pair } = await pairOnSale(server);
  const page = await open(buyer, `/l/${pair.id}`);
  await use(page, button(page, 'Make offer'));
  await typeIn(page, field(page, 'Your offer'), '3\n');
  await expect(page.getByRole('alert')).toContainText('$20');
  await expect(field(page, 'Your offer')).toHaveAccessibleDescription(/\$20/);
  await typeIn(page, field(page, 'Your offer'), '0\n');
  await expect.poll(async () => (await seller.call('GET', '/offers?box=received')).body.items).toMatchObject([{ amount_cents: 3000 }]);
});

test('a sheet holds the focus, and gives it back, even one that opens on a field', async ({ server, open }) => {
  const { buyer, pair } = await pairOnSale(server);
  const page = await open(buyer, `/l/${pair.id}`);
  for (const opener of [button(page, 'Make offer'), button(page, /^Enlarge photo 1/)]) {
    await use(page, opener);
    await expectFocusHeld(page, page.getByRole('dialog'));
    await page.keyboard.press('Escape');
    await expect(opener).toBeFocused();
  }
});

test('so does a sheet on top of another, which closes alone', async ({ server, open }) => {
  const page = await open(await signUp(server), '/app/size-alerts');
  await use(page, button(page, 'Add a size'));
  await use(page, button(page, /^Size:/));
  await expectFocusHeld(page, sheet(page, 'Choose a size'));
  await page.keyboard.press('Escape');
  await expect(button(page, /^Size:/)).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(button(page, 'Add a size')).toBeFocused();
});

test('a form’s errors are alerts, and the first wrong field takes the focus', async ({ server, open }) => {
  const page = await open(await signUp(server), '/app/addresses');
  await use(page, button(page, 'Add an address'));
  await typeIn(page, field(page, 'Full name'), 'Dana Reyes');
  await use(page, button(page, 'Save address'));
  await expect(page.getByRole('alert')).toHaveText([/street/i, /city/i, /state/i, /ZIP/]);
  await expect(field(page, 'Street address')).toBeFocused();
  await expect(field(page, 'Street address')).toHaveAttribute('aria-invalid', 'true');
});

test('the browser’s Back closes a sheet for good', async ({ server, open }) => {
  const page = await open(await signUp(server));
  await tab(page, 'Profile').click();
  await button(page, 'Sign out').click();
  await page.getByRole('dialog').waitFor();
  await page.goBack();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(tab(page, 'Home')).toHaveAttribute('aria-selected', 'true');
  await tab(page, 'Profile').click();
  await expect(tab(page, 'Profile')).toHaveAttribute('aria-selected', 'true');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('with text doubled and a phone’s keyboard open, a form keeps room to type in', async ({ server, open }) => {
  const { buyer, pair } = await pairOnSale(server);
  const page = await open(buyer, '/health', { viewport: { width: 360, height: 640 }, doubledText: true });
  const settled = watchActivity(page);
  await page.goto(`/l/${pair.id}`);
  await button(page, 'Make offer').click();
  await field(page, 'Your offer').fill('25');
  await page.setViewportSize({ width: 360, height: 360 });
  await settled();
  await expect(field(page, 'Your offer')).toHaveValue('25');
  expect(await layoutFaults(page)).toEqual([]);
  await page.goto('/app/sell');
  await field(page, 'Title').waitFor();
  await settled();
  expect(await layoutFaults(page)).toEqual([]);
});
