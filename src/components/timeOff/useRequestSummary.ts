import { useTranslation } from 'react-i18next';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useNow';
import { usePtoType } from '@/hooks/usePtoTypes';
import type { TimeOffRequest } from '@/services/api/schema';
import { countDaysBetween } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

const maxDayCountWithoutYear = 182;

/** "Jan 20 · 24 hours". The year is named for dates more than half a year away. */
export function useRequestSummary(request: TimeOffRequest): string {
  const { t } = useTranslation();
  const dates = useFormatter().formatDateRange(request);
  const needsYear =
    Math.abs(countDaysBetween(useToday(), request.endDate)) >
    maxDayCountWithoutYear;
  return joinDetails(
    needsYear
      ? t('timeOff.card.datesWithYear', {
          dates,
          year: request.endDate.slice(0, 4),
        })
      : dates,
    usePtoType(request.ptoTypeId)
      .formatAmount(request.totalAmount)
      .replace(' ', '\u00A0'),
    request.isUnpaid && t('timeOff.card.unpaid'),
  );
}
