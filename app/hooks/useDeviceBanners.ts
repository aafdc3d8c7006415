import type { InboxItem } from '@outgrown/rules/api/inbox';
import { focusManager, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { api } from '../services/api';
import type { Permission } from '../services/banners/bannerTypes';
import { deviceBanners } from '../services/banners/deviceBanners';
import { currentSession } from '../services/session';
import { logFor } from '../utils/log';

const PERMISSION_KEY = ['bannerPermission'];
const log = logFor('banners');

/** The next person to hold the device must not read this account's news. */
function clearIfSignedOut(): void {
  if (!currentSession()) deviceBanners.clear().catch(() => log.warn('The banners could not be cleared'));
}

/** Read again on each return to the app, since it is changed in the system's settings. */
export function useBannerPermission(): { permission: Permission | undefined; ask: () => Promise<void> } {
  const client = useQueryClient();
  const { data } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: deviceBanners.permission,
    staleTime: 0,
    networkMode: 'always',
    meta: { persist: false },
  });
  return { permission: data, ask: async () => void client.setQueryData(PERMISSION_KEY, await deviceBanners.ask()) };
}

/** Tells the server this device's token, if it has one. Gives a function that shows an item as a banner while the app is out of sight. */
export function useDeviceBanners(open: (item: InboxItem) => void): (item: InboxItem) => void {
  const allowed = useBannerPermission().permission === 'granted';

  // A query, so that it waits for a connection and retries.
  useQuery({
    queryKey: ['pushToken'],
    queryFn: async () => {
      const token = await deviceBanners.token();
      if (token) await api.put('/me/push-token', { token });
      return !!token;
    },
    enabled: allowed,
    staleTime: Infinity,
    meta: { persist: false },
  });
  useEffect(() => deviceBanners.onTap(open), [open]);
  useEffect(() => clearIfSignedOut, []);

  return item => {
    if (allowed && !focusManager.isFocused()) deviceBanners.show(item).catch(() => log.warn('A banner could not be shown'));
  };
}
