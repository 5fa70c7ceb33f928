import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { unwrapResponse } from '@/services/api/client';
import type { OnDuty } from '@/services/api/schema';
import { useApi } from './useApi';
import { type ApiQuery, type QueryResult, toQueryOptions } from './useApiQuery';

const pollIntervalMs = 30_000;

const onDutyQuery: ApiQuery<OnDuty> = {
  queryKey: ['onDuty'],
  topics: ['timecard', 'organization_shifts', 'requests'],
  load: (api) => unwrapResponse(api.GET('/on-duty')),
};

/** Polls while its screen is visible, because a member becomes late without any change to announce. */
export function useOnDuty(): QueryResult<OnDuty> {
  return useQuery({
    ...toQueryOptions(useApi(), onDutyQuery),
    subscribed: useIsFocused(),
    refetchInterval: pollIntervalMs,
  });
}
