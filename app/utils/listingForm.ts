import type { Listing, NewListing } from '@outgrown/rules/api/listings';
import { brandProblem } from '@outgrown/rules/brands';
import {
  descriptionProblem,
  photosProblem,
  priceProblem,
  shippingProblem,
  thresholdProblems,
  titleProblem,
  type Condition,
  type ShoeType,
  type Width,
} from '@outgrown/rules/listing';
import { amountText, readAmount } from '@outgrown/rules/money';
import { rungByKey, sizeKey } from '@outgrown/rules/sizes';
import { t } from 'i18next';
import type { Problems } from './forms';

/** A listing as it is being typed. Fields have the API's names, so that a refusal finds its place; amounts are still text. */
export interface ListingValues {
  photo_ids: string[];
  title: string;
  brand: string;
  /** The size's key, such as "toddler:8". */
  size_value: string;
  width: Width;
  shoe_type: ShoeType | '';
  condition: Condition | '';
  description: string;
  price_cents: string;
  shipping_cents: string;
  auto_accept_cents: string;
  auto_decline_below_cents: string;
}

export const BLANK_LISTING: ListingValues = {
  photo_ids: [],
  title: '',
  brand: '',
  size_value: '',
  width: 'regular',
  shoe_type: '',
  condition: '',
  description: '',
  price_cents: '',
  shipping_cents: '',
  auto_accept_cents: '',
  auto_decline_below_cents: '',
};

export const listingValues = (listing: Listing): ListingValues => ({
  photo_ids: listing.photo_ids,
  title: listing.title,
  brand: listing.brand,
  size_value: sizeKey(listing),
  width: listing.width,
  shoe_type: listing.shoe_type,
  condition: listing.condition,
  description: listing.description,
  price_cents: amountText(listing.price_cents),
  shipping_cents: amountText(listing.shipping_cents),
  auto_accept_cents: listing.auto_accept_cents ? amountText(listing.auto_accept_cents) : '',
  auto_decline_below_cents: listing.auto_decline_below_cents ? amountText(listing.auto_decline_below_cents) : '',
});

function readThreshold(typed: string): { cents: number | null; problem?: string } {
  if (typed.trim() === '') return { cents: null };
  const { cents = null, problem } = readAmount(typed);
  return { cents, problem: cents === 0 ? t('sell:offers.zero') : problem };
}

/** What is wrong with each field, from the top of the form down, and the listing to send once nothing is. */
export function readListing(values: ListingValues): { problems: Problems<ListingValues>; listing?: NewListing } {
  const { photo_ids, title, brand, width, shoe_type, condition, description } = values;
  const size = rungByKey(values.size_value);
  const price = readAmount(values.price_cents);
  const shipping = readAmount(values.shipping_cents);
  const accept = readThreshold(values.auto_accept_cents);
  const decline = readThreshold(values.auto_decline_below_cents);
  const thresholds = { auto_accept_cents: accept.cents, auto_decline_below_cents: decline.cents };
  const clashes = thresholdProblems(price.cents ?? Infinity, thresholds);

  const problems = {
    photo_ids: photosProblem(photo_ids),
    size_value: size ? undefined : t('sell:size.missing'),
    brand: brand.trim() ? brandProblem(brand) : t('sell:brand.missing'),
    title: titleProblem(title),
    condition: condition ? undefined : t('sell:condition.missing'),
    description: descriptionProblem(description),
    price_cents: price.cents === undefined ? price.problem : priceProblem(price.cents),
    shipping_cents: shipping.cents === undefined ? shipping.problem : shippingProblem(shipping.cents),
    auto_accept_cents: accept.problem ?? clashes.auto_accept_cents,
    auto_decline_below_cents: decline.problem ?? clashes.auto_decline_below_cents,
  };
  if (!size || !condition || price.cents === undefined || shipping.cents === undefined || Object.values(problems).some(Boolean)) {
    return { problems };
  }

  const described = { photo_ids, title, brand, width, shoe_type: shoe_type || 'other', condition, description };
  const amounts = { price_cents: price.cents, shipping_cents: shipping.cents, ...thresholds };
  return { problems, listing: { ...described, size_system: size.size_system, size_value: size.size_value, ...amounts } };
}
