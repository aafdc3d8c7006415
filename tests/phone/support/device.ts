import type { Outside } from './outside';

export type Permission = 'camera' | 'library' | 'notifications';

export const SAFE_AREA = { top: 47, bottom: 34, left: 0, right: 0 };
export const SCREEN = { x: 0, y: 0, width: 390, height: 844 };

const blank = () => ({
  keychain: new Map<string, string>(),
  storage: new Map<string, string>(),
  denied: new Set<Permission>(),
  connected: true,
  /** The link that started the app. */
  launchUrl: null as string | null,
  settingsOpened: 0,
  shared: [] as unknown[],
  notificationsAsked: false,
  channels: new Set<string>(),
  /** Those in the tray, each as the system would report a tap on it. */
  banners: [] as object[],
  tappedBanner: null as object | null,
  endsAppBehindPicker: false,
  pendingPick: null as object | null,
  listeners: { url: new Set<(event: { url: string }) => void>(), back: [] as (() => boolean)[] },
});

const scope = globalThis as unknown as { device?: ReturnType<typeof blank>; outside: Outside };

/** What the phone remembers. It lives on the global object so that it outlasts a restart of the app. */
export const device = (scope.device ??= blank());
export const { outside } = scope;

export const wipeDevice = () => Object.assign(device, blank());

export const askFor = (permission: Permission) => async () => {
  const granted = !device.denied.has(permission);
  return { granted, status: granted ? 'granted' : 'denied', canAskAgain: granted, expires: 'never' };
};
