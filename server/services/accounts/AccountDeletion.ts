import { dollars } from '@outgrown/rules/money';
import type { Transactions } from '../../database/Database';
import type { AccountRepository } from '../../repositories/AccountRepository';
import type { IdempotencyRepository } from '../../repositories/IdempotencyRepository';
import type { Clock } from '../../utils/Clock';
import type { Logger } from '../../utils/logger';
import { wrongState } from '../../utils/Refusal';
import type { Ledger } from '../ledger/Ledger';
import type { PhotoLibrary } from '../media/PhotoLibrary';
import type { Dealings } from '../offers/Dealings';
import type { OrderDeadlines } from '../orders/OrderDeadlines';
import type { OrderRecords } from '../orders/OrderRecords';
import type { Sessions } from './Sessions';

/** The domains that hold something of an account. */
interface Holders {
  dealings: Dealings;
  orderDeadlines: OrderDeadlines;
  orderRecords: OrderRecords;
  ledger: Ledger;
  photos: PhotoLibrary;
  sessions: Sessions;
}

export class AccountDeletion {
  constructor(
    private readonly transactions: Transactions,
    private readonly store: AccountRepository,
    private readonly keptReplies: IdempotencyRepository,
    private readonly holders: Holders,
    private readonly clock: Clock,
    private readonly logger: Logger
  ) {}

  /** All or nothing: a refusal leaves the listings and offers as they were. */
  async delete(userId: string, forfeitCredit: boolean): Promise<void> {
    const { dealings, orderDeadlines, orderRecords, ledger, photos, sessions } = this.holders;
    await orderDeadlines.applyDue(userId);

    await this.transactions.run(async () => {
      // The one full lock on a user: it waits for whatever is giving the account something new, and stops what comes later.
      const account = await this.store.lock(userId, 'update');
      if (!account) return;
      await dealings.endAllFor(userId);
      await orderRecords.close(userId);
      // Asked last, so that no one agrees to lose their credit only to be refused for another reason.
      if (account.credit_cents > 0) {
        const warning = `You have ${dollars(account.credit_cents)} of credit, which you would lose. Spend it first, or confirm that you give it up.`;
        if (!forfeitCredit) throw wrongState('credit_remaining', warning);
        await ledger.forfeitCredit(userId);
      }
      await photos.abandonAllOf(userId);
      await sessions.endAllOf(userId);
      await this.keptReplies.eraseFor(userId);
      await this.store.erase(account, 'Former member', this.clock.now());
    });

    await photos.removeAbandoned().catch(err => this.logger.error({ err }, 'the photos of a deleted account wait for the clean-up'));
  }
}
