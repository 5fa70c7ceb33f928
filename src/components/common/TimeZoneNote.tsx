import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDisplaySettings } from '@/contexts/DisplaySettingsContext';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';
import { MetaRow } from './MetaRow';

/** Names the organization's time zone when the phone is in another. */
export function TimeZoneNote(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useNow();
  if (useDisplaySettings().deviceTimeZone === formatter.options.timeZone)
    return null;
  return (
    <MetaRow
      icon="globe"
      text={t('common.timeZoneNote', { zone: formatter.formatTimeZone(now) })}
    />
  );
}
