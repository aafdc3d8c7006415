import { LIMITS } from './limits';
import { dollars } from './money';
import { lengthProblem, tidy, type Problem } from './text';

export const WIDTHS = ['regular', 'wide'] as const;
export const ALERT_WIDTHS = ['regular', 'wide', 'any'] as const;
export const CONDITIONS = ['new_with_box', 'new_no_box', 'like_new', 'good', 'fair'] as const;
export const SHOE_TYPES = ['sneakers', 'boots', 'rain_boots', 'snow_boots', 'sandals', 'dress', 'cleats', 'slippers', 'other'] as const;

export type Width = (typeof WIDTHS)[number];
export type AlertWidth = (typeof ALERT_WIDTHS)[number];
export type Condition = (typeof CONDITIONS)[number];
export type ShoeType = (typeof SHOE_TYPES)[number];

export const PRICE_CENTS = { least: 500, most: 50_000 } as const;
export const SHIPPING_CENTS = { least: 0, most: 3000 } as const;

function rangeProblem(thing: string, cents: number, { least, most }: { least: number; most: number }): Problem {
  return cents < least || cents > most ? `${thing} must be from ${dollars(least)} to ${dollars(most)}` : undefined;
}

export const priceProblem = (cents: number): Problem => rangeProblem('The price', cents, PRICE_CENTS);
export const shippingProblem = (cents: number): Problem => rangeProblem('Shipping', cents, SHIPPING_CENTS);
export const titleProblem = (title: string): Problem => lengthProblem('title', tidy(title), 3, 60);
export const descriptionProblem = (text: string): Problem => lengthProblem('description', text.trim(), 0, 1000);

export function photosProblem(photos: readonly unknown[]): Problem {
  if (photos.length === 0) return 'Add at least one photo';
  if (photos.length > LIMITS.listingPhotos) return `A pair can have at most ${LIMITS.listingPhotos} photos`;
  return new Set(photos).size < photos.length ? 'The same photo is there twice' : undefined;
}

export interface Thresholds {
  auto_accept_cents: number | null;
  auto_decline_below_cents: number | null;
}

/** By field; empty if the thresholds suit the price and each other. */
export function thresholdProblems(
  priceCents: number,
  { auto_accept_cents: accept, auto_decline_below_cents: decline }: Thresholds
): Partial<Record<keyof Thresholds, string>> {
  const tooHigh = `This can't be above your price of ${dollars(priceCents)}`;
  if (accept !== null && accept > priceCents) return { auto_accept_cents: tooHigh };
  if (decline !== null && decline > priceCents) return { auto_decline_below_cents: tooHigh };
  if (accept !== null && decline !== null && decline > accept)
    return { auto_decline_below_cents: `This can't be above the ${dollars(accept)} that you accept` };
  return {};
}
