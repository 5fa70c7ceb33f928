import { useQueries, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useCurrentMember, useOrganization } from '@/contexts/MemberContext';
import { buildOpenShiftsQuery } from '@/hooks/resources/useBids';
import { buildClockStatusQuery } from '@/hooks/resources/useClock';
import { buildCorrectionsQuery } from '@/hooks/resources/useCorrections';
import { buildInboxQuery, listInboxTabs } from '@/hooks/resources/useInbox';
import { buildReceivedMessagesQuery } from '@/hooks/resources/useMessages';
import { buildOvertimeQuery } from '@/hooks/resources/useOvertime';
import { buildPtoQuery } from '@/hooks/resources/usePto';
import { buildRequestCountsQuery } from '@/hooks/resources/useRequestCounts';
import {
  listOfflineScheduleQueries,
  useScheduleScope,
} from '@/hooks/resources/useSchedule';
import { buildTimecardQuery } from '@/hooks/resources/useTimecard';
import { useApi } from '@/hooks/useApi';
import {
  type ApiQuery,
  type PagedApiQuery,
  prefetchApiQuery,
  toQueryOptions,
} from '@/hooks/useApiQuery';
import { findPayPeriod } from '@/utils/payPeriod';
import { useIsForeground } from './useIsForeground';
import { useIsOnline } from './useIsOnline';

/** Lets the first screen render before the organization's days, which can be large, are read. */
const prefetchDelayMs = 1500;

/** Keeps what a member must be able to read offline on the device, whether or not they open its screens. */
export function useOfflineData(): void {
  const api = useApi();
  const scope = useScheduleScope();
  const organization = useOrganization();
  const { role } = useCurrentMember();
  const { data: requestCounts } = useQuery(
    toQueryOptions(api, buildRequestCountsQuery()),
  );

  const periodStarts = [0, -1].map(
    (offset) => findPayPeriod(organization, scope.today, offset).startDate,
  );
  const queries = [
    ...listOfflineScheduleQueries(scope),
    buildClockStatusQuery(),
    buildPtoQuery(),
    ...periodStarts.flatMap((periodStart) => [
      buildTimecardQuery(periodStart),
      buildCorrectionsQuery(periodStart),
      buildOvertimeQuery(periodStart),
    ]),
  ];
  const pagedQueries = [
    ...listInboxTabs(role).map(buildInboxQuery),
    buildReceivedMessagesQuery(),
    buildOpenShiftsQuery('my_positions'),
  ];

  // The member's own data follows live updates. What everyone shares must not, or one edit would reload it on every phone.
  useQueries({
    queries: queries
      .filter(({ topics }) => !topics.includes('organization_shifts'))
      .map((query) => toQueryOptions<unknown>(api, query))
      .map((options) => ({
        ...options,
        meta: options.meta && { ...options.meta, isBackground: true },
        notifyOnChangeProps: [],
      })),
  });

  useDelayedPrefetch(queries, scope.today);
  useDelayedPrefetch(pagedQueries, requestCounts);
}

/** Loads those of `queries` that are stale when the app is online in the foreground, and again when `trigger` changes. */
function useDelayedPrefetch(
  queries: (ApiQuery<unknown> | PagedApiQuery<unknown>)[],
  trigger: unknown,
): void {
  const api = useApi();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const prefetchQueries = useEffectEvent(() => {
    for (const query of queries) void prefetchApiQuery(queryClient, api, query);
  });

  useEffect(() => {
    if (!isOnline || !isForeground) return;
    const timer = setTimeout(() => prefetchQueries(), prefetchDelayMs);
    return () => clearTimeout(timer);
  }, [isOnline, isForeground, trigger]);
}
