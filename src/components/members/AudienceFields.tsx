import type { ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Field,
  FormField,
  MultiSelectField,
  SegmentedControl,
  toRecordOptions,
} from '@/components/common';
import { useOrganization } from '@/contexts/MemberContext';
import { audienceKinds, type AudienceValues } from './audienceValues';
import { MemberPickerField } from './MemberPicker';

interface AudienceFieldsProps<Values extends AudienceValues> {
  control: Control<Values>;
  label: string;
  hint?: string;
}

/** Selects everyone, units or people. */
export function AudienceFields<Values extends AudienceValues>({
  control: formControl,
  label,
  hint,
}: AudienceFieldsProps<Values>): ReactNode {
  const { t } = useTranslation();
  const { units } = useOrganization();
  // Control is invariant in its values, and field paths do not resolve for a type parameter.
  const control = formControl as unknown as Control<AudienceValues>;
  const audienceKind = useWatch({ control, name: 'audienceKind' });
  const kindOptions = audienceKinds.map((kind) => ({
    value: kind,
    label: t(`members.audienceKinds.${kind}`),
  }));

  return (
    <>
      <FormField control={control} name="audienceKind">
        {({ value, onChange }) => (
          <Field label={label} hint={hint}>
            <SegmentedControl
              options={kindOptions}
              value={value}
              onChange={onChange}
            />
          </Field>
        )}
      </FormField>
      {audienceKind === 'units' && (
        <FormField control={control} name="unitIds" isRequired>
          {(field) => (
            <MultiSelectField
              label={t('members.audienceKinds.units')}
              icon="map-pin"
              options={toRecordOptions(units, field.value)}
              {...field}
            />
          )}
        </FormField>
      )}
      {audienceKind === 'members' && (
        <FormField control={control} name="members" isRequired>
          {(field) => (
            <MemberPickerField
              isMultiple
              label={t('members.audienceKinds.members')}
              {...field}
            />
          )}
        </FormField>
      )}
    </>
  );
}
