import { type PagedQueryResult, usePagedApiQuery } from '@/hooks/useApiQuery';
import { unwrapResponse } from '@/services/api/client';
import type { Member, operations } from '@/services/api/schema';

export type MemberFilter = Omit<
  NonNullable<operations['listMembers']['parameters']['query']>,
  'cursor'
>;

export function useMemberList(filter: MemberFilter): PagedQueryResult<Member> {
  return usePagedApiQuery({
    queryKey: ['members', filter],
    topics: ['members'],
    keepsPreviousData: true,
    loadPage: (api, cursor) =>
      unwrapResponse(
        api.GET('/members', { params: { query: { ...filter, cursor } } }),
      ),
  });
}
