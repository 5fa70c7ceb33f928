import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmSheet } from '@/components/common';
import { useApproveCleanTimecards } from '@/hooks/resources/useTeamTimecards';
import type { CalendarDate } from '@/utils/dates';

export function ApproveCleanButton({
  period,
  count,
}: {
  period: CalendarDate;
  count: number;
}): ReactNode {
  const { t } = useTranslation();
  const approval = useApproveCleanTimecards(period);
  const [isConfirming, setIsConfirming] = useState(false);
  const closeSheet = (): void => setIsConfirming(false);
  return (
    <>
      <Button
        icon="check-circle"
        label={t('payroll.team.approveClean', { count })}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('payroll.team.approveCleanTitle', { count })}
          message={t('payroll.team.approveCleanMessage')}
          confirmLabel={t('common.requestActions.approve')}
          mutation={approval}
          onConfirm={() =>
            approval.mutate(undefined, { onSuccess: closeSheet })
          }
          onClose={closeSheet}
        />
      )}
    </>
  );
}
