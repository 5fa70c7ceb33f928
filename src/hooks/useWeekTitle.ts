import { useTranslation } from 'react-i18next';
import { countDaysBetween, type DateRange, getDateRange } from '@/utils/dates';
import { useFormatter } from './useFormatter';
import { useToday } from './useNow';

/** Returns the function that names a week: "This week", "Next week" or "Jan 17 – 23". */
export function useWeekTitle(): (week: DateRange) => string {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const currentWeek = getDateRange(useToday(), 'week');
  return (week) => {
    const dayOffset = countDaysBetween(currentWeek.startDate, week.startDate);
    if (dayOffset === 0) return t('schedule.thisWeek');
    return dayOffset === 7
      ? t('schedule.nextWeek')
      : formatter.formatDateRange(week);
  };
}
