import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/hooks/device/useIsOnline';
import { useUnsentPunchCount } from '@/hooks/device/useUnsentPunchCount';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useNow';
import { getDate } from '@/utils/dates';
import { Notice } from './Notice';
import type { QueryState } from './queryState';

export function useIsStale(query: QueryState<unknown>): boolean {
  const isOnline = useIsOnline();
  return query.data !== undefined && (!isOnline || query.error !== null);
}

/** Says how old cached data is, while the phone is offline or the last refetch failed. */
export function StaleNotice({
  query,
}: {
  query: QueryState<unknown>;
}): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const isOnline = useIsOnline();
  const unsentPunchCount = useUnsentPunchCount();
  if (!useIsStale(query)) return null;

  const isFromToday =
    getDate(query.dataUpdatedAt, formatter.options.timeZone) === today;
  const time = isFromToday
    ? formatter.formatTime(query.dataUpdatedAt)
    : formatter.formatDateTime(query.dataUpdatedAt);
  const sentences = [
    t(isOnline ? 'common.staleSince' : 'common.offlineSince', { time }),
  ];
  if (unsentPunchCount > 0)
    sentences.push(t('clock.queue.willSync', { count: unsentPunchCount }));
  return <Notice tone="gray" icon="wifi-off" text={sentences.join(' ')} />;
}
