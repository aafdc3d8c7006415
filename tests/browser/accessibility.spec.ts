import type { Page } from '@playwright/test';
import { signUp } from '../support/accounts';
import { buyPair, makeOffer } from '../support/deals';
import { spawnServer } from '../support/spawnServer';
import { fillMarket, type BusyMarket } from './support/busyMarket';
import { listening, pairOnSale } from './support/dealing';
import { expect, test as base } from './support/fixtures';
import { layoutFaults, watchActivity } from './support/inspection';
import { axeFaults, button, field } from './support/steps';
import { CLOSE, TOUR, type Step, type Walk } from './support/tour';

const SMALL_PHONE = { width: 360, height: 640 };

const test = base.extend<object, { market: BusyMarket }>({
  market: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const server = await spawnServer();
      await use(await fillMarket(server));
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
});

test.describe.configure({ mode: 'parallel', timeout: 300_000 });

async function take(page: Page, step: Step) {
  const sheet = page.getByRole('dialog');
  const front = (await sheet.count()) > 0 ? sheet.last() : page;
  if (step === CLOSE) return button(front, /^(Close|Back)$/).click();
  if (typeof step === 'object' && 'field' in step) {
    await front.getByLabel(step.field, { exact: true }).filter({ visible: true }).fill(step.text);
    return step.brings && front.getByText(step.brings).waitFor();
  }
  const roles = ['button', 'checkbox', 'radio', 'switch', 'tab'] as const;
  const named = roles.map(role => front.getByRole(role, { name: step, exact: true })).reduce((one, other) => one.or(other));
  await named.first().click();
}

/** Gives what `inspect` finds at each stop, with the way there. */
async function walk(page: Page, { visits }: Walk, inspect: () => Promise<string[]>) {
  const settled = watchActivity(page);
  const found: string[] = [];
  for (const [path, ...steps] of visits) {
    for (const step of [undefined, ...steps]) {
      await (step ? take(page, step) : page.goto(path));
      await settled();
      if (step === CLOSE) continue;
      const stop = `${path.slice(0, 24)} > ${typeof step === 'object' && 'field' in step ? step.field : (step ?? '')}`;
      let faults = await inspect();
      // A still page may yet change, as when a button wakes after a pause. A real fault stays.
      for (let look = 0; look < 2 && faults.length > 0; look++) faults = await settled().then(inspect);
      found.push(...faults.map(fault => `${stop} > ${fault}`));
    }
  }
  return found;
}

for (const [part, plan] of Object.entries(TOUR)) {
  test(`${part}: axe finds nothing serious in light or dark, and every control has a role, a label and a target`, async ({
    market,
    open,
  }) => {
    const page = await open(plan(market).who, '/health', { on: market.server, viewport: SMALL_PHONE });
    const found = await walk(page, plan(market), async () => {
      const light = [...(await layoutFaults(page)), ...(await axeFaults(page))];
      await page.emulateMedia({ colorScheme: 'dark' });
      const dark = await axeFaults(page, ['color-contrast']);
      await page.emulateMedia({ colorScheme: 'light' });
      return [...light, ...dark.map(fault => `dark > ${fault}`)];
    });
    expect(found).toEqual([]);
  });

  test(`${part}: with text doubled, nothing is clipped, overlapped or out of reach`, async ({ market, open }) => {
    const page = await open(plan(market).who, '/health', {
      on: market.server,
      viewport: SMALL_PHONE,
      colorScheme: 'dark',
      doubledText: true,
    });
    expect(await walk(page, plan(market), () => layoutFaults(page))).toEqual([]);
    const sizes = await page.locator('[dir=auto], p').evaluateAll(texts => texts.map(text => getComputedStyle(text).fontSize));
    expect(sizes).toContain('32px');
  });
}

async function expectSound(page: Page, words: string) {
  const settled = watchActivity(page);
  await expect(page.getByRole('dialog')).toContainText(words);
  await expect(page.getByRole('alert').filter({ has: page.getByRole('button') })).toHaveCount(0);
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await settled();
    expect([...(await layoutFaults(page)), ...(await axeFaults(page))]).toEqual([]);
  }
}

test('the sheets that only another person’s move brings up pass the same checks', async ({ server, open }) => {
  const { buyer, seller, pair } = await pairOnSale(server);
  const offer = await makeOffer(server, buyer, pair.id, 3000);
  const options = { viewport: SMALL_PHONE, doubledText: true };
  const selling = await listening(open(seller, `/app/offers/${offer.id}`, options));
  await button(selling, /^Accept/).click();
  await buyer.call('POST', `/offers/${offer.id}/withdraw`);
  await expectSound(selling, 'took this offer back');

  const offering = await open(await signUp(server), `/l/${pair.id}`, options);
  await button(offering, 'Make offer').click();
  await field(offering, 'Your offer').fill('30');
  await buyPair(server, buyer, pair.id);
  await button(offering, 'Send offer').click();
  await expectSound(offering, 'This pair was just sold');
});
