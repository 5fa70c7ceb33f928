import { useQueryClient } from '@tanstack/react-query';
import {
  applyCachedFallback,
  type QueryState,
} from '@/components/common/queryState';
import { type QueryResult, useApiQuery } from '@/hooks/useApiQuery';
import { unwrapResponse } from '@/services/api/client';
import type { Shift } from '@/services/api/schema';
import { findCachedItem } from '@/services/cachedRecord';
import {
  findInCachedSchedules,
  listOfflineScheduleQueries,
  useScheduleQueries,
  useScheduleScope,
} from './useSchedule';

export function useShift(shiftId: string): QueryResult<Shift> {
  return useApiQuery({
    queryKey: ['shift', shiftId],
    topics: ['organization_shifts', 'member_shifts', 'open_shifts', 'requests'],
    load: (api) =>
      unwrapResponse(
        api.GET('/shifts/{id}', { params: { path: { id: shiftId } } }),
      ),
  });
}

/** `useShift` that falls back on a list's copy of the shift while its own request is pending or has failed. */
export function useShiftWithFallback(shiftId: string): QueryState<Shift> {
  const query = useShift(shiftId);
  const queryClient = useQueryClient();
  const scope = useScheduleScope();
  // A reminder can open the shift from a cold start, before any screen has restored the stored schedules.
  useScheduleQueries(
    query.isLoadingError ? listOfflineScheduleQueries(scope) : [],
  );
  const isMatch = ({ id }: Shift): boolean => id === shiftId;
  return applyCachedFallback(
    query,
    () =>
      findInCachedSchedules(queryClient, scope, ({ shifts }) =>
        shifts.find(isMatch),
      ) ?? findCachedItem(queryClient, ['openShifts'], isMatch),
  );
}
