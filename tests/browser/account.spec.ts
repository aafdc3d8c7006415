import type { Page } from '@playwright/test';
import { addAddress, beginSignIn, signUp } from '../support/accounts';
import { buyPair, listPair } from '../support/deals';
import { expect, test } from './support/fixtures';
import { addPhoto, chooseSize, pressDuringUpload } from './support/selling';
import { button, expectAccessible, field, fillAddress, shown, signInOnScreen, signUpOnScreen, tab } from './support/steps';

const storedIn = (page: Page) => page.evaluate(() => JSON.stringify({ ...localStorage }));

test('Welcome needs the age confirmation, and offers a retry while the server is out of reach', async ({ open }) => {
  const page = await open(null);
  await button(page, 'Sign in or create account').click();
  await expect(page.getByRole('alert')).toContainText('Outgrown is for adults');
  await expectAccessible(page);

  await page.getByRole('checkbox').press('Space');
  await page.route('**/health', route => route.abort());
  const [abandoned] = await Promise.all([page.waitForEvent('popup'), button(page, 'Sign in or create account').click()]);
  await abandoned.close();
  await expect(page.getByRole('alert')).toContainText('couldn’t reach Outgrown');
  await page.unrouteAll();

  const [popup] = await Promise.all([page.waitForEvent('popup'), button(page, 'Try again').click()]);
  await expect(popup.getByLabel('Email')).toBeVisible();
});

test('a password can be shown while it is typed', async ({ open }) => {
  const page = await open(null, `/auth/register?${beginSignIn().query}`);
  await button(page, 'Show password').click();
  await expect(page.getByLabel('Password')).toHaveAttribute('type', 'text');
  await expectAccessible(page);
  await button(page, 'Hide password').click();
  await expect(page.getByLabel('Password')).toHaveAttribute('type', 'password');
});

test('Onboarding saves a name, a child’s size and an address, and then the shared pair opens', async ({ server, open }) => {
  const pair = await listPair(server, await signUp(server), { title: 'Shared sandals' });
  const page = await open(null, `/l/${pair.id}`);
  await signUpOnScreen(page);

  await field(page, 'Display name').fill('D');
  await button(page, 'Continue').click();
  await expect(field(page, 'Display name')).toHaveAccessibleDescription(/at least 2/);
  await expectAccessible(page);
  await field(page, 'Display name').fill('Dana');
  await button(page, 'Continue').click();

  await button(page, 'Add a child’s size').click();
  await page.getByRole('dialog').getByRole('textbox').fill('Maya');
  await chooseSize(page, 'Little kid', '11');
  await button(page, /^Save/).click();
  await expect(button(page, 'Maya')).toContainText('Little kid 11');
  await button(page, 'Continue').click();

  await fillAddress(page);
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await expect(field(page, 'Display name')).toHaveValue('Dana');
  await button(page, 'Continue').click();
  await expect(button(page, 'Maya')).toBeVisible();
  await button(page, 'Continue').click();
  await expect(field(page, 'City')).toHaveValue('Boston');
  await button(page, 'Start browsing').click();
  await expect(shown(page, 'Shared sandals')).toBeVisible();
  await button(page, 'Back').click();
  await expect(tab(page, 'Home')).toHaveAttribute('aria-selected', 'true');

  await tab(page, 'Profile').click();
  await expect(shown(page, 'Dana')).toBeVisible();
  await button(page, 'Addresses').click();
  await expect(shown(page, /Boston, MA 02134/)).toBeVisible();
  await expect.poll(() => storedIn(page)).toContain('sizeAlerts');
  expect(await storedIn(page)).not.toMatch(/Maya|Elm Street/);
});

test('a shared pair also opens after a reload, which keeps the name, and a skipped Onboarding', async ({ server, open }) => {
  const pair = await listPair(server, await signUp(server), { title: 'Shared slippers' });
  const page = await open(null, `/l/${pair.id}`);
  await signUpOnScreen(page);
  await field(page, 'Display name').fill('Noor');
  await button(page, 'Continue').click();
  await expect(button(page, 'Add a child’s size')).toBeVisible();
  await page.reload();
  await expect(field(page, 'Display name')).toHaveValue('Noor');
  await button(page, 'Skip').click();
  await expect(shown(page, 'Shared slippers')).toBeVisible();
});

test('acceptance 12: Profile’s shortcuts open the saved pair and the orders', async ({ server, open }) => {
  const [seller, buyer] = [await signUp(server), await signUp(server)];
  await buyer.call('PUT', `/saves/${(await listPair(server, seller, { title: 'Saved boots' })).id}`);
  await buyPair(server, buyer, (await listPair(server, seller, { title: 'Bought cleats' })).id);
  const page = await open(buyer, '/app/profile');
  await expect(shown(page, 'No ratings yet')).toBeVisible();
  await expectAccessible(page);

  const behind = {
    'Saved pairs': 'Saved boots',
    Orders: 'Bought cleats',
    'My listings': 'Nothing listed yet',
    'Size alerts': '',
    'Payout details': '',
  };
  for (const [shortcut, text] of Object.entries(behind)) {
    await button(page, shortcut).click();
    await expect(page.getByRole('heading', { name: shortcut, level: 1 })).toBeVisible();
    if (text) await expect(shown(page, text)).toBeVisible();
    await button(page, 'Back').click();
  }
});

test('Profile tells a seller of the pairs that wait to be shipped, and Orders opens on Selling for one who has only sold', async ({
  server,
  open,
}) => {
  const seller = await signUp(server);
  await buyPair(server, await signUp(server), (await listPair(server, seller, { title: 'Boxed and waiting' })).id);
  const page = await open(seller, '/app/profile');
  await button(page, '1 sold pair to ship').click();
  await expect(button(page, /Boxed and waiting/)).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Orders').click();
  await expect(button(page, /Boxed and waiting/)).toBeVisible();
});

test('a name and a photo are changed on Profile, and it opens from the cache without the server', async ({ server, open }) => {
  const user = await signUp(server);
  const page = await open(user, '/app/profile');
  await button(page, 'Edit profile').click();
  await field(page, 'Display name').fill('  Zoë   <b>  ');
  await pressDuringUpload(page, 'Save', async () => {
    await addPhoto(page);
    await expect(page.getByRole('img', { name: 'Photo 1' })).toBeVisible();
    await expectAccessible(page);
  });
  await expect(shown(page, 'Zoë <b>')).toBeVisible();
  expect((await user.call('GET', '/me')).body.avatar_url).toMatch(/^\/media\//);

  await expect.poll(() => storedIn(page)).toContain('Zoë');
  await page.route(/\/(me|health)$/, route => route.abort());
  await page.reload();
  await expect(shown(page, /You’re offline/)).toBeVisible();
  await expect(shown(page, 'Zoë <b>')).toBeVisible();
});

test('addresses are added, corrected, made the default and deleted', async ({ server, open }) => {
  const user = await signUp(server);
  await addAddress(server, user, { line1: '1 Old Road' });
  const page = await open(user, '/app/addresses');

  await button(page, 'Add an address').click();
  await fillAddress(page, { zip: '2134' });
  await button(page, 'Save address').click();
  await expect(field(page, 'ZIP code')).toHaveAccessibleDescription(/5 digits/);
  await expectAccessible(page);
  await page.keyboard.press('Escape');
  await button(page, 'Keep editing').click();
  await field(page, 'ZIP code').fill('02134');
  await button(page, 'Save address').click();

  await button(page, 'Edit 12 Elm Street').click();
  await field(page, 'ZIP code').fill('02134-1001');
  await field(page, 'ZIP code').press('Enter');
  await expect(shown(page, /MA 02134-1001/)).toBeVisible();
  await button(page, 'Make default: 12 Elm Street').click();
  await expect(button(page, 'Make default: 1 Old Road')).toBeVisible();
  await button(page, 'Delete 1 Old Road').click();
  await button(page.getByRole('dialog'), 'Delete').click();
  await expect(page.getByText('1 Old Road')).toHaveCount(0);
  expect((await user.call('GET', '/me/addresses')).body.items).toMatchObject([{ postal_code: '02134-1001', is_default: true }]);
});

test('signing out ends the session and leaves nothing on the device; signing in again starts at Home', async ({ server, open }) => {
  const user = await signUp(server, { name: 'Leaving Lee' });
  const page = await open(user, '/app/sell');
  await field(page, 'Title').fill('Half a thought');
  await tab(page, 'Profile').click();
  await expect.poll(() => storedIn(page)).toContain('Leaving Lee');
  const otherTab = await page.context().newPage();
  await otherTab.goto('/app/profile');
  await expect(shown(otherTab, 'Leaving Lee')).toBeVisible();
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();

  await expect(button(page, 'Sign in or create account')).toBeVisible();
  await expect(page.getByText(/You’ve been signed out/)).toBeHidden();
  await expect(button(otherTab, 'Sign in or create account')).toBeVisible();
  await expect.poll(() => storedIn(page)).not.toMatch(new RegExp(`Leaving Lee|Half a thought|${user.token}`));
  expect((await user.call('GET', '/me')).status).toBe(401);
  await signInOnScreen(page, user);
  await expect(tab(page, 'Home')).toHaveAttribute('aria-selected', 'true');
});

test('an ended session returns to Welcome, and the draft is there after signing in', async ({ server, open }) => {
  const user = await signUp(server);
  const page = await open(user, '/app/sell');
  await field(page, 'Title').fill('Half a thought');
  await expect.poll(() => storedIn(page)).toContain('Half a thought');
  // An open app notices by itself, and a reload after that has nothing left to say. So the session ends while it is closed.
  await page.goto('/health');
  await user.call('DELETE', '/auth/session');
  await page.goto('/app/sell');
  await expect(shown(page, /You’ve been signed out/)).toBeVisible();
  await signInOnScreen(page, user);
  await expect(field(page, 'Title')).toHaveValue('Half a thought');
});

test('deleting an account waits for an open order, and gives up credit only when told to', async ({ server, open }) => {
  const [seller, buyer, agent] = [await signUp(server), await signUp(server), await signUp(server)];
  const order = await buyPair(server, buyer, (await listPair(server, seller, { price_cents: 3000, shipping_cents: 600 })).id);
  const page = await open(buyer, '/app/profile');
  await button(page, 'Delete account').click();
  await button(page, 'Delete for good').click();
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText(/order/);

  await server.grantSupport(agent.id);
  await seller.call('POST', `/orders/${order.id}/ship`, { carrier: 'ups', tracking: '1Z5R89390357567127' });
  const claim = await buyer.call('POST', '/claims', {
    order_id: order.id,
    reason: 'not_as_described',
    text: 'Two left shoes',
    photo_ids: [],
  });
  await agent.call('POST', `/support/claims/${claim.body.id}/decision`, { decision: 'credit' });
  await button(page, 'Delete for good').click();
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText(/credit/);

  await page.getByRole('checkbox', { name: 'I give up my $36 of store credit' }).check();
  await button(page, 'Delete for good').click();
  await expect(button(page, 'Sign in or create account')).toBeVisible();
  expect((await buyer.call('GET', '/me')).status).toBe(401);
});
