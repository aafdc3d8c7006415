import { LADDER, type Rung } from './sizes';

export const MEASURES = ['cm', 'inches', 'eu', 'uk'] as const;
export type Measure = (typeof MEASURES)[number];

export type SizeFinding = { sizes: Rung[]; problem?: undefined } | { sizes?: undefined; problem: 'unreadable' | 'tooSmall' | 'tooLarge' };

const UNITS: [unit: RegExp, measure: Measure, scale: number][] = [
  [/mm/, 'cm', 0.1],
  [/cms?/, 'cm', 1],
  [/inch(es)?|in\b\.?|["”]|′′|''/, 'inches', 1],
  [/eur?/, 'eu', 1],
  [/uk/, 'uk', 1],
];

/** How far below the first rung a number still counts as that rung. */
const SLACK: Record<Measure, number> = { cm: 0.5, inches: 0.2, eu: 1, uk: 0.5 };
/** A tape is not read finer than this, so a foot this much over a size still takes it. */
const TAPE: Partial<Record<Measure, number>> = { cm: 0.05, inches: 0.02 };

/** "16.5", "16,5" or "6 1/2". */
function readNumber(text: string): number | undefined {
  const fraction = /^(?:(\d+)[\s-]+)?(\d+)\s*[/⁄]\s*(\d+)$/.exec(text);
  if (fraction) {
    const [whole = 0, top = 0, bottom = 0] = fraction.slice(1).map(part => Number(part ?? 0));
    // "27/28" is a double size on a tag, not a fraction: it takes the longer.
    if (whole === 0 && top > 3 && bottom === top + 1) return bottom;
    return top < bottom ? whole + top / bottom : undefined;
  }
  return /^(\d+[.,]?\d*|[.,]\d+)$/.test(text) ? Number(text.replace(',', '.')) : undefined;
}

/** A shoe must not be shorter than the foot, and a tag between two rungs takes the longer. UK numbers start again after 13.5. */
export function sizesAbout(measure: Measure, amount: number): SizeFinding {
  const marks = LADDER.map(rung => rung[measure]);
  const [least, most] = [Math.min(...marks), Math.max(...marks)];
  if (amount < least - SLACK[measure]) return { problem: 'tooSmall' };
  if (amount > most + (TAPE[measure] ?? 0)) return { problem: 'tooLarge' };
  const mark = Math.min(...marks.filter(other => other >= amount - (TAPE[measure] ?? 0)));
  return { sizes: LADDER.filter(rung => rung[measure] === mark) };
}

/** The sizes for a foot's length or a tag's number, as typed. A unit in the text outranks the chosen one. */
export function findSize(chosen: Measure, typed: string): SizeFinding {
  const text = typed
    .replace(/[¼-¾⅐-⅞]/g, ' $&')
    .normalize('NFKC')
    .toLowerCase();
  const [unit, measure, scale] = UNITS.find(([pattern]) => pattern.test(text)) ?? ['', chosen, 1];
  const amount = readNumber(text.replace(unit, '').trim());
  return amount === undefined ? { problem: 'unreadable' } : sizesAbout(measure, amount * scale);
}
