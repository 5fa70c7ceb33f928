import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, QueryContent, Screen } from '@/components/common';
import { PayRuleCard } from '@/components/payroll/PayRuleCard';
import { usePayRules } from '@/hooks/resources/usePayRules';
import type { ScreenProps } from '@/navigation/types';

export function PayRulesScreen({
  navigation,
}: ScreenProps<'PayRules'>): ReactNode {
  const { t } = useTranslation();
  const query = usePayRules();
  return (
    <Screen
      title={t('payroll.rules.title')}
      footer={
        <Button
          icon="plus"
          label={t('payroll.rules.new')}
          onPress={() => navigation.navigate('PayRuleForm')}
        />
      }
    >
      <QueryContent
        query={query}
        skeleton={{ blockHeights: [180, 180], rowCount: 0 }}
      >
        {(rules) => (
          <>
            {rules.map((rule) => (
              <PayRuleCard
                key={rule.id}
                rule={rule}
                onPress={() =>
                  navigation.navigate('PayRule', { ruleId: rule.id })
                }
              />
            ))}
            <Notice
              text={t(
                rules.length === 1
                  ? 'payroll.rules.onlyDefault'
                  : 'payroll.rules.defaultHint',
              )}
            />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
