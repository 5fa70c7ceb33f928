import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MetaRow } from '@/components/common';
import { usePtoType } from '@/hooks/usePtoTypes';

interface BalanceLeftRowProps {
  ptoTypeId: string;
  balanceLeft: number | undefined;
}

export function BalanceLeftRow({
  ptoTypeId,
  balanceLeft,
}: BalanceLeftRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = usePtoType(ptoTypeId);
  if (balanceLeft === undefined) return null;
  const amount = formatAmount(Math.abs(balanceLeft));
  return balanceLeft < 0 ? (
    <MetaRow
      icon="alert-circle"
      color="red"
      text={t('timeOff.balance.over', { amount })}
    />
  ) : (
    <MetaRow
      icon="pie-chart"
      text={t('timeOff.balance.leftAfter', { amount })}
    />
  );
}
