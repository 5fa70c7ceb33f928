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
  AccrualAssignmentInput,
  AccrualMember,
  AccrualPolicy,
  AccrualPolicyInput,
} from '@/services/api/schema';

export function useAccrualPolicies(): PagedQueryResult<AccrualPolicy> {
  return usePagedApiQuery({
    queryKey: ['accrualPolicies'],
    topics: ['pto', 'members'],
    loadPage: (api, cursor) =>
      unwrapResponse(
        api.GET('/accrual-policies', { params: { query: { cursor } } }),
      ),
  });
}

export function useAccrualPolicy(id: string): QueryResult<AccrualPolicy> {
  return useApiQuery({
    queryKey: ['accrualPolicy', id],
    topics: ['pto', 'members'],
    load: (api) =>
      unwrapResponse(
        api.GET('/accrual-policies/{id}', { params: { path: { id } } }),
      ),
  });
}

export function useAccrualMembers(id: string): PagedQueryResult<AccrualMember> {
  return usePagedApiQuery({
    queryKey: ['accrualMembers', id],
    topics: ['pto', 'members'],
    loadPage: (api, cursor) =>
      unwrapResponse(
        api.GET('/accrual-policies/{id}/members', {
          params: { path: { id }, query: { cursor } },
        }),
      ),
  });
}

/** Updates the policy `id`, or creates one without it. */
export function useSaveAccrualPolicy(
  id?: string,
): MutationResult<AccrualPolicy, AccrualPolicyInput> {
  const { t } = useTranslation();
  return useApiMutation({
    send: (api, body) =>
      id
        ? unwrapResponse(
            api.PUT('/accrual-policies/{id}', {
              params: { path: { id } },
              body,
            }),
          )
        : unwrapResponse(api.POST('/accrual-policies', { body })),
    invalidatedTopics: ['pto'],
    getSuccessMessage: () => t('timeOff.accrual.saved'),
  });
}

export function useDeleteAccrualPolicy(id: string): MutationResult<unknown> {
  const { t } = useTranslation();
  return useApiMutation<unknown>({
    send: (api) =>
      unwrapResponse(
        api.DELETE('/accrual-policies/{id}', { params: { path: { id } } }),
      ),
    invalidatedTopics: ['pto'],
    getSuccessMessage: () => t('timeOff.accrual.deleted'),
  });
}

export function useAssignAccrualMembers(
  id: string,
): MutationResult<AccrualPolicy, AccrualAssignmentInput> {
  const { t } = useTranslation();
  return useApiMutation({
    send: (api, body) =>
      unwrapResponse(
        api.POST('/accrual-policies/{id}/members', {
          params: { path: { id } },
          body,
        }),
      ),
    invalidatedTopics: ['pto'],
    getSuccessMessage: () => t('timeOff.accrual.assigned'),
  });
}

export function useUnassignAccrualMember(
  id: string,
  memberId: string,
): MutationResult<unknown> {
  const { t } = useTranslation();
  return useApiMutation<unknown>({
    send: (api) =>
      unwrapResponse(
        api.DELETE('/accrual-policies/{id}/members/{memberId}', {
          params: { path: { id, memberId } },
        }),
      ),
    invalidatedTopics: ['pto'],
    getSuccessMessage: () => t('timeOff.accrual.unassigned'),
  });
}
