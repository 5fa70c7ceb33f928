import {
  type ApiQuery,
  type QueryResult,
  useApiQuery,
} from '@/hooks/useApiQuery';
import { unwrapResponse } from '@/services/api/client';
import type { RequestCounts } from '@/services/api/schema';

export function buildRequestCountsQuery(): ApiQuery<RequestCounts> {
  return {
    queryKey: ['requestCounts'],
    // The member's own shifts decide which covers they are eligible for.
    topics: ['requests', 'member_shifts'],
    isPersisted: true,
    load: (api) => unwrapResponse(api.GET('/requests/counts')),
  };
}

export function useRequestCounts(): QueryResult<RequestCounts> {
  return useApiQuery(buildRequestCountsQuery());
}

/** Returns how many requests await the member's answer or decision. */
export function useWaitingRequestCount(): number | undefined {
  const counts = useRequestCounts().data;
  return counts && counts.toMe + counts.toApprove;
}
