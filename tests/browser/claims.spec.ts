import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { signUp } from '../support/accounts';
import { creditOf, decide, earnCredit, sale, signUpAgent } from '../support/orders';
import { drawPhoto } from '../support/photos';
import { expect, test } from './support/fixtures';
import { addPhoto, pressDuringUpload } from './support/selling';
import { button, choosePhotos, expectAccessible, field, shown, signInOnScreen } from './support/steps';

const DESK = { viewport: { width: 1280, height: 900 } };
const choice = (page: Page, name: RegExp) => page.getByRole('radio', { name });

async function expectPhoto(page: Page, name: string) {
  await button(page, name).click();
  await expect(page.getByRole('dialog').getByRole('img', { name })).not.toHaveJSProperty('naturalWidth', 0);
  await button(page, 'Close').click();
}

test('acceptance 9: a buyer reports a pair with photos, support picks credit, and the credit rises', async ({ server, open }) => {
  const mark = randomUUID().slice(0, 8);
  const title = `<b>"x"</b> 100% & _ ${mark}`;
  const { id, buyer, seller } = await sale(server, 'delivered', { pair: { title } });
  const page = await open(buyer, `/app/orders/${id}`);
  await button(page, 'Report a problem').click();
  await choice(page, /not as described/).click();
  await button(page, 'Send to support').click();
  await expect(shown(page, 'Tell us what is different')).toBeInViewport();
  await field(page, 'What happened?').fill('The <i>left</i> sole is split');
  await choosePhotos(page, await drawPhoto(), await drawPhoto());
  await expect(button(page, 'Remove photo 2')).toBeVisible();
  await expectAccessible(page);

  const staying = page.waitForEvent('dialog').then(question => question.dismiss());
  await Promise.all([staying, page.evaluate(() => location.reload())]);
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await button(page, 'Send to support').click();
  await expect(shown(page, 'Support is looking into it')).toBeVisible();
  await expectPhoto(await open(seller, `/app/orders/${id}`), 'Claim photo 2');

  const desk = await open(await signUpAgent(server), '/support', DESK);
  await expect(shown(desk, title)).toBeVisible();
  await expectAccessible(desk);
  await button(desk, new RegExp(mark)).click();
  await expect(shown(desk, 'The <i>left</i> sole is split')).toBeVisible();
  await expectPhoto(desk, 'Claim photo 1');
  await expectPhoto(desk, 'Listing photo 1');
  await expectAccessible(desk);
  await choice(desk, /\$36 to Ann’s credit\. Nothing to Sam/).click();
  await button(desk, 'Decide claim').click();
  await button(desk, 'Give the buyer credit').click();
  await expect(shown(desk, 'Open claims, oldest first')).toBeVisible();
  await expect(desk.getByText(title)).toHaveCount(0);

  await expect(shown(page, 'You’ve been given credit')).toBeVisible();
  expect(await creditOf(buyer)).toBe(3600);
});

test('a claim that is sent while its photo uploads goes by itself, with the photo', async ({ server, open }) => {
  const { id, buyer } = await sale(server, 'shipped');
  const page = await open(buyer, `/app/orders/${id}/claim`);
  await choice(page, /never arrived/).click();
  await pressDuringUpload(page, 'Send to support', () => addPhoto(page));
  await expectPhoto(page, 'Claim photo 1');
});

test('support sees how a refund splits between card and credit, and refunds', async ({ server, open }) => {
  const buyer = await signUp(server, { name: 'Ann' });
  await earnCredit(server, buyer, 1000);
  const { read, claim } = await sale(server, 'delivered', { buyer });
  const desk = await open(await signUpAgent(server), `/support#${(await claim()).id}`, DESK);
  await choice(desk, /\$26 to Ann’s card\. \$10 to Ann’s credit/).click();
  await button(desk, 'Decide claim').click();
  await button(desk, 'Refund the buyer').click();
  await expect(shown(desk, 'Claim decided')).toBeVisible();
  expect((await read()).status).toBe('refunded');
});

test('the console shows a new claim, and another agent’s decision, without being asked', async ({ server, open }) => {
  const title = `Boots ${randomUUID().slice(0, 8)}`;
  const { claim } = await sale(server, 'delivered', { pair: { title } });
  const desk = await open(await signUpAgent(server), '/health', DESK);
  await desk.clock.install();
  await Promise.all([desk.waitForResponse(/support\/claims/), desk.goto('/support')]);

  const filed = await claim();
  await desk.clock.fastForward(10_000);
  await button(desk, new RegExp(title)).click();
  await expect(button(desk, 'Decide claim')).toBeVisible();

  await decide(await signUpAgent(server), filed, 'refund');
  await desk.clock.fastForward(10_000);
  await expect(shown(desk, 'This claim has been decided: Refunded.')).toBeVisible();
});

test('a rejection asks for a note and proof of delivery, and the buyer reads the note', async ({ server, open }) => {
  const { id, buyer, claim } = await sale(server, 'shipped');
  const desk = await open(await signUpAgent(server), `/support#${(await claim({ reason: 'not_shipped' })).id}`, DESK);
  await choice(desk, /Reject the claim/).click();
  await button(desk, 'Decide claim').click();
  await expect(shown(desk, 'A rejection needs a note')).toBeVisible();
  await expect(shown(desk, 'Confirm that the carrier shows delivery')).toBeVisible();
  await field(desk, 'Note').fill('It was left at the front desk');
  await desk.getByRole('checkbox', { name: /shows this parcel delivered/ }).click();
  await button(desk, 'Decide claim').click();
  await button(desk, 'Reject the claim').click();
  await expect(shown(desk, 'Claim decided')).toBeVisible();

  const page = await open(buyer, `/app/orders/${id}/claim`);
  await button(page, 'See the order').click();
  await expect(shown(page, 'It was left at the front desk')).toBeVisible();
});

test('the console signs in, shows the account id until it is granted, and keeps an agent off their own order', async ({ server, open }) => {
  const { buyer, claim } = await sale(server, 'shipped');
  const filed = await claim();
  const desk = await open(null, `/support#${filed.id}`, DESK);
  await signInOnScreen(desk, buyer);
  await expect(shown(desk, 'This account isn’t a support agent')).toBeVisible();
  await expect(shown(desk, buyer.id)).toBeVisible();

  await server.grantSupport(buyer.id);
  await button(desk, 'Check again').click();
  await expect(shown(desk, 'another agent must decide it')).toBeVisible();
  await expect(button(desk, 'Decide claim')).toHaveCount(0);
  await button(desk, 'Back').click();
  await button(desk, 'Sign out').click();
  await expect(button(desk, 'Sign in or create account')).toBeVisible();
});
