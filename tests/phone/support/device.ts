import type { Outside } from './outside';

export type Permission = 'camera' | 'library' | 'notifications';

const blank = () => ({
  keychain: new Map<string, string>(),
  storage: new Map<string, string>(),
  denied: new Set<Permission>(),
  connected: true,
  /** The link that started the app. */
  launchUrl: null as string | null,
  settingsOpened: 0,
  shared: [] as unknown[],
  listeners: { url: new Set<(event: { url: string }) => void>(), back: [] as (() => boolean)[] },
});

const scope = globalThis as unknown as { device?: ReturnType<typeof blank>; outside: Outside };

/** What the phone remembers. It lives on the global object so that it outlasts a restart of the app. */
export const device = (scope.device ??= blank());
export const { outside } = scope;

export const wipeDevice = () => Object.assign(device, blank());
