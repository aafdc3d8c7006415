import type { Quote } from '@outgrown/rules/api/checkout';
import type { DescribedPair } from '@outgrown/rules/api/listings';
import { dollars } from '@outgrown/rules/money';
import { t } from 'i18next';
import { conditionName, shoeTypeName, sizeLabel, widthName } from './pairWords';

/** The quote that a buyer would expect from the listing as they last saw it. */
export const expectedQuote = (quote: Quote, seen: DescribedPair | undefined): Quote =>
  !seen || seen.version >= quote.listing_version
    ? quote
    : { ...quote, pair: seen, shipping_cents: seen.shipping_cents, item_cents: quote.offer_id ? quote.item_cents : seen.price_cents };

const facts = ({ pair, item_cents, shipping_cents, credit_used_cents }: Quote): Record<Fact, string> => ({
  price: dollars(item_cents),
  shipping: dollars(shipping_cents),
  credit: dollars(credit_used_cents),
  size: sizeLabel(pair),
  width: widthName(pair.width),
  brand: pair.brand,
  condition: conditionName(pair.condition),
  type: shoeTypeName(pair.shoe_type),
  title: pair.title,
});
const FACTS = ['price', 'shipping', 'credit', 'size', 'width', 'brand', 'condition', 'type', 'title'] as const;
type Fact = (typeof FACTS)[number];

/** A sentence for each thing that differs between what the buyer saw and what they would now buy. */
export function quoteChanges(seen: Quote, current: Quote): string[] {
  const [was, now] = [facts(seen), facts(current)];
  return [
    seen.offer_id && !current.offer_id && t('checkout:changed.holdEnded'),
    ...FACTS.map(fact => was[fact] !== now[fact] && t(`checkout:changed.${fact}`, { was: was[fact], now: now[fact] })),
    seen.pair.description !== current.pair.description &&
      (current.pair.description
        ? t('checkout:changed.description', { now: current.pair.description })
        : t('checkout:changed.noDescription')),
    String(seen.pair.photo_ids) !== String(current.pair.photo_ids) && t('checkout:changed.photos'),
  ].filter((change): change is string => !!change);
}
