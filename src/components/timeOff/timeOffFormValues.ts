import type { DayChoice } from '@/hooks/resources/useTimeOff';
import type { TimeOffInput } from '@/services/api/schema';
import type { DateRange, TimeOfDay } from '@/utils/dates';
import { parsePtoAmount } from '@/utils/pto';

export interface TimeOffFormValues {
  ptoTypeId: string;
  dates: DateRange | null;
  dayChoice: DayChoice;
  /** Null while the member takes the server's proposal. */
  hoursPerDay: string | null;
  /** Null for full days. */
  startTime: TimeOfDay | null;
  note: string;
}

export const maxHoursPerDay = 24;

/** Returns the fields that decide a request's cost, or null without dates. Invalid hours are left out. */
export function toTimeOffInput({
  ptoTypeId,
  dates,
  hoursPerDay,
  startTime,
}: TimeOffFormValues): TimeOffInput | null {
  const hours = parsePtoAmount(hoursPerDay ?? '');
  return (
    dates && {
      ptoTypeId,
      ...dates,
      startTime,
      hoursPerDay: hours && hours <= maxHoursPerDay ? hours : undefined,
    }
  );
}
