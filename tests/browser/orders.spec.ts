import type { Page } from '@playwright/test';
import { signUp } from '../support/accounts';
import { PARCEL, sale } from '../support/orders';
import { expect, test } from './support/fixtures';
import { button, expectAccessible, field, shown, tab } from './support/steps';

const radio = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });

test('a seller ships, and the buyer follows, receives, releases the payment and rates', async ({ server, open }) => {
  const { id, buyer, seller, read } = await sale(server);
  const buying = await open(buyer, `/app/orders/${id}`);
  await expect(shown(buying, 'Waiting for the seller to ship')).toBeVisible();

  const selling = await open(seller, '/app/orders', { permissions: ['clipboard-read', 'clipboard-write'] });
  await tab(selling, 'Buying').click();
  await expect(shown(selling, 'Nothing bought yet')).toBeVisible();
  await tab(selling, 'Selling, 1').click();
  await expect(shown(selling, /^Ship by /)).toBeVisible();
  await expectAccessible(selling);
  await button(selling, /Blue sneakers/).click();
  await expect(shown(selling, 'Boston, MA 02134')).toBeVisible();
  await expect(shown(selling, 'Don’t mail real shoes')).toBeVisible();
  await expectAccessible(selling);

  await button(selling, 'Copy address').click();
  await expect.poll(() => selling.evaluate(() => navigator.clipboard.readText())).toBe('Ann Lee\n12 Elm Street\nBoston, MA 02134');

  await button(selling, 'Add tracking').click();
  await field(selling, 'Tracking number').fill('will ship monday');
  await button(selling, 'Mark as shipped').click();
  await expect(shown(selling, 'Choose the carrier')).toBeVisible();
  await expect(shown(selling, 'at least 6 digits')).toBeVisible();
  await radio(selling, 'USPS').click();
  await field(selling, 'Tracking number').fill(' 9400 1112 0108 0805 4830 16 ');
  await button(selling, 'Mark as shipped').click();
  await expect(shown(selling, 'On its way to the buyer')).toBeVisible();

  await expect(shown(buying, PARCEL.tracking)).toBeVisible();
  await buying.evaluate(() => {
    // The carrier's site is never opened: the address is caught on its way out.
    window.open = url => {
      document.title = String(url);
      return null;
    };
  });
  await buying.getByRole('link', { name: 'Track with USPS' }).click();
  await expect(buying).toHaveTitle(new RegExp(`usps\\.com/.*${PARCEL.tracking}$`));

  await button(buying, 'Confirm received').click();
  await button(buying, 'Yes, it’s here').click();
  await expect(shown(buying, 'You can report a problem until')).toBeVisible();
  await button(buying, 'All good, release payment').click();
  await button(buying, 'Not yet').click();
  expect((await read()).status).toBe('delivered');
  await button(buying, 'All good, release payment').click();
  await button(buying, 'Release $36').click();

  await radio(buying, '4 stars').click();
  await expectAccessible(buying);
  await button(buying, 'Send rating').click();
  await expect(shown(buying, 'Your rating')).toBeVisible();
  await expect(selling.getByRole('img', { name: '4 stars' })).toBeVisible();
  await expect(selling.getByText('Elm Street')).toHaveCount(0);
});

test('a seller corrects the tracking, and confirms a number that is not recognised', async ({ server, open }) => {
  const { id, seller, read } = await sale(server, 'shipped');
  const page = await open(seller, `/app/orders/${id}`);
  await button(page, 'Correct tracking').click();
  await field(page, 'Tracking number').fill('1z5r89390357567127');
  await button(page, 'Save tracking').click();
  await expect(shown(page, 'That looks like a UPS number')).toBeVisible();

  await radio(page, 'UPS').click();
  await field(page, 'Tracking number').fill('1z5r89390357567120');
  await button(page, 'Save tracking').click();
  await expect(shown(page, 'Check it for a typo')).toBeVisible();
  await button(page, 'It’s right, use this number').click();
  await expect(shown(page, 'Track with UPS')).toBeVisible();
  expect(await read()).toMatchObject({ carrier: 'ups', tracking: '1Z5R89390357567120' });
});

test('a seller cancels and can list the pair again, and the buyer sees the refund', async ({ server, open }) => {
  const { id, buyer, seller } = await sale(server, 'paid', { pair: { description: 'Worn twice' } });
  const page = await open(seller, `/app/orders/${id}`);
  await button(page, 'Cancel order').click();
  await button(page, 'Cancel and refund').click();
  await button(page, 'List it again').click();
  await expect(field(page, 'Title')).toHaveValue('Blue sneakers');

  await server.runBackground();
  const buying = await open(buyer, `/app/orders/${id}`);
  await expect(shown(buying, 'Refunded to your card')).toBeVisible();
  await button(buying, 'See the listing as it was bought').click();
  await expect(shown(buying, 'Worn twice')).toBeVisible();
  await button(buying, 'Close').click();
  await button(buying, 'See more in toddler 8').click();
  await expect(buying).toHaveURL(/size=toddler/);
});

test('acceptance 10: a seller adds payout details and is sent exactly $36.00', async ({ server, open }) => {
  const { id, seller } = await sale(server, 'completed');
  const page = await open(seller, `/app/orders/${id}`);
  await button(page, 'Add payout details').click();
  await expect(button(page, /^\$36\.00.*Owed$/)).toBeVisible();
  await expect(shown(page, 'Don’t mail real shoes')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Add payout account').click();
  await field(page, 'Account holder’s name').fill('021000021');
  await button(page, 'Save').click();
  await expect(shown(page, 'never a bank or card number')).toBeVisible();
  await field(page, 'Account holder’s name').fill('Sam Ortiz');
  await button(page, 'Save').click();
  await button(page, /^\$36\.00.*Sent$/).click();
  await expect(shown(page, 'Payout sent')).toBeVisible();
});

test('acceptance 8: five days without tracking refund the buyer, and tracking typed too late is refused', async ({ ownServer, open }) => {
  const on = await ownServer();
  const { id, buyer, seller } = await sale(on);
  const buying = await open(buyer, `/app/orders/${id}`, { on });
  const selling = await open(seller, `/app/orders/${id}`, { on });
  await button(selling, 'Add tracking').click();
  await radio(selling, 'USPS').click();
  await field(selling, 'Tracking number').fill(PARCEL.tracking);

  await on.advanceClock({ days: 5 });
  await button(selling, 'Mark as shipped').click();
  await expect(selling.getByRole('dialog').getByText('This order was refunded to the buyer.')).toBeVisible();
  await expect(field(selling, 'Tracking number')).toHaveValue(PARCEL.tracking);
  await expect(shown(buying, 'You’ve been refunded')).toBeVisible();
  await expect(shown(buying, 'Not shipped in time')).toBeVisible();
  await selling.goto('/app/payouts');
  await expect(shown(selling, 'No payouts yet')).toBeVisible();
});

test('offline, a step is refused with a retry message; a stranger finds no order', async ({ server, open }) => {
  const { id, buyer, read } = await sale(server, 'shipped');
  const page = await open(buyer, `/app/orders/${id}`);
  await button(page, 'Confirm received').click();
  await page.context().setOffline(true);
  await button(page, 'Yes, it’s here').click();
  await expect(page.getByRole('dialog').getByText(/try again/)).toBeVisible();
  expect((await read()).status).toBe('shipped');

  await expect(shown(await open(await signUp(server), `/app/orders/${id}`), /couldn.t find that order/)).toBeVisible();
});
