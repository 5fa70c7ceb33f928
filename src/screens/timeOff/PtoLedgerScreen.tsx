import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, QueryList, Screen, SectionHeader } from '@/components/common';
import { BalanceCard } from '@/components/timeOff/BalanceCard';
import { LedgerEntryRow } from '@/components/timeOff/LedgerEntryRow';
import { useCurrentMember } from '@/contexts/MemberContext';
import { usePto, usePtoLedger } from '@/hooks/resources/usePto';
import type { ScreenProps } from '@/navigation/types';

export function PtoLedgerScreen({
  route,
  navigation,
}: ScreenProps<'PtoLedger'>): ReactNode {
  const { t } = useTranslation();
  const { memberId, ptoTypeId } = route.params;
  const isAdmin = useCurrentMember().role === 'admin';
  const entries = usePtoLedger({ memberId, ptoTypeId });
  const overview = usePto(memberId).data;
  const balance = overview?.balances.find(
    (candidate) => candidate.ptoTypeId === ptoTypeId,
  );

  return (
    <Screen
      title={t('timeOff.ledger.title')}
      subtitle={memberId && overview?.memberName}
      footer={
        isAdmin && (
          <Button
            icon="sliders"
            label={t('timeOff.adjustment.title')}
            onPress={() =>
              navigation.navigate('PtoAdjustment', { memberId, ptoTypeId })
            }
          />
        )
      }
    >
      <QueryList
        query={entries}
        items={entries.data}
        getKey={({ id }) => id}
        gap={8}
        header={
          <>
            {balance && <BalanceCard balance={balance} />}
            <SectionHeader title={t('timeOff.ledger.changes')} />
          </>
        }
        renderItem={(entry) => <LedgerEntryRow entry={entry} />}
        empty={{
          icon: 'list',
          title: t('timeOff.ledger.empty'),
          message: t('timeOff.ledger.emptyHint'),
        }}
      />
    </Screen>
  );
}
