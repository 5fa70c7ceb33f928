import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ClockButtons } from '@/components/clock/ClockButtons';
import { ClockedInCard } from '@/components/clock/ClockedInCard';
import { ClockedOutCard } from '@/components/clock/ClockedOutCard';
import { ClockLinks } from '@/components/clock/ClockLinks';
import {
  type ClockState,
  deriveClockState,
  listMatchedUnitIds,
} from '@/components/clock/clockState';
import {
  PermissionNotice,
  PositionNotice,
} from '@/components/clock/LocationNotice';
import {
  FailedPunches,
  WaitingPunches,
} from '@/components/clock/QueuedPunches';
import {
  Badge,
  Notice,
  Screen,
  ScrollContent,
  StaleNotice,
  TimeZoneNote,
} from '@/components/common';
import { getExceptionBadge } from '@/components/timecard/exceptionBadges';
import { usePunchQueue, useQueueContents } from '@/contexts/PunchQueueContext';
import { useClockLocation } from '@/hooks/device/useLocation';
import { useClockStatus } from '@/hooks/resources/useClock';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';
import { capitalize } from '@/utils/text';

/** Has no loading or failed state of its own: the button works whatever the phone has cached. */
export function ClockScreen(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useNow();
  const statusQuery = useClockStatus();
  const queue = usePunchQueue();
  const location = useClockLocation();
  const state = deriveClockState(
    statusQuery.data,
    useQueueContents().entries,
    now,
  );

  function refreshClock(): Promise<unknown> {
    queue.retryNow();
    return statusQuery.refetch();
  }

  return (
    <Screen
      kind="tab"
      title={t('common.tabs.clock')}
      subtitle={capitalize(formatter.formatDateOf(now, 'full'))}
      actions={<StateBadge state={state} />}
      footer={<ClockButtons state={state} location={location} />}
    >
      <ScrollContent onRefresh={refreshClock}>
        <StaleNotice query={statusQuery} />
        {statusQuery.isLoadingError && (
          <Notice
            tone="gray"
            icon="wifi-off"
            text={t('clock.statusUnavailable')}
          />
        )}
        {location && <PermissionNotice location={location} />}
        <FailedPunches />
        {state.isClockedIn && state.isMissingOut && (
          <Notice
            tone="red"
            icon="alert-triangle"
            text={t('clock.missingOutNotice')}
          />
        )}
        {state.isClockedIn ? (
          <ClockedInCard state={state} />
        ) : (
          <ClockedOutCard state={state} />
        )}

        {location && (
          <PositionNotice
            location={location}
            shiftUnitIds={listMatchedUnitIds(state)}
          />
        )}
        {!state.isClockedIn && state.arrival === 'noShift' && (
          <Notice tone="gray" icon="calendar" text={t('clock.noShiftNotice')} />
        )}
        <ClockLinks state={state} />
        <WaitingPunches />
        <TimeZoneNote />
      </ScrollContent>
    </Screen>
  );
}

function StateBadge({ state }: { state: ClockState }): ReactNode {
  const { t } = useTranslation();
  if (!state.isClockedIn)
    return state.isKnown && <Badge label={t('clock.clockedOut')} />;
  if (state.isMissingOut)
    return <Badge {...getExceptionBadge(t, 'missing out', 'in')} />;
  return (
    <Badge tone="green" icon="check-circle" label={t('clock.clockedIn')} />
  );
}
