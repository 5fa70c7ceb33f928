import { useTranslation } from 'react-i18next';
import { type MutationResult, useApiMutation } from '@/hooks/useApiMutation';
import { type QueryResult, useApiQuery } from '@/hooks/useApiQuery';
import { useNewRecordId } from '@/hooks/useNewRecordId';
import { unwrapResponse } from '@/services/api/client';
import type {
  DeactivationPreview,
  Member,
  MemberInput,
  MemberPatch,
  ShiftList,
} from '@/services/api/schema';
import { addDays, toQueryRange } from '@/utils/dates';
import { useScheduleScope } from './useSchedule';

export const upcomingWeekCount = 4;

export function useMember(id: string): QueryResult<Member> {
  return useApiQuery({
    queryKey: ['member', id],
    topics: ['members'],
    load: (api) =>
      unwrapResponse(api.GET('/members/{id}', { params: { path: { id } } })),
  });
}

export function useUpcomingShifts(assigneeId: string): QueryResult<ShiftList> {
  const { today, timeZone } = useScheduleScope();
  const range = toQueryRange(
    { startDate: today, endDate: addDays(today, upcomingWeekCount * 7) },
    timeZone,
  );
  return useApiQuery({
    queryKey: ['member', assigneeId, 'shifts', range],
    topics: ['organization_shifts'],
    load: (api) =>
      unwrapResponse(
        api.GET('/shifts', { params: { query: { ...range, assigneeId } } }),
      ),
  });
}

export function useDeactivationPreview(
  id: string,
): QueryResult<DeactivationPreview> {
  return useApiQuery({
    queryKey: ['member', id, 'deactivation'],
    topics: ['members', 'organization_shifts', 'requests'],
    load: (api) =>
      unwrapResponse(
        api.GET('/members/{id}/deactivation', { params: { path: { id } } }),
      ),
  });
}

export function useCreateMember(): MutationResult<Member, MemberInput> {
  const { t } = useTranslation();
  const id = useNewRecordId();
  return useApiMutation({
    send: (api, input: MemberInput) =>
      unwrapResponse(api.POST('/members', { body: { ...input, id } })),
    getSuccessMessage: ({ displayName }) =>
      t('members.toasts.added', { name: displayName }),
  });
}

export function useUpdateMember(
  id: string,
  outcome: 'saved' | 'deactivated' | 'reactivated',
): MutationResult<Member, MemberPatch> {
  const { t } = useTranslation();
  return useApiMutation({
    send: (api, body: MemberPatch) =>
      unwrapResponse(
        api.PATCH('/members/{id}', { params: { path: { id } }, body }),
      ),
    getSuccessMessage: ({ displayName }) =>
      t(`members.toasts.${outcome}`, { name: displayName }),
  });
}

export function useInviteMember({
  id,
  displayName,
}: Member): MutationResult<unknown> {
  const { t } = useTranslation();
  return useApiMutation<unknown>({
    send: (api) =>
      unwrapResponse(
        api.POST('/members/{id}/invite', { params: { path: { id } } }),
      ),
    getSuccessMessage: () => t('members.toasts.invited', { name: displayName }),
    invalidatedTopics: ['members'],
    showsRefusalAsToast: true,
  });
}

export function useSignOutMember({
  id,
  displayName,
}: Member): MutationResult<unknown> {
  const { t } = useTranslation();
  return useApiMutation<unknown>({
    send: (api) =>
      unwrapResponse(
        api.POST('/members/{id}/sign-out', { params: { path: { id } } }),
      ),
    getSuccessMessage: () =>
      t('members.toasts.signedOut', { name: displayName }),
    invalidatedTopics: ['members'],
  });
}
