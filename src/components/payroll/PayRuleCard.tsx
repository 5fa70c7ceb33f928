import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Badge,
  Card,
  Column,
  Icon,
  type IconName,
  IconTile,
  Inset,
  ListRow,
  MetaRow,
} from '@/components/common';
import { useFormatter } from '@/hooks/useFormatter';
import type { PayRule, PayRuleKind } from '@/services/api/schema';
import type { ToneName } from '@/theme';
import { usePayRuleText } from './usePayRuleText';

const kindAppearances: Record<PayRuleKind, { icon: IconName; tone: ToneName }> =
  {
    weekly: { icon: 'calendar', tone: 'blue' },
    fire: { icon: 'truck', tone: 'red' },
    law_enforcement: { icon: 'shield', tone: 'violet' },
    hospital: { icon: 'activity', tone: 'green' },
    exempt: { icon: 'briefcase', tone: 'gray' },
  };

export function PayRuleCard({
  rule,
  onPress,
}: {
  rule: PayRule;
  onPress?: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { getRuleName, describeThreshold } = usePayRuleText();
  const { kind, memberCount, compTimeBank, workPeriodDays, workPeriodStart } =
    rule;
  const time = formatter.formatTimeOfDay(rule.workPeriodStartTime);
  const startText =
    workPeriodDays === 7
      ? t('payroll.rules.weekStart', {
          weekday: formatter.formatDate(workPeriodStart, 'fullWeekday'),
          time,
        })
      : t('payroll.rules.periodStart', {
          date: formatter.formatDate(workPeriodStart, 'withYear'),
          time,
        });

  return (
    <Card onPress={onPress}>
      <ListRow
        isCompact
        leading={<IconTile {...kindAppearances[kind]} />}
        title={getRuleName(rule)}
        subtitle={t(`payroll.kinds.${kind}`)}
        detail={rule.archived && <Badge label={t('payroll.rules.archived')} />}
        trailing={onPress && <Icon name="chevron-right" />}
      />
      <Inset>
        <AppText variant="label">{describeThreshold(rule)}</AppText>
      </Inset>
      <Column gap={6}>
        {memberCount !== undefined && (
          <MetaRow
            icon="users"
            text={t('payroll.memberCount', { count: memberCount })}
          />
        )}
        {kind !== 'exempt' && <MetaRow icon="repeat" text={startText} />}
        <MetaRow
          icon="clock"
          text={t(`payroll.rules.sources.${rule.hoursSource}`)}
        />
        {rule.countsTimeOff && (
          <MetaRow icon="sun" text={t('payroll.rules.countsTimeOff')} />
        )}
        {compTimeBank && (
          <MetaRow
            icon="archive"
            text={t('payroll.rules.compTimeCap', {
              hours: compTimeBank.capHours,
            })}
          />
        )}
      </Column>
    </Card>
  );
}
