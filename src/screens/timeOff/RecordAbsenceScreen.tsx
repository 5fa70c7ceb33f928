import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Card,
  ErrorNotice,
  Field,
  FieldRow,
  FormField,
  FormScreen,
  Notice,
  QueryContent,
  Screen,
  SegmentedControl,
  TextField,
  TimeZoneNote,
} from '@/components/common';
import { ShiftCard } from '@/components/shifts/ShiftCard';
import { ShiftInstantField } from '@/components/shifts/ShiftInstantField';
import { AbsenceSummary } from '@/components/timeOff/AbsenceSummary';
import { NoPtoTypesState } from '@/components/timeOff/NoPtoTypesState';
import { PtoTypeField } from '@/components/timeOff/PtoTypeField';
import {
  useAbsencePreview,
  useRecordAbsence,
} from '@/hooks/resources/useAbsence';
import { useShift } from '@/hooks/resources/useShifts';
import { useNewRecordId } from '@/hooks/useNewRecordId';
import { useNow } from '@/hooks/useNow';
import { useActivePtoTypes } from '@/hooks/usePtoTypes';
import type { ScreenProps } from '@/navigation/types';
import type { Shift, ShiftSummary } from '@/services/api/schema';
import {
  countMinutesBetween,
  type Instant,
  type Interval,
} from '@/utils/dates';
import { getPtoKind } from '@/utils/pto';

interface AbsenceValues extends Interval {
  ptoTypeId: string;
  isPartial: boolean;
  note: string;
}

export function RecordAbsenceScreen({
  route,
  navigation,
}: ScreenProps<'RecordAbsence'>): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const shift = useShift(route.params.shiftId);
  const ptoTypes = useActivePtoTypes();
  const defaultType =
    ptoTypes.find(({ name }) => getPtoKind(name) === 'sick') ?? ptoTypes[0];

  function openVacancy(openedShifts: ShiftSummary[]): void {
    const partIds = openedShifts
      .filter(({ end }) => countMinutesBetween(now, end) > 0)
      .map(({ id }) => id);
    const [shiftId] = partIds;
    if (shiftId) navigation.replace('FillVacancy', { shiftId, partIds });
    else navigation.goBack();
  }

  if (shift.data && defaultType)
    return (
      <AbsenceForm
        initialShift={shift.data}
        defaultTypeId={defaultType.id}
        onRecorded={openVacancy}
      />
    );
  return (
    <Screen kind="modal" title={t('timeOff.absence.title')}>
      <QueryContent query={shift}>{() => <NoPtoTypesState />}</QueryContent>
    </Screen>
  );
}

interface AbsenceFormProps {
  initialShift: Shift;
  defaultTypeId: string;
  onRecorded: (openedShifts: ShiftSummary[]) => void;
}

/** The current minute while the shift is in progress, else its start. */
function getDefaultPartStart(shift: Shift, now: Instant): string {
  const elapsedMinutes = countMinutesBetween(shift.start, now);
  const isInProgress =
    elapsedMinutes > 0 && countMinutesBetween(now, shift.end) > 0;
  return isInProgress
    ? new Date(Date.parse(shift.start) + elapsedMinutes * 60_000).toISOString()
    : shift.start;
}

function AbsenceForm({
  initialShift,
  defaultTypeId,
  onRecorded,
}: AbsenceFormProps): ReactNode {
  const { t } = useTranslation();
  // A live update must not turn the form into the absence of the shift's next assignee.
  const [shift] = useState(initialShift);
  const id = useNewRecordId();
  const mutation = useRecordAbsence();
  const { control, handleSubmit, formState } = useForm<AbsenceValues>({
    defaultValues: {
      ptoTypeId: defaultTypeId,
      isPartial: false,
      start: getDefaultPartStart(shift, useNow()),
      end: shift.end,
      note: '',
    },
  });
  const [ptoTypeId, isPartial, start, end] = useWatch({
    control,
    name: ['ptoTypeId', 'isPartial', 'start', 'end'],
  });
  const input = {
    shiftId: shift.id,
    memberId: shift.assigneeId ?? undefined,
    ptoTypeId,
    ...(isPartial && { start, end }),
  };
  const preview = useAbsencePreview(input);
  const isUnpaid = !preview.isPlaceholderData && preview.data?.isBalanceShort;

  return (
    <FormScreen
      title={t('timeOff.absence.title')}
      subtitle={shift.assigneeName ?? undefined}
      submitLabel={t(
        isUnpaid ? 'timeOff.absence.submitUnpaid' : 'timeOff.absence.title',
      )}
      mutation={mutation}
      control={control}
      isDirty={formState.isDirty}
      onSubmit={handleSubmit(({ note }) =>
        mutation.mutate({ ...input, id, note, isUnpaid }),
      )}
      onSaved={() => onRecorded(mutation.data?.request.affectedShifts ?? [])}
    >
      <ShiftCard shift={shift} accent="blue" />
      <Card>
        <FormField control={control} name="ptoTypeId">
          {(field) => <PtoTypeField label={t('timeOff.type')} {...field} />}
        </FormField>
        {isUnpaid && (
          <Notice tone="amber" text={t('timeOff.absence.balanceShort')} />
        )}
      </Card>
      <Card>
        <FormField control={control} name="isPartial">
          {({ value, onChange }) => (
            <Field label={t('timeOff.absence.length')}>
              <SegmentedControl
                options={[
                  { value: false, label: t('timeOff.absence.wholeShift') },
                  { value: true, label: t('timeOff.absence.partOfShift') },
                ]}
                value={value}
                onChange={onChange}
              />
            </Field>
          )}
        </FormField>
        {isPartial && (
          <FieldRow>
            {(['start', 'end'] as const).map((name) => (
              <FormField key={name} control={control} name={name}>
                {({ value, onChange }) => (
                  <ShiftInstantField
                    label={t(`timeOff.absence.${name}`)}
                    dateLabel={t(`timeOff.absence.${name}Date`)}
                    isEnd={name === 'end'}
                    {...{ shift, value, onChange }}
                  />
                )}
              </FormField>
            ))}
          </FieldRow>
        )}
        {mutation.isIdle && <ErrorNotice error={preview.error} />}
      </Card>
      {preview.data && (
        <AbsenceSummary ptoTypeId={ptoTypeId} preview={preview.data} />
      )}
      <Card>
        <FormField control={control} name="note">
          {(field) => (
            <TextField
              isOptional
              label={t('common.fields.note')}
              hint={t('timeOff.absence.noteHint')}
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
