import { SIDES } from '@outgrown/rules/states';
import type { StoredListing } from '../../repositories/ListingRepository';
import type { StoredOffer } from '../../repositories/OfferRepository';
import type { Notice, Notifier } from '../inbox/Notifier';
import { backOnSale, newsOf, reminderOf, type Told } from './offerWords';

const noticesOf = (offer: StoredOffer, told: Told): Notice[] =>
  SIDES.flatMap(side => {
    const words = told[side];
    return words ? [{ user_id: offer[`${side}_id`], kind: 'offer', target_id: offer.id, title: words[0], body: words[1] }] : [];
  });

/** Turns changes to offers into live events for both sides, and inbox items for those who need one. */
export class OfferNews {
  constructor(private readonly notifier: Notifier) {}

  signal(offer: Pick<StoredOffer, 'id' | 'listing_id' | 'buyer_id' | 'seller_id'>): void {
    this.notifier.offerChanged([offer.buyer_id, offer.seller_id], offer);
  }

  /** `except` caused the change, and gets no inbox item. */
  async announce(listing: StoredListing, changed: StoredOffer[], except?: string): Promise<void> {
    changed.forEach(offer => this.signal(offer));
    const notices = changed.flatMap(offer => noticesOf(offer, newsOf(offer, listing)));
    await this.notifier.tell(...notices.filter(({ user_id }) => user_id !== except));
  }

  remind(listing: StoredListing, reservation: StoredOffer): Promise<void> {
    return this.notifier.tell(...noticesOf(reservation, reminderOf(reservation, listing)));
  }

  /** Each person hears once: through the offer that they lost if they have one, otherwise as a saver. */
  async announceFreed(listing: StoredListing, reservation: StoredOffer, lost: StoredOffer[]): Promise<void> {
    const words = backOnSale(listing);
    await this.notifier.tell(...lost.flatMap(offer => noticesOf(offer, { buyer: words })));
    const told = [reservation, ...lost].map(offer => offer.buyer_id);
    await this.notifier.tellSavers({ kind: 'price_change', target_id: listing.id, title: words[0], body: words[1] }, told);
  }
}
