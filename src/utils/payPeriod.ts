import type { Organization } from '@/services/api/schema';
import {
  addDays,
  type CalendarDate,
  countDaysBetween,
  type DateRange,
} from './dates';

type PayCalendar = Pick<
  Organization,
  'payPeriodStart' | 'payPeriodDays' | 'closedPayCalendars'
>;

/** Returns the pay period that contains `date`, or the one `periodOffset` periods after it. */
export function findPayPeriod(
  calendar: PayCalendar,
  date: CalendarDate,
  periodOffset = 0,
): DateRange {
  const period = findContainingPeriod(calendar, date);
  if (periodOffset === 0) return period;
  return periodOffset > 0
    ? findPayPeriod(calendar, addDays(period.endDate, 1), periodOffset - 1)
    : findPayPeriod(calendar, addDays(period.startDate, -1), periodOffset + 1);
}

function findContainingPeriod(
  calendar: PayCalendar,
  date: CalendarDate,
): DateRange {
  const { closedPayCalendars = [] } = calendar;
  const { payPeriodStart, payPeriodDays } =
    closedPayCalendars.find(({ endDate }) => date <= endDate) ?? calendar;
  const previous = closedPayCalendars
    .filter(({ endDate }) => endDate < date)
    .at(-1);
  const periodIndex = Math.floor(
    countDaysBetween(payPeriodStart, date) / payPeriodDays,
  );
  const startDate = addDays(payPeriodStart, periodIndex * payPeriodDays);
  return {
    startDate:
      previous && startDate <= previous.endDate
        ? addDays(previous.endDate, 1)
        : startDate,
    endDate: addDays(startDate, payPeriodDays - 1),
  };
}
