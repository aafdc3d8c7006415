import type { InboxItem } from '@outgrown/rules/api/inbox';
import type { NotificationKind } from '@outgrown/rules/states';
import type { LiveSockets } from './LiveSockets';
import type { PushSender } from './PushSender';

/** Reaches an app that is open, with no hosted service. A closed app finds the item in its inbox. */
export class SocketPushSender implements PushSender {
  constructor(private readonly sockets: LiveSockets) {}

  /** A socket is found by its session, so a device token adds nothing. */
  async register(): Promise<void> {}

  async send(userId: string, _kind: NotificationKind, _targetId: string, item: InboxItem): Promise<void> {
    this.sockets.emit(userId, 'notification', item);
  }
}
