import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Row } from '@/components/common';
import { usePtoType } from '@/hooks/usePtoTypes';

export function TotalRow({
  ptoTypeId,
  totalAmount,
}: {
  ptoTypeId: string;
  totalAmount: number;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Row isWrapping justify="space-between" aria-live="polite">
      <AppText variant="strong">{t('timeOff.total')}</AppText>
      <AppText variant="figure">
        {usePtoType(ptoTypeId).formatAmount(totalAmount)}
      </AppText>
    </Row>
  );
}
