import { signUp } from '../support/accounts';
import { listPair } from '../support/deals';
import { expect, test } from './support/fixtures';
import { savedSizesOf } from './support/shop';
import { button, expectAccessible, field, shown } from './support/steps';

test('acceptance 2: a parent who saved big kid 4 hears when one is listed, and its seller does not', async ({ server, open }) => {
  const [parent, seller] = await Promise.all([signUp(server), signUp(server)]);
  await seller.call('POST', '/size-alerts', { size_system: 'big_kid', size_value: 4 });
  const page = await open(parent, '/health');
  const connected = page
    .waitForEvent('websocket')
    .then(socket => socket.waitForEvent('framereceived', ({ payload }) => String(payload).startsWith('40')));
  await page.goto('/app/size-alerts');
  await button(page, 'Add a size').click();
  await button(page, /^Size:/).click();
  await button(page, /^Big kid,/).click();
  await page.getByRole('radio', { name: 'Big kid 4', exact: true }).click();
  await button(page, 'Save size').click();
  await expect(page.getByRole('switch', { name: 'Alert for Big kid 4' })).toBeChecked();
  await connected;

  await listPair(server, seller, { title: 'Hoped-for high tops', size_system: 'big_kid', size_value: 4, width: 'wide' });
  await shown(page, /Hoped-for high tops/).click();
  await expect(page.getByRole('heading', { name: 'Hoped-for high tops', level: 2 })).toBeVisible();
  expect((await parent.call('GET', '/notifications')).body.items).toMatchObject([{ kind: 'size_match' }]);
  expect((await seller.call('GET', '/notifications')).body.items).toEqual([]);
});

test('a saved size is switched off, edited with a brand of one’s own, and deleted', async ({ server, open }) => {
  const parent = await signUp(server);
  await parent.call('POST', '/size-alerts', { label: 'Mia', size_system: 'toddler', size_value: 6 });
  const page = await open(parent, '/app/size-alerts');
  await page.getByRole('switch', { name: 'Alert for Mia · Toddler 6' }).click();
  await expect(shown(page, /Alert is off/)).toBeVisible();
  await expectAccessible(page);

  await button(page, /^Edit Mia/).click();
  await page.getByRole('radio', { name: 'Wide' }).click();
  await button(page, /one brand only/).click();
  await button(page, /^Other,/).click();
  await field(page, 'Brand name').fill(' Tiny  Cobbler ');
  await button(page, 'Use this brand').click();
  await button(page, 'Save size').click();
  await expect(shown(page, 'Wide · Tiny Cobbler only · Alert is off')).toBeVisible();
  expect(await savedSizesOf(parent)).toMatchObject([{ label: 'Mia', width: 'wide', brand: 'Tiny Cobbler', enabled: false }]);

  await button(page, /^Delete Mia/).click();
  await button(page, 'Delete').click();
  await expect(shown(page, 'No sizes saved yet')).toBeVisible();
  expect(await savedSizesOf(parent)).toEqual([]);
});

test('denying notifications leaves a banner on Size alerts', async ({ server, open }) => {
  const page = await open(await signUp(server), '/health');
  // Stands in for the browser's prompt, which a test cannot answer.
  await page.addInitScript(() => {
    Object.defineProperty(Notification, 'permission', { get: () => sessionStorage.answer ?? 'default' });
    Notification.requestPermission = async () => (sessionStorage.answer = 'denied');
  });
  await page.goto('/app/size-alerts');
  await button(page, 'Allow notifications').click();
  await expect(shown(page, 'Notifications are off')).toBeVisible();
  await page.reload();
  await expect(shown(page, 'Notifications are off')).toBeVisible();
});
