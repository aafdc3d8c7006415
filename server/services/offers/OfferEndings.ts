import type { EndReason } from '@outgrown/rules/offers';
import type { ListingRepository, StoredListing } from '../../repositories/ListingRepository';
import type { OfferRepository, StoredOffer } from '../../repositories/OfferRepository';
import type { Clock } from '../../utils/Clock';
import { together } from '../../utils/together';
import type { OfferNews } from './OfferNews';

export type Ending = Pick<StoredOffer, 'status'> & Partial<Pick<StoredOffer, 'end_reason' | 'ended_at' | 'automatic'>>;

interface Exceptions {
  /** Offers of these amounts stay pending. */
  keep?: { least: number; most: number };
  /** This buyer is not told. */
  causedBy?: string;
}

/** The ways that offers close. Each needs the listing's row lock. */
export class OfferEndings {
  constructor(
    private readonly offers: OfferRepository,
    private readonly pairs: ListingRepository,
    private readonly news: OfferNews,
    private readonly clock: Clock
  ) {}

  /** Ending an accepted offer puts its pair back on sale, unless the pair is removed. */
  async end(listing: StoredListing, offer: StoredOffer, ending: Ending): Promise<void> {
    const change = { ended_at: this.clock.now(), due_at: null, ...ending };
    await together(this.offers.change(offer.id, change), this.news.announce(listing, [{ ...offer, ...change }]));
    if (offer.status !== 'accepted' || listing.status === 'removed') return;
    await this.pairs.setStatus(listing.id, 'active');
    await this.news.announceFreed(listing, offer, await this.offers.lostTo(offer));
  }

  async expirePending(
    listing: StoredListing,
    reason: EndReason,
    { keep, causedBy }: Exceptions = {},
    at = this.clock.now()
  ): Promise<void> {
    await this.news.announce(listing, await this.offers.expirePending(listing.id, reason, at, keep), causedBy);
  }

  async expireUnanswered(listing: StoredListing, now: Date): Promise<void> {
    await this.news.announce(listing, await this.offers.expireUnanswered(listing.id, now));
  }

  async markPaid(listing: StoredListing, offerId: string, order_id: string): Promise<void> {
    await this.offers.change(offerId, { order_id, due_at: null });
    this.news.signal({ id: offerId, listing_id: listing.id, buyer_id: listing.reserved_by!, seller_id: listing.seller_id });
  }
}
