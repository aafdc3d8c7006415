// Drives a fresh demo in Chromium, and writes the strip of screens that the README shows.
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Offer } from '@outgrown/rules/api/offers';
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { ACCOUNTS, PASSWORD } from '../server/commands/demo/people';
import { prepareDemo } from '../server/commands/demo/prepareDemo';
import { readSettings } from '../server/settings';
import { PACKAGE_ROOT } from '../server/utils/packagePaths';
import { signedInAt } from '../tests/browser/support/signedInAt';
import { signIn } from '../tests/support/accounts';
import { bodyOf } from '../tests/support/callApi';
import { ServeProcess } from '../tests/support/command';
import { findBrowser } from './findBrowser';

const PHONE = { width: 390, height: 844 };
const GAP = 20;
const STRIP = path.join(PACKAGE_ROOT, 'docs/images/screens.png');

async function capture(server: ServeProcess): Promise<Buffer[]> {
  const buyer = await signIn(server, { email: ACCOUNTS.buyer.email, password: PASSWORD });
  const offers: Offer[] = bodyOf(await buyer.call('GET', '/offers?latest=true'), 200).items;
  const countered = offers.find(offer => offer.from_role === 'seller')!;
  const accepted = offers.find(offer => offer.status === 'accepted')!;
  const [savedId] = bodyOf(await buyer.call('GET', '/saves/ids'), 200).listing_ids;

  const browser = await chromium.launch({ executablePath: findBrowser() });
  try {
    const page = await browser.newPage({ viewport: PHONE, reducedMotion: 'reduce', storageState: signedInAt(server.url, buyer) });
    const shots: Buffer[] = [];
    for (const route of ['/', `/l/${savedId}`, `/app/offers/${countered.id}`, `/app/checkout/${accepted.listing_id}`]) {
      await page.goto(server.url + route, { waitUntil: 'networkidle' });
      await page.locator('img[src*="/media/"]:visible').first().waitFor();
      await page
        .locator('img:visible')
        .evaluateAll((images: HTMLImageElement[]) => Promise.all(images.slice(0, 4).map(image => image.decode())));
      shots.push(await page.screenshot({ animations: 'disabled' }));
    }
    return shots;
  } finally {
    await browser.close();
  }
}

async function writeStrip(shots: Buffer[]): Promise<void> {
  const [width, height] = [shots.length * (PHONE.width + GAP) + GAP, PHONE.height + 2 * GAP];
  await mkdir(path.dirname(STRIP), { recursive: true });
  await sharp({ create: { width, height, channels: 3, background: '#d9d6d0' } })
    .composite(shots.map((input, index) => ({ input, left: GAP + index * (PHONE.width + GAP), top: GAP })))
    .png({ palette: true })
    .toFile(STRIP);
}

async function main(): Promise<void> {
  const folder = await mkdtemp(path.join(tmpdir(), 'outgrown-screens-'));
  let server: ServeProcess | undefined;
  try {
    console.log('Filling a demo...');
    server = new ServeProcess({ DATA_DIR: (await prepareDemo(folder, readSettings({}))).dataDir });
    await writeStrip(await capture(await server.start()));
    console.log(`Wrote ${STRIP}`);
  } finally {
    await server?.stop();
    await rm(folder, { recursive: true, force: true });
  }
}

void main();
