import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { LIMITS } from '@outgrown/rules/limits';
import { HOME_ADDRESS, type Member, signUp } from '../../tests/support/accounts';
import { type ServeProcess, useScratch } from '../../tests/support/command';
import { photoForm } from '../../tests/support/photos';
import { createPostgresDatabase, TEST_POSTGRES_URL } from '../../tests/support/testDatabase';

jest.setTimeout(240_000);

const METRICS_TOKEN = 'a-long-operator-secret';
// The uploads alone would take this much if they were held whole, and decoding them at once far more.
const GROWTH_CAP_MB = 300;

const scratch = useScratch();
let server: ServeProcess;
let ann: Member;

beforeAll(async () => {
  const DATABASE_URL = TEST_POSTGRES_URL && (await createPostgresDatabase(TEST_POSTGRES_URL));
  server = await scratch.serve({ DATA_DIR: scratch.folder(), DATABASE_URL, METRICS_TOKEN, NODE_OPTIONS: '--max-old-space-size=256' });
  ann = await signUp(server);
});

async function residentMb() {
  const { body } = await server.call('GET', '/metrics', { token: METRICS_TOKEN });
  return Number(/^process_resident_memory_bytes (\d+)/m.exec(body)![1]) / 2 ** 20;
}

/** Browses for as long as `requests` are under way, and holds the server's memory to the cap. */
async function whileBrowsing<T>(requests: () => Promise<T>[]) {
  const start = await residentMb();
  let [peak, pages, slowest, done] = [start, 0, 0, false];
  const answers = Promise.all(requests()).finally(() => (done = true));
  do {
    const asked = performance.now();
    expect((await ann.call('GET', '/listings')).status).toBe(200);
    slowest = Math.max(slowest, performance.now() - asked);
    pages++;
    peak = Math.max(peak, await residentMb());
  } while (!done);
  if (process.env.TEST_LOGS)
    process.stderr.write(`memory +${Math.round(peak - start)} MB, ${pages} pages, slowest ${Math.round(slowest)} ms\n`);
  expect(peak - start).toBeLessThan(GROWTH_CAP_MB);
  return { answers: await answers, pages };
}

const twenty =
  <T>(send: () => Promise<T>) =>
  () =>
    Array.from({ length: 20 }, send);

test('twenty 15 MB uploads at once neither stall browsing nor exhaust memory', async () => {
  const [width, height] = [4000, 3000];
  const noise = await sharp(randomBytes(width * height * 3), { raw: { width, height, channels: 3 } })
    .jpeg({ quality: 95 })
    .toBuffer();
  const form = photoForm(Buffer.concat([noise], LIMITS.photoBytes));
  const { answers, pages } = await whileBrowsing(twenty(() => ann.call('POST', '/media', form)));
  expect(answers.map(answer => answer.status)).toEqual(Array(20).fill(201));
  expect(pages).toBeGreaterThan(20);
});

test('what is past a limit is refused by name, within the same cap', async () => {
  const vast = await sharp({ create: { width: 8000, height: 7600, channels: 3, background: 'white' } })
    .jpeg()
    .toBuffer();
  const cases: [string, string, unknown, number, string][] = [
    ['POST', '/media', photoForm(vast), 413, '60 megapixels'],
    ['POST', '/media', photoForm(Buffer.concat([vast], LIMITS.photoBytes + 1)), 413, '15 MB'],
    ['POST', '/me/addresses', { ...HOME_ADDRESS, name: 'x'.repeat(LIMITS.jsonBytes) }, 413, '64 KB'],
    ['GET', `/listings?q=${'x'.repeat(201)}`, undefined, 400, '200'],
  ];
  for (const [method, path, body, status, words] of cases) {
    const { answers } = await whileBrowsing(twenty(() => ann.call(method, path, body)));
    for (const answer of answers) expect([answer.status, answer.body.error.message]).toEqual([status, expect.stringContaining(words)]);
  }
});
