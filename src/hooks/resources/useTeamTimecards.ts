import { useTranslation } from 'react-i18next';
import { type MutationResult, useApiMutation } from '@/hooks/useApiMutation';
import { type PagedQueryResult, usePagedApiQuery } from '@/hooks/useApiQuery';
import { unwrapResponse } from '@/services/api/client';
import type {
  Overtime,
  TeamTimecard,
  TimecardApprovalCount,
  TimecardApprovalInput,
  TimecardCounts,
} from '@/services/api/schema';
import type { CalendarDate } from '@/utils/dates';
import { timecardTopics } from './useTimecard';

/** Each item carries the counts of the whole list, which a second request would have to calculate again. */
export function useTeamTimecards(
  period: CalendarDate,
  search: string | undefined,
): PagedQueryResult<TeamTimecard & { counts: TimecardCounts }> {
  return usePagedApiQuery({
    queryKey: ['teamTimecards', period, search],
    topics: [...timecardTopics, 'members'],
    keepsPreviousData: !!search,
    async loadPage(api, cursor) {
      const { items, counts, nextCursor } = await unwrapResponse(
        api.GET('/timecards', {
          params: { query: { period, search, cursor } },
        }),
      );
      return { items: items.map((item) => ({ ...item, counts })), nextCursor };
    },
  });
}

export function useApproveTimecard(): MutationResult<
  Overtime,
  TimecardApprovalInput
> {
  const { t } = useTranslation();
  return useApiMutation({
    send: (api, body) =>
      unwrapResponse(api.POST('/timecards/approve', { body })),
    invalidatedTopics: ['timecard', 'pto'],
    showsRefusalAsToast: true,
    getSuccessMessage: ({ member }) =>
      t('payroll.approval.done', { name: member.displayName }),
  });
}

export function useApproveCleanTimecards(
  period: CalendarDate,
): MutationResult<TimecardApprovalCount> {
  const { t } = useTranslation();
  return useApiMutation({
    send: (api) =>
      unwrapResponse(
        api.POST('/timecards/approve-clean', { body: { period } }),
      ),
    invalidatedTopics: ['timecard', 'pto'],
    getSuccessMessage: ({ count }) =>
      t('payroll.team.approvedCount', { count }),
  });
}
