import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, Divider } from '@/components/common';
import { getStatusBadge } from '@/components/requests/RequestStatusBadge';
import { ShiftCard } from '@/components/shifts/ShiftCard';
import type { Shift } from '@/services/api/schema';
import { BidControls } from './BidControls';
import { BiddingSummary } from './BiddingSummary';

export const OpenShiftCard = memo(function OpenShiftCard({
  shift,
}: {
  shift: Shift;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: shiftId, myBid, allowedActions } = shift;
  const hasOwnBid = myBid && myBid.status !== 'withdrawn';
  const canAssign = allowedActions.includes('assign');
  const isOnlyApprover =
    canAssign && !hasOwnBid && !allowedActions.includes('bid');

  return (
    <ShiftCard
      shift={shift}
      accent="violet"
      badge={hasOwnBid ? getStatusBadge(t, myBid.status) : undefined}
      onPress={() => navigation.navigate('ShiftDetail', { shiftId })}
    >
      <Divider />
      {isOnlyApprover ? (
        <BiddingSummary shift={shift} />
      ) : (
        <BidControls key={shiftId} shift={shift} isCompact />
      )}
      {canAssign && (
        <ButtonRow>
          {!!shift.bidCount && (
            <Button
              variant="secondary"
              label={t('bids.reviewBids')}
              onPress={() => navigation.navigate('ShiftBids', { shiftId })}
            />
          )}
          <Button
            variant="secondary"
            label={t('vacancy.fill')}
            onPress={() => navigation.navigate('FillVacancy', { shiftId })}
          />
        </ButtonRow>
      )}
    </ShiftCard>
  );
});
