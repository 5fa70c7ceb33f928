import type { ReactNode } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Field,
  FieldRow,
  SegmentedControl,
  TimeField,
} from '@/components/common';
import { useOrganization } from '@/contexts/MemberContext';
import type { TimeOffPreview } from '@/services/api/schema';
import { getTimeOfDay, type TimeOfDay } from '@/utils/dates';
import { AmountField } from './AmountField';
import { maxHoursPerDay, type TimeOffFormValues } from './timeOffFormValues';

interface HoursCardProps {
  form: UseFormReturn<TimeOffFormValues>;
  preview: TimeOffPreview | null | undefined;
}

/** The proposed start of a partial day on a date with no shift. */
const defaultStartTime = '08:00';

export function HoursCard({
  form: { control, setValue, resetField },
  preview,
}: HoursCardProps): ReactNode {
  const { t } = useTranslation();
  const { timeZone } = useOrganization();
  const startTime = useWatch({ control, name: 'startTime' });
  const setStartTime = (time: TimeOfDay): void =>
    setValue('startTime', time, { shouldDirty: true });

  function selectLength(isPartial: boolean): void {
    if (isPartial) {
      const shiftStart = preview?.affectedShifts[0]?.start;
      setStartTime(
        startTime ??
          (shiftStart ? getTimeOfDay(shiftStart, timeZone) : defaultStartTime),
      );
    } else {
      setValue('startTime', null);
      resetField('hoursPerDay');
    }
  }

  return (
    <Card>
      <Field label={t('timeOff.form.length')}>
        <SegmentedControl
          options={[
            { value: false, label: t('timeOff.form.fullDay') },
            { value: true, label: t('timeOff.form.partialDay') },
          ]}
          value={startTime !== null}
          onChange={selectLength}
        />
      </Field>
      <FieldRow>
        {startTime && (
          <TimeField
            label={t('timeOff.form.startTime')}
            value={startTime}
            onChange={setStartTime}
          />
        )}
        <AmountField
          control={control}
          name="hoursPerDay"
          label={t('timeOff.form.hoursPerDay')}
          max={maxHoursPerDay}
          proposedText={preview?.proposedHoursPerDay.toString()}
          hint={preview ? undefined : t('timeOff.form.hoursHint')}
        />
      </FieldRow>
    </Card>
  );
}
