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
  shift: Interval;
  value: string;
  onChange: (instant: string) => void;
}

/** Picks an instant of a shift by its time, and also by its date when the shift is longer than a day. */
export function ShiftInstantField({
  label,
  dateLabel,
  shift,
  value,
  onChange,
}: ShiftInstantFieldProps): ReactNode {
  const { timeZone } = useOrganization();
  const dates = {
    startDate: getDate(shift.start, timeZone),
    endDate: getDate(shift.end, timeZone),
  };
  const date = getDate(value, timeZone);
  const time = getTimeOfDay(value, timeZone);

  /** Keeps the date when the new time is inside the shift on it. */
  function selectTime(newTime: TimeOfDay): void {
    const instantInShift = [date, ...listDates(dates)]
      .map((candidateDate) => toInstant(candidateDate, newTime, timeZone))
      .find(
        (instant) =>
          countMinutesBetween(shift.start, instant) >= 0 &&
          countMinutesBetween(instant, shift.end) >= 0,
      );
    onChange(instantInShift ?? toInstant(date, newTime, timeZone));
  }

  return (
    <Column>
      <TimeField label={label} value={time} onChange={selectTime} />
      {countMinutesBetween(shift.start, shift.end) > 24 * 60 && (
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
