import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormFallbackScreen } from '@/components/common';
import { PayRuleForm } from '@/components/payroll/PayRuleForm';
import { usePayRuleLimits } from '@/hooks/resources/usePayRules';
import type { ScreenProps } from '@/navigation/types';

export function PayRuleFormScreen({
  navigation,
  route: { params },
}: ScreenProps<'PayRuleForm'>): ReactNode {
  const { t } = useTranslation();
  const limits = usePayRuleLimits();
  const title = t(params ? 'payroll.rules.edit' : 'payroll.rules.new');

  if (!limits.data) return <FormFallbackScreen title={title} query={limits} />;
  return (
    <PayRuleForm
      title={title}
      rule={params?.rule}
      limits={limits.data}
      onCreated={(ruleId) => navigation.replace('PayRule', { ruleId })}
    />
  );
}
