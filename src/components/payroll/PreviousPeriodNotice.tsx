import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common';
import { useOrganization } from '@/contexts/MemberContext';
import { usePayrollExportPreview } from '@/hooks/resources/usePayrollExports';
import { useFormatter } from '@/hooks/useFormatter';
import type { CalendarDate } from '@/utils/dates';
import { findPayPeriod } from '@/utils/payPeriod';

/** Tells an admin that the pay period before `periodStart` was exported, but has hours that no export holds. */
export function PreviousPeriodNotice({
  periodStart,
}: {
  periodStart: CalendarDate;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const period = findPayPeriod(useOrganization(), periodStart, -1);
  const { data: preview } = usePayrollExportPreview(period.startDate);
  if (!preview || preview.summary.revision === 1) return null;

  const { omittedCount } = preview.summary;
  const needsApproval = omittedCount > 0;
  if (!needsApproval && preview.blockedReason) return null;

  const dates = formatter.formatDateRange(period);
  const routeName = needsApproval ? 'TeamTimecards' : 'PayrollExports';
  return (
    <Notice
      tone="amber"
      text={
        needsApproval
          ? t('payroll.previousPeriod.unapproved', {
              count: omittedCount,
              dates,
            })
          : t('payroll.previousPeriod.unexported', { dates })
      }
      action={{
        label: t('payroll.previousPeriod.open', { dates }),
        onPress: () =>
          navigation.dispatch(
            StackActions.push(routeName, { period: period.startDate }),
          ),
      }}
    />
  );
}
