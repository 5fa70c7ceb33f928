import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  IconTile,
  ListGroup,
  ListRow,
  QueryList,
  Screen,
  SearchField,
  useNoResultsState,
} from '@/components/common';
import { MemberBalancesCard } from '@/components/timeOff/MemberBalancesCard';
import { NoPtoTypesState } from '@/components/timeOff/NoPtoTypesState';
import { useOrganization } from '@/contexts/MemberContext';
import { useMemberBalances } from '@/hooks/resources/usePto';
import { useSearch } from '@/hooks/useSearch';
import type { ScreenProps } from '@/navigation/types';

export function PtoBalancesScreen({
  navigation,
}: ScreenProps<'PtoBalances'>): ReactNode {
  const { t } = useTranslation();
  const search = useSearch();
  const members = useMemberBalances(search.term);
  const noResultsState = useNoResultsState();
  const hasPtoTypes = useOrganization().ptoTypes.length > 0;

  return (
    <Screen title={t('timeOff.balances')}>
      {hasPtoTypes ? (
        <QueryList
          query={members}
          items={members.data}
          getKey={({ memberId }) => memberId}
          header={
            <>
              <ListGroup>
                <ListRow
                  leading={<IconTile icon="trending-up" tone="green" />}
                  title={t('timeOff.accrual.title')}
                  subtitle={t('timeOff.accrual.subtitle')}
                  onPress={() => navigation.navigate('AccrualPolicies')}
                />
              </ListGroup>
              <SearchField label={t('common.search')} {...search.field} />
            </>
          }
          renderItem={(member) => (
            <MemberBalancesCard
              member={member}
              onPress={() =>
                navigation.navigate('TimeOff', { memberId: member.memberId })
              }
            />
          )}
          empty={noResultsState}
        />
      ) : (
        <NoPtoTypesState />
      )}
    </Screen>
  );
}
