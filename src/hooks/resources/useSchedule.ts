import { type QueryClient, useQueries } from '@tanstack/react-query';
import { useCurrentMember, useOrganization } from '@/contexts/MemberContext';
import { useApi } from '@/hooks/useApi';
import {
  type ApiQuery,
  type QueryResult,
  toQueryOptions,
  useApiQuery,
} from '@/hooks/useApiQuery';
import { useDeferredIsFocused } from '@/hooks/useDeferredIsFocused';
import { useToday } from '@/hooks/useNow';
import { type ApiClient, unwrapResponse } from '@/services/api/client';
import { loadAllPages } from '@/services/api/pages';
import { type CachedRecord, findCachedRecord } from '@/services/cachedRecord';
import {
  addDays,
  addMonths,
  type CalendarDate,
  type DateRange,
  getDateRange,
  toQueryRange,
} from '@/utils/dates';
import type { Schedule } from '@/utils/scheduleEntries';

interface ScheduleScope {
  memberId: string;
  today: CalendarDate;
  timeZone: string;
}

const offlineDayCount = 8 * 7;
/** How long after its date a stored day of the organization's schedule can still be read. */
const persistedPastDayCount = 7;

async function loadSchedule(
  api: ApiClient,
  range: { from: string; to: string },
  {
    memberId,
    includeColleagues,
  }: { memberId?: string; includeColleagues?: boolean } = {},
): Promise<Schedule> {
  const [shifts, timeOff, events] = await Promise.all([
    loadAllPages((cursor) =>
      unwrapResponse(
        api.GET('/shifts', {
          params: {
            query: {
              ...range,
              assigneeId: memberId,
              includeColleagues,
              cursor,
            },
          },
        }),
      ),
    ),
    unwrapResponse(
      api.GET('/timeoff/days', { params: { query: { ...range, memberId } } }),
    ),
    unwrapResponse(
      api.GET('/events', {
        params: { query: { ...range, allUnits: !memberId } },
      }),
    ),
  ]);
  return { shifts, timeOffDays: timeOff.items, events: events.items };
}

export function buildMemberScheduleQuery(
  { memberId, timeZone }: ScheduleScope,
  dates: DateRange,
): ApiQuery<Schedule> {
  const range = toQueryRange(dates, timeZone);
  return {
    queryKey: ['schedule', memberId, range],
    topics: ['member_shifts', 'pto', 'events'],
    load: (api) => loadSchedule(api, range, { memberId }),
  };
}

/** Keyed by calendar month, so that the stored copy still matches on any later day. */
function buildMonthQuery(
  scope: ScheduleScope,
  month: DateRange,
): ApiQuery<Schedule> {
  const { memberId, timeZone } = scope;
  return {
    ...buildMemberScheduleQuery(scope, month),
    isPersisted: true,
    load: (api) =>
      loadSchedule(api, toQueryRange(month, timeZone), {
        memberId,
        includeColleagues: true,
      }),
  };
}

function buildOrganizationDayQuery(
  { today, timeZone }: ScheduleScope,
  date: CalendarDate,
): ApiQuery<Schedule> {
  const range = toQueryRange({ startDate: date, endDate: date }, timeZone);
  return {
    queryKey: ['schedule', 'organization', range],
    topics: ['organization_shifts', 'events'],
    isPersisted:
      addDays(today, -persistedPastDayCount) <= date &&
      date <= addDays(today, 1),
    load: (api) => loadSchedule(api, range),
  };
}

/** Returns the whole months that hold the next 8 weeks. */
export function getUpcomingRange(today: CalendarDate): DateRange {
  return {
    startDate: getDateRange(today, 'month').startDate,
    endDate: getDateRange(addDays(today, offlineDayCount), 'month').endDate,
  };
}

export function listUpcomingMonthQueries(
  scope: ScheduleScope,
): ApiQuery<Schedule>[] {
  const { startDate, endDate } = getUpcomingRange(scope.today);
  const queries: ApiQuery<Schedule>[] = [];
  for (let date = startDate; date < endDate; date = addMonths(date, 1))
    queries.push(buildMonthQuery(scope, getDateRange(date, 'month')));
  return queries;
}

/** The queries that must be on the device for the schedules and their shift details to show offline. */
export function listOfflineScheduleQueries(
  scope: ScheduleScope,
): ApiQuery<Schedule>[] {
  return [
    ...listUpcomingMonthQueries(scope),
    buildOrganizationDayQuery(scope, scope.today),
    buildOrganizationDayQuery(scope, addDays(scope.today, 1)),
  ];
}

/** Returns a record of the loaded schedules. The member's own come first, because their shifts hold colleagues. */
export function findInCachedSchedules<Data>(
  queryClient: QueryClient,
  { memberId }: ScheduleScope,
  findRecord: (schedule: Schedule) => Data | undefined,
): CachedRecord<Data> | undefined {
  return (
    findCachedRecord(queryClient, ['schedule', memberId], findRecord) ??
    findCachedRecord(queryClient, ['schedule', 'organization'], findRecord)
  );
}

export function useScheduleScope(): ScheduleScope {
  return {
    memberId: useCurrentMember().id,
    today: useToday(),
    timeZone: useOrganization().timeZone,
  };
}

export function useScheduleQueries<Result = QueryResult<Schedule>[]>(
  queries: ApiQuery<Schedule>[],
  combine?: (results: QueryResult<Schedule>[]) => Result,
): Result {
  const api = useApi();
  return useQueries({
    queries: queries.map((query) => toQueryOptions(api, query)),
    combine,
    subscribed: useDeferredIsFocused(),
  });
}

export function useMonthSchedule(month: DateRange): QueryResult<Schedule> {
  return useApiQuery(buildMonthQuery(useScheduleScope(), month));
}

export function useOrganizationSchedule(
  date: CalendarDate,
): QueryResult<Schedule> {
  return useApiQuery(buildOrganizationDayQuery(useScheduleScope(), date));
}
