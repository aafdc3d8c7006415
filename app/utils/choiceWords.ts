import type { WayOut } from '@outgrown/rules/api/browse';
import { sizeChoiceKey, type SizeChoice } from '@outgrown/rules/filters';
import { dollars } from '@outgrown/rules/money';
import { t } from 'i18next';
import { chosenCount, cleared, sizesOf, toggled, type Choices } from './choices';
import { conditionName, fitPhrase, pairCount, shoeTypeName, sizeLabel, widthName } from './pairWords';

export interface PriceRange {
  min_price_cents?: number;
  max_price_cents?: number;
}

export function priceRangeLabel({ min_price_cents: min, max_price_cents: max }: PriceRange): string {
  if (min === undefined) return t('browse:price.under', { max: dollars(max ?? 0) });
  return max === undefined
    ? t('browse:price.over', { min: dollars(min) })
    : t('browse:price.between', { min: dollars(min), max: dollars(max) });
}

const sizeChoiceLabel = (size: SizeChoice): string =>
  size.width ? t('pair:withWidth', { size: sizeLabel(size), width: widthName(size.width) }) : sizeLabel(size);

/** Each chosen filter, with the change that removes it. */
export function chosenFilters(choices: Choices): { label: string; without: Partial<Choices> }[] {
  return [
    ...sizesOf(choices.size).map(size => ({ label: sizeChoiceLabel(size), without: { size: toggled(choices.size, sizeChoiceKey(size)) } })),
    ...choices.brand.map(brand => ({ label: brand, without: { brand: toggled(choices.brand, brand) } })),
    ...choices.condition.map(one => ({ label: conditionName(one), without: { condition: toggled(choices.condition, one) } })),
    ...(chosenCount(choices, 'price') ? [{ label: priceRangeLabel(choices), without: cleared('price') }] : []),
    ...choices.shoe_type.map(type => ({ label: shoeTypeName(type), without: { shoe_type: toggled(choices.shoe_type, type) } })),
    ...choices.width.map(width => ({ label: widthName(width), without: { width: toggled(choices.width, width) } })),
  ];
}

export function wayOutLabel(way: WayOut): string {
  const { count } = way;
  switch (way.kind) {
    case 'near_size':
      return t('browse:wayOut.near_size', { count, size: fitPhrase(sizesOf(way.filters.size ?? [])[0] ?? way) });
    case 'without_filter':
      return t(`browse:wayOut.${way.filter}`, { count });
    case 'without_words':
      return t('browse:wayOut.without_words', { count, words: way.words });
    case 'size_only':
      return t('browse:wayOut.size_only', { count });
    case 'everything':
      return t('browse:wayOut.everything', { pairs: pairCount(count) });
  }
}
