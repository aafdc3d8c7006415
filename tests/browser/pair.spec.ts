import { randomUUID } from 'node:crypto';
import { signUp } from '../support/accounts';
import { buyPair, listPair } from '../support/deals';
import { uploadPhoto } from '../support/photos';
import { expect, test } from './support/fixtures';
import { card, tick } from './support/shop';
import { button, expectAccessible, shown, signInOnScreen } from './support/steps';

const SIZE = { size_system: 'little_kid', size_value: 1 } as const;

test('a listing shows the pair, whom it fits, its seller, its protection and more in its size', async ({ server, open }) => {
  const [seller, parent] = await Promise.all([signUp(server, { name: 'Priya' }), signUp(server)]);
  const title = '<b>"x"</b> 100% & _';
  await listPair(server, seller, { ...SIZE, title: 'Its neighbour' });
  const pair = await listPair(server, seller, { ...SIZE, title, width: 'wide', description: 'Worn to one wedding.' });
  await parent.call('POST', '/size-alerts', { label: 'Mia', ...SIZE });
  await parent.call('POST', '/size-alerts', { label: 'Ada', ...SIZE, width: 'regular' });
  await parent.call('POST', '/size-alerts', { label: 'Theo', ...SIZE, size_value: 13.5 });

  const page = await open(parent, `/l/${pair.id}`);
  await expect(page.getByRole('heading', { name: title, level: 2 })).toBeVisible();
  const facts = ['Nike', 'Little kid 1 · Wide', 'About EU 32 · UK 13.5', /^Fits Mia$/, 'Next size for Theo', '+ $6 shipping · $36 in all'];
  for (const words of [...facts, 'Light scuffs', 'Worn to one wedding.', 'Listed by Priya', 'No ratings yet', 'Buyer protection included'])
    await expect(shown(page, words)).toBeVisible();
  await expectAccessible(page);

  await card(page, 'Its neighbour').click();
  await expect(page.getByRole('heading', { name: 'Its neighbour', level: 2 })).toBeVisible();
  await button(page, 'See all in little kid 1').click();
  await expect(button(page, 'Remove Little kid 1')).toBeVisible();
});

test('photos change by a swipe or the arrows, and open to full screen', async ({ server, open }) => {
  const seller = await signUp(server);
  const photo_ids = await Promise.all([1, 2, 3].map(() => uploadPhoto(server, seller)));
  const page = await open(await signUp(server), `/l/${(await listPair(server, seller, { photo_ids })).id}`);

  // The next photo is there once the carousel's code has come.
  await page.getByLabel('Enlarge photo 2 of 3').waitFor({ state: 'attached' });
  await button(page, 'Enlarge photo 1 of 3').hover({ position: { x: 360, y: 100 } });
  await page.mouse.down();
  await page.mouse.move(30, 160, { steps: 12 });
  await page.mouse.up();
  await expect(shown(page, '2 / 3')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();

  await button(page, 'Enlarge photo 2 of 3').click();
  const viewer = page.getByRole('dialog', { name: 'Photos' });
  await button(viewer, 'Next photo').click();
  await expect(viewer.getByRole('img', { name: 'Blue sneakers, photo 3 of 3' })).toBeInViewport({ ratio: 0.9 });
  await button(viewer, 'Close').click();
  await expect(button(page, 'Enlarge photo 3 of 3')).toBeInViewport({ ratio: 0.9 });
});

test('a full-screen photo zooms by a pinch, a double tap or the button, and a drag then moves about in it', async ({ server, open }) => {
  const seller = await signUp(server);
  const photo_ids = await Promise.all([1, 2].map(() => uploadPhoto(server, seller)));
  const page = await open(await signUp(server), `/l/${(await listPair(server, seller, { photo_ids })).id}`, { hasTouch: true });
  await page.getByLabel('Enlarge photo 2 of 2').waitFor({ state: 'attached' });
  await button(page, 'Enlarge photo 1 of 2').click();
  const viewer = page.getByRole('dialog', { name: 'Photos' });
  const photo = viewer.getByRole('img', { name: /photo 1 of 2/ });
  const measure = (side: 'width' | 'x') => expect.poll(async () => Math.round((await photo.boundingBox())![side]) + 0);
  const screen = await page.context().newCDPSession(page);
  const touch = async (fingersAt: (step: number) => number[]) => {
    for (let step = 0; step <= 10; step++) {
      const touchPoints = fingersAt(step).map((x, id) => ({ id, x, y: 420 }));
      await screen.send('Input.dispatchTouchEvent', { type: step === 0 ? 'touchStart' : 'touchMove', touchPoints });
    }
    await screen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  };

  await button(viewer, 'Zoom in').click();
  await measure('width').toBe(390 * 2.5);
  await touch(step => [380 - 37 * step]);
  await measure('x').toBe(390 - 390 * 2.5);
  await expect(shown(viewer, '1 / 2')).toBeVisible();
  await page.mouse.dblclick(200, 420);
  await measure('width').toBe(390);

  await touch(step => [170 - 12 * step, 220 + 12 * step]);
  await measure('width').toBeGreaterThan(600);
  await button(viewer, 'Zoom out').click();
  await measure('width').toBe(390);
  await touch(step => [380 - 37 * step]);
  await expect(shown(viewer, '2 / 2')).toBeVisible();
});

test('a pair opened from its card shows at once, and can be bought when the rest has come', async ({ server, open }) => {
  const pair = await listPair(server, await signUp(server), { title: 'Quick to open', description: 'Slow to read.' });
  const page = await open(await signUp(server));
  const held = new Promise<() => Promise<void>>(hold => page.route(`**/listings/${pair.id}`, route => hold(() => route.continue())));
  await card(page, 'Quick to open').click();
  await expect(page.getByRole('heading', { name: 'Quick to open', level: 2 })).toBeVisible();
  await expect(button(page, 'Buy now')).toBeHidden();

  await (
    await held
  )();
  await page.unrouteAll();
  await expect(shown(page, 'Slow to read.')).toBeVisible();
  await expect(button(page, 'Buy now')).toBeVisible();
});

test('acceptance 11: a shared link opens that pair, after sign-in if need be, and Back goes Home', async ({ server, open }) => {
  const pair = await listPair(server, await signUp(server), { title: 'Worth a look' });
  const sender = await open(await signUp(server), `/l/${pair.id}`, { permissions: ['clipboard-read', 'clipboard-write'] });
  await button(sender, 'Share').click();
  await expect(shown(sender, /Link copied/)).toBeVisible();
  const link = await sender.evaluate(() => navigator.clipboard.readText());
  expect(link).toBe(`${server.url}/l/${pair.id}`);

  const friend = await open(null, link);
  await signInOnScreen(friend, await signUp(server));
  await expect(friend.getByRole('heading', { name: 'Worth a look', level: 2 })).toBeVisible();
  await button(friend, 'Back').click();
  await expect(friend.getByRole('heading', { name: 'Outgrown' })).toBeVisible();
});

test('a seller gets Edit and Remove, and a removed pair is no longer available, even from the cache', async ({ server, open }) => {
  const seller = await signUp(server);
  const pair = await listPair(server, seller, { title: 'Soon gone' });
  const visitor = await open(await signUp(server), `/l/${pair.id}`);
  await expect.poll(() => visitor.evaluate(() => localStorage.getItem('outgrown.reads'))).toContain('"standing"');

  const page = await open(seller, `/l/${pair.id}`);
  await expect(button(page, 'Edit')).toBeVisible();
  await expect(button(page, 'Buy now').or(tick(page, 'Save this pair'))).toBeHidden();
  await button(page, 'Remove').click();
  await button(page.getByRole('dialog'), 'Remove').click();
  await expect(page.getByRole('heading', { name: 'Outgrown' })).toBeVisible();
  await expect(shown(page, /list it again from My listings/)).toBeVisible();
  await expect(card(page, 'Soon gone')).toBeHidden();

  await visitor.reload();
  await expect(shown(visitor, 'No longer available')).toBeVisible();
  for (const id of [randomUUID(), 'cut-short']) {
    await visitor.goto(`/l/${id}`);
    await expect(shown(visitor, /doesn’t lead to a pair/)).toBeVisible();
  }
  await button(visitor, 'Browse pairs').click();
  await expect(visitor.getByRole('heading', { name: 'Outgrown' })).toBeVisible();
});

test('Saved pairs marks one that has sold, and taking a heart off can be undone', async ({ server, open }) => {
  const [seller, parent] = await Promise.all([signUp(server), signUp(server)]);
  const pair = await listPair(server, seller, { title: 'Dream boots' });
  const page = await open(parent, '/app/saved');
  await expect(shown(page, 'No saved pairs yet')).toBeVisible();

  await page.goto(`/l/${pair.id}`);
  await Promise.all([page.waitForResponse(`**/saves/${pair.id}`), tick(page, 'Save this pair').click()]);
  await page.goto('/app/saved');
  await tick(page, 'Save Dream boots').click();
  await expect(shown(page, 'No saved pairs yet')).toBeVisible();
  await shown(page, /Tap to undo/).click();
  await expect(card(page, 'Dream boots')).toBeVisible();

  await buyPair(server, await signUp(server), pair.id);
  await page.reload();
  await expect(card(page, 'Dream boots')).toContainText('Sold');
  await expectAccessible(page);
  await card(page, 'Dream boots').click();
  await expect(shown(page, /^Sold$/)).toBeVisible();
  await expect(button(page, 'Buy now')).toBeHidden();
});
