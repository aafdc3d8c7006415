import type { PairFilters, PriceCounts } from '@outgrown/rules/api/browse';
import { PRICE_STEPS } from '@outgrown/rules/filters';
import type { PairIndex } from './pairIndex/PairIndex';
import type { Search } from './search/runSearch';
import { select } from './Selection';
import { tally } from './tally';

/** Each step adds the pairs above the last one, so no pair is read twice. */
export function countByPrice(index: PairIndex, filters: PairFilters, search: Search | undefined): PriceCounts {
  const up_to: PriceCounts['up_to'] = {};
  let [min_price_cents, count] = [0, 0];
  for (const max_price_cents of PRICE_STEPS) {
    count += tally(index, select(index, { ...filters, min_price_cents, max_price_cents }, search), { byBrand: false }).total;
    up_to[max_price_cents] = count;
    min_price_cents = max_price_cents + 1;
  }
  return { up_to };
}
