import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BiddingSummary } from '@/components/bids/BiddingSummary';
import { Button, ButtonRow, Divider, MetaRow } from '@/components/common';
import { ShiftCard } from '@/components/shifts/ShiftCard';
import type { Shift } from '@/services/api/schema';

/** An open shift with the state of its bidding, and the ways to its bids and to splitting it. */
export function VacancySummary({ shift }: { shift: Shift }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shiftId = shift.id;
  return (
    <ShiftCard shift={shift} accent="violet">
      <Divider />
      <MetaRow icon="radio" color="violet" text={t('vacancy.posted')} />
      <BiddingSummary shift={shift} />
      <ButtonRow>
        {!!shift.bidCount && (
          <Button
            variant="secondary"
            label={t('bids.reviewBids')}
            onPress={() => navigation.navigate('ShiftBids', { shiftId })}
          />
        )}
        {shift.allowedActions.includes('split') && (
          <Button
            variant="secondary"
            icon="scissors"
            label={t('vacancy.split.action')}
            onPress={() => navigation.navigate('SplitShift', { shiftId })}
          />
        )}
      </ButtonRow>
    </ShiftCard>
  );
}
