import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ListRow } from '@/components/common';
import { RequestStatusBadge } from '@/components/requests/RequestStatusBadge';
import { usePtoType } from '@/hooks/usePtoTypes';
import type { TimeOffRequest } from '@/services/api/schema';
import { useRequestSummary } from './useRequestSummary';

/** One request in a list. It opens the request's detail. */
export function TimeOffRow({
  request,
}: {
  request: TimeOffRequest;
}): ReactNode {
  const navigation = useNavigation();
  return (
    <ListRow
      title={usePtoType(request.ptoTypeId).name}
      subtitle={useRequestSummary(request)}
      detail={<RequestStatusBadge status={request.status} />}
      trailing={null}
      onPress={() =>
        navigation.navigate('RequestDetail', {
          kind: 'time_off',
          id: request.id,
        })
      }
    />
  );
}
