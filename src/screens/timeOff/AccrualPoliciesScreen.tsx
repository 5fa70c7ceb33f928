import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, QueryList, Screen } from '@/components/common';
import { AccrualPolicyCard } from '@/components/timeOff/AccrualPolicyCard';
import { useAccrualPolicies } from '@/hooks/resources/useAccrualPolicies';
import type { ScreenProps } from '@/navigation/types';

export function AccrualPoliciesScreen({
  navigation,
}: ScreenProps<'AccrualPolicies'>): ReactNode {
  const { t } = useTranslation();
  const policies = useAccrualPolicies();
  return (
    <Screen
      title={t('timeOff.accrual.title')}
      footer={
        <Button
          icon="plus"
          label={t('timeOff.accrual.new')}
          onPress={() => navigation.navigate('AccrualPolicyForm')}
        />
      }
    >
      <QueryList
        query={policies}
        items={policies.data}
        getKey={({ id }) => id}
        renderItem={(policy) => (
          <AccrualPolicyCard
            policy={policy}
            onPress={() =>
              navigation.navigate('AccrualPolicy', { policyId: policy.id })
            }
          />
        )}
        empty={{
          icon: 'trending-up',
          tone: 'green',
          title: t('timeOff.accrual.empty'),
          message: t('timeOff.accrual.emptyHint'),
        }}
      />
    </Screen>
  );
}
