import type { InboxItem } from '@outgrown/rules/api/inbox';
import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';
import { followLiveEvents } from '../services/realtime';
import { showToast } from '../utils/toast';
import { useDeviceBanners } from './useDeviceBanners';
import { useOpenInboxItem } from './useInbox';
import { isInSight } from './useInSight';

/** News can come just ahead of the screen that tells it: a counter in an open thread, or the order after a payment. */
const SCREEN_FIRST_MS = 700;

/** Holds the socket open, and shows each new inbox item as a toast that opens it, unless the screen already tells it. */
export function useLiveEvents(): void {
  const open = useOpenInboxItem();
  const showBanner = useEffectEvent(useDeviceBanners(open));
  const announce = useEffectEvent((item: InboxItem) => {
    if (isInSight(item.target_id)) AccessibilityInfo.announceForAccessibility(item.title);
    else showToast({ title: item.title, message: item.body, onPress: () => open(item) });
  });

  useEffect(() => {
    let following = true;
    const stop = followLiveEvents(item => {
      showBanner(item);
      setTimeout(() => following && announce(item), SCREEN_FIRST_MS);
    });
    return () => {
      following = false;
      stop();
    };
  }, []);
}
