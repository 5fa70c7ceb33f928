import { useTranslation } from 'react-i18next';
import { type MutationResult, useApiMutation } from '@/hooks/useApiMutation';
import {
  type PagedQueryResult,
  useApiQuery,
  usePagedApiQuery,
} from '@/hooks/useApiQuery';
import { unwrapResponse } from '@/services/api/client';
import type { Notification } from '@/services/api/schema';

export function useNotifications(): PagedQueryResult<Notification> {
  return usePagedApiQuery({
    queryKey: ['notifications', 'list'],
    topics: ['notifications'],
    isPersisted: true,
    loadPage: (api, cursor) =>
      unwrapResponse(
        api.GET('/notifications', { params: { query: { cursor } } }),
      ),
  });
}

export function useUnreadNotificationCount(): number {
  const { data } = useApiQuery({
    queryKey: ['notifications', 'unreadCount'],
    topics: ['notifications'],
    isPersisted: true,
    load: (api) => unwrapResponse(api.GET('/notifications/unread-count')),
  });
  return data?.count ?? 0;
}

export function useMarkNotificationRead(): MutationResult<void, string> {
  return useApiMutation({
    send: (api, id: string) =>
      unwrapResponse(
        api.POST('/notifications/{id}/read', { params: { path: { id } } }),
      ),
    invalidatedTopics: ['notifications'],
  });
}

export function useMarkAllNotificationsRead(): MutationResult<void> {
  const { t } = useTranslation();
  return useApiMutation({
    send: (api) => unwrapResponse(api.POST('/notifications/read')),
    getSuccessMessage: () => t('notifications.markedAllRead'),
    invalidatedTopics: ['notifications'],
    showsRefusalAsToast: true,
  });
}
