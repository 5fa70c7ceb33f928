import { useTranslation } from 'react-i18next';
import { type MutationResult, useApiMutation } from '@/hooks/useApiMutation';
import { type QueryResult, useApiQuery } from '@/hooks/useApiQuery';
import { unwrapResponse } from '@/services/api/client';
import type { WeekCopyInput, WeekCopyResult } from '@/services/api/schema';

export function useWeekCopyPreview(
  body: WeekCopyInput,
): QueryResult<WeekCopyResult> {
  return useApiQuery({
    queryKey: ['weekCopyPreview', body],
    topics: ['organization_shifts'],
    keepsPreviousData: true,
    load: (api) =>
      unwrapResponse(api.POST('/shifts/week-copies/preview', { body })),
  });
}

export function useCopyWeek(): MutationResult<WeekCopyResult, WeekCopyInput> {
  const { t } = useTranslation();
  return useApiMutation({
    send: (api, body) =>
      unwrapResponse(api.POST('/shifts/week-copies', { body })),
    getSuccessMessage: ({ shiftCount }) =>
      t('schedule.copyWeek.done', { count: shiftCount }),
  });
}
