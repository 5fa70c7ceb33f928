import { type InfiniteData, useQueryClient } from '@tanstack/react-query';
import type { QueryState } from '@/components/common';
import { unwrapResponse } from '@/services/api/client';
import type { Shift, ShiftList } from '@/services/api/schema';
import { findCachedRecord } from '@/services/cachedRecord';
import { type QueryResult, useApiQuery } from './useApiQuery';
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
  const { data, error, dataUpdatedAt, refetch } = useShift(shiftId);
  const queryClient = useQueryClient();
  const scope = useScheduleScope();
  // A reminder can open the shift from a cold start, before any screen has restored the stored schedules.
  useScheduleQueries(error && !data ? listOfflineScheduleQueries(scope) : []);
  const state = { data, error, dataUpdatedAt, refetch };
  if (data) return state;

  const findShift = (shifts: Shift[]): Shift | undefined =>
    shifts.find(({ id }) => id === shiftId);
  const fallback =
    findInCachedSchedules(queryClient, scope, ({ shifts }) =>
      findShift(shifts),
    ) ??
    findCachedRecord(
      queryClient,
      ['openShifts'],
      ({ pages }: InfiniteData<ShiftList>) =>
        findShift(pages.flatMap((page) => page.items)),
    );
  return { ...state, ...fallback };
}
