import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Field,
  FormField,
  FormScreen,
  Notice,
  SegmentedControl,
  SelectField,
  TextField,
} from '@/components/common';
import { useOrganization } from '@/contexts/MemberContext';
import { useSavePayRule } from '@/hooks/resources/usePayRules';
import { useNewRecordId } from '@/hooks/useNewRecordId';
import { useToday } from '@/hooks/useNow';
import type {
  HoursSource,
  PayRule,
  PayRuleLimits,
} from '@/services/api/schema';
import { findPayPeriod } from '@/utils/payPeriod';
import { CompTimeBankFields } from './CompTimeBankFields';
import {
  buildEmptyRuleValues,
  toRuleInput,
  toRuleValues,
} from './payRuleValues';
import { WorkPeriodFields } from './WorkPeriodFields';

const hoursSources: HoursSource[] = ['punches', 'schedule'];

interface PayRuleFormProps {
  title: string;
  rule: PayRule | undefined;
  limits: PayRuleLimits;
  onCreated: (ruleId: string) => void;
}

export function PayRuleForm({
  title,
  rule,
  limits,
  onCreated,
}: PayRuleFormProps): ReactNode {
  const { t } = useTranslation();
  const { startDate } = findPayPeriod(useOrganization(), useToday());
  const newRuleId = useNewRecordId();
  const saving = useSavePayRule(rule?.id);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: rule ? toRuleValues(rule) : buildEmptyRuleValues(startDate),
  });
  const kindOptions = [
    ...new Set(limits.thresholds.map(({ kind }) => kind)),
  ].map((kind) => ({
    value: kind,
    label: t(`payroll.kinds.${kind}`),
    description: t(`payroll.kindHints.${kind}`),
  }));

  return (
    <FormScreen
      title={title}
      subtitle={rule?.isDefault ? t('payroll.rules.defaultName') : undefined}
      submitLabel={t('common.save')}
      mutation={saving}
      control={control}
      isDirty={formState.isDirty}
      onSubmit={handleSubmit((values) =>
        saving.mutate({
          ...toRuleInput(values, limits),
          id: rule?.id ?? newRuleId,
        }),
      )}
      onSaved={rule ? undefined : () => onCreated(newRuleId)}
    >
      {rule && <Notice tone="amber" text={t('payroll.form.editNotice')} />}
      <Card>
        {!rule?.isDefault && (
          <FormField control={control} name="name" isRequired>
            {(field) => (
              <TextField
                label={t('common.fields.name')}
                placeholder={t('payroll.form.namePlaceholder')}
                maxLength={80}
                {...field}
              />
            )}
          </FormField>
        )}
        <FormField control={control} name="kind">
          {(field) => (
            <SelectField
              label={t('payroll.form.kind')}
              hint={t(`payroll.kindHints.${field.value}`)}
              options={kindOptions}
              {...field}
            />
          )}
        </FormField>
      </Card>
      <WorkPeriodFields control={control} limits={limits} />
      <Card>
        <FormField control={control} name="hoursSource">
          {({ value, onChange }) => (
            <Field
              label={t('payroll.form.source')}
              hint={t(`payroll.form.sourceHints.${value}`)}
            >
              <SegmentedControl
                options={hoursSources.map((source) => ({
                  value: source,
                  label: t(`payroll.sources.${source}`),
                }))}
                value={value}
                onChange={onChange}
              />
            </Field>
          )}
        </FormField>
      </Card>
      <CompTimeBankFields control={control} limits={limits} />
    </FormScreen>
  );
}
