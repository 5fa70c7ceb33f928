import { useQueryClient } from '@tanstack/react-query';
import {
  applyCachedFallback,
  type QueryState,
} from '@/components/common/queryState';
import {
  type PagedApiQuery,
  type PagedQueryResult,
  useApiQuery,
  usePagedApiQuery,
} from '@/hooks/useApiQuery';
import { unwrapResponse } from '@/services/api/client';
import type {
  HistoryEntry,
  InboxItem,
  InboxTab,
  RequestKind,
  Role,
} from '@/services/api/schema';
import { findCachedItem } from '@/services/cachedRecord';

interface RequestWithHistory {
  item: InboxItem;
  history?: HistoryEntry[];
}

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
): QueryState<RequestWithHistory> {
  const queryClient = useQueryClient();
  const query = useApiQuery({
    queryKey: ['request', kind, id],
    topics: ['requests', 'organization_shifts'],
    load: (api) =>
      unwrapResponse(
        api.GET('/requests/{id}', {
          params: { path: { id }, query: { kind } },
        }),
      ),
  });
  return applyCachedFallback<RequestWithHistory>(query, () => {
    const cached = findCachedItem<InboxItem>(
      queryClient,
      ['inbox'],
      (item) => item.kind === kind && item.id === id,
    );
    return cached && { ...cached, data: { item: cached.data } };
  });
}
