import type { Organization } from '@/services/api/schema';
import {
  addDays,
  type CalendarDate,
  countDaysBetween,
  type DateRange,
} from './dates';

/** Returns the pay period that contains `date`, or the one `periodOffset` periods after it. */
export function findPayPeriod(
  {
    payPeriodStart,
    payPeriodDays,
  }: Pick<Organization, 'payPeriodStart' | 'payPeriodDays'>,
  date: CalendarDate,
  periodOffset = 0,
): DateRange {
  const periodIndex =
    Math.floor(countDaysBetween(payPeriodStart, date) / payPeriodDays) +
    periodOffset;
  const startDate = addDays(payPeriodStart, periodIndex * payPeriodDays);
  return { startDate, endDate: addDays(startDate, payPeriodDays - 1) };
}
