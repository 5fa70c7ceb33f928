import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Card,
  Notice,
  QueryContent,
  Screen,
  SectionHeader,
  TimeZoneNote,
} from '@/components/common';
import { PayLineList } from '@/components/payroll/PayLineList';
import { PayRuleCard } from '@/components/payroll/PayRuleCard';
import { PayTotalsRow } from '@/components/payroll/PayTotalsRow';
import { WorkPeriodCard } from '@/components/payroll/WorkPeriodCard';
import { useOvertime } from '@/hooks/resources/useOvertime';
import { useFormatter } from '@/hooks/useFormatter';
import type { ScreenProps } from '@/navigation/types';
import type { Overtime } from '@/services/api/schema';
import { joinDetails } from '@/utils/text';

export function OvertimeDetailScreen({
  route: { params },
}: ScreenProps<'OvertimeDetail'>): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const query = useOvertime(params.periodStart, params.memberId);

  const formatSubtitle = ({
    member,
    periodStart,
    periodEnd,
  }: Overtime): string =>
    joinDetails(
      params.memberId && member.displayName,
      formatter.formatDateRange({ startDate: periodStart, endDate: periodEnd }),
    );

  return (
    <Screen
      title={t('payroll.detail.title')}
      subtitle={query.data && formatSubtitle(query.data)}
    >
      <QueryContent
        query={query}
        skeleton={{ blockHeights: [72, 180], rowCount: 3 }}
      >
        {(overtime) => (
          <>
            <Card>
              <PayTotalsRow totals={overtime} />
            </Card>
            <PayRuleCard rule={overtime.rule} />
            <SectionHeader title={t('payroll.detail.workPeriods')} />
            <AppText variant="small" color="secondaryText">
              {t(`payroll.detail.methods.${overtime.rule.kind}`)}
            </AppText>
            {overtime.swappedShifts.some(
              ({ assignee, creditedMember }) =>
                assignee.id !== creditedMember.id,
            ) && <Notice icon="repeat" text={t('payroll.detail.swapRule')} />}
            <TimeZoneNote />
            {overtime.creditedMinutes === 0 && (
              <Notice text={t('payroll.detail.empty')} />
            )}
            {overtime.workPeriods.map((workPeriod, index) => (
              <WorkPeriodCard key={index} workPeriod={workPeriod} />
            ))}
            <PayLineList lines={overtime.lines} />
            <AppText variant="caption" color="secondaryText">
              {t('payroll.detail.footnote')}
            </AppText>
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
