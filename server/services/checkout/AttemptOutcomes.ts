import { dollars } from '@outgrown/rules/money';
import { ORDER_DAYS, totalOf } from '@outgrown/rules/orders';
import type { Attempt, AttemptRepository } from '../../repositories/AttemptRepository';
import type { ListingRepository, StoredListing } from '../../repositories/ListingRepository';
import type { OrderBook } from '../../repositories/OrderBook';
import type { Clock } from '../../utils/Clock';
import { together } from '../../utils/together';
import type { Notifier } from '../inbox/Notifier';
import type { Escrow } from '../ledger/Escrow';
import { describePair } from '../listings/describePair';
import type { OfferEndings } from '../offers/OfferEndings';

/** The ways that an attempt ends. Each needs the listing's row lock. */
export class AttemptOutcomes {
  constructor(
    private readonly attempts: AttemptRepository,
    private readonly pairs: ListingRepository,
    private readonly orders: OrderBook,
    private readonly escrow: Escrow,
    private readonly endings: OfferEndings,
    private readonly notifier: Notifier,
    private readonly clock: Clock
  ) {}

  async sell(listing: StoredListing, attempt: Attempt, payment_ref: string | null): Promise<Attempt> {
    const { id, listing_id, buyer_id, offer_id, item_cents, shipping_cents, credit_used_cents, charged_cents, ship_to } = attempt;
    const { seller_id, title } = listing;
    const amounts = { item_cents, shipping_cents, credit_used_cents, charged_cents };
    const order = { id, listing_id, buyer_id, seller_id, listing: describePair(listing), ...amounts, payment_ref, ship_to };
    const total = dollars(totalOf(attempt));
    const about = { kind: 'order', target_id: id } as const;
    const [paid] = await together(
      this.attempts.change(attempt, { status: 'paid', ship_to: null, check_at: null }),
      this.orders.open(order, this.clock.now()),
      this.escrow.holdCharge(attempt),
      this.pairs.setStatus(listing_id, 'sold'),
      offer_id ? this.endings.markPaid(listing, offer_id, id) : this.endings.expirePending(listing, 'sold', { causedBy: buyer_id }),
      this.notifier.tell(
        {
          ...about,
          user_id: seller_id,
          title: `Sold for ${total} with shipping`,
          body: `Ship “${title}” within ${ORDER_DAYS.toShip} days.`,
        },
        { ...about, user_id: buyer_id, title: 'Your order is paid', body: `We hold your ${total} until “${title}” arrives.` }
      )
    );
    this.notifier.orderChanged([buyer_id, seller_id], { id });
    return paid;
  }

  decline(listing: StoredListing, attempt: Attempt, message: string | undefined): Promise<Attempt> {
    return this.release(listing, attempt, { status: 'declined', message: message ?? null, check_at: null });
  }

  async abandon(listing: StoredListing, attempt: Attempt): Promise<Attempt> {
    await this.tellBuyer(attempt, 'Your payment didn’t go through', `“${listing.title}” was not bought. Open it to try again.`);
    return this.release(listing, attempt, { status: 'abandoned' });
  }

  async refundLate({ seller_id, title }: StoredListing, attempt: Attempt, payment_ref: string): Promise<Attempt> {
    await this.escrow.returnLateCharge({ ...attempt, seller_id, payment_ref });
    const body = `A payment for “${title}” came through after we had stopped waiting for it. It is going back to your card.`;
    await this.tellBuyer(attempt, `We’re refunding ${dollars(attempt.charged_cents)}`, body);
    return this.attempts.change(attempt, { status: 'refunded', check_at: null });
  }

  /** An accepted offer keeps its reservation. */
  private async release(listing: StoredListing, attempt: Attempt, change: Partial<Attempt>): Promise<Attempt> {
    if (attempt.offer_id) await this.pairs.reserve(listing.id, attempt.buyer_id, { paying: false });
    else await this.pairs.setStatus(listing.id, 'active');
    await this.escrow.releaseCredit(attempt);
    return this.attempts.change(attempt, { ...change, ship_to: null });
  }

  /** There is no order to open, and `price_change` is the kind that opens a pair. */
  private tellBuyer({ buyer_id, listing_id }: Attempt, title: string, body: string): Promise<void> {
    return this.notifier.tell({ user_id: buyer_id, kind: 'price_change', target_id: listing_id, title, body });
  }
}
