import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, Notice } from '@/components/common';
import { useCreatePayrollExport } from '@/hooks/resources/usePayrollExports';
import { useFormatter } from '@/hooks/useFormatter';
import { useNewRecordId } from '@/hooks/useNewRecordId';
import type { PayrollExportSummary } from '@/services/api/schema';

export function CreateExportSheet({
  summary,
  onClose,
}: {
  summary: PayrollExportSummary;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const exportId = useNewRecordId();
  const creation = useCreatePayrollExport();
  const { periodStart, periodEnd, omittedCount } = summary;

  function openExport(): void {
    onClose();
    navigation.navigate('PayrollExport', { exportId });
  }

  return (
    <ConfirmSheet
      title={t('payroll.exports.confirmTitle', {
        dates: formatter.formatDateRange({
          startDate: periodStart,
          endDate: periodEnd,
        }),
      })}
      message={t('payroll.exports.confirmMessage')}
      confirmLabel={t('payroll.exports.confirm')}
      mutation={creation}
      onConfirm={() =>
        creation.mutate(
          { id: exportId, period: periodStart },
          { onSuccess: openExport },
        )
      }
      onClose={onClose}
    >
      {omittedCount > 0 && (
        <Notice
          tone="amber"
          text={t('payroll.exports.confirmOmitted', { count: omittedCount })}
        />
      )}
    </ConfirmSheet>
  );
}
