import { useTranslation } from 'react-i18next';
import { type MutationResult, useApiMutation } from '@/hooks/useApiMutation';
import { type QueryResult, useApiQuery } from '@/hooks/useApiQuery';
import { unwrapResponse } from '@/services/api/client';
import type {
  CalendarFeedAddress,
  CalendarSubscription,
} from '@/services/api/schema';

export function useCalendarSubscription(): QueryResult<CalendarSubscription> {
  return useApiQuery({
    queryKey: ['calendarSubscription'],
    topics: ['preferences'],
    load: (api) => unwrapResponse(api.GET('/calendar-subscription')),
  });
}

export function useCreateCalendarSubscription(): MutationResult<CalendarFeedAddress> {
  const { t } = useTranslation();
  return useApiMutation({
    send: (api) => unwrapResponse(api.POST('/calendar-subscription')),
    getSuccessMessage: () => t('events.calendar.created'),
    invalidatedTopics: ['preferences'],
  });
}

export function useDeleteCalendarSubscription(): MutationResult<unknown> {
  const { t } = useTranslation();
  return useApiMutation({
    send: (api) => unwrapResponse(api.DELETE('/calendar-subscription')),
    getSuccessMessage: () => t('events.calendar.turnOff.done'),
    invalidatedTopics: ['preferences'],
  });
}
