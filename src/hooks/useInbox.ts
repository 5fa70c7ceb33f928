import {
  type InfiniteData,
  type QueryClient,
  useQueryClient,
} from '@tanstack/react-query';
import type { QueryState } from '@/components/common';
import { unwrapResponse } from '@/services/api/client';
import type {
  HistoryEntry,
  InboxItem,
  InboxItemList,
  InboxTab,
  RequestKind,
  Role,
} from '@/services/api/schema';
import {
  type PagedApiQuery,
  type PagedQueryResult,
  useApiQuery,
  usePagedApiQuery,
} from './useApiQuery';

type RequestDetailState = QueryState<{
  item: InboxItem;
  history?: HistoryEntry[];
}>;

const workerTabs: InboxTab[] = ['mine', 'to_me'];
const allTabs: InboxTab[] = [...workerTabs, 'to_approve'];

export function listInboxTabs(role: Role): InboxTab[] {
  return role === 'worker' ? workerTabs : allTabs;
}

export function buildInboxQuery(tab: InboxTab): PagedApiQuery<InboxItem> {
  return {
    queryKey: ['inbox', tab],
    // Any change to the schedule can add or remove a conflict.
    topics: ['requests', 'organization_shifts'],
    isPersisted: true,
    loadPage: (api, cursor) =>
      unwrapResponse(
        api.GET('/requests', { params: { query: { tab, cursor, limit: 25 } } }),
      ),
  };
}

export function useInbox(tab: InboxTab): PagedQueryResult<InboxItem> {
  return usePagedApiQuery(buildInboxQuery(tab));
}

/** Until the detail arrives, and when offline, `data` is the inbox's copy of the request without its history. */
export function useRequestDetail(
  kind: RequestKind,
  id: string,
): RequestDetailState {
  const queryClient = useQueryClient();
  const { data, error, dataUpdatedAt, refetch } = useApiQuery({
    queryKey: ['request', kind, id],
    topics: ['requests', 'organization_shifts'],
    load: (api) =>
      unwrapResponse(
        api.GET('/requests/{id}', {
          params: { path: { id }, query: { kind } },
        }),
      ),
  });
  const fallback = data ? undefined : findCachedItem(queryClient, kind, id);
  return { data, error, dataUpdatedAt, refetch, ...fallback };
}

function findCachedItem(
  queryClient: QueryClient,
  kind: RequestKind,
  id: string,
): Pick<RequestDetailState, 'data' | 'dataUpdatedAt'> | undefined {
  for (const tab of allTabs) {
    const state = queryClient.getQueryState<InfiniteData<InboxItemList>>(
      buildInboxQuery(tab).queryKey,
    );
    const item = state?.data?.pages
      .flatMap((page) => page.items)
      .find((cached) => cached.kind === kind && cached.id === id);
    if (state && item)
      return { data: { item }, dataUpdatedAt: state.dataUpdatedAt };
  }
  return undefined;
}
