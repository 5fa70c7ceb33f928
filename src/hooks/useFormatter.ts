import { use, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDisplaySettings } from '@/contexts/DisplaySettingsContext';
import { MemberContext } from '@/contexts/MemberContext';
import { Formatter } from '@/utils/formatter';

/** Formats in the organization's time zone, or in the phone's before sign-in. */
export function useFormatter(): Formatter {
  const { t } = useTranslation();
  const { language, uses24HourClock, deviceTimeZone } = useDisplaySettings();
  const timeZone = use(MemberContext)?.organization.timeZone ?? deviceTimeZone;
  return useMemo(
    () => new Formatter({ timeZone, language, uses24HourClock, t }),
    [timeZone, language, uses24HourClock, t],
  );
}
