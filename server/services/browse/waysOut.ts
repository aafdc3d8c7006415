import type { PairFilters, WayOut } from '@outgrown/rules/api/browse';
import { readSizeChoice, sizeChoiceKey, type SizeChoice } from '@outgrown/rules/filters';
import { sizeKey, stepFrom, type Size } from '@outgrown/rules/sizes';
import type { PairIndex } from './pairIndex/PairIndex';
import { readSearch, rewritten, wordsIn } from './search/readSearch';
import { runSearch, type Search } from './search/runSearch';
import { select } from './Selection';
import { tally } from './tally';

type Uncounted = WayOut extends infer Way ? (Way extends WayOut ? Omit<Way, 'count'> : never) : never;

const MOST_WAYS = 6;
const MOST_NEAR_SIZES = 3;
const MOST_SIZES_TRIED = 6;
const MOST_PARTS_TRIED = 6;
/** Longer first: a child grows into a shoe, but never shrinks into one. */
const NEAR_STEPS = [1, -1, 2];
const LISTS = ['brand', 'condition', 'shoe_type'] as const;

/** The sizes that were asked for, by search or by filter, and the search with its sizes taken out. */
function soughtSizes(filters: PairFilters, search: Search | undefined): { sizes: SizeChoice[]; q: string | undefined } {
  if (!search?.rungs) return { sizes: (filters.size ?? []).map(key => readSizeChoice(key)!), q: filters.q };
  const sizes = search.rungs.map(({ size_system, size_value }) => ({ size_system, size_value, width: search.width }));
  return {
    sizes,
    q:
      rewritten(
        search.reading,
        search.reading.parts.filter(part => part.kind === 'size')
      ) || undefined,
  };
}

const inSize = (filters: PairFilters, { size_system, size_value }: Size, width: SizeChoice['width']): Uncounted => ({
  kind: 'near_size',
  size_system,
  size_value,
  filters: { ...filters, size: [sizeChoiceKey({ size_system, size_value, width })] },
});

/** A bare number is text, as in "Jordan 4". When that finds nothing, as "nike 8" may not, the last one was probably a size. */
function numberAsSize(filters: PairFilters, search: Search | undefined): Uncounted[] {
  if (!search) return [];
  const { text } = search.reading;
  const start = [...text.matchAll(/(?<=^| )(?!1\/2)\d\d?(?!\d)/g)].at(-1)?.index;
  if (start === undefined) return [];
  const reading = readSearch(`${text.slice(0, start)}size ${text.slice(start)}`);
  const size = reading.parts.find(part => part.kind === 'size');
  if (!size) return [];
  const q = rewritten(reading, [size]) || undefined;
  return size.rungs.slice(0, MOST_SIZES_TRIED).map(rung => inSize({ ...filters, q }, rung, search.width));
}

function nearSizes(filters: PairFilters, sizes: SizeChoice[], q: string | undefined): Uncounted[] {
  const tried = new Set(sizes.map(sizeKey));
  const near = NEAR_STEPS.flatMap(steps =>
    sizes.flatMap((size): Uncounted[] => {
      const rung = stepFrom(size, steps);
      if (!rung || tried.has(rung.key)) return [];
      tried.add(rung.key);
      return [inSize({ ...filters, q }, rung, size.width)];
    })
  );
  return near.slice(0, MOST_SIZES_TRIED);
}

function loosenings(filters: PairFilters, search: Search | undefined): Uncounted[] {
  const ways: Uncounted[] = [];
  const without = (
    filter: (typeof LISTS)[number] | 'width' | 'size' | 'price' | 'q',
    change: PairFilters = { [filter]: undefined }
  ): number => ways.push({ kind: 'without_filter', filter, filters: { ...filters, ...change } });

  for (const list of LISTS) if (filters[list]?.length) without(list);
  // A child's size brings its own width.
  const sizes = filters.size?.map(key => readSizeChoice(key)!);
  if (filters.width?.length || sizes?.some(size => size.width))
    without('width', { width: undefined, size: sizes && [...new Set(sizes.map(sizeKey))] });
  if ((filters.min_price_cents ?? filters.max_price_cents) !== undefined)
    without('price', { min_price_cents: undefined, max_price_cents: undefined });
  if (search && search.reading.parts.length > 1) {
    for (const part of search.reading.parts.slice(0, MOST_PARTS_TRIED)) {
      ways.push({
        kind: 'without_words',
        words: wordsIn(search.reading, part),
        filters: { ...filters, q: rewritten(search.reading, [part]) },
      });
    }
  } else if (search) without('q');
  if (filters.size?.length) without('size');
  return ways;
}

/** For filters that match nothing: the smallest changes that do match, each counted as its own page would be. */
export function waysOut(index: PairIndex, filters: PairFilters, search: Search | undefined): WayOut[] {
  const searches = new Map([[filters.q, search]]);
  const counted = (ways: Uncounted[], most: number): WayOut[] => {
    const open: WayOut[] = [];
    for (const way of ways) {
      const { q } = way.filters;
      if (open.length === most) break;
      if (q && !searches.has(q)) searches.set(q, runSearch(index.vocabulary, q));
      const count = tally(index, select(index, way.filters, searches.get(q)), { byBrand: false }).total;
      if (count > 0) open.push({ ...way, count });
    }
    return open;
  };

  const { sizes, q } = soughtSizes(filters, search);
  const near = counted(sizes.length > 0 ? nearSizes(filters, sizes, q) : numberAsSize(filters, search), MOST_NEAR_SIZES);
  const ways = [...near, ...counted(loosenings(filters, search), MOST_WAYS - near.length)];
  const sizeOnly: Uncounted[] = sizes.length > 0 ? [{ kind: 'size_only', filters: { size: sizes.map(sizeChoiceKey) } }] : [];
  return ways.length > 0 ? ways : counted([...sizeOnly, { kind: 'everything', filters: {} }], 1);
}
