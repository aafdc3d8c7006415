import type { InboxRepository, ShownItem } from '../../repositories/InboxRepository';
import { type Page, type PageRequest, toPage } from '../../utils/paging';
import { notFound } from '../../utils/Refusal';

export class Inbox {
  constructor(private readonly store: InboxRepository) {}

  async page(userId: string, page: PageRequest): Promise<Page<ShownItem> & { unread_count: number }> {
    const items = await this.store.page(userId, page);
    return { ...toPage(items, page, item => ({ at: item.created_at, id: item.id })), unread_count: await this.store.countUnread(userId) };
  }

  async markRead(userId: string, id: string): Promise<ShownItem> {
    const item = await this.store.markRead(userId, id);
    if (!item) throw notFound('notification');
    return item;
  }

  markAllRead(userId: string, targetIds?: string[]): Promise<void> {
    return this.store.markAllRead(userId, targetIds);
  }
}
