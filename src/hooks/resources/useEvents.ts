import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import {
  applyCachedFallback,
  type QueryState,
} from '@/components/common/queryState';
import { type MutationResult, useApiMutation } from '@/hooks/useApiMutation';
import {
  type PagedQueryResult,
  type QueryResult,
  useApiQuery,
  usePagedApiQuery,
} from '@/hooks/useApiQuery';
import { useNewRecordId } from '@/hooks/useNewRecordId';
import { unwrapResponse } from '@/services/api/client';
import type { Event, EventInput } from '@/services/api/schema';
import { findInCachedSchedules, useScheduleScope } from './useSchedule';

export function useAllEvents(hasEnded: boolean): PagedQueryResult<Event> {
  return usePagedApiQuery({
    queryKey: ['events', { hasEnded }],
    topics: ['events'],
    loadPage: (api, cursor) =>
      unwrapResponse(
        api.GET('/events/all', { params: { query: { hasEnded, cursor } } }),
      ),
  });
}

export function useEvent(id: string): QueryResult<Event> {
  return useApiQuery({
    queryKey: ['event', id],
    topics: ['events'],
    load: (api) =>
      unwrapResponse(api.GET('/events/{id}', { params: { path: { id } } })),
  });
}

/** `useEvent` that falls back on a schedule's copy of the event while its own request is pending or has failed. */
export function useEventWithFallback(id: string): QueryState<Event> {
  const queryClient = useQueryClient();
  const scope = useScheduleScope();
  return applyCachedFallback(useEvent(id), () =>
    findInCachedSchedules(queryClient, scope, ({ events }) =>
      events.find((event) => event.id === id),
    ),
  );
}

/** Edits the event with the given id, or creates one when there is none. */
export function useSaveEvent(
  id: string | undefined,
): MutationResult<Event, EventInput> {
  const { t } = useTranslation();
  const newId = useNewRecordId();
  return useApiMutation({
    send: (api, body: EventInput) =>
      unwrapResponse(
        id
          ? api.PATCH('/events/{id}', { params: { path: { id } }, body })
          : api.POST('/events', { body: { ...body, id: newId } }),
      ),
    getSuccessMessage: () =>
      t(id ? 'events.form.updated' : 'events.form.created'),
    invalidatedTopics: ['events', 'notifications'],
  });
}

export function useCancelEvent(id: string): MutationResult<Event> {
  const { t } = useTranslation();
  return useApiMutation({
    send: (api) =>
      unwrapResponse(
        api.POST('/events/{id}/cancel', { params: { path: { id } } }),
      ),
    getSuccessMessage: () => t('events.cancellation.done'),
    invalidatedTopics: ['events', 'notifications'],
  });
}
