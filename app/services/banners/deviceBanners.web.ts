import type { InboxItem } from '@outgrown/rules/api/inbox';
import type { DeviceBanners, Permission } from './bannerTypes';

// expo-notifications cannot show a notification in a browser, so the browser's own interface does the whole job.
const permissionOf = (state: NotificationPermission): Permission => (state === 'default' ? 'unasked' : state);
const listeners = new Set<(item: InboxItem) => void>();
const showing = new Set<Notification>();

export const deviceBanners: DeviceBanners = {
  permission: async () => ('Notification' in window ? permissionOf(Notification.permission) : 'unsupported'),
  ask: async () => permissionOf(await Notification.requestPermission()),
  token: async () => undefined,

  async show(item) {
    const banner = new Notification(item.title, { body: item.body, tag: item.id });
    showing.add(banner);
    banner.onclose = () => showing.delete(banner);
    banner.onclick = () => {
      window.focus();
      banner.close();
      listeners.forEach(open => open(item));
    };
  },

  clear: async () => showing.forEach(banner => banner.close()),

  onTap(open) {
    listeners.add(open);
    return () => void listeners.delete(open);
  },
};
