import type { SizeAlert } from '@outgrown/rules/api/alerts';
import { sizeChoiceKey } from '@outgrown/rules/filters';
import { sizeKey, stepFrom, type Size } from '@outgrown/rules/sizes';
import type { Width } from '@outgrown/rules/listing';
import { sizeKeysOf, type Choices } from './choices';

/** A child one size on, at the same width; undefined at the top of the ladder. */
export function grown(child: SizeAlert): SizeAlert | undefined {
  const next = stepFrom(child, 1);
  return next && { ...child, size_system: next.size_system, size_value: next.size_value };
}

export const choicesFor = (child: SizeAlert): Partial<Choices> => ({ child: child.id, size: [sizeChoiceKey(child)] });

/** The child being shopped for, as long as the size filter still holds just their size or the next. */
export function chosenChild({ child: id, size }: Choices, saved: SizeAlert[] = []): { child: SizeAlert; sizeUp: boolean } | undefined {
  const child = saved.find(alert => alert.id === id);
  if (!child || size.length !== 1) return undefined;
  const next = grown(child);
  const sizeUp = !!next && size[0] === sizeChoiceKey(next);
  return sizeUp || size[0] === sizeChoiceKey(child) ? { child, sizeUp } : undefined;
}

/** Whether the size filter holds every saved size and no other, as "My sizes" leaves it. */
export const allChildrenChosen = (choices: Choices, saved: SizeAlert[] = []): boolean =>
  saved.length > 0 && !chosenChild(choices, saved) && sizeKeysOf(saved).join() === choices.size.join();

/** Those that get a chip. Alerts for two brands in one size would make two chips that look and act alike, so a nameless repeat has none. */
export const distinctChildren = (saved: SizeAlert[], chosen?: SizeAlert): SizeAlert[] =>
  saved.filter(child => {
    const alike = saved.filter(other => sizeChoiceKey(other) === sizeChoiceKey(child));
    return child.label || child === chosen || child === (alike.find(other => other.label || other === chosen) ?? alike[0]);
  });

/** The children whom a pair fits now, and those who will grow into it next. An alert's brand has no part in a fit. */
export function wearersOf(pair: Size & { width: Width }, saved: SizeAlert[]): { now: SizeAlert[]; next: SizeAlert[] } {
  const fits = (child: SizeAlert | undefined): boolean =>
    !!child && sizeKey(child) === sizeKey(pair) && (child.width === 'any' || child.width === pair.width);
  return { now: saved.filter(fits), next: saved.filter(child => fits(grown(child))) };
}
