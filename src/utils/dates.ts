import moment from 'moment-timezone';

/** YYYY-MM-DD in the organization's time zone. Dates compare with < and ===. */
export type CalendarDate = string;
/** HH:mm on the organization's wall clock. */
export type TimeOfDay = string;
/** An RFC 3339 string or epoch milliseconds. */
export type Instant = string | number;

export interface DateRange {
  startDate: CalendarDate;
  /** The last date of the range. */
  endDate: CalendarDate;
}

export interface Interval {
  start: string;
  end: string;
}

const dateFormat = 'YYYY-MM-DD';

/** Returns the UTC midnight of `date`. Date.parse is much faster than moment's parser, and lists call this for each row. */
export function parseDate(date: CalendarDate): moment.Moment {
  return moment.utc(Date.parse(date));
}

export function getDate(instant: Instant, timeZone: string): CalendarDate {
  return moment.tz(new Date(instant), timeZone).format(dateFormat);
}

export function getTimeOfDay(instant: Instant, timeZone: string): TimeOfDay {
  return moment.tz(new Date(instant), timeZone).format('HH:mm');
}

/** A time that occurs twice means its first occurrence; one that does not exist moves forward by the gap. */
export function toInstant(
  date: CalendarDate,
  time: TimeOfDay,
  timeZone: string,
): string {
  return moment.tz(`${date}T${time}`, timeZone).toISOString();
}

/** An `endTime` at or before `startTime` is on the next day. */
export function toInterval(
  date: CalendarDate,
  startTime: TimeOfDay,
  endTime: TimeOfDay,
  timeZone: string,
): Interval {
  const endDate = endTime <= startTime ? addDays(date, 1) : date;
  return {
    start: toInstant(date, startTime, timeZone),
    end: toInstant(endDate, endTime, timeZone),
  };
}

/** Returns the `from` and `to` query parameters that cover whole dates. */
export function toQueryRange(
  { startDate, endDate }: DateRange,
  timeZone: string,
): { from: string; to: string } {
  return {
    from: toInstant(startDate, '00:00', timeZone),
    to: toInstant(addDays(endDate, 1), '00:00', timeZone),
  };
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return parseDate(date).add(dayCount, 'days').format(dateFormat);
}

export function addMonths(
  date: CalendarDate,
  monthCount: number,
): CalendarDate {
  return parseDate(date).add(monthCount, 'months').format(dateFormat);
}

export function countDaysBetween(
  earlierDate: CalendarDate,
  laterDate: CalendarDate,
): number {
  return parseDate(laterDate).diff(parseDate(earlierDate), 'days');
}

export function countMinutesBetween(start: Instant, end: Instant): number {
  return Math.floor(
    (new Date(end).getTime() - new Date(start).getTime()) / 60_000,
  );
}

/** Returns the month, or the week from Sunday, that contains `date`. */
export function getDateRange(
  date: CalendarDate,
  unit: 'week' | 'month',
): DateRange {
  return {
    startDate: parseDate(date).startOf(unit).format(dateFormat),
    endDate: parseDate(date).endOf(unit).format(dateFormat),
  };
}

export function listDates({ startDate, endDate }: DateRange): CalendarDate[] {
  return Array.from(
    { length: countDaysBetween(startDate, endDate) + 1 },
    (_, index) => addDays(startDate, index),
  );
}
