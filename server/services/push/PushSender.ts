import type { InboxItem } from '@outgrown/rules/api/inbox';
import type { NotificationKind } from '@outgrown/rules/states';

/** Puts a banner on someone's device. The inbox item is committed first and no request waits, so either method may be slow or fail. */
export interface PushSender {
  /** A device has given this token, which is now its user's `push_token`. */
  register(token: string): Promise<void>;
  send(userId: string, kind: NotificationKind, targetId: string, item: InboxItem): Promise<void>;
}
