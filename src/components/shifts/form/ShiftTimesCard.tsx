import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Card,
  DateField,
  FieldRow,
  FormField,
  SelectField,
  TimeField,
  TimeZoneNote,
} from '@/components/common';
import { useFormatter } from '@/hooks/useFormatter';
import { countMinutesBetween } from '@/utils/dates';
import { getShiftInterval, type ShiftFormValues } from './shiftFormValues';

/** With the first 24 hours, these reach the 96-hour maximum. */
const extraDayCounts = [0, 1, 2, 3];

export function ShiftTimesCard({
  control,
  values,
}: {
  control: Control<ShiftFormValues>;
  values: ShiftFormValues;
}): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const lengthOptions = extraDayCounts.map((extraDayCount) => {
    const { start, end } = getShiftInterval(
      { ...values, extraDayCount },
      formatter.options.timeZone,
    );
    const duration = formatter.formatDuration(countMinutesBetween(start, end));
    return {
      value: extraDayCount,
      label: t('schedule.form.lengthOption', {
        duration,
        date: formatter.formatDateOf(end),
      }),
    };
  });

  return (
    <Card>
      <FormField control={control} name="date">
        {(field) => <DateField label={t('common.fields.date')} {...field} />}
      </FormField>
      <FieldRow>
        <FormField control={control} name="startTime">
          {(field) => <TimeField label={t('schedule.form.start')} {...field} />}
        </FormField>
        <FormField control={control} name="endTime">
          {(field) => <TimeField label={t('schedule.form.end')} {...field} />}
        </FormField>
      </FieldRow>
      <FormField control={control} name="extraDayCount">
        {(field) => (
          <SelectField
            label={t('schedule.form.length')}
            options={lengthOptions}
            {...field}
          />
        )}
      </FormField>
      <TimeZoneNote />
    </Card>
  );
}
