import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  applyCachedFallback,
  type QueryState,
} from '@/components/common/queryState';
import { useIsOnline } from '@/hooks/device/useIsOnline';
import { type MutationResult, useApiMutation } from '@/hooks/useApiMutation';
import {
  type PagedApiQuery,
  type PagedQueryResult,
  type QueryResult,
  useApiQuery,
  usePagedApiQuery,
} from '@/hooks/useApiQuery';
import { unwrapResponse } from '@/services/api/client';
import type {
  Audience,
  Message,
  MessageCount,
  MessageInput,
  MessageRecipient,
} from '@/services/api/schema';

/** The list holds each message in full, so its stored copy also serves the messages that were never opened. */
export function buildReceivedMessagesQuery(): PagedApiQuery<Message> {
  return {
    queryKey: ['messages', 'received'],
    topics: ['messages'],
    isPersisted: true,
    loadPage: (api, cursor) =>
      unwrapResponse(api.GET('/messages', { params: { query: { cursor } } })),
  };
}

export function useReceivedMessages(): PagedQueryResult<Message> {
  return usePagedApiQuery(buildReceivedMessagesQuery());
}

export function useSentMessages(): PagedQueryResult<Message> {
  return usePagedApiQuery({
    queryKey: ['messages', 'sent'],
    topics: ['messages'],
    loadPage: (api, cursor) =>
      unwrapResponse(
        api.GET('/messages/sent', { params: { query: { cursor } } }),
      ),
  });
}

export function useUnreadMessageCount(): number {
  const query = useApiQuery({
    queryKey: ['messages', 'unreadCount'],
    topics: ['messages'],
    isPersisted: true,
    load: (api) => unwrapResponse(api.GET('/messages/unread-count')),
  });
  return query.data?.count ?? 0;
}

export function useMessage(id: string): QueryResult<Message> {
  return useApiQuery({
    queryKey: ['message', id],
    topics: ['messages'],
    load: (api) =>
      unwrapResponse(api.GET('/messages/{id}', { params: { path: { id } } })),
  });
}

/** `useMessage` for reading: it falls back on the list's copy, and marks the message read once the server is reachable. */
export function useOpenedMessage(id: string): QueryState<Message> {
  const query = useMessage(id);
  const received = useReceivedMessages();
  const { mutate: markRead } = useApiMutation({
    send: (api) =>
      unwrapResponse(
        api.POST('/messages/{id}/read', { params: { path: { id } } }),
      ),
    invalidatedTopics: ['messages', 'notifications'],
  });

  const shouldMarkRead =
    useIsOnline() && query.data?.allowedActions.includes('mark_read');
  useEffect(() => {
    if (shouldMarkRead) markRead();
  }, [id, shouldMarkRead, markRead]);

  return applyCachedFallback(query, () => {
    const data = received.data?.find((message) => message.id === id);
    return data && { data, dataUpdatedAt: received.dataUpdatedAt };
  });
}

export function useMessageRecipients(
  id: string,
  hasRead: boolean,
): PagedQueryResult<MessageRecipient> {
  return usePagedApiQuery({
    queryKey: ['message', id, 'recipients', hasRead],
    topics: ['messages'],
    loadPage: (api, cursor) =>
      unwrapResponse(
        api.GET('/messages/{id}/recipients', {
          params: { path: { id }, query: { hasRead, cursor } },
        }),
      ),
  });
}

export function useRecipientCount(
  audience: Audience,
): QueryResult<MessageCount> {
  return useApiQuery({
    queryKey: ['messages', 'recipientCount', audience],
    topics: ['members'],
    load: (api) =>
      unwrapResponse(api.POST('/messages/recipient-count', { body: audience })),
  });
}

export function useSendMessage(): MutationResult<Message, MessageInput> {
  const { t } = useTranslation();
  return useApiMutation({
    send: (api, body: MessageInput) =>
      unwrapResponse(api.POST('/messages', { body })),
    getSuccessMessage: (message) =>
      t('messages.compose.sent', { count: message.recipientCount }),
    invalidatedTopics: ['messages', 'notifications'],
  });
}

export function useDeleteMessage(id: string): MutationResult<unknown> {
  const { t } = useTranslation();
  return useApiMutation({
    send: (api) =>
      unwrapResponse(
        api.DELETE('/messages/{id}', { params: { path: { id } } }),
      ),
    getSuccessMessage: () => t('messages.deletion.done'),
    invalidatedTopics: ['messages', 'notifications'],
  });
}
