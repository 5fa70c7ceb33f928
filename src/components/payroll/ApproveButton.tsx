import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, MetaRow } from '@/components/common';
import { useApproveTimecard } from '@/hooks/resources/useTeamTimecards';
import { useProblemText } from '@/hooks/useProblemText';
import type {
  BlockedReason,
  PayTotals,
  TeamTimecard,
} from '@/services/api/schema';
import type { CalendarDate } from '@/utils/dates';

/** Whether the timecard waits for the signed-in approver, who can approve it or needs to know why not. */
export function awaitsApproval({
  status,
  allowedActions,
  blockedReason,
}: Pick<TeamTimecard, 'status' | 'allowedActions' | 'blockedReason'>): boolean {
  return (
    (status === 'pending' || status === 'changed') &&
    (allowedActions.includes('approve') || !!blockedReason)
  );
}

interface ApproveButtonProps {
  period: CalendarDate;
  memberId: string;
  /** The totals on screen. The server refuses the approval when they are out of date. */
  totals: PayTotals;
  blockedReason: BlockedReason | undefined;
  variant?: 'secondary';
}

export function ApproveButton({
  period,
  memberId,
  totals,
  blockedReason,
  variant,
}: ApproveButtonProps): ReactNode {
  const { t } = useTranslation();
  const { describeBlockedReason } = useProblemText();
  const approval = useApproveTimecard();
  const { regularMinutes, overtimeMinutes, timeOffMinutes } = totals;
  if (blockedReason)
    return <MetaRow icon="lock" text={describeBlockedReason(blockedReason)} />;
  return (
    <Button
      variant={variant}
      icon="check"
      label={t('common.requestActions.approve')}
      isLoading={approval.isPending}
      onPress={() =>
        approval.mutate({
          period,
          memberId,
          expectedTotals: { regularMinutes, overtimeMinutes, timeOffMinutes },
        })
      }
    />
  );
}
