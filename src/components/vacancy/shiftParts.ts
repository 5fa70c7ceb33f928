import {
  type CalendarDate,
  countMinutesBetween,
  getDate,
  getTimeOfDay,
  type Interval,
  type TimeOfDay,
  toInstant,
  toInterval,
} from '@/utils/dates';

/** The start of a part, as the form holds it. */
export interface PartStart {
  date: CalendarDate;
  time: TimeOfDay;
}

/** Whether a time of day can occur twice in the shift, so that a part's start needs a date too. */
export function isMultiDay(shift: Interval, timeZone: string): boolean {
  const oneDayLater = findNextOccurrence(
    shift,
    getTimeOfDay(shift.start, timeZone),
    timeZone,
  );
  return countMinutesBetween(oneDayLater, shift.end) > 0;
}

function findNextOccurrence(
  { start }: Interval,
  time: TimeOfDay,
  timeZone: string,
): string {
  return toInterval(
    getDate(start, timeZone),
    getTimeOfDay(start, timeZone),
    time,
    timeZone,
  ).end;
}

/** Returns the starts of the parts after the first, for parts of about equal length in whole hours where they fit. */
export function buildEvenStarts(
  shift: Interval,
  partCount: number,
  timeZone: string,
): PartStart[] {
  const partMinutes = countMinutesBetween(shift.start, shift.end) / partCount;
  const stepMinutes = partMinutes >= 60 ? 60 : 1;
  return Array.from({ length: partCount - 1 }, (_, index) => {
    const offsetMinutes =
      Math.round(((index + 1) * partMinutes) / stepMinutes) * stepMinutes;
    const start = Date.parse(shift.start) + offsetMinutes * 60_000;
    return {
      date: getDate(start, timeZone),
      time: getTimeOfDay(start, timeZone),
    };
  });
}

/** Returns every part of the shift. A start that is out of order gives a part with no length. */
export function buildParts(
  shift: Interval,
  starts: PartStart[],
  timeZone: string,
): Interval[] {
  const boundaries = starts.map(({ date, time }) =>
    isMultiDay(shift, timeZone)
      ? toInstant(date, time, timeZone)
      : findNextOccurrence(shift, time, timeZone),
  );
  return [shift.start, ...boundaries].map((start, index) => ({
    start,
    end: boundaries[index] ?? shift.end,
  }));
}

export function hasLength({ start, end }: Interval): boolean {
  return countMinutesBetween(start, end) > 0;
}
