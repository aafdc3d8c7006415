import { expect, type Page, type Route } from '@playwright/test';
import { drawPhoto } from '../../support/photos';
import { button, choosePhotos, field } from './steps';

export async function chooseSize(page: Page, group: string, value: string) {
  await button(page, /^Size:/).click();
  await button(page, new RegExp(`^${group},`)).click();
  await page.getByRole('radio', { name: `${group} ${value}`, exact: true }).click();
}

/** Fills in all of the Sell form but its photos: toddler 8, Nike, in good condition. */
export async function describePair(page: Page, { title = 'Red runners', price = '30', shipping = '6' } = {}) {
  await chooseSize(page, 'Toddler', '8');
  await button(page, /^Brand:/).click();
  await page.getByRole('radio', { name: 'Nike', exact: true }).click();
  await field(page, 'Title').fill(title);
  await page.getByRole('radio', { name: /^Good/ }).click();
  await field(page, 'Price').fill(price);
  await field(page, 'Shipping').fill(shipping);
}

export const addPhoto = async (page: Page) => choosePhotos(page, await drawPhoto());

/** Presses a form's button while the upload that `begin` starts is held back, and then lets the upload through. */
export async function pressDuringUpload(page: Page, name: string, begin: () => Promise<void>) {
  const held = new Promise<Route>(hold => page.route('**/media?*', hold, { times: 1 }));
  await begin();
  await expect(page.getByRole('progressbar', { name: 'Uploading photo 1' })).toBeVisible();
  await button(page, name).click();
  await expect(button(page, name)).toHaveAttribute('aria-busy', 'true');
  await (await held).continue();
}

/** Presses Publish, and gives the id of the pair that opens. */
export async function publish(page: Page) {
  await button(page, 'Publish').click();
  await expect(page).toHaveURL(/\/l\//);
  return page.url().split('/').at(-1)!;
}
