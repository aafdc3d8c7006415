import { test as base, expect, type BrowserContext, type BrowserContextOptions, type Page } from '@playwright/test';
import { spawnServer, type SpawnedServer, type SpawnOptions } from '../../support/spawnServer';
import { signedInAt } from './signedInAt';

export interface WindowOptions extends BrowserContextOptions {
  /** Another server than the shared one. */
  on?: { url: string };
  /** Sets the browser's own size of text to twice the usual. */
  doubledText?: boolean;
}

interface Fixtures {
  /** A browser window of its own at `path`, already signed in if given an account. */
  open: (account: { id: string; token: string } | null, path?: string, options?: WindowOptions) => Promise<Page>;
  /** An empty marketplace for this test alone: for one that restarts it, moves its clock or counts every pair. */
  ownServer: (options?: SpawnOptions) => Promise<SpawnedServer>;
}

/** `server` is shared by the tests of one worker, so each test makes its own accounts and pairs. */
export const test = base.extend<Fixtures, { server: SpawnedServer }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const server = await spawnServer();
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  // eslint-disable-next-line no-empty-pattern
  ownServer: async ({}, use) => {
    const servers: SpawnedServer[] = [];
    await use(async options => servers[servers.push(await spawnServer(options)) - 1]);
    await Promise.all(servers.map(server => server.stop()));
  },

  open: async ({ browser, server }, use) => {
    const contexts: BrowserContext[] = [];
    const crashes: string[] = [];
    await use(async (account, path = '/', { on = server, doubledText, ...options } = {}) => {
      const context = await browser.newContext({
        baseURL: on.url,
        storageState: account ? signedInAt(on.url, account) : undefined,
        ...options,
      });
      contexts.push(context);
      context.on('weberror', failure => crashes.push(String(failure.error().stack)));
      const page = await context.newPage();
      if (doubledText) await (await context.newCDPSession(page)).send('Page.setFontSizes', { fontSizes: { standard: 32 } });
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(crashes, 'uncaught errors in the page').toEqual([]);
  },
});

export { expect };
