import type { Transactions } from '../../database/Database';
import type { Transfer, TransferRepository } from '../../repositories/TransferRepository';
import type { Clock } from '../../utils/Clock';
import { drain } from '../../utils/drain';
import type { Logger } from '../../utils/logger';
import type { Notifier } from '../inbox/Notifier';
import type { PaymentService } from '../payment/PaymentService';
import { type Ledger, owedTo, PROVIDER } from './Ledger';

/** Sends owed refunds and payouts until the provider confirms them. The provider's idempotence makes a repeat harmless. */
export class TransferSender {
  constructor(
    private readonly transactions: Transactions,
    private readonly transfers: TransferRepository,
    private readonly ledger: Ledger,
    private readonly payments: PaymentService,
    private readonly notifier: Notifier,
    private readonly clock: Clock,
    private readonly logger: Logger
  ) {}

  sendDue(): Promise<void> {
    const dueBy = this.clock.now();
    return drain(
      limit => this.transfers.takeDue(dueBy, this.clock.now(), limit),
      transfer => this.send(transfer)
    );
  }

  /** Call it in the transaction that gives the seller a payout account, after that write. */
  resumeFor(sellerId: string): Promise<void> {
    return this.transfers.resumeParked(sellerId, this.clock.now());
  }

  private async send(transfer: Transfer): Promise<void> {
    const { order_id, user_id, amount_cents, payment_ref } = transfer;
    const destination = payment_ref ?? (await this.accountOrPark(transfer));
    if (!destination) return;
    try {
      if (transfer.kind === 'refund') await this.payments.refund(destination);
      else await this.payments.payOut({ order_id, amount_cents, account_id: destination });
    } catch (error) {
      return this.logger.warn({ err: error, order_id }, 'the provider did not confirm a transfer; it stays owed');
    }
    await this.transactions.run(async () => {
      if (!(await this.transfers.markSent(order_id, this.clock.now()))) return;
      await this.ledger.move(order_id, 'transfer', owedTo(user_id), [PROVIDER, amount_cents]);
      this.notifier.orderChanged([user_id], { id: order_id });
    });
  }

  private accountOrPark({ order_id, user_id }: Transfer): Promise<string | undefined> {
    return this.transactions.run(async () => {
      const account = await this.transfers.payoutAccountOf(user_id);
      if (!account) await this.transfers.park(order_id);
      return account;
    });
  }
}
