import { signUp } from '../support/accounts';
import { expect } from './support/fixtures';
import { card, expectPairs, savedSizesOf, test, tick, titlesOnPage } from './support/shop';
import { button, expectAccessible, field, shown, tab } from './support/steps';

const TODDLER_8 = ['Puddle jumpers', 'Trail runners', 'Court classics'];
const MIA = { label: 'Mia', size_system: 'toddler', size_value: 8 } as const;

test('acceptance 1: an empty marketplace says so on Home, and offers to set an alert', async ({ ownServer, open }) => {
  const server = await ownServer();
  const parent = await signUp(server);
  const page = await open(parent, '/', { on: server });
  await expect(shown(page, 'No pairs match yet — set an alert')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Set an alert').click();
  await button(page, 'Save size').click();
  await expect(page.getByRole('alert').filter({ hasText: 'Choose a size' })).toBeVisible();
  await button(page, /^Size:/).click();
  await button(page.getByRole('dialog', { name: 'Choose a size' }), /^Big kid,/).click();
  await page.getByRole('radio', { name: 'Big kid 4', exact: true }).click();
  await button(page, 'Save size').click();
  await expect(tick(page, 'Big kid 4')).toBeVisible();
  expect(await savedSizesOf(parent)).toMatchObject([{ size_system: 'big_kid', size_value: 4, width: 'any', enabled: true }]);
});

test('the ladder opens a group to its sizes in order of length, and takes several across groups', async ({ visit }) => {
  const { page } = await visit();
  await button(page, 'Little kid, 4 to 8 years, 2 pairs').click();
  const ladder = page.getByRole('dialog');
  const sizes = [10.5, 11, 11.5, 12, 12.5, 13, 13.5, 1, 1.5, 2, 2.5, 3];
  await expect(ladder.getByRole('checkbox')).toHaveText(sizes.map((size, index) => `${size}${index < 2 ? '1 pair' : '0 pairs'}`));
  await expectAccessible(page);

  await tick(page, 'Little kid 11, 1 pair').click();
  await button(ladder, /^Toddler,/).click();
  await tick(page, 'Toddler 8, 3 pairs').click();
  await button(page, 'Show 4 pairs').click();
  await expectPairs(page, ['Twinkle toes', ...TODDLER_8]);
  await expectAccessible(page);
});

test('a wide screen keeps the ladder beside the grid, and columns follow the width', async ({ visit }) => {
  const { page } = await visit('/', { width: 1280 });
  await tick(page, 'Toddler 8, 3 pairs').click();
  await expectPairs(page, TODDLER_8);
  await expectAccessible(page);
  await button(page, 'Clear all').click();
  await button(page, 'Not sure? Find the size').click();
  await field(page, 'Foot length in inches').fill('6');
  await expectAccessible(page);
  await button(page, 'Close').click();

  const columns = () =>
    page.getByRole('link').evaluateAll(cards => new Set(cards.map(link => Math.round(link.getBoundingClientRect().left))).size);
  for (const [width, expected] of [
    [1440, 5],
    [1024, 4],
    [768, 3],
    [767, 2],
  ] as const) {
    await page.setViewportSize({ width, height: 844 });
    await expect.poll(columns).toBe(expected);
  }
  await expect(page.getByRole('region', { name: 'Sizes' })).toBeHidden();
});

test('one tap shows what fits a child, and My sizes keeps each child’s own width, alert on or off', async ({ visit }) => {
  const theo = { label: 'Theo', size_system: 'big_kid', size_value: 4, width: 'wide', brand: 'Vans', enabled: false } as const;
  const { page } = await visit('/', { sizes: [MIA, theo] });
  await tick(page, /^Theo/).click();
  await expectPairs(page, ['Roomy trainers']);
  expect(page.url()).not.toContain('Theo');

  await tick(page, 'My sizes').click();
  await expectPairs(page, ['Roomy trainers', ...TODDLER_8]);
  await tick(page, 'My sizes').click();
  await expect(shown(page, '70 pairs')).toBeVisible();
});

test('the ladder opens at a child’s own group, and a wide foot is named wherever the size is', async ({ visit }) => {
  const { page } = await visit('/', { sizes: [{ label: 'Theo', size_system: 'big_kid', size_value: 3.5, width: 'wide' }] });
  await tick(page, /^Theo/).waitFor();
  await button(page, 'Size').click();
  await expect(tick(page, 'Big kid 4, 2 pairs')).toBeVisible();
  await button(page, 'Close').click();

  await tick(page, /^Theo/).click();
  await expect(shown(page, 'Theo wears big kid 3.5 wide')).toBeVisible();
  await button(page, '1 in big kid 4 wide').click();
  await expectPairs(page, ['Roomy trainers']);
  await button(page, 'Size, 1 chosen').click();
  await expect(button(page, /^Big kid, Chosen: 4 wide/)).toBeVisible();
});

test('beside the grid, the ladder opens at a child’s group once the saved sizes come, and stays where it was last used', async ({
  visit,
}) => {
  const { page } = await visit('/', { sizes: [{ label: 'Theo', size_system: 'big_kid', size_value: 4 }], width: 820 });
  await expect(tick(page, 'Big kid 4, 2 pairs')).toBeVisible();
  await page.goto('/?size=toddler:8');
  await tick(page, /^Toddler 8,/).click();
  await expect(tick(page, /^Toddler 8,/)).not.toBeChecked();
});

test('alerts for two brands in one size share a chip', async ({ visit }) => {
  const size = { size_system: 'big_kid', size_value: 4 } as const;
  const { page } = await visit('/', {
    sizes: [{ ...MIA, label: null, brand: 'Keen' }, MIA, { ...size, brand: 'Vans' }, { ...size, brand: 'Puma' }],
  });
  await expect(page.getByRole('group', { name: 'Saved sizes' }).getByRole('checkbox')).toContainText(['My sizes', 'Mia', 'Big kid 4']);
  await expect(page.getByRole('group', { name: 'Saved sizes' }).getByRole('checkbox')).toHaveCount(3);
});

test('a parent with saved sizes is not asked to add one while they load', async ({ visit }) => {
  const { page } = await visit('/health', { sizes: [MIA] });
  const held = new Promise<() => Promise<void>>(hold =>
    page.route('**/size-alerts?*', route => hold(() => route.continue()), { times: 1 })
  );
  await page.goto('/');
  await card(page, 'Slim cleats').waitFor();
  await expect(button(page, 'Add a child’s size')).toHaveCount(0);
  await (
    await held
  )();
  await expect(tick(page, /^Mia/)).toBeVisible();
});

test('a child is added from Home, looks a size up across groups, and grows', async ({ visit }) => {
  const { page, parent } = await visit('/?size=toddler:10');
  await button(page, 'Add a child’s size').click();
  await field(page, 'Child’s name (optional)').fill('Noor');
  await expectAccessible(page);
  await button(page, 'Save size').click();
  await expect(shown(page, 'Noor wears toddler 10')).toBeVisible();
  await expectPairs(page, ['Garden sandals']);

  await tick(page, 'Next size up').click();
  await expectPairs(page, ['School shoes']);
  expect(await savedSizesOf(parent)).toMatchObject([{ size_value: 10 }]);
  await tick(page, 'Next size up').click();

  await button(page, 'They’ve grown').click();
  await button(page, 'Move up').click();
  await expect(shown(page, 'Noor wears little kid 10.5')).toBeVisible();
  await expectPairs(page, ['School shoes']);
  expect(await savedSizesOf(parent)).toMatchObject([{ label: 'Noor', size_system: 'little_kid', size_value: 10.5 }]);
});

test('filters show exact counts, come off as chips, and are kept in the address', async ({ visit }) => {
  const { page } = await visit('/?size=toddler:8');
  await button(page, 'Brand').click();
  await expect(page.getByRole('dialog').getByRole('checkbox')).toContainText(['Nike', 'Hunter']);
  await field(page, 'Find a brand').fill('nikey');
  await tick(page, 'Nike, 2 pairs').click();
  await button(page, 'Show 2 pairs').click();

  await button(page, 'Condition').click();
  await tick(page, 'Like new, Worn once or twice, with no marks, 1 pair').click();
  await expectAccessible(page);
  await button(page, 'Show 1 pair').click();
  await page.reload();
  await expectPairs(page, ['Trail runners']);

  await button(page, 'Remove Like new').click();
  await button(page, 'Remove Nike').click();
  for (const [filter, choice] of [
    ['Width', 'Wide, 1 pair'],
    ['Type', 'Rain boots, 1 pair'],
  ] as const) {
    await button(page, filter).click();
    await tick(page, choice).click();
    await button(page, 'Show 1 pair').click();
  }
  await expectPairs(page, ['Puddle jumpers']);
  await button(page, 'Clear all').click();
  await expect(shown(page, '70 pairs')).toBeVisible();
  expect(new URL(page.url()).search).toBe('');
});

test('a price range is read as typed or refused with its cause, and sorting counts the shipping', async ({ visit }) => {
  const { page } = await visit('/?size=toddler:8');
  await button(page, 'Sort: Newest').click();
  await page.getByRole('radio', { name: /^Lowest price/ }).click();
  await expectPairs(page, ['Trail runners', 'Puddle jumpers', 'Court classics']);

  await button(page, 'Price').click();
  await tick(page, 'Up to $15, 1 pair').click();
  await expect(button(page, 'Show 1 pair')).toBeVisible();
  await expect(tick(page, 'Up to $20, 3 pairs')).toBeVisible();
  await field(page, 'From').fill('$12,50');
  await field(page, 'Up to').fill('9');
  await button(page, 'Show pairs').click();
  await expect(shown(page, 'This is below the “From” price')).toBeVisible();
  await field(page, 'Up to').fill('18');
  await button(page, 'Show 1 pair').click();
  await expect(button(page, 'Remove $12.50 to $18')).toBeVisible();
  await expectPairs(page, ['Puddle jumpers']);
});

test('an address with nonsense in it still browses by what it does name', async ({ visit }) => {
  const { page } = await visit('/?size=toddler:99,toddler:8&condition=mint&min=abc&sort=best&brand=NIKE&brand=nike');
  await expectPairs(page, ['Trail runners', 'Court classics']);
  await expect(button(page, /^Remove/)).toContainText(['Toddler 8', 'Nike']);
});

test('the size finder turns a foot or a tag into a size to confirm', async ({ visit }) => {
  const { page } = await visit();
  await button(page, 'Size').click();
  await button(page, 'Not sure? Find the size').click();
  await field(page, 'Foot length in inches').fill('6 7/8');
  await expect(shown(page, 'About little kid 11')).toBeVisible();
  await page.getByRole('radio', { name: 'Foot in cm' }).click();
  await field(page, 'Foot length in cm').fill('40');
  await expect(shown(page, /above the largest size/)).toBeVisible();
  await field(page, 'Foot length in cm').fill('17,3');
  await expect(shown(page, 'About little kid 11')).toBeVisible();

  await page.getByRole('radio', { name: 'UK' }).click();
  await field(page, 'UK size on the tag').fill('3½');
  await expect(button(page, /^Use /)).toHaveText(['Use toddler 4', 'Use big kid 4']);
  await button(page, 'Use toddler 4').click();
  await button(page, 'Show 1 pair').click();
  await expectPairs(page, ['First walkers']);
});

test('no match sets an alert from the filters in one tap, and its ways out give the counts that they promise', async ({ visit }) => {
  const { page, parent } = await visit('/?size=toddler:8&brand=Vans');
  await button(page, 'Set an alert').click();
  await expect(shown(page, 'No pairs match yet — your alert is on')).toBeVisible();
  expect(await savedSizesOf(parent)).toMatchObject([{ size_system: 'toddler', size_value: 8, brand: 'Vans', width: 'any', enabled: true }]);
  await expectAccessible(page);

  await button(page, '1 in toddler 8.5').click();
  await expectPairs(page, ['Checkerboard slip-ons']);
  await page.goto('/?size=toddler:8&brand=Vans');
  await button(page, '3 without the brand').click();
  await expectPairs(page, TODDLER_8);
});

test('a wide foot with no match is offered its size in any width', async ({ visit }) => {
  const { page } = await visit('/?size=toddler:10:wide');
  await button(page, '1 in any width').click();
  await expectPairs(page, ['Garden sandals']);
});

test('setting an alert that a saved size already covers switches that one on', async ({ visit }) => {
  const { page, parent } = await visit('/?size=toddler:8&brand=Vans', { sizes: [{ ...MIA, enabled: false }] });
  await button(page, 'Set an alert').click();
  await expect(button(page, 'Manage alerts')).toBeVisible();
  expect(await savedSizesOf(parent)).toMatchObject([{ label: 'Mia', brand: null, enabled: true }]);
});

test('a card says all that decides a purchase, and its heart saves the pair', async ({ visit }) => {
  const { page, parent } = await visit('/?size=toddler:8');
  for (const words of ['Toddler 8 · Wide', 'Hunter', 'Good', '$18', '$24 with shipping'])
    await expect(card(page, 'Puddle jumpers')).toContainText(words);
  await expect(card(page, 'Puddle jumpers').locator('img')).toHaveAttribute('src', /size=thumb/);

  const saved = async () => (await parent.call('GET', '/saves')).body.items;
  await tick(page, 'Save Puddle jumpers').click();
  await expect(tick(page, 'Save Puddle jumpers')).toBeChecked();
  await expect.poll(saved).toMatchObject([{ title: 'Puddle jumpers' }]);
  await page.reload();
  await expect(tick(page, 'Save Puddle jumpers')).toBeChecked();
  await tick(page, 'Save Puddle jumpers').click();
  await expect(tick(page, 'Save Puddle jumpers')).not.toBeChecked();
  await expect.poll(saved).toEqual([]);
});

test('scrolling brings every pair once, and a visit to one keeps the place and the filters', async ({ visit }) => {
  const { page } = await visit('/?brand=Crocs');
  const seen = new Set<string>();
  await card(page, 'Clog 60').waitFor();
  await expect(async () => {
    const titles = await titlesOnPage(page);
    expect(new Set(titles).size).toBe(titles.length);
    titles.forEach(title => seen.add(title));
    // The next step waits until this one's cards have been read, so that none is passed unseen.
    await card(page, titles.at(-1)!).scrollIntoViewIfNeeded();
    expect(seen.has('Clog 1')).toBe(true);
  }).toPass({ intervals: [50], timeout: 60_000 });
  expect([...seen]).toEqual(Array.from({ length: 60 }, (_, index) => `Clog ${60 - index}`));

  await card(page, 'Clog 5').click({ trial: true });
  const place = await card(page, 'Clog 5').boundingBox();
  await card(page, 'Clog 5').click();
  await button(page, 'Buy now').waitFor();
  await button(page, 'Back').click();
  await expect(page).toHaveURL(/brand=Crocs/);
  const drift = async () => Math.abs((await card(page, 'Clog 5').boundingBox())!.y - place!.y);
  await expect.poll(drift).toBeLessThan(4);

  await tab(page, 'Profile').click();
  await expect(card(page, 'Clog 5')).toBeHidden();
  await tab(page, 'Home').click();
  await expect.poll(drift).toBeLessThan(4);
});

test('skeletons come first, old results stay while new ones load, and a slow reply never replaces a newer one', async ({ visit }) => {
  const { page } = await visit('/health', { sizes: [MIA, { label: 'Noor', size_system: 'little_kid', size_value: 11 }] });
  const asked: string[] = [];
  let release = () => {};
  const hold = () => new Promise<void>(resolve => (release = resolve));
  let held = hold();
  await page.route('**/listings?*', async route => {
    const size = new URL(route.request().url()).searchParams.get('size') ?? 'all';
    asked.push(size);
    if (size !== 'little_kid:11') await held;
    await route.continue();
  });
  await page.goto('/');
  await expect(page.getByRole('progressbar', { name: 'Loading pairs' })).toBeVisible();
  release();
  await card(page, 'Slim cleats').waitFor();

  held = hold();
  asked.length = 0;
  await tick(page, /^Mia/).check();
  await expect.poll(() => asked).toEqual(['toddler:8']);
  await expect(card(page, 'Slim cleats')).toBeVisible();
  await tick(page, /^Noor/).check();
  await expectPairs(page, ['Twinkle toes']);
  release();
  await page.unrouteAll({ behavior: 'wait' });
  await expectPairs(page, ['Twinkle toes']);
  expect(asked).toEqual(['toddler:8', 'little_kid:11']);
});

test('offline, the last results and opened pairs stay, and buying and other writes are refused', async ({ visit }) => {
  const { page, parent } = await visit('/?size=toddler:8', { sizes: [{ label: 'Noor', size_system: 'little_kid', size_value: 11 }] });
  await card(page, 'Trail runners').click();
  await expect(button(page, 'Buy now')).toBeEnabled();
  await expect.poll(() => page.evaluate(() => localStorage.getItem('outgrown.reads'))).toContain('"standing"');
  await button(page, 'Back').click();

  // The app starts again from its own files, with the server out of reach.
  await page.route('**/*', route => (['xhr', 'fetch'].includes(route.request().resourceType()) ? route.abort() : route.continue()));
  await page.reload();
  await expect(shown(page, 'You’re offline. This is what was last loaded.')).toBeVisible();
  await expectPairs(page, TODDLER_8);

  await tick(page, 'Save Trail runners').click();
  await expect(shown(page, /nothing was sent/)).toBeVisible();
  await expect(tick(page, 'Save Trail runners')).not.toBeChecked();
  await card(page, 'Trail runners').click();
  await expect(button(page, 'Buy now')).toBeDisabled();
  await expect(button(page, 'Make offer')).toBeDisabled();
  await button(page, 'Back').click();

  // Pairs that were never loaded are not stood in for by the last ones.
  await tick(page, /Little kid 11/).click();
  await expect(shown(page, 'This will load by itself when you’re connected again.')).toBeVisible();
  await page.unrouteAll();
  await expectPairs(page, ['Twinkle toes']);
  expect((await parent.call('GET', '/saves')).body.items).toEqual([]);
});
