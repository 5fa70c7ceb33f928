import { useTranslation } from 'react-i18next';
import { type MutationResult, useApiMutation } from '@/hooks/useApiMutation';
import {
  type PagedQueryResult,
  type QueryResult,
  useApiQuery,
  usePagedApiQuery,
} from '@/hooks/useApiQuery';
import { unwrapResponse } from '@/services/api/client';
import type {
  AssigneeOption,
  operations,
  Shift,
  ShiftCount,
  ShiftPatch,
  ShiftSeriesInput,
  ShiftSeriesPreview,
} from '@/services/api/schema';

export type AssigneeFilter = Omit<
  operations['listAssigneeOptions']['parameters']['query'],
  'cursor'
>;

export function useAssigneeOptions(
  filter: AssigneeFilter,
): PagedQueryResult<AssigneeOption> {
  return usePagedApiQuery({
    queryKey: ['assigneeOptions', filter],
    topics: ['organization_shifts', 'members'],
    keepsPreviousData: true,
    loadPage: (api, cursor) =>
      unwrapResponse(
        api.GET('/shifts/assignee-options', {
          params: { query: { ...filter, cursor } },
        }),
      ),
  });
}

export function useShiftSeriesPreview(
  body: ShiftSeriesInput,
  isEnabled: boolean,
): QueryResult<ShiftSeriesPreview> {
  return useApiQuery({
    queryKey: ['shiftSeriesPreview', body],
    topics: ['organization_shifts'],
    isEnabled:
      isEnabled &&
      !!body.shift.unitId &&
      !!body.shift.positionId &&
      body.repetition?.weekdays.length !== 0,
    load: (api) => unwrapResponse(api.POST('/shifts/series/preview', { body })),
  });
}

export function useCreateShiftSeries(): MutationResult<
  ShiftCount,
  ShiftSeriesInput
> {
  const { t } = useTranslation();
  return useApiMutation({
    send: (api, body) => unwrapResponse(api.POST('/shifts/series', { body })),
    getSuccessMessage: ({ shiftCount: count }, { shift }) =>
      t(
        shift.status === 'draft'
          ? 'schedule.form.draftsSaved'
          : 'schedule.form.created',
        { count },
      ),
  });
}

export function useUpdateShift(
  shiftId: string,
): MutationResult<Shift, ShiftPatch> {
  const { t } = useTranslation();
  return useApiMutation({
    send: (api, body) =>
      unwrapResponse(
        api.PATCH('/shifts/{id}', { params: { path: { id: shiftId } }, body }),
      ),
    getSuccessMessage: ({ status }) =>
      t(
        status === 'cancelled' ? 'schedule.cancel.done' : 'schedule.form.saved',
      ),
  });
}
