import { useTranslation } from 'react-i18next';
import { type MutationResult, useApiMutation } from '@/hooks/useApiMutation';
import { type PagedQueryResult, usePagedApiQuery } from '@/hooks/useApiQuery';
import { unwrapResponse } from '@/services/api/client';
import type {
  Award,
  Shift,
  ShiftList,
  ShiftSplitInput,
  VacancyAssignmentInput,
  VacancyAssignmentKind,
  VacancyCandidate,
} from '@/services/api/schema';

const candidatePageSize = 25;

export function useVacancyCandidates(
  shiftId: string,
  kind: VacancyAssignmentKind,
  search: string | undefined,
): PagedQueryResult<VacancyCandidate> {
  const query = { kind, search, limit: candidatePageSize };
  return usePagedApiQuery({
    queryKey: ['vacancyCandidates', shiftId, query],
    topics: ['requests', 'organization_shifts', 'members', 'organization'],
    loadPage: (api, cursor) =>
      unwrapResponse(
        api.GET('/shifts/{id}/candidates', {
          params: { path: { id: shiftId }, query: { ...query, cursor } },
        }),
      ),
  });
}

export function useShiftAwards(shiftId: string): PagedQueryResult<Award> {
  return usePagedApiQuery({
    queryKey: ['shiftAwards', shiftId],
    topics: ['open_shifts'],
    loadPage: (api, cursor) =>
      unwrapResponse(
        api.GET('/shifts/{id}/awards', {
          params: { path: { id: shiftId }, query: { cursor } },
        }),
      ),
  });
}

export function useAssignShift(
  shiftId: string,
): MutationResult<Shift, VacancyAssignmentInput> {
  const { t } = useTranslation();
  return useApiMutation({
    send: (api, body: VacancyAssignmentInput) =>
      unwrapResponse(
        api.POST('/shifts/{id}/assign', {
          params: { path: { id: shiftId } },
          body,
        }),
      ),
    getSuccessMessage: (shift, { kind }) =>
      t(`vacancy.${kind}.result`, { name: shift.assigneeName }),
    showsRefusalAsToast: true,
  });
}

export function useAcknowledgeShift(shiftId: string): MutationResult<Shift> {
  const { t } = useTranslation();
  return useApiMutation({
    send: (api) =>
      unwrapResponse(
        api.POST('/shifts/{id}/acknowledge', {
          params: { path: { id: shiftId } },
        }),
      ),
    getSuccessMessage: () => t('vacancy.acknowledgement.result'),
    showsRefusalAsToast: true,
  });
}

export function useSplitShift(
  shiftId: string,
): MutationResult<ShiftList, ShiftSplitInput> {
  const { t } = useTranslation();
  return useApiMutation({
    send: (api, body: ShiftSplitInput) =>
      unwrapResponse(
        api.POST('/shifts/{id}/split', {
          params: { path: { id: shiftId } },
          body,
        }),
      ),
    getSuccessMessage: (parts) =>
      t('vacancy.split.result', { count: parts.items.length }),
  });
}
