import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ConfirmSheet,
  IconButton,
  QueryList,
  Screen,
  SectionHeader,
} from '@/components/common';
import { AccrualMemberRow } from '@/components/timeOff/AccrualMemberRow';
import { AccrualPolicyCard } from '@/components/timeOff/AccrualPolicyCard';
import {
  useAccrualMembers,
  useAccrualPolicy,
  useDeleteAccrualPolicy,
} from '@/hooks/resources/useAccrualPolicies';
import type { ScreenProps } from '@/navigation/types';

export function AccrualPolicyScreen({
  route,
  navigation,
}: ScreenProps<'AccrualPolicy'>): ReactNode {
  const { t } = useTranslation();
  const { policyId } = route.params;
  const policyQuery = useAccrualPolicy(policyId);
  const members = useAccrualMembers(policyId);
  const deletion = useDeleteAccrualPolicy(policyId);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const policy = policyQuery.data;

  return (
    <Screen
      title={t('timeOff.accrual.policy')}
      actions={
        policy && (
          <>
            <IconButton
              icon="edit-2"
              label={t('timeOff.accrual.edit')}
              onPress={() =>
                navigation.navigate('AccrualPolicyForm', { policy })
              }
            />
            <IconButton
              icon="trash-2"
              label={t('timeOff.accrual.delete')}
              onPress={() => setIsConfirmingDeletion(true)}
            />
          </>
        )
      }
      footer={
        policy && (
          <Button
            icon="user-plus"
            label={t('timeOff.accrual.assign')}
            onPress={() => navigation.navigate('AccrualAssignment', { policy })}
          />
        )
      }
    >
      <QueryList
        query={policy ? members : policyQuery}
        items={members.data}
        getKey={({ id }) => id}
        gap={8}
        header={
          policy && (
            <>
              <AccrualPolicyCard policy={policy} />
              <SectionHeader title={t('timeOff.accrual.members')} />
            </>
          )
        }
        renderItem={(member) =>
          policy && (
            <AccrualMemberRow key={member.id} policy={policy} member={member} />
          )
        }
        empty={{
          icon: 'users',
          title: t('timeOff.accrual.noMembers'),
          message: t('timeOff.accrual.noMembersHint'),
        }}
      />
      {isConfirmingDeletion && (
        <ConfirmSheet
          isDestructive
          title={t('timeOff.accrual.deleteTitle')}
          message={t('timeOff.accrual.deleteMessage')}
          confirmLabel={t('timeOff.accrual.delete')}
          mutation={deletion}
          onConfirm={() =>
            deletion.mutate(undefined, { onSuccess: navigation.goBack })
          }
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </Screen>
  );
}
