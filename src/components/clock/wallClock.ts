import {
  type CalendarDate,
  getDate,
  getTimeOfDay,
  type Instant,
  type TimeOfDay,
  toInstant,
} from '@/utils/dates';

/** A date and time on the organization's wall clock, as a form holds it. */
export interface WallClockTime {
  date: CalendarDate;
  time: TimeOfDay;
}

export function toWallClockTime(
  instant: Instant,
  timeZone: string,
): WallClockTime {
  return {
    date: getDate(instant, timeZone),
    time: getTimeOfDay(instant, timeZone),
  };
}

export function resolveWallClockTime(
  { date, time }: WallClockTime,
  timeZone: string,
): string {
  return toInstant(date, time, timeZone);
}

/** Counts as a timecard does: both times lose their seconds before the subtraction. */
export function countPunchMinutes(start: Instant, end: Instant): number {
  const toEpochMinutes = (instant: Instant): number =>
    Math.floor(new Date(instant).getTime() / 60_000);
  return toEpochMinutes(end) - toEpochMinutes(start);
}
