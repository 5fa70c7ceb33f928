import { useTranslation } from 'react-i18next';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useNow';
import { usePtoType } from '@/hooks/usePtoTypes';
import type { TimeOffRequest } from '@/services/api/schema';
import { joinDetails } from '@/utils/text';

/** "Jan 20 · 24 hours". The year is named when it is not the current one. */
export function useRequestSummary(request: TimeOffRequest): string {
  const { t } = useTranslation();
  const dates = useFormatter().formatDateRange(request);
  const year = request.endDate.slice(0, 4);
  return joinDetails(
    useToday().startsWith(year) ? dates : `${dates}, ${year}`,
    usePtoType(request.ptoTypeId).formatAmount(request.totalAmount),
    request.isUnpaid && t('timeOff.card.unpaid'),
  );
}
