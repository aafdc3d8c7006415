import { inboxItem } from '@outgrown/rules/api/inbox';
import type { Transactions } from '../../database/Database';
import type { InboxRepository, News, StoredItem } from '../../repositories/InboxRepository';
import type { Clock } from '../../utils/Clock';
import type { LiveSockets } from '../push/LiveSockets';
import type { PushSender } from '../push/PushSender';

export interface Notice extends News {
  user_id: string;
}

/** Called inside the transaction of a change: inbox items commit with it, and banners and live events follow the commit. */
export class Notifier {
  constructor(
    private readonly transactions: Transactions,
    private readonly inbox: InboxRepository,
    private readonly push: PushSender,
    private readonly sockets: LiveSockets,
    private readonly clock: Clock
  ) {}

  async tell(...notices: Notice[]): Promise<void> {
    if (notices.length > 0) this.pushAfterCommit(await this.inbox.addEach(notices, this.clock.now()));
  }

  async tellEach(userIds: string[], news: News): Promise<void> {
    if (userIds.length > 0) this.pushAfterCommit(await this.inbox.addFor(userIds, news, this.clock.now()));
  }

  /** Tells everyone who saved the listing that is the target. */
  async tellSavers(news: News, except: string[] = []): Promise<void> {
    this.pushAfterCommit(await this.inbox.addForSavers(except, news, this.clock.now()));
  }

  offerChanged(userIds: string[], { id, listing_id }: { id: string; listing_id: string }): void {
    this.transactions.afterCommit(() => userIds.forEach(userId => this.sockets.emit(userId, 'offer', { id, listing_id })));
  }

  orderChanged(userIds: string[], { id }: { id: string }): void {
    this.transactions.afterCommit(() => userIds.forEach(userId => this.sockets.emit(userId, 'order', { id })));
  }

  private pushAfterCommit(items: StoredItem[]): void {
    for (const item of items) {
      this.transactions.afterCommit(() => this.push.send(item.user_id, item.kind, item.target_id, inboxItem.encode(item)));
    }
  }
}
