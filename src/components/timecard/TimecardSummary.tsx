import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatCards } from '@/components/common';
import { useFormatter } from '@/hooks/useFormatter';
import { listExceptionBadges } from './exceptionBadges';
import { type ShownDay, sumMinutes } from './timecardDays';

export function TimecardSummary({ days }: { days: ShownDay[] }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const exceptionCount = days.flatMap((day) =>
    listExceptionBadges(t, day),
  ).length;
  return (
    <StatCards
      stats={[
        {
          label: t('clock.timecard.worked'),
          value: formatter.formatDuration(sumMinutes(days, 'workedMinutes')),
          color: 'link',
        },
        {
          label: t('clock.timecard.timeOff'),
          value: formatter.formatDuration(sumMinutes(days, 'timeOffMinutes')),
        },
        {
          label: t('clock.timecard.exceptions'),
          value: String(exceptionCount),
          color: exceptionCount > 0 ? 'amber' : 'text',
        },
      ]}
    />
  );
}
