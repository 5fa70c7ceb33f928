import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DateRangeField,
  type DayMark,
  type FieldProps,
} from '@/components/common';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useFormatter } from '@/hooks/useFormatter';
import {
  buildMemberScheduleQuery,
  useScheduleScope,
} from '@/hooks/useSchedule';
import {
  addDays,
  type CalendarDate,
  countMinutesBetween,
  type DateRange,
  getDate,
} from '@/utils/dates';
import type { Schedule } from '@/utils/scheduleEntries';

interface TimeOffDatesFieldProps extends FieldProps {
  value: DateRange | null;
  onChange: (dates: DateRange) => void;
}

const markedPastDayCount = 31;
const markedFutureDayCount = 366;

/** A date range whose calendar marks the member's shifts and approved time off. */
export function TimeOffDatesField(field: TimeOffDatesFieldProps): ReactNode {
  const scope = useScheduleScope();
  const schedule = useApiQuery(
    buildMemberScheduleQuery(scope, {
      startDate: addDays(scope.today, -markedPastDayCount),
      endDate: addDays(scope.today, markedFutureDayCount),
    }),
  );
  const marks = useDayMarks(schedule.data);
  return <DateRangeField {...field} getMark={(date) => marks.get(date)} />;
}

function useDayMarks(
  schedule: Schedule | undefined,
): Map<CalendarDate, DayMark> {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return useMemo(() => {
    const marks = new Map<CalendarDate, DayMark>();
    for (const { date } of schedule?.timeOffDays ?? [])
      marks.set(date, { label: t('timeOff.form.dayOff'), tone: 'green' });
    for (const { start, end } of schedule?.shifts ?? [])
      marks.set(getDate(start, formatter.options.timeZone), {
        label: t('common.time.hours', {
          hours: Math.round(countMinutesBetween(start, end) / 60),
        }),
        tone: 'blue',
      });
    return marks;
  }, [schedule, formatter, t]);
}
