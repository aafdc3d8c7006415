import { z } from 'zod';
import { LIMITS } from '../limits';
import { NOTIFICATION_KINDS } from '../states';
import { id, moment, pageOf } from './common';

/** The target is a listing for `size_match` and `price_change`, an offer for `offer`, and an order for `order` and `claim`. */
export const inboxItem = z.object({
  id,
  user_id: id,
  kind: z.enum(NOTIFICATION_KINDS),
  target_id: id,
  /** The pair's first photo. Live events leave it out. */
  cover_id: id.nullable().optional(),
  title: z.string(),
  body: z.string(),
  read: z.boolean(),
  created_at: moment,
});
export const inboxPage = pageOf(inboxItem).extend({ unread_count: z.int() });

export const readTargets = z.object({ target_ids: z.array(id).min(1).max(LIMITS.largestPage) });

export type InboxItem = z.input<typeof inboxItem>;
export type InboxPage = z.input<typeof inboxPage>;

/** What the server emits over Socket.IO. */
export interface LiveEvents {
  notification(item: InboxItem): void;
  offer(change: { id: string; listing_id: string }): void;
  order(change: { id: string }): void;
}
