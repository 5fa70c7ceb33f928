import { useTranslation } from 'react-i18next';
import { type MutationResult, useApiMutation } from '@/hooks/useApiMutation';
import {
  type ApiQuery,
  type QueryResult,
  useApiQuery,
} from '@/hooks/useApiQuery';
import { unwrapResponse } from '@/services/api/client';
import { loadAllPages } from '@/services/api/pages';
import type {
  Correction,
  CorrectionAction,
  CorrectionInput,
} from '@/services/api/schema';
import type { CalendarDate } from '@/utils/dates';

interface CorrectionDecision {
  action: Exclude<CorrectionAction, 'correct'>;
  reason?: string;
}

/** Without `memberId` they are the member's own, which are the only ones kept for offline reads. */
export function buildCorrectionsQuery(
  periodStart: CalendarDate,
  memberId?: string,
): ApiQuery<Correction[]> {
  return {
    queryKey: ['corrections', periodStart, memberId ?? 'own'],
    topics: ['timecard', 'requests', 'organization'],
    isPersisted: !memberId,
    load: (api) =>
      loadAllPages((cursor) =>
        unwrapResponse(
          api.GET('/corrections', {
            params: { query: { period: periodStart, memberId, cursor } },
          }),
        ),
      ),
  };
}

export function useCorrections(
  periodStart: CalendarDate,
  memberId?: string,
): QueryResult<Correction[]> {
  return useApiQuery(buildCorrectionsQuery(periodStart, memberId));
}

export function useCreateCorrection(): MutationResult<
  Correction,
  CorrectionInput
> {
  const { t } = useTranslation();
  return useApiMutation({
    send: (api, body: CorrectionInput) =>
      unwrapResponse(api.POST('/corrections', { body })),
    getSuccessMessage: ({ isDirect }) =>
      t(
        isDirect
          ? 'clock.correction.done.apply'
          : 'clock.correction.done.request',
      ),
  });
}

export function useDecideCorrection(
  id: string,
): MutationResult<Correction, CorrectionDecision> {
  const { t } = useTranslation();
  return useApiMutation({
    send: (api, { action, reason }: CorrectionDecision) =>
      unwrapResponse(
        api.POST(`/corrections/{id}/${action}`, {
          params: { path: { id } },
          body: { reason },
        }),
      ),
    getSuccessMessage: (_, { action }) => t(`clock.correction.done.${action}`),
    showsRefusalAsToast: true,
  });
}
