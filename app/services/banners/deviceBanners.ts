import type { InboxItem } from '@outgrown/rules/api/inbox';
import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import { Platform } from 'react-native';
import type { DeviceBanners, Permission } from './bannerTypes';

const CHANNEL = 'news';

// Android reports "denied" before it has ever asked, so what counts is whether it will still ask.
const permissionOf = ({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus): Permission =>
  granted ? 'granted' : canAskAgain ? 'unasked' : 'denied';

async function openChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: t('alerts:permission.channel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export const deviceBanners: DeviceBanners = {
  permission: async () => permissionOf(await Notifications.getPermissionsAsync()),

  async ask() {
    // Android 13 asks only on behalf of an app that has a channel.
    await openChannel();
    return permissionOf(await Notifications.requestPermissionsAsync());
  },

  // The device's own token. Expo's would come from a hosted service.
  token: () =>
    Notifications.getDevicePushTokenAsync().then(
      ({ data }) => String(data),
      () => undefined
    ),

  async show(item) {
    await openChannel();
    await Notifications.scheduleNotificationAsync({
      content: { title: item.title, body: item.body, data: { item } },
      trigger: Platform.OS === 'android' ? { channelId: CHANNEL } : null,
    });
  },

  clear: Notifications.dismissAllNotificationsAsync,

  onTap(open) {
    const follow = (tap: Notifications.NotificationResponse | null): void => {
      const item = tap?.notification.request.content.data?.item as InboxItem | undefined;
      if (!item) return;
      Notifications.clearLastNotificationResponse();
      open(item);
    };
    follow(Notifications.getLastNotificationResponse());
    const taps = Notifications.addNotificationResponseReceivedListener(follow);
    return () => taps.remove();
  },
};
