import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Icon, IconTile, ListRow } from '@/components/common';
import { useFormatter } from '@/hooks/useFormatter';
import type { PayrollExportSummary } from '@/services/api/schema';
import { joinDetails } from '@/utils/text';
import { PayTotalsRow } from './PayTotalsRow';

interface ExportCardProps extends PropsWithChildren {
  summary: PayrollExportSummary;
  onPress?: () => void;
}

export function ExportCard({
  summary,
  onPress,
  children,
}: ExportCardProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { periodStart, periodEnd, revision, memberCount, totals } = summary;
  const isRevision = revision > 1;
  return (
    <Card onPress={onPress}>
      <ListRow
        isCompact
        leading={
          isRevision ? (
            <IconTile icon="file-plus" tone="violet" />
          ) : (
            <IconTile icon="file-text" tone="green" />
          )
        }
        title={formatter.formatDateRange({
          startDate: periodStart,
          endDate: periodEnd,
        })}
        subtitle={joinDetails(
          isRevision
            ? t('payroll.exports.revision', { revision })
            : t('payroll.exports.original'),
          t(
            isRevision ? 'payroll.exports.changeCount' : 'payroll.memberCount',
            { count: memberCount },
          ),
        )}
        trailing={onPress && <Icon name="chevron-right" />}
      />
      <PayTotalsRow totals={totals} />
      {children}
    </Card>
  );
}
