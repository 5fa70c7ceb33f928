import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, MetaRow } from '@/components/common';
import { useFormatter } from '@/hooks/useFormatter';
import type { AbsencePreview } from '@/services/api/schema';
import { AffectedShifts } from './AffectedShifts';
import { BalanceLeftRow } from './BalanceLeftRow';
import { TotalRow } from './TotalRow';

export function AbsenceSummary({
  ptoTypeId,
  preview,
}: {
  ptoTypeId: string;
  preview: AbsencePreview;
}): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <Card>
      <TotalRow ptoTypeId={ptoTypeId} totalAmount={preview.totalAmount} />
      <BalanceLeftRow ptoTypeId={ptoTypeId} balanceLeft={preview.balanceLeft} />
      {preview.workedMinutes > 0 && (
        <MetaRow
          icon="clock"
          text={t('timeOff.absence.workedTime', {
            duration: formatter.formatDuration(preview.workedMinutes),
          })}
        />
      )}
      {preview.cancelledRequestCount > 0 && (
        <MetaRow
          icon="x-circle"
          text={t('timeOff.absence.cancelsRequests', {
            count: preview.cancelledRequestCount,
          })}
        />
      )}
      <AffectedShifts
        title={t('timeOff.absence.opens')}
        shifts={preview.affectedShifts}
      />
    </Card>
  );
}
