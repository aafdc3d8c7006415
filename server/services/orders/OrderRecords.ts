import type { ClaimRepository } from '../../repositories/ClaimRepository';
import type { OrderBook } from '../../repositories/OrderBook';
import { wrongState } from '../../utils/Refusal';

/** The orders' part in deleting an account. */
export class OrderRecords {
  constructor(
    private readonly book: OrderBook,
    private readonly claims: ClaimRepository
  ) {}

  /** Call it in the deletion's transaction. The amounts stay, for the other side and the audit. */
  async close(userId: string): Promise<void> {
    if (await this.book.anyUnfinished(userId))
      throw wrongState('orders_open', 'You have an order that isn’t finished. You can delete your account once it is.');
    await this.book.eraseAddresses(userId);
    await this.claims.eraseEvidence(userId);
  }
}
