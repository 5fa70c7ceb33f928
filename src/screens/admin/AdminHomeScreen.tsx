import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScheduleNotices } from '@/components/admin/ScheduleNotices';
import { SetupChecklist } from '@/components/admin/SetupChecklist';
import { TeamSummary } from '@/components/admin/TeamSummary';
import { TileMenu } from '@/components/admin/TileMenu';
import { countOnDuty } from '@/components/clock/onDutyCount';
import { Notice, Screen, ScrollContent } from '@/components/common';
import { useCurrentMember } from '@/contexts/MemberContext';
import { useCoverage, useScheduleStatus } from '@/hooks/resources/useCoverage';
import { useOnDuty } from '@/hooks/resources/useOnDuty';
import { useRequestCounts } from '@/hooks/resources/useRequestCounts';
import { useToday } from '@/hooks/useNow';
import { useProblemText } from '@/hooks/useProblemText';
import { addDays } from '@/utils/dates';

/** Admin Home, and the smaller Team home of a supervisor. */
export function AdminHomeScreen(): ReactNode {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { describeError } = useProblemText();
  const today = useToday();
  const isAdmin = useCurrentMember().role === 'admin';
  const status = useScheduleStatus(isAdmin);
  // A shift that started yesterday is still running at 05:30.
  const coverage = useCoverage({
    startDate: addDays(today, -1),
    endDate: addDays(today, 6),
  });
  const onDuty = useOnDuty();
  const requestCounts = useRequestCounts();
  const error = status.error ?? coverage.error ?? onDuty.error;
  const refetchAll = (): Promise<void> =>
    queryClient.refetchQueries({ type: 'active' });

  return (
    <Screen title={t(isAdmin ? 'admin.title' : 'admin.teamTitle')}>
      <ScrollContent onRefresh={refetchAll}>
        {error && (
          <Notice
            tone="gray"
            icon="wifi-off"
            text={describeError(error)}
            action={{ label: t('common.retry'), onPress: refetchAll }}
          />
        )}
        {status.data?.lastPublishedDate === null ? (
          <SetupChecklist status={status.data} />
        ) : (
          <TeamSummary
            onDutyCount={onDuty.data && countOnDuty(onDuty.data.members)}
            toApproveCount={requestCounts.data?.toApprove}
            coverages={coverage.data}
          />
        )}
        {status.data && <ScheduleNotices status={status.data} />}
        <TileMenu isAdmin={isAdmin} />
      </ScrollContent>
    </Screen>
  );
}
