import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Card,
  Icon,
  IconTile,
  Inset,
  ListRow,
  MetaRow,
  Row,
} from '@/components/common';
import { useOrganization } from '@/contexts/MemberContext';
import { usePtoType } from '@/hooks/usePtoTypes';
import type { AccrualPolicy } from '@/services/api/schema';
import { joinDetails } from '@/utils/text';
import { getPtoAppearance } from './ptoAppearance';

export function AccrualPolicyCard({
  policy,
  onPress,
}: {
  policy: AccrualPolicy;
  onPress?: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { payPeriodDays } = useOrganization();
  const { name: ptoTypeName, formatAmount } = usePtoType(policy.ptoTypeId);

  return (
    <Card onPress={onPress}>
      <ListRow
        isCompact
        leading={<IconTile {...getPtoAppearance(ptoTypeName)} />}
        title={policy.name}
        subtitle={joinDetails(
          ptoTypeName,
          t('timeOff.accrual.memberCount', { count: policy.memberCount }),
        )}
        trailing={onPress && <Icon name="chevron-right" />}
      />
      <Inset>
        {policy.tiers.map(({ minYears, amount }) => (
          <Row key={minYears} justify="space-between">
            <AppText variant="small" color="gray">
              {minYears === 0
                ? t('timeOff.accrual.fromHire')
                : t('timeOff.accrual.afterYears', { count: minYears })}
            </AppText>
            <AppText variant="label">{formatAmount(amount)}</AppText>
          </Row>
        ))}
      </Inset>
      <MetaRow
        icon="repeat"
        text={joinDetails(
          t('timeOff.accrual.everyPeriod', { count: payPeriodDays }),
          policy.cap === null
            ? t('timeOff.accrual.noCap')
            : t('timeOff.accrual.upTo', { amount: formatAmount(policy.cap) }),
        )}
      />
    </Card>
  );
}
