import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '@/hooks/useFormatter';
import type { CalendarDate, DateRange } from '@/utils/dates';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { type CalendarOptions, CalendarSheet } from './CalendarSheet';
import { type FieldProps, PickerField } from './Field';

interface DateFieldProps<Value> extends FieldProps, CalendarOptions {
  value: Value | null;
  onChange: (value: Value) => void;
  placeholder?: string;
}

export function DateField({
  value,
  onChange,
  onClear,
  minDate,
  maxDate,
  getMark,
  ...field
}: DateFieldProps<CalendarDate> & { onClear?: () => void }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const text = value
    ? `${formatter.formatDate(value, 'weekday')}, ${formatter.formatDate(value, 'withYear')}`
    : undefined;

  function selectDate(date: CalendarDate): void {
    onChange(date);
    setIsOpen(false);
  }

  function clearDate(): void {
    onClear?.();
    setIsOpen(false);
  }

  return (
    <>
      <PickerField
        {...field}
        icon="calendar"
        text={text}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <CalendarSheet
          {...{ minDate, maxDate, getMark }}
          title={field.label}
          selection={value ? { startDate: value, endDate: value } : null}
          onDatePress={selectDate}
          onClose={() => setIsOpen(false)}
          footer={
            onClear &&
            !!value && (
              <Button
                variant="secondary"
                label={t('common.clear')}
                onPress={clearDate}
              />
            )
          }
        />
      )}
    </>
  );
}

/** The first tap selects one day; a second tap on a later day extends the range. */
export function DateRangeField({
  value,
  onChange,
  minDate,
  maxDate,
  getMark,
  ...field
}: DateFieldProps<DateRange>): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [step, setStep] = useState<'closed' | 'start' | 'end'>('closed');

  function selectDate(date: CalendarDate): void {
    const isExtension =
      step === 'end' && value !== null && date >= value.startDate;
    onChange({
      startDate: isExtension ? value.startDate : date,
      endDate: date,
    });
    setStep(isExtension ? 'start' : 'end');
  }

  const footer = (
    <>
      <AppText variant="small" color="secondaryText" align="center">
        {t('common.form.rangeHint')}
      </AppText>
      <Button label={t('common.done')} onPress={() => setStep('closed')} />
    </>
  );

  return (
    <>
      <PickerField
        {...field}
        icon="calendar"
        text={value ? formatter.formatDateRange(value) : undefined}
        onPress={() => setStep('start')}
      />
      {step !== 'closed' && (
        <CalendarSheet
          {...{ minDate, maxDate, getMark }}
          title={field.label}
          selection={value}
          onDatePress={selectDate}
          onClose={() => setStep('closed')}
          footer={footer}
        />
      )}
    </>
  );
}
