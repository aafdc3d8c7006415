import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { pairCard, type PairCard } from '@outgrown/rules/api/listings';
import { PRICE_STEPS, SORTS } from '@outgrown/rules/filters';
import { CONDITIONS, SHOE_TYPES, WIDTHS } from '@outgrown/rules/listing';
import { LADDER } from '@outgrown/rules/sizes';
import { signUp, type Member } from '../../../tests/support/accounts';
import { bruteForce, comparable, listingsPath, ORDERS, type Wish } from '../../../tests/support/bruteForce';
import { bodyOf } from '../../../tests/support/callApi';
import { buyPair, listPair } from '../../../tests/support/deals';
import { uploadPhoto } from '../../../tests/support/photos';
import { storePairs } from '../../../tests/support/storePairs';
import { useTestServer } from '../../../tests/support/TestServer';

const SEED = Number(process.env.SEED ?? 1);
/** Enough to split the index's blocks and to turn common words into bitsets. */
const STOCK = 2600;

const oneOf = <T>(values: readonly T[]) => fc.constantFrom(...values);
const some = <T>(values: readonly T[], maxLength: number) => fc.subarray([...values], { minLength: 1, maxLength });

const RUNGS = [0, 6, 14, 15, 20, 26, 32, 38].map(step => LADDER[step]);
const BRANDS = ['Nike', 'Vans', 'Cat & Jack', 'Bobux', 'BOBUX', 'Zúñiga'];
const WORDS = ['red', 'reddish', 'glitter', 'dino', 'velcro', 'été', '574'];
const PRICES = [500, 501, 1999, 2000, 2001, 3500, 50_000];

const description = fc
  .record({
    title: fc.tuple(some(WORDS, 3), fc.nat(3000)).map(([words, code]) => `${words.join(' ')} x${code}`),
    brand: fc.oneof({ weight: 20, arbitrary: oneOf(BRANDS) }, { weight: 1, arbitrary: fc.nat(150).map(number => `Maker${number}`) }),
    rung: oneOf(RUNGS),
    width: oneOf(WIDTHS),
    condition: oneOf(CONDITIONS),
    shoe_type: oneOf(SHOE_TYPES),
    price_cents: oneOf(PRICES),
    shipping_cents: oneOf([0, 1, 1500, 3000]),
  })
  .map(({ rung: { size_system, size_value }, ...rest }) => ({ ...rest, size_system, size_value }));

const titled = (start: string) => (pair: PairCard) => pair.title.split(' ').some(word => word.startsWith(start));
const SEARCHES: Record<string, (pair: PairCard) => boolean> = {
  red: titled('red'),
  x12: titled('x12'),
  x2999: titled('x2999'),
  'ete 57': pair => titled('été')(pair) && titled('574')(pair),
  'gliter vans': pair => titled('glitter')(pair) && pair.brand === 'Vans',
  'boots wide': pair => pair.shoe_type.endsWith('boots') && pair.width === 'wide',
  'size 4 under $20': pair => pair.size_value === 4 && pair.price_cents <= 2000,
  'zuniga 8c': pair => pair.brand === 'Zúñiga' && pair.size_value === 8,
};

const sometimes = <T>(arbitrary: fc.Arbitrary<T>) => fc.oneof({ weight: 3, arbitrary: fc.constant(undefined) }, { weight: 2, arbitrary });
const wishes = fc
  .record({
    size: sometimes(
      some(
        RUNGS.flatMap(({ key }) => [key, `${key}:wide`, `${key}:regular`]),
        4
      )
    ),
    brand: sometimes(some([...BRANDS, 'Maker7', 'Nobody'], 3)),
    condition: sometimes(some(CONDITIONS, 3)),
    width: sometimes(some(WIDTHS, 2)),
    shoe_type: sometimes(some(SHOE_TYPES, 4)),
    min_price_cents: sometimes(oneOf([0, ...PRICES])),
    max_price_cents: sometimes(oneOf([...PRICES, 70_000])),
    q: sometimes(oneOf(Object.keys(SEARCHES))),
  })
  .map((filters): Wish => ({ ...filters, sought: filters.q ? SEARCHES[filters.q] : undefined }));

const changes = fc.record({ kind: oneOf(['list', 'edit', 'sell', 'remove'] as const), which: fc.nat(), fields: description });

const server = useTestServer();
const pairs = new Map<string, PairCard>();
let seller: Member;
let buyer: Member;
let photo_ids: string[];

const keep = (pair: PairCard) =>
  pairs.set(pair.id, Object.fromEntries(Object.keys(pairCard.shape).map(key => [key, pair[key]])) as PairCard);
const browse = async (query: Parameters<typeof listingsPath>[0]) => bodyOf(await buyer.call('GET', listingsPath(query)), 200);

beforeAll(async () => {
  [seller, buyer] = [await signUp(server), await signUp(server)];
  photo_ids = [await uploadPhoto(server, seller)];
  const stock = fc.sample(fc.tuple(description, fc.uuid({ version: 4 }), fc.nat(40)), { seed: SEED, numRuns: STOCK, unbiased: true });
  for (const [fields, id, moment] of stock) {
    const created_at = new Date(server.clock.now().getTime() - moment * 300).toISOString();
    keep({ ...fields, id, seller_id: seller.id, cover_id: photo_ids[0], status: 'active', created_at });
  }
  await storePairs(server.database, [...pairs.values()]);
  server.services.listingsChanged();
});

async function change({ kind, which, fields }, near: PairCard[]) {
  const active = (near.length > 0 ? near : [...pairs.values()]).filter(({ id }) => pairs.get(id)!.status === 'active');
  const pair = pairs.get(active[which % active.length]?.id);
  if (kind === 'list' || !pair) return keep(await listPair(server, seller, { ...fields, photo_ids }));
  if (kind === 'edit') return keep(bodyOf(await seller.call('PATCH', `/listings/${pair.id}`, fields), 200));
  if (kind === 'sell') await buyPair(server, buyer, pair.id);
  else bodyOf(await seller.call('DELETE', `/listings/${pair.id}`), 204);
  keep({ ...pair, status: kind === 'sell' ? 'sold' : 'removed' });
}

/** Turns three pages, making one change between each two. */
async function checkPages(wish: Wish, sort, limit: number, between) {
  let cursor: string | undefined;
  let last: PairCard | undefined;
  for (let turn = 0; turn < 3; turn++) {
    const { matches, counts } = bruteForce(pairs.values(), wish, sort);
    const rest = matches.filter(pair => !last || ORDERS[sort](last, pair) < 0);
    const page = await browse({ ...wish, sort, limit, cursor, counts: (turn + limit) % 2 === 0 });
    expect(page.items).toEqual(rest.slice(0, limit));
    expect(page.next_cursor === null).toBe(rest.length <= limit);
    if (page.counts) expect(comparable(page.counts)).toEqual(counts);
    for (const way of page.ways_out ?? []) expect((await browse({ ...way.filters, counts: true })).counts.total).toBe(way.count);
    if (page.next_cursor === null) return;
    [cursor, last] = [page.next_cursor, page.items.at(-1)];
    if (between[turn]) await change(between[turn], rest.slice(0, limit * 2));
  }
}

function holdsToBruteForce(seed: number, numRuns: number) {
  const property = fc.asyncProperty(wishes, oneOf(SORTS), oneOf([1, 3, 24, 100]), fc.array(changes, { maxLength: 2 }), checkPages);
  // Runs share the marketplace, so a failure is replayed by its seed and cannot be shrunk.
  return fc.assert(property, { seed, numRuns, endOnFailure: true, unbiased: true });
}

test(
  'pages, sorts and counts equal brute force while pairs are listed, edited, sold and removed',
  () => holdsToBruteForce(SEED, 120),
  120_000
);

test('each price limit’s count equals brute force, whatever price is chosen', () => {
  const property = fc.asyncProperty(wishes, async wish => {
    const { up_to } = bodyOf(await buyer.call('GET', listingsPath(wish).replace('/listings', '/price-counts')), 200);
    const within = max_price_cents => bruteForce(pairs.values(), { ...wish, min_price_cents: undefined, max_price_cents }).counts.total;
    expect(up_to).toEqual(Object.fromEntries(PRICE_STEPS.map(limit => [limit, within(limit)])));
  });
  return fc.assert(property, { seed: SEED, numRuns: 60, unbiased: true });
});

test.each(SORTS)('paging by %s reaches every pair once', async sort => {
  const seen: string[] = [];
  for (let cursor; cursor !== null;) {
    const page = await browse({ sort, limit: 100, cursor });
    seen.push(...page.items.map(pair => pair.id));
    cursor = page.next_cursor;
  }
  expect(seen).toEqual(bruteForce(pairs.values(), {}, sort).matches.map(pair => pair.id));
});

test('they still do after nearly all pairs go at once, and after a restart', async () => {
  const { rows } = await server.database.sql.execute<{ id: string }>(
    sql`update listings set status = 'removed' where status = 'active' and id::text >= '2' returning id`
  );
  for (const { id } of rows) pairs.delete(id);
  server.services.listingsChanged();
  await holdsToBruteForce(SEED + 1, 40);
  await server.restart();
  await holdsToBruteForce(SEED + 2, 15);
});
