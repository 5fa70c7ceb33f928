import { useTranslation } from 'react-i18next';
import { type MutationResult, useApiMutation } from '@/hooks/useApiMutation';
import { type QueryResult, useApiQuery } from '@/hooks/useApiQuery';
import { unwrapResponse } from '@/services/api/client';
import type {
  AbsenceInput,
  AbsencePreview,
  RecordedAbsence,
} from '@/services/api/schema';

export function useAbsencePreview(
  body: AbsenceInput,
): QueryResult<AbsencePreview> {
  return useApiQuery({
    queryKey: ['absencePreview', body],
    topics: ['pto', 'organization_shifts'],
    keepsPreviousData: true,
    load: (api) => unwrapResponse(api.POST('/absences/preview', { body })),
  });
}

export function useRecordAbsence(): MutationResult<
  RecordedAbsence,
  AbsenceInput
> {
  const { t } = useTranslation();
  return useApiMutation({
    send: (api, body) => unwrapResponse(api.POST('/absences', { body })),
    getSuccessMessage: () => t('timeOff.absence.recorded'),
  });
}
