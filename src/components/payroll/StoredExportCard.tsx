import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, MetaRow } from '@/components/common';
import { useFormatter } from '@/hooks/useFormatter';
import type { PayrollExport } from '@/services/api/schema';
import { joinDetails } from '@/utils/text';
import { ExportCard } from './ExportCard';

export function StoredExportCard({
  payrollExport,
  onPress,
}: {
  payrollExport: PayrollExport;
  onPress?: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { summary, creator, createdAt } = payrollExport;
  return (
    <ExportCard summary={summary} onPress={onPress}>
      <Column gap={6}>
        <MetaRow
          icon="user"
          text={joinDetails(
            creator.displayName,
            formatter.formatDateTime(createdAt, 'withYear'),
          )}
        />
        {summary.omittedCount > 0 && (
          <MetaRow
            icon="user-x"
            color="amber"
            text={t('payroll.exports.omittedCount', {
              count: summary.omittedCount,
            })}
          />
        )}
      </Column>
    </ExportCard>
  );
}
