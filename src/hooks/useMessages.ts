import { unwrapResponse } from '@/services/api/client';
import { useApiQuery } from './useApiQuery';

export function useUnreadMessageCount(): number {
  const query = useApiQuery({
    queryKey: ['messages', 'unreadCount'],
    topics: ['messages'],
    isPersisted: true,
    load: (api) => unwrapResponse(api.GET('/messages/unread-count')),
  });
  return query.data?.count ?? 0;
}
