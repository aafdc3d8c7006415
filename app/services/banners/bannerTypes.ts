import type { InboxItem } from '@outgrown/rules/api/inbox';

export type Permission = 'granted' | 'denied' | 'unasked' | 'unsupported';

/** The system's own notifications. */
export interface DeviceBanners {
  permission: () => Promise<Permission>;
  ask: () => Promise<Permission>;
  /** Having none is normal: a browser has none, nor has Android without Firebase. */
  token: () => Promise<string | undefined>;
  show: (item: InboxItem) => Promise<void>;
  /** Takes away those still showing. */
  clear: () => Promise<void>;
  /** Hears the tap that started the app too. Returns how to stop listening. */
  onTap: (open: (item: InboxItem) => void) => () => void;
}
