import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '@/hooks/useFormatter';
import type { CalendarDate, DateRange } from '@/utils/dates';
import { Button } from '../Button';
import { type CalendarOptions, CalendarSheet } from './CalendarSheet';
import { DateRangeSheet } from './DateRangeSheet';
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

export function DateRangeField({
  value,
  onChange,
  minDate,
  maxDate,
  getMark,
  ...field
}: DateFieldProps<DateRange>): ReactNode {
  const formatter = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...field}
        icon="calendar"
        text={value ? formatter.formatDateRange(value) : undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateRangeSheet
          {...{ value, onChange, minDate, maxDate, getMark }}
          title={field.label}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
