import type { PriceGuide, PriceGuideQuery } from '@outgrown/rules/api/browse';
import { stepFrom } from '@outgrown/rules/sizes';
import { findPairs } from './findPairs';
import type { IndexFollower } from './IndexFollower';
import { select } from './Selection';

const NEAR_STEPS = [-2, -1, 0, 1, 2];
const FEWEST_PAIRS = 3;
const NEWEST_PAIRS = 100;

/** What the newest pairs like a seller's own are listed at. */
export class PriceGuidance {
  constructor(private readonly follower: IndexFollower) {}

  async guideFor({ brand, condition, ...own }: PriceGuideQuery): Promise<PriceGuide> {
    const index = await this.follower.current();
    const size = NEAR_STEPS.flatMap(steps => stepFrom(own, steps)?.key ?? []);
    // Brand moves a price more than condition does, so it is the last to be let go.
    for (const brands of brand ? [[brand], []] : [[]]) {
      for (const conditions of condition ? [[condition], []] : [[]]) {
        const selection = select(index, { size, brand: brands, condition: conditions });
        const slots = findPairs(index, selection, { sort: 'newest', most: NEWEST_PAIRS });
        if (slots.length < FEWEST_PAIRS) continue;
        const prices = Uint16Array.from(slots, slot => index.prices[slot]!).sort();
        const at = (share: number): number => prices[Math.floor(share * prices.length)]!;
        const likeness = { same_brand: brands.length > 0, same_condition: conditions.length > 0 };
        return { guide: { count: prices.length, low_cents: at(0.25), median_cents: at(0.5), high_cents: at(0.75), ...likeness } };
      }
    }
    return { guide: null };
  }
}
