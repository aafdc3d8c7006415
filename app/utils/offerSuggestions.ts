import type { Offer, OfferStep } from '@outgrown/rules/api/offers';
import { dollars } from '@outgrown/rules/money';
import { midpointCounter, percentOff, SUGGESTED_PERCENTS_OFF } from '@outgrown/rules/offers';
import { t } from 'i18next';

export interface Suggestion {
  cents: number;
  label: string;
}

export const discountSuggestions = (priceCents: number): Suggestion[] =>
  SUGGESTED_PERCENTS_OFF.map(percent => ({ cents: percentOff(priceCents, percent), label: t('offers:amount.percentOff', { percent }) }));

export function midpointSuggestions(offer: Offer, history: OfferStep[]): Suggestion[] {
  const previous = history.find(step => step.id === offer.parent_offer_id);
  const cents = midpointCounter(offer.pair.price_cents, offer, previous?.amount_cents);
  return cents === undefined ? [] : [{ cents, label: t('offers:amount.midpoint') }];
}

export const suggestionName = ({ cents, label }: Suggestion): string => `${label}, ${dollars(cents)}`;
