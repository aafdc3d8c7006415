import type { PriceGuide, PriceGuideQuery } from '@outgrown/rules/api/browse';
import { brandKey } from '@outgrown/rules/brands';
import type { SalePriceRepository } from '../../repositories/SalePriceRepository';

const FEWEST_SALES = 5;
const LATEST_SALES = 100;

/** What pairs of one brand, size group and condition usually sell for. */
export class PriceGuidance {
  constructor(private readonly sales: SalePriceRepository) {}

  async guideFor({ brand, ...likeness }: PriceGuideQuery): Promise<PriceGuide> {
    const prices = await this.sales.latest({ brand_key: brandKey(brand), ...likeness }, LATEST_SALES);
    if (prices.length < FEWEST_SALES) return { guide: null };
    prices.sort((a, b) => a - b);
    const at = (share: number): number => prices[Math.round(share * (prices.length - 1))]!;
    return { guide: { count: prices.length, low_cents: at(0.25), median_cents: at(0.5), high_cents: at(0.75) } };
  }
}
