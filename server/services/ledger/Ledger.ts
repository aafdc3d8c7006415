import type { LedgerLine, LedgerRepository } from '../../repositories/LedgerRepository';
import type { Clock } from '../../utils/Clock';
import { wrongState } from '../../utils/Refusal';

export type Account = { account: 'provider' | 'held' | 'forfeited'; user_id?: undefined } | { account: 'credit' | 'owed'; user_id: string };

/** The world outside: a charge comes from it, and a refund or payout goes to it. */
export const PROVIDER: Account = { account: 'provider' };
/** A buyer's money, from checkout until the order is final. */
export const HELD: Account = { account: 'held' };
export const creditOf = (user_id: string): Account => ({ account: 'credit', user_id });
export const owedTo = (user_id: string): Account => ({ account: 'owed', user_id });

/** The one writer of ledger lines and of `credit_cents`. Call it inside the transaction that causes the movement. */
export class Ledger {
  constructor(
    private readonly store: LedgerRepository,
    private readonly clock: Clock
  ) {}

  /** One entry that takes from `source` the sum of the shares, so that it balances by construction. */
  async move(subjectId: string, entry: LedgerLine['entry'], source: Account, ...shares: [to: Account, cents: number][]): Promise<void> {
    const total = shares.reduce((sum, [, cents]) => sum + cents, 0);
    if (total === 0) return;
    const created_at = this.clock.now();
    const lines = [[source, -total] as const, ...shares]
      .filter(([, cents]) => cents !== 0)
      .map(([account, amount_cents]) => ({ subject_id: subjectId, entry, ...account, amount_cents, created_at }));
    await this.store.append(lines);
    for (const line of lines) {
      if (line.account === 'credit' && !(await this.store.changeCredit(line.user_id, line.amount_cents)))
        throw wrongState('quote_changed', 'Your credit has changed. You have not been charged. Please check the new total.');
    }
  }

  creditBalance(userId: string): Promise<number> {
    return this.store.creditOf(userId);
  }

  /** For an account that is being deleted, with its row locked. */
  async forfeitCredit(userId: string): Promise<void> {
    await this.move(userId, 'forfeit', creditOf(userId), [{ account: 'forfeited' }, await this.creditBalance(userId)]);
  }
}
