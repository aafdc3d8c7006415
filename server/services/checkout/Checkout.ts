import { randomUUID } from 'node:crypto';
import type { PaymentResult, Purchase } from '@outgrown/rules/api/checkout';
import type { Transactions } from '../../database/Database';
import type { Attempt, AttemptRepository } from '../../repositories/AttemptRepository';
import type { ListingRepository } from '../../repositories/ListingRepository';
import { Refusal, wrongState } from '../../utils/Refusal';
import { together } from '../../utils/together';
import type { Accounts } from '../accounts/Accounts';
import type { AddressBook } from '../accounts/AddressBook';
import type { Escrow } from '../ledger/Escrow';
import type { Ledger } from '../ledger/Ledger';
import type { OfferDeadlines } from '../offers/OfferDeadlines';
import type { AttemptOutcomes } from './AttemptOutcomes';
import type { Charging } from './Charging';
import type { Quotes } from './Quotes';

type Result = Omit<PaymentResult, 'started_at'> & { started_at: Date | null };

const FIRST_CHECK_MS = 2000;
const PENDING = 'We haven’t heard back about your payment yet. The pair is held for you, and you won’t be charged twice.';
const FAILED = 'Your payment didn’t go through. If it still shows on your card, it is refunded automatically.';

function resultOf({ id, status, message, created_at: started_at }: Attempt): Result {
  if (status === 'paid') return { status, order_id: id, message: null, started_at };
  if (status === 'declined') return { status, order_id: null, message: message ?? 'Your payment was declined.', started_at };
  return {
    order_id: null,
    started_at,
    ...(status === 'live' ? { status: 'pending', message: PENDING } : { status: 'failed', message: FAILED }),
  };
}

/** Commits an attempt that holds the pair and the credit, then charges outside any transaction, then commits the order. */
export class Checkout {
  constructor(
    private readonly transactions: Transactions,
    private readonly attempts: AttemptRepository,
    private readonly pairs: ListingRepository,
    private readonly deadlines: OfferDeadlines,
    private readonly quotes: Quotes,
    private readonly ledger: Ledger,
    private readonly escrow: Escrow,
    private readonly charging: Charging,
    private readonly outcomes: AttemptOutcomes,
    private readonly others: { accounts: Accounts; addresses: AddressBook }
  ) {}

  /** `repeat` is true if an earlier request of this buyer's began the order. */
  async pay(buyerId: string, purchase: Purchase): Promise<{ orderId: string; repeat: boolean }> {
    const begun = await this.transactions.run(() => this.begin(buyerId, purchase));
    if ('orderId' in begun) return begun;
    const { status, order_id, message } = resultOf(await this.charging.charge(begun.attempt));
    if (order_id) return { orderId: order_id, repeat: begun.repeat };
    throw status === 'pending' ? new Refusal(503, 'payment_pending', message!) : new Refusal(402, 'payment_declined', message!);
  }

  /** Asks the provider about an unfinished attempt, and never starts a charge. */
  async result(listingId: string, buyerId: string): Promise<Result> {
    const attempt = await this.attempts.latest(listingId, buyerId);
    if (!attempt) return { status: 'none', order_id: null, message: null, started_at: null };
    return resultOf(attempt.status === 'live' ? await this.charging.check(attempt) : attempt);
  }

  private async begin(buyer_id: string, seen: Purchase): Promise<({ orderId: string } | { attempt: Attempt }) & { repeat: boolean }> {
    const { accounts, addresses } = this.others;
    // A repeat gets its order even if the address has gone since, so a refusal of the address waits until it is needed.
    const address = addresses.postal(buyer_id, seen.address_id);
    const [, { listing, offer = null, now }, credit_cents] = await together(
      accounts.hold(buyer_id),
      this.deadlines.lockPair(seen.listing_id, buyer_id),
      this.ledger.creditBalance(buyer_id),
      address.catch(error => (error instanceof Refusal ? undefined : Promise.reject(error)))
    );
    const position = await this.quotes.positionOf({ listing, offer, credit_cents }, buyer_id);
    if (position.stage === 'bought') return { orderId: position.orderId, repeat: true };

    const ship_to = await address;
    const sending = { ship_to, tried_at: now, check_at: new Date(now.getTime() + FIRST_CHECK_MS) };
    if (position.stage === 'paying') return { attempt: await this.attempts.change(position.terms, sending), repeat: true };

    if (seen.listing_version !== listing.version)
      throw wrongState('quote_changed', 'The seller has changed this listing. You have not been charged. Please check it again.');
    if (seen.charged_cents !== position.terms.charged_cents)
      throw wrongState('quote_changed', 'The total has changed. You have not been charged. Please check it again.');

    const fresh = { id: randomUUID(), listing_id: listing.id, buyer_id, status: 'live', message: null, created_at: now } as const;
    const attempt = { ...position.terms, ...sending, ...fresh };
    await together(this.attempts.add(attempt), this.escrow.holdCredit(attempt), this.pairs.reserve(listing.id, buyer_id, { paying: true }));
    if (attempt.charged_cents === 0) return { orderId: (await this.outcomes.sell(listing, attempt, null)).id, repeat: false };
    return { attempt, repeat: false };
  }
}
