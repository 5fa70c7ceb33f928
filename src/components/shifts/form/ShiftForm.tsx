import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ReasonField } from '@/components/audit/ReasonField';
import {
  AppText,
  Card,
  ErrorNotice,
  FormField,
  type FormMutation,
  FormScreen,
  Notice,
  SegmentedControl,
  TextField,
} from '@/components/common';
import { useOrganization } from '@/contexts/MemberContext';
import { useShowToast } from '@/contexts/ToastContext';
import { useShiftSeriesPreview } from '@/hooks/resources/useShiftEditing';
import type { Shift, ShiftSeriesPreview } from '@/services/api/schema';
import { AssigneeCard } from './AssigneeCard';
import { BiddingCard } from './BiddingCard';
import { RepetitionCard } from './RepetitionCard';
import {
  isForBids,
  type ShiftFormValues,
  toSeriesInput,
} from './shiftFormValues';
import { ShiftTimesCard } from './ShiftTimesCard';
import { UnitPositionCard } from './UnitPositionCard';

interface ShiftFormProps {
  /** The shift that is being edited. */
  shift?: Shift;
  initialValues: ShiftFormValues;
  mutation: FormMutation;
  onSubmit: (
    values: ShiftFormValues,
    preview: ShiftSeriesPreview | undefined,
  ) => void;
}

export function ShiftForm({
  shift,
  initialValues,
  mutation,
  onSubmit,
}: ShiftFormProps): ReactNode {
  const { t } = useTranslation();
  const { timeZone } = useOrganization();
  const showToast = useShowToast();
  const { control, handleSubmit, setValue, formState } = useForm({
    defaultValues: initialValues,
  });
  const values = useWatch({ control }) as ShiftFormValues;
  // As a draft the input is valid without an assignee. Notes do not affect the preview.
  const preview = useShiftSeriesPreview(
    toSeriesInput(
      {
        ...values,
        status: values.status === 'open' ? 'open' : 'draft',
        notes: '',
      },
      timeZone,
      shift?.id,
    ),
    !mutation.isSuccess,
  );
  const statuses: ShiftFormValues['status'][] =
    !shift || shift.status === 'draft'
      ? ['published', 'open', 'draft']
      : ['published', 'open'];

  return (
    <FormScreen
      title={t(shift ? 'schedule.actions.edit' : 'schedule.form.newTitle')}
      submitLabel={
        shift
          ? t('schedule.form.saveChanges')
          : t(`schedule.form.submit.${values.status}`, {
              count: preview.data?.shiftCount || 1,
            })
      }
      mutation={mutation}
      control={control}
      isDirty={formState.isDirty}
      onSubmit={handleSubmit(
        (submitted) => onSubmit(submitted, preview.data),
        () => showToast('failure', t('schedule.form.incomplete')),
      )}
    >
      <FormField control={control} name="status">
        {({ value, onChange }) => (
          <SegmentedControl
            options={statuses.map((status) => ({
              value: status,
              label: t(`schedule.form.statuses.${status}`),
            }))}
            value={value}
            onChange={onChange}
          />
        )}
      </FormField>
      <AppText variant="small" color="secondaryText" align="center">
        {t(`schedule.form.statusHints.${values.status}`)}
      </AppText>
      {shift?.pendingSwap && (
        <Notice tone="amber" text={t('schedule.form.pendingSwapWarning')} />
      )}
      {!!shift?.bidCount && (
        <Notice tone="amber" text={t('schedule.form.bidsWarning')} />
      )}
      <UnitPositionCard control={control} />
      <ShiftTimesCard control={control} values={values} />
      {values.status !== 'open' && (
        <AssigneeCard
          control={control}
          values={values}
          shiftId={shift?.id}
          preview={preview.data}
        />
      )}
      {isForBids(values) && (
        <BiddingCard control={control} values={values} hasCount={!shift} />
      )}
      {!shift && (
        <RepetitionCard
          control={control}
          values={values}
          setValue={setValue}
          preview={preview.data}
        />
      )}
      {!mutation.error && <ErrorNotice error={preview.error} />}
      <Card>
        <FormField control={control} name="notes">
          {(field) => (
            <TextField
              isOptional
              multiline
              label={t('common.fields.notes')}
              placeholder={t('schedule.form.notesPlaceholder')}
              maxLength={2000}
              {...field}
            />
          )}
        </FormField>
      </Card>
      {shift && (
        <Card>
          <FormField control={control} name="reason">
            {(field) => <ReasonField {...field} />}
          </FormField>
        </Card>
      )}
    </FormScreen>
  );
}
