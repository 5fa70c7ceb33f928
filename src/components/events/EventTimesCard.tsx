import type { ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Card,
  DateField,
  FieldRow,
  FormField,
  TimeField,
  TimeZoneNote,
} from '@/components/common';
import { useOrganization } from '@/contexts/MemberContext';
import { type EventValues, toEventInterval } from './eventValues';

export function EventTimesCard({
  control,
}: {
  control: Control<EventValues>;
}): ReactNode {
  const { t } = useTranslation();
  const { timeZone } = useOrganization();
  const [date, startTime, endTime] = useWatch({
    control,
    name: ['date', 'startTime', 'endTime'],
  });

  function validateEnd(values: EventValues): string | undefined {
    const { start, end } = toEventInterval(values, timeZone);
    return end > start ? undefined : t('common.errors.invalid_range');
  }

  return (
    <Card>
      <FormField control={control} name="date">
        {(field) => <DateField label={t('common.fields.date')} {...field} />}
      </FormField>
      <FieldRow>
        <FormField control={control} name="startTime">
          {(field) => <TimeField label={t('events.start')} {...field} />}
        </FormField>
        <FormField control={control} name="endTime">
          {(field) => <TimeField label={t('events.end')} {...field} />}
        </FormField>
      </FieldRow>
      <FormField
        control={control}
        name="endDate"
        validate={(_, values) => validateEnd(values)}
      >
        {(field) => (
          <DateField
            isOptional
            label={t('events.form.endDate')}
            placeholder={t(
              endTime > startTime
                ? 'events.form.sameDay'
                : 'events.form.nextDay',
            )}
            minDate={date}
            onClear={() => field.onChange(null)}
            {...field}
          />
        )}
      </FormField>
      <TimeZoneNote />
    </Card>
  );
}
