import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { api } from '../services/api';
import { queryKeys } from '../services/queryKeys';
import { useAction } from './useAction';
import { useUnreadCount } from './useUnreadCount';

/** The most that the server takes in one request. */
const MAX_TARGETS = 100;

let inSight: string[] = [];

/** Whether the screen in front is showing this offer or order. */
export const isInSight = (id: string): boolean => inSight.includes(id);

/** For a screen that shows these offers or this order: while it is being looked at, the inbox items about them count as read. */
export function useInSight(ids: string[]): void {
  const inFront = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const focused = useIsFocused();
  const shown = inFront && focused ? ids.slice(-MAX_TARGETS).join() : '';
  const unread = useUnreadCount();
  const { mutate: markRead } = useAction({
    run: (target_ids: string[]) => api.post('/notifications/read', { target_ids }),
    refreshes: [queryKeys.inbox],
    inlineError: true,
  });

  useEffect(() => {
    if (!shown) return;
    const targets = (inSight = shown.split(','));
    if (unread > 0) markRead(targets);
    return () => {
      if (inSight === targets) inSight = [];
    };
  }, [markRead, shown, unread]);
}
