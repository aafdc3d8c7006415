import { CONDITIONS, PRICE_CENTS, SHOE_TYPES, WIDTHS } from '@outgrown/rules/listing';
import { LADDER } from '@outgrown/rules/sizes';
import type { PairIndex } from './pairIndex/PairIndex';
import { FITS, KINDS, SHELF_BITS, SHELF_MASK } from './pairIndex/shelves';
import { MISS, type Selection } from './Selection';

/** Each count is at its value's place in the ladder, the brand table or the rules' list. */
export interface Tally {
  total: number;
  size: number[];
  brand: Int32Array;
  condition: number[];
  width: number[];
  shoe_type: number[];
}

/** A count begins and ends within one call, so all can share this. */
const SCRATCH = new Int32Array(FITS * KINDS);

const anyPrice = ({ leastPrice, mostPrice }: Selection): boolean => leastPrice === PRICE_CENTS.least && mostPrice === PRICE_CENTS.most;

/** With words to match, both counts come from one pass over the pairs that have them. */
function countMatches(
  { tags, prices }: PairIndex,
  selection: Selection,
  words: Uint32Array,
  perShelf: Int32Array,
  perBrand: Int32Array
): void {
  const { misses, wantedBrands, leastPrice, mostPrice } = selection;
  for (let at = 0; at < words.length; at++) {
    for (let bits = words[at]! | 0; bits !== 0; bits &= bits - 1) {
      const slot = at * 32 + 31 - Math.clz32(bits & -bits);
      if (prices[slot]! < leastPrice || prices[slot]! > mostPrice) continue;
      const shelf = tags[slot]! & SHELF_MASK;
      const brand = tags[slot]! >>> SHELF_BITS;
      perShelf[shelf]! += wantedBrands[brand]!;
      if (misses[shelf] === 0) perBrand[brand]!++;
    }
  }
}

function addByShelf(perShelf: Int32Array, tags: Uint32Array, from: number, to: number): void {
  for (let at = from; at < to; at++) perShelf[tags[at]! & SHELF_MASK]!++;
}

function addByBrand(perBrand: Int32Array, misses: Uint8Array, tags: Uint32Array, from: number, to: number): void {
  // The sum is one for no misses and zero for any, without a branch that the processor would often guess wrong.
  for (let at = from; at < to; at++) perBrand[tags[at]! >>> SHELF_BITS]! += (misses[tags[at]! & SHELF_MASK]! - 1) >>> 31;
}

function countShelves(index: PairIndex, selection: Selection, perShelf: Int32Array): void {
  const { brands, leastPrice, mostPrice } = selection;
  if (!brands && anyPrice(selection)) return perShelf.set(index.shelfSizes);
  for (const list of brands?.map(brand => brand.byPrice) ?? index.fits)
    list.readBetween(leastPrice, mostPrice, (tags, from, to) => addByShelf(perShelf, tags, from, to));
}

function countBrands(index: PairIndex, selection: Selection, perBrand: Int32Array): void {
  const { misses, leastPrice, mostPrice } = selection;
  if (misses.some(missed => missed !== 0)) {
    for (const list of selection.fits)
      list.readBetween(leastPrice, mostPrice, (tags, from, to) => addByBrand(perBrand, misses, tags, from, to));
  } else for (const { number, byPrice } of index.brands.all) perBrand[number] = byPrice.countBetween(leastPrice, mostPrice);
}

const zeros = ({ length }: readonly unknown[]): number[] => new Array<number>(length).fill(0);

function sumShelves(perShelf: Int32Array, misses: Uint8Array, brand: Int32Array): Tally {
  const [size, width, condition, shoe_type] = [zeros(LADDER), zeros(WIDTHS), zeros(CONDITIONS), zeros(SHOE_TYPES)];
  const [conditions, types] = [condition.length, shoe_type.length];
  const { size: onlySize, width: onlyWidth, condition: onlyCondition, shoe_type: onlyType } = MISS;
  let total = 0;
  for (let fit = 0; fit < FITS; fit++) {
    let inAll = 0;
    let inSize = 0;
    let inWidth = 0;
    let shelf = fit * KINDS;
    for (let grade = 0; grade < conditions; grade++) {
      for (let type = 0; type < types; type++, shelf++) {
        const count = perShelf[shelf]!;
        const missed = misses[shelf]!;
        if (missed === onlySize) inSize += count;
        else if (missed === 0) {
          inAll += count;
          condition[grade]! += count;
          shoe_type[type]! += count;
        } else if (missed === onlyWidth) inWidth += count;
        else if (missed === onlyCondition) condition[grade]! += count;
        else if (missed === onlyType) shoe_type[type]! += count;
      }
    }
    size[Math.floor(fit / width.length)]! += inAll + inSize;
    width[fit % width.length]! += inAll + inWidth;
    total += inAll;
  }
  return { total, size, brand, condition, width, shoe_type };
}

/** Exact counts. Without `byBrand` the brand counts may be left at zero, which saves a pass. */
export function tally(index: PairIndex, selection: Selection, { byBrand } = { byBrand: true }): Tally {
  const perShelf = SCRATCH.fill(0);
  const perBrand = new Int32Array(selection.wantedBrands.length);
  if (selection.text) countMatches(index, selection, selection.text.words, perShelf, perBrand);
  else if (selection.leastPrice <= selection.mostPrice) {
    countShelves(index, selection, perShelf);
    if (byBrand) countBrands(index, selection, perBrand);
  }
  return sumShelves(perShelf, selection.misses, perBrand);
}
