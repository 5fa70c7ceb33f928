import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RequestActions } from '@/components/requests/RequestActions';
import { useBidAction } from '@/hooks/resources/useBids';
import type { Bid } from '@/services/api/schema';
import { AwardSheet } from './AwardSheet';

interface BidActionsProps {
  bid: Pick<
    Bid,
    | 'id'
    | 'memberName'
    | 'shift'
    | 'allowedActions'
    | 'isOutOfOrder'
    | 'warnings'
  >;
}

/** A bid's allowed actions. An award that passes over a higher-ranked bidder asks for a reason first. */
export function BidActions({ bid }: BidActionsProps): ReactNode {
  const { t } = useTranslation();
  const mutation = useBidAction(bid.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);
  const startAction: typeof mutation.mutate = (decision, options) =>
    decision.action === 'award' && bid.isOutOfOrder
      ? setIsSheetOpen(true)
      : mutation.mutate(decision, options);

  return (
    <>
      <RequestActions
        actions={bid.allowedActions}
        mutation={{ ...mutation, mutate: startAction }}
        consequences={{
          reject: t('bids.consequences.reject', { name: bid.memberName }),
          withdraw: t('bids.consequences.withdraw'),
        }}
      />
      {isSheetOpen && (
        <AwardSheet
          title={t('bids.awardTitle', { name: bid.memberName })}
          message={t('bids.awardMessage')}
          confirmLabel={t('common.requestActions.award')}
          shift={bid.shift}
          warnings={bid.warnings}
          outOfOrderText={t('vacancy.volunteer.outOfOrder')}
          mutation={mutation}
          onConfirm={(reason) =>
            mutation.mutate(
              { action: 'award', reason },
              { onSuccess: closeSheet },
            )
          }
          onClose={closeSheet}
        />
      )}
    </>
  );
}
