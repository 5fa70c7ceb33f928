import {
  type ApiQuery,
  type QueryResult,
  useApiQuery,
} from '@/hooks/useApiQuery';
import { unwrapResponse } from '@/services/api/client';
import type { LiveTopic, Timecard } from '@/services/api/schema';
import type { CalendarDate } from '@/utils/dates';

/** The live updates that can alter a timecard. */
export const timecardTopics: LiveTopic[] = [
  'timecard',
  'member_shifts',
  'pto',
  'requests',
  'organization',
];

/** Without `memberId` it is the member's own timecard, which is the only one kept for offline reads. */
export function buildTimecardQuery(
  periodStart: CalendarDate,
  memberId?: string,
): ApiQuery<Timecard> {
  return {
    queryKey: ['timecard', periodStart, memberId ?? 'own'],
    topics: timecardTopics,
    isPersisted: !memberId,
    load: (api) =>
      unwrapResponse(
        api.GET('/timecard', {
          params: { query: { period: periodStart, memberId } },
        }),
      ),
  };
}

export function useTimecard(
  periodStart: CalendarDate,
  memberId?: string,
): QueryResult<Timecard> {
  return useApiQuery(buildTimecardQuery(periodStart, memberId));
}
