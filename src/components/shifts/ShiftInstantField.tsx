import type { ReactNode } from 'react';
import { Column, DateField, TimeField } from '@/components/common';
import { useOrganization } from '@/contexts/MemberContext';
import {
  countMinutesBetween,
  getDate,
  getTimeOfDay,
  type Interval,
  listDates,
  type TimeOfDay,
  toInstant,
} from '@/utils/dates';

interface ShiftInstantFieldProps {
  label: string;
  dateLabel: string;
  /** The instant ends a part, so it can be the shift's end but not its start. */
  isEnd?: boolean;
  shift: Interval;
  value: string;
  onChange: (instant: string) => void;
}

/** Picks one bound of a part of a shift by its time, and also by its date when the shift is longer than a day. */
export function ShiftInstantField({
  label,
  dateLabel,
  isEnd,
  shift,
  value,
  onChange,
}: ShiftInstantFieldProps): ReactNode {
  const { timeZone } = useOrganization();
  const dates = {
    startDate: getDate(shift.start, timeZone),
    endDate: getDate(shift.end, timeZone),
  };
  const shiftMinutes = countMinutesBetween(shift.start, shift.end);
  const date = getDate(value, timeZone);
  const time = getTimeOfDay(value, timeZone);

  function isValidBound(instant: string): boolean {
    const marginMinutes = isEnd
      ? countMinutesBetween(instant, shift.end)
      : countMinutesBetween(shift.start, instant);
    return marginMinutes >= 0 && marginMinutes < shiftMinutes;
  }

  /** Keeps the date when the new time is inside the shift on it. */
  function selectTime(newTime: TimeOfDay): void {
    const instantInShift = [date, ...listDates(dates)]
      .map((candidateDate) => toInstant(candidateDate, newTime, timeZone))
      .find(isValidBound);
    onChange(instantInShift ?? toInstant(date, newTime, timeZone));
  }

  return (
    <Column>
      <TimeField label={label} value={time} onChange={selectTime} />
      {shiftMinutes > 24 * 60 && (
        <DateField
          label={dateLabel}
          minDate={dates.startDate}
          maxDate={dates.endDate}
          value={date}
          onChange={(newDate) => onChange(toInstant(newDate, time, timeZone))}
        />
      )}
    </Column>
  );
}
