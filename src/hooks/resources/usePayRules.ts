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
  PayRule,
  PayRuleAssignmentInput,
  PayRuleInput,
  PayRuleLimits,
  PayRuleMember,
} from '@/services/api/schema';

export function usePayRules(): QueryResult<PayRule[]> {
  return useApiQuery({
    queryKey: ['payRules'],
    topics: ['timecard', 'members'],
    load: async (api) => (await unwrapResponse(api.GET('/pay-rules'))).items,
  });
}

export function usePayRuleLimits(): QueryResult<PayRuleLimits> {
  return useApiQuery({
    queryKey: ['payRuleLimits'],
    topics: [],
    load: (api) => unwrapResponse(api.GET('/pay-rule-limits')),
  });
}

export function usePayRuleMembers(id: string): PagedQueryResult<PayRuleMember> {
  return usePagedApiQuery({
    queryKey: ['payRuleMembers', id],
    topics: ['timecard', 'members'],
    loadPage: (api, cursor) =>
      unwrapResponse(
        api.GET('/pay-rules/{id}/members', {
          params: { path: { id }, query: { cursor } },
        }),
      ),
  });
}

/** Updates the rule `id`, or creates one without it. */
export function useSavePayRule(
  id?: string,
): MutationResult<PayRule, PayRuleInput> {
  const { t } = useTranslation();
  return useApiMutation({
    send: (api, body) =>
      id
        ? unwrapResponse(
            api.PUT('/pay-rules/{id}', { params: { path: { id } }, body }),
          )
        : unwrapResponse(api.POST('/pay-rules', { body })),
    invalidatedTopics: ['timecard'],
    getSuccessMessage: ({ archived }) =>
      t(archived ? 'payroll.rules.archivedToast' : 'payroll.rules.saved'),
  });
}

export function useAssignPayRule(
  id: string,
): MutationResult<PayRule, PayRuleAssignmentInput> {
  const { t } = useTranslation();
  return useApiMutation({
    send: (api, body) =>
      unwrapResponse(
        api.POST('/pay-rules/{id}/members', { params: { path: { id } }, body }),
      ),
    invalidatedTopics: ['timecard'],
    getSuccessMessage: () => t('payroll.assignment.done'),
  });
}
