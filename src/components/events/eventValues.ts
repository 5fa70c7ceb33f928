import type { Event, EventInput } from '@/services/api/schema';
import {
  addDays,
  type CalendarDate,
  getDate,
  getTimeOfDay,
  type Interval,
  type TimeOfDay,
  toInstant,
  toInterval,
} from '@/utils/dates';

interface EventTimes {
  date: CalendarDate;
  startTime: TimeOfDay;
  endTime: TimeOfDay;
  /** Null when the event ends at the first `endTime` after its start. */
  endDate: CalendarDate | null;
}

export interface EventValues extends EventTimes {
  title: string;
  unitIds: string[];
  location: string;
  notes: string;
}

export function buildNewEventValues(today: CalendarDate): EventValues {
  return {
    title: '',
    date: addDays(today, 1),
    startTime: '09:00',
    endTime: '10:00',
    endDate: null,
    unitIds: [],
    location: '',
    notes: '',
  };
}

export function toEventValues(
  { title, unitIds, location, notes, start, end }: Event,
  timeZone: string,
): EventValues {
  const date = getDate(start, timeZone);
  const startTime = getTimeOfDay(start, timeZone);
  const endTime = getTimeOfDay(end, timeZone);
  const endDate = getDate(end, timeZone);
  const impliedEndDate = getDate(
    toInterval(date, startTime, endTime, timeZone).end,
    timeZone,
  );
  return {
    title,
    unitIds,
    location,
    notes,
    date,
    startTime,
    endTime,
    endDate: endDate === impliedEndDate ? null : endDate,
  };
}

export function toEventInterval(
  { date, startTime, endTime, endDate }: EventTimes,
  timeZone: string,
): Interval {
  const { start, end } = toInterval(date, startTime, endTime, timeZone);
  return { start, end: endDate ? toInstant(endDate, endTime, timeZone) : end };
}

export function toEventInput(
  { title, unitIds, location, notes, ...times }: EventValues,
  timeZone: string,
): EventInput {
  return {
    title,
    unitIds,
    location,
    notes,
    ...toEventInterval(times, timeZone),
  };
}
