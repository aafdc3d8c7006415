export const SIZE_SYSTEMS = ['toddler', 'little_kid', 'big_kid'] as const;
export type SizeSystem = (typeof SIZE_SYSTEMS)[number];

/** Every number from 1 to 7 names two shoes, so a value never travels without its system. */
export interface Size {
  size_system: SizeSystem;
  size_value: number;
}

export interface Rung extends Size {
  /** The place in order of length, from 0. */
  step: number;
  /** As in a filter: "toddler:8". */
  key: string;
  uk: number;
  eu: number;
  inches: number;
  cm: number;
}

// UK, EU and foot length follow Nike's published kids' chart. Brands differ, so a conversion is always "about".
const CHART: [system: SizeSystem, value: number, uk: number, eu: number, inches: number][] = [
  ['toddler', 1, 0.5, 16, 3.56],
  ['toddler', 1.5, 1, 16.5, 3.75],
  ['toddler', 2, 1.5, 17, 3.94],
  ['toddler', 2.5, 2, 18, 4.06],
  ['toddler', 3, 2.5, 18.5, 4.25],
  ['toddler', 3.5, 3, 19, 4.44],
  ['toddler', 4, 3.5, 19.5, 4.56],
  ['toddler', 4.5, 4, 20, 4.75],
  ['toddler', 5, 4.5, 21, 4.94],
  ['toddler', 5.5, 5, 21.5, 5.06],
  ['toddler', 6, 5.5, 22, 5.25],
  ['toddler', 6.5, 6, 22.5, 5.44],
  ['toddler', 7, 6.5, 23.5, 5.56],
  ['toddler', 7.5, 7, 24, 5.75],
  ['toddler', 8, 7.5, 25, 5.94],
  ['toddler', 8.5, 8, 25.5, 6.06],
  ['toddler', 9, 8.5, 26, 6.25],
  ['toddler', 9.5, 9, 26.5, 6.44],
  ['toddler', 10, 9.5, 27, 6.56],
  ['little_kid', 10.5, 10, 27.5, 6.75],
  ['little_kid', 11, 10.5, 28, 6.94],
  ['little_kid', 11.5, 11, 28.5, 7.06],
  ['little_kid', 12, 11.5, 29.5, 7.25],
  ['little_kid', 12.5, 12, 30, 7.44],
  ['little_kid', 13, 12.5, 31, 7.56],
  ['little_kid', 13.5, 13, 31.5, 7.75],
  ['little_kid', 1, 13.5, 32, 7.94],
  ['little_kid', 1.5, 1, 33, 8.06],
  ['little_kid', 2, 1.5, 33.5, 8.25],
  ['little_kid', 2.5, 2, 34, 8.44],
  ['little_kid', 3, 2.5, 35, 8.56],
  ['big_kid', 3.5, 3, 35.5, 8.75],
  ['big_kid', 4, 3.5, 36, 8.81],
  ['big_kid', 4.5, 4, 36.5, 8.94],
  ['big_kid', 5, 4.5, 37.5, 9.12],
  ['big_kid', 5.5, 5, 38, 9.25],
  ['big_kid', 6, 5.5, 38.5, 9.38],
  ['big_kid', 6.5, 6, 39, 9.56],
  ['big_kid', 7, 6, 40, 9.69],
];

export const sizeKey = (size: Size): string => `${size.size_system}:${size.size_value}`;

/** All sizes, shortest first. */
export const LADDER: readonly Rung[] = CHART.map(([size_system, size_value, uk, eu, inches], step) => ({
  size_system,
  size_value,
  step,
  key: sizeKey({ size_system, size_value }),
  uk,
  eu,
  inches,
  cm: Math.round(inches * 25.4) / 10,
}));

const RUNGS = new Map(LADDER.map(rung => [rung.key, rung]));
const SYSTEM_NAMES: Record<SizeSystem, string> = { toddler: 'toddler', little_kid: 'little kid', big_kid: 'big kid' };

export const rungByKey = (key: string): Rung | undefined => RUNGS.get(key);
export const rungOf = (size: Size): Rung | undefined => RUNGS.get(sizeKey(size));

/** The size so many steps longer, or shorter if negative; undefined off the ladder's ends. */
export function stepFrom(size: Size, steps: number): Rung | undefined {
  const rung = rungOf(size);
  return rung && LADDER[rung.step + steps];
}

/** "little kid 11", for the middle of a sentence that the server writes. */
export const sizeName = (size: Size): string => `${SYSTEM_NAMES[size.size_system]} ${size.size_value}`;

export function sizeProblem(size: Size): string | undefined {
  return rungOf(size)
    ? undefined
    : `There is no size ${sizeName(size)}. Toddler runs 1 to 10, little kid 10.5 to 13.5 and 1 to 3, big kid 3.5 to 7, in half sizes`;
}
