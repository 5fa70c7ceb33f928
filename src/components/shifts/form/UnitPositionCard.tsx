import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Card,
  FieldRow,
  FormField,
  SelectField,
  toRecordOptions,
} from '@/components/common';
import { useOrganization } from '@/contexts/MemberContext';
import type { ShiftFormValues } from './shiftFormValues';

export function UnitPositionCard({
  control,
}: {
  control: Control<ShiftFormValues>;
}): ReactNode {
  const { t } = useTranslation();
  const { units, positions } = useOrganization();
  return (
    <Card>
      <FieldRow>
        <FormField control={control} name="unitId" isRequired>
          {(field) => (
            <SelectField
              label={t('common.fields.unit')}
              options={toRecordOptions(units, [field.value])}
              {...field}
            />
          )}
        </FormField>
        <FormField control={control} name="positionId" isRequired>
          {(field) => (
            <SelectField
              label={t('common.fields.position')}
              options={toRecordOptions(positions, [field.value])}
              {...field}
            />
          )}
        </FormField>
      </FieldRow>
    </Card>
  );
}
