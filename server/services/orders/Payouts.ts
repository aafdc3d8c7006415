import type { PayoutAccount, PayoutReply } from '@outgrown/rules/api/orders';
import type { Transactions } from '../../database/Database';
import type { PayoutRepository } from '../../repositories/PayoutRepository';
import type { Page, PageRequest } from '../../utils/paging';
import type { TransferSender } from '../ledger/TransferSender';
import type { PaymentService } from '../payment/PaymentService';
import type { OrderDeadlines } from './OrderDeadlines';

export class Payouts {
  constructor(
    private readonly transactions: Transactions,
    private readonly store: PayoutRepository,
    private readonly deadlines: OrderDeadlines,
    private readonly payments: PaymentService,
    private readonly sender: TransferSender
  ) {}

  async list(userId: string, page: PageRequest): Promise<Page<PayoutReply>> {
    await this.deadlines.applyDue(userId);
    return this.store.list(userId, page);
  }

  async account(userId: string): Promise<PayoutAccount> {
    await this.deadlines.applyDue(userId);
    return { ...(await this.store.account(userId)), test_payment: !this.payments.movesRealMoney };
  }

  /** Only the provider's account id is kept. */
  async openAccount(userId: string, holderName: string): Promise<PayoutAccount> {
    const accountId = await this.payments.openPayoutAccount(userId, holderName);
    await this.transactions.run(async () => {
      await this.store.setAccount(userId, accountId);
      await this.sender.resumeFor(userId);
    });
    return this.account(userId);
  }
}
