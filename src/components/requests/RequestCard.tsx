import type { PropsWithChildren, ReactNode } from 'react';
import { Card, ListRow, type ListRowProps } from '@/components/common';
import { type RequestStatus, RequestStatusBadge } from './RequestStatusBadge';

interface RequestCardProps
  extends
    PropsWithChildren,
    Pick<ListRowProps, 'leading' | 'title' | 'subtitle' | 'onPress'> {
  status: RequestStatus;
}

/** The frame of a swap, bid, time-off request or correction. Children are its summary and its `RequestActions`. */
export function RequestCard({
  status,
  children,
  ...heading
}: RequestCardProps): ReactNode {
  return (
    <Card>
      <ListRow
        isCompact
        detail={<RequestStatusBadge status={status} />}
        trailing={null}
        {...heading}
      />
      {children}
    </Card>
  );
}
