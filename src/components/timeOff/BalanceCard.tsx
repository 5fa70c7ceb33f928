import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Card, MetaRow, ProgressBar } from '@/components/common';
import { useFormatter } from '@/hooks/useFormatter';
import { usePtoType } from '@/hooks/usePtoTypes';
import type { PtoBalance } from '@/services/api/schema';
import { getRemainingAmount } from '@/utils/pto';
import { AmountRow } from './AmountRow';
import { getPtoAppearance } from './ptoAppearance';

interface BalanceCardProps {
  balance: PtoBalance;
  onPress?: () => void;
}

export function BalanceCard({ balance, onPress }: BalanceCardProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { name, unit, formatAmount } = usePtoType(balance.ptoTypeId);
  const { icon, tone } = getPtoAppearance(name);
  const remainingAmount = getRemainingAmount(balance);
  const totalAmount = balance.available + balance.used || 1;
  const { nextAccrual } = balance;
  const isAtCap = !!nextAccrual?.cap && balance.available >= nextAccrual.cap;

  return (
    <Card onPress={onPress}>
      <AmountRow
        icon={icon}
        tone={tone}
        title={name}
        subtitle={t('timeOff.balance.pendingAndUsed', {
          pending: formatter.formatNumber(balance.pending),
          used: formatter.formatNumber(balance.used),
        })}
      >
        <AppText variant="figure" color={remainingAmount < 0 ? 'red' : 'text'}>
          {formatter.formatNumber(remainingAmount)}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {t(`timeOff.balance.left.${unit}`, { count: remainingAmount })}
        </AppText>
      </AmountRow>
      <ProgressBar
        segments={[
          { fraction: remainingAmount / totalAmount, tone },
          { fraction: balance.pending / totalAmount, tone: 'amber' },
        ]}
      />
      {isAtCap && (
        <MetaRow
          icon="pause-circle"
          color="amber"
          text={t('timeOff.balance.atCap')}
        />
      )}
      {!!nextAccrual?.amount && (
        <MetaRow
          icon="trending-up"
          text={t('timeOff.balance.nextAccrual', {
            amount: formatAmount(nextAccrual.amount),
            date: formatter.formatDate(nextAccrual.date, 'monthDay'),
          })}
        />
      )}
    </Card>
  );
}
