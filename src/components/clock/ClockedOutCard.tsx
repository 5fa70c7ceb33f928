import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/common';
import { formatCountdown } from '@/components/shifts/countdown';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';
import { countMinutesBetween } from '@/utils/dates';
import { ClockRing, RingFigure } from './ClockRing';
import type { ClockedOutState } from './clockState';

export function ClockedOutCard({
  state: { block, outTime, arrival },
}: {
  state: ClockedOutState;
}): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useNow();

  function describeShift(): string {
    if (!block)
      return arrival === 'unknown'
        ? formatter.formatDateOf(now)
        : t('clock.dial.noShift');
    const formatTimeFromNow = (instant: string): string =>
      formatCountdown(formatter, Math.abs(countMinutesBetween(now, instant)));
    if (now < Date.parse(block.start))
      return t('clock.dial.startsIn', {
        duration: formatTimeFromNow(block.start),
      });
    const hasWorkedBlock =
      !!outTime && Date.parse(outTime) > Date.parse(block.start);
    return hasWorkedBlock
      ? t('clock.dial.endsIn', { duration: formatTimeFromNow(block.end) })
      : t('clock.dial.started', {
          elapsed: formatter.formatElapsed(block.start, now),
        });
  }

  return (
    <Card>
      <ClockRing
        label={formatter.formatTimeZone(now)}
        caption={describeShift()}
      >
        <RingFigure text={formatter.formatTime(now)} />
      </ClockRing>
    </Card>
  );
}
