import type { SizeAlert } from '@outgrown/rules/api/alerts';
import type { SearchChip } from '@outgrown/rules/api/browse';
import { brandKey } from '@outgrown/rules/brands';
import type { SizeChoice } from '@outgrown/rules/filters';
import { sizeKey } from '@outgrown/rules/sizes';
import { sizesOf, type Choices } from './choices';

export type Wish = Pick<SizeAlert, 'size_system' | 'size_value' | 'width' | 'brand'>;

const only = <Value>(values: Value[]): Value | undefined => (new Set(values).size === 1 ? values[0] : undefined);

/** The alerts that would catch what is being looked for: one a size. An alert has one brand and width, so several mean any. */
export function wishesOf(choices: Choices, understood: SearchChip[]): Pick<Wish, 'width' | 'brand'> & { wishes: Wish[] } {
  const width = only([...choices.width, ...understood.flatMap(chip => (chip.kind === 'width' ? chip.width : []))]) ?? 'any';
  const brand = only([...choices.brand, ...understood.flatMap(chip => (chip.kind === 'brand' ? chip.brand : []))]) ?? null;
  const typed = understood.flatMap(chip => (chip.kind === 'size' && chip.sizes.length === 1 ? chip.sizes : []));
  const sizes: SizeChoice[] = typed.length > 0 ? typed : sizesOf(choices.size);
  const wishes = sizes.map(({ size_system, size_value, width: own }): Wish => ({ size_system, size_value, width: own ?? width, brand }));
  return { width, brand, wishes };
}

/** Whether every pair that suits `wish` would set off `alert`, were it on. */
export const covers = (alert: SizeAlert, wish: Wish): boolean =>
  sizeKey(alert) === sizeKey(wish) &&
  (alert.width === 'any' || alert.width === wish.width) &&
  (alert.brand === null || (wish.brand !== null && brandKey(alert.brand) === brandKey(wish.brand)));
