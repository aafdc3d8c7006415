import AxeBuilder from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';

import { newLogin, type Login } from '../../support/accounts';

type Name = string | RegExp;

export const button = (within: Page | Locator, name: Name) => within.getByRole('button', { name, exact: true });
export const field = (within: Page | Locator, name: Name) => within.getByRole('textbox', { name, exact: true });
export const tab = (page: Page, name: Name) => page.getByRole('tab', { name });
/** Screens further down the stack stay in the page, hidden; this finds the text that a person sees. */
export const shown = (within: Page | Locator, text: Name) => within.getByText(text).filter({ visible: true }).first();

async function useSignInPage(page: Page, { email, password }: Login, isNew: boolean) {
  await page.getByRole('checkbox', { name: /18 or older/ }).check();
  const [popup] = await Promise.all([page.waitForEvent('popup'), button(page, 'Sign in or create account').click()]);
  if (isNew) await popup.getByRole('link', { name: 'Create an account' }).click();
  const submit = button(popup, isNew ? 'Create account' : 'Sign in');
  await submit.waitFor();
  await popup.getByLabel('Email').fill(email);
  await popup.getByLabel('Password').fill(password);
  await Promise.all([popup.waitForEvent('close'), submit.click({ noWaitAfter: true })]);
}

/** From Welcome, through the server's own page. It ends on Onboarding. */
export async function signUpOnScreen(page: Page) {
  const login = newLogin();
  await useSignInPage(page, login, true);
  return login;
}

export const signInOnScreen = (page: Page, login: Login) => useSignInPage(page, login, false);

export async function choosePhotos(page: Page, ...jpegs: Buffer[]) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, /^Choose photos?$/).click()]);
  await chooser.setFiles(jpegs.map((buffer, index) => ({ name: `shoe-${index}.jpg`, mimeType: 'image/jpeg', buffer })));
}

export async function fillAddress(page: Page, { street = '12 Elm Street', zip = '02134' } = {}) {
  const parts = { 'Full name': 'Dana Reyes', 'Street address': street, City: 'Boston', State: 'MA', 'ZIP code': zip };
  for (const [label, text] of Object.entries(parts)) await field(page, label).fill(text);
}

/** What axe finds serious on what is now showing, by all its rules or only by `rules`. */
export async function axeFaults(page: Page, rules?: string[]) {
  // Sending axe to the page again would take longer than running it.
  const axeSource = (await page.evaluate(() => 'axe' in window)) ? ';' : undefined;
  // The legacy mode differs only for frames, of which there are none, and spares a new window for each run.
  const axe = new AxeBuilder({ page, axeSource }).setLegacyMode().options({ resultTypes: ['violations'] });
  const { violations } = await (rules ? axe.withRules(rules) : axe).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  return serious.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.replace(/ class="[^"]*"/g, '').slice(0, 200)}`));
}

export const expectAccessible = async (page: Page) => expect(await axeFaults(page)).toEqual([]);
