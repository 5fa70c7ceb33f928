import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common';
import { useOrganization } from '@/contexts/MemberContext';
import {
  useOutdatedPayPeriods,
  usePayrollExportPreview,
} from '@/hooks/resources/usePayrollExports';
import { useFormatter } from '@/hooks/useFormatter';
import type { CalendarDate } from '@/utils/dates';
import { findPayPeriod } from '@/utils/payPeriod';

/** Each notice makes the server calculate a whole pay period. */
const maxOutdatedPeriodCount = 3;

interface PeriodProps {
  periodStart: CalendarDate;
}

/**
 * Tells an admin which exported pay periods, other than `periodStart`, have hours that no export holds.
 * The previous period changes most often, so it does not wait for the server's daily check.
 */
export function OutdatedPeriodNotices({ periodStart }: PeriodProps): ReactNode {
  const previousPeriod = findPayPeriod(useOrganization(), periodStart, -1);
  const outdatedStarts = (useOutdatedPayPeriods().data?.items ?? [])
    .map((period) => period.periodStart)
    .filter((startDate) => startDate !== periodStart)
    .slice(0, maxOutdatedPeriodCount);
  return [...new Set([...outdatedStarts, previousPeriod.startDate])].map(
    (startDate) => <PeriodNotice key={startDate} periodStart={startDate} />,
  );
}

function PeriodNotice({ periodStart }: PeriodProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const period = findPayPeriod(useOrganization(), periodStart);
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
          ? t('payroll.outdatedPeriod.unapproved', {
              count: omittedCount,
              dates,
            })
          : t('payroll.outdatedPeriod.unexported', { dates })
      }
      action={{
        label: t('payroll.outdatedPeriod.open', { dates }),
        onPress: () =>
          navigation.dispatch(
            StackActions.push(routeName, { period: period.startDate }),
          ),
      }}
    />
  );
}
