import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  ConfirmSheet,
  IconButton,
  ListGroup,
  ListRow,
} from '@/components/common';
import { useUnassignAccrualMember } from '@/hooks/resources/useAccrualPolicies';
import { usePtoType } from '@/hooks/usePtoTypes';
import type { AccrualMember, AccrualPolicy } from '@/services/api/schema';
import { joinDetails } from '@/utils/text';

export function AccrualMemberRow({
  policy,
  member,
}: {
  policy: AccrualPolicy;
  member: AccrualMember;
}): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = usePtoType(policy.ptoTypeId);
  const unassignment = useUnassignAccrualMember(policy.id, member.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const closeSheet = (): void => setIsConfirming(false);
  const name = member.displayName;

  return (
    <ListGroup>
      <>
        <ListRow
          leading={<Avatar name={name} />}
          title={name}
          subtitle={joinDetails(
            member.serviceYears === null
              ? t('timeOff.accrual.noHireDate')
              : t('timeOff.accrual.serviceYears', {
                  count: member.serviceYears,
                }),
            formatAmount(member.amount),
          )}
          trailing={
            <IconButton
              icon="user-minus"
              label={t('timeOff.accrual.unassign', { name })}
              onPress={() => setIsConfirming(true)}
            />
          }
        />
        {isConfirming && (
          <ConfirmSheet
            isDestructive
            title={t('timeOff.accrual.unassignTitle', { name })}
            message={t('timeOff.accrual.unassignMessage')}
            confirmLabel={t('common.remove')}
            mutation={unassignment}
            onConfirm={() =>
              unassignment.mutate(undefined, { onSuccess: closeSheet })
            }
            onClose={closeSheet}
          />
        )}
      </>
    </ListGroup>
  );
}
