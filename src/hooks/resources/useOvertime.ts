import { useTranslation } from 'react-i18next';
import { type MutationResult, useApiMutation } from '@/hooks/useApiMutation';
import {
  type ApiQuery,
  type QueryResult,
  useApiQuery,
} from '@/hooks/useApiQuery';
import { unwrapResponse } from '@/services/api/client';
import type { CompTimeElectionInput, Overtime } from '@/services/api/schema';
import type { CalendarDate } from '@/utils/dates';
import { timecardTopics } from './useTimecard';

/** Without `memberId` it holds the member's own figures, which are the only ones kept for offline reads. */
export function buildOvertimeQuery(
  periodStart: CalendarDate,
  memberId?: string,
): ApiQuery<Overtime> {
  return {
    queryKey: ['overtime', periodStart, memberId ?? 'own'],
    topics: timecardTopics,
    isPersisted: !memberId,
    load: (api) =>
      unwrapResponse(
        api.GET('/overtime', {
          params: { query: { period: periodStart, memberId } },
        }),
      ),
  };
}

export function useOvertime(
  periodStart: CalendarDate,
  memberId?: string,
): QueryResult<Overtime> {
  return useApiQuery(buildOvertimeQuery(periodStart, memberId));
}

export function useElectCompTime(): MutationResult<
  Overtime,
  CompTimeElectionInput
> {
  const { t } = useTranslation();
  return useApiMutation({
    send: (api, body) =>
      unwrapResponse(api.PUT('/comp-time-election', { body })),
    invalidatedTopics: ['timecard'],
    getSuccessMessage: () => t('payroll.compTime.saved'),
  });
}
