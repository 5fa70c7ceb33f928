import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Card,
  Field,
  FormField,
  ListRow,
  Notice,
  SwitchRow,
} from '@/components/common';
import type { CreditRule } from '@/services/api/schema';
import type { SettingsValues } from './settingsValues';

const creditRules: CreditRule[] = ['assignee', 'first_scheduled'];
const ruleFieldNames = ['swapCreditRule', 'coverCreditRule'] as const;

export function SwapCreditFields(): ReactNode {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<SettingsValues>();
  const isPublicAgency = useWatch({ control, name: 'settings.isPublicAgency' });

  function setPublicAgency(value: boolean): void {
    setValue('settings.isPublicAgency', value, { shouldDirty: true });
    if (!value)
      ruleFieldNames.forEach((name) =>
        setValue(`settings.${name}`, 'assignee', { shouldDirty: true }),
      );
  }

  return (
    <>
      <Card>
        <SwitchRow
          isCompact
          title={t('organization.swapCredit.publicAgency')}
          subtitle={t('organization.swapCredit.publicAgencyHint')}
          value={isPublicAgency}
          onChange={setPublicAgency}
        />
      </Card>
      {isPublicAgency &&
        ruleFieldNames.map((name) => (
          <FormField key={name} control={control} name={`settings.${name}`}>
            {(field) => (
              <CreditRuleCard
                label={t(`organization.swapCredit.${name}`)}
                {...field}
              />
            )}
          </FormField>
        ))}
      <Notice
        text={t(
          isPublicAgency
            ? 'organization.swapCredit.publicNotice'
            : 'organization.swapCredit.privateNotice',
        )}
      />
    </>
  );
}

interface CreditRuleCardProps {
  label: string;
  value: CreditRule;
  onChange: (rule: CreditRule) => void;
}

function CreditRuleCard({
  label,
  value,
  onChange,
}: CreditRuleCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <Field label={label}>
        <View role="radiogroup" aria-label={label}>
          {creditRules.map((rule) => (
            <ListRow
              key={rule}
              title={t(`organization.swapCredit.rules.${rule}`)}
              selection={{ role: 'radio', isSelected: rule === value }}
              onPress={() => onChange(rule)}
            />
          ))}
        </View>
      </Field>
    </Card>
  );
}
