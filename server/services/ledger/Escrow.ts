import { type FinalStatus, settlementOf } from '@outgrown/rules/orders';
import type { NewTransfer, TransferRepository } from '../../repositories/TransferRepository';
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
  async returnLateCharge(attempt: PaidOrder): Promise<void> {
    await this.holdCharge(attempt);
    await this.settle({ ...attempt, credit_used_cents: 0 }, 'refunded');
  }

  /** Sends a final order's whole total where the rules say. */
  async settle(order: PaidOrder, status: FinalStatus): Promise<void> {
    const { id: order_id, buyer_id, seller_id, payment_ref } = order;
    const { to_seller_cents, to_card_cents, to_credit_cents } = settlementOf(order, status);
    const transfer: NewTransfer =
      to_seller_cents > 0
        ? { order_id, kind: 'payout', user_id: seller_id, amount_cents: to_seller_cents }
        : { order_id, kind: 'refund', user_id: buyer_id, amount_cents: to_card_cents, payment_ref };
    const owed = owedTo(transfer.user_id);
    await this.ledger.move(order_id, 'settlement', HELD, [owed, transfer.amount_cents], [creditOf(buyer_id), to_credit_cents]);
    if (transfer.amount_cents > 0) await this.transfers.owe(transfer, this.clock.now());
  }
}
