import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, QueryList, Screen } from '@/components/common';
import { TimeOffRow } from '@/components/timeOff/TimeOffRow';
import { useTimeOffRequests } from '@/hooks/resources/useTimeOff';
import type { ScreenProps } from '@/navigation/types';

export function TimeOffRequestsScreen({
  route,
}: ScreenProps<'TimeOffRequests'>): ReactNode {
  const { t } = useTranslation();
  const { memberId } = route.params;
  const requests = useTimeOffRequests(memberId);
  return (
    <Screen
      title={t('timeOff.allRequests')}
      subtitle={memberId && requests.data?.[0]?.memberName}
    >
      <QueryList
        query={requests}
        items={requests.data}
        getKey={({ id }) => id}
        renderItem={(request) => (
          <ListGroup>
            <TimeOffRow request={request} />
          </ListGroup>
        )}
        empty={{
          icon: 'calendar',
          title: t('timeOff.noRequests'),
          message: t('timeOff.noRequestsHint'),
        }}
      />
    </Screen>
  );
}
