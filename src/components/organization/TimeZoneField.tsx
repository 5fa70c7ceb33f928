import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type Option, OptionSheet, PickerField } from '@/components/common';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';
import { getTimeOfDay } from '@/utils/dates';
import { joinDetails } from '@/utils/text';
import { hasRegionName, listTimeZones, regionKeysByZone } from './timeZones';

interface TimeZoneFieldProps {
  value: string;
  onChange: (timeZone: string) => void;
}

export function TimeZoneField({
  value,
  onChange,
}: TimeZoneFieldProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useNow();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('organization.timeZone.label');
  const formatCurrentTime = (zone: string): string =>
    formatter.formatTimeOfDay(getTimeOfDay(now, zone));

  function toOption(zone: string): Option<string> {
    const region = hasRegionName(zone)
      ? t(`organization.timeZone.regions.${regionKeysByZone[zone]}`)
      : zone.split('/')[0];
    return {
      value: zone,
      label: formatter.formatTimeZone(now, zone),
      description: joinDetails(region, formatCurrentTime(zone)),
    };
  }

  return (
    <>
      <PickerField
        label={label}
        hint={t('organization.timeZone.hint', {
          time: formatCurrentTime(value),
        })}
        icon="globe"
        text={formatter.formatTimeZone(now, value)}
        onPress={() => setIsOpen(true)}
      />
      {/* Building the options unpacks the data of 400 zones, so it waits until the sheet opens. */}
      {isOpen && (
        <OptionSheet
          title={label}
          options={listTimeZones(value).map(toOption)}
          selectedValues={[value]}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
