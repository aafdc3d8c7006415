import type { Page } from '@playwright/test';
import { expect } from './support/fixtures';
import { card, expectPairs, savedSizesOf, test } from './support/shop';
import { button, expectAccessible, shown } from './support/steps';

const searchBox = (page: Page) => page.getByRole('searchbox');

test('a search shows what it understood, and removing a chip takes its words out', async ({ visit }) => {
  const { page } = await visit('/app/search');
  await searchBox(page).fill('rain boots toddler 8 wide under $20');
  await expectPairs(page, ['Puddle jumpers']);
  await expect(button(page, /^Remove/)).toContainText(['Toddler 8', 'Wide', 'Up to $20']);
  await expectAccessible(page);

  await searchBox(page).fill('carter’s');
  await expectPairs(page, ['First walkers']);

  await searchBox(page).fill('like new nikes 8-9c');
  await expectPairs(page, ['Trail runners']);
  await expect(button(page, /^Remove/)).toContainText(['Like new', 'Nike', 'Toddler 8 to toddler 9']);
  await expect(page.getByText(/Which size/)).toHaveCount(0);

  await searchBox(page).fill('sketchers 11c');
  await expectPairs(page, ['Twinkle toes']);
  await button(page, 'Remove Skechers').click();
  await expect(searchBox(page)).toHaveValue('11c');
  await expect(button(page, /^Remove/)).toHaveText([/Little kid 11/]);
});

test('a bare number that finds nothing as text is offered as a size', async ({ visit }) => {
  const { page } = await visit('/app/search?q=vans%208.5');
  await button(page, '1 in toddler 8.5').click();
  await expectPairs(page, ['Checkerboard slip-ons']);
  await expect(searchBox(page)).toHaveValue('vans');
});

test('a number that names two sizes is asked about', async ({ visit }) => {
  const { page } = await visit('/app/search?q=size%204');
  await expect(shown(page, 'Which size do you mean by “size 4”?')).toBeVisible();
  await expect(button(page, 'Toddler 4 · 1 pair')).toBeVisible();
  await button(page, 'Big kid 4 · 2 pairs').click();
  await expectPairs(page, ['Slim cleats', 'Roomy trainers']);
});

test('replies that arrive in the middle of typing lose no keystroke', async ({ visit }) => {
  const { page } = await visit('/app/search');
  await card(page, 'Garden sandals').scrollIntoViewIfNeeded();
  await searchBox(page).click();
  for (const part of ['trail ', 'run', 'ners']) {
    await Promise.all([page.waitForRequest(/\/listings\?.*q=/), page.keyboard.type(part)]);
  }
  await expect(page).toHaveURL(/q=trail%20runners/);
  await expect(searchBox(page)).toHaveValue('trail runners');
  await expectPairs(page, ['Trail runners']);
});

test('Search takes Home’s filters along, suggests brands and remembers searches', async ({ visit }) => {
  const { page } = await visit('/?size=toddler:8');
  await button(page, 'Search brand, style or size').click();
  await expect(searchBox(page)).toBeFocused();
  await expect(button(page, 'Nike, 2')).toBeVisible();

  await searchBox(page).fill('hun');
  await button(page, 'Hunter').click();
  await expect(searchBox(page)).toHaveValue('');
  await expectPairs(page, ['Puddle jumpers']);
  await button(page, 'Remove Hunter').click();

  await searchBox(page).fill('court');
  await expectPairs(page, ['Court classics']);
  await card(page, 'Court classics').click();
  await button(page, 'Back').click();
  await button(page, 'Clear search').click();
  await button(page, 'court').click();
  await expect(searchBox(page)).toHaveValue('court');
  await button(page, 'Clear search').click();
  await button(page, 'Clear recent searches').click();
  await expect(button(page, 'court')).toBeHidden();
});

test('a search with no match sets an alert from what was typed', async ({ visit }) => {
  const { page, parent } = await visit('/app/search?q=vans%2011c%20wide');
  await button(page, 'Set an alert').click();
  await expect(button(page, 'Manage alerts')).toBeVisible();
  expect(await savedSizesOf(parent)).toMatchObject([{ size_system: 'little_kid', size_value: 11, brand: 'Vans', width: 'wide' }]);

  await searchBox(page).fill('twinkle zebra');
  await button(page, '1 without “zebra”').click();
  await expect(searchBox(page)).toHaveValue('twinkle');
  await expectPairs(page, ['Twinkle toes']);
});
