import { use, useMemo } from 'react';
import { I18nContext } from 'react-i18next';
import { useDisplaySettings } from '@/contexts/DisplaySettingsContext';
import { MemberContext } from '@/contexts/MemberContext';
import { Formatter } from '@/utils/formatter';

/** Formats in the organization's time zone, or in the phone's before sign-in. */
export function useFormatter(): Formatter {
  // Each language has its own instance, so this needs none of the per-component setup of useTranslation.
  const { t } = use(I18nContext).i18n;
  const { language, uses24HourClock, deviceTimeZone } = useDisplaySettings();
  const timeZone = use(MemberContext)?.organization.timeZone ?? deviceTimeZone;
  return useMemo(
    () => new Formatter({ timeZone, language, uses24HourClock, t }),
    [timeZone, language, uses24HourClock, t],
  );
}
