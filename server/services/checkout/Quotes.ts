import type { z } from 'zod';
import type { quote } from '@outgrown/rules/api/checkout';
import type { Attempt, AttemptRepository } from '../../repositories/AttemptRepository';
import type { BuyerView, ListingViews } from '../../repositories/ListingViews';
import type { OrderBook } from '../../repositories/OrderBook';
import { notAllowed, wrongState } from '../../utils/Refusal';
import { describePair } from '../listings/describePair';
import { justSold } from '../listings/listingRefusals';
import type { OfferDeadlines } from '../offers/OfferDeadlines';
import type { PaymentService } from '../payment/PaymentService';

export type Terms = Pick<Attempt, 'offer_id' | 'item_cents' | 'shipping_cents' | 'credit_used_cents' | 'charged_cents'>;

/** Where a buyer is with a pair that is, or was, theirs to buy. */
export type Position = { stage: 'bought'; orderId: string } | { stage: 'paying'; terms: Attempt } | { stage: 'free'; terms: Terms };

/** The one place where a total is worked out. */
export class Quotes {
  constructor(
    private readonly deadlines: OfferDeadlines,
    private readonly attempts: AttemptRepository,
    private readonly orders: OrderBook,
    private readonly views: ListingViews,
    private readonly payments: PaymentService
  ) {}

  async quote(listingId: string, buyerId: string): Promise<z.output<typeof quote>> {
    const pair = await this.deadlines.readCurrent(listingId, now => this.views.forBuyer(listingId, buyerId, now));
    const position = await this.positionOf(pair, buyerId);
    if (position.stage === 'bought') throw justSold(position.orderId);
    return {
      ...position.terms,
      listing_version: pair.listing.version,
      pair: describePair(pair.listing),
      held_until: pair.offer?.status === 'accepted' ? pair.offer.expires_at : null,
      paying: position.stage === 'paying',
      test_payments: !this.payments.movesRealMoney,
    };
  }

  /** Refuses anyone who cannot buy the pair. */
  async positionOf({ listing, offer, credit_cents }: Omit<BuyerView, 'overdue'>, buyerId: string): Promise<Position> {
    if (listing.seller_id === buyerId) throw notAllowed('You can’t buy your own pair.');
    if (listing.status === 'sold' || listing.status === 'removed') {
      const order = await this.orders.ofListing(listing.id);
      if (order?.buyer_id === buyerId) return { stage: 'bought', orderId: order.id };
      throw listing.status === 'sold' ? justSold() : wrongState('just_sold', 'This pair is no longer available');
    }
    if (listing.status === 'reserved' && listing.reserved_by !== buyerId) throw justSold();

    const attempt = listing.paying ? await this.attempts.latest(listing.id, buyerId) : undefined;
    if (attempt?.status === 'paid') return { stage: 'bought', orderId: attempt.id };
    if (attempt?.status === 'live') return { stage: 'paying', terms: attempt };

    const agreed = offer?.status === 'accepted' ? offer : undefined;
    const { shipping_cents } = listing;
    const item_cents = agreed?.amount_cents ?? listing.price_cents;
    const credit_used_cents = Math.min(credit_cents, item_cents + shipping_cents);
    const charged_cents = item_cents + shipping_cents - credit_used_cents;
    return { stage: 'free', terms: { offer_id: agreed?.id ?? null, item_cents, shipping_cents, credit_used_cents, charged_cents } };
  }
}
