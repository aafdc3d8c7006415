import { z } from 'zod';
import { NOTIFICATION_KINDS } from '../states';
import { id, moment, pageOf } from './common';

/** The target is a listing for `size_match` and `price_change`, an offer for `offer`, and an order for `order` and `claim`. */
export const inboxItem = z.object({
  id,
  kind: z.enum(NOTIFICATION_KINDS),
  target_id: id,
  title: z.string(),
  body: z.string(),
  read: z.boolean(),
  created_at: moment,
});
export const inboxPage = pageOf(inboxItem).extend({ unread_count: z.int() });

export type InboxItem = z.input<typeof inboxItem>;
export type InboxPage = z.input<typeof inboxPage>;

/** What the server emits over Socket.IO. */
export interface LiveEvents {
  notification(item: InboxItem): void;
  offer(change: { id: string; listing_id: string }): void;
  order(change: { id: string }): void;
}
