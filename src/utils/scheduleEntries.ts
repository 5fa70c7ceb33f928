import type { Event, Shift, TimeOffDay } from '@/services/api/schema';
import {
  addDays,
  type CalendarDate,
  countMinutesBetween,
  type DateRange,
  getDate,
  getDateRange,
  type Interval,
  toInstant,
} from './dates';

/** The published shifts, approved time off and events that intersect a date range. */
export interface Schedule {
  shifts: Shift[];
  timeOffDays: TimeOffDay[];
  events: Event[];
}

/** One record of a schedule. `startDate` to `endDate` are the days that it occupies on a calendar. */
export type ScheduleEntry = { key: string } & Interval &
  DateRange &
  (
    | { kind: 'shift'; shift: Shift }
    | { kind: 'timeOff'; day: TimeOffDay }
    | { kind: 'event'; event: Event }
  );

export interface Week<Item> extends DateRange {
  items: Item[];
}

function toShiftEntry(shift: Shift, timeZone: string): ScheduleEntry {
  const { id: key, start, end } = shift;
  const startDate = getDate(start, timeZone);
  // The day on which an overnight shift ends is not a workday.
  const lastFullDate = addDays(getDate(end, timeZone), -1);
  const endDate = lastFullDate > startDate ? lastFullDate : startDate;
  return { kind: 'shift', shift, key, start, end, startDate, endDate };
}

function toTimeOffEntry(day: TimeOffDay, timeZone: string): ScheduleEntry {
  return {
    kind: 'timeOff',
    day,
    key: getTimeOffKey(day),
    start: day.partialStart ?? toInstant(day.date, '00:00', timeZone),
    end: day.partialEnd ?? toInstant(addDays(day.date, 1), '00:00', timeZone),
    startDate: day.date,
    endDate: day.date,
  };
}

function toEventEntry(event: Event, timeZone: string): ScheduleEntry {
  const { id: key, start, end } = event;
  const startDate = getDate(start, timeZone);
  const endDate = getDate(Date.parse(end) - 1, timeZone);
  return { kind: 'event', event, key, start, end, startDate, endDate };
}

export function getTimeOffKey(day: TimeOffDay): string {
  return [day.memberId, day.date, day.partialStart].join();
}

/** Returns the records of `schedules` by start time. One that spans two of their ranges appears once. */
export function listEntries(
  schedules: Schedule[],
  timeZone: string,
): ScheduleEntry[] {
  const entries = schedules.flatMap(({ shifts, timeOffDays, events }) => [
    ...shifts.map((shift) => toShiftEntry(shift, timeZone)),
    ...timeOffDays.map((day) => toTimeOffEntry(day, timeZone)),
    ...events.map((event) => toEventEntry(event, timeZone)),
  ]);
  const entriesByKey = new Map(entries.map((entry) => [entry.key, entry]));
  return [...entriesByKey.values()].sort(compareStarts);
}

export function listShifts(entries: ScheduleEntry[]): Shift[] {
  return entries.flatMap((entry) =>
    entry.kind === 'shift' ? entry.shift : [],
  );
}

export function containsDate(
  { startDate, endDate }: DateRange,
  date: CalendarDate,
): boolean {
  return startDate <= date && date <= endDate;
}

export function compareStarts(a: Interval, b: Interval): number {
  return Date.parse(a.start) - Date.parse(b.start);
}

export function sumMinutes(intervals: Interval[]): number {
  return intervals.reduce(
    (total, { start, end }) => total + countMinutesBetween(start, end),
    0,
  );
}

/** Returns the weeks that hold one of `items`, in date order. */
export function groupByWeek<Item>(
  items: Item[],
  getItemDate: (item: Item) => CalendarDate,
): Week<Item>[] {
  const weeks: Week<Item>[] = [];
  for (const item of items) {
    const date = getItemDate(item);
    const week = weeks.find((range) => containsDate(range, date));
    if (week) week.items.push(item);
    else weeks.push({ ...getDateRange(date, 'week'), items: [item] });
  }
  return weeks.sort((a, b) => (a.startDate < b.startDate ? -1 : 1));
}
