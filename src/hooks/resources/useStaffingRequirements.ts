import { useTranslation } from 'react-i18next';
import { type MutationResult, useApiMutation } from '@/hooks/useApiMutation';
import { type QueryResult, useApiQuery } from '@/hooks/useApiQuery';
import { unwrapResponse } from '@/services/api/client';
import type {
  StaffingRequirement,
  StaffingRequirementInput,
} from '@/services/api/schema';

export function useStaffingRequirements(): QueryResult<StaffingRequirement[]> {
  return useApiQuery({
    queryKey: ['staffingRequirements'],
    topics: ['organization_shifts'],
    load: async (api) =>
      (await unwrapResponse(api.GET('/staffing-requirements'))).items,
  });
}

export function useSaveStaffingRequirement(
  id: string,
): MutationResult<StaffingRequirement, StaffingRequirementInput> {
  const { t } = useTranslation();
  return useApiMutation({
    send: (api, body: StaffingRequirementInput) =>
      unwrapResponse(
        api.PUT('/staffing-requirements/{id}', {
          params: { path: { id } },
          body,
        }),
      ),
    getSuccessMessage: () => t('coverage.requirements.saved'),
  });
}

export function useDeleteStaffingRequirement(
  id: string,
): MutationResult<unknown> {
  const { t } = useTranslation();
  return useApiMutation({
    send: (api) =>
      unwrapResponse(
        api.DELETE('/staffing-requirements/{id}', { params: { path: { id } } }),
      ),
    getSuccessMessage: () => t('coverage.requirements.removed'),
  });
}
