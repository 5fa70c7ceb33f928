import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { DayMark } from '@/components/common';
import { useFormatter } from '@/hooks/useFormatter';
import type { CalendarDate } from '@/utils/dates';
import {
  containsDate,
  listEntries,
  listShifts,
  type Schedule,
  sumMinutes,
} from '@/utils/scheduleEntries';
import { assignmentTones } from './shiftBadge';

/** Returns the function that marks a calendar date with the member's hours, or else their time off or event. */
export function useDayMarks(
  schedule: Schedule | undefined,
): (date: CalendarDate) => DayMark | undefined {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { timeZone } = formatter.options;
  const entries = useMemo(
    () => listEntries(schedule ? [schedule] : [], timeZone),
    [schedule, timeZone],
  );

  return (date) => {
    const dayEntries = entries.filter((entry) => containsDate(entry, date));
    const [shift] = listShifts(dayEntries);
    if (shift) {
      const minutes = sumMinutes(
        listShifts(dayEntries.filter(({ startDate }) => startDate === date)),
      );
      const hours = formatter.formatNumber(minutes / 60, 1);
      return {
        label:
          minutes > 0
            ? t('common.time.hours', { hours })
            : t('schedule.month.continued'),
        tone: assignmentTones[shift.assignmentKind],
      };
    }
    if (dayEntries.some(({ kind }) => kind === 'timeOff'))
      return { label: t('schedule.off'), tone: 'green' };
    return dayEntries.length > 0
      ? { label: t('schedule.month.event'), tone: 'amber' }
      : undefined;
  };
}
