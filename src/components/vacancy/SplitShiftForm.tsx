import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Field,
  FormField,
  FormScreen,
  Notice,
  SectionHeader,
  SegmentedControl,
  TimeZoneNote,
} from '@/components/common';
import { ShiftCard } from '@/components/shifts/ShiftCard';
import { useOrganization } from '@/contexts/MemberContext';
import { useServices } from '@/contexts/ServicesContext';
import { useSplitShift } from '@/hooks/useVacancy';
import type { Shift } from '@/services/api/schema';
import { PartStartField } from './PartStartField';
import {
  buildEvenStarts,
  buildParts,
  hasLength,
  type PartStart,
} from './shiftParts';

const partCounts = [2, 3, 4];

interface SplitShiftFormProps {
  shift: Shift;
  onSaved: (parts: Shift[]) => void;
}

export function SplitShiftForm({
  shift,
  onSaved,
}: SplitShiftFormProps): ReactNode {
  const { t } = useTranslation();
  const { timeZone } = useOrganization();
  const { createId } = useServices();
  const [newPartIds] = useState(() => partCounts.map(() => createId()));
  const mutation = useSplitShift(shift.id);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { starts: buildEvenStarts(shift, 2, timeZone) },
    mode: 'onChange',
  });
  const parts = buildParts(
    shift,
    useWatch({ control, name: 'starts' }),
    timeZone,
  );
  const accent = shift.status === 'open' ? 'violet' : 'blue';

  const validateStarts = (starts: PartStart[]): string | undefined =>
    buildParts(shift, starts, timeZone).every(hasLength)
      ? undefined
      : t('vacancy.errors.invalid_split');
  const submitParts = (): void =>
    mutation.mutate({
      newParts: parts
        .slice(1)
        .map(({ start }, index) => ({ id: newPartIds[index], start })),
    });

  return (
    <FormScreen
      title={t('vacancy.split.title')}
      submitLabel={t('vacancy.split.submit', { count: parts.length })}
      mutation={mutation}
      isDirty={formState.isDirty}
      onSubmit={handleSubmit(submitParts)}
      onSaved={() => onSaved(mutation.data?.items ?? [])}
    >
      <TimeZoneNote />
      <ShiftCard shift={shift} accent={accent} />
      <FormField control={control} name="starts" validate={validateStarts}>
        {({ value: starts, onChange, error }) => (
          <Card>
            <Field label={t('vacancy.split.partCount')}>
              <SegmentedControl
                options={partCounts.map((count) => ({
                  value: count,
                  label: String(count),
                }))}
                value={parts.length}
                onChange={(count) =>
                  onChange(buildEvenStarts(shift, count, timeZone))
                }
              />
            </Field>
            {starts.map((start, index) => (
              <PartStartField
                key={index}
                shift={shift}
                partNumber={index + 2}
                value={start}
                onChange={(newStart) =>
                  onChange(
                    starts.map((other) => (other === start ? newStart : other)),
                  )
                }
                error={
                  parts.slice(index, index + 2).every(hasLength)
                    ? undefined
                    : error
                }
              />
            ))}
          </Card>
        )}
      </FormField>
      {parts.every(hasLength) && (
        <>
          <SectionHeader title={t('vacancy.split.preview')} />
          {parts.map((part) => (
            <ShiftCard
              key={part.start}
              shift={{ ...shift, ...part }}
              accent={accent}
            />
          ))}
        </>
      )}
      {shift.assigneeName !== null && (
        <Notice
          text={t('vacancy.split.assigneeKept', { name: shift.assigneeName })}
        />
      )}
      {!!shift.bidCount && (
        <Notice
          tone="amber"
          text={t('vacancy.split.bidsClosed', { count: shift.bidCount })}
        />
      )}
    </FormScreen>
  );
}
