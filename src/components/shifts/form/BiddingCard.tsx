import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Card,
  DateField,
  FormField,
  StepperField,
  TimeField,
} from '@/components/common';
import { useOrganization } from '@/contexts/MemberContext';
import { useToday } from '@/hooks/useNow';
import { type CalendarDate, getDate, toInstant } from '@/utils/dates';
import { getShiftInterval, type ShiftFormValues } from './shiftFormValues';

interface BiddingCardProps {
  control: Control<ShiftFormValues>;
  values: ShiftFormValues;
  hasCount: boolean;
}

export function BiddingCard({
  control,
  values,
  hasCount,
}: BiddingCardProps): ReactNode {
  const { t } = useTranslation();
  const { timeZone } = useOrganization();
  const today = useToday();

  function validateClosing(
    date: CalendarDate | null,
    submitted: ShiftFormValues,
  ): string | undefined {
    const isAfterEnd =
      date &&
      toInstant(date, submitted.bidCloseTime, timeZone) >
        getShiftInterval(submitted, timeZone).end;
    return isAfterEnd ? t('schedule.form.bidCloseTooLate') : undefined;
  }

  return (
    <Card>
      {hasCount && (
        <FormField control={control} name="count">
          {(field) => (
            <StepperField
              label={t('schedule.form.count')}
              min={1}
              max={50}
              {...field}
            />
          )}
        </FormField>
      )}
      <FormField
        control={control}
        name="bidCloseDate"
        validate={validateClosing}
      >
        {(field) => (
          <DateField
            isOptional
            label={t('schedule.form.bidCloseDate')}
            placeholder={t('schedule.form.bidCloseDefault')}
            minDate={today}
            maxDate={getDate(getShiftInterval(values, timeZone).end, timeZone)}
            onClear={() => field.onChange(null)}
            {...field}
          />
        )}
      </FormField>
      {values.bidCloseDate && (
        <FormField control={control} name="bidCloseTime">
          {(field) => (
            <TimeField label={t('schedule.form.bidCloseTime')} {...field} />
          )}
        </FormField>
      )}
    </Card>
  );
}
