import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { missingValue } from '@/components/clock/FigureRow';
import { StatCards } from '@/components/common';
import { useFormatter } from '@/hooks/useFormatter';
import type { Overtime } from '@/services/api/schema';
import { listExceptionBadges } from './exceptionBadges';
import { type ShownDay, sumWorkedMinutes } from './timecardDays';

interface TimecardSummaryProps {
  days: ShownDay[];
  overtime: Overtime | undefined;
  onOpenOvertime: () => void;
}

export function TimecardSummary({
  days,
  overtime,
  onOpenOvertime,
}: TimecardSummaryProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const exceptionCount = days.flatMap((day) =>
    listExceptionBadges(t, day),
  ).length;
  const workedMinutes =
    overtime?.rule.hoursSource === 'schedule'
      ? overtime.creditedMinutes
      : sumWorkedMinutes(days);
  return (
    <StatCards
      stats={[
        {
          label: t('clock.timecard.worked'),
          value: formatter.formatDuration(workedMinutes),
          color: 'link',
        },
        {
          label: t('payroll.categories.overtime'),
          value: overtime
            ? formatter.formatDuration(overtime.overtimeMinutes)
            : missingValue,
          onPress: onOpenOvertime,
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
