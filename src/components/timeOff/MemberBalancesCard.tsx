import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Avatar,
  Card,
  Column,
  Divider,
  Icon,
  ListRow,
  Row,
} from '@/components/common';
import { useFontScale } from '@/hooks/useFontScale';
import { useFormatter } from '@/hooks/useFormatter';
import { usePtoType } from '@/hooks/usePtoTypes';
import { useRecordName } from '@/hooks/useRecordName';
import type { MemberBalances, PtoBalance } from '@/services/api/schema';
import { getRemainingAmount, sortByPtoKind } from '@/utils/pto';

export function MemberBalancesCard({
  member,
  onPress,
}: {
  member: MemberBalances;
  onPress: () => void;
}): ReactNode {
  const getRecordName = useRecordName();
  return (
    <Card onPress={onPress}>
      <ListRow
        isCompact
        leading={<Avatar name={member.memberName} />}
        title={member.memberName}
        trailing={<Icon name="chevron-right" />}
      />
      <Divider />
      <Row isWrapping align="flex-start" gap={8}>
        {sortByPtoKind(member.balances, ({ ptoTypeId }) =>
          getRecordName(ptoTypeId),
        ).map((balance) => (
          <BalanceFigure key={balance.ptoTypeId} balance={balance} />
        ))}
      </Row>
    </Card>
  );
}

function BalanceFigure({ balance }: { balance: PtoBalance }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { name, unit } = usePtoType(balance.ptoTypeId);
  return (
    <Column gap={0} style={{ flexGrow: 1, flexBasis: 72 * useFontScale() }}>
      <AppText variant="caption" color="secondaryText">
        {name}
      </AppText>
      <AppText variant="strong">
        {t(`timeOff.shortAmount.${unit}`, {
          amount: formatter.formatNumber(getRemainingAmount(balance)),
        })}
      </AppText>
      {balance.pending > 0 && (
        <AppText variant="caption" color="amber">
          {t('timeOff.balance.pending', {
            amount: formatter.formatNumber(balance.pending),
          })}
        </AppText>
      )}
    </Column>
  );
}
