import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Card, MetaRow, Row } from '@/components/common';
import { useFormatter } from '@/hooks/useFormatter';
import type { Overtime, TimecardIssueCode } from '@/services/api/schema';
import type { CalendarDate } from '@/utils/dates';
import { TimecardIssues } from './TimecardIssues';
import { TimecardStatusBadge } from './TimecardStatusBadge';

interface ApprovalCardProps {
  overtime: Overtime;
  /** Called with the date of the first shift without punches. */
  onAddTime: (date: CalendarDate) => void;
}

const issueCodesWithoutDayCard: TimecardIssueCode[] = [
  'worked_time_off',
  'inactive_time_off',
  'no_punches',
];

/** Until the pay period ends it shows only the issues that no day card does. */
export function ApprovalCard({
  overtime,
  onAddTime,
}: ApprovalCardProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { status, approval, isExported } = overtime;
  const isInProgress = status === 'in_progress';
  const issues = overtime.issues.filter(
    ({ code, isBlocking }) =>
      issueCodesWithoutDayCard.includes(code) || (isBlocking && !isInProgress),
  );
  const unpunchedDate = issues.find(({ code }) => code === 'no_punches')
    ?.dates[0];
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
      {unpunchedDate && status !== 'approved' && (
        <Button
          variant="secondary"
          icon="plus"
          label={t('clock.timecard.addPunchForDate', {
            date: formatter.formatDate(unpunchedDate, 'monthDay'),
          })}
          onPress={() => onAddTime(unpunchedDate)}
        />
      )}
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
