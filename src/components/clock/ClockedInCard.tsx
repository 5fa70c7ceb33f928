import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Divider } from '@/components/common';
import {
  buildShownDays,
  sumWorkedMinutes,
} from '@/components/timecard/timecardDays';
import { useOrganization } from '@/contexts/MemberContext';
import { useQueueContents } from '@/contexts/PunchQueueContext';
import { useTimecard } from '@/hooks/resources/useTimecard';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow, useToday } from '@/hooks/useNow';
import { countMinutesBetween, getDate } from '@/utils/dates';
import { findPayPeriod } from '@/utils/payPeriod';
import { ClockRing, RingFigure } from './ClockRing';
import type { ClockedInState } from './clockState';
import { FigureRow, missingValue } from './FigureRow';
import { countPunchMinutes } from './wallClock';

export function ClockedInCard({ state }: { state: ClockedInState }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const periodMinutes = usePeriodMinutes(state);

  function formatTimeWithWeekday(instant: string): string {
    const isToday = getDate(instant, formatter.options.timeZone) === today;
    const time = formatter.formatTime(instant);
    return isToday
      ? time
      : `${formatter.formatDateOf(instant, 'weekday')} ${time}`;
  }

  return (
    <Card>
      <DutyRing state={state} />
      <Divider />
      <FigureRow
        figures={[
          {
            label: t('clock.dial.clockedInAt'),
            value: formatTimeWithWeekday(state.inTime),
          },
          {
            label: t('clock.dial.shiftEnd'),
            value: state.block
              ? formatTimeWithWeekday(state.block.end)
              : missingValue,
          },
          {
            label: t('clock.dial.thisPeriod'),
            value:
              periodMinutes === undefined
                ? missingValue
                : formatter.formatDuration(periodMinutes),
          },
        ]}
      />
    </Card>
  );
}

/** Returns the minutes of the period that the "in" belongs to, with those since the "in". Undefined without its timecard. */
function usePeriodMinutes({
  inTime,
  isMissingOut,
}: ClockedInState): number | undefined {
  const organization = useOrganization();
  const now = useNow();
  const { entries } = useQueueContents();
  const { data: timecard } = useTimecard(
    findPayPeriod(organization, getDate(inTime, organization.timeZone))
      .startDate,
  );
  const currentMinutes = isMissingOut
    ? 0
    : Math.max(countPunchMinutes(inTime, now), 0);
  return (
    timecard &&
    sumWorkedMinutes(buildShownDays(timecard, entries, organization.timeZone)) +
      currentMinutes
  );
}

function DutyRing({
  state: { inTime, block, isMissingOut },
}: {
  state: ClockedInState;
}): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useNow();
  const remainingMinutes = block ? countMinutesBetween(now, block.end) : 0;
  const isPastEnd = remainingMinutes < 0;
  const duration = isPastEnd
    ? formatter.formatApproximateDuration(-remainingMinutes)
    : formatter.formatDuration(remainingMinutes);
  const onDutyTone = isPastEnd ? 'amber' : 'green';
  const elapsedMinutes = Math.max(countMinutesBetween(inTime, now), 0);

  return (
    <ClockRing
      label={t(
        isMissingOut ? 'clock.dial.stillClockedIn' : 'clock.dial.onDuty',
      )}
      caption={
        block
          ? t(isPastEnd ? 'clock.dial.pastEnd' : 'clock.dial.toGo', {
              duration,
            })
          : t('clock.dial.sinceClockIn')
      }
      progress={{
        fraction:
          remainingMinutes > 0
            ? elapsedMinutes / (elapsedMinutes + remainingMinutes)
            : 1,
        tone: isMissingOut ? 'red' : onDutyTone,
      }}
    >
      <ElapsedTime startTime={inTime} />
    </ClockRing>
  );
}

/** The only component of Clock that renders every second. */
function ElapsedTime({ startTime }: { startTime: string }): ReactNode {
  const seconds = Math.max(
    useNow('second') / 1000 - Math.floor(Date.parse(startTime) / 1000),
    0,
  );
  const formatPart = (value: number): string =>
    String(Math.floor(value) % 60).padStart(2, '0');
  return (
    <RingFigure
      text={`${Math.floor(seconds / 3600)}:${formatPart(seconds / 60)}:${formatPart(seconds)}`}
    />
  );
}
