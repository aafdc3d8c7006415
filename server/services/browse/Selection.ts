import type { TypedFastBitSet } from 'typedfastbitset';
import type { PairFilters } from '@outgrown/rules/api/browse';
import { readSizeChoice } from '@outgrown/rules/filters';
import { CONDITIONS, PRICE_CENTS, SHOE_TYPES, WIDTHS } from '@outgrown/rules/listing';
import { LADDER, rungOf } from '@outgrown/rules/sizes';
import type { Brand } from './pairIndex/BrandTable';
import type { PairIndex } from './pairIndex/PairIndex';
import { FITS, KINDS } from './pairIndex/shelves';
import type { Search } from './search/runSearch';

/** Why a shelf is left out, a bit for each filter. A filter's own counts take in the shelves that miss only it. */
export const MISS = { size: 1, width: 2, condition: 4, shoe_type: 8, search: 16 } as const;

/** What filters and a search mean, worked out once. Pages and counts both read this and nothing else. */
export interface Selection {
  /** By fit and by kind; 0 where it is wanted. */
  fitMisses: number[];
  kindMisses: number[];
  /** By shelf: what its fit and its kind miss between them. */
  misses: Uint8Array;
  /** The numbers of those that are wanted. */
  fits: number[];
  kinds: number[];
  /** Undefined when any brand will do. */
  brands: Brand[] | undefined;
  /** By brand number; 1 where the brand is wanted. */
  wantedBrands: Uint8Array;
  leastPrice: number;
  mostPrice: number;
  /** The slots that match the search's words; undefined when there are none. */
  text: TypedFastBitSet | undefined;
}

const excludes = <T>(chosen: readonly T[] | undefined, value: T): boolean => !!chosen?.length && !chosen.includes(value);

function missesByFit({ size, width: chosenWidths }: PairFilters, search: Search | undefined): number[] {
  const misses = new Array<number>(FITS).fill(size?.length ? MISS.size : 0);
  for (const key of size ?? []) {
    const choice = readSizeChoice(key)!;
    const first = rungOf(choice)!.step * WIDTHS.length;
    WIDTHS.forEach((width, at) => {
      if ((choice.width ?? width) === width) misses[first + at] = 0;
    });
  }
  return misses.map((missed, fit) => {
    const width = WIDTHS[fit % WIDTHS.length]!;
    const unsought =
      search && (search.rungs?.includes(LADDER[Math.floor(fit / WIDTHS.length)]!) === false || (search.width ?? width) !== width);
    return missed | (excludes(chosenWidths, width) ? MISS.width : 0) | (unsought ? MISS.search : 0);
  });
}

function missesByKind(filters: PairFilters): number[] {
  const kindMisses: number[] = [];
  for (const condition of CONDITIONS) {
    const missed = excludes(filters.condition, condition) ? MISS.condition : 0;
    for (const type of SHOE_TYPES) kindMisses.push(missed | (excludes(filters.shoe_type, type) ? MISS.shoe_type : 0));
  }
  return kindMisses;
}

function missesByShelf(byFit: number[], kindMisses: number[]): Uint8Array {
  // Cut from Node's pool, which is far quicker than an array of its own. The loop fills all of it.
  const misses = Buffer.allocUnsafe(FITS * KINDS);
  for (let fit = 0; fit < FITS; fit++) {
    const missed = byFit[fit]!;
    // Most fits miss the same filters, and so have the same row.
    const first = byFit.indexOf(missed);
    if (first < fit) misses.copyWithin(fit * KINDS, first * KINDS, (first + 1) * KINDS);
    else for (let kind = 0; kind < KINDS; kind++) misses[fit * KINDS + kind] = missed | kindMisses[kind]!;
  }
  return misses;
}

function wantedIn(misses: number[]): number[] {
  const wanted: number[] = [];
  misses.forEach((missed, number) => missed === 0 && wanted.push(number));
  return wanted;
}

/** `search` stands in for `filters.q`, which is not read here. */
export function select(index: PairIndex, filters: PairFilters, search?: Search): Selection {
  const brands = filters.brand?.length ? [...new Set(filters.brand.flatMap(typed => index.brands.find(typed) ?? []))] : undefined;
  const wantedBrands = Buffer.allocUnsafe(index.brands.all.length).fill(brands ? 0 : 1);
  for (const { number } of brands ?? []) wantedBrands[number] = 1;
  const [fitMisses, kindMisses] = [missesByFit(filters, search), missesByKind(filters)];
  return {
    fitMisses,
    kindMisses,
    misses: missesByShelf(fitMisses, kindMisses),
    fits: wantedIn(fitMisses),
    kinds: wantedIn(kindMisses),
    brands,
    wantedBrands,
    leastPrice: Math.max(filters.min_price_cents ?? 0, search?.leastPrice ?? 0, PRICE_CENTS.least),
    mostPrice: Math.min(filters.max_price_cents ?? Infinity, search?.mostPrice ?? Infinity, PRICE_CENTS.most),
    text: search?.text,
  };
}
