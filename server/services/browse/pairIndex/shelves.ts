import { CONDITIONS, SHOE_TYPES, WIDTHS, type Condition, type ShoeType, type Width } from '@outgrown/rules/listing';
import { LADDER, rungOf, type Size } from '@outgrown/rules/sizes';

/** A shelf is one combination of size, width, condition and shoe type. A filter on those is a choice of shelves. */
export interface Shelf extends Size {
  width: Width;
  condition: Condition;
  shoe_type: ShoeType;
}

/** A shelf's number is `fit * KINDS + kind`: a fit is a size with a width, and a kind is a condition with a shoe type. */
export const FITS = LADDER.length * WIDTHS.length;
export const KINDS = CONDITIONS.length * SHOE_TYPES.length;

export const SHELVES: readonly Shelf[] = LADDER.flatMap(({ size_system, size_value }) =>
  WIDTHS.flatMap(width =>
    CONDITIONS.flatMap(condition => SHOE_TYPES.map(shoe_type => ({ size_system, size_value, width, condition, shoe_type })))
  )
);

export function shelfOf(pair: Shelf): number {
  const fit = rungOf(pair)!.step * WIDTHS.length + WIDTHS.indexOf(pair.width);
  return fit * KINDS + CONDITIONS.indexOf(pair.condition) * SHOE_TYPES.length + SHOE_TYPES.indexOf(pair.shoe_type);
}

/** The sum of one fit's shelves of these kinds. */
export function inKinds(perShelf: Int32Array, fit: number, kinds: number[]): number {
  let count = 0;
  for (let at = 0; at < kinds.length; at++) count += perShelf[fit * KINDS + kinds[at]!]!;
  return count;
}

/** A pair's tag holds its shelf in the low bits and its brand's number above them. */
export const SHELF_BITS = Math.ceil(Math.log2(SHELVES.length));
export const SHELF_MASK = 2 ** SHELF_BITS - 1;
export const BRAND_MASK = 2 ** (32 - SHELF_BITS) - 1;
