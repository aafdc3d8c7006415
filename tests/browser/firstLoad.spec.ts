import { gzipSync } from 'node:zlib';
import { signUp } from '../support/accounts';
import { expect, test } from './support/fixtures';
import { tab } from './support/steps';

const BUDGET_BYTES = 450_000;

test('the page and the scripts that Home waits for stay within the budget', async ({ server, open }) => {
  const html: string = (await server.call('GET', '/')).body;
  const paths = [...html.matchAll(/<script src="([^"]+)"/g)].map(([, path]) => path);
  const scripts = await Promise.all(paths.map(async path => (await fetch(server.url + path)).text()));
  const bytes = [html, ...scripts].reduce((sum, text) => sum + gzipSync(text, { level: 9 }).length, 0);
  test.info().annotations.push({ type: 'first load, gzipped', description: `${bytes} bytes` });
  expect(bytes).toBeLessThan(BUDGET_BYTES);

  // Those scripts are enough: Home draws with every other one refused.
  const page = await open(await signUp(server), '/health');
  await page.route(
    url => url.pathname.endsWith('.js') && !paths.includes(url.pathname),
    route => route.abort()
  );
  await page.goto('/');
  await expect(page.getByRole('heading', { name: 'Outgrown' })).toBeVisible();

  await tab(page, 'Profile').click();
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await page.unrouteAll();
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByText('Store credit')).toBeVisible();
});
