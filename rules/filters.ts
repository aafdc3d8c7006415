import { WIDTHS, type Width } from './listing';
import { rungByKey, sizeKey, type Size } from './sizes';

export const SORTS = ['newest', 'total_asc', 'total_desc'] as const;
export type Sort = (typeof SORTS)[number];

/** The price filter's ready-made limits, in cents. */
export const PRICE_STEPS = [1000, 1500, 2000, 3000, 5000] as const;

/** One choice in the size filter. It carries its own width, so that one child's "wide" hides no other's shoes. */
export interface SizeChoice extends Size {
  width?: Width | undefined;
}

/** As in a query: "toddler:8" or "big_kid:4:wide". A saved size can be passed as it is. */
export function sizeChoiceKey(choice: Size & { width?: Width | 'any' | undefined }): string {
  return choice.width && choice.width !== 'any' ? `${sizeKey(choice)}:${choice.width}` : sizeKey(choice);
}

/** Undefined unless `key` names a size on the ladder and, if anything follows it, a width or "any". */
export function readSizeChoice(key: string): SizeChoice | undefined {
  const [, system, value, typedWidth = 'any'] = /^(\w+):(\d+(?:\.\d+)?)(?::(\w+))?$/.exec(key) ?? [];
  const rung = rungByKey(`${system}:${Number(value)}`);
  const width = WIDTHS.find(known => known === typedWidth);
  return rung && (width || typedWidth === 'any') ? { size_system: rung.size_system, size_value: rung.size_value, width } : undefined;
}
