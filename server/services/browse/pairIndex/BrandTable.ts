import { brandKey, resolveBrand } from '@outgrown/rules/brands';
import { BRAND_MASK } from './shelves';
import { SortedEntries } from './SortedEntries';

export interface Brand {
  number: number;
  key: string;
  /** As a JSON string. An unlisted brand goes by the spelling of the first pair that had it. */
  quotedName: string;
  byPrice: SortedEntries;
}

/** Numbers the brands that are on sale. A brand's number is reused once its last pair has gone. */
export class BrandTable {
  readonly all: Brand[] = [];
  private readonly byKey = new Map<string, Brand>();
  private readonly vacant: number[] = [];

  find(typed: string): Brand | undefined {
    // A key is its own key, so the usual spelling needs no resolving.
    return this.byKey.get(typed.toLowerCase()) ?? this.byKey.get(brandKey(typed));
  }

  findOrAdd(typed: string): Brand {
    return this.find(typed) ?? this.add(typed);
  }

  dropIfEmpty({ number, key, byPrice }: Brand): void {
    if (byPrice.length > 0) return;
    this.byKey.delete(key);
    this.vacant.push(number);
  }

  private add(typed: string): Brand {
    const number = this.vacant.pop() ?? this.all.length;
    if (number > BRAND_MASK) throw new Error(`The index holds at most ${BRAND_MASK + 1} different brands`);
    const brand = { number, key: brandKey(typed), quotedName: JSON.stringify(resolveBrand(typed)), byPrice: new SortedEntries() };
    this.all[number] = brand;
    this.byKey.set(brand.key, brand);
    return brand;
  }
}
