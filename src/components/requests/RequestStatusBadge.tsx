import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, type BadgeProps } from '@/components/common';
import type {
  BidStatus,
  SwapStatus,
  TimeOffStatus,
} from '@/services/api/schema';

export type RequestStatus = BidStatus | SwapStatus | TimeOffStatus;

const appearances: Record<RequestStatus, Omit<BadgeProps, 'label'>> = {
  pending: { tone: 'amber', icon: 'clock' },
  pending_counterpart: { tone: 'amber', icon: 'clock' },
  pending_approval: { tone: 'amber', icon: 'clock' },
  approved: { tone: 'green', icon: 'check' },
  awarded: { tone: 'green', icon: 'check' },
  declined: { tone: 'red', icon: 'x' },
  denied: { tone: 'red', icon: 'x' },
  rejected: { tone: 'red', icon: 'x' },
  cancelled: { tone: 'gray' },
  withdrawn: { tone: 'gray' },
  expired: { tone: 'gray' },
};

export function getStatusBadge(
  t: TFunction,
  status: RequestStatus,
): BadgeProps {
  return {
    label: t(`common.requestStatuses.${status}`),
    ...appearances[status],
  };
}

export function RequestStatusBadge({
  status,
}: {
  status: RequestStatus;
}): ReactNode {
  const { t } = useTranslation();
  return <Badge {...getStatusBadge(t, status)} />;
}
