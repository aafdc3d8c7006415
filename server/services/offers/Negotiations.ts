import { randomUUID } from 'node:crypto';
import { LIMITS } from '@outgrown/rules/limits';
import {
  AUTO_ACCEPT_LIMITS,
  OFFER_HOURS,
  OFFER_TRANSITIONS,
  type OfferAction,
  offerActions,
  offerAmountProblem,
  otherSide,
  REMINDER_HOURS,
} from '@outgrown/rules/offers';
import type { Transactions } from '../../database/Database';
import type { ListingRepository, StoredListing } from '../../repositories/ListingRepository';
import type { OfferRepository, StoredOffer } from '../../repositories/OfferRepository';
import type { Clock } from '../../utils/Clock';
import { badField, notAllowed, notFound, Refusal, wrongState } from '../../utils/Refusal';
import { together } from '../../utils/together';
import type { Accounts } from '../accounts/Accounts';
import { justSold, noLongerAvailable, paymentUnderWay } from '../listings/listingRefusals';
import type { CurrentPair, OfferDeadlines } from './OfferDeadlines';
import type { OfferEndings } from './OfferEndings';
import type { OfferNews } from './OfferNews';
import { whatHappened } from './offerWords';

type Turn = CurrentPair & { offer: StoredOffer };

const hoursFrom = (start: Date, hours: number): Date => new Date(start.getTime() + hours * 3_600_000);

function checkAmount(cents: number, listing: StoredListing, answered?: StoredOffer): void {
  const problem = offerAmountProblem(cents, listing.price_cents, answered);
  if (problem) throw badField('amount_cents', problem);
}

/** What buyers and sellers do with offers. */
export class Negotiations {
  constructor(
    private readonly transactions: Transactions,
    private readonly offers: OfferRepository,
    private readonly pairs: ListingRepository,
    private readonly deadlines: OfferDeadlines,
    private readonly endings: OfferEndings,
    private readonly news: OfferNews,
    private readonly accounts: Accounts,
    private readonly clock: Clock
  ) {}

  /** Gives the new offer's id. */
  open(buyerId: string, listingId: string, cents: number): Promise<string> {
    return this.transactions.run(async () => {
      const [, pair, openedToday] = await together(
        this.accounts.hold(buyerId),
        this.deadlines.lockPair(listingId, buyerId),
        this.offers.countOpened(listingId, buyerId, hoursFrom(this.clock.now(), -24))
      );
      const { listing, offer } = pair;
      if (listing.seller_id === buyerId) throw notAllowed('You can’t make an offer on your own pair.');
      if (listing.status === 'removed') throw noLongerAvailable();
      if (listing.reserved_by === buyerId) throw wrongState('already_reserved', 'This pair is already held for you.');
      if (listing.status !== 'active') throw justSold();
      checkAmount(cents, listing);
      if (offer) throw wrongState('offer_pending', 'You already have an offer waiting on this pair. Withdraw or answer it first.');
      if (openedToday >= LIMITS.offersPerDay)
        throw new Refusal(429, 'offer_limit', `You can make ${LIMITS.offersPerDay} offers a day on one pair. Try again tomorrow.`);
      return this.put(pair, buyerId, cents);
    });
  }

  /** Gives the counter's id. */
  counter(offerId: string, userId: string, cents: number): Promise<string> {
    return this.act(offerId, userId, 'counter', async turn => {
      const { listing, offer } = turn;
      if (listing.paying) throw paymentUnderWay();
      checkAmount(cents, listing, offer);
      await this.endings.end(listing, offer, { status: 'countered' });
      return this.put(turn, offer.buyer_id, cents, offer);
    });
  }

  accept(offerId: string, userId: string): Promise<void> {
    return this.act(offerId, userId, 'accept', async turn => {
      if (turn.listing.paying) throw paymentUnderWay();
      await this.reserve(turn, { automatic: false });
    });
  }

  decline(offerId: string, userId: string): Promise<void> {
    return this.act(offerId, userId, 'decline', ({ listing, offer }) => this.endings.end(listing, offer, { status: 'declined' }));
  }

  /** `seen` keeps someone who takes back an offer from giving up the pair, should it be accepted at that moment. */
  withdraw(offerId: string, userId: string, seen?: StoredOffer['status']): Promise<void> {
    return this.act(offerId, userId, 'withdraw', async ({ listing, offer }) => {
      if (seen && seen !== offer.status) throw wrongState('offer_moved_on', whatHappened(offer));
      const givingUp = offer.status === 'accepted';
      if (givingUp && listing.paying) throw paymentUnderWay();
      await this.endings.end(listing, offer, { status: 'withdrawn', end_reason: givingUp ? 'given_up' : null });
    });
  }

  private async act<T>(offerId: string, userId: string, action: OfferAction, work: (turn: Turn) => Promise<T>): Promise<T> {
    const seen = await this.offers.find(offerId);
    if (!seen || (seen.buyer_id !== userId && seen.seller_id !== userId)) throw notFound('offer');
    return this.transactions.run(async () => {
      const pair = await this.deadlines.lockPair(seen.listing_id, seen.buyer_id);
      const offer = pair.offer?.id === offerId ? pair.offer : (await this.offers.find(offerId))!;
      const side = offer.buyer_id === userId ? 'buyer' : 'seller';
      if (offerActions(offer, side).includes(action)) return work({ ...pair, offer });
      if (offer.status !== 'pending') throw wrongState('offer_moved_on', whatHappened(offer));
      const { by } = OFFER_TRANSITIONS.find(transition => transition.action === action)!;
      throw notAllowed(`Only the ${by === 'author' ? offer.from_role : otherSide(offer.from_role)} can ${action} this offer.`);
    });
  }

  /** Stores an offer or a counter, and lets the seller's thresholds answer a buyer's. */
  private async put({ listing, now }: CurrentPair, buyer_id: string, amount_cents: number, answered?: StoredOffer): Promise<string> {
    const id = randomUUID();
    const expires_at = hoursFrom(now, OFFER_HOURS);
    const offer: StoredOffer = {
      id,
      listing_id: listing.id,
      seller_id: listing.seller_id,
      buyer_id,
      amount_cents,
      negotiation_id: answered?.negotiation_id ?? id,
      parent_offer_id: answered?.id ?? null,
      step: answered ? answered.step + 1 : 0,
      from_role: answered ? otherSide(answered.from_role) : 'buyer',
      status: 'pending',
      expires_at,
      due_at: expires_at,
      created_at: now,
      automatic: false,
      end_reason: null,
      order_id: null,
      accepted_at: null,
      ended_at: null,
    };
    const turn = { listing, offer, now };
    const verdict = offer.from_role === 'buyer' ? await this.thresholdVerdict(turn) : undefined;
    await together(this.offers.add(offer), verdict ? undefined : this.news.announce(listing, [offer]));
    if (verdict === 'accept') await this.reserve(turn, { automatic: true });
    if (verdict === 'decline') await this.endings.end(listing, offer, { status: 'declined', automatic: true });
    return id;
  }

  private async thresholdVerdict({ listing, offer, now }: Turn): Promise<'accept' | 'decline' | undefined> {
    if (offer.amount_cents < (listing.auto_decline_below_cents ?? 0)) return 'decline';
    if (offer.amount_cents < (listing.auto_accept_cents ?? Infinity)) return undefined;
    const { unpaidReservations, lapses, lapseDays } = AUTO_ACCEPT_LIMITS;
    const record = await this.offers.lockRecordOf(offer.buyer_id, listing.id, now, hoursFrom(now, -24 * lapseDays));
    const trusted = !record.let_this_pair_go && record.unpaid_reservations < unpaidReservations && record.recent_lapses < lapses;
    return trusted ? 'accept' : undefined;
  }

  private async reserve({ listing, offer, now }: Turn, { automatic }: { automatic: boolean }): Promise<void> {
    const expires_at = hoursFrom(now, OFFER_HOURS);
    const change = { status: 'accepted', automatic, accepted_at: now, expires_at, due_at: hoursFrom(expires_at, -REMINDER_HOURS) } as const;
    await together(
      this.offers.change(offer.id, change),
      this.pairs.reserve(listing.id, offer.buyer_id, { paying: false }),
      this.news.announce(listing, [{ ...offer, ...change }]),
      this.endings.expirePending(listing, 'other_accepted', {}, now)
    );
  }
}
