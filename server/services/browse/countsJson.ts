import { CONDITIONS, SHOE_TYPES, WIDTHS } from '@outgrown/rules/listing';
import { LADDER } from '@outgrown/rules/sizes';
import type { BrandTable } from './pairIndex/BrandTable';
import type { Tally } from './tally';

type Names = readonly { quotedName: string }[];

const quote = (names: readonly string[]): Names => names.map(name => ({ quotedName: JSON.stringify(name) }));
const NAMES = {
  size: quote(LADDER.map(rung => rung.key)),
  condition: quote(CONDITIONS),
  width: quote(WIDTHS),
  shoe_type: quote(SHOE_TYPES),
};

function record(names: Names, counts: ArrayLike<number>): string {
  let fields = '';
  for (let at = 0; at < counts.length; at++) if (counts[at]! > 0) fields += `${fields && ','}${names[at]!.quotedName}:${counts[at]}`;
  return `{${fields}}`;
}

/** A `pairCounts` as JSON. */
export function countsJson({ total, size, brand, condition, width, shoe_type }: Tally, brands: BrandTable): string {
  return (
    `{"total":${total},"size":${record(NAMES.size, size)},"brand":${record(brands.all, brand)},` +
    `"condition":${record(NAMES.condition, condition)},"width":${record(NAMES.width, width)},"shoe_type":${record(NAMES.shoe_type, shoe_type)}}`
  );
}
