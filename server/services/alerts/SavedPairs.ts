import type { Transactions } from '../../database/Database';
import type { SaveRepository } from '../../repositories/SaveRepository';
import type { Clock } from '../../utils/Clock';
import { notAllowed, notFound } from '../../utils/Refusal';
import type { Accounts } from '../accounts/Accounts';
import { noLongerAvailable } from '../listings/listingRefusals';

export class SavedPairs {
  constructor(
    private readonly transactions: Transactions,
    private readonly store: SaveRepository,
    private readonly accounts: Accounts,
    private readonly clock: Clock
  ) {}

  ids(userId: string): Promise<string[]> {
    return this.store.idsOf(userId);
  }

  async save(userId: string, listingId: string): Promise<void> {
    const pair = await this.store.card(listingId);
    if (!pair) throw notFound('pair');
    if (pair.status === 'removed') throw noLongerAvailable();
    if (pair.seller_id === userId) throw notAllowed("You can't save your own pair. You'll find it under My listings.", 'own_listing');
    await this.transactions.run(async () => {
      await this.accounts.hold(userId);
      await this.store.add({ user_id: userId, listing_id: listingId, created_at: this.clock.now() });
    });
  }

  unsave(userId: string, listingId: string): Promise<void> {
    return this.store.remove(userId, listingId);
  }
}
