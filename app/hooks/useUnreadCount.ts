import type { InboxPage } from '@outgrown/rules/api/inbox';
import { useQuery } from '@tanstack/react-query';
import { api } from '../services/api';
import { queryKeys } from '../services/queryKeys';

export function useUnreadCount(): number {
  const { data = 0 } = useQuery({
    queryKey: [...queryKeys.inbox, 'unread'],
    queryFn: async ({ signal }) => (await api.get<InboxPage>('/notifications', { params: { limit: 1 }, signal })).unread_count,
  });
  return data;
}
