import type { TransferRepository } from '../../repositories/TransferRepository';
import type { Clock } from '../../utils/Clock';
import { creditOf, HELD, type Ledger, owedTo, PROVIDER } from './Ledger';

/** An order or the attempt before it. */
export interface Payment {
  id: string;
  buyer_id: string;
  charged_cents: number;
  credit_used_cents: number;
}

export interface PaidOrder extends Payment {
  seller_id: string;
  payment_ref: string | null;
}

/** Every way that a purchase's money moves. An order settles once: the ledger's key refuses a second time. */
export class Escrow {
  constructor(
    private readonly ledger: Ledger,
    private readonly transfers: TransferRepository,
    private readonly clock: Clock
  ) {}

  holdCredit({ id, buyer_id, credit_used_cents }: Payment): Promise<void> {
    return this.ledger.move(id, 'credit_held', creditOf(buyer_id), [HELD, credit_used_cents]);
  }

  releaseCredit({ id, buyer_id, credit_used_cents }: Payment): Promise<void> {
    return this.ledger.move(id, 'credit_released', HELD, [creditOf(buyer_id), credit_used_cents]);
  }

  holdCharge({ id, charged_cents }: Payment): Promise<void> {
    return this.ledger.move(id, 'charge', PROVIDER, [HELD, charged_cents]);
  }

  /** For a charge that came after its attempt had given back the pair and the credit. */
  async returnLateCharge(attempt: Payment, payment_ref: string | null): Promise<void> {
    await this.holdCharge(attempt);
    await this.refund({ ...attempt, credit_used_cents: 0, payment_ref });
  }

  async payOut({ id, seller_id, charged_cents, credit_used_cents }: PaidOrder): Promise<void> {
    const amount_cents = charged_cents + credit_used_cents;
    await this.ledger.move(id, 'settlement', HELD, [owedTo(seller_id), amount_cents]);
    await this.transfers.owe({ order_id: id, kind: 'payout', user_id: seller_id, amount_cents }, this.clock.now());
  }

  /** The card part goes back to the card, and the credit part to credit. */
  async refund({ id, buyer_id, charged_cents, credit_used_cents, payment_ref }: Omit<PaidOrder, 'seller_id'>): Promise<void> {
    await this.ledger.move(id, 'settlement', HELD, [owedTo(buyer_id), charged_cents], [creditOf(buyer_id), credit_used_cents]);
    if (charged_cents === 0) return;
    await this.transfers.owe({ order_id: id, kind: 'refund', user_id: buyer_id, amount_cents: charged_cents, payment_ref }, this.clock.now());
  }

  credit({ id, buyer_id, charged_cents, credit_used_cents }: Payment): Promise<void> {
    return this.ledger.move(id, 'settlement', HELD, [creditOf(buyer_id), charged_cents + credit_used_cents]);
  }
}
