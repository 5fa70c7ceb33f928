import { useTranslation } from 'react-i18next';
import type { RequestDecision } from '@/components/requests/RequestActions';
import { type MutationResult, useApiMutation } from '@/hooks/useApiMutation';
import {
  type PagedQueryResult,
  type QueryResult,
  useApiQuery,
  usePagedApiQuery,
} from '@/hooks/useApiQuery';
import { type ApiClient, unwrapResponse } from '@/services/api/client';
import type {
  TimeOffAction,
  TimeOffInput,
  TimeOffPreview,
  TimeOffRequest,
} from '@/services/api/schema';

/** Which dates of a range are charged. It names a field of `TimeOffPreview`. */
export type DayChoice = 'allDays' | 'shiftDaysOnly';

function loadPreview(
  api: ApiClient,
  body: TimeOffInput,
): Promise<TimeOffPreview> {
  return unwrapResponse(api.POST('/timeoff/preview', { body }));
}

export function useTimeOffRequests(
  memberId?: string,
): PagedQueryResult<TimeOffRequest> {
  return usePagedApiQuery({
    queryKey: ['timeOffRequests', memberId],
    topics: ['pto'],
    loadPage: (api, cursor) =>
      unwrapResponse(
        api.GET('/timeoff', { params: { query: { memberId, cursor } } }),
      ),
  });
}

/** Its data is null while the form has no `input` to calculate. */
export function useTimeOffPreview(
  input: TimeOffInput | null,
): QueryResult<TimeOffPreview | null> {
  return useApiQuery({
    queryKey: ['timeOffPreview', input],
    topics: ['pto', 'member_shifts'],
    keepsPreviousData: true,
    load: async (api) => input && loadPreview(api, input),
  });
}

export function useCreateTimeOff(): MutationResult<
  TimeOffRequest,
  TimeOffInput & { dayChoice: DayChoice }
> {
  const { t } = useTranslation();
  return useApiMutation({
    async send(api, { dayChoice, ...input }) {
      // The preview on screen can still be that of the previous dates.
      const excludedDates = (await loadPreview(api, input))[dayChoice]
        ?.excludedDates;
      return unwrapResponse(
        api.POST('/timeoff', { body: { ...input, excludedDates } }),
      );
    },
    getSuccessMessage: () => t('timeOff.form.sent'),
  });
}

export function useTimeOffAction(
  id: string,
): MutationResult<TimeOffRequest, RequestDecision<TimeOffAction>> {
  const { t } = useTranslation();
  return useApiMutation({
    send: (api, { action, reason }) =>
      unwrapResponse(
        api.POST(`/timeoff/{id}/${action}`, {
          params: { path: { id } },
          body: { reason },
        }),
      ),
    showsRefusalAsToast: true,
    getSuccessMessage: (_, { action }) => t(`timeOff.card.results.${action}`),
  });
}
