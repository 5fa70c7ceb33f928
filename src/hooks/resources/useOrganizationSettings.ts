import { useTranslation } from 'react-i18next';
import { type MutationResult, useApiMutation } from '@/hooks/useApiMutation';
import {
  type ApiQuery,
  type QueryResult,
  useApiQuery,
} from '@/hooks/useApiQuery';
import { unwrapResponse } from '@/services/api/client';
import type {
  Organization,
  OrganizationPatch,
  OrganizationSetup,
} from '@/services/api/schema';

export const organizationQuery: ApiQuery<Organization> = {
  queryKey: ['organization'],
  topics: ['organization'],
  isPersisted: true,
  load: (api) => unwrapResponse(api.GET('/organization')),
};

/** The query behind `useOrganization`, for a list that needs its refresh and offline states. */
export function useOrganizationQuery(): QueryResult<Organization> {
  return useApiQuery(organizationQuery);
}

export function useSetUpOrganization(): MutationResult<
  Organization,
  OrganizationSetup
> {
  const { t } = useTranslation();
  return useApiMutation({
    send: (api, body: OrganizationSetup) =>
      unwrapResponse(api.POST('/organization/setup', { body })),
    getSuccessMessage: ({ name }) => t('organization.toasts.setUp', { name }),
  });
}

export function useUpdateOrganization(): MutationResult<
  Organization,
  OrganizationPatch
> {
  const { t } = useTranslation();
  return useApiMutation({
    send: (api, body: OrganizationPatch) =>
      unwrapResponse(api.PATCH('/organization', { body })),
    getSuccessMessage: () => t('organization.toasts.settingsSaved'),
  });
}
