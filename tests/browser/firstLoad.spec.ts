import { gzipSync } from 'node:zlib';
import { signUp } from '../support/accounts';
import { expect, test } from './support/fixtures';
import { button, tab } from './support/steps';

const BUDGET_BYTES = 450_000;

test('Home draws within the first-load budget, and a screen whose code did not arrive can be tried again', async ({ server, open }) => {
  const html: string = (await server.call('GET', '/')).body;
  const firstScripts = [...html.matchAll(/<script src="([^"]+)"/g)].map(([, path]) => path);
  const page = await open(await signUp(server), '/health');
  await page.route(
    url => url.pathname.endsWith('.js') && !firstScripts.includes(url.pathname),
    route => route.abort()
  );
  const [font] = await Promise.all([page.waitForResponse(/\.ttf/), page.goto('/')]);
  await expect(page.getByRole('heading', { name: 'Outgrown' })).toBeVisible();

  const urls = [...['/', ...firstScripts].map(path => server.url + path), font.url()];
  const files = await Promise.all(urls.map(async url => (await fetch(url)).arrayBuffer()));
  const bytes = files.reduce((sum, file) => sum + gzipSync(file, { level: 9 }).length, 0);
  process.stdout.write(`First load, gzipped, with the icon font: ${bytes} bytes\n`);
  expect(bytes).toBeLessThan(BUDGET_BYTES);

  await tab(page, 'Profile').click();
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await page.unrouteAll();
  await button(page, 'Try again').click();
  await expect(page.getByText('Store credit')).toBeVisible();
});
