import type { ReactNode } from 'react';
import { DateRangeField, type FieldProps } from '@/components/common';
import { useDayMarks } from '@/components/schedule/useDayMarks';
import {
  buildMemberScheduleQuery,
  useScheduleScope,
} from '@/hooks/resources/useSchedule';
import { useApiQuery } from '@/hooks/useApiQuery';
import { addDays, type DateRange } from '@/utils/dates';

interface TimeOffDatesFieldProps extends FieldProps {
  value: DateRange | null;
  onChange: (dates: DateRange) => void;
}

const markedPastDayCount = 31;
const markedFutureDayCount = 366;

/** A date range whose calendar shows the member's schedule. */
export function TimeOffDatesField(field: TimeOffDatesFieldProps): ReactNode {
  const scope = useScheduleScope();
  const schedule = useApiQuery(
    buildMemberScheduleQuery(scope, {
      startDate: addDays(scope.today, -markedPastDayCount),
      endDate: addDays(scope.today, markedFutureDayCount),
    }),
  );
  return <DateRangeField {...field} getMark={useDayMarks(schedule.data)} />;
}
