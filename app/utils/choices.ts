import type { PairFilters } from '@outgrown/rules/api/browse';
import { brandKey, brandProblem, resolveBrand } from '@outgrown/rules/brands';
import { readSizeChoice, sizeChoiceKey, SORTS, type SizeChoice, type Sort } from '@outgrown/rules/filters';
import { LIMITS } from '@outgrown/rules/limits';
import { CONDITIONS, SHOE_TYPES, WIDTHS, type Condition, type ShoeType, type Width } from '@outgrown/rules/listing';
import { amountText, readAmount } from '@outgrown/rules/money';
import { LADDER, sizeKey, type Size } from '@outgrown/rules/sizes';

/** All that a parent has chosen on Home or Search. It lives in the route's parameters, and so in the web address. */
export interface Choices {
  /** Such as "toddler:8" or "big_kid:4:wide". */
  size: string[];
  brand: string[];
  condition: Condition[];
  width: Width[];
  shoe_type: ShoeType[];
  min_price_cents: number | undefined;
  max_price_cents: number | undefined;
  q: string;
  sort: Sort;
  /** The id of the saved size being shopped for. A child's name stays out of the address. */
  child: string | undefined;
}

export type ChangeChoices = (change: Partial<Choices>) => void;
export type FilterName = 'size' | 'brand' | 'condition' | 'price' | 'shoe_type' | 'width';
type Params = Record<string, string | string[] | undefined>;

export const NO_FILTERS = {
  size: [],
  brand: [],
  condition: [],
  width: [],
  shoe_type: [],
  min_price_cents: undefined,
  max_price_cents: undefined,
  child: undefined,
} satisfies Partial<Choices>;

const PARAM_NAMES: Partial<Record<keyof Choices, string>> = { min_price_cents: 'min', max_price_cents: 'max', shoe_type: 'type' };

// A list is joined by commas, which a brand may hold too.
const joinList = (items: string[]): string => items.map(item => item.replace(/[%,]/g, encodeURIComponent)).join(',');
const splitList = (param: Params[string]): string[] =>
  [param ?? []].flat().flatMap(text => text.split(',').map(item => item.replace(/%(25|2C)/g, decodeURIComponent)));

/** An address can be typed or cut short, so whatever in it names nothing is left out. */
export function readChoices(params: Params = {}): Choices {
  const one = (name: string): string => [params[name]].flat()[0] ?? '';
  const among = <Value extends string>(known: readonly Value[], name: string): Value[] =>
    known.filter(value => splitList(params[name]).includes(value));
  const brands = splitList(params.brand).filter(brand => !brandProblem(brand));

  return {
    size: sizeKeysOf(sizesOf(splitList(params.size))),
    brand: [...new Map(brands.map(brand => [brandKey(brand), resolveBrand(brand)])).values()],
    condition: among(CONDITIONS, 'condition'),
    width: among(WIDTHS, 'width'),
    shoe_type: among(SHOE_TYPES, 'type'),
    min_price_cents: readAmount(one('min')).cents,
    max_price_cents: readAmount(one('max')).cents,
    q: [...one('q')].slice(0, LIMITS.searchCharacters).join(''),
    sort: among(SORTS, 'sort')[0] ?? 'newest',
    child: one('child') || undefined,
  };
}

/** The parameters that `change` touches. One at its default is undefined, which takes it out of the address. */
export function writeChoices(change: Partial<Choices>): Record<string, string | undefined> {
  return Object.fromEntries(
    Object.entries(change).map(([name, value]) => {
      const text = Array.isArray(value) ? joinList(value) : typeof value === 'number' ? amountText(value) : value;
      return [PARAM_NAMES[name as keyof Choices] ?? name, (name === 'sort' && text === 'newest') || !text ? undefined : text];
    })
  );
}

export const requestOf = ({ child: _child, q, ...filters }: Choices): PairFilters & { sort: Sort } => ({
  ...filters,
  q: q.trim() || undefined,
});

export const sizesOf = (keys: readonly string[]): SizeChoice[] => keys.flatMap(key => readSizeChoice(key) ?? []);

/** Each once and in order of length, so that the same sizes always make the same request. */
export function sizeKeysOf(sizes: readonly Parameters<typeof sizeChoiceKey>[0][]): string[] {
  return [
    ...new Set(
      LADDER.flatMap(rung =>
        sizes
          .filter(size => sizeKey(size) === rung.key)
          .map(sizeChoiceKey)
          .sort()
      )
    ),
  ];
}

export const toggled = <Value>(values: readonly Value[], value: Value): Value[] =>
  values.includes(value) ? values.filter(other => other !== value) : [...values, value];

/** Unticking a size on the ladder drops it at whatever width it was chosen. */
export function toggledSize(keys: readonly string[], size: Size): string[] {
  const others = sizesOf(keys).filter(chosen => sizeKey(chosen) !== sizeKey(size));
  return sizeKeysOf(others.length < keys.length ? others : [...others, size]);
}

export function chosenCount(choices: Choices, filter: FilterName): number {
  return filter === 'price' ? Number((choices.min_price_cents ?? choices.max_price_cents) !== undefined) : choices[filter].length;
}

export const cleared = (filter: FilterName): Partial<Choices> =>
  filter === 'price' ? { min_price_cents: undefined, max_price_cents: undefined } : { [filter]: [] };
