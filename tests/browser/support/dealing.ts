import type { NewListing } from '@outgrown/rules/api/listings';
import { expect, type Page } from '@playwright/test';
import { addAddress, signUp, type Member } from '../../support/accounts';
import { bodyOf, type Reachable } from '../../support/callApi';
import { listPair } from '../../support/deals';
import { button } from './steps';

export async function returningBuyer(server: Reachable, name = 'Bea') {
  const buyer = await signUp(server, { name });
  await addAddress(server, buyer);
  return buyer;
}

/** Sam sells a pair at $40 plus $6, and Bea has an address. */
export async function pairOnSale(server: Reachable, fields: Partial<NewListing> = {}) {
  const [seller, buyer] = await Promise.all([signUp(server, { name: 'Sam' }), returningBuyer(server)]);
  return { seller, buyer, pair: await listPair(server, seller, { price_cents: 4000, ...fields }) };
}

export const sheet = (page: Page, title: string) => page.getByRole('dialog', { name: title });

/** Opens the payment sheet from Checkout, and gives the button that pays. */
export async function readyToPay(page: Page) {
  await button(page, /^(Continue to|Accept changes and) pay/).click();
  return button(sheet(page, 'Confirm payment'), /^Pay /);
}

export const pay = async (page: Page) => (await readyToPay(page)).click();
export const expectOrderOpen = (page: Page) => expect(page).toHaveURL(/\/app\/orders\/[\da-f-]{36}$/);
export const ordersOf = async (member: Member) => bodyOf(await member.call('GET', '/orders'), 200).items;

/** Opens a window, and waits until the server has let its socket in: a toast is only for those who are listening. */
export async function listening(opening: Promise<Page>) {
  const page = await opening;
  const joined = new Promise<void>(resolve =>
    page.on('websocket', socket => socket.on('framereceived', ({ payload }) => String(payload).startsWith('40') && resolve()))
  );
  await page.reload();
  await joined;
  return page;
}
