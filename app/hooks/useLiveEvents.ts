import { useEffect, useEffectEvent } from 'react';
import type { InboxItem } from '@outgrown/rules/api/inbox';
import { followLiveEvents } from '../services/realtime';
import { showToast } from '../utils/toast';
import { useDeviceBanners } from './useDeviceBanners';
import { useOpenInboxItem } from './useInbox';

/** Holds the socket open, and shows each new inbox item as a toast that opens it. */
export function useLiveEvents(): void {
  const open = useOpenInboxItem();
  const showBanner = useDeviceBanners(open);
  const announce = useEffectEvent((item: InboxItem) => {
    showToast({ title: item.title, message: item.body, onPress: () => open(item) });
    showBanner(item);
  });
  useEffect(() => followLiveEvents(item => announce(item)), []);
}
