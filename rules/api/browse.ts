import { z } from 'zod';
import { readSizeChoice, SORTS } from '../filters';
import { LIMITS } from '../limits';
import { CONDITIONS, SHOE_TYPES, WIDTHS } from '../listing';
import { SIZE_SYSTEMS } from '../sizes';
import { lengthProblem } from '../text';
import { cents, pageOf, pageQuery, rule, sizeFields } from './common';
import { brand, pairCard } from './listings';

const MOST_CHOICES = 200;

/** A parameter that may be given once or many times. */
function repeated<T extends z.ZodType>(choice: T): z.ZodOptional<z.ZodType<z.output<T>[]>> {
  const choices = z.array(choice).max(MOST_CHOICES, `A filter can have at most ${MOST_CHOICES} choices`);
  return z.preprocess(given => (typeof given === 'string' ? [given] : given), choices).optional();
}

const oneOf = <const T extends readonly string[]>(name: string, values: T): z.ZodEnum<z.core.util.ToEnum<T[number]>> =>
  z.enum(values, `The ${name} must be one of ${values.join(', ')}`);

const sizeChoice = z.string().refine(readSizeChoice, 'The size must be one on the ladder, like toddler:8 or big_kid:4:wide');

function priceBound(name: string): z.ZodOptional<z.ZodType<number, string>> {
  const message = `The ${name} must be a whole number of cents`;
  return z
    .string(message)
    .regex(/^\d{1,9}$/, message)
    .transform(Number)
    .optional();
}

export const browseQuery = pageQuery.extend({
  size: repeated(sizeChoice),
  brand: repeated(z.string().trim().min(1, 'Enter the brand').max(80, 'The brand is too long')),
  condition: repeated(oneOf('condition', CONDITIONS)),
  width: repeated(oneOf('width', WIDTHS)),
  shoe_type: repeated(oneOf('shoe type', SHOE_TYPES)),
  min_price_cents: priceBound('lowest price'),
  max_price_cents: priceBound('highest price'),
  q: z
    .string()
    .superRefine(rule((text: string) => lengthProblem('search', text, 0, LIMITS.searchCharacters)))
    .optional(),
  sort: oneOf('sort', SORTS).default('newest'),
  counts: z.enum(['true', 'false'], 'Counts must be true or false').optional(),
});

/** All that narrows a page. Choices within one filter are OR; the filters, and the search, are AND. */
export const pairFilters = z
  .object({
    size: z.array(z.string()),
    brand: z.array(z.string()),
    condition: z.array(z.enum(CONDITIONS)),
    width: z.array(z.enum(WIDTHS)),
    shoe_type: z.array(z.enum(SHOE_TYPES)),
    min_price_cents: cents,
    max_price_cents: cents,
    q: z.string(),
  })
  .partial();

/** Each filter's counts apply the search and all other filters, and ignore its own. Zeros are left out. */
export const pairCounts = z.object({
  total: z.int(),
  size: z.record(z.string(), z.int()),
  brand: z.record(z.string(), z.int()),
  condition: z.partialRecord(z.enum(CONDITIONS), z.int()),
  width: z.partialRecord(z.enum(WIDTHS), z.int()),
  shoe_type: z.partialRecord(z.enum(SHOE_TYPES), z.int()),
});

export const priceCountsQuery = browseQuery.pick({ size: true, brand: true, condition: true, width: true, shoe_type: true, q: true });

/** For each of `PRICE_STEPS`, how many of the matching pairs cost that much or less. */
export const priceCounts = z.object({ up_to: z.record(z.string(), z.int()) });

/** `words` is the part of the search that was read. Searching for `q_without` removes the chip. */
const chip = { words: z.string(), q_without: z.string() };

export const searchChip = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('size'),
    ...chip,
    /** Several if the words name more than one, so ask which: searching for a size's `q` chooses it. None if there is no such size. */
    sizes: z.array(z.object({ ...sizeFields, q: z.string() })),
  }),
  z.object({ kind: z.literal('size_group'), ...chip, size_system: z.enum(SIZE_SYSTEMS) }),
  z.object({ kind: z.literal('width'), ...chip, width: z.enum(WIDTHS) }),
  z.object({ kind: z.literal('condition'), ...chip, conditions: z.array(z.enum(CONDITIONS)) }),
  z.object({ kind: z.literal('price'), ...chip, min_price_cents: cents.optional(), max_price_cents: cents.optional() }),
  z.object({ kind: z.literal('brand'), ...chip, brand: z.string() }),
  z.object({ kind: z.literal('spelling'), ...chip, corrected: z.string() }),
]);

/** Putting `filters` in place of all the current ones, the search too, gives exactly `count` pairs. */
const exit = { count: z.int(), filters: pairFilters };

export const wayOut = z.discriminatedUnion('kind', [
  // "3 in toddler 8.5"
  z.object({ kind: z.literal('near_size'), ...exit, ...sizeFields }),
  // "5 without the brand"
  z.object({
    kind: z.literal('without_filter'),
    ...exit,
    filter: z.enum(['size', 'brand', 'condition', 'width', 'shoe_type', 'price', 'q']),
  }),
  // "4 without “glitter”"
  z.object({ kind: z.literal('without_words'), ...exit, words: z.string() }),
  // Only when no single change helps: "12 in this size", and failing that "240 pairs in all".
  z.object({ kind: z.literal('size_only'), ...exit }),
  z.object({ kind: z.literal('everything'), ...exit }),
]);

export const browsePage = pageOf(pairCard).extend({
  /** With `counts=true`. */
  counts: pairCounts.optional(),
  /** With `q`, in the order typed. Plain words get no chip. */
  understood: z.array(searchChip).optional(),
  /** With `counts=true` when nothing matches, nearest first. Empty only if no pair is on sale. */
  ways_out: z.array(wayOut).optional(),
});

export const priceGuideQuery = z.object({ brand, size_system: sizeFields.size_system, condition: z.enum(CONDITIONS) });

/** What comparable pairs sold for: the middle half runs from `low_cents` to `high_cents`. Null if there are too few sales to say. */
export const priceGuide = z.object({
  guide: z.object({ count: z.int(), low_cents: cents, median_cents: cents, high_cents: cents }).nullable(),
});

export type BrowseQuery = z.output<typeof browseQuery>;
export type PairFilters = z.input<typeof pairFilters>;
export type PairCounts = z.input<typeof pairCounts>;
export type PriceCounts = z.input<typeof priceCounts>;
export type SearchChip = z.input<typeof searchChip>;
export type WayOut = z.input<typeof wayOut>;
export type BrowsePage = z.input<typeof browsePage>;
export type PriceGuideQuery = z.output<typeof priceGuideQuery>;
export type PriceGuide = z.input<typeof priceGuide>;
