import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField, TimeField } from '@/components/common';
import { useToday } from '@/hooks/useNow';
import type { WallClockTime } from './wallClock';

export type TimeFieldName = 'in' | 'out' | 'breakStart' | 'breakEnd';

interface DateTimeFieldsProps {
  name: TimeFieldName;
  value: WallClockTime;
  onChange: (value: WallClockTime) => void;
  error: string | undefined;
}

/** Picks the date and time of a past punch. */
export function DateTimeFields({
  name,
  value,
  onChange,
  error,
}: DateTimeFieldsProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <>
      <DateField
        label={t(`clock.fields.${name}.date`)}
        value={value.date}
        maxDate={today}
        onChange={(date) => onChange({ ...value, date })}
      />
      <TimeField
        label={t(`clock.fields.${name}.time`)}
        value={value.time}
        error={error}
        onChange={(time) => onChange({ ...value, time })}
      />
    </>
  );
}
