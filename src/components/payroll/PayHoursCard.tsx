import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Divider, IconTile, ListRow } from '@/components/common';
import type { Overtime } from '@/services/api/schema';
import { CompTimeRow } from './CompTimeRow';
import { PayTotalsRow } from './PayTotalsRow';
import { usePayRuleText } from './usePayRuleText';
import { WorkPeriodProgress } from './WorkPeriodProgress';

export function PayHoursCard({
  overtime,
  onOpenDetail,
}: {
  overtime: Overtime;
  onOpenDetail: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { describeThreshold } = usePayRuleText();
  const workPeriods =
    overtime.status === 'in_progress'
      ? overtime.workPeriods.slice(-1)
      : overtime.workPeriods;
  return (
    <Card>
      <PayTotalsRow totals={overtime} />
      {workPeriods.map((workPeriod, index) => (
        <WorkPeriodProgress key={index} workPeriod={workPeriod} />
      ))}
      <Divider />
      <ListRow
        isCompact
        leading={<IconTile icon="help-circle" />}
        title={t('payroll.detail.title')}
        subtitle={describeThreshold(overtime.rule)}
        onPress={onOpenDetail}
      />
      <CompTimeRow overtime={overtime} />
    </Card>
  );
}
