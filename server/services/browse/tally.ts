import { CONDITIONS, PRICE_CENTS, SHOE_TYPES, WIDTHS } from '@outgrown/rules/listing';
import { LADDER } from '@outgrown/rules/sizes';
import type { PairIndex } from './pairIndex/PairIndex';
import { FITS, inKinds, KINDS, SHELF_BITS, SHELF_MASK } from './pairIndex/shelves';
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
  const { brands, fitMisses, kinds, leastPrice, mostPrice } = selection;
  const add = (tags: Uint32Array, from: number, to: number): void => addByShelf(perShelf, tags, from, to);
  if (brands) return brands.forEach(brand => brand.byPrice.readBetween(leastPrice, mostPrice, add));
  if (anyPrice(selection)) return perShelf.set(index.shelfSizes);
  index.fits.forEach((list, fit) => {
    // Of a fit that is left out, only the sum over the wanted kinds is read. If all are wanted, any one shelf can hold it.
    if (fitMisses[fit] !== 0 && kinds.length === KINDS) perShelf[fit * KINDS] = list.countBetween(leastPrice, mostPrice);
    else list.readBetween(leastPrice, mostPrice, add);
  });
}

function addRow(perBrand: Int32Array, row: Uint32Array): void {
  for (let brand = Math.min(row.length, perBrand.length) - 1; brand >= 0; brand--) perBrand[brand]! += row[brand]!;
}

/** The index has these counts ready for a choice of fits, of kinds or of prices. Only two such choices together need a pass over pairs. */
function countBrands(index: PairIndex, selection: Selection, perBrand: Int32Array): void {
  const { misses, fits, kinds, leastPrice, mostPrice } = selection;
  const [anyFit, anyKind] = [fits.length === FITS, kinds.length === KINDS];
  if (anyFit && anyKind) for (const { number, byPrice } of index.brands.all) perBrand[number] = byPrice.countBetween(leastPrice, mostPrice);
  else if (anyKind && anyPrice(selection)) for (const fit of fits) addRow(perBrand, index.brandsInFit[fit]!);
  else if (anyFit && anyPrice(selection)) for (const kind of kinds) addRow(perBrand, index.brandsInKind[kind]!);
  else
    for (const fit of fits)
      index.fits[fit]!.readBetween(leastPrice, mostPrice, (tags, from, to) => addByBrand(perBrand, misses, tags, from, to));
}

const zeros = ({ length }: readonly unknown[]): number[] => new Array<number>(length).fill(0);

function sumShelves(perShelf: Int32Array, { fitMisses, kindMisses, fits, kinds }: Selection, brand: Int32Array): Tally {
  const [size, width, condition, shoe_type] = [zeros(LADDER), zeros(WIDTHS), zeros(CONDITIONS), zeros(SHOE_TYPES)];
  let total = 0;
  fitMisses.forEach((missed, fit) => {
    const count = inKinds(perShelf, fit, kinds);
    if ((missed & ~MISS.size) === 0) size[Math.floor(fit / width.length)]! += count;
    if ((missed & ~MISS.width) === 0) width[fit % width.length]! += count;
    if (missed === 0) total += count;
  });
  kindMisses.forEach((missed, kind) => {
    let count = 0;
    for (const fit of fits) count += perShelf[fit * KINDS + kind]!;
    if ((missed & ~MISS.condition) === 0) condition[Math.floor(kind / shoe_type.length)]! += count;
    if ((missed & ~MISS.shoe_type) === 0) shoe_type[kind % shoe_type.length]! += count;
  });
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
  return sumShelves(perShelf, selection, perBrand);
}
