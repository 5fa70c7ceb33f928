import { useTranslation } from 'react-i18next';
import { useFormatter } from '@/hooks/useFormatter';
import { useRecordName } from '@/hooks/useRecordName';
import type { Event } from '@/services/api/schema';
import { countDaysBetween, getDate } from '@/utils/dates';

/** Returns when an event takes place and whom it is for. The time has dates when it ends after the next day. */
export function useEventText({ start, end, unitIds }: Event): {
  timeText: string;
  unitsText: string;
} {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const getRecordName = useRecordName();
  const { timeZone } = formatter.options;
  const needsDates =
    countDaysBetween(getDate(start, timeZone), getDate(end, timeZone)) > 1;
  return {
    timeText: needsDates
      ? `${formatter.formatDateTime(start, 'monthDay')} – ${formatter.formatDateTime(end, 'monthDay')}`
      : formatter.formatTimeRange(start, end),
    unitsText: unitIds.map(getRecordName).join(', ') || t('events.everyone'),
  };
}
