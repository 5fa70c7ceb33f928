import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldRow, SelectField, TimeField } from '@/components/common';
import { useFormatter } from '@/hooks/useFormatter';
import { getDate, type Interval, listDates } from '@/utils/dates';
import { isMultiDay, type PartStart } from './shiftParts';

interface PartStartFieldProps {
  shift: Interval;
  partNumber: number;
  value: PartStart;
  onChange: (value: PartStart) => void;
  error: string | undefined;
}

export function PartStartField({
  shift,
  partNumber,
  value,
  onChange,
  error,
}: PartStartFieldProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { timeZone } = formatter.options;
  const dates = listDates({
    startDate: getDate(shift.start, timeZone),
    endDate: getDate(shift.end, timeZone),
  });
  return (
    <FieldRow>
      <TimeField
        label={t('vacancy.split.partStart', { number: partNumber })}
        error={error}
        value={value.time}
        onChange={(time) => onChange({ ...value, time })}
      />
      {isMultiDay(shift, timeZone) && (
        <SelectField
          label={t('vacancy.split.partDate', { number: partNumber })}
          options={dates.map((date) => ({
            value: date,
            label: formatter.formatDate(date),
          }))}
          value={value.date}
          onChange={(date) => onChange({ ...value, date })}
        />
      )}
    </FieldRow>
  );
}
