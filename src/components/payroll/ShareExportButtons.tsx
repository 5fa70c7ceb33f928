import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common';
import { useSharePayrollExport } from '@/hooks/resources/usePayrollExports';
import type { PayrollExport } from '@/services/api/schema';

export function ShareExportButtons({
  payrollExport,
}: {
  payrollExport: PayrollExport;
}): ReactNode {
  const { t } = useTranslation();
  const csvSharing = useSharePayrollExport(payrollExport, 'csv');
  const xlsxSharing = useSharePayrollExport(payrollExport, 'xlsx');
  return (
    <>
      <Button
        icon="share"
        label={t('payroll.exports.shareCsv')}
        isLoading={csvSharing.isPending}
        onPress={() => csvSharing.mutate()}
      />
      <Button
        variant="secondary"
        icon="grid"
        label={t('payroll.exports.shareXlsx')}
        isLoading={xlsxSharing.isPending}
        onPress={() => xlsxSharing.mutate()}
      />
    </>
  );
}
