import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FigureRow } from '@/components/clock/FigureRow';
import { useFormatter } from '@/hooks/useFormatter';
import type { PayTotals } from '@/services/api/schema';

export function PayTotalsRow({ totals }: { totals: PayTotals }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <FigureRow
      figures={[
        {
          label: t('payroll.categories.regular'),
          value: formatter.formatDuration(totals.regularMinutes),
        },
        {
          label: t('payroll.categories.overtime'),
          value: formatter.formatDuration(totals.overtimeMinutes),
        },
        {
          label: t('payroll.categories.time_off'),
          value: formatter.formatDuration(totals.timeOffMinutes),
        },
      ]}
    />
  );
}
