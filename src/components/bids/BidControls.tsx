import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, MetaRow, Notice } from '@/components/common';
import { useCurrentMember } from '@/contexts/MemberContext';
import { useProblemText } from '@/hooks/useProblemText';
import type { Shift } from '@/services/api/schema';
import { BidActions } from './BidActions';
import { BiddingSummary } from './BiddingSummary';
import { BidSheet } from './BidSheet';

interface BidControlsProps {
  shift: Shift;
  /** For a list: Withdraw replaces the disabled Bid button instead of following it. */
  isCompact?: boolean;
}

/** The state of bidding on an open shift, with Bid or Withdraw. Renders nothing for another status. */
export function BidControls({ shift, isCompact }: BidControlsProps): ReactNode {
  const { t } = useTranslation();
  const { displayName } = useCurrentMember();
  const { describeBlockedReason } = useProblemText();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [note, setNote] = useState('');
  if (shift.status !== 'open') return null;

  const { myBid, blockedReason, allowedActions } = shift;
  const canWithdraw = allowedActions.includes('withdraw_bid');
  const isUnqualifiedApprover =
    allowedActions.includes('assign') &&
    blockedReason?.code === 'position_not_held';
  const showsBidButton = !isUnqualifiedApprover && !(isCompact && canWithdraw);
  return (
    <Column>
      <BiddingSummary shift={shift} />
      {myBid?.rank !== undefined && (
        <MetaRow
          icon="bar-chart-2"
          text={t('bids.ownRank', { rank: myBid.rank, total: shift.bidCount })}
        />
      )}
      {showsBidButton && blockedReason && (
        <Notice
          tone="gray"
          icon={canWithdraw ? 'check-circle' : 'slash'}
          text={describeBlockedReason(blockedReason)}
        />
      )}
      {showsBidButton && (
        <Button
          label={t('bids.bid')}
          isDisabled={!allowedActions.includes('bid')}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {myBid && canWithdraw && (
        <BidActions
          bid={{
            id: myBid.id,
            memberName: displayName,
            shift,
            allowedActions: ['withdraw'],
          }}
        />
      )}
      {isSheetOpen && (
        <BidSheet
          shift={shift}
          note={note}
          onChangeNote={setNote}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Column>
  );
}
