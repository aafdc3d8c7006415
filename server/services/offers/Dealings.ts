import type { ListingRepository } from '../../repositories/ListingRepository';
import type { TransferRepository } from '../../repositories/TransferRepository';
import { wrongState } from '../../utils/Refusal';
import type { OfferDeadlines } from './OfferDeadlines';
import type { OfferEndings } from './OfferEndings';

const CLOSED = { status: 'expired', end_reason: 'account_closed' } as const;

const OWED = {
  payout: 'We still owe you a payout. Check Payout details, and delete your account once it has been sent.',
  refund: 'A refund is on its way to you. You can delete your account once it has been sent.',
};

/** Ends all that an account has on the market, when it is deleted. */
export class Dealings {
  constructor(
    private readonly pairs: ListingRepository,
    private readonly transfers: TransferRepository,
    private readonly deadlines: OfferDeadlines,
    private readonly endings: OfferEndings
  ) {}

  /** Runs in the caller's transaction, with the user's row locked so that nothing new begins. */
  async endAllFor(userId: string): Promise<void> {
    for (const listingId of await this.pairs.inPlayFor(userId)) await this.leave(listingId, userId);
    const owed = await this.transfers.anyOwedTo(userId);
    if (owed) throw wrongState('money_in_flight', OWED[owed.kind]);
  }

  private async leave(listingId: string, userId: string): Promise<void> {
    const { listing, offer } = await this.deadlines.lockPair(listingId, userId);
    const selling = listing.seller_id === userId;
    if (listing.paying && (selling || listing.reserved_by === userId))
      throw wrongState('money_in_flight', 'A payment is under way. You can delete your account once it has finished.');
    if (offer) await this.endings.end(listing, offer, CLOSED);
    if (!selling || listing.status === 'sold') return;

    const reservation = listing.reserved_by && (await this.deadlines.lockPair(listingId, listing.reserved_by)).offer;
    await this.pairs.setStatus(listingId, 'removed');
    if (reservation) await this.endings.end({ ...listing, status: 'removed' }, reservation, CLOSED);
    await this.endings.expirePending(listing, 'account_closed');
  }
}
