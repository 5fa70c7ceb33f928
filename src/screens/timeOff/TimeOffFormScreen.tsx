import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Card,
  ErrorNotice,
  FormField,
  FormScreen,
  MetaRow,
  Screen,
  TextField,
  TimeZoneNote,
} from '@/components/common';
import { AffectedShifts } from '@/components/timeOff/AffectedShifts';
import { BalanceLeftRow } from '@/components/timeOff/BalanceLeftRow';
import { DayChoiceCard } from '@/components/timeOff/DayChoiceCard';
import { HoursCard } from '@/components/timeOff/HoursCard';
import { NoPtoTypesState } from '@/components/timeOff/NoPtoTypesState';
import { PtoTypeField } from '@/components/timeOff/PtoTypeField';
import { TimeOffDatesField } from '@/components/timeOff/TimeOffDatesField';
import {
  type TimeOffFormValues,
  toTimeOffInput,
} from '@/components/timeOff/timeOffFormValues';
import { TotalRow } from '@/components/timeOff/TotalRow';
import { usePto } from '@/hooks/resources/usePto';
import {
  useCreateTimeOff,
  useTimeOffPreview,
} from '@/hooks/resources/useTimeOff';
import { useNewRecordId } from '@/hooks/useNewRecordId';
import { useActivePtoTypes, usePtoType } from '@/hooks/usePtoTypes';
import type { ScreenProps } from '@/navigation/types';
import type { CalendarDate } from '@/utils/dates';
import { getRemainingAmount } from '@/utils/pto';
import { joinDetails } from '@/utils/text';

export function TimeOffFormScreen({
  route,
}: ScreenProps<'TimeOffForm'>): ReactNode {
  const { t } = useTranslation();
  const [defaultType] = useActivePtoTypes();
  if (defaultType)
    return (
      <TimeOffForm defaultTypeId={defaultType.id} date={route.params?.date} />
    );
  return (
    <Screen kind="modal" title={t('timeOff.form.title')}>
      <NoPtoTypesState />
    </Screen>
  );
}

function TimeOffForm({
  defaultTypeId,
  date,
}: {
  defaultTypeId: string;
  date?: CalendarDate;
}): ReactNode {
  const { t } = useTranslation();
  const id = useNewRecordId();
  const creation = useCreateTimeOff();
  const form = useForm<TimeOffFormValues>({
    defaultValues: {
      ptoTypeId: defaultTypeId,
      dates: date ? { startDate: date, endDate: date } : null,
      dayChoice: 'shiftDaysOnly',
      hoursPerDay: null,
      startTime: null,
      note: '',
    },
  });
  const { control } = form;
  const [ptoTypeId, dayChoice] = useWatch({
    control,
    name: ['ptoTypeId', 'dayChoice'],
  });
  const { data: preview, error: previewError } = useTimeOffPreview(
    useWatch({ control, compute: toTimeOffInput }),
  );
  const { formatAmount } = usePtoType(ptoTypeId);
  const balance = usePto().data?.balances.find(
    (candidate) => candidate.ptoTypeId === ptoTypeId,
  );
  const cost = preview?.[dayChoice] ?? preview?.allDays;
  const costs = preview?.shiftDaysOnly && {
    allDays: preview.allDays,
    shiftDaysOnly: preview.shiftDaysOnly,
  };

  function submitRequest(values: TimeOffFormValues): void {
    const input = toTimeOffInput(values);
    if (input)
      creation.mutate({
        ...input,
        id,
        note: values.note,
        dayChoice: values.dayChoice,
      });
  }

  return (
    <FormScreen
      title={t('timeOff.form.title')}
      submitLabel={joinDetails(
        t('timeOff.form.submit'),
        cost && formatAmount(cost.totalAmount),
      )}
      mutation={creation}
      control={control}
      isDirty={form.formState.isDirty}
      onSubmit={form.handleSubmit(submitRequest)}
    >
      <Card>
        <FormField control={control} name="ptoTypeId">
          {(field) => (
            <PtoTypeField
              label={t('timeOff.type')}
              hint={
                balance &&
                t('timeOff.form.remaining', {
                  amount: formatAmount(getRemainingAmount(balance)),
                })
              }
              {...field}
            />
          )}
        </FormField>
      </Card>
      <Card>
        <FormField control={control} name="dates" isRequired>
          {(field) => (
            <TimeOffDatesField label={t('timeOff.form.dates')} {...field} />
          )}
        </FormField>
        {!creation.error && <ErrorNotice error={previewError} />}
      </Card>
      {costs && (
        <FormField control={control} name="dayChoice">
          {({ value, onChange }) => (
            <DayChoiceCard {...{ ptoTypeId, costs, value, onChange }} />
          )}
        </FormField>
      )}
      <HoursCard form={form} preview={preview} />
      {preview && cost && (
        <Card>
          <TotalRow ptoTypeId={ptoTypeId} totalAmount={cost.totalAmount} />
          <BalanceLeftRow
            ptoTypeId={ptoTypeId}
            balanceLeft={cost.balanceLeft}
          />
          {preview.affectedShifts.length === 0 && (
            <MetaRow icon="info" text={t('timeOff.card.noShifts')} />
          )}
          <AffectedShifts
            title={t('timeOff.card.opensOnApproval')}
            shifts={preview.affectedShifts}
          />
        </Card>
      )}
      <Card>
        <FormField control={control} name="note">
          {(field) => (
            <TextField
              isOptional
              multiline
              label={t('common.fields.note')}
              hint={t('timeOff.form.noteHint')}
              maxLength={500}
              {...field}
            />
          )}
        </FormField>
      </Card>
      <TimeZoneNote />
    </FormScreen>
  );
}
