import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, type BadgeProps } from '@/components/common';
import type { TimecardStatus } from '@/services/api/schema';

const appearances: Record<TimecardStatus, Omit<BadgeProps, 'label'>> = {
  in_progress: { tone: 'blue' },
  empty: { tone: 'gray' },
  pending: { tone: 'amber', icon: 'clock' },
  changed: { tone: 'amber', icon: 'refresh-cw' },
  approved: { tone: 'green', icon: 'check' },
};

export function TimecardStatusBadge({
  status,
}: {
  status: TimecardStatus;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Badge label={t(`payroll.statuses.${status}`)} {...appearances[status]} />
  );
}
