import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  IconTile,
  ListGroup,
  ListRow,
  QueryContent,
  Screen,
  SectionHeader,
} from '@/components/common';
import { BalanceCard } from '@/components/timeOff/BalanceCard';
import { NoPtoTypesState } from '@/components/timeOff/NoPtoTypesState';
import { TimeOffRow } from '@/components/timeOff/TimeOffRow';
import { useCurrentMember } from '@/contexts/MemberContext';
import { usePto } from '@/hooks/resources/usePto';
import { useActivePtoTypes } from '@/hooks/usePtoTypes';
import { useRecordName } from '@/hooks/useRecordName';
import type { ScreenProps } from '@/navigation/types';
import { sortByPtoKind } from '@/utils/pto';

export function TimeOffScreen({
  route,
  navigation,
}: ScreenProps<'TimeOff'>): ReactNode {
  const { t } = useTranslation();
  const getRecordName = useRecordName();
  const currentMember = useCurrentMember();
  const memberId =
    route.params?.memberId === currentMember.id
      ? undefined
      : route.params?.memberId;
  const overview = usePto(memberId);
  const canRequest = useActivePtoTypes().length > 0 && !memberId;
  const canAdjust =
    currentMember.role === 'admin' && !!overview.data?.balances.length;

  const footer = (canRequest || canAdjust) && (
    <>
      {canAdjust && (
        <Button
          variant={canRequest ? 'secondary' : 'primary'}
          icon="sliders"
          label={t('timeOff.adjustment.title')}
          onPress={() => navigation.navigate('PtoAdjustment', { memberId })}
        />
      )}
      {canRequest && (
        <Button
          icon="plus"
          label={t('timeOff.form.title')}
          onPress={() => navigation.navigate('TimeOffForm')}
        />
      )}
    </>
  );

  return (
    <Screen
      title={t('timeOff.title')}
      subtitle={memberId && overview.data?.memberName}
      footer={footer}
    >
      <QueryContent
        query={overview}
        skeleton={{ blockHeights: [92, 92], rowCount: 3 }}
      >
        {({ balances, requests, hasMoreRequests }) =>
          balances.length + requests.length === 0 ? (
            <NoPtoTypesState />
          ) : (
            <>
              {sortByPtoKind(balances, ({ ptoTypeId }) =>
                getRecordName(ptoTypeId),
              ).map((balance) => (
                <BalanceCard
                  key={balance.ptoTypeId}
                  balance={balance}
                  onPress={() =>
                    navigation.navigate('PtoLedger', {
                      memberId,
                      ptoTypeId: balance.ptoTypeId,
                    })
                  }
                />
              ))}
              <SectionHeader title={t('timeOff.requests')} />
              <ListGroup>
                {requests.map((request) => (
                  <TimeOffRow key={request.id} request={request} />
                ))}
                {requests.length === 0 && (
                  <ListRow
                    leading={<IconTile icon="calendar" tone="gray" />}
                    title={t('timeOff.noRequests')}
                    subtitle={t('timeOff.noRequestsHint')}
                  />
                )}
              </ListGroup>
              {hasMoreRequests && (
                <Button
                  variant="link"
                  label={t('timeOff.allRequests')}
                  onPress={() =>
                    navigation.navigate('TimeOffRequests', { memberId })
                  }
                />
              )}
            </>
          )
        }
      </QueryContent>
    </Screen>
  );
}
