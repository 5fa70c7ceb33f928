import { useTranslation } from 'react-i18next';
import { type MutationResult, useApiMutation } from '@/hooks/useApiMutation';
import { type QueryResult, useApiQuery } from '@/hooks/useApiQuery';
import { unwrapResponse } from '@/services/api/client';
import type {
  CoverageGapInput,
  ScheduleStatus,
  ShiftList,
  UnitCoverage,
} from '@/services/api/schema';
import type { DateRange } from '@/utils/dates';

export function useCoverage(range: DateRange): QueryResult<UnitCoverage[]> {
  return useApiQuery({
    queryKey: ['coverage', range],
    topics: ['organization_shifts'],
    load: async (api) =>
      (await unwrapResponse(api.GET('/coverage', { params: { query: range } })))
        .items,
  });
}

export function usePostCoverageGap(): MutationResult<
  ShiftList,
  CoverageGapInput
> {
  const { t } = useTranslation();
  return useApiMutation({
    send: (api, body: CoverageGapInput) =>
      unwrapResponse(api.POST('/coverage/open-shifts', { body })),
    getSuccessMessage: ({ items }) =>
      items.length === 0
        ? t('coverage.alreadyPosted')
        : t('coverage.posted', { count: items.length }),
  });
}

export function useScheduleStatus(
  isEnabled: boolean,
): QueryResult<ScheduleStatus> {
  return useApiQuery({
    queryKey: ['scheduleStatus'],
    topics: ['organization_shifts', 'members'],
    isEnabled,
    load: (api) => unwrapResponse(api.GET('/schedule-status')),
  });
}
