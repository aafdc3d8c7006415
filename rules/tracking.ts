import type { Problem } from './text';

export const CARRIERS = ['usps', 'ups', 'fedex', 'other'] as const;
export type Carrier = (typeof CARRIERS)[number];

export const KNOWN_CARRIERS = {
  usps: { name: 'USPS', page: 'https://tools.usps.com/go/TrackConfirmAction?tLabels=' },
  ups: { name: 'UPS', page: 'https://wwwapps.ups.com/WebTracking/track?track=yes&trackNums=' },
  fedex: { name: 'FedEx', page: 'https://www.fedex.com/apps/fedextrack/?tracknumbers=' },
} as const;

/** A number as it is stored. Receipts group the digits with spaces or dashes, and a copy from a web page can bring invisible marks. */
export const tidyTracking = (typed: string): string =>
  typed
    .normalize('NFKC')
    .replace(/[\s\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\u2010-\u2015-]/g, '')
    .toUpperCase();

export function trackingProblem(typed: string): Problem {
  const tracking = tidyTracking(typed);
  if (tracking === '') return 'Enter the tracking number';
  if (/[^A-Z0-9]/.test(tracking)) return 'A tracking number has only letters and digits. Enter the number alone, not a link.';
  if (tracking.replace(/\D/g, '').length < 6) return 'A tracking number has at least 6 digits. Copy it from your receipt or label.';
  return tracking.length < 8 || tracking.length > 40 ? 'A tracking number has 8 to 40 letters and digits' : undefined;
}

export const trackingUrl = (carrier: Carrier, tracking: string): string | undefined =>
  carrier === 'other' ? undefined : KNOWN_CARRIERS[carrier].page + encodeURIComponent(tracking);
