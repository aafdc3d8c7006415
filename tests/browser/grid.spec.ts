import type { Page } from '@playwright/test';
import { expect } from './support/fixtures';
import { card, test, tick, titlesOnPage } from './support/shop';

const CLOGS = '/?size=big_kid:7';
const focused = (page: Page) => page.locator(':focus');
const inDocument = (page: Page) => page.getByRole('link').evaluateAll(cards => cards.map(link => link.ariaLabel!.split(',')[0]));

test('Tab and Shift+Tab go through recycled cards in the order seen', async ({ visit }) => {
  const { page } = await visit(CLOGS);
  const goTo = async (key: string, name: string | RegExp) => {
    await page.keyboard.press(key);
    await expect(focused(page)).toHaveAccessibleName(name);
  };

  await card(page, 'Clog 60').focus();
  for (let clog = 60; clog > 30; clog--) {
    await goTo('Tab', `Save Clog ${clog}`);
    await expect(card(page, `Clog ${clog - 1}`)).toBeAttached();
    await goTo('Tab', new RegExp(`^Clog ${clog - 1},`));
  }
  for (let clog = 31; clog <= 60; clog++) {
    await expect(card(page, `Clog ${clog}`)).toBeAttached();
    await goTo('Shift+Tab', `Save Clog ${clog}`);
    await goTo('Shift+Tab', new RegExp(`^Clog ${clog},`));
  }
});

test('after a scroll a screen reader finds the cards in the order seen', async ({ visit }) => {
  const { page } = await visit(CLOGS);
  await card(page, 'Clog 60').hover();
  await page.mouse.wheel(0, 1500);
  await expect(card(page, 'Clog 49')).toBeInViewport();
  await expect(card(page, 'Clog 60')).not.toBeAttached();
  await expect(async () => expect(await inDocument(page)).toEqual(await titlesOnPage(page))).toPass();
});

test('a card answers the keyboard, and dims while it is pressed', async ({ visit }) => {
  const { page } = await visit(CLOGS);
  await tick(page, 'Save Clog 60').press('Space');
  await expect(tick(page, 'Save Clog 60')).toBeChecked();

  await card(page, 'Clog 60').hover();
  await page.mouse.down();
  await expect(card(page, 'Clog 60')).not.toHaveCSS('opacity', '1');
  await page.mouse.move(0, 0);
  await page.mouse.up();
  await expect(card(page, 'Clog 60')).toHaveCSS('opacity', '1');

  await card(page, 'Clog 60').press('Enter');
  await expect(page.getByRole('heading', { name: 'Clog 60' }).first()).toBeVisible();
});
