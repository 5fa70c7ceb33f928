import type { ReactNode } from 'react';
import type { Control, UseFormSetValue } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Card,
  DateField,
  FormField,
  SwitchRow,
  WeekdaysField,
} from '@/components/common';
import type { ShiftSeriesPreview } from '@/services/api/schema';
import { addDays, countDaysBetween, getDateRange } from '@/utils/dates';
import { PlanConflictNotice } from '../PlanConflictNotice';
import type { ShiftFormValues } from './shiftFormValues';

interface RepetitionCardProps {
  control: Control<ShiftFormValues>;
  values: ShiftFormValues;
  setValue: UseFormSetValue<ShiftFormValues>;
  preview: ShiftSeriesPreview | undefined;
}

const defaultDayCount = 28;
const maxDayCount = 366;

export function RepetitionCard({
  control,
  values,
  setValue,
  preview,
}: RepetitionCardProps): ReactNode {
  const { t } = useTranslation();
  const { date, isRepeating } = values;
  const conflicts = preview?.conflicts ?? [];

  function setIsRepeating(value: boolean): void {
    setValue('weekdays', [
      countDaysBetween(getDateRange(date, 'week').startDate, date),
    ]);
    setValue('repeatEndDate', addDays(date, defaultDayCount - 1));
    setValue('isRepeating', value, { shouldDirty: true });
  }

  return (
    <Card>
      <SwitchRow
        isCompact
        title={t('schedule.form.repeat')}
        subtitle={t('schedule.form.repeatHint')}
        value={isRepeating}
        onChange={setIsRepeating}
      />
      {isRepeating && (
        <>
          <FormField control={control} name="weekdays" isRequired>
            {(field) => (
              <WeekdaysField label={t('schedule.form.weekdays')} {...field} />
            )}
          </FormField>
          <FormField control={control} name="repeatEndDate">
            {(field) => (
              <DateField
                label={t('schedule.form.repeatUntil')}
                minDate={date}
                maxDate={addDays(date, maxDayCount - 1)}
                {...field}
              />
            )}
          </FormField>
          <PlanConflictNotice
            summary={t('schedule.form.skippedDates', {
              count: conflicts.length,
            })}
            conflicts={conflicts}
          />
        </>
      )}
    </Card>
  );
}
