import { type QueryResult, useApiQuery } from '@/hooks/useApiQuery';
import { unwrapResponse } from '@/services/api/client';
import type { OnDuty } from '@/services/api/schema';

/** Polls while its screen is visible, because a member becomes late without any change to announce. */
export function useOnDuty(): QueryResult<OnDuty> {
  return useApiQuery({
    queryKey: ['onDuty'],
    topics: ['timecard', 'organization_shifts', 'requests'],
    pollIntervalMs: 30_000,
    load: (api) => unwrapResponse(api.GET('/on-duty')),
  });
}
