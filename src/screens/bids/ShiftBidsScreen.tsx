import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RankedBidList } from '@/components/bids/RankedBidList';
import { Button, IconButton, QueryContent, Screen } from '@/components/common';
import { VacancyOutcome } from '@/components/vacancy/VacancyOutcome';
import { useCurrentMember } from '@/contexts/MemberContext';
import { useShift } from '@/hooks/resources/useShifts';
import type { ScreenProps } from '@/navigation/types';

export function ShiftBidsScreen({
  route,
  navigation,
}: ScreenProps<'ShiftBids'>): ReactNode {
  const { t } = useTranslation();
  const query = useShift(route.params.shiftId);
  const title = t('bids.review.title');
  const policyButton = useCurrentMember().role === 'admin' && (
    <IconButton
      icon="sliders"
      label={t('bids.policy.title')}
      onPress={() => navigation.navigate('RankingPolicy')}
    />
  );

  if (query.data?.allowedActions.includes('assign'))
    return (
      <Screen title={title} actions={policyButton}>
        <RankedBidList shift={query.data} />
      </Screen>
    );
  return (
    <Screen
      title={title}
      footer={
        query.data && (
          <Button label={t('common.done')} onPress={navigation.goBack} />
        )
      }
    >
      <QueryContent query={query}>
        {(shift) => <VacancyOutcome shift={shift} />}
      </QueryContent>
    </Screen>
  );
}
