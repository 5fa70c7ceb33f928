import { useMemo, useState } from 'react';
import type { QueryState } from '@/components/common';
import { type QueryResult, useApiQuery } from '@/hooks/useApiQuery';
import { useNow } from '@/hooks/useNow';
import { addDays, addMonths } from '@/utils/dates';
import {
  listEntries,
  type Schedule,
  type ScheduleEntry,
} from '@/utils/scheduleEntries';
import {
  buildMemberScheduleQuery,
  getUpcomingRange,
  listUpcomingMonthQueries,
  useScheduleQueries,
  useScheduleScope,
} from './useSchedule';

const laterMonthCount = 11;

function combineMonths(results: QueryResult<Schedule>[]) {
  // A month after a missing one is left out, or its first shift would be shown as the next shift.
  const missing = results.find((result) => !result.data);
  const loaded = missing ? results.slice(0, results.indexOf(missing)) : results;
  return {
    schedules: loaded.flatMap((result) => result.data ?? []),
    isPending: !!missing && !missing.isFetched,
    isComplete: !missing,
    error: results.find((result) => result.error)?.error ?? null,
    dataUpdatedAt: Math.min(...loaded.map((result) => result.dataUpdatedAt)),
    refetch: () => Promise.all(results.map((result) => result.refetch())),
  };
}

/**
 * Returns the member's entries that have not ended. The stored months load first, and the rest of the year
 * when the list reaches its end or those months hold no shift.
 */
export function useAgenda(): QueryState<ScheduleEntry[]> {
  const scope = useScheduleScope();
  const now = useNow();
  const [hasReachedEnd, setHasReachedEnd] = useState(false);
  const months = useScheduleQueries(
    listUpcomingMonthQueries(scope),
    combineMonths,
  );
  const isUpcoming = ({ end }: { end: string }): boolean =>
    Date.parse(end) > now;
  const hasShift = months.schedules.some(({ shifts }) =>
    shifts.some(isUpcoming),
  );

  const startDate = addDays(getUpcomingRange(scope.today).endDate, 1);
  const needsLaterMonths = months.isComplete && (hasReachedEnd || !hasShift);
  const later = useApiQuery({
    ...buildMemberScheduleQuery(scope, {
      startDate,
      endDate: addMonths(startDate, laterMonthCount),
    }),
    isEnabled: needsLaterMonths,
  });
  const laterSchedule = needsLaterMonths ? later.data : undefined;

  const entries = useMemo(
    () =>
      listEntries(months.schedules.concat(laterSchedule ?? []), scope.timeZone),
    [months.schedules, laterSchedule, scope.timeZone],
  );
  const hasData =
    hasShift || (!months.isPending && months.schedules.length > 0);

  return {
    data: hasData ? entries.filter(isUpcoming) : undefined,
    error: months.error ?? later.error,
    dataUpdatedAt: months.dataUpdatedAt,
    refetch: () =>
      Promise.all([months.refetch(), needsLaterMonths && later.refetch()]),
    hasNextPage: hasShift && !laterSchedule,
    isFetching: later.isFetching,
    fetchNextPage: async () => setHasReachedEnd(true),
  };
}
