// The native half of expo-notifications.
import { askFor, device } from './device';

const standing = async () => {
  if (device.notificationsAsked || device.denied.has('notifications')) return askFor('notifications')();
  // Android says "denied" before it has ever asked.
  return { granted: false, status: process.env.EXPO_OS === 'android' ? 'denied' : 'undetermined', canAskAgain: true, expires: 'never' };
};
const emitter = { addListener() {}, removeListeners() {} };

export const notificationModules = {
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: standing,
    requestPermissionsAsync: () => ((device.notificationsAsked = true), standing()),
  },
  ExpoNotificationChannelManager: { setNotificationChannelAsync: async (id: string) => void device.channels.add(id) },
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationScheduler: {
    async scheduleNotificationAsync(identifier: string, { data, ...content }: { data: unknown }, trigger: { channelId: string } | null) {
      if (trigger && !device.channels.has(trigger.channelId)) throw new Error('No such channel');
      device.banners.push({ notification: { request: { identifier, content: { ...content, dataString: JSON.stringify(data) } } } });
      return identifier;
    },
  },
  ExpoNotificationPresenter: { dismissAllNotificationsAsync: async () => void device.banners.splice(0) },
  ExpoNotificationsEmitter: {
    ...emitter,
    getLastNotificationResponse: () => device.tappedBanner,
    clearLastNotificationResponse: () => void (device.tappedBanner = null),
  },
  ExpoPushTokenManager: { ...emitter, getDevicePushTokenAsync: () => Promise.reject(new Error('No push service on this phone')) },
  NotificationsServerRegistrationModule: { getRegistrationInfoAsync: async () => null },
};
