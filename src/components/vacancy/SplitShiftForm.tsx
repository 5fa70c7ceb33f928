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
import { ShiftInstantField } from '@/components/shifts/ShiftInstantField';
import { useServices } from '@/contexts/ServicesContext';
import { useSplitShift } from '@/hooks/resources/useVacancy';
import type { Shift } from '@/services/api/schema';
import { buildEvenStarts, buildParts } from './shiftParts';

const partCounts = [2, 3, 4];

interface SplitShiftFormProps {
  initialShift: Shift;
  onSaved: (parts: Shift[]) => void;
}

export function SplitShiftForm({
  initialShift,
  onSaved,
}: SplitShiftFormProps): ReactNode {
  const { t } = useTranslation();
  // The split shortens the shift, and a retry after a lost response must send the same parts.
  const [shift] = useState(initialShift);
  const { createId } = useServices();
  const [newPartIds] = useState(() => partCounts.map(() => createId()));
  const mutation = useSplitShift(shift.id);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { starts: buildEvenStarts(shift, 2) },
    mode: 'onChange',
  });
  const starts = useWatch({ control, name: 'starts' });
  const parts = buildParts(shift, starts);
  const partCount = starts.length + 1;
  const accent = shift.status === 'open' ? 'violet' : 'blue';

  const validateStarts = (newStarts: string[]): string | undefined =>
    buildParts(shift, newStarts)
      ? undefined
      : t('vacancy.errors.invalid_split');
  const submitParts = (): void =>
    mutation.mutate({
      newParts: starts.map((start, index) => ({
        id: newPartIds[index],
        start,
      })),
    });

  return (
    <FormScreen
      title={t('vacancy.split.title')}
      submitLabel={t('vacancy.split.submit', { count: partCount })}
      mutation={mutation}
      control={control}
      isDirty={formState.isDirty}
      onSubmit={handleSubmit(submitParts)}
      onSaved={() => onSaved(mutation.data?.items ?? [])}
    >
      <TimeZoneNote />
      <ShiftCard shift={shift} accent={accent} />
      <FormField control={control} name="starts" validate={validateStarts}>
        {({ onChange, error }) => (
          <Card>
            <Field label={t('vacancy.split.partCount')}>
              <SegmentedControl
                options={partCounts.map((count) => ({
                  value: count,
                  label: String(count),
                }))}
                value={partCount}
                onChange={(count) => onChange(buildEvenStarts(shift, count))}
              />
            </Field>
            {starts.map((start, index) => (
              <ShiftInstantField
                key={index}
                label={t('vacancy.split.partStart', { number: index + 2 })}
                dateLabel={t('vacancy.split.partDate', { number: index + 2 })}
                shift={shift}
                value={start}
                onChange={(newStart) =>
                  onChange(
                    starts.map((other, otherIndex) =>
                      otherIndex === index ? newStart : other,
                    ),
                  )
                }
              />
            ))}
            {!!error && <Notice tone="red" text={error} />}
          </Card>
        )}
      </FormField>
      {parts && (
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
