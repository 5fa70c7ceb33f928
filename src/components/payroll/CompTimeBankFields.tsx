import type { ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Card,
  FormField,
  SelectField,
  SwitchRow,
  TextField,
  toRecordOptions,
} from '@/components/common';
import { useOrganization } from '@/contexts/MemberContext';
import type { PayRuleLimits } from '@/services/api/schema';
import { getMaxCapHours, type PayRuleValues } from './payRuleValues';

export function CompTimeBankFields({
  control,
  limits,
}: {
  control: Control<PayRuleValues>;
  limits: PayRuleLimits;
}): ReactNode {
  const { t } = useTranslation();
  const { ptoTypes, isPublicAgency } = useOrganization();
  const [kind, hasCompTime, isPublicSafety] = useWatch({
    control,
    name: ['kind', 'hasCompTime', 'isPublicSafety'],
  });
  const maxHours = getMaxCapHours(limits, isPublicSafety);
  const hourTypes = ptoTypes.filter(({ unit }) => unit === 'hours');

  function validateCap(text: string): string | undefined {
    const isValid =
      text === '' || (/^[1-9]\d*$/.test(text) && Number(text) <= maxHours);
    return isValid ? undefined : t('payroll.form.capError', { maxHours });
  }

  if (!isPublicAgency || kind === 'exempt') return null;
  return (
    <Card>
      <FormField control={control} name="hasCompTime">
        {({ value, onChange }) => (
          <SwitchRow
            isCompact
            title={t('payroll.form.compTime')}
            subtitle={t('payroll.form.compTimeHint')}
            value={value}
            onChange={onChange}
          />
        )}
      </FormField>
      {hasCompTime && (
        <>
          <FormField control={control} name="ptoTypeId" isRequired>
            {(field) => (
              <SelectField
                label={t('payroll.form.bank')}
                icon="archive"
                options={toRecordOptions(hourTypes, [field.value])}
                {...field}
              />
            )}
          </FormField>
          <FormField control={control} name="isPublicSafety">
            {({ value, onChange }) => (
              <SwitchRow
                isCompact
                title={t('payroll.form.publicSafety')}
                subtitle={t('payroll.form.publicSafetyHint')}
                value={value}
                onChange={onChange}
              />
            )}
          </FormField>
          <FormField control={control} name="capHours" validate={validateCap}>
            {(field) => (
              <TextField
                isOptional
                label={t('payroll.form.cap')}
                hint={t('payroll.form.capHint', { maxHours })}
                placeholder={String(maxHours)}
                keyboardType="number-pad"
                maxLength={3}
                {...field}
              />
            )}
          </FormField>
        </>
      )}
    </Card>
  );
}
