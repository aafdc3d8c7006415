import { LADDER, type SizeSystem } from '@outgrown/rules/sizes';

/** Pairs by size key. A size with none may be left out. */
export type SizeCounts = Partial<Record<string, number>>;

export const groupTotal = (counts: SizeCounts, system: SizeSystem): number =>
  LADDER.reduce((total, rung) => total + (rung.size_system === system ? (counts[rung.key] ?? 0) : 0), 0);
