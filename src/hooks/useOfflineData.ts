import { useQueries, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useCurrentMember, useOrganization } from '@/contexts/MemberContext';
import { findPayPeriod } from '@/utils/payPeriod';
import { useApi } from './useApi';
import { prefetchApiQuery, toQueryOptions } from './useApiQuery';
import { buildOpenShiftsQuery } from './useBids';
import { buildClockStatusQuery } from './useClock';
import { buildCorrectionsQuery } from './useCorrections';
import { buildInboxQuery, listInboxTabs } from './useInbox';
import { useIsForeground } from './useIsForeground';
import { useIsOnline } from './useIsOnline';
import { buildReceivedMessagesQuery } from './useMessages';
import { buildOvertimeQuery } from './useOvertime';
import { buildPtoQuery } from './usePto';
import { buildRequestCountsQuery } from './useRequestCounts';
import { listOfflineScheduleQueries, useScheduleScope } from './useSchedule';
import { buildTimecardQuery } from './useTimecard';

/** Keeps what a member must be able to read offline on the device, whether or not they open its screens. */
export function useOfflineData(): void {
  const api = useApi();
  const queryClient = useQueryClient();
  const scope = useScheduleScope();
  const organization = useOrganization();
  const { role } = useCurrentMember();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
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
      .map((query) => ({
        ...toQueryOptions<unknown>(api, query),
        notifyOnChangeProps: [],
      })),
  });

  const prefetchQueries = useEffectEvent(() => {
    for (const query of [...queries, ...pagedQueries])
      void prefetchApiQuery(queryClient, api, query);
  });

  useEffect(() => {
    if (isOnline && isForeground) prefetchQueries();
  }, [isOnline, isForeground, scope.today, requestCounts]);
}
