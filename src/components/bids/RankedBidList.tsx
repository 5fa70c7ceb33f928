import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  type ButtonProps,
  Divider,
  QueryList,
  TimeZoneNote,
} from '@/components/common';
import { ShiftCard } from '@/components/shifts/ShiftCard';
import { useShiftBids } from '@/hooks/resources/useBids';
import type { Shift } from '@/services/api/schema';
import { BiddingSummary } from './BiddingSummary';
import { RankCriterionRow } from './RankCriterionRow';
import { RankedBidCard } from './RankedBidCard';

export function RankedBidList({ shift }: { shift: Shift }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useShiftBids(shift.id);
  const fillAction: ButtonProps = {
    label: t('bids.review.showCandidates'),
    icon: 'users',
    onPress: () =>
      navigation.navigate(
        'FillVacancy',
        { shiftId: shift.id },
        { pop: true, merge: true },
      ),
  };

  const header = (
    <>
      <TimeZoneNote />
      <ShiftCard shift={shift} accent="violet">
        <Divider />
        <BiddingSummary shift={shift} />
        <RankCriterionRow />
      </ShiftCard>
    </>
  );

  return (
    <QueryList
      query={query}
      items={query.data}
      getKey={(bid) => bid.id}
      renderItem={(bid) => <RankedBidCard bid={bid} />}
      header={header}
      footer={!!query.data?.length && <Button variant="link" {...fillAction} />}
      empty={{
        icon: 'inbox',
        tone: 'violet',
        title: t('bids.review.emptyTitle'),
        message: t('bids.review.emptyMessage'),
        action: fillAction,
      }}
    />
  );
}
