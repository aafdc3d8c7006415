import type { Offer } from '@outgrown/rules/api/offers';
import { isOpenOffer } from '@outgrown/rules/offers';

/** One card: a negotiation, or all the pending offers on one of the viewer's pairs. */
export interface OfferGroup {
  id: string;
  offers: [best: Offer, ...rivals: Offer[]];
}

const bestFirst = (a: Offer, b: Offer): number => b.amount_cents - a.amount_cents || a.created_at.localeCompare(b.created_at);

/** Keeps the server's order of urgency. A negotiation shows once, by the step that comes first in that order. */
export function groupOffers(offers: Offer[]): OfferGroup[] {
  const seen = new Set<string>();
  const groups = new Map<string, OfferGroup['offers']>();
  for (const offer of offers) {
    if (seen.has(offer.negotiation_id)) continue;
    seen.add(offer.negotiation_id);
    const id = offer.your_side === 'seller' && offer.status === 'pending' ? offer.listing_id : offer.negotiation_id;
    const group = groups.get(id);
    if (group) group.push(offer);
    else groups.set(id, [offer]);
  }
  return [...groups].map(([id, members]) => ({ id, offers: members.sort(bestFirst) }));
}

/** The first card that needs no one's move, which the open ones all come before. */
export const firstEnded = (groups: OfferGroup[]): OfferGroup | undefined => groups.find(({ offers: [best] }) => !isOpenOffer(best));
