import type { Transactions } from '../../database/Database';
import type { Attempt, AttemptRepository } from '../../repositories/AttemptRepository';
import type { Clock } from '../../utils/Clock';
import { drain } from '../../utils/drain';
import type { Logger } from '../../utils/logger';
import { together } from '../../utils/together';
import type { OfferDeadlines } from '../offers/OfferDeadlines';
import type { Intent, PaymentService } from '../payment/PaymentService';
import { PROVIDER_SECONDS } from '../payment/withTimeLimit';
import type { AttemptOutcomes } from './AttemptOutcomes';

/** How long an attempt holds the pair while the provider has no record of it, or has not decided. */
const HOLD_MS = { unknown: 2 * PROVIDER_SECONDS * 1000, pending: 3_600_000 };

const UNREACHABLE = Symbol('unreachable');

/** Brings an attempt into line with the provider. Nothing is released until the provider has been asked. */
export class Charging {
  constructor(
    private readonly transactions: Transactions,
    private readonly attempts: AttemptRepository,
    private readonly deadlines: OfferDeadlines,
    private readonly outcomes: AttemptOutcomes,
    private readonly payments: PaymentService,
    private readonly clock: Clock,
    private readonly logger: Logger
  ) {}

  /** Safe to repeat, from any server: the provider charges an attempt once. */
  async charge(attempt: Attempt): Promise<Attempt> {
    const draft = { attempt_id: attempt.id, buyer_id: attempt.buyer_id, amount_cents: attempt.charged_cents };
    const intent = await this.ask(attempt, () => this.payments.createIntent(draft));
    return intent === UNREACHABLE ? this.check(attempt) : this.record(attempt, intent, attempt.tried_at);
  }

  async check(attempt: Attempt): Promise<Attempt> {
    const askedAt = this.clock.now();
    const intent = await this.ask(attempt, () => this.payments.lookUp(attempt.id));
    return intent === UNREACHABLE ? attempt : this.record(attempt, intent, askedAt);
  }

  checkDue(): Promise<void> {
    const dueBy = this.clock.now();
    return drain(
      limit => this.attempts.takeDue(dueBy, this.clock.now(), limit),
      attempt => this.check(attempt)
    );
  }

  private async ask<T>({ id }: Attempt, call: () => Promise<T>): Promise<T | typeof UNREACHABLE> {
    try {
      return await call();
    } catch (error) {
      this.logger.warn({ err: error, attempt_id: id }, 'the provider did not answer about a payment');
      return UNREACHABLE;
    }
  }

  /** Reads the attempt again under the lock, since a repeat or another server may have moved it meanwhile. */
  private record({ id, listing_id }: Attempt, intent: Intent | undefined, askedAt: Date): Promise<Attempt> {
    return this.transactions.run(async () => {
      const [{ listing }, found] = await together(this.deadlines.lockPair(listing_id), this.attempts.find(id));
      const attempt = found!;
      const waited = askedAt.getTime() - attempt.tried_at.getTime();
      if (attempt.status === 'live') {
        if (intent?.status === 'approved') return this.outcomes.sell(listing, attempt, intent.ref);
        if (intent?.status === 'declined') return this.outcomes.decline(listing, attempt, intent.message);
        if (waited >= HOLD_MS[intent ? 'pending' : 'unknown']) return this.outcomes.abandon(listing, attempt);
      } else if (attempt.status === 'abandoned') {
        if (intent?.status === 'approved') return this.outcomes.refundLate(listing, attempt, intent.ref);
        if (intent?.status === 'declined') return this.attempts.change(attempt, { check_at: null });
      }
      return attempt;
    });
  }
}
