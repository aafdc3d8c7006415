import type { Transactions } from '../../database/Database';
import type { ListingRepository, StoredListing } from '../../repositories/ListingRepository';
import type { OfferRepository, StoredOffer } from '../../repositories/OfferRepository';
import type { Clock } from '../../utils/Clock';
import { drain } from '../../utils/drain';
import { notFound } from '../../utils/Refusal';
import { together } from '../../utils/together';
import type { OfferEndings } from './OfferEndings';
import type { OfferNews } from './OfferNews';

/** A pair with its deadlines applied up to `now`. */
export interface CurrentPair {
  listing: StoredListing;
  /** The open offer of the buyer who was asked about. */
  offer: StoredOffer | undefined;
  now: Date;
}

/** Every command and read comes through here first, so its result is the same however late the background pass runs. */
export class OfferDeadlines {
  constructor(
    private readonly transactions: Transactions,
    private readonly pairs: ListingRepository,
    private readonly offers: OfferRepository,
    private readonly endings: OfferEndings,
    private readonly news: OfferNews,
    private readonly clock: Clock
  ) {}

  /** Holds the pair until the caller's transaction ends. A statement that is sent after this call runs with the lock held. */
  async lockPair(listingId: string, buyerId?: string): Promise<CurrentPair> {
    const now = this.clock.now();
    const [listing, offers] = await together(this.pairs.lock(listingId), this.offers.dueOrFrom(listingId, now, buyerId));
    if (!listing) throw notFound('pair');
    const due = offers.filter(offer => offer.due_at! <= now && !(offer.status === 'accepted' && listing.paying));
    if (due.length === 0) return { listing, now, offer: offers.find(offer => offer.buyer_id === buyerId) };

    if (due.some(offer => offer.status === 'pending')) await this.endings.expireUnanswered(listing, now);
    const reservation = due.find(offer => offer.status === 'accepted');
    if (reservation) await this.remindOrLapse(listing, reservation, now);
    return this.lockPair(listingId, buyerId);
  }

  /** Reads without a lock, and once more if that shows a deadline to apply. */
  async readCurrent<View extends { overdue: boolean }>(listingId: string, read: (now: Date) => Promise<View | undefined>): Promise<View> {
    const view = await read(this.clock.now());
    if (!view) throw notFound('pair');
    if (!view.overdue) return view;
    await this.applyTo(listingId);
    return (await read(this.clock.now()))!;
  }

  /** Everyone's, or those of one person. Call it outside a transaction. */
  applyDue(userId?: string): Promise<void> {
    const dueBy = this.clock.now();
    return drain(
      limit => this.offers.pairsDue(dueBy, limit, userId),
      listingId => this.applyTo(listingId)
    );
  }

  private async applyTo(listingId: string): Promise<void> {
    await this.transactions.run(() => this.lockPair(listingId));
  }

  private async remindOrLapse(listing: StoredListing, reservation: StoredOffer, now: Date): Promise<void> {
    const { id, expires_at } = reservation;
    if (expires_at <= now) return this.endings.end(listing, reservation, { status: 'expired', end_reason: 'unpaid', ended_at: expires_at });
    await this.offers.change(id, { due_at: expires_at });
    await this.news.remind(listing, reservation);
  }
}
