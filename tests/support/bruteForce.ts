import type { PairCounts, PairFilters } from '@outgrown/rules/api/browse';
import type { PairCard } from '@outgrown/rules/api/listings';
import type { Sort } from '@outgrown/rules/filters';

// Browsing done the slow and obvious way, sharing no code with the server.

/** Filters, with what their `q` is meant to find. */
export interface Wish extends PairFilters {
  sought?: (pair: PairCard) => boolean;
}

const FACETS = ['size', 'brand', 'condition', 'width', 'shoe_type'] as const;
type Facet = (typeof FACETS)[number];

const valueOf = (pair: PairCard, facet: Facet) => (facet === 'size' ? `${pair.size_system}:${pair.size_value}` : pair[facet]);

function passes(pair: PairCard, facet: Facet, chosen: string[] = []) {
  if (chosen.length === 0) return true;
  const value = valueOf(pair, facet).toLowerCase();
  return chosen.some(choice => choice.toLowerCase() === value || (facet === 'size' && choice === `${value}:${pair.width}`));
}

const compare = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);
const newest = (a: PairCard, b: PairCard) => compare(b.created_at, a.created_at) || compare(b.id, a.id);
const cheapest = (a: PairCard, b: PairCard) => a.price_cents + a.shipping_cents - b.price_cents - b.shipping_cents || newest(a, b);
export const ORDERS: Record<Sort, typeof newest> = { newest, total_asc: cheapest, total_desc: (a, b) => cheapest(b, a) };

/** Every match in order, and the counts with brands in lower case. */
export function bruteForce(pairs: Iterable<PairCard>, wish: Wish, sort: Sort = 'newest') {
  const matches: PairCard[] = [];
  const counts: Record<Facet, Record<string, number>> = { size: {}, brand: {}, condition: {}, width: {}, shoe_type: {} };
  for (const pair of pairs) {
    if (pair.status !== 'active' || wish.sought?.(pair) === false) continue;
    if (pair.price_cents < (wish.min_price_cents ?? 0) || pair.price_cents > (wish.max_price_cents ?? Infinity)) continue;
    const failed = FACETS.filter(facet => !passes(pair, facet, wish[facet]));
    if (failed.length === 0) matches.push(pair);
    for (const facet of failed.length === 0 ? FACETS : failed.length === 1 ? failed : []) {
      const value = valueOf(pair, facet).toLowerCase();
      counts[facet][value] = (counts[facet][value] ?? 0) + 1;
    }
  }
  return { matches: matches.sort(ORDERS[sort]), counts: { total: matches.length, ...counts } };
}

/** A reply's counts as `bruteForce` gives them. */
export const comparable = (counts: PairCounts) => ({
  ...counts,
  brand: Object.fromEntries(Object.entries(counts.brand).map(([name, count]) => [name.toLowerCase(), count])),
});

export function listingsPath({ sought: _, ...parameters }: Wish & { sort?: Sort; counts?: boolean; limit?: number; cursor?: string }) {
  const given = Object.entries(parameters).flatMap(([name, value]) =>
    [value ?? []].flat().map((one): [string, string] => [name, String(one)])
  );
  return `/listings?${new URLSearchParams(given)}`;
}
