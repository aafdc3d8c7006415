import type { InboxItem } from '@outgrown/rules/api/inbox';
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { api } from '../services/api';
import { queryKeys } from '../services/queryKeys';
import type { Paged } from '../utils/loadable';
import { useAction, type Action } from './useAction';
import { usePagedQuery } from './usePagedQuery';

const SCREENS = { size_match: 'Listing', price_change: 'Listing', offer: 'Negotiation', order: 'Order', claim: 'Order' } as const;
const refreshes = [queryKeys.inbox];

export const useInbox = (): Paged<InboxItem> => usePagedQuery({ queryKey: [...queryKeys.inbox, 'items'], path: '/notifications' });

export const useMarkAllRead = (): Action<unknown> => useAction({ run: () => api.post('/notifications/read-all'), refreshes });

/** Opens what an item is about. If it cannot be marked as read it opens all the same, and stays unread. */
export function useOpenInboxItem(): (item: InboxItem) => void {
  const navigation = useNavigation();
  const { mutate: markRead } = useAction({ run: (id: string) => api.post(`/notifications/${id}/read`), refreshes, inlineError: true });

  return useCallback(
    item => {
      if (!item.read) markRead(item.id);
      navigation.navigate(SCREENS[item.kind], { id: item.target_id });
    },
    [markRead, navigation]
  );
}
