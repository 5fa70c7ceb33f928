import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Card, MetaRow, Row } from '@/components/common';
import { useFormatter } from '@/hooks/useFormatter';
import type { Overtime } from '@/services/api/schema';
import { TimecardIssues } from './TimecardIssues';
import { TimecardStatusBadge } from './TimecardStatusBadge';

/** Until the pay period ends it shows only shifts without punches, which no day card does. */
export function ApprovalCard({ overtime }: { overtime: Overtime }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { status, approval, isExported } = overtime;
  const isInProgress = status === 'in_progress';
  const issues = overtime.issues.filter(
    ({ code, isBlocking }) =>
      code === 'no_punches' || (isBlocking && !isInProgress),
  );
  if (status === 'empty' || (isInProgress && issues.length === 0)) return null;

  return (
    <Card>
      {!isInProgress && (
        <Row isWrapping justify="space-between" gap={4}>
          <AppText variant="strong">{t('payroll.approval.title')}</AppText>
          <TimecardStatusBadge status={status} />
        </Row>
      )}
      <TimecardIssues issues={issues} />
      {approval && (
        <MetaRow
          icon="user-check"
          text={t(
            status === 'changed'
              ? 'payroll.approval.changed'
              : 'payroll.approval.approved',
            {
              name: approval.approver.displayName,
              date: formatter.formatDateOf(approval.approvedAt, 'monthDay'),
              regular: formatter.formatDuration(approval.totals.regularMinutes),
              overtime: formatter.formatDuration(
                approval.totals.overtimeMinutes,
              ),
              timeOff: formatter.formatDuration(approval.totals.timeOffMinutes),
            },
          )}
        />
      )}
      {status !== 'changed' && isExported && (
        <MetaRow icon="send" text={t('payroll.approval.exported')} />
      )}
    </Card>
  );
}
