import type { Page } from '@playwright/test';
import type { NewSizeAlert } from '@outgrown/rules/api/alerts';
import type { NewListing } from '@outgrown/rules/api/listings';
import { signUp, type Member } from '../../support/accounts';
import { bodyOf } from '../../support/callApi';
import { listPair } from '../../support/deals';
import { uploadPhoto } from '../../support/photos';
import { spawnServer, type SpawnedServer } from '../../support/spawnServer';
import { expect, test as base } from './fixtures';

const little = (size_value: number) => ({ size_system: 'little_kid', size_value }) as const;
const big = (size_value: number) => ({ size_system: 'big_kid', size_value }) as const;

/** Oldest first. Unless it says otherwise a pair is a good Nike in toddler 8, at $30 and $6 shipping. */
const STOCK: Partial<NewListing>[] = [
  ...Array.from({ length: 60 }, (_, index) => ({ title: `Clog ${index + 1}`, brand: 'Crocs', ...big(7) })),
  { title: 'Court classics', price_cents: 1000, shipping_cents: 1500 },
  { title: 'Trail runners', condition: 'like_new', price_cents: 2000, shipping_cents: 0 },
  { title: 'Puddle jumpers', brand: 'Hunter', shoe_type: 'rain_boots', width: 'wide', price_cents: 1800 },
  { title: 'Checkerboard slip-ons', brand: 'Vans', size_value: 8.5 },
  { title: 'First walkers', brand: "Carter's", size_value: 4 },
  { title: 'Garden sandals', brand: 'Keen', size_value: 10 },
  { title: 'School shoes', brand: 'Clarks', ...little(10.5) },
  { title: 'Twinkle toes', brand: 'Skechers', ...little(11) },
  { title: 'Roomy trainers', brand: 'New Balance', ...big(4), width: 'wide' },
  { title: 'Slim cleats', brand: 'Puma', ...big(4) },
];

interface Fixtures {
  /** A new parent with these saved sizes, at `path` in the shop. */
  visit: (path?: string, options?: { sizes?: NewSizeAlert[]; width?: number }) => Promise<{ page: Page; parent: Member }>;
}

/** `shop` is a marketplace that holds `STOCK`. Tests count on it, so none may list, edit or buy there. */
export const test = base.extend<Fixtures, { shop: SpawnedServer }>({
  shop: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const shop = await spawnServer();
      const seller = await signUp(shop);
      const photo_ids = [await uploadPhoto(shop, seller)];
      for (const pair of STOCK) await listPair(shop, seller, { ...pair, photo_ids });
      await use(shop);
      await shop.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  visit: async ({ shop, open }, use) => {
    await use(async (path = '/', { sizes = [], width = 390 } = {}) => {
      const parent = await signUp(shop);
      for (const size of sizes) bodyOf(await parent.call('POST', '/size-alerts', size), 201);
      return { parent, page: await open(parent, path, { on: shop, viewport: { width, height: 844 } }) };
    });
  },
});

export const card = (page: Page, title: string) => page.getByRole('link', { name: new RegExp(`^${title},`) });
export const tick = (page: Page, name: string | RegExp) => page.getByRole('checkbox', { name, exact: true });

/** The mounted cards' titles in reading order, which a recycling list does not keep in the document. */
export const titlesOnPage = (page: Page) =>
  page.getByRole('link').evaluateAll(cards =>
    cards
      .map(link => ({ title: link.ariaLabel!.split(',')[0]!, box: link.getBoundingClientRect() }))
      .sort((a, b) => Math.round(a.box.top - b.box.top) || a.box.left - b.box.left)
      .map(({ title }) => title)
  );

export const expectPairs = (page: Page, titles: string[]) => expect.poll(() => titlesOnPage(page)).toEqual(titles);
export const savedSizesOf = async (parent: Member) => bodyOf(await parent.call('GET', '/size-alerts'), 200).items;
