import sharp from 'sharp';
import { signUp } from '../support/accounts';
import { buyPair, listPair, makeOffer } from '../support/deals';
import { drawPhoto } from '../support/photos';
import { expect, test } from './support/fixtures';
import { addPhoto, describePair, pressDuringUpload, publish } from './support/selling';
import { button, choosePhotos, expectAccessible, field, shown, tab } from './support/steps';

test('acceptance 3: publishing with no photo is blocked, and nothing typed is lost', async ({ server, open }) => {
  const seller = await signUp(server);
  const page = await open(seller, '/app/sell');
  await describePair(page);
  await button(page, 'Publish').click();

  await expect(page.getByRole('alert').filter({ hasText: 'Add at least one photo' })).toBeInViewport();
  await expect(field(page, 'Title')).toHaveValue('Red runners');
  expect((await seller.call('GET', '/me/listings')).body.items).toEqual([]);
  await expectAccessible(page);

  await addPhoto(page);
  await expect(page.getByText('Add at least one photo')).toBeHidden();
  await publish(page);
});

test('a price is read as people type it, or refused with the cause', async ({ server, open }) => {
  const seller = await signUp(server);
  const page = await open(seller, '/app/sell');
  await addPhoto(page);
  await describePair(page);
  await page.getByRole('radio', { name: 'Free' }).click();

  const refusals = { '1,200': /comma/, '12.999': /two digits/, '-5': /negative/, '1e2': /digits only/, '4.99': /from \$5 to \$500/ };
  for (const [typed, cause] of Object.entries(refusals)) {
    await field(page, 'Price').fill(typed);
    await button(page, 'Publish').click();
    await expect(field(page, 'Price')).toHaveAccessibleDescription(cause);
    await expect(field(page, 'Price')).toBeInViewport();
  }
  for (const [typed, total] of Object.entries({ '19.99': '$19.99', '$12.5': '$12.50', ' 12 ': '$12', '12,50': '$12.50' })) {
    await field(page, 'Price').fill(typed);
    await expect(shown(page, `You get ${total}, and keep all of it`)).toBeVisible();
  }

  const id = await publish(page);
  expect((await seller.call('GET', `/listings/${id}`)).body).toMatchObject({ price_cents: 1250, shipping_cents: 0 });
});

test('a large sideways photo with a location is shrunk, turned upright and stripped, and can be made the cover', async ({
  server,
  open,
}) => {
  const seller = await signUp(server);
  const page = await open(seller, '/app/sell');
  const sideways = await sharp(await drawPhoto({ width: 2400, height: 1800 }))
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '42/1 21/1 0/1' } })
    .toBuffer();
  await choosePhotos(page, await drawPhoto({ width: 640, height: 480 }), sideways);
  await button(page, 'Make cover: photo 2').click();
  await describePair(page);

  const { photo_ids } = (await seller.call('GET', `/listings/${await publish(page)}`)).body;
  expect(photo_ids).toHaveLength(2);
  const { width, height, exif, orientation } = await sharp((await server.call('GET', `/media/${photo_ids[0]}`)).body).metadata();
  expect({ width, height, exif, orientation }).toEqual({ width: 1200, height: 1600 });
});

test('a ninth photo, and a file that is no photo, are left out with the reason', async ({ server, open }) => {
  const page = await open(await signUp(server), '/app/sell');
  await choosePhotos(page, Buffer.from('not a picture'));
  await expect(shown(page, /couldn’t be read as a photo/)).toBeVisible();

  await choosePhotos(page, ...Array(9).fill(await drawPhoto({ width: 200, height: 200 })));
  await expect(shown(page, /room for 8 photos/)).toBeVisible();
  await expect(button(page, /^Remove photo/)).toHaveCount(8);
  await expect(button(page, 'Choose photos')).toBeHidden();
});

test('a failed upload keeps the form and offers a retry, and Publish waits for a slow one', async ({ server, open }) => {
  const page = await open(await signUp(server), '/app/sell');
  await describePair(page);
  await page.route('**/media?*', route => route.abort(), { times: 1 });
  await addPhoto(page);
  await expect(shown(page, 'A photo didn’t upload')).toBeVisible();
  await button(page, 'Publish').click();
  await expect(shown(page, /Retry or remove the photo/)).toBeVisible();

  await pressDuringUpload(page, 'Publish', () => button(page, 'Retry upload').click());
  await expect(page).toHaveURL(/\/l\//);
});

test('a draft survives a reload, and a publish whose answer is lost makes one pair', async ({ server, open }) => {
  const seller = await signUp(server);
  const page = await open(seller, '/app/sell');
  await addPhoto(page);
  await describePair(page);
  await expect(page.getByText('Cover', { exact: true })).toBeVisible();
  await page.reload();
  await expect(field(page, 'Title')).toHaveValue('Red runners');
  await expect(button(page, 'Size: Toddler 8')).toBeVisible();

  await page.route('**/listings', route => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Publish').click();
  await expect(shown(page, /couldn’t reach Outgrown/)).toBeVisible();
  await publish(page);
  expect((await seller.call('GET', '/me/listings')).body.items).toHaveLength(1);

  await button(page, /Your pair is listed/).click();
  await expect(field(page, 'Title')).toHaveValue('');
  await field(page, 'Title').fill('Second thoughts');
  await button(page, 'Start over').click();
  await button(page.getByRole('dialog'), 'Start over').click();
  await expect(field(page, 'Title')).toHaveValue('');
});

test('offline, publishing is refused at once and not sent later', async ({ server, open }) => {
  const seller = await signUp(server);
  const page = await open(seller, '/app/sell');
  await addPhoto(page);
  await describePair(page);
  await expect(page.getByText('Cover', { exact: true })).toBeVisible();

  await page.context().setOffline(true);
  await expect(shown(page, /This is what was last loaded/)).toBeVisible();
  await button(page, 'Publish').click();
  await expect(shown(page, /nothing was sent/)).toBeVisible();
  await page.context().setOffline(false);
  await expect(page.getByText(/This is what was last loaded/)).toHaveCount(0);
  expect((await seller.call('GET', '/me/listings')).body.items).toEqual([]);
  await publish(page);
});

test('a seller edits a pair, sets private thresholds, removes it and lists it again', async ({ server, open }) => {
  const seller = await signUp(server);
  const pair = await listPair(server, seller, { title: 'Yellow wellies', price_cents: 4000 });
  const page = await open(seller);
  await tab(page, 'Profile').click();
  await button(page, 'My listings').click();
  await button(page, 'Edit Yellow wellies').click();

  await field(page, 'Price').fill('35');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await page.getByRole('switch', { name: 'Answer offers for me' }).click();
  await field(page, 'Accept offers of at least').fill('36');
  await button(page, 'Save changes').click();
  await expect(field(page, 'Accept offers of at least')).toHaveAccessibleDescription(/above your price/);
  await field(page, 'Accept offers of at least').fill('30');
  await field(page, 'Decline offers below').fill('22.50');
  await button(page, 'Save changes').click();
  await expect(shown(page, /^\$35$/)).toBeVisible();
  const changed = { price_cents: 3500, auto_accept_cents: 3000, auto_decline_below_cents: 2250 };
  expect((await seller.call('GET', `/listings/${pair.id}`)).body).toMatchObject(changed);
  await expectAccessible(page);

  await button(page, 'Remove Yellow wellies').click();
  await button(page.getByRole('dialog'), 'Remove').click();
  await button(page, 'List again: Yellow wellies').click();
  await expect(field(page, 'Price')).toHaveValue('35');
  const copy = await publish(page);
  expect(copy).not.toBe(pair.id);
  expect((await seller.call('GET', `/listings/${copy}`)).body).toMatchObject({ ...changed, status: 'active', photo_ids: pair.photo_ids });
});

test('the form says what such pairs have sold for', async ({ ownServer, open }) => {
  const server = await ownServer();
  const [seller, buyer] = [await signUp(server), await signUp(server)];
  for (const price_cents of [2000, 2200, 2400, 2600, 2800])
    await buyPair(server, buyer, (await listPair(server, seller, { price_cents })).id);
  const page = await open(seller, '/app/sell', { on: server });
  await describePair(page);
  await expect(shown(page, /usually sell for \$22 to \$26/)).toBeVisible();
});

test('My listings shows open offers, narrows by state, and leads from a sale to its order', async ({ server, open }) => {
  const [seller, buyer] = [await signUp(server), await signUp(server)];
  await makeOffer(server, buyer, (await listPair(server, seller, { title: 'Much wanted' })).id, 2000);
  const order = await buyPair(server, buyer, (await listPair(server, seller, { title: 'Long gone' })).id);
  const page = await open(seller, '/app/listings');
  await expect(button(page, /^Much wanted/)).toContainText('1 open offer');
  await button(page, 'Edit Much wanted').click();
  await expect(shown(page, /This pair has open offers/)).toBeVisible();
  await button(page, 'Back').click();

  await page.getByRole('radio', { name: 'Removed' }).click();
  await expect(shown(page, 'No removed pairs')).toBeVisible();
  await page.getByRole('radio', { name: 'Sold' }).click();
  await button(page, 'See the order: Long gone').waitFor();
  await expect(button(page, /^Much wanted/)).toBeHidden();
  await button(page, 'See the order: Long gone').click();
  await expect(page).toHaveURL(`/app/orders/${order.id}`);
});

test('a draft that has outlived its photos says so and keeps the rest, whether it was left open or closed', async ({ ownServer, open }) => {
  const server = await ownServer();
  const page = await open(await signUp(server), '/app/sell', { on: server });
  await describePair(page);

  for (const comeBack of [() => button(page, 'Publish').click(), () => page.reload()]) {
    await addPhoto(page);
    await expect(page.getByText('Cover', { exact: true })).toBeVisible();
    await server.advanceClock({ days: 3 });
    await server.runBackground();
    await comeBack();
    await expect(shown(page, /a photo has expired/)).toBeVisible();
    await expect(button(page, /^Remove photo/)).toHaveCount(0);
  }
  await addPhoto(page);
  await publish(page);
});

test('an edit opened by its address ends on the changed pair', async ({ server, open }) => {
  const seller = await signUp(server);
  const page = await open(seller, `/app/listings/${(await listPair(server, seller)).id}/edit`);
  await field(page, 'Title').fill('Better named');
  await button(page, 'Save changes').click();
  await expect(page.getByRole('heading', { name: 'Better named', level: 2 })).toBeVisible();
});
