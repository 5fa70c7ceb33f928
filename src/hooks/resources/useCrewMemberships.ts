import { useTranslation } from 'react-i18next';
import { type MutationResult, useApiMutation } from '@/hooks/useApiMutation';
import {
  type PagedQueryResult,
  type QueryResult,
  useApiQuery,
  usePagedApiQuery,
} from '@/hooks/useApiQuery';
import { unwrapResponse } from '@/services/api/client';
import { loadAllPages } from '@/services/api/pages';
import type {
  CrewCandidate,
  CrewMembership,
  CrewMembershipList,
  CrewMembersInput,
  CrewMove,
  CrewMoveInput,
} from '@/services/api/schema';
import type { CalendarDate } from '@/utils/dates';

export function useCrewMemberships(
  rotationId: string,
  crewId: string | undefined,
): PagedQueryResult<CrewMembership> {
  return usePagedApiQuery({
    queryKey: ['rotation', rotationId, 'memberships', crewId],
    topics: ['organization_shifts', 'members'],
    loadPage: (api, cursor) =>
      unwrapResponse(
        api.GET('/rotations/{id}/memberships', {
          params: { path: { id: rotationId }, query: { crewId, cursor } },
        }),
      ),
  });
}

/** Loads every page, so that selecting all covers the members who are not on screen. */
export function useCrewCandidates(
  startDate: CalendarDate,
): QueryResult<CrewCandidate[]> {
  return useApiQuery({
    queryKey: ['crewCandidates', startDate],
    topics: ['members'],
    keepsPreviousData: true,
    load: (api) =>
      loadAllPages((cursor) =>
        unwrapResponse(
          api.GET('/crew-candidates', {
            params: { query: { startDate, cursor, limit: 200 } },
          }),
        ),
      ),
  });
}

export function useAddCrewMembers(
  rotationId: string,
): MutationResult<CrewMembershipList, CrewMembersInput> {
  const { t } = useTranslation();
  return useApiMutation({
    send: (api, body: CrewMembersInput) =>
      unwrapResponse(
        api.POST('/rotations/{id}/memberships', {
          params: { path: { id: rotationId } },
          body,
        }),
      ),
    getSuccessMessage: ({ items }) =>
      t('rotations.add.added', { count: items.length }),
  });
}

export function useCrewMovePreview(
  id: string,
  body: CrewMoveInput,
): QueryResult<CrewMove> {
  return useApiQuery({
    queryKey: ['crewMovePreview', id, body],
    topics: ['requests'],
    load: (api) =>
      unwrapResponse(
        api.POST('/crew-memberships/{id}/move-preview', {
          params: { path: { id } },
          body,
        }),
      ),
  });
}

export function useMoveCrewMember({
  id,
  memberName,
}: CrewMembership): MutationResult<CrewMove, CrewMoveInput> {
  const { t } = useTranslation();
  return useApiMutation({
    send: (api, body: CrewMoveInput) =>
      unwrapResponse(
        api.POST('/crew-memberships/{id}/move', {
          params: { path: { id } },
          body,
        }),
      ),
    getSuccessMessage: (_, { destination }) =>
      t(destination ? 'rotations.move.moved' : 'rotations.move.removed', {
        memberName,
      }),
  });
}
